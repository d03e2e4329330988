// The cache's form on disk: a head that holds the cursor and names the chunks that go with it.
import { z } from 'zod';
import { addDays, dayBounds, dayOf } from '@core/days';
import { day, type Instant } from '@core/model/fields';
import { household, user } from '@core/model/household';
import { emptyFile } from '@core/model/ledger';
import { pet } from '@core/model/pet';
import { WEIGH_IN_FEED_DAYS } from '@core/rules/scope';
import type { Confirmed } from '../ledger/confirmed';
import { firstRecentDay, heldSince, later, onwardFrom } from '../ledger/feedSpans';
import { bytesOf, readChunkInto, toChunks } from './chunks';
import { fit } from './fit';

const CACHE_VERSION = 1;
/** Half of the 6 MB that AsyncStorage holds on Android. */
export const MAX_CACHE_BYTES = 3_000_000;
/** A weigh-in made offline must be reviewed on the same feeding as the server will read. */
const LEAN_FEED_DAYS = WEIGH_IN_FEED_DAYS;

export const cacheHead = z.object({
  version: z.literal(CACHE_VERSION),
  cursor: z.string(),
  revision: z.int(),
  origin: z.string(),
  partial: z.boolean(),
  feedsFrom: day,
  tombstones: z.array(z.string()),
  user,
  household,
  pets: z.array(pet),
  chunks: z.array(z.string()),
});
export type CacheHead = z.infer<typeof cacheHead>;

export interface Sizing {
  /** For a device that is short of room. It keeps all but the older feeding. */
  isLean?: boolean;
}

export function toStored(confirmed: Confirmed, now: Instant, { isLean }: Sizing = {}) {
  const { ledger, feedSpans, ...position } = confirmed;
  const { files, ...people } = ledger;
  const { timeZone } = people.household;
  const from = later(heldSince(feedSpans), firstRecentDay(now, timeZone));
  const fixed = { ...position, ...people, pets: Object.values(files).map((file) => file.pet) };
  const { chunks, isWhole, newestFeedLeftOut } = fit(
    toChunks(files, dayBounds(from, timeZone).start),
    MAX_CACHE_BYTES - bytesOf(JSON.stringify(fixed)),
    isLean ? dayBounds(addDays(dayOf(now, timeZone), -LEAN_FEED_DAYS), timeZone).start : null,
  );
  const head: CacheHead = {
    version: CACHE_VERSION,
    ...fixed,
    partial: position.partial || !isWhole,
    feedsFrom: newestFeedLeftOut ? addDays(dayOf(newestFeedLeftOut, timeZone), 1) : from,
    chunks: chunks.map(({ name }) => name),
  };
  return { head, chunks };
}

/** `texts` are those of the head's chunks. Null if any of them is missing or damaged. */
export function fromStored(head: CacheHead, texts: (string | null)[]): Confirmed | null {
  const files = Object.fromEntries(head.pets.map((one) => [one.id, emptyFile(one)]));
  if (!head.chunks.every((name, index) => readChunkInto(files, name, texts[index]))) return null;
  const { cursor, revision, origin, partial, tombstones } = head;
  const ledger = { user: head.user, household: head.household, files };
  const feedSpans = onwardFrom(head.feedsFrom);
  return { ledger, cursor, revision, origin, feedSpans, tombstones, partial };
}
