// Pages through all of a household's history by revision. What changes meanwhile takes a later
// revision and comes round again, so the pages add up to the household as the last one saw it.
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { collection, type Collection, type ExportPage, type ExportQuery } from '@core/api/export';
import { readAs, type Caller } from '../auth/caller';
import { listOf } from '../db/bulk';
import { onlyRow, type Database } from '../db/database';
import { households } from '../db/schema/households';
import * as tables from '../db/schema/records';
import { changesOf, collections, petRecordsIn } from '../ledger/collections';
import { inHousehold } from '../ledger/load';
import type { Services } from '../services';
import { DEFAULT_PAGE_SIZE, newerPets } from './changes';
import { cursorAt, startFrom, type Position } from './cursor';

interface Reading extends Position {
  householdId: string;
  wanted: readonly Collection[];
}

/** The revisions still to be sent, which the indexes alone can give. */
function revisionsAhead({ householdId, wanted, revision }: Reading) {
  const keys = wanted.map((name) => sql`select household_id, revision from ${tables[name]}`);
  // With the condition outside the union, PostgreSQL merges the indexes and does not sort them all.
  return sql`(
    select revision from (${sql.join(keys, sql` union all `)}) keys
    where household_id = ${householdId} and revision > ${revision}
  ) ahead`;
}

/** Found first, so that no table is read beyond the page. Null if the rest fits on it. */
async function firstLeftOver(db: Database, reading: Reading, pageSize = DEFAULT_PAGE_SIZE) {
  const [row] = await db
    .select({ revision: sql`revision`.mapWith(Number) })
    .from(revisionsAhead(reading))
    .orderBy(sql`revision`)
    .limit(1)
    .offset(pageSize);
  return row?.revision ?? null;
}

async function changesUpTo(db: Database, reading: Reading, last: number) {
  const { householdId, wanted, revision: after, fresh } = reading;
  const onPage = (table: (typeof tables)[Collection | 'tombstones'], from = after) =>
    and(inHousehold(table), gt(table.revision, from), lte(table.revision, last));
  const rowsOf = <Name extends Collection>(name: Name) =>
    listOf(tables[name], wanted.includes(name) ? onPage(tables[name]) : sql`false`);

  const lists = await db
    .select({
      pets: newerPets,
      assessments: rowsOf('assessments'),
      foods: rowsOf('foods'),
      plans: rowsOf('plans'),
      milestones: rowsOf('milestones'),
      weights: rowsOf('weights'),
      feeds: rowsOf('feeds'),
      tombstones: listOf(tables.tombstones, onPage(tables.tombstones, fresh?.beganAtRevision)),
    })
    .from(households)
    .where(eq(households.id, householdId))
    .execute({ householdId, after })
    .then(onlyRow);
  return changesOf([
    ...collections.pets.read(lists.pets),
    ...petRecordsIn(lists),
    ...collections.tombstones.read(lists.tombstones),
  ]);
}

export function readExportPage(services: Services, seen: Caller, { since, only }: ExportQuery) {
  return readAs(services, seen, async (db, caller): Promise<ExportPage> => {
    const { user, household } = caller;
    const serverTime = services.now();
    const { reset, ...position } = startFrom(since, caller, serverTime);
    const wanted = only ? [only] : collection.options;
    const reading = { ...position, householdId: household.id, wanted };

    const leftOver = await firstLeftOver(db, reading, services.settings.syncPageSize);
    const revision = leftOver === null ? caller.revision : leftOver - 1;
    return {
      cursor: cursorAt(caller, { ...position, revision }),
      revision,
      more: leftOver !== null,
      reset,
      total: reset && (await db.$count(revisionsAhead(reading))),
      serverTime,
      user,
      household,
      changes: await changesUpTo(db, reading, revision),
    };
  });
}
