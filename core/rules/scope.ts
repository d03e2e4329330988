// What a write's rules read, so that the server can load just that.
import type { Write, WriteOf } from '../api/writes';
import { REVIEWED_FEED_DAYS } from '../coaching/dynamicPlan';
import { DAY_MS } from '../days';
import { NEARBY_DAYS } from '../import/alreadyHeld';
import type { Instant } from '../model/fields';
import { petRef, refKey, type RecordRef } from '../model/ledger';
import { entryRef } from './entries';
import { isFreshWeighIn } from './weighIns';

/** Beyond this, rules read only the user, the household and its pets. */
export interface WriteScope {
  /** The record that the write saves or deletes: its row and its tombstone are read. */
  target: RecordRef | null;
  /** The pet whose plan may change: all of its file is read but for its feeds. */
  plannedPetId: string | null;
  /** That pet's feeds are read from this time on. */
  feedsFrom?: Instant;
  /** That pet's feeds of this food are read, however old. */
  fedFoodId?: string;
  imported?: ImportScope;
}

/** A pet's weights with these ids, their tombstones, and the weights between two times. */
export interface ImportScope {
  petId: string;
  ids: string[];
  from: Instant;
  to: Instant;
}

function scopeOfImport({ petId, weights }: WriteOf<'importWeights'>): ImportScope {
  const times = weights.map(({ at }) => Date.parse(at));
  const from = new Date(Math.min(...times) - NEARBY_DAYS * DAY_MS).toISOString();
  const to = new Date(Math.max(...times) + NEARBY_DAYS * DAY_MS).toISOString();
  return { petId, ids: weights.map(({ id }) => id), from, to };
}

const scopeOfRecord = (target: RecordRef): WriteScope => ({
  target,
  plannedPetId: target.collection === 'feeds' ? null : target.petId,
});

/** Two days more cover the weigh-in's own, and a clock that is ahead. */
export const WEIGH_IN_FEED_DAYS = REVIEWED_FEED_DAYS + 2;

const reviewedFeedsFrom = (write: Write) =>
  isFreshWeighIn(write)
    ? new Date(Date.parse(write.entry.at) - WEIGH_IN_FEED_DAYS * DAY_MS).toISOString()
    : undefined;

export function scopeOf(write: Write): WriteScope {
  switch (write.type) {
    case 'savePet':
      return scopeOfRecord(petRef(write.pet.id));
    case 'saveFood': {
      const { petId, id } = write.food;
      const fedFoodId = write.correctsPast ? id : undefined;
      return { ...scopeOfRecord({ collection: 'foods', petId, id }), fedFoodId };
    }
    case 'saveEntry':
      return { feedsFrom: reviewedFeedsFrom(write), ...scopeOfRecord(entryRef(write.entry)) };
    case 'remove':
      return scopeOfRecord(write.ref);
    case 'assess':
    case 'setGoal':
    case 'correctDrift':
    case 'slowLoss':
    case 'setPlanStatus':
    case 'setVetKcal':
    case 'setHealth':
    case 'noteAppetite':
    case 'explainLoss':
    case 'undoImport':
    case 'seeMilestones':
      return { target: null, plannedPetId: write.petId };
    case 'importWeights':
      return { target: null, plannedPetId: null, imported: scopeOfImport(write) };
    case 'saveProfile':
    case 'setTimeZone':
    case 'setActivePet':
      return { target: null, plannedPetId: null };
  }
}

/** Whether each write is to a feed of its own, so that none reads what another changes. */
export function areIndependent(scopes: WriteScope[]) {
  const feeds = scopes.flatMap(({ target }) =>
    target?.collection === 'feeds' ? refKey(target) : [],
  );
  return new Set(feeds).size === scopes.length;
}

/** Those whose tombstones bear on the write. */
export function recordsNamedBy(write: Write): RecordRef[] {
  if (write.type === 'importWeights') {
    return write.weights.map(({ id }) => ({ collection: 'weights', petId: write.petId, id }));
  }
  const { target } = scopeOf(write);
  return target ? [target] : [];
}

export function petIdOf(write: Write) {
  if ('petId' in write) return write.petId;
  return scopeOf(write).target?.petId ?? null;
}
