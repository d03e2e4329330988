// A loss of over 2% a week that has lasted, and the offer of 10% more that goes with it.
import { daysBetween } from '../days';
import type { PetFile } from '../model/ledger';
import { roundTo } from '../numbers';
import { withoutSpikes } from '../weights/checks';
import { adjustedBudget, isVetsFigure, steppedBudget } from './budget';
import { weeklyChangePct } from './weeklyChange';

const MOST_WEEKLY_LOSS_PCT = 2;
const MORE = 1.1;

export function slowerLossTerms({ plans, weights }: PetFile) {
  const [plan, weight] = [plans.at(-1), weights.at(-1)];
  if (!plan || !weight || plan.status === 'paused' || isVetsFigure(plan)) return null;
  const recent = withoutSpikes(weights.filter(({ at }) => daysBetween(at, weight.at) <= 28));
  const changePct = recent.length > 2 ? weeklyChangePct(recent, []) : null;
  if (changePct === null || -changePct <= MOST_WEEKLY_LOSS_PCT) return null;
  const step = plan.weeklyRatePct ? adjustedBudget : steppedBudget;
  return {
    ...step(plan.dailyKcal, MORE, plan.goalWeightKg ?? weight.kg),
    review: { weightId: weight.id, weeklyChangePct: roundTo(changePct, 0.01) },
  };
}
