// Whether a food's energy is one that a real food has. A slip here would be fed every day.
import type { FoodKind, ServingUnit } from '../model/food';
import { within, type Bounds } from '../model/limits';

/** In kcal. Pure fat has 900 in 100 g, and no complete food is thinner than `leastIfMain`. */
const KCAL_PER = {
  '100g': { leastIfMain: 50, most: 900 },
  cup: { leastIfMain: 100, most: 900 },
  can: { leastIfMain: 20, most: 2000 },
  pouch: { leastIfMain: 15, most: 2000 },
  piece: { leastIfMain: 2, most: 2000 },
};

export function energyDoubt(kcal: number, per: '100g' | ServingUnit, kind: FoodKind) {
  if (kcal > KCAL_PER[per].most) return 'tooRich';
  return kind === 'main' && kcal < KCAL_PER[per].leastIfMain ? 'tooThin' : null;
}

/** Freeze-dried food reaches 600. A typed figure above this is a wet food's kcal per kg. */
export const MOST_MAIN_KCAL_PER_100G = 650;

/** From a cup of freeze-dried food to one of stew, and from a tube of paste to the largest can. */
const SERVING_GRAMS: Record<ServingUnit, Bounds> = {
  cup: { min: 20, max: 320 },
  can: { min: 25, max: 1300 },
  pouch: { min: 5, max: 1300 },
  piece: { min: 0, max: 1300 },
};

export const isOddWeight = (grams: number, unit: ServingUnit) =>
  !within(grams, SERVING_GRAMS[unit]);
