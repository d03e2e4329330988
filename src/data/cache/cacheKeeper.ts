// Keeps the cache up to date while there is room, and gives its room to the queue when there is
// not: the cache can be fetched again, and a queued write cannot.
import type { Context } from '../context';
import type { Confirmed } from '../ledger/confirmed';
import { oneAtATime } from '../tasks';
import { createDiskCache, UNREADABLE } from './diskCache';

export function createCacheKeeper(context: Context, userId: string) {
  const { serverClock, storageNews, reportError } = context;
  const disk = createDiskCache(context.storage, userId);
  const inTurn = oneAtATime();
  let saved: Confirmed | null = null;
  let isLean = false;
  /** Then the person was told of it before this start. */
  let wasCutShortBefore = false;

  const succeeds = (task: Promise<unknown>) =>
    task.then(
      () => true,
      (error: unknown) => (reportError(error), false),
    );

  async function load() {
    const stored = await disk.load();
    if (stored === UNREADABLE) storageNews.tell('cacheUnreadable');
    saved = stored === UNREADABLE ? null : stored;
    wasCutShortBefore = saved?.partial ?? false;
    return saved;
  }

  /** What stays is already on disk, so this needs no room of its own. */
  async function trim() {
    isLean = true;
    const stored = await disk.load();
    if (stored && stored !== UNREADABLE) await disk.save(stored, serverClock.now(), { isLean });
    else saved = null;
    if (!wasCutShortBefore) storageNews.tell('nearlyFull');
  }

  async function clear() {
    saved = null;
    await disk.clear();
  }

  async function saveSomehow(records: Confirmed) {
    const write = () => succeeds(disk.save(records, serverClock.now(), { isLean }));
    if (await write()) return true;
    // On a disk that takes no write at all, an old cache is better than none.
    if (!(await succeeds(trim()))) return false;
    // New chunks that do not fit beside the old ones may fit in their place.
    return (await write()) || ((await succeeds(clear())) && write());
  }

  async function save(records: Confirmed, toStore: (records: Confirmed) => Confirmed) {
    if (records === saved) return true;
    if (await saveSomehow(toStore(records))) {
      saved = records;
      storageNews.withdraw('full');
      return true;
    }
    storageNews.tell('full');
    return !(await disk.exists().catch(() => false));
  }

  async function makeRoomFor(write: () => Promise<void>) {
    if (!isLean && (await succeeds(trim())) && (await succeeds(write()))) return;
    await succeeds(clear());
    await write();
  }

  return {
    load: () => inTurn(load),
    /** Resolves to false if the disk is left with a cache that is older than `records`. */
    save: (...args: Parameters<typeof save>) => inTurn(() => save(...args)),
    /** Runs a write that the disk has refused again, after giving up more of the cache each time. */
    makeRoomFor: (write: () => Promise<void>) => inTurn(() => makeRoomFor(write)),
    clear: () => inTurn(clear),
    idle: () => inTurn(() => undefined),
  };
}
