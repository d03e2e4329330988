// A course is one loss or gain: from its first plan, through any changes of goal or budget.
import type { Plan } from '../model/plan';

/** Whether the owner set this version's goal, by hand or with a score. */
export const isChosen = ({ reason }: Plan) => reason === 'goal' || reason === 'assessment';

const SAME_TERMS = ['weightId', 'startWeightKg', 'goalWeightKg', 'dailyKcal', 'status'] as const;

const restores = (plan: Plan, earlier: Plan) =>
  plan.review?.weightId === earlier.review?.weightId &&
  SAME_TERMS.every((term) => plan[term] === earlier[term]);

/** Leaves out each correction that puts an earlier version back, with the versions that it undid. */
export function standingVersions(plans: Plan[]): Plan[] {
  const standing: Plan[] = [];
  for (const plan of plans) {
    const earlier =
      plan.reason === 'correction' &&
      standing.findLast((other) => restores(plan, other) || isChosen(other));
    if (earlier && restores(plan, earlier)) standing.length = standing.lastIndexOf(earlier) + 1;
    else standing.push(plan);
  }
  return standing;
}

export interface Course {
  direction: 'lose' | 'gain';
  goalKg: number;
  weeklyRatePct: number;
  versions: Plan[];
  first: Plan;
  last: Plan;
  /** The version that ended it, or null while it runs. */
  endedBy: Plan | null;
}

/** Null for a pet that has never had a plan to lose or gain. */
export function latestCourse(plans: Plan[]): Course | null {
  const standing = standingVersions(plans);
  const end = standing.findLastIndex(({ weeklyRatePct }) => weeklyRatePct !== null) + 1;
  const last = standing[end - 1];
  if (!last?.goalWeightKg || !last.weeklyRatePct) return null;
  const start = standing.slice(0, end).findLastIndex((plan) => plan.direction !== last.direction);
  const run = standing.slice(start + 1, end);
  // A correction that stands is a fresh start, since what went before rested on a wrong weight.
  const freshStart = run.findLastIndex(({ reason }) => reason === 'correction');
  const versions = run.slice(Math.max(0, freshStart));
  return {
    direction: last.direction === 'lose' ? 'lose' : 'gain',
    goalKg: last.goalWeightKg,
    weeklyRatePct: last.weeklyRatePct,
    versions,
    first: versions[0] ?? last,
    last,
    endedBy: standing[end] ?? null,
  };
}

export function runningCourse(plans: Plan[]) {
  const course = latestCourse(plans);
  return course?.endedBy ? null : course;
}
