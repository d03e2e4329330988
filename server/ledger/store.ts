// Stores what the rules decided, giving each changed record the household's next revision.
import { and, eq, ne, sql } from 'drizzle-orm';
import { refKey, type Change, type RecordRef } from '@core/model/ledger';
import type { Outcome } from '@core/rules/applyWrite';
import { prepared, type Database } from '../db/database';
import { households, users } from '../db/schema/households';
import { appliedWrites, feeds, foods, pets, tombstones, weights } from '../db/schema/records';
import type { Locked } from '../households/lock';
import { collections } from './collections';

function keyOf({ collection, record }: Change) {
  if (collection === 'tombstones') return `${collection}/${refKey(record)}`;
  return `${collection}/${collection === 'pets' ? '' : record.petId}/${record.id}`;
}

const lastFormOfEach = (changes: Change[]) => [
  ...new Map(changes.map((change) => [keyOf(change), change])).values(),
];

/** One statement for each of a pet's lists, since undoing an import deletes thousands. */
async function deleteRecords(db: Database, householdId: string, refs: RecordRef[]) {
  for (const [name, table] of Object.entries({ foods, weights, feeds })) {
    const own = refs.filter(({ collection }) => collection === name);
    for (const petId of new Set(own.map((ref) => ref.petId))) {
      const ids = own.filter((ref) => ref.petId === petId).map(({ id }) => id);
      const ofPet = and(eq(table.householdId, householdId), eq(table.petId, petId));
      await db.delete(table).where(and(ofPet, sql`${table.id} = any(${sql.param(ids)})`));
    }
  }
  for (const ref of refs) if (ref.collection === 'pets') await deletePet(db, householdId, ref);
}

async function deletePet(db: Database, householdId: string, ref: RecordRef) {
  // The pet's records go with its row, and its own tombstone stands for all of theirs.
  const ofPet = and(eq(tombstones.householdId, householdId), eq(tombstones.petId, ref.petId));
  await db.delete(pets).where(and(eq(pets.householdId, householdId), eq(pets.id, ref.petId)));
  await db.delete(tombstones).where(and(ofPet, ne(tombstones.collection, 'pets')));
}

const updateHouseholdAndRecordWrites = prepared((db) => {
  const value = (name: string) => sql`${sql.placeholder(name)}`;
  const recorded = db
    .insert(appliedWrites)
    .select(sql`select ${value('id')}::uuid, unnest(${value('writeIds')}::uuid[])`);
  return db
    .with(db.$with('recorded').as(recorded))
    .update(households)
    .set({
      revision: value('revision'),
      timeZone: value('timeZone'),
      assessmentsUsed: value('assessmentsUsed'),
      activePetId: value('activePetId'),
    })
    .where(eq(households.id, value('id')))
    .prepare('update_household_and_record_writes');
});

/** Returns the household's revision afterwards. */
export async function storeOutcome(
  { db, caller }: Locked,
  { ledger: { user, household }, changes }: Outcome,
  writeIds: string[],
): Promise<number> {
  let { revision } = caller;
  const revised = lastFormOfEach(changes).map((change) => ({ change, revision: ++revision }));
  if (user !== caller.user || household !== caller.household) revision += 1;

  for (const collection of Object.values(collections)) {
    await collection.store(db, household.id, revised);
  }
  const deleted = changes.flatMap(({ collection, record }) =>
    collection === 'tombstones' ? record : [],
  );
  await deleteRecords(db, household.id, deleted);
  if (user !== caller.user) {
    const { displayName, units } = user;
    await db.update(users).set({ displayName, units }).where(eq(users.id, user.id));
  }
  if (revision > caller.revision || writeIds.length > 0) {
    await updateHouseholdAndRecordWrites(db).execute({ ...household, revision, writeIds });
  }
  return revision;
}
