// Holds the database, and every phone, to what the households logged.
import { isDeepStrictEqual } from 'node:util';
import type { Client } from 'pg';
import type { Write } from '@core/api/writes';
import type { EntryDetails } from '@core/model/entry';
import type { Household } from './household';
import type { Traffic } from './traffic';

/** A write applied twice leaves the same row as one applied once, so triggers note each change. */
export async function noteEveryChange(db: Client) {
  await db.query(`
    create table changes_seen (mark text, at timestamptz default clock_timestamp());
    create function note_change() returns trigger language plpgsql as $$ begin
      insert into changes_seen values (to_jsonb(new) ->> tg_argv[0]);
      return null;
    end $$;
    create trigger noted after insert or update on feeds
      for each row execute function note_change('note');
    create trigger noted after insert or update on weights
      for each row execute function note_change('note');
    create trigger noted after insert or update on tombstones
      for each row execute function note_change('id');`);
}

function markOf(write: Write) {
  if (write.type === 'saveEntry') return write.entry.note;
  return write.type === 'remove' ? write.ref.id : null;
}

interface Row {
  id: string;
  note: string | null;
  figure: number;
}

const rowOf = (entry: EntryDetails): Row => ({
  id: entry.id,
  note: entry.note,
  figure: entry.kind === 'weight' ? entry.kg : entry.kcal,
});

const asSet = (rows: Row[]) =>
  new Set(rows.map(({ id, note, figure }) => `${id} ${String(note)} ${figure}`));

export async function audit(db: Client, households: Household[], traffic: Traffic) {
  const { acknowledged, overtaken } = traffic;
  const changes = await db.query<{ mark: string | null; times: number; at: Date }>(
    'select mark, count(*)::int as times, min(at) as at from changes_seen group by mark',
  );
  const stored = await db.query<Row & { petId: string }>(`
    select id, note, kcal::float as figure, pet_id as "petId" from feeds
    union all select id, note, kg, pet_id from weights`);

  const applied = new Map(changes.rows.map((row) => [row.mark, row]));
  const writes = households.flatMap((household) => household.writes);
  const timesApplied = (write: Write) => applied.get(markOf(write))?.times ?? 0;
  const wasStoredUnanswered = (write: Write) =>
    (applied.get(markOf(write))?.at.getTime() ?? Infinity) < (acknowledged.get(write.writeId) ?? 0);
  const holds = ({ expected }: Household, rows: Row[]) =>
    rows.length === expected.size &&
    isDeepStrictEqual(asSet(rows), asSet([...expected.values()].map(rowOf)));
  const phones = households.flatMap((household) =>
    household.phones.map((phone) => ({ household, phone })),
  );

  return {
    writes: writes.length,
    deletes: writes.filter(({ type }) => type === 'remove').length,
    /** Sent again after the server had committed them: those that could have been doubled. */
    storedUnanswered: writes.filter(wasStoredUnanswered).length,
    problems: {
      writesNeverAcknowledged: writes.filter(({ writeId }) => !acknowledged.has(writeId)).length,
      writesLost: writes.filter(
        (write) => timesApplied(write) === 0 && !overtaken.has(write.writeId),
      ).length,
      writesDoubled: writes.filter((write) => timesApplied(write) > 1).length,
      householdsWrongInDatabase: households.filter(
        (one) =>
          !holds(
            one,
            stored.rows.filter(({ petId }) => petId === one.petId),
          ),
      ).length,
      phonesWrong: phones.filter(
        ({ household, phone }) => !holds(household, household.entriesOn(phone).map(rowOf)),
      ).length,
      writesMarkedFailed: phones.flatMap(({ phone }) => phone.state.failed).length,
      errorsOnPhones:
        phones.flatMap(({ phone }) => phone.errors).length +
        households.flatMap(({ errors }) => errors).length,
    },
  };
}
