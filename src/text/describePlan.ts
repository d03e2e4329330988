// A plan in words: its goal, and why it changed.
import { directionTo } from '@core/coaching/goal';
import { isGrowthSlowing, versionBefore } from '@core/coaching/planHistory';
import type { PlanTerms } from '@core/coaching/planTerms';
import { daysBetween } from '@core/days';
import { feedingGuide, fillsTheRest } from '@core/feeding/guide';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import type { Pet } from '@core/model/pet';
import type { Plan } from '@core/model/plan';
import { roundTo } from '@core/numbers';
import * as format from './format';
import { t } from './i18n';

export const describeBudget = (plan: Plan) =>
  plan.status === 'paused' ? format.number(null) : format.kcal(plan.dailyKcal);

/** A goal that is the pet's weight to 0.1 kg is given as that, or in pounds it would look like another. */
export function describeGoal({ goalWeightKg, startWeightKg }: PlanTerms, unit: WeightUnit) {
  return goalWeightKg === null || directionTo(goalWeightKg, startWeightKg) === 'maintain'
    ? format.weight(startWeightKg, unit)
    : format.roughWeight(goalWeightKg, unit);
}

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
  return t(`versions.aim.${isAsAimed ? 'same' : direction}`, {
    pace: describeChangeRate(pet, weeklyChangePct),
    rate: format.percent(plan.weeklyRatePct ?? 0),
  });
}

export function describeReason(pet: Pet, plan: Plan, unit: WeightUnit) {
  if (plan.reason === 'adjustment')
    return describePace(pet, plan, plan.review?.weeklyChangePct ?? 0);
  const weight = format.weight(plan.startWeightKg, unit);
  const goal = describeGoal(plan, unit);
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
