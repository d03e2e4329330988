// Puts an import through the queue a round at a time, so that it never fills a phone's storage.
import { Refusal } from '@core/api/errors';
import { queuedBytes, ROUND_BYTES, weightCount, type Batch } from '@core/import/rounds';
import { sum } from '@core/numbers';
import type { Client, ClientState } from './types';

const bytesWaiting = ({ pending }: ClientState) =>
  sum(
    pending.flatMap((write) =>
      write.type === 'importWeights' ? write.weights.map(queuedBytes) : [],
    ),
  );

const refusalOf = ({ failed }: ClientState, [batch]: Batch[]) =>
  failed.find(({ write }) => 'importId' in write && write.importId === batch?.importId)?.problem;

/**
 * Resolves once the last round is on disk, so an import of one round needs no network. If it
 * rejects, the rounds before stay saved.
 */
export async function saveImport(
  client: Client,
  rounds: Iterable<Batch[]>,
  onProgress: (weightsSaved: number) => void,
) {
  let saved = 0;
  for (const round of rounds) {
    if (saved > 0 || bytesWaiting(client.store.getState()) >= ROUND_BYTES) await client.syncNow();
    const problem = refusalOf(client.store.getState(), round);
    if (problem) throw new Refusal(problem);
    await client.submit(...round);
    saved += weightCount(round);
    onProgress(saved);
  }
}
