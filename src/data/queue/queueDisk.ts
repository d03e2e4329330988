// One user's queue on disk: a key for each write, so that two tabs cannot overwrite each other.
import { z } from 'zod';
import { problem } from '@core/api/errors';
import { write } from '@core/api/writes';
import type { KeyValueStorage } from '../ports';
import { parseJson, queuePrefix } from '../stored';
import { oneAtATime } from '../tasks';
import { StorageFailure } from '../types';
import { idOf, type Item } from './item';

const QUEUE_VERSION = 1;

// Receipts are not stored: after a restart the write is sent again, which changes nothing.
const storedItem = z
  .object({ version: z.literal(QUEUE_VERSION), order: z.int(), write, problem: problem.optional() })
  .transform(({ version, problem: refused, ...item }): Item =>
    refused ? { ...item, stage: 'failed', problem: refused } : { ...item, stage: 'waiting' },
  );

const toText = (item: Item) =>
  JSON.stringify({
    version: QUEUE_VERSION,
    order: item.order,
    write: item.write,
    ...(item.stage === 'failed' && { problem: item.problem }),
  });

/** Calls take effect in the order that they were made, and fail with a `StorageFailure`. */
export function createQueueDisk(storage: KeyValueStorage, userId: string) {
  const prefix = queuePrefix(userId);
  const keyOf = (item: Item) => prefix + idOf(item);
  const inTurn = oneAtATime();
  const onDisk = <Result>(task: () => Promise<Result>) =>
    inTurn(task).catch((cause: unknown) => {
      throw new StorageFailure({ cause });
    });

  return {
    /** An item that cannot be read is left where it is, for a version of the app that can. */
    read: () =>
      onDisk(async () => {
        const texts = await storage.read(await storage.keys(prefix));
        return texts.flatMap((text) => parseJson(storedItem, text) ?? []);
      }),
    write: (items: Item[]) =>
      onDisk(() => storage.write(items.map((item) => [keyOf(item), toText(item)]))),
    remove: (items: Item[]) => onDisk(() => storage.remove(items.map(keyOf))),
    idle: () => inTurn(() => undefined),
  };
}
