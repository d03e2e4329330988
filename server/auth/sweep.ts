// Deletes expired sign-in rows, so that no address outlasts the mail or the count it was kept for.
import { lte } from 'drizzle-orm';
import { sessions, signInMails, signInNonces, throttles } from '../db/schema/auth';
import type { Services } from '../services';

export async function sweepExpired({ db, now, log }: Pick<Services, 'db' | 'now' | 'log'>) {
  try {
    for (const table of [sessions, signInMails, signInNonces, throttles]) {
      await db.delete(table).where(lte(table.expiresAt, now()));
    }
  } catch (error) {
    log.warn({ err: error }, 'expired rows not swept');
  }
}
