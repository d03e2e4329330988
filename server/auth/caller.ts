// Who holds a token, and their household as it stands: all that a pull with no news needs.
import { and, eq, gt, sql } from 'drizzle-orm';
import { refusal } from '@core/api/errors';
import type { Instant } from '@core/model/fields';
import type { Household, User } from '@core/model/household';
import { inSnapshot, prepared, type Database } from '../db/database';
import { sessions } from '../db/schema/auth';
import { households, users } from '../db/schema/households';
import { householdSeenBy, householdWithPeople } from '../households/view';
import type { Services } from '../services';
import { epoch } from '../sync/epoch';

export interface Caller {
  session: { tokenHash: string; expiresAt: Instant };
  user: User;
  household: Household;
  /** The household's counter when this was read. */
  revision: number;
  epoch: string;
}

const selectCaller = prepared((db) =>
  db
    .select({ ...householdWithPeople, user: users, expiresAt: sessions.expiresAt, epoch })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(households, eq(households.id, users.householdId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_caller'),
);

export async function readCaller(db: Database, tokenHash: string, now: Instant): Promise<Caller> {
  const [row] = await selectCaller(db).execute({ tokenHash, now });
  if (!row) throw refusal('unauthenticated', 'The token is unknown, revoked or too old');
  const { joinedAt, ...user } = row.user;
  return {
    session: { tokenHash, expiresAt: row.expiresAt },
    user,
    household: householdSeenBy(user, row, now),
    revision: row.household.revision,
    epoch: row.epoch,
  };
}

/** Reads one snapshot that also says where the caller belongs, so no one reads past their removal. */
export function readAs<Result>(
  { pool, now }: Services,
  { session }: Caller,
  read: (db: Database, caller: Caller) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(pool, async (db) => read(db, await readCaller(db, session.tokenHash, now())));
}
