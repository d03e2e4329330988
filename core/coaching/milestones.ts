// The marks on the way to a goal: which a weigh-in passes, and which no longer stand.
import type { WeightEntry } from '../model/entry';
import type { Member } from '../model/household';
import type { PetFile } from '../model/ledger';
import { within, type Bounds } from '../model/limits';
import { milestoneType, type Milestone, type MilestoneType } from '../model/milestone';
import type { Plan } from '../model/plan';
import { roundTo } from '../numbers';
import { differsBy, weightBehind, withoutSpikes } from '../weights/checks';
import { latestCourse, runningCourse, type Course } from './course';
import { GOAL_STEP_KG, idealBandKg } from './goal';
import { paceOf } from './measuredPace';
import { WORTH_REPLANNING } from './review';
import { adultScore } from './standing';

const FIRST_SHARE = 0.05;

type Mark = Pick<Milestone, 'type' | 'markKg'>;

function passes({ direction }: Plan, { type, markKg }: Mark, kg: number) {
  // A goal is known to a tenth, and the plan judges it so.
  const judgedKg = type === 'goal' ? roundTo(kg, GOAL_STEP_KG) : kg;
  return direction === 'lose' ? judgedKg <= markKg : judgedKg >= markKg;
}

function bandOf(file: PetFile, timeZone: string) {
  const scored = adultScore(file, timeZone);
  return scored && idealBandKg(scored);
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
  const course = runningCourse(file.plans);
  if (!course) return [];
  const { first, goalKg } = course;
  const held = heldMilestones(file).filter(({ planVersion }) => planVersion === first.version);
  const distance = ({ markKg }: Mark) => Math.abs(markKg - first.startWeightKg);
  return marksOf(course, bandOf(file, timeZone))
    .filter((mark) => passes(first, mark, goalKg) && !held.some(({ type }) => type === mark.type))
    .sort((a, b) => distance(a) - distance(b));
}

/** Those that the newest weigh-in is the first of its course to pass. */
export function newMilestones(file: PetFile, timeZone: string): Milestone[] {
  const [course, weight] = [latestCourse(file.plans), file.weights.at(-1)];
  if (!course || !weight || weight.at < course.first.startsAt) return [];
  const { first, endedBy } = course;
  if (endedBy && (endedBy.status !== 'reached' || endedBy.weightId !== weight.id)) return [];

  const band = bandOf(file, timeZone);
  return marksOf(course, band)
    .filter((mark) => passes(first, mark, weight.kg))
    .filter(({ type }) => type !== 'idealBand' || (band && within(weight.kg, band)))
    .flatMap((mark) => {
      const id = `${first.id}.${mark.type}`;
      const before = file.milestones.find((other) => other.id === id);
      if (before && !before.withdrawn) return [];
      return {
        ...mark,
        id,
        petId: file.pet.id,
        planVersion: first.version,
        reachedAt: weight.at,
        weightId: weight.id,
        withdrawn: false,
        // A weigh-in that was deleted and brought back is not news twice.
        seenBy: before?.reachedAt === weight.at ? before.seenBy : [],
      };
    });
}

/** The weigh-in that bears a milestone out: its own, or else the next that passes the mark. */
function witnessOf(milestone: Milestone, { plans, weights }: PetFile, trusted: WeightEntry[]) {
  const first = plans.find(({ version }) => version === milestone.planVersion);
  if (!first) return undefined;
  const start = weightBehind(weights, first.weightId, first.startsAt);
  if (start && differsBy(start.kg, first.startWeightKg) > WORTH_REPLANNING) return undefined;
  const passing = trusted.filter(
    ({ at, kg }) => at >= first.startsAt && passes(first, milestone, kg),
  );
  return (
    passing.find(({ id }) => id === milestone.weightId) ??
    passing.find(({ at }) => at >= milestone.reachedAt)
  );
}

export const heldMilestones = ({ milestones }: PetFile) =>
  milestones.filter(({ withdrawn }) => !withdrawn);

/** Those whose weigh-in has changed, each moved to a later one or withdrawn. */
export function amendedMilestones(file: PetFile): Milestone[] {
  const held = heldMilestones(file);
  const trusted = held.length > 0 ? withoutSpikes(file.weights) : [];
  return held.flatMap((milestone) => {
    const witness = witnessOf(milestone, file, trusted);
    if (!witness) return { ...milestone, withdrawn: true };
    const isSame = witness.id === milestone.weightId && witness.at === milestone.reachedAt;
    return isSame ? [] : { ...milestone, weightId: witness.id, reachedAt: witness.at };
  });
}

/** Whether the newest milestone came faster than is safe, and so must not be cheered on. */
export function cameTooFast(file: PetFile, timeZone: string) {
  const [course, weight] = [latestCourse(file.plans), file.weights.at(-1)];
  const pace = course && weight && paceOf({ file, course, weight, timeZone });
  // With no pace at all, it came within a day.
  return !pace || pace.verdict === 'fast';
}

/** Nobody is shown a celebration from before they joined. */
export const uncelebratedBy = (file: PetFile, { userId, joinedAt }: Member) =>
  heldMilestones(file).filter(
    ({ seenBy, reachedAt }) => reachedAt >= joinedAt && !seenBy.includes(userId),
  );
