// The one statement that stores outcomes. It first claims each one's household, which fails if
// the row is locked or its revision has moved on. Every other step takes only the claimed ones' rows.
import { and, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Household } from '@core/model/household';
import type { Change, RecordRef } from '@core/model/ledger';
import { givenRows, upsertInto } from '../db/jsonRows';
import { prepared, type Database } from '../db/database';
import { gathered } from '../db/gathered';
import { households, users } from '../db/schema/households';
import * as tables from '../db/schema/records';
import { byKeys, matching } from './byKeys';
import { collections } from './collections';

export type Step =
  Change['collection'] | `${RecordRef['collection']}Deleted` | 'users' | 'appliedWrites';

export interface HouseholdRow extends Record<string, unknown> {
  householdId: string;
}

export interface Storing {
  claim: Pick<Household, 'id' | 'timeZone' | 'assessmentsUsed' | 'activePetId'> & {
    seenRevision: number;
    revision: number;
  };
  rows: Partial<Record<Step, HouseholdRow[]>>;
}

function claimHouseholds(db: Database) {
  const { id, revision, timeZone, assessmentsUsed, activePetId } = households;
  const columns = { id, revision, timeZone, assessmentsUsed, activePetId, seenRevision: revision };
  const claims = givenRows(sql.placeholder('claims'), columns);
  // Never waiting, it cannot deadlock, and one busy household holds up no other.
  const free = sql`
    select id from ${households} where id = any(array(select id from ${claims}))
    for no key update skip locked`;
  return db
    .update(households)
    .set({
      revision: sql`given.revision`,
      timeZone: sql`given."timeZone"`,
      assessmentsUsed: sql`given."assessmentsUsed"`,
      activePetId: sql`given."activePetId"`,
    })
    .from(claims)
    .where(
      sql`${id} = any(array(${free})) and ${id} = given.id and ${revision} = given."seenRevision"`,
    )
    .returning({ id });
}

const isClaimed = sql`given."householdId" = any(array(select id from claimed))`;

function updateProfiles(db: Database, rows: SQLWrapper) {
  const { id, householdId, displayName, units } = users;
  const given = givenRows(rows, { id, householdId, displayName, units });
  return db
    .update(users)
    .set({ displayName: sql`given."displayName"`, units: sql`given.units` })
    .from(given)
    .where(sql`${id} = any(array(select id from ${given})) and ${id} = given.id and ${isClaimed}`);
}

/** A pet's records go with its row, and its own tombstone stands for all of theirs. */
function deletePets(db: Database, refs: SQLWrapper) {
  const { pets, tombstones } = tables;
  const { householdId, petId, collection } = tombstones;
  const isThePet = matching(pets, refs, { householdId: pets.householdId, id: pets.id }, isClaimed);
  const isOfThePet = matching(tombstones, refs, { householdId, petId }, isClaimed);
  return [
    db.delete(pets).where(isThePet),
    db.delete(tombstones).where(and(isOfThePet, ne(collection, 'pets'))),
  ];
}

function queriesOf(db: Database, step: Step): SQLWrapper[] {
  const rows = sql.placeholder(step);
  const deleteFrom = (table: (typeof tables)['foods' | 'weights' | 'feeds']) =>
    db.delete(table).where(byKeys(table, rows, isClaimed));
  switch (step) {
    case 'users':
      return [updateProfiles(db, rows)];
    case 'petsDeleted':
      return deletePets(db, rows);
    case 'foodsDeleted':
      return [deleteFrom(tables.foods)];
    case 'weightsDeleted':
      return [deleteFrom(tables.weights)];
    case 'feedsDeleted':
      return [deleteFrom(tables.feeds)];
    case 'appliedWrites':
      return [upsertInto(db, tables.appliedWrites, rows, isClaimed)];
    default:
      return [upsertInto(db, collections[step].table, rows, isClaimed)];
  }
}

function storeInSteps(db: Database, steps: Step[], name: string) {
  const claimed = db.$with('claimed').as(claimHouseholds(db));
  const others = steps
    .flatMap((step) => queriesOf(db, step))
    .map((query, index) => db.$with(`step_${index}`, {}).as(query.getSQL()));
  const statement = db
    .with(claimed, ...others)
    .select()
    .from(claimed)
    .prepare(name);

  return gathered(async (all: Storing[]) => {
    // Of two outcomes for one household, neither allows for the other, so only the first is tried.
    const tried = all.filter((one) => one === all.find(({ claim }) => claim.id === one.claim.id));
    const values: Record<string, string> = {
      claims: JSON.stringify(tried.map(({ claim }) => claim)),
    };
    for (const step of steps)
      values[step] = JSON.stringify(tried.flatMap(({ rows }) => rows[step]));
    const claimedIds = new Set((await statement.execute(values)).map(({ id }) => id));
    return all.map((one) => tried.includes(one) && claimedIds.has(one.claim.id));
  });
}

/** One for each set of steps, since PostgreSQL sets up even a step that has no rows. */
const statements = new Map<string, (db: Database) => ReturnType<typeof storeInSteps>>();

/** False, with nothing stored, if the claim fails. */
export function storeIfClaimed(db: Database, storing: Storing): Promise<boolean> {
  const steps = (Object.keys(storing.rows) as Step[]).sort();
  const name = `store_${statements.size}`;
  const statement = statements.get(steps.join()) ?? prepared((on) => storeInSteps(on, steps, name));
  statements.set(steps.join(), statement);
  return statement(db)(storing, storing.claim.revision - storing.claim.seenRevision);
}
