// Which of a file's weights a pet has already. The review shows it, and the write's rule holds to it.
import { daysBetween } from '../days';
import type { Instant } from '../model/fields';
import { householdClock } from '../householdClock';

type Held = readonly { at: Instant }[];

/** Two instants this many days apart are on different days in any time zone. */
export const NEARBY_DAYS = 2;

function firstFrom(weights: Held, at: Instant) {
  let [low, high] = [0, weights.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((weights[middle]?.at ?? at) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Makes a test of whether `weights` has one on the same day or, if not `oneADay`, at the same time. */
export function alreadyHeld(weights: Held, oneADay: boolean, timeZone: string) {
  const dayAt = householdClock(timeZone).dayOf;
  const shareDay = (a: Instant, b: Instant) =>
    Math.abs(daysBetween(a, b)) < NEARBY_DAYS && dayAt(a) === dayAt(b);
  return (at: Instant) => {
    const next = firstFrom(weights, at);
    return weights
      .slice(Math.max(0, next - 1), next + 1)
      .some((weight) => weight.at === at || (oneADay && shareDay(weight.at, at)));
  };
}
