// Which weights an alert may rest on.
import { isGrowing } from '../coaching/growth';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { halfYearTo, seriesOf } from '../scale/series';
import { TREND_WINDOW } from '../weights/trend';

export const newestLogged = ({ weights }: PetFile, before: Instant = '9') =>
  weights.findLast(({ importId, at }) => !importId && at <= before);

/**
 * The half year up to a weigh-in, and what its trend began with. An import starts no alert, so it
 * counts only once a weigh-in has been logged after it.
 */
export function watchedSeries(file: PetFile, upTo: WeightEntry, from?: Instant) {
  const loggedAt = (newestLogged(file) ?? upTo).editedAt;
  const weights = halfYearTo(file.weights, upTo.at, from, TREND_WINDOW - 1);
  const counted = weights.filter(({ importId, editedAt }) => !importId || editedAt < loggedAt);
  return seriesOf(counted, isGrowing(file.pet, upTo.at));
}
