// Making, revoking and accepting invites.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { refusal } from '@core/api/errors';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type NewInvite,
} from '@core/api/invites';
import { DAY_MS } from '@core/days';
import type { Invite } from '@core/model/household';
import { requireOwner } from '@core/rules/access';
import { requireCanInvite, requireCanJoin } from '@core/rules/membership';
import type { Caller } from '../auth/caller';
import { hashOf, randomCode } from '../auth/secrets';
import { countAttempt } from '../auth/throttle';
import { later } from '../clock';
import { invites } from '../db/schema/households';
import { loadLedger } from '../ledger/load';
import type { Services } from '../services';
import { raiseRevision, underLock, type Locked } from './lock';
import { leaveHouseholdBehind, moveUser } from './members';
import { readHousehold } from './view';

type InviteKey = Pick<typeof invites.$inferSelect, 'householdId' | 'id'>;

const withKey = ({ householdId, id }: InviteKey) =>
  and(eq(invites.householdId, householdId), eq(invites.id, id));

const badInvite = () => refusal('bad_invite', 'The code is unknown, used, revoked or too old');

async function closeInvite({ db }: Locked, key: InviteKey, status: 'accepted' | 'revoked') {
  await db.update(invites).set({ status }).where(withKey(key));
  await raiseRevision(db, key.householdId);
}

export const createInvite = (services: Services, seen: Caller): Promise<NewInvite> =>
  underLock(services, seen, async ({ db, caller, now }) => {
    const { ledger } = await loadLedger(db, caller);
    requireCanInvite(ledger, now);

    const householdId = caller.household.id;
    const code = randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
    const expiresAt = later(now, INVITE_DAYS * DAY_MS);
    const invite: Invite = { id: randomUUID(), status: 'pending', createdAt: now, expiresAt };
    await db.insert(invites).values({ ...invite, householdId, codeHash: hashOf(code) });
    await raiseRevision(db, householdId);
    return { ...invite, code, link: `${services.settings.appUrl}/join?code=${code}` };
  });

/** An invite that is already used or revoked is left as it is, so this is safe to repeat. */
export const revokeInvite = (services: Services, seen: Caller, id: string) =>
  underLock(services, seen, async (locked) => {
    requireOwner(locked.caller);
    const key = { householdId: locked.caller.household.id, id };
    const [invite] = await locked.db.select().from(invites).where(withKey(key));
    if (!invite) throw refusal('not_found', 'No such invite');
    if (invite.status === 'pending') await closeInvite(locked, key, 'revoked');
  });

async function join(locked: Locked, invite: InviteKey) {
  const { db, caller, now } = locked;
  const target = await readHousehold(db, invite.householdId, now);
  if (!target?.invites.some(({ id }) => id === invite.id)) throw badInvite();
  const { ledger } = await loadLedger(db, caller);
  requireCanJoin(ledger, target, now);

  await moveUser(locked, caller.user.id, target.id);
  await closeInvite(locked, invite, 'accepted');
  await leaveHouseholdBehind(locked);
}

export async function acceptInvite(services: Services, seen: Caller, code: string, ip: string) {
  const { db } = services;
  const guess = await countAttempt(services, { invitesFromIp: ip, invitesByUser: seen.user.id });
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.codeHash, hashOf(code)));
  if (!invite) throw badInvite();
  await guess.takeBack(db);
  await underLock(services, seen, (locked) => join(locked, invite), [invite.householdId]);
}
