// A meal that the pet did not finish.
import { servedKcal, type FeedDetails } from '../model/entry';
import { roundTo } from '../numbers';

export const EATEN_SHARES = [1, 0.75, 0.5, 0.25, 0];

export function splitByShare(served: number, eatenShare: number) {
  const kcal = roundTo(served * eatenShare, 1);
  return { kcal, uneatenKcal: served - kcal };
}

/** One of the shares on offer, unless the entry came by the API with another. */
export function eatenShareOf(feed: FeedDetails) {
  const served = servedKcal(feed);
  const fits = (share: number) => splitByShare(served, share).kcal === feed.kcal;
  return EATEN_SHARES.find(fits) ?? feed.kcal / served;
}
