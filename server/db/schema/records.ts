// Pets and what is recorded about them. Each row carries the revision that last changed it.
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import type { FeedKind } from '@core/model/entry';
import type { FoodKind, PortionUnit, ServingUnit } from '@core/model/food';
import type { RecordRef } from '@core/model/ledger';
import type { MilestoneType } from '@core/model/milestone';
import type { Pet, Steps } from '@core/model/pet';
import type { Plan, Working } from '@core/model/plan';
import { instant, revision } from './columns';
import { householdId, users } from './households';

export const pets = pgTable(
  'pets',
  {
    householdId: householdId(),
    id: uuid().notNull(),
    revision: revision(),
    name: text().notNull(),
    species: text().$type<Pet['species']>().notNull(),
    breedId: text(),
    customMinKg: doublePrecision(),
    customMaxKg: doublePrecision(),
    sex: text().$type<Pet['sex']>().notNull(),
    neutered: boolean().notNull(),
    birthDate: date(),
    birthDateIsRough: boolean().notNull(),
    activity: text().$type<Pet['activity']>().notNull(),
    mealsPerDay: smallint().notNull(),
    archived: boolean().notNull(),
    conditions: text().array().$type<Pet['conditions']>().notNull().default([]),
    conditionsEditedAt: instant(),
    appetiteNotedAt: instant(),
    notEatingSince: instant(),
    lossExplainedAt: instant(),
    createdAt: instant().notNull(),
    editedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.id] })],
);

const petRecord = () => ({
  householdId: uuid().notNull(),
  petId: uuid().notNull(),
  id: uuid().notNull(),
  revision: revision(),
});

/**
 * The condition holds for every row, but only a query that names `by` can use the index.
 * Otherwise PostgreSQL may pick it to find one record, and walk all of that record's household.
 */
const rangeIndex = (within: [ExtraConfigColumn, ...ExtraConfigColumn[]], by: ExtraConfigColumn) =>
  index()
    .on(...within, by)
    .where(isNotNull(by));

const petRecordKeys = (table: Record<keyof ReturnType<typeof petRecord>, ExtraConfigColumn>) => [
  primaryKey({ columns: [table.householdId, table.petId, table.id] }),
  foreignKey({
    columns: [table.householdId, table.petId],
    foreignColumns: [pets.householdId, pets.id],
  }).onDelete('cascade'),
  rangeIndex([table.householdId], table.revision),
];

// Not `on delete set null`: that would change rows without giving them a new revision.
const author = () => uuid().references(() => users.id);

export const assessments = pgTable(
  'assessments',
  {
    ...petRecord(),
    userId: author(),
    steps: smallint().array().$type<Steps>(),
    score: smallint().notNull(),
    weightId: uuid().notNull(),
    weightKg: doublePrecision().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [...petRecordKeys(table), index().on(table.userId)],
);

export const foods = pgTable(
  'foods',
  {
    ...petRecord(),
    name: text().notNull(),
    kind: text().$type<FoodKind>().notNull(),
    kcalPer100g: doublePrecision(),
    servingUnit: text().$type<ServingUnit>(),
    servingKcal: doublePrecision(),
    energyIsEstimate: boolean().notNull().default(false),
    serveIn: text().$type<PortionUnit>(),
    onMenu: boolean().notNull(),
    fixedAmount: doublePrecision(),
    fixedUnit: text().$type<PortionUnit>(),
    editedAt: instant().notNull(),
  },
  petRecordKeys,
);

export const plans = pgTable(
  'plans',
  {
    ...petRecord(),
    id: text().notNull(),
    version: integer().notNull(),
    reason: text().$type<Plan['reason']>().notNull(),
    writeId: uuid(),
    startsAt: instant().notNull(),
    weightId: uuid().notNull(),
    startWeightKg: doublePrecision().notNull(),
    goalWeightKg: doublePrecision(),
    direction: text().$type<Plan['direction']>().notNull(),
    weeklyRatePct: doublePrecision(),
    goalDate: date(),
    dailyKcal: integer().notNull(),
    gramsPerDay: integer(),
    status: text().$type<Plan['status']>().notNull(),
    method: text().$type<Working['method']>().notNull(),
    basisKg: doublePrecision().notNull(),
    baseKcal: doublePrecision().notNull(),
    factor: doublePrecision().notNull(),
    activityFactor: doublePrecision().notNull(),
    breedFactor: doublePrecision().notNull(),
    raisedToFloor: boolean().notNull(),
    reviewWeightId: uuid(),
    weeklyChangePct: doublePrecision(),
  },
  petRecordKeys,
);

export const milestones = pgTable(
  'milestones',
  {
    ...petRecord(),
    id: text().notNull(),
    type: text().$type<MilestoneType>().notNull(),
    reachedAt: instant().notNull(),
    weightId: uuid().notNull(),
    markKg: doublePrecision().notNull(),
    planVersion: integer().notNull(),
    withdrawn: boolean().notNull(),
    seenBy: uuid().array().notNull(),
  },
  petRecordKeys,
);

const entry = () => ({
  ...petRecord(),
  userId: author(),
  at: instant().notNull(),
  note: text(),
  editedAt: instant().notNull(),
});

export const weights = pgTable(
  'weights',
  { ...entry(), kg: doublePrecision().notNull(), importId: uuid() },
  (table) => [
    ...petRecordKeys(table),
    index().on(table.userId),
    rangeIndex([table.householdId, table.petId], table.at),
  ],
);

export const feeds = pgTable(
  'feeds',
  {
    ...entry(),
    kind: text().$type<FeedKind>().notNull(),
    foodId: uuid(),
    foodName: text(),
    portionAmount: doublePrecision(),
    portionUnit: text().$type<PortionUnit>(),
    kcal: integer().notNull(),
    uneatenKcal: integer().notNull().default(0),
    mealNumber: smallint(),
  },
  (table) => [
    ...petRecordKeys(table),
    index().on(table.userId),
    rangeIndex([table.householdId], table.at),
  ],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...petRecord(),
    householdId: householdId(),
    collection: text().$type<RecordRef['collection']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.householdId, table.petId, table.id, table.collection] }),
    rangeIndex([table.householdId], table.revision),
  ],
);

export const appliedWrites = pgTable(
  'applied_writes',
  { householdId: householdId(), writeId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.householdId, table.writeId] })],
);
