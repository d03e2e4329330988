// Reads text as the import screen does, for made-up pets.
import { readFileSync } from 'node:fs';
import { clockTimeOf, dayOf } from '../../days';
import { emptyFile } from '../../model/ledger';
import { reviewTable } from '../review/review';
import { readTable } from '../table/readTable';

export const NOW = '2027-01-08T15:00:00.000Z';

export const fixture = (name) =>
  readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url), 'utf8');

export function finish(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

/** Its id is its name. It was weighed this morning, if `kg` is given. */
export function petOf(name, kg, details = {}) {
  const cat = { species: 'cat', breedId: null, customMinKg: 3.5, customMaxKg: 5.5 };
  const file = emptyFile({
    id: name,
    name,
    createdAt: NOW,
    birthDate: '2015-05-01',
    ...cat,
    ...details,
  });
  return { ...file, weights: kg ? [{ at: '2027-01-08T13:00:00.000Z', kg }] : [] };
}

export const MISO = petOf('Miso', 4.4);
export const TOFU = petOf('Tofu', 6);
export const REX = petOf('Rex', 33, { species: 'dog', customMinKg: 27, customMaxKg: 36 });

export function read(text, options = {}) {
  const { open = [MISO], closed = [], cameFromId, answers = {} } = options;
  const { timeZone = 'America/New_York', now = NOW } = options;
  const names = [...open, ...closed].map(({ pet }) => pet.name);
  const table = finish(readTable(text, names));
  if (table.fault) return table;
  const setting = { pets: { open, closed, cameFromId }, timeZone, now };
  const review = finish(reviewTable(table.value, setting, answers));
  const weights = review.imports.flatMap((one) => one.weights);
  const shown = ({ at, kg }) => `${dayOf(at, timeZone)} ${kg}`;
  return {
    ...review,
    table: table.value,
    weights,
    get days() {
      return weights.map(shown);
    },
    get times() {
      return weights.map(({ at }) => clockTimeOf(at, timeZone));
    },
    get byPet() {
      return Object.fromEntries(review.imports.map((one) => [one.petId, one.weights.map(shown)]));
    },
    lines: Object.fromEntries(
      review.skipped.map(({ reason, rows }) => [reason, rows.map(({ row }) => row.line)]),
    ),
  };
}

export const kgRows = (...rows) => ['Date,Weight (kg)', ...rows].join('\n');
