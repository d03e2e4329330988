// Who holds a token, and their household as it stands: all that a pull with no news needs.
import { sql } from 'drizzle-orm';
import { refusal } from '@core/api/errors';
import type { Instant } from '@core/model/fields';
import type { Household, User } from '@core/model/household';
import { listOf, selectValues } from '../db/jsonRows';
import { inSnapshot, onlyRow, prepared, type Database } from '../db/database';
import { gathered } from '../db/gathered';
import { sessions } from '../db/schema/auth';
import { users } from '../db/schema/households';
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

const selectSessions = prepared((db) => {
  const isAskedFor = sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`;
  const household = householdWithPeople(
    sql`(select ${users.householdId} from ${users} where ${users.id} = ${sessions.userId})`,
  );
  const statement = selectValues(db, {
    found: listOf(sessions, isAskedFor, { extras: { household } }),
    epoch,
  }).prepare('select_sessions');

  return gathered(async (tokenHashes: string[]) => {
    const { found, epoch } = await statement.execute({ tokenHashes }).then(onlyRow);
    const byHash = new Map(found.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => ({ session: byHash.get(tokenHash), epoch }));
  });
});

export async function readCaller(db: Database, tokenHash: string, now: Instant): Promise<Caller> {
  const { session, epoch } = await selectSessions(db)(tokenHash);
  if (!session || session.expiresAt <= now) {
    throw refusal('unauthenticated', 'The token is unknown, revoked or too old');
  }
  const { household, userId, expiresAt } = session;
  const { joinedAt, ...user } = onlyRow(household.people.filter(({ id }) => id === userId));
  return {
    session: { tokenHash, expiresAt },
    user,
    household: householdSeenBy(user, household, now),
    revision: household.revision,
    epoch,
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
