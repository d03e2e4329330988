// Loads what one batch of an import is checked against, however many weights its pet has.
import { and, between, eq, sql } from 'drizzle-orm';
import type { ImportScope } from '@core/rules/scope';
import { listOf } from '../db/bulk';
import { onlyRow, type Database } from '../db/database';
import { households } from '../db/schema/households';
import { tombstones, weights } from '../db/schema/records';

/** Not prepared: an import can make a small table large, and a plan made before would scan it all. */
export function loadForImport(db: Database, householdId: string, scope: ImportScope) {
  type Table = typeof weights | typeof tombstones;
  const ofPet = (table: Table) =>
    and(eq(table.householdId, householdId), eq(table.petId, scope.petId));
  const named = (table: Table) =>
    and(ofPet(table), sql`${table.id} = any(${sql.param(scope.ids)})`);
  return db
    .select({
      named: listOf(weights, named(weights)),
      near: listOf(weights, and(ofPet(weights), between(weights.at, scope.from, scope.to))),
      deleted: listOf(tombstones, named(tombstones)),
    })
    .from(households)
    .where(eq(households.id, householdId))
    .then(onlyRow);
}
