// How it is going, as far as the scale can tell. Every tier is told.
import { rapidLoss } from '../alerts/rapidLoss';
import { PACE_STANDS_DAYS } from '../alerts/weightAlerts';
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { errorOf, fitOf } from '../scale/fit';
import { halfYearTo, lastWeeks, seriesOf, spansWeeks, type Series } from '../scale/series';
import { trendKgAt } from '../weights/trend';
import { isVetsFigure } from './budget';
import { runningCourse } from './course';
import { forecastFrom, type Forecast } from './forecast';
import { isNear } from './goal';
import { grownUpOn, isGrowing } from './growth';
import { growthCurveOf } from './growthCurve';
import { isBreeding } from './health';
import { measuredPace, pastBounds, plainVerdict, type CheckUp, type Verdict } from './measuredPace';

export type Outlook =
  | { state: Verdict | 'onPace'; weeklyChangePct: number; forecast: Forecast | null }
  | { state: 'stalled'; since: Instant }
  | { state: 'growing'; weeklyKg: number }
  | { state: 'tooEarly' | 'unconfirmed' | 'outOfDate' | 'steady' | 'notGrowing' };

/** A pace is told once the range of good paces is this many standard errors wide. */
const RANGE_ERRORS = { onPace: 2.5, offPace: 4 };
/** It is told sooner if it is off by this many. */
const EARLY_ERRORS = 1.3;
const STEADY_WEEKS = 4;
const GROWTH_WEEKS = 3;
/** Beyond this share of its adult weight, a youngster may well stand still for some weeks. */
const FAST_GROWTH_SHARE = 0.7;

/** When four weeks or more of equal readings began. The fit would still show the pace before. */
function stalledSince({ readings }: Series) {
  const newest = readings.at(-1);
  const same = readings.slice(readings.findLastIndex(({ kg }) => kg !== newest?.kg) + 1);
  const [first] = same;
  return first && newest && same.length > 2 && spansWeeks(STEADY_WEEKS, first, newest) && first.at;
}

function courseOutlook(checkUp: CheckUp, adapts: boolean): Outlook {
  const pace = measuredPace(checkUp);
  const rapid = rapidLoss(checkUp.file);
  // The path of a pet that may be ill is nothing to look forward to.
  if (rapid && checkUp.course.direction === 'lose')
    return { ...rapid, state: 'fast', forecast: null };
  if (!pace) return { state: 'tooEarly' };

  const { fit, weeklyChangePct } = pace;
  const [error, past] = [errorOf(fit), pastBounds(weeklyChangePct, checkUp)];
  const rangeErrors = -(past.slow + past.fast) / error;
  const verdict = pace.verdict ?? plainVerdict(weeklyChangePct, checkUp);
  const isClear = verdict
    ? rangeErrors >= RANGE_ERRORS.offPace || past[verdict] > EARLY_ERRORS * error
    : rangeErrors >= RANGE_ERRORS.onPace;
  if (!isClear || (verdict === 'slow' && fit.count < 3)) return { state: 'tooEarly' };
  const since = verdict === 'slow' && stalledSince(pace.series);
  if (since) return { state: 'stalled', since };
  const forecast = rangeErrors >= RANGE_ERRORS.onPace ? forecastFrom(fit, checkUp, adapts) : null;
  return { state: verdict ?? 'onPace', weeklyChangePct, forecast };
}

function growthOutlook({ pet, weights }: PetFile, weight: WeightEntry): Outlook | null {
  const weeksTo = ({ at }: WeightEntry) => daysBetween(at, weight.at) / 7;
  const from = weights.findLast((earlier) => weeksTo(earlier) > GROWTH_WEEKS - 0.2) ?? weights[0];
  if (!from || weeksTo(from) < 0.8) return null;
  const hasDipped = weight.kg < 0.97 * (weights.at(-2)?.kg ?? 0);
  if (weight.kg > from.kg && !hasDipped)
    return { state: 'growing', weeklyKg: (weight.kg - from.kg) / weeksTo(from) };
  const shouldGrow = (growthCurveOf(pet)?.shareAt(weight.at) ?? 1) < FAST_GROWTH_SHARE;
  return shouldGrow && weeksTo(from) > GROWTH_WEEKS / 2 ? { state: 'notGrowing' } : null;
}

function holdingOutlook({ plans }: PetFile, weight: WeightEntry, series: Series): Outlook | null {
  const { readings } = series;
  const usualKg = trendKgAt(readings, Math.max(0, readings.length - 2));
  const isNew = !isNear(weight.kg, usualKg) && !isNear(weight.kg, readings.at(-2)?.kg ?? usualKg);
  if (isNew) return { state: 'unconfirmed' };
  const fit = fitOf(lastWeeks(STEADY_WEEKS, series));
  const heldKgs = [usualKg, fit?.first.kg, plans.at(-1)?.goalWeightKg];
  const isSteady = fit && heldKgs.every((kg) => !kg || Math.abs(weight.kg / kg - 1) < 0.03);
  return isSteady ? { state: 'steady' } : null;
}

/** Null if there is nothing to say. `adapts` is whether the household's plans do. */
export function outlookOf(file: PetFile, today: Day, adapts: boolean): Outlook | null {
  const [course, weight] = [runningCourse(file), file.weights.at(-1)];
  if (!weight || file.pet.conditions.some(isBreeding)) return null;
  if (daysBetween(weight.at, today) > PACE_STANDS_DAYS) return { state: 'outOfDate' };
  if (isGrowing(file.pet, today)) return growthOutlook(file, weight);

  // Growing up is no change of an adult's weight.
  const from = course ? '' : (grownUpOn(file.pet) ?? '');
  if (weight.at < from) return null;
  const series = seriesOf(halfYearTo(file.weights, weight.at, from));
  if (series.readings.at(-1)?.at !== weight.at) return { state: 'unconfirmed' };
  if (!course) return holdingOutlook(file, weight, series);
  return courseOutlook({ file, course, weight }, adapts && !isVetsFigure(course.last));
}
