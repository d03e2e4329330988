// A pet that is meant to hold its weight and has left it, and the ways back.
import { bandOf } from '../coaching/bodyCondition';
import { isVetsFigure, steppedBudget, type Budget } from '../coaching/budget';
import { directionTo, isNear, ownBandKg } from '../coaching/goal';
import { goalTerms, type GoalRequest, type PlanTerms } from '../coaching/planTerms';
import { daysBetween } from '../days';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { mean } from '../numbers';
import { lastWeeks, type Reading } from '../scale/series';
import { differsBy } from '../weights/checks';
import { TREND_WINDOW } from '../weights/trend';
import { newestLogged, watchedSeries } from './watched';

const DRIFT_PCT = 3;
/** Fewer readings than this mostly measure the scale. */
const LEAST_READINGS = 2;
/** In standard errors. */
const SURE = 3.5;
const RECENT_WEEKS = 8;
const TRIAL_DAYS = 27;
const HEADING_BACK = 0.005;
/** Too much for 10% less to take off. */
const NEEDS_A_DIET = 0.08;

export interface Drift {
  way: 'above' | 'below';
  trendKg: number;
  goalKg: number;
}

/** A step is given four weeks to work, and as long as it likes once it has begun to. */
function isStepWorking({ reason, startsAt }: Plan, goalKg: number, readings: Reading[]) {
  if (reason !== 'drift') return false;
  const offBy = (some: Reading[]) => differsBy(mean(some.slice(-3).map(({ kg }) => kg)), goalKg);
  const [then, now] = [readings.filter(({ at }) => at <= startsAt), readings.slice(-3)];
  const isSameSide = (then.at(-1)?.kg ?? goalKg) > goalKg === (now.at(-1)?.kg ?? goalKg) > goalKg;
  return (
    daysBetween(startsAt, now.at(-1)?.at ?? startsAt) < TRIAL_DAYS ||
    (isSameSide && offBy(now) < offBy(then) - HEADING_BACK)
  );
}

/** The trend's readings, or the last two alone if both are far above the goal. */
function tellingKgs(readings: Reading[], goalKg: number) {
  const kgs = readings.slice(-TREND_WINDOW).map(({ kg }) => kg);
  const newest = kgs.slice(-LEAST_READINGS);
  return newest.every((kg) => kg > goalKg && differsBy(kg, goalKg) > NEEDS_A_DIET) ? newest : kgs;
}

/** With no diet behind it, an ideal score makes one reading the goal, as unsure as any other. */
function isOneReading(goalKg: number, { plans, assessments }: PetFile) {
  const wasReached = plans.some(
    ({ status, goalWeightKg }) => status === 'reached' && isNear(goalWeightKg ?? 0, goalKg),
  );
  return !wasReached && directionTo(goalKg, assessments.at(-1)?.weightKg ?? 0) === 'maintain';
}

/** A thin pet's goal is the least that is healthy, and filling out beyond it is no fault. */
function isFillingOut(trendKg: number, { assessments }: PetFile) {
  const check = assessments.at(-1);
  const lastOffIdeal = assessments
    .map(({ score }) => bandOf(score))
    .findLast((band) => band !== 'ideal');
  return check !== undefined && lastOffIdeal === 'under' && trendKg <= ownBandKg(check).max;
}

export function driftOf(file: PetFile): Drift | null {
  const [plan, weighIn] = [file.plans.at(-1), newestLogged(file)];
  if (!weighIn || !plan?.goalWeightKg || plan.direction !== 'maintain') return null;
  const goalKg = plan.goalWeightKg;
  const series = watchedSeries(file, weighIn);
  const { readings, noiseVariance } = series;
  const recent = (lastWeeks(RECENT_WEEKS, series) ?? series).readings;
  // Readings from the diet before would look like regain.
  const kgs = tellingKgs(
    recent.filter(({ at }) => at > plan.startsAt),
    goalKg,
  );
  if (kgs.length < LEAST_READINGS || isStepWorking(plan, goalKg, readings)) return null;

  const error = Math.sqrt(noiseVariance * (1 / kgs.length + Number(isOneReading(goalKg, file))));
  const trendKg = mean(kgs);
  if (100 * differsBy(trendKg, goalKg) < Math.max(DRIFT_PCT, SURE * error)) return null;
  if (trendKg > goalKg && isFillingOut(trendKg, file)) return null;
  return { way: trendKg > goalKg ? 'above' : 'below', trendKg, goalKg };
}

/** 10% less or more. */
export function driftOffer(file: PetFile, drift = driftOf(file)): Budget | null {
  const plan = file.plans.at(-1);
  if (!drift || !plan || isVetsFigure(plan)) return null;
  const budget = steppedBudget(plan.dailyKcal, drift.way === 'above' ? 0.9 : 1.1, drift.goalKg);
  return budget.dailyKcal === plan.dailyKcal ? null : budget;
}

export function courseBackToGoal(request: GoalRequest, { trendKg }: Drift): PlanTerms | null {
  const plan = request.plans.at(-1);
  if (plan?.direction !== 'maintain' || !plan.goalWeightKg || isVetsFigure(plan)) return null;
  const terms = goalTerms({ ...request, goalKg: plan.goalWeightKg });
  const hasStrayed =
    differsBy(Math.min(request.weight.kg, trendKg), plan.goalWeightKg) > NEEDS_A_DIET;
  const isLess = terms.direction === 'lose' && terms.dailyKcal < plan.dailyKcal;
  return hasStrayed && isLess ? terms : null;
}
