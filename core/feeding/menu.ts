// The places that a main food can take on a pet's menu, and which is safe to assume.
import type { FoodDetails } from '../model/food';
import { fillsTheRest, isServed } from './guide';
import { isContainer, type Label } from './portions';

/**
 * It fills the day, has a set amount, has one in place of another food's, fills the day once today's
 * filler is set, or is not served.
 */
export type MenuPlace = 'fills' | 'fixed' | 'swaps' | 'topsUp' | 'off';

/** Canned and raw foods stay under this, and the lightest kibble is over it. */
const MOST_WET_KCAL_PER_100G = 250;

export const isWet = ({ kcalPer100g, serving }: Label) =>
  kcalPer100g === null ? isContainer(serving?.unit) : kcalPer100g < MOST_WET_KCAL_PER_100G;

export const placeOf = (food: FoodDetails): MenuPlace =>
  fillsTheRest(food) ? 'fills' : isServed(food) ? 'fixed' : 'off';

/** The food with a set amount that this one may be meant to replace, as one can does another. */
export const rivalOf = (label: Label, others: FoodDetails[]) =>
  others.find((other) => placeOf(other) === 'fixed' && isWet(other) === isWet(label));

/** `usual` is null where the owner must say, since no food is pushed off the menu unasked. */
export function placesFor(label: Label | undefined, others: FoodDetails[]) {
  const offer = (places: MenuPlace[], usual: MenuPlace | null) => ({ places, usual });
  const filler = others.find(fillsTheRest);
  if (!others.some(isServed)) return offer(['fills', 'fixed'], 'fills');
  if (label && rivalOf(label, others)) return offer(['swaps', 'fixed', 'fills', 'off'], null);
  if (!filler) return offer(['fills', 'fixed', 'off'], 'fills');
  if (!label || isWet(label) === isWet(filler)) return offer(['fixed', 'fills', 'off'], null);
  return isWet(label)
    ? offer(['fixed', 'fills', 'off'], 'fixed')
    : offer(['topsUp', 'fixed', 'fills', 'off'], 'topsUp');
}
