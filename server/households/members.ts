// Moving people between households. Everyone is in exactly one at all times.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isOwner } from '@core/rules/access';
import { requireCanRemove } from '@core/rules/membership';
import type { Caller } from '../auth/caller';
import type { Database } from '../db/database';
import { households, users } from '../db/schema/households';
import type { Services } from '../services';
import { raiseRevision, underLock, type Locked } from './lock';

export async function createHousehold(db: Database, ownerId: string, timeZone: string) {
  const id = randomUUID();
  await db.insert(households).values({ id, ownerId, timeZone });
  return id;
}

export async function moveUser({ db, now }: Locked, userId: string, householdId: string) {
  await db.update(users).set({ householdId, joinedAt: now }).where(eq(users.id, userId));
}

export async function giveEmptyHousehold(locked: Locked, userId: string) {
  const { db, caller } = locked;
  await moveUser(locked, userId, await createHousehold(db, userId, caller.household.timeZone));
}

/** Once the caller has gone from it, an owner's household ends and a member's carries on. */
export async function leaveHouseholdBehind({ db, caller }: Locked) {
  const { id } = caller.household;
  if (isOwner(caller)) await db.delete(households).where(eq(households.id, id));
  else await raiseRevision(db, id);
}

export const removeMember = (services: Services, seen: Caller, userId: string) =>
  underLock(services, seen, async (locked) => {
    requireCanRemove(locked.caller, userId);
    await giveEmptyHousehold(locked, userId);
    await raiseRevision(locked.db, locked.caller.household.id);
  });
