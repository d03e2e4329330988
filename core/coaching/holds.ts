// Stepping aside from the worked-out plan, for a pause or a vet's figure, and coming back to it.
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Bounds } from '../model/limits';
import { ceilTo } from '../numbers';
import { differsBy } from '../weights/checks';
import {
  adjustedBudget,
  isAdjusted,
  isVetsFigure,
  maintenanceBudget,
  restingKcal,
  vetBudget,
} from './budget';
import { isOnHold } from './course';
import { isNear } from './goal';
import { isGrowing } from './growth';
import { needsVet } from './health';
import {
  estimateTerms,
  goalTerms,
  holdingBudget,
  openTerms,
  steadyAt,
  type GoalRequest,
  type PlanTerms,
} from './planTerms';
import { adultScore } from './standing';

/** In resting energies. A litter can take several times what its mother needs for herself. */
const VET_FIGURE = { least: 0.6, most: 4, mostNursing: 8 };

/** The newest version with a goal, unless a newer score has overtaken it. */
function lastAim({ plans, assessments }: PetFile) {
  const aim = plans.findLast(({ goalWeightKg }) => goalWeightKg);
  return aim && aim.startsAt >= (assessments.at(-1)?.createdAt ?? '') ? aim : undefined;
}

/** Vets work out a diet from the goal, so the least is by that where it is the lighter. */
export function vetKcalLimits(file: PetFile, { kg }: WeightEntry): Bounds {
  const lighterKg = Math.min(kg, lastAim(file)?.goalWeightKg ?? kg);
  const most = file.pet.conditions.includes('nursing') ? VET_FIGURE.mostNursing : VET_FIGURE.most;
  return {
    min: ceilTo(VET_FIGURE.least * restingKcal(lighterKg), 1),
    max: ceilTo(most * restingKcal(kg), 50),
  };
}

export function pausedTerms(
  { pet, plans }: PetFile,
  weight: Pick<WeightEntry, 'id' | 'kg'>,
): PlanTerms {
  const { dailyKcal, working } = plans.at(-1) ?? estimateTerms(pet, weight);
  return { ...steadyAt(weight), status: 'paused', dailyKcal, working };
}

/** A pet that fell below its goal meanwhile must not come back to a budget made after a diet. */
function holdingTerms(request: GoalRequest, goalKg: number): PlanTerms {
  const { pet, weight } = request;
  const [held, formula] = [holdingBudget(request, goalKg), maintenanceBudget(pet, goalKg)];
  const isUnder = weight.kg < goalKg && !isNear(goalKg, weight.kg);
  const budget = isUnder && formula.dailyKcal > held.dailyKcal ? formula : held;
  return { ...steadyAt(weight), goalWeightKg: goalKg, ...budget };
}

export interface Moment {
  file: PetFile;
  weight: WeightEntry;
  today: Day;
  timeZone: string;
}

/** From today's weight to the same goal, on the budget that the scale had led to. */
export function resumedTerms({ file, weight, today, timeZone }: Moment): PlanTerms {
  const scored = isGrowing(file.pet, today) ? null : adultScore(file, timeZone);
  if (!scored) return openTerms(file, weight, today);

  const aim = lastAim(file);
  const request = { ...file, scored, weight, today };
  const terms = goalTerms({ ...request, goalKg: aim?.goalWeightKg, ratePct: aim?.weeklyRatePct });
  const goalKg = terms.goalWeightKg ?? weight.kg;
  // Resuming starts no diet that was not running.
  if ([terms, aim].some((plan) => plan?.direction === 'maintain')) {
    return holdingTerms(request, aim?.goalWeightKg ?? goalKg);
  }
  const wasAdjusted = aim?.direction === terms.direction && isAdjusted(aim);
  return wasAdjusted ? { ...terms, ...adjustedBudget(aim.dailyKcal, 1, goalKg) } : terms;
}

/** A healthy pet keeps its goal, so that a vet's diet is followed like any other. */
export function vetTerms(moment: Moment, dailyKcal: number): PlanTerms {
  const { file, weight } = moment;
  const current = file.plans.at(-1);
  const aim = current && !isOnHold(current) ? current : resumedTerms(moment);
  return {
    ...(aim.goalWeightKg && !needsVet(file) ? aim : steadyAt(weight)),
    ...vetBudget(dailyKcal, weight.kg),
    review: null,
  };
}

/** Whether the pet has changed since its vet gave the figure that it is fed by. */
export function hasOutlivedVetsFigure(file: PetFile) {
  const { plans, weights } = file;
  const [plan, weight] = [plans.at(-1), weights.at(-1)];
  if (!plan || !weight || !isVetsFigure(plan)) return false;
  const hold = plans.slice(plans.findLastIndex((version) => !isOnHold(version)) + 1);
  const hasRecovered = !needsVet(file) && hold.some(({ reason }) => reason === 'health');
  return (
    hasRecovered ||
    plan.reason === 'goalReached' ||
    (plan.direction === 'maintain' && differsBy(weight.kg, plan.working.basisKg) > 0.1)
  );
}
