// A pet's past weights, as an import carries them.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@core/days';
import { roundsOf } from '@core/import/rounds';
import { times } from './intents';

/** One a day at noon in UTC, up to the end of 2023. */
export const history = (days, fields = {}) =>
  times(days, (day) => ({
    at: new Date(Date.UTC(2024, 0, 1, 12) - (days - day) * DAY_MS).toISOString(),
    kg: 5 + (day % 7) / 10,
    note: null,
    ...fields,
  }));

export const roundsFor = (petId, weights, oneADay = true) => [
  ...roundsOf([{ petId, weights, oneADay }], randomUUID(), randomUUID),
];

export const batchOf = (petId, weights, oneADay?) => roundsFor(petId, weights, oneADay)[0][0];

export const undo = ({ petId, importId }) => ({ type: 'undoImport', petId, importId });
