// Reads, in one statement, the next page of a household's records in order of revision.
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SyncPage } from '@core/api/sync';
import type { Caller } from '../auth/caller';
import { listOf } from '../db/bulk';
import { onlyRow, prepared, type Database } from '../db/database';
import { households } from '../db/schema/households';
import {
  assessments,
  feeds,
  foods,
  milestones,
  pets,
  plans,
  tombstones,
  weights,
} from '../db/schema/records';
import { changesOf, collections, petRecordsIn } from '../ledger/collections';
import { inHousehold } from '../ledger/load';
import type { Position } from './cursor';

export type ChangePage = Pick<SyncPage, 'changes' | 'revision' | 'more'>;

export const DEFAULT_PAGE_SIZE = 1000;

const after = sql.placeholder('after');
/** What changed after this is sent whatever it is. Only in a fresh pull is it beyond `after`. */
const allAfter = sql.placeholder('allAfter');
const limit = sql.placeholder('limit');

const nextOf = <Table extends PgTable & Record<'householdId' | 'revision', PgColumn>>(
  table: Table,
  revision: typeof after | typeof allAfter,
) =>
  listOf(
    table,
    and(inHousehold(table), gt(table.revision, revision)),
    sql`order by ${table.revision} limit ${limit}`,
  );

// The `+ 0` makes PostgreSQL find recent feeds by their time, not by walking years of revisions.
const feedRevision = sql`${feeds.revision} + 0`;
const recentFeeds = listOf(
  feeds,
  and(
    inHousehold(feeds),
    gte(feeds.at, sql.placeholder('feedsFrom')),
    sql`${feedRevision} > ${after} and ${feedRevision} <= ${allAfter}`,
  ),
  sql`order by ${feedRevision} limit ${limit}`,
);

/** An edit moves a pet behind its records, so pets are sent however far ahead they are. */
export const newerPets = listOf(
  pets,
  and(inHousehold(pets), gt(pets.revision, after)),
  sql`order by ${pets.createdAt}, ${pets.id}`,
);

const selectChanges = prepared((db) =>
  db
    .select({
      pets: newerPets,
      assessments: nextOf(assessments, after),
      foods: nextOf(foods, after),
      plans: nextOf(plans, after),
      milestones: nextOf(milestones, after),
      weights: nextOf(weights, after),
      feeds: nextOf(feeds, allAfter),
      tombstones: nextOf(tombstones, allAfter),
      recentFeeds,
    })
    .from(households)
    .where(eq(households.id, sql.placeholder('householdId')))
    .prepare('select_changes'),
);

/** `caller` must have been read in the same snapshot. */
export async function readChanges(
  db: Database,
  caller: Caller,
  { revision, fresh }: Position,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<ChangePage> {
  const lists = await selectChanges(db)
    .execute({
      householdId: caller.household.id,
      after: revision,
      allAfter: fresh?.beganAtRevision ?? revision,
      feedsFrom: fresh?.feedsFrom ?? 'infinity',
      limit: pageSize + 1,
    })
    .then(onlyRow);

  const candidates = [
    ...petRecordsIn(lists),
    ...collections.feeds.read(lists.recentFeeds),
    ...collections.tombstones.read(lists.tombstones),
  ].sort((a, b) => a.revision - b.revision);
  const firstLeftOver = candidates[pageSize];
  return {
    changes: changesOf([...collections.pets.read(lists.pets), ...candidates.slice(0, pageSize)]),
    revision: firstLeftOver ? firstLeftOver.revision - 1 : caller.revision,
    more: firstLeftOver !== undefined,
  };
}
