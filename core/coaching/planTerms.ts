// The terms of each kind of plan: what it aims for and what it feeds.
import { addDays } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';
import { clamp } from '../model/limits';
import type { PetDetails } from '../model/pet';
import type { Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { gainBudget, lossBudget, maintenanceBudget, steppedBudget } from './budget';
import { defaultGoalKg, directionTo, GOAL_STEP_KG, goalLimitsKg, type Scored } from './goal';
import { growthBudget } from './growth';
import { safeRatePct, weeksToGoal } from './pace';

export type PlanTerms = Omit<
  Plan,
  'id' | 'petId' | 'version' | 'reason' | 'writeId' | 'startsAt' | 'gramsPerDay'
>;

type Weight = Pick<WeightEntry, 'id' | 'kg'>;

/** After a diet the maintenance formula would be a jump of half, and about half of pets regain. */
const AFTER_DIET = 1.1;

const steadyAt = (weight: Weight) =>
  ({
    weightId: weight.id,
    startWeightKg: weight.kg,
    goalWeightKg: null,
    direction: 'maintain',
    weeklyRatePct: null,
    goalDate: null,
    status: 'active',
  }) as const;

/** The calculator's figure, for an adult that has not been assessed. */
export const estimateTerms = (pet: PetDetails, weight: Weight): PlanTerms => ({
  ...steadyAt(weight),
  ...maintenanceBudget(pet, weight.kg),
});

export const growthTerms = (
  pet: PetDetails,
  weight: Weight,
  score: number | null,
  today: Day,
): PlanTerms => ({
  ...steadyAt(weight),
  direction: 'grow',
  ...growthBudget(pet, weight.kg, score, today),
});

export interface GoalRequest {
  pet: PetDetails;
  scored: Scored;
  weight: Weight;
  today: Day;
  /** The versions so far. */
  plans: Plan[];
  goalKg?: number | null;
  ratePct?: number | null;
}

/** Where the newest plan's loss or gain began, whatever has moved its goal since. */
export const courseStartKg = (plans: Plan[]) =>
  plans.findLast(
    ({ reason, direction }, index) =>
      reason === 'correction' || plans[index - 1]?.direction !== direction,
  )?.startWeightKg;

function holdingBudget({ pet, weight, plans }: GoalRequest, goalKg: number) {
  const last = plans.at(-1);
  if (last?.working.method === 'lastBudget') return steppedBudget(last.dailyKcal, 1, goalKg);
  const hasDieted = last?.direction === 'lose' && weight.kg <= (courseStartKg(plans) ?? 0) * 0.95;
  return hasDieted
    ? steppedBudget(last.dailyKcal, AFTER_DIET, goalKg)
    : maintenanceBudget(pet, goalKg);
}

/** A plan towards a goal. A goal or rate outside what is safe is brought to the nearest that is. */
export function goalTerms(request: GoalRequest): PlanTerms {
  const { pet, scored, weight, today } = request;
  const wantedKg = roundTo(request.goalKg ?? defaultGoalKg(scored), GOAL_STEP_KG);
  const goalKg = clamp(wantedKg, goalLimitsKg(scored, weight.kg));
  const direction = directionTo(goalKg, weight.kg);
  const aim = { ...steadyAt(weight), goalWeightKg: goalKg };
  if (direction === 'maintain') return { ...aim, ...holdingBudget(request, goalKg) };

  const weeklyRatePct = safeRatePct(pet.species, direction, request.ratePct);
  return {
    ...aim,
    direction,
    weeklyRatePct,
    goalDate: addDays(today, 7 * weeksToGoal(weight.kg, goalKg, weeklyRatePct)),
    ...(direction === 'lose' ? lossBudget(pet, goalKg) : gainBudget(pet, weight.kg, goalKg)),
  };
}

/** The maintenance plan that follows `plan`, if this weight has reached its goal. */
export function reachedTerms(pet: PetDetails, plan: Plan, weight: Weight): PlanTerms | null {
  const { direction, goalWeightKg: goalKg } = plan;
  if (goalKg === null || direction === 'maintain') return null;
  if (directionTo(goalKg, weight.kg) === direction) return null;

  const reached = { ...steadyAt(weight), status: 'reached' } as const;
  // So far past the goal, the old plan describes another animal: one of the weights was mistyped.
  if (Math.abs(weight.kg / goalKg - 1) > 0.25) {
    const holdKg = roundTo(weight.kg, GOAL_STEP_KG);
    return { ...reached, goalWeightKg: holdKg, ...maintenanceBudget(pet, holdKg) };
  }
  const budget =
    direction === 'lose'
      ? steppedBudget(plan.dailyKcal, AFTER_DIET, goalKg)
      : maintenanceBudget(pet, goalKg);
  return { ...reached, goalWeightKg: goalKg, ...budget };
}
