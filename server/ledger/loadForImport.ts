// Loads what one batch of an import is checked against, however many weights its pet has.
import { and, between, eq, sql } from 'drizzle-orm';
import type { ImportScope } from '@core/rules/scope';
import { listOf } from '../db/bulk';
import { onlyRow, type Database } from '../db/database';
import { households } from '../db/schema/households';
import { tombstones, weights } from '../db/schema/records';
import { byKeys, type PetTable } from './byKeys';

/** Not prepared: an import can make a small table large, and a plan made before would scan it all. */
export function loadForImport(db: Database, householdId: string, scope: ImportScope) {
  const { petId, ids, from, to } = scope;
  const each = (value: string) => sql.param(ids.map(() => value));
  const named = (table: PetTable) => byKeys(table, each(householdId), each(petId), sql.param(ids));
  const ofPet = and(eq(weights.householdId, householdId), eq(weights.petId, petId));
  return db
    .select({
      named: listOf(weights, named(weights)),
      near: listOf(weights, and(ofPet, between(weights.at, from, to))),
      deleted: listOf(tombstones, named(tombstones)),
    })
    .from(households)
    .where(eq(households.id, householdId))
    .then(onlyRow);
}
