// One user's queue on disk: a key for each write, so that two tabs cannot overwrite each other.
import type { Context } from '../context';
import { queuePrefix } from '../stored';
import { oneAtATime } from '../tasks';
import { StorageFailure, type UnreadableWrite } from '../types';
import { fromText, madeAtIn, toText } from './format';
import { idOf, type Item } from './item';

export type MakeRoomFor = (write: () => Promise<void>) => Promise<void>;
type Pair = [key: string, text: string];

/** Calls take effect in the order that they were made, and fail with a `StorageFailure`. */
export function createQueueDisk(context: Context, userId: string, makeRoomFor: MakeRoomFor) {
  const { storage, unstored, reportError } = context;
  const prefix = queuePrefix(userId);
  const keyOf = (item: Item) => prefix + idOf(item);
  const pairOf = (item: Item): Pair => [keyOf(item), toText(item)];
  const inMemory = () => [...unstored].filter(([key]) => key.startsWith(prefix));
  const inTurn = oneAtATime();
  const onDisk = <Result>(task: () => Promise<Result>) =>
    inTurn(task).catch((cause: unknown) => {
      throw new StorageFailure({ cause });
    });

  /** All or none, and behind what waits in memory, so that no write outlasts one made before it. */
  async function store(added: Pair[]) {
    const pairs = [...inMemory(), ...added];
    try {
      await storage.write(pairs);
    } catch (error) {
      await storage.remove(pairs.map(([key]) => key)).catch(reportError);
      throw error;
    }
    for (const [key] of pairs) unstored.delete(key);
  }

  async function add(items: Item[]) {
    const pairs = items.map(pairOf);
    try {
      await store(pairs).catch(() => makeRoomFor(() => store(pairs)));
    } catch (error) {
      if (!context.store.getState().online) throw error;
      // It will be safe on the server in a moment.
      reportError(error);
      for (const [key, text] of pairs) unstored.set(key, text);
    }
  }

  async function readStored() {
    const keys = await storage.keys(prefix);
    const texts = await storage.read(keys);
    return keys.map((key, index) => [key, texts[index] ?? null] as const);
  }

  async function read() {
    // The person may have made room since.
    if (inMemory().length > 0) await store([]).catch(reportError);
    const stored = await readStored().catch((error: unknown) => {
      if (inMemory().length === 0) throw error;
      return [];
    });
    const items: Item[] = [];
    const unreadable: UnreadableWrite[] = [];
    for (const [key, text] of [...stored, ...inMemory()]) {
      if (text === null) continue;
      const item = fromText(text);
      if (item) items.push(item);
      else unreadable.push({ writeId: key.slice(prefix.length), madeAt: madeAtIn(text) });
    }
    return { items, unreadable };
  }

  async function rewrite(items: Item[]) {
    const pairs = items.map(pairOf);
    for (const [key, text] of pairs) if (unstored.has(key)) unstored.set(key, text);
    await storage.write(pairs.filter(([key]) => !unstored.has(key)));
  }

  async function remove(writeIds: string[]) {
    const keys = writeIds.map((writeId) => prefix + writeId);
    const stored = keys.filter((key) => !unstored.has(key));
    if (stored.length > 0) await storage.remove(stored);
    for (const key of keys) unstored.delete(key);
  }

  return {
    /** An item that cannot be read is left where it is, for a version of the app that can. */
    read: () => onDisk(read),
    /** While the server is in reach, what the disk has no room for waits in memory. */
    add: (items: Item[]) => onDisk(() => add(items)),
    rewrite: (items: Item[]) => onDisk(() => rewrite(items)),
    remove: (writeIds: string[]) => onDisk(() => remove(writeIds)),
    isOnlyInMemory: (item: Item) => unstored.size > 0 && unstored.has(keyOf(item)),
    idle: () => inTurn(() => undefined),
  };
}
