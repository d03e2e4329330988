// How fast a pet may lose or gain, and when that brings it to its goal.
import { addDays } from '../days';
import type { Day } from '../model/fields';
import { clamp, type Bounds } from '../model/limits';
import type { Species } from '../model/pet';
import { ceilTo } from '../numbers';

type Change = 'lose' | 'gain';

/** In percent of body weight a week. */
export function safeRates(species: Species, direction: Change): Bounds & { usual: number } {
  if (direction === 'gain') return { min: 0.25, max: 2, usual: 1 };
  return species === 'cat' ? { min: 0.5, max: 1, usual: 0.5 } : { min: 1, max: 2, usual: 1 };
}

export function safeRatePct(species: Species, direction: Change, requestedPct?: number | null) {
  const rates = safeRates(species, direction);
  return clamp(requestedPct ?? rates.usual, rates);
}

/** The rate compounds: each week's change is a share of that week's weight. */
export function weeksToGoal(startKg: number, goalKg: number, weeklyRatePct: number) {
  const weekly = 1 + (Math.sign(goalKg - startKg) * weeklyRatePct) / 100;
  return ceilTo(Math.log(goalKg / startKg) / Math.log(weekly), 1);
}

export const goalDateFrom = (day: Day, startKg: number, goalKg: number, weeklyRatePct: number) =>
  addDays(day, 7 * weeksToGoal(startKg, goalKg, weeklyRatePct));
