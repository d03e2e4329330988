// Chooses what to leave out of a cache that would be too large: the oldest records first.
import type { Instant } from '@core/model/fields';
import type { Chunk } from './chunks';

/** A chunk's key, its line in the head, and the slack around its row in Android's database. */
const CHUNK_OVERHEAD_BYTES = 1000;
/** Sorts after every instant. */
const ALWAYS_NEEDED = 'always';

function newestIn({ records }: Chunk): Instant {
  const record = records.at(-1);
  if (record && 'at' in record) return record.at;
  return record && 'startsAt' in record ? record.startsAt : ALWAYS_NEEDED;
}

export const sizeOf = (chunks: Chunk[]) =>
  chunks.reduce((sum, { bytes }) => sum + bytes + CHUNK_OVERHEAD_BYTES, 0);

/** Chunks of feeding that end before `feedsNeededFrom` are left out even if there is room. */
export function fit(lists: Chunk[][], maxBytes: number, feedsNeededFrom: Instant | null) {
  const all = lists.flat();
  // However old they are, a pet's latest weights and its current plan are needed today.
  const latest = new Set(lists.map((chunks) => chunks.at(-1)));
  const rank = (chunk: Chunk) =>
    latest.has(chunk) && chunk.list !== 'feeds' ? ALWAYS_NEEDED : newestIn(chunk);

  const leftOut = new Set<Chunk>();
  let newestFeedLeftOut: Instant | null = null;
  let excess = sizeOf(all) - maxBytes;
  for (const chunk of [...all].sort(
    (a, b) => Number(rank(a) > rank(b)) - Number(rank(a) < rank(b)),
  )) {
    const isSpare = feedsNeededFrom && chunk.list === 'feeds' && newestIn(chunk) < feedsNeededFrom;
    if (excess <= 0 && !isSpare) continue;
    leftOut.add(chunk);
    excess -= sizeOf([chunk]);
    if (chunk.list === 'feeds') newestFeedLeftOut = newestIn(chunk);
  }
  return {
    chunks: all.filter((chunk) => !leftOut.has(chunk)),
    isWhole: leftOut.size === 0,
    newestFeedLeftOut,
  };
}
