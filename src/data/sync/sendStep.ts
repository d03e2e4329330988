// Sends the front of the queue: one write, or a run of entries as one batch.
import { Refusal, STATUS_BY_CODE } from '@core/api/errors';
import { MAX_BATCH_ENTRIES, type BatchReceipt } from '@core/api/writes';
import type { SignedInBackend } from '../backend';
import { idOf, type Item } from '../queue/item';
import type { Replica } from '../replica';
import { untilAborted, type Turn } from './retryLoop';

type Batch = [Item, ...Item[]];

/** Whether the server judged the write itself, so that sending it again would not help. */
function isVerdict(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const { code } = error.problem;
  return STATUS_BY_CODE[code] < 500 && code !== 'unauthenticated' && code !== 'throttled';
}

const isReadyEntry = ({ stage, write }: Item) => stage === 'waiting' && write.type === 'saveEntry';

function nextBatch([first, ...rest]: Item[]): Batch | null {
  if (first?.stage !== 'waiting') return null;
  if (!isReadyEntry(first)) return [first];
  const end = rest.findIndex((item) => !isReadyEntry(item));
  return [first, ...(end < 0 ? rest : rest.slice(0, end))];
}

async function send(backend: SignedInBackend, batch: Batch): Promise<BatchReceipt> {
  if (batch.length === 1) return { ...(await backend.write(batch[0].write)), refused: [] };
  const writes = batch.map(({ write }) => write);
  return backend.writeEntries(writes.filter((write) => write.type === 'saveEntry'));
}

export function createSendStep(
  backend: SignedInBackend,
  replica: Replica,
  onReceipt: (receipt: BatchReceipt) => void,
) {
  const { queue } = replica;
  let batchLimit = MAX_BATCH_ENTRIES;

  async function deliver(batch: Batch) {
    const origin = replica.confirmed()?.origin;
    const receipt = await send(backend, batch);
    // The answer may be from before a restore that has undone it, so ask again.
    if (replica.confirmed()?.origin !== origin) return;
    const refused = new Map(receipt.refused.map(({ writeId, error }) => [writeId, error]));
    const problems = new Map(batch.map((item) => [item, refused.get(idOf(item))]));
    const stored = batch.filter((item) => !problems.get(item));
    await Promise.all([queue.fail(problems), queue.acknowledge(stored, receipt)]);
    onReceipt(receipt);
  }

  return async ({ isIdle, woken }: Turn) => {
    if (isIdle) {
      await untilAborted(woken);
      return false;
    }
    const batch = nextBatch(queue.at('storing', 'waiting').slice(0, batchLimit));
    if (!batch) {
      batchLimit = MAX_BATCH_ENTRIES;
      return true;
    }
    try {
      await deliver(batch);
    } catch (error) {
      if (!isVerdict(error)) throw error;
      // A batch refused whole is halved until it passes, or the entry at fault stands alone.
      batchLimit = batch.length > 1 ? Math.ceil(batch.length / 2) : MAX_BATCH_ENTRIES;
      if (batch.length === 1) await queue.fail(new Map([[batch[0], error.problem]]));
    }
    return false;
  };
}
