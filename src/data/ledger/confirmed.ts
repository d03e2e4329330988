// The server's records as of one cursor, and how news and fetched history move them on.
import type { FeedSpan, SyncPage } from '@core/api/sync';
import type { Receipt } from '@core/api/writes';
import { addDays } from '@core/days';
import { applyChanges } from '@core/model/applyChanges';
import type { FeedEntry } from '@core/model/entry';
import { refKey, type Change, type Ledger } from '@core/model/ledger';
import { entryRef } from '@core/rules/entries';
import { firstRecentDay, heldSince, onwardFrom, withSpan } from './feedSpans';
import { keepIfEqual, keepUnchanged } from './keepUnchanged';

export interface Confirmed {
  ledger: Ledger;
  cursor: string;
  revision: number;
  /** Names the fresh pull that these grew from. Revisions compare only within one origin. */
  origin: string;
  feedSpans: FeedSpan[];
  /** The `refKey` of records heard to be deleted, so that a queued edit does not show them again. */
  tombstones: string[];
  /** Read from a cache that had no room for everything. */
  partial: boolean;
}

export const tombstonesIn = (changes: Change[]) =>
  changes.flatMap(({ collection, record }) => (collection === 'tombstones' ? refKey(record) : []));

function fromFreshPull(before: Confirmed | null, news: SyncPage): Confirmed {
  const { user, household, changes, cursor, revision } = news;
  return {
    ledger: keepUnchanged(before?.ledger, { user, household, files: applyChanges({}, changes) }),
    cursor,
    revision,
    // A restore can bring an old cursor round again.
    origin: news.reset === 'restored' ? `${cursor} ${news.serverTime}` : cursor,
    feedSpans: onwardFrom(firstRecentDay(news.serverTime, household.timeZone)),
    tombstones: tombstonesIn(changes),
    partial: false,
  };
}

/** `news` is every page of one pull, joined. With nothing new in it, `before` is returned. */
export function withNews(before: Confirmed | null, news: SyncPage): Confirmed {
  if (!before || news.reset) return fromFreshPull(before, news);
  const { user, household, changes, cursor, revision } = news;
  const files = applyChanges(before.ledger.files, changes);
  // In another time zone, the days at a span's edges are no longer whole.
  const feedSpans =
    household.timeZone === before.ledger.household.timeZone
      ? before.feedSpans
      : onwardFrom(addDays(heldSince(before.feedSpans), 2));
  return keepIfEqual(before, {
    ...before,
    ledger: keepUnchanged(before.ledger, { user, household, files }),
    cursor,
    revision,
    feedSpans,
    tombstones: [...before.tombstones, ...tombstonesIn(changes)],
  });
}

/** A pull may have overtaken the history, so what pulls brought or deleted is left as it is. */
export function withHistory(before: Confirmed, span: FeedSpan, feeds: FeedEntry[]): Confirmed {
  const keyOf = (feed: FeedEntry) => refKey(entryRef(feed));
  const held = Object.values(before.ledger.files).flatMap((file) => file.feeds.map(keyOf));
  const known = new Set([...held, ...before.tombstones]);
  const changes = feeds
    .filter((feed) => !known.has(keyOf(feed)))
    .map((record): Change => ({ collection: 'feeds', record }));
  return {
    ...before,
    ledger: { ...before.ledger, files: applyChanges(before.ledger.files, changes) },
    feedSpans: withSpan(before.feedSpans, span),
  };
}

/** No pull will ever reach a receipt from a household that the user has left, so it counts too. */
export const hasReached = ({ ledger, revision }: Confirmed, receipt: Receipt) =>
  receipt.householdId !== ledger.household.id || receipt.revision <= revision;
