// The plan that adapts: 5% less or more after a weigh-in, or the reason for leaving it be.
import { addDays, calendarDaysBetween, dayOf } from '../days';
import { dayTotals } from '../feeding/dayTotals';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { ceilTo, mean, roundTo } from '../numbers';
import { withoutSpikes } from '../weights/checks';
import { adjustedBudget, floorKcal, isAdjusted, isVetsFigure } from './budget';
import { runningCourse, type Course } from './course';
import { expectedPace, paceOver, shownPace, type CheckUp, type MeasuredPace } from './measuredPace';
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
const LATELY_DAYS = 13;
const FUTILE_RAISES = 3;

function stepFor({ direction }: Course, pace: MeasuredPace | null) {
  if (!pace?.verdict) return null;
  return (pace.verdict === 'slow') === (direction === 'lose') ? 'cut' : 'raise';
}

const stepOf = ({ review, working }: Plan) => review && (working.factor < 1 ? 'cut' : 'raise');

const daysOn = (plan: Plan, { weight, timeZone }: CheckUp) =>
  calendarDaysBetween(plan.startsAt, weight.at, timeZone);

/** The mean of the logged days, if it is well over their budgets. A day with no meal is unknown. */
function overeating({ file, course, weight, timeZone }: CheckUp) {
  const [today, firstDay] = [dayOf(weight.at, timeZone), dayOf(course.first.startsAt, timeZone)];
  const logged = Array.from({ length: REVIEWED_FEED_DAYS }, (_, back) => addDays(today, -1 - back))
    .filter((day) => day > firstDay)
    .map((day) => dayTotals(file, day, timeZone))
    .filter(({ servedMealsKcal, leftKcal }) => servedMealsKcal > 0 || (leftKcal ?? 0) < 0);
  const eatenKcal = mean(logged.map((day) => day.eatenKcal));
  const budgetKcal = mean(logged.map((day) => day.budgetKcal ?? course.last.dailyKcal));
  return eatenKcal > budgetKcal * WELL_OVER_BUDGET ? roundTo(eatenKcal, 1) : null;
}

function steppedTerms(checkUp: CheckUp, factor: number, { weeklyChangePct }: MeasuredPace) {
  const { course, weight, timeZone } = checkUp;
  const { goalKg, weeklyRatePct, last } = course;
  const { dailyKcal, working } = adjustedBudget(last.dailyKcal, factor, goalKg);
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
  const recent = paceOver(STALLED_DAYS, checkUp);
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
  const step = stepFor(course, expectedPace(checkUp));
  const pace = step && shownPace(checkUp);
  if (!pace) return null;

  const terms = steppedTerms(checkUp, STEPS[step], pace);
  if (step === 'raise') {
    const formula = course.versions.findLast((plan) => !isAdjusted(plan)) ?? course.first;
    const isPastCeiling = terms.dailyKcal > formula.dailyKcal * CEILING;
    return {
      ...pace,
      ...(isPastCeiling ? { outcome: 'raisesFutile' } : { outcome: 'adjust', terms }),
    };
  }
  // Even a drop that is too new to be sure of is reason enough not to cut.
  const isDropping =
    course.direction === 'lose' && paceOver(LATELY_DAYS, checkUp)?.verdict === 'fast';
  if (isDropping) return null;
  const eatenKcal = overeating(checkUp);
  if (eatenKcal) return { ...pace, outcome: 'overfed', eatenKcal };
  if (terms.dailyKcal < course.last.dailyKcal) return { ...pace, outcome: 'adjust', terms };
  return { ...pace, outcome: hasStalled(checkUp) ? 'stalled' : 'atFloor' };
}

function newestCheckUp(file: PetFile, timeZone: string): CheckUp | null {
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

function futileRaises(checkUp: CheckUp): Finding | null {
  const tried = checkUp.course.versions
    .filter((plan) => plan.review ?? !isAdjusted(plan))
    .slice(-FUTILE_RAISES - 1)
    .filter((plan) => daysOn(plan, checkUp) >= REVIEW_DAYS);
  const raises = tried.slice(-FUTILE_RAISES).filter((plan) => stepOf(plan) === 'raise');
  const pace = raises.length === FUTILE_RAISES ? shownPace(checkUp) : null;
  const needsAnother = pace && stepFor(checkUp.course, pace) === 'raise';
  return needsAnother ? { ...pace, outcome: 'raisesFutile' } : null;
}

/** What the household should know when the pace is off and the budget cannot mend it. */
export function reviewAdvice(file: PetFile, timeZone: string) {
  const checkUp = newestCheckUp(file, timeZone);
  const finding = checkUp && (futileRaises(checkUp) ?? findingOf(checkUp));
  return finding?.outcome === 'adjust' ? null : finding;
}

/**
 * The version to go back to, if the latest adjustments rest on a weigh-in that is gone or has proved
 * a slip. They are worked out again only if a weigh-in `wasAmended`, so filling in history moves none.
 */
export function versionBeforeMistake(file: PetFile, timeZone: string, wasAmended: boolean) {
  const course = runningCourse(file);
  if (!course?.last.review) return null;
  const trusted = withoutSpikes(file.weights);
  const sound = course.versions.findLast((plan, index) => {
    const weight = trusted.findLast(({ id }) => id === plan.review?.weightId);
    if (!weight) return !plan.review;
    const then = { ...course, versions: course.versions.slice(0, index) };
    const checkUp = { file, course: then, weight, timeZone };
    return !wasAmended || stepFor(course, expectedPace(checkUp)) === stepOf(plan);
  });
  return sound === course.last ? null : sound;
}
