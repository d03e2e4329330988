// A household as one person is shown it, with its tier's limits as they are now.
import { and, eq, sql } from 'drizzle-orm';
import type { Instant } from '@core/model/fields';
import type { Household, User } from '@core/model/household';
import { isOwner, pendingInvites } from '@core/rules/access';
import { standingOf } from '@core/tiers';
import { listOf } from '../db/bulk';
import type { Database } from '../db/database';
import { households, invites, users } from '../db/schema/households';

/** What to select, from `households`, to build a `Household`. */
export const householdWithPeople = {
  household: households,
  people: listOf(
    users,
    eq(users.householdId, households.id),
    sql`order by ${users.id} <> ${households.ownerId}, ${users.joinedAt}, ${users.id}`,
  ),
  unanswered: listOf(
    invites,
    and(eq(invites.householdId, households.id), eq(invites.status, 'pending')),
    sql`order by ${invites.createdAt}, ${invites.id}`,
  ),
};

interface HouseholdRows {
  household: typeof households.$inferSelect;
  people: (typeof users.$inferSelect)[];
  unanswered: (typeof invites.$inferSelect)[];
}

function householdOf({ household, people, unanswered }: HouseholdRows, now: Instant): Household {
  const { revision, purchasedUntil, ...stored } = household;
  const whole: Household = {
    ...stored,
    ...standingOf(stored, purchasedUntil, now),
    members: people.map(({ id, displayName, joinedAt }) => ({
      userId: id,
      displayName,
      role: id === stored.ownerId ? 'owner' : 'member',
      joinedAt,
    })),
    invites: unanswered.map(({ householdId, codeHash, ...invite }) => invite),
  };
  return { ...whole, invites: pendingInvites(whole, now) };
}

export function householdSeenBy(user: User, rows: HouseholdRows, now: Instant): Household {
  const household = householdOf(rows, now);
  return isOwner({ user, household }) ? household : { ...household, invites: [] };
}

/** With its pending invites, so it is for rules to read and not for a reply. */
export async function readHousehold(db: Database, id: string, now: Instant) {
  const [rows] = await db.select(householdWithPeople).from(households).where(eq(households.id, id));
  return rows ? householdOf(rows, now) : null;
}
