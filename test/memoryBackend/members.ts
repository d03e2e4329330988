// Inviting, joining, leaving and deleting an account.
import { randomInt } from 'node:crypto';
import { parseOrRefuse, refusal } from '@core/api/errors';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  inviteAcceptance,
  type NewInvite,
} from '@core/api/invites';
import { DAY_MS } from '@core/days';
import { requireOwner } from '@core/rules/access';
import { requireCanInvite, requireCanJoin, requireCanRemove } from '@core/rules/membership';
import { applyChanges } from '@core/model/applyChanges';
import type { Change } from '@core/model/ledger';
import type { Database, HouseholdRow } from './database';

export const randomCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

function move(db: Database, userId: string, to: HouseholdRow) {
  const from = db.householdOf(userId);
  const account = db.rows.users[userId];
  account.user = { ...account.user, householdId: to.id };
  account.joinedAt = db.now();
  db.touch(from);
  db.touch(to);
}

const moveOut = (db: Database, userId: string) =>
  move(db, userId, db.addHousehold(userId, db.householdOf(userId).timeZone));

export function createInvite(db: Database, userId: string) {
  const createdAt = db.now();
  requireCanInvite(db.ledgerOf(userId), createdAt);
  const code = randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
  const expiresAt = new Date(Date.parse(createdAt) + INVITE_DAYS * DAY_MS).toISOString();
  const link = `https://tuckwell.test/join?code=${code}`;
  const invite: NewInvite = { id: db.newId(), status: 'pending', createdAt, expiresAt, code, link };
  db.householdOf(userId).invites.push(invite);
  db.touch(db.householdOf(userId));
  return invite;
}

export function revokeInvite(db: Database, userId: string, inviteId: string) {
  requireOwner(db.ledgerOf(userId));
  const invite = db.householdOf(userId).invites.find(({ id }) => id === inviteId);
  if (!invite) throw refusal('not_found', 'No such invite');
  if (invite.status === 'pending') invite.status = 'revoked';
  db.touch(db.householdOf(userId));
}

export function acceptInvite(db: Database, userId: string, typed: string) {
  const { code } = parseOrRefuse(inviteAcceptance, { code: typed });
  const isOpen = (invite: NewInvite) =>
    invite.code === code && invite.status === 'pending' && invite.expiresAt > db.now();
  const target = Object.values(db.rows.households).find(({ invites }) => invites.some(isOpen));
  const invite = target?.invites.find(isOpen);
  if (!target || !invite) throw refusal('bad_invite', 'No such invite');
  requireCanJoin(db.ledgerOf(userId), db.ledgerOf(target.ownerId).household, db.now());
  invite.status = 'accepted';
  move(db, userId, target);
}

export function removeMember(db: Database, userId: string, memberId: string) {
  requireCanRemove(db.ledgerOf(userId), memberId);
  moveOut(db, memberId);
}

function forgetAuthor(row: HouseholdRow, userId: string) {
  for (const item of Object.values(row.log)) {
    const { collection, record } = item.change;
    if (!('userId' in record) || record.userId !== userId) continue;
    item.change = { collection, record: { ...record, userId: null } } as Change;
    item.revision = row.revision + 1;
    row.files = applyChanges(row.files, [item.change]);
  }
}

export function deleteAccount(db: Database, userId: string) {
  const row = db.householdOf(userId);
  if (row.ownerId === userId) {
    const others = db.ledgerOf(userId).household.members.filter(({ role }) => role === 'member');
    for (const member of others) moveOut(db, member.userId);
    delete db.rows.households[row.id];
  } else {
    forgetAuthor(row, userId);
  }
  delete db.rows.users[userId];
  db.touch(row);
}
