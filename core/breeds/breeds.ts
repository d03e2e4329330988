// The bundled breed list. Pets store these ids, so an id is never changed or removed.
import type { Bounds } from '../model/limits';
import type { PetDetails, Species } from '../model/pet';
import list from './breeds.json';

export interface Breed {
  id: string;
  species: Species;
  name: string;
  aliases: string[];
  idealMinKg: number;
  idealMaxKg: number;
  /** Multiplies the daily energy need. */
  derAdjust: number;
}

export const BREEDS = list as Breed[];

const byId = new Map(BREEDS.map((breed) => [breed.id, breed]));

export const findBreed = (id: string | null) => (id === null ? undefined : byId.get(id));

export const breedRangeKg = (breed: Breed): Bounds => ({
  min: breed.idealMinKg,
  max: breed.idealMaxKg,
});

/** A healthy adult's weight. Null for a breed that a newer release of the app added. */
export function adultRangeKg(
  pet: Pick<PetDetails, 'breedId' | 'customMinKg' | 'customMaxKg'>,
): Bounds | null {
  const breed = findBreed(pet.breedId);
  if (breed) return breedRangeKg(breed);
  const { customMinKg: min, customMaxKg: max } = pet;
  return min === null || max === null ? null : { min, max };
}

/** Starting points for the range of a pet of no known breed. */
export const SIZE_PRESETS = {
  cat: [
    { size: 'small', min: 2.5, max: 3.5 },
    { size: 'medium', min: 3.5, max: 5 },
    { size: 'large', min: 5, max: 7 },
  ],
  dog: [
    { size: 'toy', min: 2, max: 5 },
    { size: 'small', min: 5, max: 10 },
    { size: 'medium', min: 10, max: 25 },
    { size: 'large', min: 25, max: 45 },
    { size: 'giant', min: 45, max: 70 },
  ],
} as const;
