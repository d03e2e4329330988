// Makes a change to a household in one transaction, under the lock on its row.
import { eq, sql } from 'drizzle-orm';
import type { Instant } from '@core/model/fields';
import { readCaller, type Caller } from '../auth/caller';
import { inTransaction, prepared, type Database } from '../db/database';
import { households } from '../db/schema/households';
import type { Services } from '../services';

export interface Locked {
  db: Database;
  /** Up to date, and no one else can change it until the transaction ends. */
  caller: Caller;
  now: Instant;
}

// Always in the order of their ids, so that no two transactions wait for each other.
const lockHouseholds = prepared((db) =>
  db
    .select({ id: households.id, revision: households.revision })
    .from(households)
    .where(sql`${households.id} = any(${sql.placeholder('ids')})`)
    .orderBy(households.id)
    .for('update')
    .prepare('lock_households'),
);

/** Locks the caller's household and any others, runs `change`, and wakes their waiting pulls. */
export async function underLock<Result>(
  services: Services,
  seen: Caller,
  change: (locked: Locked) => Promise<Result>,
  otherHouseholdIds: string[] = [],
): Promise<Result> {
  const ids = [seen.household.id, ...otherHouseholdIds];
  const outcome = await inTransaction(services.pool, async (db) => {
    const rows = await lockHouseholds(db).execute({ ids });
    const now = services.now();
    // Any change of members raises the counter, so if it stands, so does what was seen.
    const isCurrent = rows.some(
      ({ id, revision }) => id === seen.household.id && revision === seen.revision,
    );
    const caller = isCurrent ? seen : await readCaller(db, seen.session.tokenHash, now);
    if (caller.household.id !== seen.household.id) return { moved: caller };
    return { result: await change({ db, caller, now }) };
  });
  // Starting over keeps the order of the locks.
  if (outcome.moved) return underLock(services, outcome.moved, change, otherHouseholdIds);

  for (const id of ids) services.announcer.announce(id);
  return outcome.result;
}

export async function raiseRevision(db: Database, householdId: string, by = 1) {
  await db
    .update(households)
    .set({ revision: sql`${households.revision} + ${by}` })
    .where(eq(households.id, householdId));
}
