// What a write's rules read, so that the server can load just that.
import type { Write } from '../api/writes';
import { petRef, type RecordRef } from '../model/ledger';
import { entryRef } from './entries';

/** Beyond this, rules read only the user, the household and its pets. */
export interface WriteScope {
  /** The record that the write saves or deletes: its row and its tombstone are read. */
  target: RecordRef | null;
  /** The pet whose plan may change: all of its file is read but for its feeds. */
  plannedPetId: string | null;
}

const scopeOfRecord = (target: RecordRef): WriteScope => ({
  target,
  plannedPetId: target.collection === 'feeds' ? null : target.petId,
});

export function scopeOf(write: Write): WriteScope {
  switch (write.type) {
    case 'savePet':
      return scopeOfRecord(petRef(write.pet.id));
    case 'saveFood':
      return scopeOfRecord({ collection: 'foods', petId: write.food.petId, id: write.food.id });
    case 'saveEntry':
      return scopeOfRecord(entryRef(write.entry));
    case 'remove':
      return scopeOfRecord(write.ref);
    case 'assess':
    case 'setGoal':
    case 'correctDrift':
      return { target: null, plannedPetId: write.petId };
    case 'saveProfile':
    case 'setTimeZone':
      return { target: null, plannedPetId: null };
  }
}

export function petIdOf(write: Write) {
  const { target, plannedPetId } = scopeOf(write);
  return target?.petId ?? plannedPetId;
}
