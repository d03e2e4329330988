// Loads what one batch of an import is checked against, however many weights its pet has.
import { and, between, eq, sql } from 'drizzle-orm';
import type { ImportScope } from '@core/rules/scope';
import { listOf, selectValues } from '../db/jsonRows';
import { onlyRow, prepared, type Database } from '../db/database';
import { tombstones, weights } from '../db/schema/records';
import { byKeys, inHousehold } from './byKeys';

const selectForImport = prepared((db) => {
  const refs = sql.placeholder('refs');
  const isNear = between(weights.at, sql.placeholder('from'), sql.placeholder('to'));
  const ofPet = and(inHousehold(weights), eq(weights.petId, sql.placeholder('petId')));
  return selectValues(db, {
    named: listOf(weights, byKeys(weights, refs)),
    near: listOf(weights, and(ofPet, isNear), { orderBy: sql`${weights.at}` }),
    deleted: listOf(tombstones, byKeys(tombstones, refs)),
  }).prepare('select_for_import');
});

export function loadForImport(db: Database, householdId: string, scope: ImportScope) {
  const { petId, ids, from, to } = scope;
  const refs = JSON.stringify(ids.map((id) => ({ householdId, petId, id })));
  return selectForImport(db).execute({ householdId, petId, refs, from, to }).then(onlyRow);
}
