// Which weights can be trusted, and which deserve a question first.
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { Bounds } from '../model/limits';
import { roundTo } from '../numbers';

const SURPRISING_CHANGE = 0.1;
export const SCORE_WITHIN_DAYS = 30;

/** The weight that a score given at `at` describes. An old one would give a wrong goal. */
export function weightToScore(weights: WeightEntry[], at: Instant) {
  const newest = weights.at(-1);
  return newest && daysBetween(newest.at, at) <= SCORE_WITHIN_DAYS ? newest : null;
}

/** The weigh-in with this id or, once it is deleted, the nearest within 30 days of `at`. */
export function weightBehind(weights: WeightEntry[], weightId: string, at: Instant) {
  const distance = (weight: WeightEntry) => Math.abs(daysBetween(weight.at, at));
  return (
    weights.find(({ id }) => id === weightId) ??
    weights
      .filter((weight) => distance(weight) <= SCORE_WITHIN_DAYS)
      .sort((a, b) => distance(a) - distance(b))[0]
  );
}

/** As a share of `fromKg`, in either direction. */
export const differsBy = (kg: number, fromKg: number) =>
  Math.round(Math.abs(kg / fromKg - 1) * 1e6) / 1e6;

/** Leaves out each reading that is far from both its neighbours while they agree. */
export const withoutSpikes = (weights: WeightEntry[]) =>
  weights.filter(({ kg }, index) => {
    const [before, after] = [weights[index - 1]?.kg, weights[index + 1]?.kg];
    const isFar = (a: number, b: number) => differsBy(a, b) > SURPRISING_CHANGE;
    return !(before && after && isFar(kg, before) && isFar(kg, after) && !isFar(after, before));
  });

export interface Jump {
  fromKg: number;
  /** Negative for a loss. */
  share: number;
}

/** A change of more than 10% from the weigh-in before this one, or from the first if none is. */
export function surprisingJump(
  weights: WeightEntry[],
  entry: Pick<WeightEntry, 'id' | 'kg' | 'at'>,
): Jump | null {
  const others = weights.filter(({ id }) => id !== entry.id);
  const neighbour = others.findLast(({ at }) => at <= entry.at) ?? others[0];
  if (!neighbour) return null;
  const share = roundTo(entry.kg / neighbour.kg - 1, 1e-6);
  return Math.abs(share) > SURPRISING_CHANGE ? { fromKg: neighbour.kg, share } : null;
}

/** A first weight so far from the breed's that it may be in the wrong unit or missing its point. */
export const isUnlikelyFor = (kg: number, rangeKg: Bounds, isGrowing: boolean) =>
  kg > rangeKg.max * 1.75 || (!isGrowing && kg < rangeKg.min * 0.5);
