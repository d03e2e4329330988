// Picks out records by their whole primary keys.
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export type PetTable = Record<'householdId' | 'petId' | 'id', PgColumn>;

/**
 * Takes three arrays of one length. Told of one household, a planner whose statistics are behind
 * would walk all of its rows for each key.
 */
export const byKeys = (
  table: PetTable,
  households: SQLWrapper,
  pets: SQLWrapper,
  ids: SQLWrapper,
) =>
  sql`(${table.householdId}, ${table.petId}, ${table.id}) in (
    select * from unnest(${households}::uuid[], ${pets}::uuid[], ${ids}::uuid[])
  )`;
