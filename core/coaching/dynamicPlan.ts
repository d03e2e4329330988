// The plan that adapts: 5% less or more after a weigh-in, or the reason for leaving it be.
import { addDays, calendarDaysBetween, dayOf } from '../days';
import { dayTotals } from '../feeding/dayTotals';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { ceilTo, mean, roundTo } from '../numbers';
import { budgetFrom, floorKcal } from './budget';
import { runningCourse, type Course } from './course';
import { paceOf, type CheckUp, type MeasuredPace } from './measuredPace';
import { goalDateFrom } from './pace';
import type { PlanTerms } from './planTerms';

const REVIEW_DAYS = 7;
/** How many days of feeding, before the weigh-in's own, a review reads. */
export const REVIEWED_FEED_DAYS = 14;

const STEPS = { cut: 0.95, raise: 1.05 };
const WELL_OVER_BUDGET = 1.1;
/** Raises stop at this much of the formula's budget, which for a diet is about maintenance. */
const CEILING = 1.5;
const STALLED_DAYS = 56;
const FUTILE_RAISES = 3;

function stepFor({ direction }: Course, pace: MeasuredPace | null) {
  if (!pace?.verdict) return null;
  return (pace.verdict === 'slow') === (direction === 'lose') ? 'cut' : 'raise';
}

const stepOf = ({ review, working }: Plan) => review && (working.factor < 1 ? 'cut' : 'raise');

const daysOn = (plan: Plan, { weight, timeZone }: CheckUp) =>
  calendarDaysBetween(plan.startsAt, weight.at, timeZone);

/** The mean of the logged days, if it is well over their budgets. A day with no logs is unknown. */
function overeating({ file, course, weight, timeZone }: CheckUp) {
  const [today, firstDay] = [dayOf(weight.at, timeZone), dayOf(course.first.startsAt, timeZone)];
  const logged = Array.from({ length: REVIEWED_FEED_DAYS }, (_, back) => addDays(today, -1 - back))
    .filter((day) => day > firstDay)
    .map((day) => dayTotals(file, day, timeZone))
    .filter(({ feeds }) => feeds.length > 0);
  const eatenKcal = mean(logged.map((day) => day.eatenKcal));
  const budgetKcal = mean(logged.map((day) => day.budgetKcal ?? course.last.dailyKcal));
  return eatenKcal > budgetKcal * WELL_OVER_BUDGET ? roundTo(eatenKcal, 1) : null;
}

function steppedTerms(checkUp: CheckUp, factor: number, { weeklyChangePct }: MeasuredPace) {
  const { course, weight, timeZone } = checkUp;
  const { goalKg, weeklyRatePct, last } = course;
  const step = { method: 'adjusted', basisKg: goalKg, baseKcal: last.dailyKcal, factor } as const;
  const { dailyKcal, working } = budgetFrom(step, goalKg);
  return {
    ...last,
    // Rounding to the nearest 5 must not take a cut under the floor.
    dailyKcal: Math.max(dailyKcal, ceilTo(floorKcal(goalKg), 5)),
    working,
    goalDate: goalDateFrom(dayOf(weight.at, timeZone), weight.kg, goalKg, weeklyRatePct),
    review: { weightId: weight.id, weeklyChangePct },
  } satisfies PlanTerms;
}

function hasStalled(checkUp: CheckUp) {
  const { versions, last } = checkUp.course;
  const onFloorFrom = versions[versions.findLastIndex((v) => v.dailyKcal > last.dailyKcal) + 1];
  const recent = paceOf(checkUp, STALLED_DAYS);
  return (
    daysOn(onFloorFrom ?? last, checkUp) >= STALLED_DAYS &&
    -(recent?.weeklyChangePct ?? 0) < checkUp.course.weeklyRatePct / 2
  );
}

export type Finding = MeasuredPace &
  (
    | { outcome: 'adjust'; terms: PlanTerms }
    | { outcome: 'overfed'; eatenKcal: number }
    | { outcome: 'atFloor' | 'stalled' | 'raisesFutile' }
  );

function findingOf(checkUp: CheckUp): Finding | null {
  const { course } = checkUp;
  if (daysOn(course.last, checkUp) < REVIEW_DAYS) return null;
  const pace = paceOf(checkUp);
  const step = stepFor(course, pace);
  if (!pace || !step) return null;

  const terms = steppedTerms(checkUp, STEPS[step], pace);
  if (step === 'raise') {
    const formula = course.versions.findLast(({ review }) => !review) ?? course.first;
    const isPastCeiling = terms.dailyKcal > formula.dailyKcal * CEILING;
    return {
      ...pace,
      ...(isPastCeiling ? { outcome: 'raisesFutile' } : { outcome: 'adjust', terms }),
    };
  }
  const eatenKcal = overeating(checkUp);
  if (eatenKcal) return { ...pace, outcome: 'overfed', eatenKcal };
  if (terms.dailyKcal < course.last.dailyKcal) return { ...pace, outcome: 'adjust', terms };
  return { ...pace, outcome: hasStalled(checkUp) ? 'stalled' : 'atFloor' };
}

function newestCheckUp(file: PetFile, timeZone: string): CheckUp | null {
  const [course, weight] = [runningCourse(file.plans), file.weights.at(-1)];
  return course && weight ? { file, course, weight, timeZone } : null;
}

/** The new terms that the newest weigh-in calls for, if any. */
export function adjustedTerms(file: PetFile, timeZone: string): PlanTerms | null {
  const checkUp = newestCheckUp(file, timeZone);
  const finding = checkUp && findingOf(checkUp);
  const terms = finding?.outcome === 'adjust' ? finding.terms : null;
  return terms?.dailyKcal === checkUp?.course.last.dailyKcal ? null : terms;
}

function futileRaises(checkUp: CheckUp): Finding | null {
  const tried = checkUp.course.versions.filter(
    (plan, index, all) => index < all.length - 1 || daysOn(plan, checkUp) >= REVIEW_DAYS,
  );
  const raises = tried.slice(-FUTILE_RAISES).filter((plan) => stepOf(plan) === 'raise');
  const pace = raises.length === FUTILE_RAISES ? paceOf(checkUp) : null;
  const needsAnother = pace && stepFor(checkUp.course, pace) === 'raise';
  return needsAnother ? { ...pace, outcome: 'raisesFutile' } : null;
}

/** What the household should know when the pace is off and the budget cannot mend it. */
export function reviewAdvice(file: PetFile, timeZone: string) {
  const checkUp = newestCheckUp(file, timeZone);
  const finding = checkUp && (futileRaises(checkUp) ?? findingOf(checkUp));
  return finding?.outcome === 'adjust' ? null : finding;
}

/** The version to go back to, if the latest adjustments rest on weigh-ins that have since changed. */
export function versionBeforeMistake(file: PetFile, timeZone: string): Plan | null {
  const course = runningCourse(file.plans);
  const isCalledFor = (plan: Plan) => {
    if (!plan.review || !course) return true;
    const weight = file.weights.findLast(({ id }) => id === plan.review?.weightId);
    const then = { ...course, versions: course.versions.filter((v) => v.version < plan.version) };
    const pace = weight ? paceOf({ file, course: then, weight, timeZone }) : null;
    return stepFor(course, pace) === stepOf(plan);
  };
  const sound = course?.versions.findLast(isCalledFor) ?? null;
  return sound === course?.last ? null : sound;
}
