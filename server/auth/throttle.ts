// Limits on mails, nonces and guesses, counted in PostgreSQL so that they hold across processes.
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { MAIL_MINUTES } from '@core/api/auth';
import { Refusal } from '@core/api/errors';
import { DAY_MS } from '@core/days';
import type { Instant } from '@core/model/fields';
import { HOUR_MS, later, MINUTE_MS } from '../clock';
import { onlyRow, type Database } from '../db/database';
import { throttles } from '../db/schema/auth';
import type { Services } from '../services';
import { hashOf } from './secrets';

/** Those by IP address are roomy, because a whole office or mobile network may share one. */
export const LIMITS = {
  // No longer than a mail lasts, so that someone who is turned away still has one that works.
  mailsToAddress: { attempts: 5, windowMs: MAIL_MINUTES * MINUTE_MS },
  mailsFromIp: { attempts: 300, windowMs: HOUR_MS },
  codesForAddress: { attempts: 5, windowMs: 15 * MINUTE_MS },
  codesForAddressDaily: { attempts: 20, windowMs: DAY_MS },
  codesFromIp: { attempts: 300, windowMs: HOUR_MS },
  noncesFromIp: { attempts: 300, windowMs: HOUR_MS },
  invitesByUser: { attempts: 10, windowMs: HOUR_MS },
  invitesFromIp: { attempts: 300, windowMs: HOUR_MS },
};

type LimitName = keyof typeof LIMITS;

/** Each limit that an attempt counts toward, in order, and whom it is counted against. */
export type Attempt = Partial<Record<LimitName, string>>;

/** One statement counts and reads, so attempts made at once cannot share a number. */
async function countToward(db: Database, name: LimitName, subject: string, now: Instant) {
  const expiresAt = later(now, LIMITS[name].windowMs);
  const windowIsOver = lte(throttles.expiresAt, now);
  const counted = await db
    .insert(throttles)
    .values({ subjectHash: hashOf(subject), name, attempts: 1, expiresAt })
    .onConflictDoUpdate({
      target: [throttles.subjectHash, throttles.name],
      set: {
        attempts: sql`case when ${windowIsOver} then 1 else ${throttles.attempts} + 1 end`,
        expiresAt: sql`case when ${windowIsOver} then ${expiresAt} else ${throttles.expiresAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (counted.attempts <= LIMITS[name].attempts) return counted;
  throw new Refusal({
    code: 'throttled',
    message: 'Too many attempts',
    retryAfterSeconds: Math.ceil((Date.parse(counted.expiresAt) - Date.parse(now)) / 1000),
  });
}

/**
 * Counts an attempt before it is made, outside any transaction that its failure would undo, and
 * refuses it past a limit. `takeBack` is for one that turns out not to count, like a right guess.
 */
export async function countAttempt(services: Services, attempt: Attempt) {
  const rows = new Map<LimitName, SQL | undefined>();
  for (const [name, subject] of Object.entries(attempt) as [LimitName, string][]) {
    const { subjectHash, expiresAt } = await countToward(
      services.db,
      name,
      subject,
      services.now(),
    );
    rows.set(
      name,
      and(
        eq(throttles.subjectHash, subjectHash),
        eq(throttles.name, name),
        eq(throttles.expiresAt, expiresAt),
      ),
    );
  }
  return {
    async takeBack(db: Database, from: LimitName[] = [...rows.keys()]) {
      for (const [name, row] of rows) {
        if (!from.includes(name)) continue;
        await db
          .update(throttles)
          .set({ attempts: sql`${throttles.attempts} - 1` })
          .where(row);
      }
    },
  };
}

export async function forgetAttempts(db: Database, subjects: string[]) {
  await db.delete(throttles).where(inArray(throttles.subjectHash, subjects.map(hashOf)));
}
