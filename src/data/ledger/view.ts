// What the screens see: the confirmed records with this device's own writes played on top.
import { parseOrRefuse } from '@core/api/errors';
import { write as writeSchema, type Intent, type Write } from '@core/api/writes';
import type { Instant } from '@core/model/fields';
import type { Ledger } from '@core/model/ledger';
import { applyWrite } from '@core/rules/applyWrite';
import { scopeOf } from '@core/rules/scope';
import { tombstonesIn, type Confirmed } from './confirmed';
import { later } from './feedSpans';
import { keepUnchanged } from './keepUnchanged';

export interface View {
  ledger: Ledger;
  tombstones: ReadonlySet<string>;
}

function withWrite({ ledger, tombstones }: View, write: Write, now: Instant): View {
  // Only the server can tell that a stamp is from the future, so none is clamped here.
  const outcome = applyWrite(ledger, write, { now: later(now, write.editedAt), tombstones });
  const deleted = tombstonesIn(outcome.changes);
  return {
    ledger: outcome.ledger,
    tombstones: deleted.length > 0 ? new Set([...tombstones, ...deleted]) : tombstones,
  };
}

export function replay(shown: View | null, confirmed: Confirmed, writes: Write[], now: Instant) {
  let view: View = { ledger: confirmed.ledger, tombstones: new Set(confirmed.tombstones) };
  for (const write of writes) {
    try {
      view = withWrite(view, write, now);
    } catch {
      // A write that the rules now refuse is left for the server to judge.
    }
  }
  return { ...view, ledger: keepUnchanged(shown?.ledger, view.ledger) };
}

function recordEditedBy(write: Write, { files }: Ledger) {
  const { target } = scopeOf(write);
  if (!target) return undefined;
  const file = files[target.petId];
  if (target.collection === 'pets') return file?.pet;
  return file?.[target.collection].find(({ id }) => id === target.id);
}

/** Stamps each intent and applies it. Throws a `Refusal` if any is malformed or forbidden. */
export function withIntents(shown: View, intents: Intent[], now: Instant, newId: () => string) {
  let view = shown;
  const writes: Write[] = [];
  for (const intent of intents) {
    const parsed = parseOrRefuse(writeSchema, { ...intent, writeId: newId(), editedAt: now });
    // However slow this clock is, an edit came after the version that the person was looking at.
    const editedAt = later(now, recordEditedBy(parsed, view.ledger)?.editedAt ?? now);
    const write = { ...parsed, editedAt };
    view = withWrite(view, write, now);
    writes.push(write);
  }
  return { view, writes };
}
