// The plan that adapts: 5% less or more after a weigh-in, or the reason for leaving it be.
import { addDays, calendarDaysBetween, dayOf } from '../days';
import { dayTotals } from '../feeding/dayTotals';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { ceilTo, mean, roundTo } from '../numbers';
import { fitOf, type Trend } from '../scale/fit';
import { lastWeeks, levelOf, type Series } from '../scale/series';
import { adjustedBudget, floorKcal, isAdjusted, isVetsFigure } from './budget';
import { runningCourse, type Course } from './course';
import { measuredPace, type CheckUp, type MeasuredPace, type Verdict } from './measuredPace';
import { goalDateFrom } from './pace';
import type { PlanTerms } from './planTerms';

export const REVIEW_DAYS = 7;
/** How many days of feeding, before the weigh-in's own, a review reads. */
export const REVIEWED_FEED_DAYS = 14;

const STEPS = { cut: 0.95, raise: 1.05 };
const WELL_OVER_BUDGET = 1.1;
/** Raises stop at this much of the formula's budget, which for a diet is about maintenance. */
const CEILING = 1.5;
const STALLED_DAYS = 56;
/** A goal this many weeks away is not worth a change of portions. */
const ALMOST_THERE_WEEKS = 4;
const FUTILE_RAISES = 3;

interface Review extends CheckUp {
  timeZone: string;
}

export function stepFor({ direction }: Course, verdict: Verdict | null | undefined) {
  if (!verdict) return null;
  return (verdict === 'slow') === (direction === 'lose') ? 'cut' : 'raise';
}

/** One step from this budget towards the right pace. */
export function budgetFor(verdict: Verdict, course: Course, lastKcal: number) {
  const factor = STEPS[stepFor(course, verdict) ?? 'raise'];
  const { dailyKcal, working } = adjustedBudget(lastKcal, factor, course.goalKg);
  // Rounding to the nearest 5 must not take a cut under the floor.
  const least = Math.min(lastKcal, ceilTo(floorKcal(course.goalKg), 5));
  return { dailyKcal: Math.max(dailyKcal, least), working };
}

export const ceilingKcal = ({ versions, first }: Course) =>
  CEILING * (versions.findLast((plan) => !isAdjusted(plan)) ?? first).dailyKcal;

export const stepOf = ({ review, working }: Plan) =>
  review && (working.factor < 1 ? 'cut' : 'raise');

const daysOn = (plan: Plan, { weight, timeZone }: Review) =>
  calendarDaysBetween(plan.startsAt, weight.at, timeZone);

/** The mean of the logged days, if it is well over their budgets. A day with no meal is unknown. */
function overeating({ file, course, weight, timeZone }: Review) {
  const [today, firstDay] = [dayOf(weight.at, timeZone), dayOf(course.first.startsAt, timeZone)];
  const logged = Array.from({ length: REVIEWED_FEED_DAYS }, (_, back) => addDays(today, -1 - back))
    .filter((day) => day > firstDay)
    .map((day) => dayTotals(file, day, timeZone))
    .filter(({ servedMealsKcal, leftKcal }) => servedMealsKcal > 0 || (leftKcal ?? 0) < 0);
  const eatenKcal = mean(logged.map((day) => day.eatenKcal));
  const budgetKcal = mean(logged.map((day) => day.budgetKcal ?? course.last.dailyKcal));
  return eatenKcal > budgetKcal * WELL_OVER_BUDGET ? roundTo(eatenKcal, 1) : null;
}

function steppedTerms(checkUp: Review, verdict: Verdict, weeklyChangePct: number) {
  const { course, weight, timeZone } = checkUp;
  const { goalKg, weeklyRatePct, last } = course;
  return {
    ...last,
    ...budgetFor(verdict, course, last.dailyKcal),
    goalDate: goalDateFrom(dayOf(weight.at, timeZone), weight.kg, goalKg, weeklyRatePct),
    review: { weightId: weight.id, weeklyChangePct },
  } satisfies PlanTerms;
}

function hasStalled(checkUp: Review, series: Series) {
  const { versions, last } = checkUp.course;
  const onFloorFrom = versions[versions.findLastIndex((v) => v.dailyKcal > last.dailyKcal) + 1];
  const recent = fitOf(lastWeeks(STALLED_DAYS / 7, series));
  return (
    daysOn(onFloorFrom ?? last, checkUp) >= STALLED_DAYS &&
    -(recent?.slope ?? 0) < checkUp.course.weeklyRatePct / 2
  );
}

const isAlmostThere = ({ goalKg }: Course, { level, slope }: Trend) =>
  level + slope * ALMOST_THERE_WEEKS <= levelOf(goalKg);

export type Finding = MeasuredPace &
  (
    | { outcome: 'adjust'; terms: PlanTerms }
    | { outcome: 'overfed'; eatenKcal: number }
    | { outcome: 'atFloor' | 'stalled' | 'raisesFutile' }
  );

function findingOf(checkUp: Review): Finding | null {
  const { course } = checkUp;
  if (daysOn(course.last, checkUp) < REVIEW_DAYS) return null;
  const pace = measuredPace(checkUp);
  if (!pace?.verdict) return null;

  const terms = steppedTerms(checkUp, pace.verdict, pace.weeklyChangePct);
  if (stepFor(course, pace.verdict) === 'raise') {
    const isPastCeiling = terms.dailyKcal > ceilingKcal(course);
    return {
      ...pace,
      ...(isPastCeiling ? { outcome: 'raisesFutile' } : { outcome: 'adjust', terms }),
    };
  }
  // Even a drop that is too new to be sure of is reason enough not to cut.
  const isLosingEnough = pace.isFastLately || isAlmostThere(course, pace.fit);
  if (course.direction === 'lose' && isLosingEnough) return null;
  const eatenKcal = overeating(checkUp);
  if (eatenKcal) return { ...pace, outcome: 'overfed', eatenKcal };
  if (terms.dailyKcal < course.last.dailyKcal) return { ...pace, outcome: 'adjust', terms };
  return { ...pace, outcome: hasStalled(checkUp, pace.series) ? 'stalled' : 'atFloor' };
}

function newestCheckUp(file: PetFile, timeZone: string): Review | null {
  const [course, weight] = [runningCourse(file), file.weights.at(-1)];
  return course && weight && !isVetsFigure(course.last) ? { file, course, weight, timeZone } : null;
}

/** The new terms that the newest weigh-in calls for, if any. */
export function adjustedTerms(file: PetFile, timeZone: string): PlanTerms | null {
  const checkUp = newestCheckUp(file, timeZone);
  const finding = checkUp && findingOf(checkUp);
  const terms = finding?.outcome === 'adjust' ? finding.terms : null;
  return terms?.dailyKcal === checkUp?.course.last.dailyKcal ? null : terms;
}

function futileRaises(checkUp: Review): Finding | null {
  const tried = checkUp.course.versions
    .filter((plan) => plan.review ?? !isAdjusted(plan))
    .slice(-FUTILE_RAISES - 1)
    .filter((plan) => daysOn(plan, checkUp) >= REVIEW_DAYS);
  const raises = tried.slice(-FUTILE_RAISES).filter((plan) => stepOf(plan) === 'raise');
  const pace = raises.length === FUTILE_RAISES ? measuredPace(checkUp) : null;
  const needsAnother = pace && stepFor(checkUp.course, pace.verdict) === 'raise';
  return needsAnother ? { ...pace, outcome: 'raisesFutile' } : null;
}

/** What the household should know when the pace is off and the budget cannot mend it. */
export function reviewAdvice(file: PetFile, timeZone: string) {
  const checkUp = newestCheckUp(file, timeZone);
  const finding = checkUp && (futileRaises(checkUp) ?? findingOf(checkUp));
  return finding?.outcome === 'adjust' ? null : finding;
}
