// Why a plan changed, in one sentence.
import { isGrowthSlowing, versionBefore } from '@core/coaching/planHistory';
import { daysBetween } from '@core/days';
import { feedingGuide, fillsTheRest } from '@core/feeding/guide';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import type { Pet } from '@core/model/pet';
import type { Plan } from '@core/model/plan';
import { floorTo, roundTo } from '@core/numbers';
import * as format from './format';
import { t } from './i18n';

export const describeBudget = (plan: Plan) =>
  plan.status === 'paused' ? format.number(null) : format.kcal(plan.dailyKcal);

const trendOf = (weeklyChangePct: number) =>
  roundTo(weeklyChangePct, 0.1) === 0 ? 'steady' : weeklyChangePct < 0 ? 'losing' : 'gaining';

export const describeChangeRate = ({ name }: Pet, weeklyChangePct: number) =>
  t(`versions.pace.${trendOf(weeklyChangePct)}`, {
    name,
    rate: format.percent(roundTo(Math.abs(weeklyChangePct), 0.1)),
  });

export function describePace(pet: Pet, plan: Plan, weeklyChangePct: number) {
  const direction = plan.direction === 'lose' ? 'lose' : 'gain';
  const isAsAimed = trendOf(weeklyChangePct) === (direction === 'lose' ? 'losing' : 'gaining');
  // Rounded up, a slow pace could read as the least that is healthy.
  const isSlow = isAsAimed && Math.abs(weeklyChangePct) < (plan.weeklyRatePct ?? 0);
  const shownPct = isSlow
    ? Math.sign(weeklyChangePct) * Math.max(0.1, floorTo(Math.abs(weeklyChangePct), 0.1))
    : weeklyChangePct;
  return t(`versions.aim.${isAsAimed ? 'same' : direction}`, {
    pace: describeChangeRate(pet, shownPct),
    rate: format.percent(plan.weeklyRatePct ?? 0),
  });
}

export function describeReason(pet: Pet, plan: Plan, unit: WeightUnit) {
  if (plan.reason === 'adjustment')
    return describePace(pet, plan, plan.review?.weeklyChangePct ?? 0);
  const weight = format.weight(plan.startWeightKg, unit);
  const goal = format.roughWeight(plan.goalWeightKg ?? plan.startWeightKg, unit);
  return t(`versions.reason.${plan.reason}`, { name: pet.name, weight, goal });
}

/** Null if the day's food is the same, as when a change is smaller than a mark on the cup. */
export function portionChange(file: PetFile, plan: Plan) {
  const [from, to] = [versionBefore(file, plan) ?? plan, plan].map(({ dailyKcal }) => {
    const rations = feedingGuide(dailyKcal, file.foods, file.pet.mealsPerDay)?.rations;
    const ration = rations?.find(({ food }) => fillsTheRest(food));
    return ration && format.portion({ amount: ration.perDay, unit: ration.unit });
  });
  return from === to ? null : { from, to };
}

/**
 * "144 g → 136 g" for the version in force. An earlier one may have been fed with another food,
 * so it is told in kcal. Null if the budget did not change.
 */
function describeChange(file: PetFile, plan: Plan) {
  const before = versionBefore(file, plan);
  if (!before || before.status === 'paused' || before.dailyKcal === plan.dailyKcal) return null;
  // Nobody fed by the estimate that lasted from adding the pet to checking its body.
  if (before.version === 1 && daysBetween(before.startsAt, plan.startsAt) < 1) return null;
  const inKcal = { from: format.kcal(before.dailyKcal), to: format.kcal(plan.dailyKcal) };
  return t(
    'versions.change',
    (plan.version >= file.plans.length && portionChange(file, plan)) || inKcal,
  );
}

export const describeVersion = (file: PetFile, plan: Plan, unit: WeightUnit) =>
  [
    describeReason(file.pet, plan, unit),
    isGrowthSlowing(versionBefore(file, plan), plan) && t('versions.growthSlows'),
    describeChange(file, plan),
  ]
    .filter(Boolean)
    .join(' ');
