// Picks out a household's records, and records by their keys.
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { givenRows } from '../db/jsonRows';

export type PetTable = PgTable & Record<'householdId' | 'petId' | 'id', PgColumn>;

/** Binds a prepared statement's rows to its `householdId` parameter. */
export const inHousehold = (table: { householdId: PgColumn }) =>
  eq(table.householdId, sql.placeholder('householdId'));

/**
 * The rows whose `key` is that of an item in a JSON list, which `filter` may narrow. The
 * `offset 0` makes PostgreSQL look each item up, where a join might walk the table.
 */
export function matching(
  table: PgTable,
  items: SQLWrapper,
  key: Record<string, PgColumn>,
  filter = sql`true`,
): SQL {
  const isSame = Object.entries(key).map(
    ([name, column]) => sql`${column} = given.${sql.identifier(name)}`,
  );
  return sql`${table}.ctid = any(array(
    select found.ctid
    from ${givenRows(items, key)}, lateral (select ctid from ${table} where ${and(...isSame)} offset 0) found
    where ${filter}
  ))`;
}

export const byKeys = (table: PetTable, refs: SQLWrapper, filter?: SQL) =>
  matching(
    table,
    refs,
    { householdId: table.householdId, petId: table.petId, id: table.id },
    filter,
  );
