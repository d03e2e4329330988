// A write in the queue, the stages that it passes through, and which writes depend on which.
import type { Problem } from '@core/api/errors';
import type { Receipt, Write } from '@core/api/writes';
import { refKey, type PetFiles } from '@core/model/ledger';
import { petIdOf, scopeOf } from '@core/rules/scope';

export type Progress =
  /** Shown, but not yet on disk, so not yet to be sent. */
  | { stage: 'storing' }
  | { stage: 'waiting' }
  | { stage: 'failed'; problem: Problem }
  /** The server has it, but no pull has brought its effects. */
  | { stage: 'acknowledged'; receipt: Receipt }
  /** Among the confirmed records. It leaves the queue once the cache holds them. */
  | { stage: 'pulled' };

export type Item = { write: Write; order: number } & Progress;

export const idOf = ({ write }: Item) => write.writeId;

const isBatchOf = (write: Write, { importId, petId }: { importId: string; petId: string }) =>
  write.type === 'importWeights' && write.importId === importId && write.petId === petId;

/** The item, with the rest of its import or, if it adds a pet not in `files`, all about that pet. */
export function withDependents(item: Item, items: Item[], files: PetFiles): Item[] {
  const { write } = item;
  if (write.type === 'importWeights') return items.filter((other) => isBatchOf(other.write, write));
  if (write.type !== 'savePet' || write.pet.id in files) return [item];
  return items.filter((other) => petIdOf(other.write) === write.pet.id);
}

/** Whether `write` deletes the record, or the pet, that `other` is about. */
export function deletesSubjectOf(write: Write, other: Write) {
  if (write.type === 'undoImport') return isBatchOf(other, write);
  if (write.type !== 'remove') return false;
  if (write.ref.collection === 'pets') return petIdOf(other) === write.ref.petId;
  const { target } = scopeOf(other);
  return target !== null && refKey(target) === refKey(write.ref);
}

/** An import's batches fail as one, so the first stands for them all. */
export const withoutLaterBatches = <Failed extends Item>(failed: Failed[]) =>
  failed.filter(
    ({ write }, index) =>
      write.type !== 'importWeights' ||
      failed.findIndex((other) => isBatchOf(other.write, write)) === index,
  );
