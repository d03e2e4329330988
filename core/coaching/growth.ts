// Puppies and kittens, who must never be put on an adult's diet.
import { adultRangeKg } from '../breeds/breeds';
import { addMonths, wholeMonthsBetween } from '../days';
import type { Day } from '../model/fields';
import type { PetDetails } from '../model/pet';
import { bandOf, ownIdealKg } from './bodyCondition';
import { budgetFrom } from './budget';

type Young = Pick<PetDetails, 'species' | 'birthDate' | 'breedId' | 'customMinKg' | 'customMaxKg'>;

const GIANT_KG = 45;

/** An adult's budget for a weight taken in kittenhood would starve it. */
export const GROWN_WEIGHT_WITHIN_DAYS = 60;

/** The first day of adulthood. Null for an adult of unknown age. */
export function grownUpOn(pet: Young): Day | null {
  const isGiant = pet.species === 'dog' && (adultRangeKg(pet)?.max ?? 0) > GIANT_KG;
  return pet.birthDate && addMonths(pet.birthDate, isGiant ? 18 : 12);
}

export function isGrowing(pet: Young, day: Day) {
  const grownUp = grownUpOn(pet);
  return grownUp !== null && day < grownUp;
}

const kittenFactor = (months: number) => (months < 4 ? 2.5 : months < 9 ? 2 : 1.6);

function puppyFactor(pet: Young, kg: number, months: number) {
  const range = adultRangeKg(pet);
  const grownShare = range ? kg / ((range.min + range.max) / 2) : 0;
  const bySize = grownShare < 0.5 ? 3 : grownShare <= 0.8 ? 2.5 : 2;
  const byAge = months < 4 ? 3 : months < 8 ? 2.5 : months < 12 ? 2 : 1.8;
  return Math.min(bySize, byAge);
}

export function growthBudget(pet: Young, weightKg: number, score: number | null, weighedOn: Day) {
  const isHeavy = score !== null && bandOf(score) === 'over';
  const basisKg = isHeavy ? ownIdealKg(weightKg, score) : weightKg;
  const months = wholeMonthsBetween(pet.birthDate ?? weighedOn, weighedOn);
  const factor = pet.species === 'cat' ? kittenFactor(months) : puppyFactor(pet, basisKg, months);
  return budgetFrom({ method: 'growth', basisKg, factor }, basisKg);
}
