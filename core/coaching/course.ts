// A course is one loss or gain: from its first plan, through any changes of goal or budget.
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { differsBy, weightBehind } from '../weights/checks';
import { isVetsFigure } from './budget';

type History = Pick<PetFile, 'plans' | 'weights'>;

/** A smaller correction to an old weigh-in leaves a running plan alone. */
export const WORTH_REPLANNING = 0.05;

/** By what share the weigh-in that a version started from now differs from what it took it for. */
export function startError(plan: Plan, { weights }: History) {
  const start = weightBehind(weights, plan.weightId, plan.startsAt);
  return start ? differsBy(start.kg, plan.startWeightKg) : 0;
}

const CHOICES: Plan['reason'][] = ['goal', 'assessment', 'health', 'paused', 'resumed', 'vet'];

/** Whether the owner decided on this version, rather than the scale. */
export const isChosen = ({ reason }: Plan) => CHOICES.includes(reason);

/** A pause, or a vet's figure with no goal. Nothing moves such a plan but its owner. */
export const isOnHold = (plan: Plan) =>
  plan.status === 'paused' || (isVetsFigure(plan) && plan.goalWeightKg === null);

export const isHeld = ({ plans }: Pick<PetFile, 'plans'>) => plans.slice(-1).some(isOnHold);

const SAME_TERMS = ['weightId', 'startWeightKg', 'goalWeightKg', 'dailyKcal', 'status'] as const;

const restores = (plan: Plan, earlier: Plan) =>
  plan.review?.weightId === earlier.review?.weightId &&
  SAME_TERMS.every((term) => plan[term] === earlier[term]);

/** A plan picks up where it left off, unless the weight has moved far meanwhile. */
function dropEndedHold(standing: Plan[], next: Plan) {
  const from = standing.findLastIndex((plan) => !isOnHold(plan)) + 1;
  const heldAtKg = standing[from]?.startWeightKg;
  if (heldAtKg && differsBy(next.startWeightKg, heldAtKg) <= WORTH_REPLANNING)
    standing.length = from;
}

/**
 * Leaves out each hold that is over, and each correction that puts an earlier version back, with
 * the versions that it undid.
 */
export function standingVersions(plans: Plan[]): Plan[] {
  const standing: Plan[] = [];
  for (const plan of plans) {
    if (!isOnHold(plan)) dropEndedHold(standing, plan);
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

/** A correction is a fresh start if it mends the weight that the run began with, and no later one. */
function fromTrueStart(run: Plan[], history: History): Plan[] {
  const [first] = run;
  const at = run.findIndex(({ reason }, index) => index > 0 && reason === 'correction');
  if (!first || at < 0) return run;
  const tolerance = run[at]?.weightId === first.weightId || at === 1 ? 0 : WORTH_REPLANNING;
  return startError(first, history) > tolerance ? fromTrueStart(run.slice(at), history) : run;
}

/** Null for a pet that has never had a plan to lose or gain. */
export function latestCourse(history: History): Course | null {
  const standing = standingVersions(history.plans);
  const end = standing.findLastIndex(({ weeklyRatePct }) => weeklyRatePct !== null) + 1;
  const last = standing[end - 1];
  if (!last?.goalWeightKg || !last.weeklyRatePct) return null;
  const start = standing.slice(0, end).findLastIndex((plan) => plan.direction !== last.direction);
  const versions = fromTrueStart(standing.slice(start + 1, end), history);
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

export function runningCourse(history: History) {
  const course = latestCourse(history);
  return course?.endedBy ? null : course;
}
