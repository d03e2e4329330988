// What a share card may truthfully say of a pet's weight.
import { isChosen, latestCourse, type Course } from '../coaching/course';
import { isNear } from '../coaching/goal';
import { grownUpOn } from '../coaching/growth';
import { heldMilestones } from '../coaching/milestones';
import { dayBounds, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { PetFile } from '../model/ledger';
import type { Milestone, MilestoneType } from '../model/milestone';
import { median } from '../numbers';
import { withoutSpikes } from '../weights/checks';

interface Stretch {
  start: WeightEntry;
  now: WeightEntry;
  /** From `start` to `now`, which may be one and the same. */
  readings: WeightEntry[];
}

export interface Story extends Stretch {
  kind:
    | 'nearingGoal'
    /** A loss or gain that has ended, and has been kept. */
    | 'finished'
    | 'growing'
    /** A loss or gain with nothing to show yet. */
    | 'aiming'
    | 'steady'
    /** The figures alone, for a change that no plan asked for. */
    | 'record';
  /** The goal still ahead, or the one that was reached. */
  goalKg: number | null;
  milestone: MilestoneType | null;
}

/** Only these lead with their change. */
export const isAchievement = ({ kind }: Story) =>
  kind === 'nearingGoal' || kind === 'finished' || kind === 'growing';

const STEADY_DAYS = 14;
/** A milestone outlasts a slip this small: a share of the weight, and of the way to its mark. */
const SLIP = { ofWeight: 0.03, ofWay: 0.25 };

function stretchOf(weights: WeightEntry[], start: WeightEntry, now: WeightEntry): Stretch {
  const later = weights.filter(({ id, at }) => id !== start.id && at >= start.at);
  return start === now || later.length === 0
    ? { start: now, now, readings: [now] }
    : { start, now, readings: withoutSpikes([start, ...later]) };
}

/** How far `kg` lies beyond `fromKg` in the course's direction. */
const beyond = ({ direction }: Course, fromKg: number, kg: number) =>
  direction === 'lose' ? fromKg - kg : kg - fromKg;

/** The course's newest milestone that still describes the pet. */
function standingMilestone(file: PetFile, course: Course, now: WeightEntry) {
  const { first, goalKg, endedBy } = course;
  const stands = ({ type, markKg: passedKg, weightId }: Milestone) => {
    if (type === 'goal' && weightId === now.id) return true;
    if ((type === 'first5pct' || type === 'halfway') && endedBy) return false;
    // The goal may have moved since.
    const markKg = type === 'halfway' ? (first.startWeightKg + goalKg) / 2 : passedKg;
    const wayKg = beyond(course, first.startWeightKg, markKg);
    return beyond(course, now.kg, markKg) <= Math.min(markKg * SLIP.ofWeight, wayKg * SLIP.ofWay);
  };
  const standing = heldMilestones(file).findLast(
    (milestone) => milestone.planVersion === first.version && stands(milestone),
  );
  return standing?.type ?? null;
}

/** Null once the pet has left the weight at which the course ended, in either direction. */
function courseStory(file: PetFile, course: Course, now: WeightEntry): Story | null {
  const { first, goalKg, endedBy } = course;
  // The plan remembers a starting weigh-in that has since been deleted.
  const remembered = { ...now, id: first.weightId, kg: first.startWeightKg, at: first.startsAt };
  const start = file.weights.find(({ id }) => id === first.weightId) ?? remembered;
  const stretch = stretchOf(file.weights, start, now);
  const hasProgress = now.at >= first.startsAt && beyond(course, stretch.start.kg, now.kg) > 0;
  const milestone = hasProgress ? standingMilestone(file, course, now) : null;
  if (!endedBy)
    return { ...stretch, kind: hasProgress ? 'nearingGoal' : 'aiming', goalKg, milestone };

  const wasReached = endedBy.status === 'reached';
  // It may also have ended because a weight behind it proved wrong.
  if (!wasReached && !isChosen(endedBy)) return null;
  const isKept = isNear(endedBy.startWeightKg, now.kg) || (wasReached && isNear(goalKg, now.kg));
  const isClear = milestone !== null || (hasProgress && !isNear(start.kg, now.kg));
  if (!isKept || !isClear) return null;
  return { ...stretch, kind: 'finished', goalKg: wasReached ? goalKg : null, milestone };
}

const hasGrown = ({ start, now, readings }: Stretch) =>
  now.kg > start.kg && readings.every(({ kg }) => kg <= now.kg || isNear(kg, now.kg));

function isSteady({ start, now, readings }: Stretch) {
  const usualKg = median(readings.map(({ kg }) => kg));
  return (
    daysBetween(start.at, now.at) >= STEADY_DAYS &&
    isNear(start.kg, now.kg) &&
    readings.every(({ kg }) => isNear(kg, usualKg))
  );
}

/** Null for a pet that has not been weighed. */
export function storyOf(file: PetFile, timeZone: string): Story | null {
  const { pet, weights } = file;
  const now = weights.at(-1);
  if (!now) return null;
  const grownUp = grownUpOn(pet);
  const adultFrom = grownUp ? dayBounds(grownUp, timeZone).start : '';
  const isYoung = now.at < adultFrom;

  const course = isYoung ? null : latestCourse(file);
  const planned = course && courseStory(file, course, now);
  if (planned) return planned;

  // An adult is not measured against the puppy or kitten that it was.
  const start = weights.find(({ at }) => isYoung || at >= adultFrom) ?? now;
  const stretch = stretchOf(weights, start, now);
  const kind = isYoung ? hasGrown(stretch) && 'growing' : isSteady(stretch) && 'steady';
  return { ...stretch, kind: kind || 'record', goalKg: null, milestone: null };
}
