// Who may do what, and how much of each allowance a household has left.
import { refusal, type ErrorCode } from '../api/errors';
import type { Entry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { Household } from '../model/household';
import type { Ledger } from '../model/ledger';
import { ALLOWANCES, tierOf, type Allowance, type Feature, type Perk } from '../tiers';

type Caller = Pick<Ledger, 'user' | 'household'>;

export const isOwner = ({ user, household }: Caller) => user.id === household.ownerId;

export const mayChangeEntry = (caller: Caller, entry: Entry) =>
  isOwner(caller) || entry.userId === caller.user.id;

export const pendingInvites = (household: Household, now: Instant) =>
  household.invites.filter(({ status, expiresAt }) => status === 'pending' && expiresAt > now);

/** An archived pet takes no place. A pending invite holds one, and the owner needs none. */
function used({ household, files }: Ledger, allowance: Allowance, now: Instant) {
  switch (allowance) {
    case 'pets':
      return Object.values(files).filter(({ pet }) => !pet.archived).length;
    case 'members':
      return household.members.length - 1 + pendingInvites(household, now).length;
    case 'assessments':
      return household.assessmentsUsed;
  }
}

const isAllowance = (perk: Perk): perk is Allowance => ALLOWANCES.some((name) => name === perk);

/** Whether the household's tier has this feature, or room for one more of this allowance. */
export function tierAllows(ledger: Ledger, perk: Perk, now: Instant) {
  const tier = tierOf(ledger.household, now);
  return isAllowance(perk) ? used(ledger, perk, now) < tier[perk] : tier[perk];
}

const LIMIT_CODES: Record<Allowance, [whenFull: ErrorCode, whenOver?: ErrorCode]> = {
  pets: ['pet_limit', 'pet_read_only'],
  members: ['member_limit', 'member_read_only'],
  assessments: ['assessment_limit'],
};

/** The allowance that ran out, if that is what this code says. */
export const allowanceBehind = (code: ErrorCode) =>
  ALLOWANCES.find((allowance) => LIMIT_CODES[allowance].includes(code));

export function requireRoomFor(ledger: Ledger, allowance: Allowance, now: Instant) {
  if (tierAllows(ledger, allowance, now)) return;
  throw refusal(LIMIT_CODES[allowance][0], `The household's tier allows no more ${allowance}`);
}

export function requireFeature(household: Household, feature: Feature, now: Instant) {
  if (!tierOf(household, now)[feature]) throw refusal('pro_only', 'This needs Pro');
}

export function requireOwner(caller: Caller) {
  if (!isOwner(caller)) throw refusal('owner_only', "Only the household's owner can do this");
}

export function requireOwnEntry(caller: Caller, entry: Entry) {
  if (mayChangeEntry(caller, entry)) return;
  throw refusal('not_your_entry', 'Members can change only their own entries');
}
