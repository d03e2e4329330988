// What a device reads: the news since its cursor, and feeding older than it keeps.
import { z } from 'zod';
import { daysBetween } from '../days';
import { feedEntry } from '../model/entry';
import { day, instant } from '../model/fields';
import { household, user } from '../model/household';
import { change } from '../model/ledger';

/** A fresh pull brings, and a device keeps, this many days of feeding. */
export const RECENT_FEED_DAYS = 35;
export const MAX_WAIT_SECONDS = 25;
export const MAX_FEED_SPAN_DAYS = 42;

export const syncQuery = z.object({
  since: z.string().max(200).optional(),
  /** How long to wait for news when there is none. */
  wait: z.coerce.number().min(0).max(MAX_WAIT_SECONDS).default(0),
});
export type SyncQuery = z.infer<typeof syncQuery>;

export const syncPage = z.object({
  /** Opaque: send it back as `since`. */
  cursor: z.string(),
  /** The household's counter, as far as this page reaches. */
  revision: z.int(),
  more: z.boolean(),
  /**
   * Why this page starts over, if it does: there was no cursor, the user now belongs to another
   * household, or the database was restored from a backup.
   */
  reset: z.enum(['first', 'moved', 'restored']).nullable(),
  serverTime: instant,
  user,
  household,
  /** A pet always arrives no later than the records that belong to it. */
  changes: z.array(change),
});
export type SyncPage = z.infer<typeof syncPage>;

/** Both days are included, in the household's time zone. */
export const feedSpan = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_FEED_SPAN_DAYS, {
    path: ['to'],
    error: `Must end a span of 1 to ${MAX_FEED_SPAN_DAYS} days`,
  });
export type FeedSpan = z.infer<typeof feedSpan>;

export const feedHistory = z.object({ revision: z.int(), feeds: z.array(feedEntry) });
export type FeedHistory = z.infer<typeof feedHistory>;
