// Whether the weigh-ins show a course going too slowly or too fast, beyond what the scale could fake.
import { calendarDaysBetween, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { weightBehind, withoutSpikes } from '../weights/checks';
import type { Course } from './course';
import { safeRates } from './pace';
import { weeklyChangePct, type ScaleReading } from './weeklyChange';

const SCALE_STEP_KG = 0.1;
/** Older readings no longer move the fit. */
const FITTED_DAYS = 182;
/** After a break this long, what went before says little of the pace now. */
const BREAK_DAYS = 42;
const SETTLED_DAYS = 6;
/** Three weeks are few readings, so they must be past the limit by this share of the weight. */
const SUDDEN = { days: 20, share: 0.025 };

/** A course as one weigh-in found it. */
export interface CheckUp {
  file: PetFile;
  course: Course;
  weight: WeightEntry;
  timeZone: string;
}

/** The course's readings over the `days` up to the weigh-in, from the last one before those days. */
function readingsOver(days: number, { file, course, weight }: CheckUp): ScaleReading[] {
  const { weightId, startsAt } = course.first;
  const start = weightBehind(file.weights, weightId, startsAt);
  const readings = [
    // The plan took this as the weight at its start, however much earlier it was read.
    ...(start && start.at < startsAt ? [{ ...start, at: startsAt }] : []),
    ...file.weights.filter(({ at }) => at >= startsAt && at <= weight.at),
  ];
  const first = readings.findLastIndex(({ at }, index) => {
    const followsBreak = daysBetween(readings[index - 1]?.at ?? at, at) > BREAK_DAYS;
    return daysBetween(at, weight.at) >= (followsBreak ? SETTLED_DAYS : days);
  });
  return withoutSpikes(readings.slice(Math.max(0, first)));
}

export interface MeasuredPace {
  /** Negative for a loss. */
  weeklyChangePct: number;
  /** Null if it is on pace, or too early to tell. */
  verdict: 'slow' | 'fast' | null;
}

function paceOf(checkUp: CheckUp, days: number, budgets: Plan[], leastKg = 0): MeasuredPace | null {
  const { file, course, weight, timeZone } = checkUp;
  const readings = readingsOver(days, checkUp);
  const changePct = weeklyChangePct(readings, budgets);
  if (changePct === null || !readings[0]) return null;

  const progressPct = course.direction === 'lose' ? -changePct : changePct;
  const offByPct = {
    slow: course.weeklyRatePct / 2 - progressPct,
    fast: progressPct - safeRates(file.pet.species, course.direction).max,
  };
  const weeks = calendarDaysBetween(readings[0].at, weight.at, timeZone) / 7;
  const isShown = (verdict: keyof typeof offByPct) =>
    roundTo((offByPct[verdict] / 100) * weeks * weight.kg, 0.01) >=
    Math.max(SCALE_STEP_KG, leastKg);
  return {
    weeklyChangePct: roundTo(changePct, 0.01) || 0,
    verdict: (['slow', 'fast'] as const).find(isShown) ?? null,
  };
}

/** The long fit is slow to see a loss that has only just become too fast. */
function suddenDrop(checkUp: CheckUp) {
  const pace = paceOf(checkUp, SUDDEN.days, [], checkUp.weight.kg * SUDDEN.share);
  return checkUp.course.direction === 'lose' && pace?.verdict === 'fast' ? pace : null;
}

export const paceOver = (days: number, checkUp: CheckUp) => paceOf(checkUp, days, []);

/** What the scale has shown, which is what the household is told. */
export const shownPace = (checkUp: CheckUp) =>
  suddenDrop(checkUp) ?? paceOver(FITTED_DAYS, checkUp);

/** The pace once the changes of budget so far have taken effect, which is what a review acts on. */
export const expectedPace = (checkUp: CheckUp) =>
  suddenDrop(checkUp) ?? paceOf(checkUp, FITTED_DAYS, checkUp.course.versions);
