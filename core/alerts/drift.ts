// A pet that is meant to hold its weight and has left it, and the ways back.
import { isVetsFigure, steppedBudget, type Budget } from '../coaching/budget';
import { goalTerms, type GoalRequest, type PlanTerms } from '../coaching/planTerms';
import type { PetFile } from '../model/ledger';
import { mean } from '../numbers';
import { differsBy } from '../weights/checks';
import { TREND_WINDOW } from '../weights/trend';
import { newestLogged, watchedSeries } from './watched';

const DRIFT_PCT = 3;
/** Fewer readings than this mostly measure the scale. */
const LEAST_READINGS = 2;
/** In standard errors. */
const SURE = 3.5;
/** Too much for 10% less to take off. */
const NEEDS_A_DIET = 0.08;

export interface Drift {
  way: 'above' | 'below';
  trendKg: number;
  goalKg: number;
}

export function driftOf(file: PetFile): Drift | null {
  const [plan, weighIn] = [file.plans.at(-1), newestLogged(file)];
  if (!weighIn || !plan?.goalWeightKg || plan.direction !== 'maintain') return null;
  const goalKg = plan.goalWeightKg;
  const { readings, noiseVariance } = watchedSeries(file, weighIn);
  // Readings from the diet before would look like regain.
  const kgs = readings.slice(-TREND_WINDOW).flatMap(({ at, kg }) => (at > plan.startsAt ? kg : []));
  if (kgs.length < LEAST_READINGS) return null;
  const trendKg = mean(kgs);
  const leastPct = Math.max(DRIFT_PCT, SURE * Math.sqrt(noiseVariance / kgs.length));
  if (100 * differsBy(trendKg, goalKg) < leastPct) return null;
  return { way: trendKg > goalKg ? 'above' : 'below', trendKg, goalKg };
}

/** 10% less or more. */
export function driftOffer(file: PetFile, drift = driftOf(file)): Budget | null {
  const plan = file.plans.at(-1);
  if (!drift || !plan || isVetsFigure(plan)) return null;
  const budget = steppedBudget(plan.dailyKcal, drift.way === 'above' ? 0.9 : 1.1, drift.goalKg);
  return budget.dailyKcal === plan.dailyKcal ? null : budget;
}

export function courseBackToGoal(request: GoalRequest): PlanTerms | null {
  const plan = request.plans.at(-1);
  if (plan?.direction !== 'maintain' || !plan.goalWeightKg || isVetsFigure(plan)) return null;
  const terms = goalTerms({ ...request, goalKg: plan.goalWeightKg });
  const hasStrayed = differsBy(request.weight.kg, plan.goalWeightKg) > NEEDS_A_DIET;
  return hasStrayed && terms.direction === 'lose' ? terms : null;
}
