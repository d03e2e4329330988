// How a pet is doing, in a sentence or two.
import type { Forecast } from '@core/coaching/forecast';
import type { Verdict } from '@core/coaching/measuredPace';
import type { Outlook } from '@core/coaching/outlook';
import { safeRates } from '@core/coaching/pace';
import { hasOutgrownGain } from '@core/coaching/standing';
import { dayOf, daysBetween } from '@core/days';
import type { Instant } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import type { Plan } from '@core/model/plan';
import { HALF_YEAR_DAYS } from '@core/scale/series';
import { describeChangeRate, describePace } from './describePlan';
import * as format from './format';
import { t } from './i18n';

const LATE_DAYS = 30;

function describeArrival(
  { goalDate }: Plan,
  { arrivesAt }: Forecast,
  weighedAt: Instant,
  timeZone: string,
) {
  if (!goalDate) return null;
  // At half the planned pace, a nearer goal is still within a year, whatever an old stall suggests.
  if (!arrivesAt) return daysBetween(weighedAt, goalDate) > HALF_YEAR_DAYS && t('outlook.farOff');
  const month = format.month(dayOf(arrivesAt, timeZone));
  return t(
    daysBetween(goalDate, arrivesAt) > LATE_DAYS ? 'outlook.arrivesLate' : 'outlook.arrives',
    { month },
  );
}

export function describeOutlook(
  file: PetFile,
  outlook: Outlook,
  unit: WeightUnit,
  timeZone: string,
) {
  const { pet, plans, weights } = file;
  if (outlook.state === 'growing') {
    const inWords = outlook.weeklyKg < 0.3 ? format.weight : format.roughWeight;
    return t('outlook.growing', { name: pet.name, weight: inWords(outlook.weeklyKg, unit) });
  }
  const plan = plans.at(-1);
  const direction = plan?.direction === 'gain' ? 'gain' : 'lose';
  const adviceOn = (verdict: Verdict) =>
    verdict === 'slow' && plan && hasOutgrownGain(file, plan)
      ? t('outlook.advice.outgrown')
      : t(`outlook.advice.${verdict}.${direction}`);
  if (outlook.state === 'stalled') {
    const date = format.dayAndMonth(dayOf(outlook.since, timeZone));
    return `${t('outlook.stalled', { name: pet.name, date })} ${adviceOn('slow')}`;
  }
  if (!('forecast' in outlook)) return t(`outlook.${outlook.state}`, pet);

  const { state, weeklyChangePct, forecast } = outlook;
  if (!plan) return null;
  if (state !== 'onPace') {
    return `${describePace(pet, plan, weeklyChangePct)} ${adviceOn(state)}`;
  }
  const healthy = t('outlook.healthy', {
    pace: describeChangeRate(pet, weeklyChangePct),
    from: format.percent((plan.weeklyRatePct ?? 0) / 2),
    to: format.percent(safeRates(pet.species, direction).max),
  });
  const weighedAt = weights.at(-1)?.at ?? plan.startsAt;
  return [healthy, forecast && describeArrival(plan, forecast, weighedAt, timeZone)]
    .filter(Boolean)
    .join(' ');
}
