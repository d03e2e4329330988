// Reads, in one statement, the next page of a household's records in order of revision.
import { and, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { collection, type Collection } from '@core/api/export';
import type { SyncPage } from '@core/api/sync';
import type { Caller } from '../auth/caller';
import { listOf } from '../db/jsonRows';
import { onlyRow, prepared, type Database } from '../db/database';
import * as tables from '../db/schema/records';
import { inHousehold } from '../ledger/byKeys';
import { changesOf, collections, petRecordsIn } from '../ledger/collections';
import type { Position } from './cursor';

export type ChangePage = Pick<SyncPage, 'changes' | 'revision' | 'more'>;

interface Paging {
  pageSize?: number;
  /** These are sent whole, and the others not at all. Otherwise a fresh pull leaves out old feeds. */
  whole?: readonly Collection[];
}

const DEFAULT_PAGE_SIZE = 1000;
const BEYOND_ALL = Number.MAX_SAFE_INTEGER;

/** Rows that are still to be sent. */
interface Source<Table extends PgTable = PgTable> {
  table: Table;
  isAhead: SQL | undefined;
  revision: SQL;
}

/** Each table's place is given in the parameter of its own name. */
function ahead<Name extends Collection | 'tombstones'>(name: Name): Source<(typeof tables)[Name]> {
  const table = tables[name];
  const isAhead = and(inHousehold(table), gt(table.revision, sql.placeholder(name)));
  return { table, isAhead, revision: sql`${table.revision}` };
}

const { feeds, pets } = tables;
const after = sql.placeholder('after');

// Hidden from its index, so that PostgreSQL finds these by time and does not walk years of feeds.
const feedRevision = sql`coalesce(${feeds.revision}, 0)`;
const recentFeeds = {
  table: feeds,
  isAhead: and(
    inHousehold(feeds),
    gte(feeds.at, sql.placeholder('feedsFrom')),
    sql`${feedRevision} > ${after} and ${feedRevision} <= ${sql.placeholder('feeds')}`,
  ),
  revision: feedRevision,
};

/** The first revision that does not fit on the page. It is found first, so no row is read in vain. */
function firstLeftOver(sources: Source[]) {
  const pageSize = sql`${sql.placeholder('pageSize')}::int`;
  const revisions = sources.map(
    ({ table, isAhead, revision }) =>
      sql`(select ${revision} from ${table} where ${isAhead} order by 1 limit ${pageSize} + 1)`,
  );
  const inOrder = sql`${sql.join(revisions, sql` union all `)} order by 1`;
  return sql`(
    select coalesce((${inOrder} offset ${pageSize} limit 1), ${BEYOND_ALL}) as left_over offset 0
  ) page`;
}

const leftOver = sql`page.left_over`;

const onPage = <Table extends PgTable>({ table, isAhead, revision }: Source<Table>) =>
  listOf(table, and(isAhead, lt(revision, leftOver)), { orderBy: revision });

const selectChanges = prepared((db) =>
  db
    .select({
      leftOver: sql`${leftOver}`.mapWith(Number),
      // An edit moves a pet behind its records, so pets are sent however far ahead they are.
      pets: listOf(pets, and(inHousehold(pets), gt(pets.revision, after)), {
        orderBy: sql`${pets.createdAt}, ${pets.id}`,
      }),
      assessments: onPage(ahead('assessments')),
      foods: onPage(ahead('foods')),
      plans: onPage(ahead('plans')),
      milestones: onPage(ahead('milestones')),
      weights: onPage(ahead('weights')),
      feeds: onPage(ahead('feeds')),
      tombstones: onPage(ahead('tombstones')),
      recentFeeds: onPage(recentFeeds),
    })
    .from(firstLeftOver([...collection.options.map(ahead), ahead('tombstones'), recentFeeds]))
    .prepare('select_changes'),
);

/** `caller` must have been read in the same snapshot. */
export async function readChanges(
  db: Database,
  caller: Caller,
  { revision: after, fresh }: Position,
  { pageSize = DEFAULT_PAGE_SIZE, whole }: Paging,
): Promise<ChangePage> {
  // What changed after this is sent whatever it is. Only in a fresh pull is it beyond `after`.
  const allAfter = fresh?.beganAtRevision ?? after;
  function placeIn(name: Collection) {
    if (whole) return whole.includes(name) ? after : BEYOND_ALL;
    return name === 'feeds' ? allAfter : after;
  }
  const lists = await selectChanges(db)
    .execute({
      householdId: caller.household.id,
      after,
      tombstones: allAfter,
      feedsFrom: fresh && !whole ? fresh.feedsFrom : 'infinity',
      pageSize,
      ...Object.fromEntries(collection.options.map((name) => [name, placeIn(name)])),
    })
    .then(onlyRow);

  const records = [
    ...petRecordsIn(lists),
    ...collections.feeds.read(lists.recentFeeds),
    ...collections.tombstones.read(lists.tombstones),
  ].sort((a, b) => a.revision - b.revision);
  const more = lists.leftOver < BEYOND_ALL;
  return {
    changes: changesOf([...collections.pets.read(lists.pets), ...records]),
    revision: more ? lists.leftOver - 1 : caller.revision,
    more,
  };
}
