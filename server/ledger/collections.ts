// How each kind of record lies in its table, and how it is read back.
import type { InferSelectModel } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { PortionUnit } from '@core/model/food';
import type { Change } from '@core/model/ledger';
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

type Name = Change['collection'];
type RecordOf<In extends Name> = Extract<Change, { collection: In }>['record'];
/** A row without the two columns that only the server knows of. */
type Columns<Table extends PgTable> = Omit<InferSelectModel<Table>, 'householdId' | 'revision'>;

export interface Revised {
  change: Change;
  revision: number;
}

function collection<In extends Name, Table extends PgTable>(
  name: In,
  table: Table,
  toColumns: (record: RecordOf<In>) => Columns<Table>,
  toRecord: (columns: Columns<Table>) => RecordOf<In>,
) {
  type Row = InferSelectModel<Table> & { householdId: string; revision: number };
  const recordOf = ({ householdId, revision, ...columns }: Row) => toRecord(columns);
  return {
    table,
    recordOf,

    read: (rows: Row[]): Revised[] =>
      rows.map((row) => ({
        change: { collection: name, record: recordOf(row) } as Change,
        revision: row.revision,
      })),

    columnsOf: (record: Change['record']) => toColumns(record as RecordOf<In>),
  };
}

const asIs = <Value>(value: Value) => value;

const portionOf = (amount: number | null, unit: PortionUnit | null) =>
  amount === null || unit === null ? null : { amount, unit };

export const collections = {
  pets: collection('pets', pets, asIs, asIs),
  assessments: collection('assessments', assessments, asIs, asIs),
  foods: collection(
    'foods',
    foods,
    ({ serving, fixedPerDay, ...food }) => ({
      ...food,
      servingUnit: serving?.unit ?? null,
      servingKcal: serving?.kcal ?? null,
      fixedAmount: fixedPerDay?.amount ?? null,
      fixedUnit: fixedPerDay?.unit ?? null,
    }),
    ({ servingUnit: unit, servingKcal: kcal, fixedAmount, fixedUnit, ...food }) => ({
      ...food,
      serving: unit === null || kcal === null ? null : { unit, kcal },
      fixedPerDay: portionOf(fixedAmount, fixedUnit),
    }),
  ),
  plans: collection(
    'plans',
    plans,
    ({ working, review, ...plan }) => ({
      ...plan,
      ...working,
      reviewWeightId: review?.weightId ?? null,
      weeklyChangePct: review?.weeklyChangePct ?? null,
    }),
    ({
      method,
      basisKg,
      baseKcal,
      factor,
      activityFactor,
      breedFactor,
      raisedToFloor,
      reviewWeightId: weightId,
      weeklyChangePct,
      ...plan
    }) => ({
      ...plan,
      working: { method, basisKg, baseKcal, factor, activityFactor, breedFactor, raisedToFloor },
      review: weightId === null || weeklyChangePct === null ? null : { weightId, weeklyChangePct },
    }),
  ),
  milestones: collection('milestones', milestones, asIs, asIs),
  // Entries come in thousands, and V8 builds an object far faster if its spread comes last.
  weights: collection(
    'weights',
    weights,
    ({ kind, ...weight }) => weight,
    (weight) => ({ kind: 'weight' as const, ...weight }),
  ),
  feeds: collection(
    'feeds',
    feeds,
    ({ portion, ...feed }) => ({
      portionAmount: portion?.amount ?? null,
      portionUnit: portion?.unit ?? null,
      ...feed,
    }),
    ({ portionAmount, portionUnit, ...feed }) => ({
      portion: portionOf(portionAmount, portionUnit),
      ...feed,
    }),
  ),
  tombstones: collection('tombstones', tombstones, asIs, asIs),
} satisfies Record<Name, unknown>;

type Lists = {
  [In in Exclude<Name, 'pets' | 'tombstones'>]: Parameters<(typeof collections)[In]['read']>[0];
};

/** The records in lists of rows from each of the tables that hang from a pet. */
export const petRecordsIn = (lists: Lists): Revised[] => [
  ...collections.assessments.read(lists.assessments),
  ...collections.foods.read(lists.foods),
  ...collections.plans.read(lists.plans),
  ...collections.milestones.read(lists.milestones),
  ...collections.weights.read(lists.weights),
  ...collections.feeds.read(lists.feeds),
];

export const rowOfChange = (
  { collection: name, record }: Change,
  householdId: string,
  revision: number,
) => ({
  householdId,
  revision,
  ...collections[name].columnsOf(record),
});

export const changesOf = (revised: Revised[]) => revised.map(({ change }) => change);
