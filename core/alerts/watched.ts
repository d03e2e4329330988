// Which weights an alert may rest on.
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { halfYearTo, seriesOf } from '../scale/series';

export const newestLogged = ({ weights }: PetFile, before: Instant = '9') =>
  weights.findLast(({ importId, at }) => !importId && at <= before);

/** The half year up to a weigh-in. An import starts no alert, so it counts from the next weigh-in. */
export const watchedSeries = ({ weights }: PetFile, weighIn: WeightEntry, from?: Instant) =>
  seriesOf(
    halfYearTo(weights, weighIn.at, from).filter(
      ({ importId, editedAt }) => !importId || editedAt < weighIn.editedAt,
    ),
  );
