// What a plan does by itself when a weigh-in or the pet's details change.
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { within } from '../model/limits';
import type { Assessment } from '../model/pet';
import type { Plan } from '../model/plan';
import { differsBy, weightBehind, withoutSpikes } from '../weights/checks';
import { currentVetsFigure, isVetsFigure } from './budget';
import { isHeld, standingVersions, WORTH_REPLANNING } from './course';
import { goalLimitsKg, isNear, type Scored } from './goal';
import { GROWN_WEIGHT_WITHIN_DAYS, isGrowing } from './growth';
import { needsVet } from './health';
import { pausedTerms } from './holds';
import { grownUpVersion, keepingVetsFigure } from './planHistory';
import {
  estimateTerms,
  goalTerms,
  openTerms,
  reachedTerms,
  reaches,
  type PlanTerms,
} from './planTerms';
import { adultScore } from './standing';

export interface Revision {
  reason: Plan['reason'];
  terms: PlanTerms;
}

/** The newest assessment with its weight put right, if the weigh-in behind it has changed. */
export function correctedAssessment({ assessments, weights }: PetFile): Assessment | null {
  const latest = assessments.at(-1);
  const weight = latest && weightBehind(weights, latest.weightId, latest.createdAt);
  return weight && weight.kg !== latest.weightKg ? { ...latest, weightKg: weight.kg } : null;
}

interface Review {
  file: PetFile;
  today: Day;
  timeZone: string;
  /** The newest assessment's weight before this write. */
  scoredKgBefore: number | undefined;
}

/** Food that was added because weight was falling must not go as the formula follows it down. */
const isStillRaised = ({ weights }: PetFile, current: Plan, formula: PlanTerms) =>
  current.dailyKcal > formula.dailyKcal &&
  differsBy(formula.startWeightKg, current.startWeightKg) < 0.25 &&
  weights.some(({ id }) => id === current.review?.weightId);

/** A plan with no goal follows the newest weight. */
function reviewOpenPlan({ file, today, timeZone }: Review, weight: WeightEntry): Revision | null {
  const { pet, plans } = file;
  const current = plans.at(-1);
  const growing = isGrowing(pet, today);
  if (!growing && current?.direction === 'grow') {
    const isRecent = daysBetween(weight.at, today) <= GROWN_WEIGHT_WITHIN_DAYS;
    const terms = isRecent ? estimateTerms(pet, weight) : grownUpVersion(file, today, timeZone);
    return terms && { reason: 'grownUp', terms };
  }
  const terms = openTerms(file, weight, today);
  const isSame =
    current?.goalWeightKg === null &&
    current.direction === terms.direction &&
    (current.dailyKcal === terms.dailyKcal || isStillRaised(file, current, terms));
  return isSame ? null : { reason: growing ? 'growth' : 'estimate', terms };
}

function restsOnWrongWeight({ file, scoredKgBefore }: Review, course: Plan, scored: Scored) {
  if (scoredKgBefore && differsBy(scored.weightKg, scoredKgBefore) > WORTH_REPLANNING) return true;
  const start = weightBehind(file.weights, course.weightId, course.startsAt);
  const tolerance = start === file.weights.at(-1) ? 0 : WORTH_REPLANNING;
  return start !== undefined && differsBy(start.kg, course.startWeightKg) > tolerance;
}

const STEPS: Plan['reason'][] = ['adjustment', 'drift', 'tooFast'];

/** A plan with a goal stands until the goal is reached or a weight behind it proves wrong. */
function reviewGoalPlan(review: Review, weight: WeightEntry, scored: Scored): Revision | null {
  const { file, today } = review;
  const scoredAt = file.assessments.at(-1)?.createdAt ?? '';
  const standing = standingVersions(file.plans);
  const sinceScore = standing.filter((plan) => plan.goalWeightKg && plan.startsAt >= scoredAt);
  const latest = sinceScore.at(-1);
  const active = sinceScore.filter(({ status }) => status === 'active');
  // The version that set the goal, and the newest to have stepped its budget since.
  const aim = active.findLast(({ reason }) => !STEPS.includes(reason));
  const pursuit = active.at(-1);
  const request = { ...file, scored, weight, today };
  if (!latest || !pursuit || !aim?.goalWeightKg) {
    return { reason: 'assessment', terms: goalTerms(request) };
  }

  if (restsOnWrongWeight(review, aim, scored)) {
    const chosenKg = sinceScore.findLast(({ reason }) => reason === 'goal')?.goalWeightKg;
    const terms = goalTerms({
      ...request,
      // Versions made from the mistyped weight are no budget to build on.
      plans: file.plans.filter(({ version }) => version < aim.version),
      goalKg: chosenKg && within(chosenKg, goalLimitsKg(scored, weight.kg)) ? chosenKg : null,
      ratePct: aim.weeklyRatePct,
    });
    return { reason: 'correction', terms };
  }

  // Judged afresh each time, so that correcting, moving or deleting a weigh-in undoes its effect.
  const wasReached = latest.status === 'reached';
  const isReached =
    (wasReached || reaches(aim, weight) || isNear(aim.goalWeightKg, weight.kg)) &&
    withoutSpikes(file.weights).some((other) => other.at >= aim.startsAt && reaches(aim, other));
  if (isReached && !wasReached) {
    return {
      reason: 'goalReached',
      terms: reachedTerms(file.pet, pursuit, aim.goalWeightKg, weight),
    };
  }
  const inForce = isReached ? latest : pursuit;
  return inForce === standing.at(-1) ? null : { reason: 'correction', terms: inForce };
}

/** What an adult in good health may be fed, by formula or to slim on a vet's word, stops here. */
function reviewHealth({ file, today }: Review): Revision | null {
  const current = file.plans.at(-1);
  const isVets = current !== undefined && isVetsFigure(current);
  const weight =
    file.weights.at(-1) ?? (current && { id: current.weightId, kg: current.startWeightKg });
  if (!weight || !(needsVet(file) || (isVets && isGrowing(file.pet, today)))) return null;
  const terms =
    isVets && current.direction !== 'lose'
      ? keepingVetsFigure(estimateTerms(file.pet, weight), current)
      : pausedTerms(file, weight);
  return { reason: 'health', terms };
}

/** An import moves no plan, so its weights wait for a weigh-in, a score or a goal to follow them. */
function withoutFreshImports(file: PetFile): PetFile {
  const usedIds = new Set([...file.plans, ...file.assessments].map(({ weightId }) => weightId));
  const last = file.weights.findLastIndex(({ id, importId }) => !importId || usedIds.has(id));
  return { ...file, weights: file.weights.slice(0, last + 1) };
}

export function reviewPlan(whole: Review): Revision | null {
  if (isHeld(whole.file)) return null;
  const review = { ...whole, file: withoutFreshImports(whole.file) };
  const { file, today, timeZone } = review;
  const [hold, weight] = [reviewHealth(whole), file.weights.at(-1)];
  if (hold || !weight) return hold;
  const scored = isGrowing(file.pet, today) ? null : adultScore(file, timeZone);
  if (scored) return reviewGoalPlan(review, weight, scored);
  return currentVetsFigure(file.plans) ? null : reviewOpenPlan(review, weight);
}
