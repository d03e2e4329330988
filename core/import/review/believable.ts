// Whether weights can be one pet's: beside each other, and beside what is known of that pet.
import { adultRangeKg } from '../../breeds/breeds';
import { grownUpOn } from '../../coaching/growth';
import { DAY_MS } from '../../days';
import type { PetFile } from '../../model/ledger';
import { WEIGHT_KG } from '../../model/limits';
import { isUnlikelyFor } from '../../weights/checks';
import { sampleOf } from '../work';

export interface Point {
  ms: number;
  kg: number;
}

/** As shares of the lighter weight. They are wide, as they are to catch slips and not illness. */
const SCALE_NOISE = 0.15;
const CHANGE_A_DAY = 0.005;
const MOST_CHANGE = 0.7;
/** A young pet may nearly double in a week, and be a hundred times heavier in half a year. */
const mostGrowthIn = (days: number) => (1 + days / 20) ** 2 - 1;

const NEIGHBOURS_A_SIDE = 3;
const SAMPLE_WEIGHTS = 200;

/** By this age even a giant breed has most of its weight. */
const GROWING_MS = 450 * DAY_MS;
/** An adult has had most of its weight for at least this long. */
const NEARLY_GROWN_MS = 90 * DAY_MS;

/** `series` is what the file holds for the pet, oldest first. */
export function judgeFor({ pet, weights }: PetFile, series: { ms: number }[]) {
  const range = adultRangeKg(pet) ?? WEIGHT_KG;
  const grownUp = grownUpOn(pet);
  const grownUpMs = grownUp === null ? null : Date.parse(grownUp);
  const known = sampleOf(weights, SAMPLE_WEIGHTS).map(({ at, kg }) => ({
    ms: Date.parse(at),
    kg,
  }));

  // An adult of unknown age was young once: before it was added, and early in its file.
  const youngUntilMs = Math.min(
    Date.parse(pet.createdAt) - NEARLY_GROWN_MS,
    (series[0]?.ms ?? 0) + GROWING_MS,
  );
  const mayBeGrowing = ({ ms, kg }: Point) =>
    grownUpMs === null ? ms < youngUntilMs && kg < range.min * 0.75 : ms < grownUpMs;

  function agree(a: Point, b: Point) {
    const [earlier, later] = a.ms <= b.ms ? [a, b] : [b, a];
    const days = (later.ms - earlier.ms) / DAY_MS;
    const allowed =
      later.kg > earlier.kg && mayBeGrowing(earlier)
        ? SCALE_NOISE + mostGrowthIn(days)
        : Math.min(SCALE_NOISE + days * CHANGE_A_DAY, MOST_CHANGE);
    return Math.max(a.kg, b.kg) / Math.min(a.kg, b.kg) <= 1 + allowed;
  }

  /** By the nearest weigh-in that the pet already has, or else by its breed. */
  function suits(point: Point) {
    if (known.length === 0) return !isUnlikelyFor(point.kg, range, mayBeGrowing(point));
    const distance = ({ ms }: Point) => Math.abs(ms - point.ms);
    return agree(
      point,
      known.reduce((a, b) => (distance(b) < distance(a) ? b : a)),
    );
  }

  /** Whether a point is at odds with most of those around it. `points` are oldest first. */
  function isFarOff(point: Point, index: number, points: Point[]) {
    const around = points.slice(
      Math.max(0, index - NEIGHBOURS_A_SIDE),
      index + NEIGHBOURS_A_SIDE + 1,
    );
    const against = around.filter((other) => !agree(point, other)).length;
    // One against one is settled by the pet.
    return against > (around.length - 1) / 2 && (against > 1 || !suits(point));
  }

  return { agree, suits, isFarOff };
}

export type Judge = ReturnType<typeof judgeFor>;
