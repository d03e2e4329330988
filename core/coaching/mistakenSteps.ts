// Finds the steps of budget that a deleted or corrected weigh-in no longer bears out.
import { rapidLoss } from '../alerts/rapidLoss';
import type { PetFile } from '../model/ledger';
import { seriesOf } from '../scale/series';
import { runningCourse } from './course';
import { stepFor, stepOf } from './dynamicPlan';
import { measuredPace } from './measuredPace';

/**
 * The version to go back to, if the latest adjustments rest on a weigh-in that is gone or has proved
 * a slip. They are worked out again only if a weigh-in `wasAmended`, so filling in history moves none.
 */
export function versionBeforeMistake(file: PetFile, wasAmended: boolean) {
  const course = runningCourse(file);
  if (!course?.last.review) return null;
  // From the weigh-in that the course began with, which is the next one's witness.
  const opening = file.weights.findLastIndex(({ at }) => at <= course.first.startsAt);
  const { readings } = seriesOf(file.weights.slice(Math.max(0, opening)));
  const trustedAt = new Set(readings.map(({ at }) => at));
  const unexcused = { ...file, pet: { ...file.pet, lossExplainedAt: null } };
  const sound = course.versions.findLast((plan, index) => {
    const weight = file.weights.findLast(
      ({ id, at }) => id === plan.review?.weightId && trustedAt.has(at),
    );
    if (!weight) return !plan.review;
    if (!wasAmended) return true;
    if (plan.reason === 'tooFast') return rapidLoss(unexcused, weight) !== null;
    const versions = course.versions.slice(0, index);
    const then = { ...course, versions, last: versions.at(-1) ?? plan };
    return stepFor(course, measuredPace({ file, course: then, weight })?.verdict) === stepOf(plan);
  });
  return sound === course.last ? null : sound;
}
