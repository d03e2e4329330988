// Keeps the confirmed records on disk. A chunk never changes and the head is written last, so
// whatever a crash or a second tab does, a cursor is only ever read with its own records.
import type { Instant } from '@core/model/fields';
import { parseSealed, sealed } from '../checksum';
import type { Confirmed } from '../ledger/confirmed';
import type { KeyValueStorage } from '../ports';
import { ALL_CACHES_PREFIX, cachePrefix } from '../stored';
import { sizeOf } from './fit';
import { cacheHead, fromStored, toStored, type Sizing } from './format';

/** New chunks are written beside the old ones only while that leaves the queue its room. */
const MAX_OVERLAP_BYTES = 750_000;

export const UNREADABLE = Symbol('unreadable');

export async function clearOtherCaches(storage: KeyValueStorage, userId: string | undefined) {
  const keys = await storage.keys(ALL_CACHES_PREFIX);
  await storage.remove(keys.filter((key) => !userId || !key.startsWith(cachePrefix(userId))));
}

/** Its calls must not overlap, which `cacheKeeper` sees to. */
export function createDiskCache(storage: KeyValueStorage, userId: string) {
  const prefix = cachePrefix(userId);
  const keyOf = (name: string) => prefix + name;
  const headKey = keyOf('head');
  /** Keys seen at the last look. One that no head names may be another tab's save under way. */
  let seenBefore = new Set<string>();

  const readHeadText = async () => (await storage.read([headKey]))[0] ?? null;

  /** Null if there is no cache. One that cannot be trusted is cleared. */
  async function load(): Promise<Confirmed | typeof UNREADABLE | null> {
    seenBefore = new Set(await storage.keys(prefix));
    const text = await readHeadText();
    if (text === null) return null;
    const head = parseSealed(cacheHead, text);
    const confirmed = head && fromStored(head, await storage.read(head.chunks.map(keyOf)));
    if (confirmed) return confirmed;
    const wasReplacedMeanwhile = (await readHeadText()) !== text;
    if (wasReplacedMeanwhile) return load();
    // Left in place, a damaged chunk would be taken for a saved one.
    await clear();
    return UNREADABLE;
  }

  async function save(confirmed: Confirmed, now: Instant, sizing: Sizing) {
    const old = parseSealed(cacheHead, await readHeadText());
    const otherTabIsAhead = old?.origin === confirmed.origin && old.revision > confirmed.revision;
    if (otherTabIsAhead) return;

    const { head, chunks } = toStored(confirmed, now, sizing);
    const present = new Set(await storage.keys(prefix));
    const missing = chunks.filter(({ name }) => !present.has(keyOf(name)));
    const wanted = new Set([headKey, ...head.chunks.map(keyOf)]);
    const replaced = new Set(old?.chunks.map(keyOf));
    const unwanted = [...present].filter(
      (key) => !wanted.has(key) && (replaced.has(key) || seenBefore.has(key)),
    );
    seenBefore = present;

    if (sizeOf(missing) > MAX_OVERLAP_BYTES) await storage.remove(unwanted);
    try {
      await storage.write(missing.map(({ name, text }) => [keyOf(name), text]));
      await storage.write([[headKey, sealed(head)]]);
    } catch (error) {
      await storage.remove(missing.map(({ name }) => keyOf(name)));
      throw error;
    }
    await storage.remove(unwanted);
  }

  async function clear() {
    // The head goes first, so that a crash leaves no cache rather than a damaged one.
    await storage.remove([headKey]);
    await storage.remove(await storage.keys(prefix));
  }

  return { load, save, clear, exists: async () => (await readHeadText()) !== null };
}
