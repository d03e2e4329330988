// Signs the demo's people in. The first time, it makes their household: Pro, and joined by invite.
import type { SessionRequest } from '@core/api/auth';
import { addDays, dayOf, instantAt } from '@core/days';
import type { Instant } from '@core/model/fields';
import { obstacleToJoining } from '@core/rules/membership';
import { accountOfAddress } from '../../server/auth/accounts';
import { readCaller, type Caller } from '../../server/auth/caller';
import { resumeSession, startSession } from '../../server/auth/sessions';
import { inTransaction } from '../../server/db/database';
import { acceptInvite, createInvite } from '../../server/households/invites';
import { loadLedger } from '../../server/ledger/load';
import { grantPro } from '../../server/pro/grants';
import type { Services } from '../../server/services';
import { stamp, type BackdatedServer } from './backdatedServer';
import { DEMO_PEOPLE, type Role } from './people';
import { HISTORY_DAYS } from './pets';

export type Preferences = Omit<SessionRequest, 'proof'>;
export type People = Record<Role, Caller>;

async function bringMemberIn(services: Services, { owner, member }: People) {
  const { ledger } = await loadLedger(services.db, member);
  if (member.household.id === owner.household.id || obstacleToJoining(ledger)) return;
  const { code } = await createInvite(services, owner);
  await acceptInvite(services, member, code, '127.0.0.1');
}

async function setUpHousehold(server: BackdatedServer, people: People) {
  const at = people.owner.user.createdAt;
  await grantPro(server.db, people.owner.household.id);
  await bringMemberIn(server.at(at), people);
  // The owner's name goes last, as it marks the set-up as done.
  for (const role of ['member', 'owner'] as const) {
    await server.commit(at, people[role], [
      { ...stamp(`${role} name`, at), type: 'saveProfile', displayName: DEMO_PEOPLE[role].name },
    ]);
  }
}

export async function signPeopleIn(
  server: BackdatedServer,
  preferences: Preferences,
  now: Instant,
): Promise<People> {
  const { timeZone } = preferences;
  const signedUpAt = instantAt(addDays(dayOf(now, timeZone), -HISTORY_DAYS), '15:00', timeZone);
  const signIn = async (role: Role) => {
    const userId = await inTransaction(server.pool, (db) =>
      accountOfAddress(db, DEMO_PEOPLE[role].email, preferences, signedUpAt),
    );
    const { token } = await startSession(server.db, userId, now);
    return resumeSession(server.at(now), token);
  };
  const people = { owner: await signIn('owner'), member: await signIn('member') };
  if (people.owner.user.displayName) return people;

  await setUpHousehold(server, people);
  const readAgain = ({ session }: Caller) => readCaller(server.db, session.tokenHash, now);
  return { owner: await readAgain(people.owner), member: await readAgain(people.member) };
}
