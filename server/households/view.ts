// A household as one person is shown it, with its tier's limits as they are now.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '@core/model/fields';
import type { Household, User } from '@core/model/household';
import { isOwner, pendingInvites } from '@core/rules/access';
import { standingOf } from '@core/tiers';
import { listOf, rowOf } from '../db/jsonRows';
import type { Database } from '../db/database';
import { households, invites, users } from '../db/schema/households';

const people = listOf(users, eq(users.householdId, households.id), {
  orderBy: sql`${users.id} <> ${households.ownerId}, ${users.joinedAt}, ${users.id}`,
});

const unanswered = listOf(
  invites,
  and(eq(invites.householdId, households.id), eq(invites.status, 'pending')),
  { orderBy: sql`${invites.createdAt}, ${invites.id}` },
);

/** What to select to build a `Household`. */
export const householdWithPeople = (id: SQL) =>
  rowOf(households, eq(households.id, id), { people, unanswered });

type HouseholdRows = ReturnType<typeof householdWithPeople>['_']['type'];

function householdOf(rows: HouseholdRows, now: Instant): Household {
  const { revision, purchasedUntil, people, unanswered, ...stored } = rows;
  const whole: Household = {
    members: people.map(({ id, displayName, joinedAt }) => ({
      userId: id,
      displayName,
      role: id === stored.ownerId ? 'owner' : 'member',
      joinedAt,
    })),
    invites: unanswered.map(({ householdId, codeHash, ...invite }) => invite),
    ...stored,
    ...standingOf(stored, purchasedUntil, now),
  };
  return { ...whole, invites: pendingInvites(whole, now) };
}

export function householdSeenBy(user: User, rows: HouseholdRows, now: Instant): Household {
  const household = householdOf(rows, now);
  return isOwner({ user, household }) ? household : { ...household, invites: [] };
}

/** With its pending invites, so it is for rules to read and not for a reply. */
export async function readHousehold(db: Database, id: string, now: Instant) {
  const [found] = await db
    .select({ rows: householdWithPeople(sql`${id}`) })
    .from(households)
    .where(eq(households.id, id));
  return found ? householdOf(found.rows, now) : null;
}
