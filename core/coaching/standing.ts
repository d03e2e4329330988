// Where a pet stands: its score as an adult, its ideal band, and how far along its plan it is.
import { adultRangeKg } from '../breeds/breeds';
import { dayOf, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { clamp, within, type Bounds } from '../model/limits';
import type { Assessment, PetDetails } from '../model/pet';
import { differsBy, SCORE_WITHIN_DAYS } from '../weights/checks';
import { bandOf, ownIdealKg } from './bodyCondition';
import { gainBudget, lossBudget, maintenanceBudget } from './budget';
import { runningCourse } from './course';
import { defaultGoalKg, goalLimitsKg, idealBandKg, ownBandKg, type Scored } from './goal';
import { grownUpOn, isGrowing } from './growth';
import type { PlanTerms } from './planTerms';

/** No diet takes a pet this far from its score, so one of the two weights is mistyped. */
function contradicts({ kg, at }: WeightEntry, { weightKg, score, createdAt }: Assessment) {
  const ends = [weightKg, ownIdealKg(weightKg, score)];
  const isSoonAfter = daysBetween(createdAt, at) <= SCORE_WITHIN_DAYS;
  return kg < 0.7 * Math.min(...ends) || (isSoonAfter && kg > 1.3 * Math.max(...ends));
}

/** The newest score, if it describes the pet now. A youngster's says nothing of an adult's ideal. */
export function adultScore(
  { pet, assessments, weights }: PetFile,
  timeZone: string,
): Scored | null {
  const [latest, weight] = [assessments.at(-1), weights.at(-1)];
  if (!latest || isGrowing(pet, dayOf(latest.createdAt, timeZone))) return null;
  if (weight && contradicts(weight, latest)) return null;
  return { weightKg: latest.weightKg, score: latest.score, rangeKg: adultRangeKg(pet) };
}

/** Null with no score. A range does not fit if the pet has been thin or heavy within it. */
export function scoredBandKg(file: PetFile, timeZone: string): Bounds | null {
  const scored = adultScore(file, timeZone);
  if (!scored) return null;
  const bandKg = idealBandKg(scored);
  const isBelied = file.assessments.some(
    ({ score, weightKg, createdAt }) =>
      bandOf(score) !== 'ideal' &&
      within(weightKg, bandKg) &&
      !isGrowing(file.pet, dayOf(createdAt, timeZone)),
  );
  return isBelied ? ownBandKg(scored) : bandKg;
}

/** Null for a growing pet, who is meant to be below it. */
export function chartBandKg(file: PetFile, today: Day, timeZone: string): Bounds | null {
  if (isGrowing(file.pet, today)) return null;
  return scoredBandKg(file, timeZone) ?? adultRangeKg(file.pet);
}

/** The index of its first weight as an adult, or past the end. */
export function firstAdultIndex({ pet, weights }: PetFile) {
  const grownOn = grownUpOn(pet) ?? '';
  const index = weights.findIndex(({ at }) => at >= grownOn);
  return index < 0 ? weights.length : index;
}

export interface Progress {
  startKg: number;
  currentKg: number;
  goalKg: number;
  /** From 0 to 1. */
  share: number;
}

/** Counted from where this loss or gain began, so that moving the goal does not wipe it out. */
export function progressOf({ plans, weights }: PetFile): Progress | null {
  const course = runningCourse({ plans, weights });
  const currentKg = weights.at(-1)?.kg;
  if (!course || !currentKg) return null;
  const [startKg, goalKg] = [course.first.startWeightKg, course.goalKg];
  const share = clamp((currentKg - startKg) / (goalKg - startKg) || 0, { min: 0, max: 1 });
  return { startKg, currentKg, goalKg, share };
}

/** A goal more than a fifth away calls for a vet's check first. */
export const isLargeChange = ({ startWeightKg, goalWeightKg }: PlanTerms) =>
  goalWeightKg !== null && differsBy(goalWeightKg, startWeightKg) > 0.2;

const YOUNG_ADULT_DAYS = 90;

/** So does a diet soon after growing up, which may halve what the pet ate weeks before. */
export function isYoungAdultsDiet(pet: PetDetails, { direction }: PlanTerms, today: Day) {
  const grownOn = grownUpOn(pet);
  return direction === 'lose' && grownOn !== null && daysBetween(grownOn, today) < YOUNG_ADULT_DAYS;
}

/** A gain's budget is a fifth above the needs at its start, which the gain itself uses up. */
export const hasOutgrownGain = ({ pet, weights }: PetFile, { working, dailyKcal }: PlanTerms) =>
  working.method === 'gain' &&
  maintenanceBudget(pet, weights.at(-1)?.kg ?? 0).dailyKcal > 0.92 * dailyKcal;

/** The goal to plan for afresh, if the pet's details have been edited in a way that bears on the plan. */
export function goalToReplan(terms: PlanTerms, pet: PetDetails, scored: Scored): number | null {
  const { goalWeightKg: goalKg, startWeightKg, dailyKcal } = terms;
  const { method, basisKg } = terms.working;
  if (goalKg === null || method === 'growth' || method === 'lastBudget' || method === 'vet')
    return null;
  const isAllowed = method === 'maintenance' || within(goalKg, goalLimitsKg(scored, startWeightKg));
  if (!isAllowed) return defaultGoalKg(scored);
  // What the scale has shown outweighs what the formula would now say.
  if (method === 'adjusted') return null;
  const budgetBy = { loss: lossBudget, gain: gainBudget, maintenance: maintenanceBudget }[method];
  return budgetBy(pet, basisKg, goalKg).dailyKcal === dailyKcal ? null : goalKg;
}
