// What a plan does by itself when a weigh-in or the pet's details change.
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { within } from '../model/limits';
import type { Assessment } from '../model/pet';
import type { Plan } from '../model/plan';
import { goalLimitsKg, type Scored } from './goal';
import { isGrowing } from './growth';
import { grownUpVersion } from './planHistory';
import { estimateTerms, goalTerms, growthTerms, reachedTerms, type PlanTerms } from './planTerms';
import { adultScore } from './standing';

export interface Revision {
  reason: Plan['reason'];
  terms: PlanTerms;
}

/** The weigh-in with this id or, once that is deleted, the one nearest to `at`. */
function weightBehind(weights: WeightEntry[], weightId: string, at: Instant) {
  const distance = (weight: WeightEntry) => Math.abs(daysBetween(weight.at, at));
  return (
    weights.find(({ id }) => id === weightId) ??
    [...weights].sort((a, b) => distance(a) - distance(b))[0]
  );
}

/** The newest assessment with its weight put right, if the weigh-in behind it has changed. */
export function correctedAssessment({ assessments, weights }: PetFile): Assessment | null {
  const latest = assessments.at(-1);
  const weight = latest && weightBehind(weights, latest.weightId, latest.createdAt);
  if (!weight || weight.kg === latest.weightKg) return null;
  return { ...latest, weightId: weight.id, weightKg: weight.kg };
}

interface Review {
  file: PetFile;
  today: Day;
  timeZone: string;
  assessmentWasCorrected: boolean;
}

/** A plan with no goal follows the newest weight. */
function reviewOpenPlan({ file, today, timeZone }: Review, weight: WeightEntry): Revision | null {
  const { pet, plans, assessments } = file;
  const current = plans.at(-1);
  const growing = isGrowing(pet, today);
  if (!growing && current?.direction === 'grow') {
    const terms = pet.birthDate
      ? grownUpVersion(file, today, timeZone)
      : estimateTerms(pet, weight);
    return terms && { reason: 'grownUp', terms };
  }
  const terms = growing
    ? growthTerms(pet, weight, assessments.at(-1)?.score ?? null, today)
    : estimateTerms(pet, weight);
  const isSame =
    current?.goalWeightKg === null &&
    current.direction === terms.direction &&
    current.dailyKcal === terms.dailyKcal;
  return isSame ? null : { reason: growing ? 'growth' : 'estimate', terms };
}

/** A plan with a goal is fixed until the goal is reached or a weight behind it proves wrong. */
function reviewGoalPlan(
  { file, today, assessmentWasCorrected }: Review,
  weight: WeightEntry,
  scored: Scored,
): Revision | null {
  const { pet, plans, weights } = file;
  const current = plans.at(-1);
  const request = { pet, scored, weight, today };
  if (!current?.goalWeightKg) {
    return { reason: 'assessment', terms: goalTerms({ ...request, plans }) };
  }

  const reached = (plan: Plan): Revision | null => {
    const terms = weight.at >= plan.startsAt ? reachedTerms(pet, plan, weight) : null;
    return terms && { reason: 'goalReached', terms };
  };
  const startKg = weightBehind(weights, current.weightId, current.startsAt)?.kg;
  if (startKg === current.startWeightKg && !assessmentWasCorrected) return reached(current);

  const unfinished = plans.findLast(({ status }) => status === 'active');
  if (current.status === 'reached' && unfinished && !assessmentWasCorrected) {
    const stillReached = weights.some(
      (other) => other.at >= unfinished.startsAt && reachedTerms(pet, unfinished, other),
    );
    if (!stillReached) return { reason: 'correction', terms: unfinished };
    const again = reached(unfinished);
    return again?.terms.goalWeightKg === current.goalWeightKg ? null : again;
  }

  const keepsGoal =
    (!assessmentWasCorrected || current.reason === 'goal') &&
    within(current.goalWeightKg, goalLimitsKg(scored, weight.kg));
  const terms = goalTerms({
    ...request,
    // A diet that began from a mistyped weight is no budget to build on.
    plans: current.direction === 'maintain' ? plans : [],
    goalKg: keepsGoal ? current.goalWeightKg : null,
    ratePct: current.weeklyRatePct,
  });
  return { reason: 'correction', terms };
}

export function reviewPlan(review: Review): Revision | null {
  const { file, today, timeZone } = review;
  const weight = file.weights.at(-1);
  if (!weight) return null;
  const scored = isGrowing(file.pet, today) ? null : adultScore(file, timeZone);
  return scored ? reviewGoalPlan(review, weight, scored) : reviewOpenPlan(review, weight);
}
