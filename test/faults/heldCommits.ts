// Stalls commits, as a slow disk would. A commit is so brief that few faults would land in one, and
// only a write that was committed but never answered can be doubled.
import type { Client } from 'pg';

const LOCK = 8;

export async function letCommitsBeHeld(db: Client) {
  await db.query(`
    create function wait_if_held() returns trigger language plpgsql as $$ begin
      perform pg_advisory_xact_lock_shared(${LOCK});
      return null;
    end $$;
    create constraint trigger held after insert or update on feeds
      deferrable initially deferred for each row execute function wait_if_held();`);

  return {
    hold: () => db.query(`select pg_advisory_lock(${LOCK})`),
    release: () => db.query(`select pg_advisory_unlock(${LOCK})`),
    isOneWaiting: async () => {
      const { rowCount } = await db.query(`select from pg_locks
        where locktype = 'advisory' and objid = ${LOCK} and not granted
        and database = (select oid from pg_database where datname = current_database())`);
      return Boolean(rowCount);
    },
  };
}
