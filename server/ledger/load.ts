// Loads as much of a household's ledger as some rules will read.
import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import { applyChanges } from '@core/model/applyChanges';
import type { Instant } from '@core/model/fields';
import { refKey, type Ledger, type RecordRef } from '@core/model/ledger';
import type { ImportScope } from '@core/rules/scope';
import type { Caller } from '../auth/caller';
import { listOf, selectValues } from '../db/jsonRows';
import { onlyRow, prepared, type Database } from '../db/database';
import { gathered } from '../db/gathered';
import * as tables from '../db/schema/records';
import { byKeys, inHousehold, matching, type PetTable } from './byKeys';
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

const ofPlannedPets = (table: PetTable, filter?: SQL) =>
  matching(
    table,
    sql.placeholder('plannedPets'),
    { householdId: table.householdId, petId: table.petId },
    filter,
  );

interface Asked {
  householdId: string;
  targets: (RecordRef & { householdId: string })[];
  writes: (typeof tables.appliedWrites.$inferSelect)[];
}

/** What every write reads, and all that a meal does. */
const selectBasics = prepared((db) => {
  const { pets, feeds, tombstones, appliedWrites } = tables;
  const { householdId, writeId } = appliedWrites;
  const targets = sql`asked.targets`;
  const statement = db
    .select({
      pets: listOf(pets, eq(pets.householdId, sql`asked."householdId"`), {
        orderBy: sql`${pets.createdAt}, ${pets.id}`,
      }),
      feeds: listOf(feeds, byKeys(feeds, targets)),
      tombstones: listOf(tombstones, byKeys(tombstones, targets)),
      applied: listOf(
        appliedWrites,
        matching(appliedWrites, sql`asked.writes`, { householdId, writeId }),
      ),
    })
    .from(
      sql`rows from (
        json_to_recordset(${sql.placeholder('asked')}) as ("householdId" uuid, targets json, writes json)
      ) with ordinality as asked`,
    )
    .orderBy(sql`asked.ordinality`)
    .prepare('select_basics');
  return gathered((asked: Asked[]) => statement.execute({ asked: JSON.stringify(asked) }));
});

const selectFiles = prepared((db) => {
  const { assessments, foods, plans, milestones, weights, feeds } = tables;
  const isRecent = and(inHousehold(feeds), gte(feeds.at, sql.placeholder('feedsFrom')));
  // The `is true` hides this from the primary key, so that the feeds are found by their time.
  const isOfPets = sql`(${feeds.petId} = any(${sql.placeholder('plannedPetIds')})) is true`;
  const foodIds = sql`${sql.placeholder('fedFoodIds')}::uuid[]`;
  // This spares every other write a walk through years of feeds.
  const fedPets = ofPlannedPets(feeds, sql`cardinality(${foodIds}) > 0`);
  return selectValues(db, {
    assessments: listOf(assessments, ofPlannedPets(assessments)),
    foods: listOf(foods, ofPlannedPets(foods)),
    plans: listOf(plans, ofPlannedPets(plans)),
    milestones: listOf(milestones, ofPlannedPets(milestones)),
    weights: listOf(weights, ofPlannedPets(weights)),
    feeds: listOf(feeds, and(isRecent, isOfPets), { orderBy: sql`${feeds.at}` }),
    feedsOfFoods: listOf(feeds, and(fedPets, sql`${feeds.foodId} = any(${foodIds})`)),
  }).prepare('select_files');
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
  const householdId = household.id;
  const asked = {
    householdId,
    targets: targets.map((target) => ({ householdId, ...target })),
    writes: writeIds.map((writeId) => ({ householdId, writeId })),
  };
  const basics = await selectBasics(db)(asked, writeIds.length);
  let { tombstones } = basics;
  let records = [...collections.pets.read(basics.pets), ...collections.feeds.read(basics.feeds)];
  if (plannedPetIds.length > 0) {
    const plannedPets = JSON.stringify(plannedPetIds.map((petId) => ({ householdId, petId })));
    const files = await selectFiles(db)
      .execute({ householdId, plannedPets, plannedPetIds, feedsFrom, fedFoodIds })
      .then(onlyRow);
    records = records.concat(petRecordsIn(files), collections.feeds.read(files.feedsOfFoods));
  }
  for (const scope of imports) {
    const { named, near, deleted } = await loadForImport(db, householdId, scope);
    records = records.concat(collections.weights.read(named), collections.weights.read(near));
    tombstones = tombstones.concat(deleted);
  }
  const ledger: Ledger = { user, household, files: applyChanges({}, changesOf(records)) };
  return {
    ledger,
    tombstones: new Set(tombstones.map(refKey)),
    appliedWriteIds: new Set(basics.applied.map(({ writeId }) => writeId)),
  };
}
