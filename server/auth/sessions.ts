// Bearer tokens: each lasts 30 days from its last use, or until sign-out.
import { eq } from 'drizzle-orm';
import type { Session } from '@core/api/auth';
import { DAY_MS } from '@core/days';
import type { Instant } from '@core/model/fields';
import { HOUR_MS, later } from '../clock';
import type { Database } from '../db/database';
import { sessions } from '../db/schema/auth';
import type { Services } from '../services';
import { readCaller, type Caller } from './caller';
import { hashOf, randomToken } from './secrets';

const SESSION_MS = 30 * DAY_MS;

export async function startSession(db: Database, userId: string, now: Instant): Promise<Session> {
  const token = randomToken();
  const tokenHash = hashOf(token);
  await db.insert(sessions).values({ tokenHash, userId, expiresAt: later(now, SESSION_MS) });
  const { user } = await readCaller(db, tokenHash, now);
  return { token, user };
}

export async function resumeSession({ db, now }: Services, token: string): Promise<Caller> {
  const tokenHash = hashOf(token);
  const usedAt = now();
  const caller = await readCaller(db, tokenHash, usedAt);
  // At most once an hour, so that reads do not become writes.
  if (Date.parse(caller.session.expiresAt) - Date.parse(usedAt) < SESSION_MS - HOUR_MS) {
    const expiresAt = later(usedAt, SESSION_MS);
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return caller;
}

export async function endSession({ db, announcer }: Services, { session, household }: Caller) {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
  // Ends a pull that is waiting with this token.
  announcer.announce(household.id);
}
