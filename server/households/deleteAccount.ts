// Erases a person. What they logged for other people's pets stays, with no author.
import { eq, sql } from 'drizzle-orm';
import { isOwner } from '@core/rules/access';
import type { Caller } from '../auth/caller';
import { forgetAttempts } from '../auth/throttle';
import type { Database } from '../db/database';
import { signInMails } from '../db/schema/auth';
import { households, users } from '../db/schema/households';
import { assessments, feeds, milestones, pets, weights } from '../db/schema/records';
import type { Services } from '../services';
import { raiseRevision, underLock, type Locked } from './lock';
import { giveEmptyHousehold, leaveHouseholdBehind } from './members';

const AUTHORED_TABLES = [assessments, weights, feeds];

/** These include households that the person has since left. */
async function householdsWithRecordsBy(db: Database, userId: string) {
  const ids = new Set<string>();
  for (const table of AUTHORED_TABLES) {
    const rows = await db
      .selectDistinct({ id: table.householdId })
      .from(table)
      .where(eq(table.userId, userId));
    for (const { id } of rows) ids.add(id);
  }
  return [...ids];
}

/** Each record gets a new revision of its own, so that devices are sent it again. */
async function removeAuthor(db: Database, householdId: string, userId: string) {
  for (const table of AUTHORED_TABLES) {
    const { rowCount } = await db.execute(sql`
      update ${table} set user_id = null, revision = renumbered.revision
      from (
        select ${table.petId}, ${table.id},
          ${households.revision} + row_number() over (order by ${table.revision}) as revision
        from ${table} join ${households} on ${households.id} = ${table.householdId}
        where ${table.householdId} = ${householdId} and ${table.userId} = ${userId}
      ) renumbered
      where (${table.householdId}, ${table.petId}, ${table.id})
        = (${householdId}, renumbered.pet_id, renumbered.id)
    `);
    if (rowCount) await raiseRevision(db, householdId, rowCount);
  }
  // No device needs to hear of this.
  await db
    .update(milestones)
    .set({ seenBy: sql`array_remove(${milestones.seenBy}, ${userId})` })
    .where(eq(milestones.householdId, householdId));
}

async function emptyOwnHousehold(locked: Locked) {
  const { household, user } = locked.caller;
  await locked.db.delete(pets).where(eq(pets.householdId, household.id));
  for (const { userId } of household.members) {
    if (userId !== user.id) await giveEmptyHousehold(locked, userId);
  }
}

async function erase(locked: Locked, householdIds: string[]) {
  const { db, caller } = locked;
  const { id, email } = caller.user;
  if (isOwner(caller)) await emptyOwnHousehold(locked);
  // Their own household may have had its first entry from them since the list was made.
  for (const householdId of new Set([...householdIds, caller.household.id])) {
    await removeAuthor(db, householdId, id);
  }

  // The mail goes first, as in a sign-in, so that one made at this moment cannot deadlock.
  if (email) await db.delete(signInMails).where(eq(signInMails.email, email));
  await forgetAttempts(db, email ? [id, email] : [id]);
  await db.delete(users).where(eq(users.id, id));
  await leaveHouseholdBehind(locked);
}

export async function deleteAccount(services: Services, seen: Caller) {
  const householdIds = await householdsWithRecordsBy(services.db, seen.user.id);
  await underLock(services, seen, (locked) => erase(locked, householdIds), householdIds);
}
