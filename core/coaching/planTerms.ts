// The terms of each kind of plan: what it aims for and what it feeds.
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { clamp } from '../model/limits';
import type { PetDetails } from '../model/pet';
import type { Direction, Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { bandOf } from './bodyCondition';
import {
  adjustedBudget,
  gainBudget,
  isAdjusted,
  isVetsFigure,
  lossBudget,
  maintenanceBudget,
  steppedBudget,
} from './budget';
import {
  defaultGoalKg,
  directionTo,
  GOAL_STEP_KG,
  goalLimitsKg,
  isNear,
  type Scored,
} from './goal';
import { GROWN_WEIGHT_WITHIN_DAYS, growthBudget, isGrowing } from './growth';
import { goalDateFrom, safeRatePct } from './pace';

export type PlanTerms = Omit<
  Plan,
  'id' | 'petId' | 'version' | 'reason' | 'writeId' | 'startsAt' | 'gramsPerDay'
>;

type Weight = Pick<WeightEntry, 'id' | 'kg'>;

/** After a diet the maintenance formula would be a jump of half, and about half of pets regain. */
const AFTER_DIET = 1.1;

export const steadyAt = (weight: Weight) =>
  ({
    weightId: weight.id,
    startWeightKg: weight.kg,
    goalWeightKg: null,
    direction: 'maintain',
    weeklyRatePct: null,
    goalDate: null,
    status: 'active',
    review: null,
  }) as const;

/** The calculator's figure, for an adult that has not been assessed. */
export const estimateTerms = (pet: PetDetails, weight: Weight): PlanTerms => ({
  ...steadyAt(weight),
  ...maintenanceBudget(pet, weight.kg),
});

/** A youngster that loses weight needs no less for it. One far higher than now was a slip. */
function recentPeak(weights: WeightEntry[], newest: WeightEntry) {
  const earlier = weights.filter(({ at, kg }) => {
    const days = daysBetween(at, newest.at);
    return days >= 1 && days <= GROWN_WEIGHT_WITHIN_DAYS && kg <= newest.kg * 1.25;
  });
  return earlier.reduceRight((peak, weight) => (weight.kg > peak.kg ? weight : peak), newest);
}

/** A plan with no goal: for growth, or else the estimate. */
export function openTerms(file: PetFile, weight: WeightEntry, today: Day): PlanTerms {
  const { pet, assessments, weights } = file;
  if (!isGrowing(pet, today)) return estimateTerms(pet, weight);
  const { at, kg } = recentPeak(weights, weight);
  // An older pet's factor on a younger one's weight would underfeed it.
  const weighedOn = daysBetween(at, today) < 1 ? today : at.slice(0, 10);
  const score = assessments.at(-1)?.score ?? null;
  const budget = growthBudget(pet, kg, score, weighedOn);
  return { ...steadyAt(weight), direction: 'grow', ...budget };
}

export interface GoalRequest extends Pick<PetFile, 'pet' | 'plans' | 'weights'> {
  scored: Scored;
  weight: Weight;
  today: Day;
  goalKg?: number | null;
  ratePct?: number | null;
}

/** Whether the pet has lost 5% since it was first put on a diet. */
function hasDieted({ plans, weights, weight }: GoalRequest) {
  const diet = plans.find(({ direction }) => direction === 'lose');
  return weights.some(
    ({ id, at, kg }) =>
      diet && (id === diet.weightId || at >= diet.startsAt) && weight.kg <= kg * 0.95,
  );
}

/** A pause fed nothing, and what a vet gave for an illness says little of a healthy pet's needs. */
const budgetToBuildOn = ({ plans }: GoalRequest) =>
  plans.findLast(
    (plan) => plan.status !== 'paused' && (plan.direction !== 'maintain' || !isVetsFigure(plan)),
  );

export function holdingBudget(request: GoalRequest, goalKg: number) {
  const last = budgetToBuildOn(request);
  if (last?.working.method === 'lastBudget') return steppedBudget(last.dailyKcal, 1, goalKg);
  return last?.direction === 'lose' && hasDieted(request)
    ? steppedBudget(last.dailyKcal, AFTER_DIET, goalKg)
    : maintenanceBudget(request.pet, goalKg);
}

/** A new goal takes away no food that the scale has shown the pet to need. */
function courseBudget(request: GoalRequest, direction: Direction, goalKg: number) {
  const { pet, weight } = request;
  const formula =
    direction === 'lose' ? lossBudget(pet, goalKg) : gainBudget(pet, weight.kg, goalKg);
  const last = budgetToBuildOn(request);
  const wasRaised =
    last?.direction === direction && isAdjusted(last) && last.dailyKcal > formula.dailyKcal;
  return wasRaised ? adjustedBudget(last.dailyKcal, 1, goalKg) : formula;
}

const NEVER = { over: 'gain', ideal: null, under: 'lose' } as const;

/** A diet cuts a third of the food, so a wobble of the scale must not start one. */
function courseTo(goalKg: number, request: GoalRequest) {
  const { scored, weight } = request;
  const direction = directionTo(goalKg, weight.kg);
  const isWobble = isNear(goalKg, weight.kg) && budgetToBuildOn(request)?.direction !== direction;
  return isWobble || direction === NEVER[bandOf(scored.score)] ? 'maintain' : direction;
}

/** A plan towards a goal. A goal or rate outside what is safe is brought to the nearest that is. */
export function goalTerms(request: GoalRequest): PlanTerms {
  const { pet, scored, weight, today } = request;
  const wantedKg = roundTo(request.goalKg ?? defaultGoalKg(scored), GOAL_STEP_KG);
  const goalKg = clamp(wantedKg, goalLimitsKg(scored, weight.kg));
  const direction = courseTo(goalKg, request);
  const aim = { ...steadyAt(weight), goalWeightKg: goalKg };
  if (direction === 'maintain') return { ...aim, ...holdingBudget(request, goalKg) };

  const weeklyRatePct = safeRatePct(pet.species, direction, request.ratePct);
  return {
    ...aim,
    direction,
    weeklyRatePct,
    goalDate: goalDateFrom(today, weight.kg, goalKg, weeklyRatePct),
    ...courseBudget(request, direction, goalKg),
  };
}

export const reaches = ({ direction, goalWeightKg }: Plan, { kg }: Weight) =>
  goalWeightKg !== null && direction !== 'maintain' && directionTo(goalWeightKg, kg) !== direction;

/** The maintenance plan that follows a loss or gain. */
export const reachedTerms = (
  pet: PetDetails,
  course: Plan,
  goalKg: number,
  weight: Weight,
): PlanTerms => ({
  ...steadyAt(weight),
  status: 'reached',
  goalWeightKg: goalKg,
  ...(course.direction === 'lose'
    ? steppedBudget(course.dailyKcal, AFTER_DIET, goalKg)
    : maintenanceBudget(pet, goalKg)),
});
