// Finds the account behind an address, or makes it with a household of its own.
import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { SessionRequest } from '@core/api/auth';
import type { Instant } from '@core/model/fields';
import type { Database } from '../db/database';
import { users } from '../db/schema/households';
import { createHousehold } from '../households/members';

type Preferences = Pick<SessionRequest, 'timeZone' | 'units'>;

/** Returns the user's id. Call it in a transaction. */
export async function accountOfAddress(
  db: Database,
  email: string,
  { timeZone, units }: Preferences,
  now: Instant,
): Promise<string> {
  // Two first sign-ins at once have no row to lock, and must make only one account.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  const [known] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (known) return known.id;

  const id = randomUUID();
  const householdId = await createHousehold(db, id, timeZone);
  await db.insert(users).values({ id, email, units, householdId, joinedAt: now, createdAt: now });
  return id;
}
