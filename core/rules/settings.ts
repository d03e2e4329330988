// A person's name and units, and the household's time zone and active pet.
import { invalid } from '../api/errors';
import type { WriteOf } from '../api/writes';
import type { Ledger } from '../model/ledger';
import { requireOwner } from './access';
import { requireFile } from './context';

export function saveProfile(ledger: Ledger, write: WriteOf<'saveProfile'>): Ledger {
  const { displayName = ledger.user.displayName, units = ledger.user.units } = write;
  const members = ledger.household.members.map((member) =>
    member.userId === ledger.user.id ? { ...member, displayName } : member,
  );
  return {
    ...ledger,
    user: { ...ledger.user, displayName, units },
    household: { ...ledger.household, members },
  };
}

export function setTimeZone(ledger: Ledger, { timeZone }: WriteOf<'setTimeZone'>): Ledger {
  requireOwner(ledger);
  return { ...ledger, household: { ...ledger.household, timeZone } };
}

export function setActivePet(ledger: Ledger, { petId }: WriteOf<'setActivePet'>): Ledger {
  requireOwner(ledger);
  if (requireFile(ledger, petId).pet.archived) throw invalid('petId', 'Must not be archived');
  return { ...ledger, household: { ...ledger.household, activePetId: petId } };
}
