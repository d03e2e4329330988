// The path of every write: load what its rules read, run them, and store the outcome.
import { Refusal } from '@core/api/errors';
import type { BatchReceipt, Receipt, Write } from '@core/api/writes';
import type { Instant } from '@core/model/fields';
import { applyWrite, type Outcome } from '@core/rules/applyWrite';
import { areIndependent, scopeOf } from '@core/rules/scope';
import type { Caller } from '../auth/caller';
import type { Database } from '../db/database';
import { underLock } from '../households/lock';
import type { Services } from '../services';
import { loadLedger } from './load';
import { storeOutcome } from './store';

/** Null, with nothing stored, if the household has changed since `caller` was read. */
async function tryToCommit(
  db: Database,
  caller: Caller,
  now: Instant,
  writes: Write[],
): Promise<BatchReceipt | null> {
  const scopes = writes.map(scopeOf);
  const { ledger, tombstones, appliedWriteIds } = await loadLedger(db, caller, {
    targets: scopes.flatMap(({ target }) => target ?? []),
    imports: scopes.flatMap(({ imported }) => imported ?? []),
    plannedPetIds: [...new Set(scopes.flatMap(({ plannedPetId }) => plannedPetId ?? []))],
    feedsFrom: scopes.flatMap(({ feedsFrom }) => feedsFrom ?? []).sort()[0],
    fedFoodIds: scopes.flatMap(({ fedFoodId }) => fedFoodId ?? []),
    writeIds: writes.map(({ writeId }) => writeId),
  });

  // Carrying a growing ledger through a backlog would cost the square of its length.
  const buildOnEachOther = !areIndependent(scopes);
  const total: Outcome = { ledger, changes: [] };
  const toRecord = new Set<string>();
  const refused: BatchReceipt['refused'] = [];
  for (const write of writes) {
    const { writeId } = write;
    if (appliedWriteIds.has(writeId) || toRecord.has(writeId)) continue;
    try {
      const outcome = applyWrite(total.ledger, write, { now, tombstones });
      if (buildOnEachOther) total.ledger = outcome.ledger;
      for (const change of outcome.changes) total.changes.push(change);
      // A delete has a new id each time that it is sent. Its tombstone is its record.
      if (write.type !== 'remove') toRecord.add(writeId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ writeId, error: error.problem });
    }
  }

  // Even with nothing to store, since a refusal too must rest on the household as it stands.
  const revision = await storeOutcome(db, caller, total, [...toRecord]);
  return revision === null ? null : { householdId: caller.household.id, revision, refused };
}

/**
 * Applies the writes in order, and stores all of their effects or none. A refused one leaves no
 * trace. A household's writes seldom meet, so only one that has lost a race waits for the lock.
 */
export async function commitWrites(
  services: Services,
  seen: Caller,
  writes: Write[],
): Promise<BatchReceipt> {
  const receipt =
    (await tryToCommit(services.db, seen, services.now(), writes)) ??
    (await underLock(services, seen, ({ db, caller, now }) =>
      tryToCommit(db, caller, now, writes),
    ));
  if (!receipt) throw new Error('The household changed under its lock');
  services.announcer.announce(receipt.householdId);
  return receipt;
}

export async function commitWrite(
  services: Services,
  seen: Caller,
  write: Write,
): Promise<Receipt> {
  const { refused, ...receipt } = await commitWrites(services, seen, [write]);
  if (refused[0]) throw new Refusal(refused[0].error);
  return receipt;
}
