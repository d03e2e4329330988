// A loss of over 2% a week that has lasted, and the offer of 10% more that goes with it.
import { adjustedBudget, isVetsFigure, steppedBudget } from '../coaching/budget';
import { safeRates } from '../coaching/pace';
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { roundTo } from '../numbers';
import { errorOf, fitOf, weeklyChangePct } from '../scale/fit';
import { lastWeeks, spansWeeks, type Series } from '../scale/series';
import { newestLogged, watchedSeries } from './watched';

const MOST_WEEKLY_LOSS_PCT = 2;
const SUSTAINED_WEEKS = [8, 6, 4, 3, 2];
/** In standard errors: how sure it must be that the loss is over the limit, and no usual diet's. */
const SURE = { overLimit: 0.2, overPlan: 3.2, overPlanWithinThreeWeeks: 4.2 };
const WITHOUT_ONE_PCT = 1.5;
const MORE = 1.1;
/** How long more food is given to work before still more is offered. */
const TRIAL_DAYS = 13;

export interface RapidLoss {
  /** Negative. */
  weeklyChangePct: number;
  since: Instant;
  weighIn: WeightEntry;
}

/** Whether most of it is still there without the first reading, and without the last. */
const restsOnNoOneReading = (series: Series) =>
  [series.readings.slice(1), series.readings.slice(0, -1)]
    .flatMap((readings) => fitOf({ ...series, readings }) ?? [])
    .every((fit) => -weeklyChangePct(fit) > WITHOUT_ONE_PCT);

function rapidFit(series: Series | null, usualPct: number) {
  const fit = fitOf(series);
  if (!series || !fit) return [];
  const overPlan = spansWeeks(3, fit.first, fit.last)
    ? SURE.overPlan
    : SURE.overPlanWithinThreeWeeks;
  const leastPct = Math.max(
    MOST_WEEKLY_LOSS_PCT + SURE.overLimit * errorOf(fit),
    usualPct + overPlan * errorOf(fit),
  );
  return -weeklyChangePct(fit) > leastPct && restsOnNoOneReading(series) ? fit : [];
}

export function rapidLoss(file: PetFile, weighIn = newestLogged(file)): RapidLoss | null {
  const { species, conditions, lossExplainedAt } = file.pet;
  // A nursing mother is meant to lose what she put on.
  if (!weighIn || conditions.includes('nursing')) return null;
  const series = watchedSeries(file, weighIn, lossExplainedAt ?? undefined);
  const { usual } = safeRates(species, 'lose');
  const [fit] = SUSTAINED_WEEKS.flatMap((weeks) => rapidFit(lastWeeks(weeks, series), usual));
  if (!fit) return null;
  return { weeklyChangePct: roundTo(weeklyChangePct(fit), 0.01), since: fit.first.at, weighIn };
}

export function moreFoodOffer(file: PetFile, loss = rapidLoss(file)) {
  const plan = file.plans.at(-1);
  if (!loss || !plan || plan.status === 'paused' || isVetsFigure(plan)) return null;
  const { weighIn, weeklyChangePct } = loss;
  const lastTaken = file.plans.findLast(({ reason }) => reason === 'tooFast');
  if (lastTaken && daysBetween(lastTaken.startsAt, weighIn.at) < TRIAL_DAYS) return null;
  const step = plan.weeklyRatePct ? adjustedBudget : steppedBudget;
  return {
    ...step(plan.dailyKcal, MORE, plan.goalWeightKg ?? weighIn.kg),
    review: { weightId: weighIn.id, weeklyChangePct },
  };
}

/** Whether more food has had its time to work during this loss. */
export const outlastsRaise = ({ plans }: PetFile, { since, weighIn }: RapidLoss) =>
  plans.some(
    ({ review, working, startsAt }) =>
      review &&
      working.factor > 1 &&
      startsAt >= since &&
      daysBetween(startsAt, weighIn.at) >= TRIAL_DAYS,
  );
