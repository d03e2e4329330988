// Where a pet stands: its score as an adult, its ideal band, and how far along its plan it is.
import { adultRangeKg } from '../breeds/breeds';
import { dayOf, daysBetween } from '../days';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { clamp, type Bounds } from '../model/limits';
import type { PetDetails } from '../model/pet';
import type { Plan } from '../model/plan';
import { mean, roundTo } from '../numbers';
import { TREND_WINDOW } from '../weights/trend';
import { gainBudget, lossBudget, maintenanceBudget, steppedBudget, type Budget } from './budget';
import { idealBandKg, type Scored } from './goal';
import { isGrowing } from './growth';
import { courseStartKg, type PlanTerms } from './planTerms';

/** The newest score, unless it was a youngster's: that says nothing of an adult's ideal weight. */
export function adultScore({ pet, assessments }: PetFile, timeZone: string): Scored | null {
  const latest = assessments.at(-1);
  if (!latest || isGrowing(pet, dayOf(latest.createdAt, timeZone))) return null;
  return { weightKg: latest.weightKg, score: latest.score, rangeKg: adultRangeKg(pet) };
}

/** Null for a growing pet, who is meant to be below it. */
export function chartBandKg(file: PetFile, today: Day, timeZone: string): Bounds | null {
  if (isGrowing(file.pet, today)) return null;
  const scored = adultScore(file, timeZone);
  return scored ? idealBandKg(scored) : adultRangeKg(file.pet);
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
  const plan = plans.at(-1);
  const currentKg = weights.at(-1)?.kg;
  const startKg = courseStartKg(plans);
  if (!plan?.goalWeightKg || plan.direction === 'maintain' || !currentKg || !startKg) return null;
  const goalKg = plan.goalWeightKg;
  const share = clamp((currentKg - startKg) / (goalKg - startKg) || 0, { min: 0, max: 1 });
  return { startKg, currentKg, goalKg, share };
}

/** A goal more than a fifth away calls for a vet's check first. */
export const isLargeChange = ({ startWeightKg, goalWeightKg }: PlanTerms) =>
  goalWeightKg !== null && roundTo(Math.abs(goalWeightKg / startWeightKg - 1), 1e-6) > 0.2;

/** Whether the pet's activity, breed or neutering has been edited since the plan was made. */
export function predatesDetails({ working, goalWeightKg, dailyKcal }: PlanTerms, pet: PetDetails) {
  const { method, basisKg } = working;
  if (goalWeightKg === null || method === 'growth' || method === 'lastBudget') return false;
  const budgetBy = { loss: lossBudget, gain: gainBudget, maintenance: maintenanceBudget }[method];
  return budgetBy(pet, basisKg, goalWeightKg).dailyKcal !== dailyKcal;
}

const GROWTH_WEIGH_IN_DAYS = 14;

export const hasOutgrownWeight = ({ weights }: PetFile, plan: Plan | null, now: Instant) =>
  plan?.direction === 'grow' &&
  daysBetween(weights.at(-1)?.at ?? plan.startsAt, now) > GROWTH_WEIGH_IN_DAYS;

const DRIFT = 0.03;
/** Fewer readings than this mostly measure the scale. */
const DRIFT_READINGS = 3;

export interface DriftOffer {
  drift: 'above' | 'below';
  budget: Budget;
}

/** 10% less or more, for a pet whose trend has left the weight that it is meant to hold. */
export function driftOffer({ plans, weights }: PetFile): DriftOffer | null {
  const plan = plans.at(-1);
  if (!plan?.goalWeightKg || plan.direction !== 'maintain') return null;
  // Readings from the diet before would drag the average and look like regain.
  const recent = weights.slice(-TREND_WINDOW).filter(({ at }) => at > plan.startsAt);
  if (recent.length < DRIFT_READINGS) return null;
  const offBy = mean(recent.map(({ kg }) => kg)) / plan.goalWeightKg - 1;
  if (Math.abs(offBy) < DRIFT) return null;
  const budget = steppedBudget(plan.dailyKcal, offBy > 0 ? 0.9 : 1.1, plan.goalWeightKg);
  if (budget.dailyKcal === plan.dailyKcal) return null;
  return { drift: offBy > 0 ? 'above' : 'below', budget };
}
