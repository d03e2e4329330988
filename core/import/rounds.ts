// Cuts an import into writes, and those into rounds that a device's queue has room for.
import { MAX_BATCH_ENTRIES, type Stamp, type WriteOf } from '../api/writes';
import { sum } from '../numbers';
import type { PetImport } from './review/petImport';

export type Batch = Omit<WriteOf<'importWeights'>, keyof Stamp>;

/** A fifth of what Android leaves the queue, and about 5,000 weights with no notes. */
export const ROUND_BYTES = 600_000;

/** What a weight takes in the queue, at most. */
export const queuedBytes = ({ note }: { note: string | null }) => 115 + 3 * (note?.length ?? 0);

export const weightCount = (imports: Pick<PetImport, 'weights'>[]) =>
  sum(imports.map(({ weights }) => weights.length));

/** What is left of an import that stopped after `saved` weights. */
export const restOf = (imports: PetImport[], saved: number) =>
  imports.map((one, index) => ({
    ...one,
    weights: one.weights.slice(Math.max(0, saved - weightCount(imports.slice(0, index)))),
  }));

export function* roundsOf(
  imports: Pick<PetImport, 'petId' | 'oneADay' | 'weights'>[],
  importId: string,
  newId: () => string,
): Generator<Batch[]> {
  let [round, bytes]: [Batch[], number] = [[], 0];
  for (const { petId, oneADay, weights } of imports) {
    for (const weight of weights) {
      if (bytes >= ROUND_BYTES) {
        yield round;
        [round, bytes] = [[], 0];
      }
      const last = round.at(-1);
      const hasRoom = last?.petId === petId && last.weights.length < MAX_BATCH_ENTRIES;
      if (!hasRoom) round.push({ type: 'importWeights', petId, importId, oneADay, weights: [] });
      // An id made from the content could not come back after a delete, which is final.
      round.at(-1)?.weights.push({ id: newId(), ...weight });
      bytes += queuedBytes(weight);
    }
  }
  if (round.length > 0) yield round;
}
