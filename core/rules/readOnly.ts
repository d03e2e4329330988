// When a household holds more than its tier has room for, as after Pro ends, nothing is deleted:
// the pets and members beyond the limits become read-only.
import { dequal } from 'dequal/lite';
import { refusal } from '../api/errors';
import type { Write } from '../api/writes';
import type { Instant } from '../model/fields';
import type { Household } from '../model/household';
import { inOrderAdded, type Ledger } from '../model/ledger';
import type { Pet } from '../model/pet';
import { tierOf } from '../tiers';
import { petIdOf } from './scope';

/** Places go to the owner's choice, then to the pets added first, and to archived ones last. */
export function isReadOnlyPet({ household, files }: Ledger, petId: string, now: Instant) {
  const places = tierOf(household, now).pets;
  if (Object.keys(files).length <= places) return false;
  const rank = ({ id, archived }: Pet) => (archived ? 2 : id === household.activePetId ? 0 : 1);
  const inLine = inOrderAdded(files).sort((a, b) => rank(a.pet) - rank(b.pet));
  return inLine.findIndex(({ pet }) => pet.id === petId) >= places;
}

/** Places go to those who joined first. The owner needs none. */
export function isReadOnlyMember(household: Household, userId: string, now: Instant) {
  const inLine = household.members
    .filter((member) => member.userId !== household.ownerId)
    .sort((a, b) => (a.joinedAt + a.userId < b.joinedAt + b.userId ? -1 : 1));
  return inLine.findIndex((member) => member.userId === userId) >= tierOf(household, now).members;
}

/** Why the ledger's user can change nothing about this pet, if that is so. */
export function readOnlyReason(
  ledger: Ledger,
  petId: string,
  now: Instant,
): 'member_read_only' | 'pet_read_only' | null {
  if (isReadOnlyMember(ledger.household, ledger.user.id, now)) return 'member_read_only';
  return isReadOnlyPet(ledger, petId, now) ? 'pet_read_only' : null;
}

/** A read-only pet can still be archived, brought back, deleted, or marked as not eating. */
function isAlwaysOpen({ files }: Ledger, write: Write) {
  if (write.type === 'savePet') {
    const existing = files[write.pet.id]?.pet;
    const isMoved = existing !== undefined && existing.archived !== write.pet.archived;
    return isMoved && dequal({ ...existing, ...write.pet, archived: existing.archived }, existing);
  }
  if (write.type === 'remove') return write.ref.collection === 'pets';
  return write.type === 'seeMilestones' || write.type === 'noteAppetite';
}

export function requireWritable(ledger: Ledger, write: Write, now: Instant) {
  const petId = petIdOf(write);
  const reason = petId && readOnlyReason(ledger, petId, now);
  if (!reason || isAlwaysOpen(ledger, write)) return;
  throw refusal(reason, "It is beyond what the household's tier has room for, and so read-only");
}
