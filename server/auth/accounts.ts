// Finds the account behind an address or an identity, or makes it with a household of its own.
import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { SessionRequest } from '@core/api/auth';
import type { Instant } from '@core/model/fields';
import type { Database } from '../db/database';
import { identities } from '../db/schema/auth';
import { users } from '../db/schema/households';
import { createHousehold } from '../households/members';
import type { Identity } from './providers/provider';

type Preferences = Pick<SessionRequest, 'timeZone' | 'units'>;

/** Two first sign-ins at once have no row to lock, and must make only one account. */
const lockName = (db: Database, name: string) =>
  db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

async function createAccount(
  db: Database,
  email: string | null,
  { timeZone, units }: Preferences,
  now: Instant,
) {
  const id = randomUUID();
  const householdId = await createHousehold(db, id, timeZone);
  await db.insert(users).values({ id, email, units, householdId, joinedAt: now, createdAt: now });
  return id;
}

/** Returns the user's id. Call it in a transaction. */
export async function accountOfAddress(
  db: Database,
  email: string,
  preferences: Preferences,
  now: Instant,
): Promise<string> {
  await lockName(db, email);
  const [known] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return known?.id ?? createAccount(db, email, preferences, now);
}

/** Returns the user's id. Call it in a transaction. The address counts only the first time. */
export async function accountOfIdentity(
  db: Database,
  { provider, subject, email }: Identity,
  preferences: Preferences,
  now: Instant,
): Promise<string> {
  await lockName(db, `${provider} ${subject}`);
  const [known] = await db
    .select({ userId: identities.userId })
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (known) return known.userId;

  const userId = email
    ? await accountOfAddress(db, email, preferences, now)
    : await createAccount(db, null, preferences, now);
  await db.insert(identities).values({ provider, subject, userId });
  return userId;
}
