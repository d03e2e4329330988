// How a pet is doing, in a sentence or two.
import type { Forecast } from '@core/coaching/forecast';
import type { Outlook } from '@core/coaching/outlook';
import { safeRates } from '@core/coaching/pace';
import { dayOf, daysBetween } from '@core/days';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import type { Plan } from '@core/model/plan';
import { describeChangeRate, describePace } from './describePlan';
import * as format from './format';
import { t } from './i18n';

const LATE_DAYS = 30;

function describeArrival({ goalDate }: Plan, { arrivesAt }: Forecast, timeZone: string) {
  if (!arrivesAt || !goalDate) return t('outlook.farOff');
  const month = format.month(dayOf(arrivesAt, timeZone));
  return t(
    daysBetween(goalDate, arrivesAt) > LATE_DAYS ? 'outlook.arrivesLate' : 'outlook.arrives',
    { month },
  );
}

export function describeOutlook(
  { pet, plans }: PetFile,
  outlook: Outlook,
  unit: WeightUnit,
  timeZone: string,
) {
  if (outlook.state === 'growing') {
    const inWords = outlook.weeklyKg < 0.3 ? format.weight : format.roughWeight;
    return t('outlook.growing', { name: pet.name, weight: inWords(outlook.weeklyKg, unit) });
  }
  if (!('forecast' in outlook)) return t(`outlook.${outlook.state}`, pet);

  const { state, weeklyChangePct, forecast } = outlook;
  const plan = plans.at(-1);
  if (!plan) return null;
  const direction = plan.direction === 'gain' ? 'gain' : 'lose';
  if (state !== 'onPace') {
    return `${describePace(pet, plan, weeklyChangePct)} ${t(`outlook.advice.${state}.${direction}`)}`;
  }
  const healthy = t('outlook.healthy', {
    pace: describeChangeRate(pet, weeklyChangePct),
    from: format.percent((plan.weeklyRatePct ?? 0) / 2),
    to: format.percent(safeRates(pet.species, direction).max),
  });
  return [healthy, forecast && describeArrival(plan, forecast, timeZone)].filter(Boolean).join(' ');
}
