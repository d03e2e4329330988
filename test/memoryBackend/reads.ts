// Answers pulls and exports, in pages, and requests for old feeding.
import { parseOrRefuse } from '@core/api/errors';
import { collection, exportQuery, type ExportQuery } from '@core/api/export';
import { period, type Period } from '@core/api/intake';
import { feedSpan, RECENT_FEED_DAYS, type FeedSpan, type SyncPage } from '@core/api/sync';
import { addDays, dayBounds, dayOf } from '@core/days';
import { during } from '@core/feeding/dayTotals';
import type { Change } from '@core/model/ledger';
import { intakeOf } from '@core/report/intake';
import { periodBounds } from '@core/report/period';
import { requireFeature } from '@core/rules/access';
import { requireFile } from '@core/rules/context';
import type { Clock } from '@/data/ports';
import type { Database, HouseholdRow } from './database';

function readCursor(db: Database, row: HouseholdRow, since: string | undefined) {
  const startOver = (reset: SyncPage['reset']) => ({ reset, after: 0, isFresh: true });
  if (!since) return startOver('first');
  const [householdId, epoch, revision, stage] = since.split('.');
  if (householdId !== row.id) return startOver('moved');
  if (Number(epoch) !== db.epoch) return startOver('restored');
  return { reset: null, after: Number(revision), isFresh: stage === 'fresh' };
}

function pageOf(
  db: Database,
  userId: string,
  since: string | undefined,
  pageSize: number,
  isWanted: (change: Change, isFresh: boolean) => boolean,
): SyncPage {
  const row = db.householdOf(userId);
  const { user, household, files } = db.ledgerOf(userId);
  const { reset, after, isFresh } = readCursor(db, row, since);

  const isSent = (change: Change) => {
    if (change.collection === 'pets' || change.collection === 'tombstones') return true;
    return change.record.petId in files && isWanted(change, isFresh);
  };
  const news = Object.values(row.log)
    .filter(({ revision, change }) => revision > after && isSent(change))
    .sort((a, b) => a.revision - b.revision);
  const revision = news.length > pageSize ? news[pageSize - 1].revision : row.revision;
  const more = revision < row.revision;
  // A pet edited since is sent ahead of its turn, so that no record arrives before its pet.
  const page = news.filter(
    (item) => item.revision <= revision || item.change.collection === 'pets',
  );

  return {
    cursor: [row.id, db.epoch, revision, isFresh && more ? 'fresh' : 'news'].join('.'),
    revision,
    more,
    reset,
    serverTime: db.now(),
    user,
    household,
    changes: page.map(({ change }) => change),
  };
}

export function readPage(
  db: Database,
  userId: string,
  since: string | undefined,
  pageSize: number,
) {
  const { timeZone } = db.householdOf(userId);
  const { start } = dayBounds(addDays(dayOf(db.now(), timeZone), 1 - RECENT_FEED_DAYS), timeZone);
  const isWanted = (change: Change, isFresh: boolean) =>
    !isFresh || change.collection !== 'feeds' || change.record.at >= start;
  return pageOf(db, userId, since, pageSize, isWanted);
}

export function readExportPage(db: Database, userId: string, query: ExportQuery, pageSize: number) {
  const { since, only } = parseOrRefuse(exportQuery, query);
  const wanted: string[] = only ? [only] : collection.options;
  const page = pageOf(db, userId, since, pageSize, (change) => wanted.includes(change.collection));
  const files = Object.values(db.householdOf(userId).files);
  const records = files.flatMap((file) => wanted.flatMap((name) => file[name]));
  return { ...page, total: page.reset && records.length };
}

/** Resolves to true at the next change to the database, or to false once the time is up. */
export function nextChange(db: Database, clock: Clock, ms: number, signal?: AbortSignal) {
  return new Promise<boolean>((resolve) => {
    const end = (hasChanged: boolean) => {
      cancel();
      db.listeners.delete(onChange);
      signal?.removeEventListener('abort', giveUp);
      resolve(hasChanged);
    };
    const onChange = () => end(true);
    const giveUp = () => end(false);
    const cancel = clock.after(ms, giveUp);
    db.listeners.add(onChange);
    signal?.addEventListener('abort', giveUp);
    if (signal?.aborted) giveUp();
  });
}

export function readFeeds(db: Database, userId: string, span: FeedSpan) {
  const { revision, files, timeZone } = db.householdOf(userId);
  const bounds = periodBounds(parseOrRefuse(feedSpan, span), timeZone);
  return { revision, feeds: Object.values(files).flatMap((file) => during(file.feeds, bounds)) };
}

export function readIntake(db: Database, userId: string, petId: string, asked: Period) {
  const ledger = db.ledgerOf(userId);
  const days = parseOrRefuse(period, asked);
  requireFeature(ledger.household, 'reports', db.now());
  return intakeOf(requireFile(ledger, petId).feeds, days, ledger.household.timeZone);
}
