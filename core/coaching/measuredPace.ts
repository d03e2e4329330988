// Whether the weigh-ins show a course going too slowly or too fast, beyond what the scale could fake.
import type { WeightEntry } from '../model/entry';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { errorOf, fitOf, weeklyChangePct, type Fit } from '../scale/fit';
import {
  halfYearTo,
  lastWeeks,
  SCALE_STEP_KG,
  seriesOf,
  spansWeeks,
  type Series,
} from '../scale/series';
import { weightBehind } from '../weights/checks';
import { isOnHold, type Course } from './course';
import { safeRates } from './pace';

/** After a break this long, what went before says little of the pace now. */
const BREAK_WEEKS = 6;
const RECENT_WEEKS = [3, 6, 12];
/** By how many standard errors recent weeks must differ to count as a new pace. */
const NEW_PACE_ERRORS = 3.3;
/** Two readings must lie past a bound by this share of the weight, in percent. */
const PAIR_MARGIN = { slow: 0.5, fast: 1 };
/** In percent a week. Some doubt never fades, and without this every cut would come late. */
const HEAD_START = 0.03;
const FAST_ERRORS = 0.3;

/** A course as one weigh-in found it. */
export interface CheckUp {
  file: PetFile;
  course: Course;
  weight: WeightEntry;
}

/** A paused pet is fed who knows what, so its pace counts from when the plan was taken up again. */
function unbrokenVersions({ file, course: { versions, last } }: CheckUp) {
  const hold = file.plans.findLast((plan) => plan.version < last.version && isOnHold(plan));
  return versions.filter(({ version }) => version > (hold?.version ?? 0));
}

function seriesUnder({ weightId, startsAt }: Plan, { file, weight }: CheckUp): Series {
  const start = weightBehind(file.weights, weightId, startsAt);
  // The plan took this as the weight at its start, however much earlier it was read.
  const opening = start && start.at < startsAt ? [{ ...start, at: startsAt }] : [];
  const series = seriesOf([
    ...halfYearTo(opening, weight.at),
    ...halfYearTo(file.weights, weight.at, startsAt),
  ]);
  const { readings } = series;
  const afterBreak = readings.findLastIndex(
    (reading, index) =>
      reading.week - (readings[index - 1] ?? reading).week > BREAK_WEEKS &&
      spansWeeks(1, reading, readings.at(-1) ?? reading),
  );
  return { ...series, readings: readings.slice(Math.max(0, afterBreak)) };
}

/** Two readings a week apart give their difference, whatever the hours at which they were taken. */
function byWholeWeek(fit: Fit): Fit {
  const weeks = fit.last.week - fit.first.week;
  return Math.abs(weeks - 1) < 1 / 7 ? { ...fit, slope: fit.slope * weeks } : fit;
}

/** The scale has the last word: if it clearly ignores the budget, so does the fit. */
function bestFit(series: Series | null, budgets: Plan[]) {
  const [plain, told] = [fitOf(series), fitOf(series, budgets)];
  if (plain?.count === 2) return byWholeWeek(plain);
  return plain && told && told.misfit < 2 * plain.misfit ? told : plain;
}

/** The fit of all the readings, unless recent weeks alone tell another story. */
function currentFit(series: Series, budgets: Plan[]) {
  const whole = bestFit(series, budgets);
  const isNewPace = (recent: Fit | null) =>
    whole && recent && Math.abs(recent.slope - whole.slope) > NEW_PACE_ERRORS * errorOf(recent);
  return (
    RECENT_WEEKS.map((weeks) => bestFit(lastWeeks(weeks, series), budgets)).find(isNewPace) ?? whole
  );
}

const VERDICTS = ['slow', 'fast'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** How far a weekly change is past each bound of the course's pace, in percent a week. */
export function pastBounds(changePct: number, { file, course }: Omit<CheckUp, 'weight'>) {
  const progressPct = course.direction === 'lose' ? -changePct : changePct;
  return {
    slow: course.weeklyRatePct / 2 - progressPct,
    fast: progressPct - safeRates(file.pet.species, course.direction).max,
    offPlan: Math.abs(progressPct - course.weeklyRatePct),
  };
}

/** The rule itself, for a change that is known for sure. */
export function plainVerdict(changePct: number, checkUp: Omit<CheckUp, 'weight'>) {
  const past = pastBounds(changePct, checkUp);
  return VERDICTS.find((way) => past[way] > 0) ?? null;
}

function verdictOn(fit: Fit, checkUp: CheckUp): Verdict | null {
  const past = pastBounds(weeklyChangePct(fit), checkUp);
  const weeks = Math.max(1, fit.last.week - fit.first.week);
  if (roundTo((past.offPlan / 100) * weeks * fit.last.kg, 0.01) < SCALE_STEP_KG) return null;
  // While readings are few, slow takes more proving than fast: waiting harms only a fast loser.
  const margin =
    fit.count > 2
      ? { slow: 2 * fit.slopeVariance - HEAD_START, fast: FAST_ERRORS * errorOf(fit) }
      : { slow: PAIR_MARGIN.slow / weeks, fast: PAIR_MARGIN.fast / weeks };
  return VERDICTS.find((way) => past[way] > margin[way] - 1e-6) ?? null;
}

export interface MeasuredPace {
  series: Series;
  fit: Fit;
  /** Negative for a loss. */
  weeklyChangePct: number;
  /** Null if it is on pace, or too early to tell. */
  verdict: Verdict | null;
  /** Whether the last two weeks alone, few as they are, look too fast. */
  isFastLately: boolean;
}

/** Null within a day of the start, and for a weigh-in so unlikely that it needs another. */
export function measuredPace(checkUp: CheckUp): MeasuredPace | null {
  const versions = unbrokenVersions(checkUp);
  const series = seriesUnder(versions[0] ?? checkUp.course.last, checkUp);
  const fit = currentFit(series, versions);
  if (fit?.last.at !== checkUp.weight.at) return null;
  const lately = fitOf(lastWeeks(2, series));
  return {
    series,
    fit,
    weeklyChangePct: roundTo(weeklyChangePct(fit), 0.01) || 0,
    verdict: verdictOn(fit, checkUp),
    isFastLately: lately !== null && verdictOn(lately, checkUp) === 'fast',
  };
}
