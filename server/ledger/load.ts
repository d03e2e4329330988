// Loads, in one statement, as much of a household's ledger as some rules will read.
import { and, eq, gte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { applyChanges } from '@core/model/applyChanges';
import type { Instant } from '@core/model/fields';
import { refKey, type Ledger, type RecordRef } from '@core/model/ledger';
import type { ImportScope } from '@core/rules/scope';
import type { Caller } from '../auth/caller';
import { listOf } from '../db/bulk';
import { onlyRow, prepared, type Database } from '../db/database';
import { households } from '../db/schema/households';
import * as tables from '../db/schema/records';
import { byKeys, type PetTable } from './byKeys';
import { changesOf, collections, petRecordsIn } from './collections';
import { loadForImport } from './loadForImport';

interface Wanted {
  /** Records whose rows and tombstones to load. */
  targets?: RecordRef[];
  /** Pets whose whole files to load, but for their feeds. */
  plannedPetIds?: string[];
  /** From when to load those pets' feeds too. */
  feedsFrom?: Instant;
  /** Foods of those pets whose feeds to load, however old. */
  fedFoodIds?: string[];
  imports?: ImportScope[];
  /** Writes to look for among those already applied. */
  writeIds?: string[];
}

/** Binds a prepared statement's rows to its `householdId` parameter. */
export const inHousehold = (table: { householdId: PgColumn }) =>
  eq(table.householdId, sql.placeholder('householdId'));

const ofPlannedPets = (table: PetTable) =>
  and(inHousehold(table), sql`${table.petId} = any(${sql.placeholder('plannedPetIds')})`);

const targeted = (table: PetTable) =>
  byKeys(
    table,
    sql.placeholder('targetHouseholdIds'),
    sql.placeholder('targetPetIds'),
    sql.placeholder('targetIds'),
  );

const selectLedger = prepared((db) => {
  const { pets, assessments, foods, plans, milestones, weights, feeds } = tables;
  const { tombstones, appliedWrites } = tables;
  const isRecent = gte(feeds.at, sql.placeholder('feedsFrom'));
  const foodIds = sql`${sql.placeholder('fedFoodIds')}::uuid[]`;
  // The first test is made once, and spares every other write a walk through years of feeds.
  const isOfFood = sql`cardinality(${foodIds}) > 0 and ${feeds.foodId} = any(${foodIds})`;
  const isAskedFor = sql`${appliedWrites.writeId} = any(${sql.placeholder('writeIds')})`;
  return db
    .select({
      pets: listOf(pets, inHousehold(pets), sql`order by ${pets.createdAt}, ${pets.id}`),
      assessments: listOf(assessments, ofPlannedPets(assessments)),
      foods: listOf(foods, ofPlannedPets(foods)),
      plans: listOf(plans, ofPlannedPets(plans)),
      milestones: listOf(milestones, ofPlannedPets(milestones)),
      weights: listOf(weights, ofPlannedPets(weights)),
      feeds: listOf(feeds, targeted(feeds)),
      recentFeeds: listOf(feeds, and(ofPlannedPets(feeds), isRecent)),
      feedsOfFoods: listOf(feeds, and(ofPlannedPets(feeds), isOfFood)),
      tombstones: listOf(tombstones, targeted(tombstones)),
      applied: listOf(appliedWrites, and(inHousehold(appliedWrites), isAskedFor)),
    })
    .from(households)
    .where(eq(households.id, sql.placeholder('householdId')))
    .prepare('select_ledger');
});

/** The ledger always holds every pet. */
export async function loadLedger(
  db: Database,
  { user, household }: Caller,
  {
    targets = [],
    plannedPetIds = [],
    feedsFrom = 'infinity',
    fedFoodIds = [],
    imports = [],
    writeIds = [],
  }: Wanted = {},
) {
  const lists = await selectLedger(db)
    .execute({
      householdId: household.id,
      targetHouseholdIds: targets.map(() => household.id),
      targetPetIds: targets.map(({ petId }) => petId),
      targetIds: targets.map(({ id }) => id),
      plannedPetIds,
      feedsFrom,
      fedFoodIds,
      writeIds,
    })
    .then(onlyRow);
  for (const scope of imports) {
    const { named, near, deleted } = await loadForImport(db, household.id, scope);
    lists.weights = lists.weights.concat(named, near);
    lists.tombstones = lists.tombstones.concat(deleted);
  }
  const records = [
    ...collections.pets.read(lists.pets),
    ...petRecordsIn(lists),
    ...collections.feeds.read(lists.recentFeeds),
    ...collections.feeds.read(lists.feedsOfFoods),
  ];
  const ledger: Ledger = { user, household, files: applyChanges({}, changesOf(records)) };
  return {
    ledger,
    tombstones: new Set(lists.tombstones.map(refKey)),
    appliedWriteIds: new Set(lists.applied.map(({ writeId }) => writeId)),
  };
}
