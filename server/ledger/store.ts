// Stores what the rules decided, giving each changed record the household's next revision.
import { petIdOfChange, refKey, type Change } from '@core/model/ledger';
import type { Outcome } from '@core/rules/applyWrite';
import type { Caller } from '../auth/caller';
import type { Database } from '../db/database';
import { rowOfChange } from './collections';
import { storeIfClaimed, type HouseholdRow, type Step, type Storing } from './storeStatement';

/** A tombstone has the key of the record that it ends. */
function keyOf(change: Change) {
  if (change.collection === 'tombstones') return refKey(change.record);
  return `${change.collection}/${petIdOfChange(change)}/${change.record.id}`;
}

const endsPet = ({ collection, record }: Change) =>
  collection === 'tombstones' && record.collection === 'pets';

/** One statement can change a row only once, and can give no record to a pet that it deletes. */
function lastFormOfEach(changes: Change[]) {
  const endedPetIds = new Set(changes.filter(endsPet).map(petIdOfChange));
  const lasting = changes.filter(
    (change) => endsPet(change) || !endedPetIds.has(petIdOfChange(change)),
  );
  return new Map(lasting.map((change) => [keyOf(change), change])).values();
}

/**
 * Returns the household's revision afterwards. If the household is no longer as `caller` saw it,
 * it stores nothing and returns null.
 */
export async function storeOutcome(
  db: Database,
  caller: Caller,
  { ledger: { user, household }, changes }: Outcome,
  writeIds: string[],
): Promise<number | null> {
  const { id, timeZone, assessmentsUsed, activePetId } = household;
  let { revision } = caller;
  const rows: Storing['rows'] = {};
  const add = (step: Step, row: HouseholdRow) => (rows[step] ??= []).push(row);

  for (const change of lastFormOfEach(changes)) {
    const row = rowOfChange(change, id, ++revision);
    add(change.collection, row);
    if (change.collection === 'tombstones') add(`${change.record.collection}Deleted`, row);
  }
  for (const writeId of writeIds) add('appliedWrites', { householdId: id, writeId });
  if (user !== caller.user) add('users', user);
  if (user !== caller.user || household !== caller.household) revision += 1;

  const claim = {
    id,
    timeZone,
    assessmentsUsed,
    activePetId,
    revision,
    seenRevision: caller.revision,
  };
  return (await storeIfClaimed(db, { claim, rows })) ? revision : null;
}
