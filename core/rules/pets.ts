// Adding and editing a pet.
import { invalid } from '../api/errors';
import type { WriteOf } from '../api/writes';
import { findBreed } from '../breeds/breeds';
import { addDays, dayOf } from '../days';
import { petRef, refKey, type Change, type Ledger } from '../model/ledger';
import { health, type PetDetails } from '../model/pet';
import { requireOwner, requireRoomFor } from './access';
import { isOutdated, type WriteContext } from './context';

function requireHealthyRange({ breedId, species, customMinKg, customMaxKg }: PetDetails) {
  if (breedId !== null) {
    if (findBreed(breedId)?.species === species) return;
    throw invalid('pet.breedId', `Must be a known ${species} breed`);
  }
  if (customMinKg === null) throw invalid('pet.customMinKg', 'A pet with no breed needs a range');
  if (customMaxKg === null || customMaxKg <= customMinKg) {
    throw invalid('pet.customMaxKg', 'Must be above customMinKg');
  }
}

export function savePet(
  ledger: Ledger,
  write: WriteOf<'savePet'>,
  { now, tombstones }: WriteContext,
): Change[] {
  const { pet, editedAt } = write;
  requireOwner(ledger);
  requireHealthyRange(pet);
  // A day's grace, for an owner who is further east than their home.
  if (pet.birthDate && pet.birthDate > addDays(dayOf(now, ledger.household.timeZone), 1)) {
    throw invalid('pet.birthDate', 'Must not be in the future');
  }

  const existing = ledger.files[pet.id]?.pet;
  if (tombstones.has(refKey(petRef(pet.id)))) return [];
  if (isOutdated(write, existing)) return [];
  if (existing && existing.species !== pet.species) {
    throw invalid('pet.species', 'Cannot change once the pet is added');
  }
  if (!existing || (existing.archived && !pet.archived)) requireRoomFor(ledger, 'pets', now);

  const createdAt = existing?.createdAt ?? editedAt;
  const record = { ...pet, ...health.parse(existing ?? {}), createdAt, editedAt };
  return [{ collection: 'pets', record }];
}
