// The weight to aim for, how far the owner may move it, and the band drawn on the chart.
import { clamp, within, WEIGHT_KG, type Bounds } from '../model/limits';
import { ceilTo, floorTo, roundTo } from '../numbers';
import { differsBy } from '../weights/checks';
import { bandOf, ownIdealKg } from './bodyCondition';

export const GOAL_STEP_KG = 0.1;

const LEAST_CHANGE = 0.05;
const MOST_PAST_IDEAL = 0.15;
const MOST_SHORT_OF_IDEAL = 0.2;
const OWNER_LEEWAY = 0.1;
const MOST_BAND_ABOVE_GOAL = 0.15;

/** A pet as it was when scored. */
export interface Scored {
  weightKg: number;
  score: number;
  rangeKg: Bounds | null;
}

const share = (value: number) => roundTo(value, 1e-9);

/** The goal that the breed's range gives, or null if the pet is not its breed's usual size. */
function breedGoalKg({ weightKg, score, rangeKg }: Scored): number | null {
  if (!rangeKg) return null;
  const band = bandOf(score);
  if (band === 'ideal') return within(weightKg, rangeKg) ? weightKg : null;

  const idealKg = ownIdealKg(weightKg, score);
  const goalKg = band === 'over' ? clamp(idealKg, rangeKg) : rangeKg.min;
  const sign = band === 'over' ? -1 : 1;
  const change = share(sign * (goalKg / weightKg - 1));
  const pastIdeal = share(sign * (goalKg / idealKg - 1));
  const fits =
    change >= LEAST_CHANGE && pastIdeal <= MOST_PAST_IDEAL && -pastIdeal <= MOST_SHORT_OF_IDEAL;
  return fits ? goalKg : null;
}

export const isBreedSize = (scored: Scored) => breedGoalKg(scored) !== null;

export function defaultGoalKg(scored: Scored) {
  const idealKg = ownIdealKg(scored.weightKg, scored.score);
  const ownGoalKg = { over: idealKg, ideal: scored.weightKg, under: 0.9 * idealKg };
  const goalKg = breedGoalKg(scored) ?? ownGoalKg[bandOf(scored.score)];
  return clamp(roundTo(goalKg, GOAL_STEP_KG), WEIGHT_KG);
}

/** The goals that the owner may choose from for a pet that now weighs `currentKg`. */
export function goalLimitsKg(scored: Scored, currentKg: number): Bounds {
  const idealKg = ownIdealKg(scored.weightKg, scored.score);
  const around = (isBreedSize(scored) && scored.rangeKg) || { min: idealKg, max: idealKg };
  const lowest = Math.max(around.min * (1 - OWNER_LEEWAY), idealKg * (1 - MOST_PAST_IDEAL));
  const highest = Math.min(
    around.max * (1 + OWNER_LEEWAY),
    // An overweight pet may aim for a first stop that is still above its ideal.
    bandOf(scored.score) === 'over' ? Infinity : idealKg * (1 + MOST_PAST_IDEAL),
  );
  const suggested = defaultGoalKg(scored);
  const min = Math.min(suggested, Math.max(WEIGHT_KG.min, ceilTo(lowest, GOAL_STEP_KG)));
  const max = Math.max(suggested, Math.min(WEIGHT_KG.max, floorTo(highest, GOAL_STEP_KG)));

  const holdKg = roundTo(currentKg, GOAL_STEP_KG);
  switch (bandOf(scored.score)) {
    case 'over':
      return { min, max: clamp(holdKg, { min: suggested, max }) };
    case 'under': {
      // Likewise a thin pet, for a first stop that is still below it.
      const firstStop = Math.min(min, ceilTo(around.min * (1 - OWNER_LEEWAY), GOAL_STEP_KG));
      return { min: clamp(holdKg, { min: firstStop, max: suggested }), max };
    }
    case 'ideal':
      return { min, max };
  }
}

/** So close that the difference may be the scale's. */
export const isNear = (goalKg: number, currentKg: number) => differsBy(goalKg, currentKg) < 0.04;

export function directionTo(goalKg: number, currentKg: number) {
  const holdKg = roundTo(currentKg, GOAL_STEP_KG);
  return goalKg < holdKg ? 'lose' : goalKg > holdKg ? 'gain' : 'maintain';
}

export function ownBandKg({ weightKg, score }: Pick<Scored, 'weightKg' | 'score'>): Bounds {
  const idealKg = ownIdealKg(weightKg, score);
  return { min: idealKg * 0.9, max: idealKg * 1.05 };
}

/** The breed's range where it fits the pet. It does not if it would call a heavy pet ideal. */
export function idealBandKg(scored: Scored): Bounds {
  const { score, rangeKg } = scored;
  const goalKg = breedGoalKg(scored);
  if (!rangeKg || goalKg === null) return ownBandKg(scored);
  const callsHeavyIdeal =
    bandOf(score) === 'over' && share(rangeKg.max / goalKg - 1) > MOST_BAND_ABOVE_GOAL;
  return callsHeavyIdeal ? ownBandKg(scored) : rangeKg;
}
