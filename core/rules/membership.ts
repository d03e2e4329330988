// The rules for inviting, joining and leaving a household.
import { refusal } from '../api/errors';
import type { Instant } from '../model/fields';
import type { Household } from '../model/household';
import type { Ledger } from '../model/ledger';
import { tierOf } from '../tiers';
import { isOwner, requireOwner, requireRoomFor } from './access';

export function requireCanInvite(ledger: Ledger, now: Instant) {
  requireOwner(ledger);
  requireRoomFor(ledger, 'members', now);
}

/** Why this person cannot move to another household, if anything keeps them. */
export function obstacleToJoining(ledger: Ledger) {
  if (Object.keys(ledger.files).length > 0) return 'household_has_pets';
  if (isOwner(ledger) && ledger.household.members.length > 1) return 'household_has_members';
  return null;
}

export function requireCanJoin(own: Ledger, target: Household, now: Instant) {
  if (own.household.id === target.id) {
    throw refusal('already_member', 'You already belong to this household');
  }
  const obstacle = obstacleToJoining(own);
  if (obstacle) throw refusal(obstacle, 'Your own household still has pets or members');
  // The invite held a seat, but the tier may have shrunk since.
  if (target.members.length - 1 >= tierOf(target, now).members) {
    throw refusal('member_limit', 'That household has no free seat');
  }
}

export function requireCanRemove(ledger: Pick<Ledger, 'user' | 'household'>, userId: string) {
  if (userId !== ledger.user.id) requireOwner(ledger);
  if (userId === ledger.household.ownerId) {
    throw refusal('owner_cannot_leave', 'The owner cannot leave their own household');
  }
  if (!ledger.household.members.some((member) => member.userId === userId)) {
    throw refusal('not_found', 'No such member');
  }
}
