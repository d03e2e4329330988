// The path of every write: lock, load what its rules read, run them, and store the outcome.
import { Refusal } from '@core/api/errors';
import type { BatchReceipt, Receipt, Write } from '@core/api/writes';
import { applyWrite, type Outcome } from '@core/rules/applyWrite';
import { scopeOf } from '@core/rules/scope';
import type { Caller } from '../auth/caller';
import { underLock } from '../households/lock';
import type { Services } from '../services';
import { loadLedger } from './load';
import { storeOutcome } from './store';

/** Applies the writes in order, in one transaction. A refused one leaves no trace. */
export const commitWrites = (services: Services, seen: Caller, writes: Write[]) =>
  underLock(services, seen, async (locked): Promise<BatchReceipt> => {
    const { db, caller, now } = locked;
    const scopes = writes.map(scopeOf);
    const { ledger, tombstones, appliedWriteIds } = await loadLedger(db, caller, {
      targets: scopes.flatMap(({ target }) => target ?? []),
      imports: scopes.flatMap(({ imported }) => imported ?? []),
      plannedPetIds: [...new Set(scopes.flatMap(({ plannedPetId }) => plannedPetId ?? []))],
      feedsFrom: scopes.flatMap(({ feedsFrom }) => feedsFrom ?? []).sort()[0],
      fedFoodIds: scopes.flatMap(({ fedFoodId }) => fedFoodId ?? []),
      writeIds: writes.map(({ writeId }) => writeId),
    });

    const total: Outcome = { ledger, changes: [] };
    const toRecord = new Set<string>();
    const refused: BatchReceipt['refused'] = [];
    for (const write of writes) {
      const { writeId } = write;
      if (appliedWriteIds.has(writeId) || toRecord.has(writeId)) continue;
      try {
        const outcome = applyWrite(total.ledger, write, { now, tombstones });
        total.ledger = outcome.ledger;
        for (const change of outcome.changes) total.changes.push(change);
        // A delete has a new id each time that it is sent. Its tombstone is its record.
        if (write.type !== 'remove') toRecord.add(writeId);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ writeId, error: error.problem });
      }
    }

    const revision = await storeOutcome(locked, total, [...toRecord]);
    return { householdId: caller.household.id, revision, refused };
  });

export async function commitWrite(
  services: Services,
  seen: Caller,
  write: Write,
): Promise<Receipt> {
  const { refused, ...receipt } = await commitWrites(services, seen, [write]);
  if (refused[0]) throw new Refusal(refused[0].error);
  return receipt;
}
