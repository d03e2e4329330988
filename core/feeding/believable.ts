// Whether a food's energy is one that a real food has. A slip here would be fed every day.
import type { FoodKind, ServingUnit } from '../model/food';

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
