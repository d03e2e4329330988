// The marks on the way to a goal: which a weigh-in passes, and which no longer stand.
import { dequal } from 'dequal/lite';
import { rapidLoss } from '../alerts/rapidLoss';
import { hasUnconfirmedFall } from '../alerts/weighIns';
import { weightAlerts } from '../alerts/weightAlerts';
import type { WeightEntry } from '../model/entry';
import type { Member } from '../model/household';
import type { PetFile } from '../model/ledger';
import { within, type Bounds } from '../model/limits';
import { milestoneType, type Milestone, type MilestoneType } from '../model/milestone';
import type { Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { withoutSpikes } from '../weights/checks';
import { latestCourse, runningCourse, startError, WORTH_REPLANNING, type Course } from './course';
import { GOAL_STEP_KG } from './goal';
import { measuredPace } from './measuredPace';
import { scoredBandKg } from './standing';

const FIRST_SHARE = 0.05;

type Mark = Pick<Milestone, 'type' | 'markKg'>;

function passes({ direction }: Plan, { type, markKg }: Mark, kg: number) {
  // A goal is known to a tenth, and the plan judges it so.
  const judgedKg = type === 'goal' ? roundTo(kg, GOAL_STEP_KG) : kg;
  return direction === 'lose' ? judgedKg <= markKg : judgedKg >= markKg;
}

/** Those that lay ahead at its start, so the ideal band is one only if it began outside. */
function marksOf({ first, goalKg, direction }: Course, band: Bounds | null): Mark[] {
  const kgByType: Record<MilestoneType, number | undefined> = {
    first5pct: first.startWeightKg * (direction === 'lose' ? 1 - FIRST_SHARE : 1 + FIRST_SHARE),
    halfway: (first.startWeightKg + goalKg) / 2,
    idealBand: band?.[direction === 'lose' ? 'max' : 'min'],
    goal: goalKg,
  };
  return milestoneType.options
    .map((type) => ({ type, markKg: roundTo(kgByType[type] ?? first.startWeightKg, 0.001) }))
    .filter((mark) => !passes(first, mark, roundTo(first.startWeightKg, 0.001)));
}

/** The marks still to pass on the way to the goal, nearest first. */
export function marksAhead(file: PetFile, timeZone: string): Mark[] {
  const course = runningCourse(file);
  if (!course) return [];
  const { first, goalKg } = course;
  const held = heldMilestones(file).filter(({ planVersion }) => planVersion === first.version);
  const distance = ({ markKg }: Mark) => Math.abs(markKg - first.startWeightKg);
  return marksOf(course, scoredBandKg(file, timeZone))
    .filter((mark) => passes(first, mark, goalKg) && !held.some(({ type }) => type === mark.type))
    .sort((a, b) => distance(a) - distance(b));
}

/** The newest weigh-in, or on reaching the goal, the one that reached it. */
function judgedWeight({ weights }: PetFile, { first, goalKg, endedBy }: Course) {
  const newest = weights.at(-1);
  if (!endedBy) return newest;
  const hasJustArrived = endedBy.status === 'reached' && endedBy.weightId === newest?.id;
  const goal = { type: 'goal', markKg: goalKg } as const;
  return hasJustArrived ? weights.findLast(({ kg }) => passes(first, goal, kg)) : undefined;
}

/** Those that the newest weigh-in is the first of its course to pass. */
export function newMilestones(file: PetFile, timeZone: string): Milestone[] {
  const course = latestCourse(file);
  const weight = course && judgedWeight(file, course);
  if (!weight || weight.at < course.first.startsAt) return [];
  const { first } = course;
  const heldIds = heldMilestones(file).map(({ id }) => id);
  const band = scoredBandKg(file, timeZone);
  const passed = marksOf(course, band)
    .filter((mark) => passes(first, mark, weight.kg))
    .filter(({ type }) => type !== 'idealBand' || (band && within(weight.kg, band)))
    .map((mark) => ({
      ...mark,
      id: `${first.id}.${mark.type}`,
      petId: file.pet.id,
      planVersion: first.version,
      reachedAt: weight.at,
      weightId: weight.id,
      withdrawn: false,
      seenBy: [],
    }))
    .filter(({ id }) => !heldIds.includes(id));
  // A diet must not take the credit for a loss that began without it.
  const mayBeIllness =
    passed.length > 0 && course.direction === 'lose' && weightAlerts(file, weight.at).unplannedLoss;
  return mayBeIllness ? [] : passed;
}

/** The weigh-in that bears a milestone out: its own, or else the next that passes the mark. */
function witnessOf(milestone: Milestone, file: PetFile, trusted: WeightEntry[]) {
  const { planVersion, weightId, reachedAt, withdrawn } = milestone;
  const first = file.plans.find(({ version }) => version === planVersion);
  if (!first || startError(first, file) > WORTH_REPLANNING) return undefined;
  const firstPassing = (isMeant: (weight: WeightEntry) => boolean) =>
    trusted.find(
      (weight) =>
        isMeant(weight) && weight.at >= first.startsAt && passes(first, milestone, weight.kg),
    );
  // One that was withdrawn comes back only with the same weigh-in, as after Undo. Any other is news.
  if (withdrawn) return firstPassing(({ at }) => at === reachedAt);
  return firstPassing(({ id }) => id === weightId) ?? firstPassing(({ at }) => at >= reachedAt);
}

export const heldMilestones = ({ milestones }: PetFile) =>
  milestones.filter(({ withdrawn }) => !withdrawn);

/** Those whose weigh-in has changed: each moved to another, withdrawn or brought back. */
export function amendedMilestones(file: PetFile): Milestone[] {
  const trusted = file.milestones.length > 0 ? withoutSpikes(file.weights) : [];
  return file.milestones.flatMap((milestone) => {
    const witness = witnessOf(milestone, file, trusted);
    const moved = witness && { weightId: witness.id, reachedAt: witness.at };
    const amended = { ...milestone, ...moved, withdrawn: !witness };
    return dequal(amended, milestone) ? [] : amended;
  });
}

/** Whether the newest milestone came faster than is safe, and so must not be cheered on. */
export function cameTooFast(file: PetFile) {
  const [course, weight] = [latestCourse(file), file.weights.at(-1)];
  const pace = course && weight && measuredPace({ file, course, weight });
  // With no pace at all, it came within a day or in one leap.
  return !pace || pace.verdict === 'fast';
}

/** Nobody is shown a celebration from before they joined, nor one for a loss that is in doubt. */
export function uncelebratedBy(file: PetFile, { userId, joinedAt }: Member) {
  const due = heldMilestones(file).filter(
    ({ seenBy, reachedAt }) => reachedAt >= joinedAt && !seenBy.includes(userId),
  );
  return due.length > 0 && (rapidLoss(file) || hasUnconfirmedFall(file)) ? [] : due;
}
