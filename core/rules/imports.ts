// Adding a batch of a pet's past weights, and taking a whole import back.
import type { WriteOf } from '../api/writes';
import { alreadyHeld } from '../import/alreadyHeld';
import { refKey, type Change, type Ledger } from '../model/ledger';
import { requireOwnEntry } from './access';
import { requireFile, type WriteContext } from './context';
import { entryRef, notAfterNow } from './entries';

/** It only ever adds. A weight that is there already, or was deleted, is passed over. */
export function importWeights(
  ledger: Ledger,
  { petId, importId, oneADay, weights, editedAt }: WriteOf<'importWeights'>,
  { now, tombstones }: WriteContext,
): Change[] {
  const held = requireFile(ledger, petId).weights;
  const newIds = new Set(weights.map(({ id }) => id));
  for (const { id } of held) newIds.delete(id);
  // An export may hold two weights of one moment, and they may fall in two batches.
  const rivals = oneADay ? held : held.filter((weight) => weight.importId !== importId);
  const isHeld = alreadyHeld(rivals, oneADay, ledger.household.timeZone);
  const shared = { kind: 'weight', petId, userId: ledger.user.id, editedAt, importId } as const;

  return weights.flatMap((weight, index): Change[] => {
    const at = notAfterNow(weight.at, now, `weights.${index}.at`);
    const record = { ...weight, ...shared, at };
    const isNew = newIds.has(weight.id) && !tombstones.has(refKey(entryRef(record))) && !isHeld(at);
    return isNew ? [{ collection: 'weights', record }] : [];
  });
}

export function undoImport(ledger: Ledger, { petId, importId }: WriteOf<'undoImport'>): Change[] {
  const weights =
    ledger.files[petId]?.weights.filter((weight) => weight.importId === importId) ?? [];
  for (const weight of weights) requireOwnEntry(ledger, weight);
  return weights.map((weight) => ({ collection: 'tombstones', record: entryRef(weight) }));
}
