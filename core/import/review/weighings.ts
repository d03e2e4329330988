// Turns one pet's rows into the weights to save, and notes what about them deserves a second look.
import type { MassUnit } from '../../input/unitWords';
import { characterCount, withoutUnstorable, type Instant } from '../../model/fields';
import { MAX_CHARACTERS } from '../../model/limits';
import { median, roundTo } from '../../numbers';
import { KG_PER } from '../../units';
import { kgOf } from '../cells/weight';
import { eachOf, holdsForMost, type Work } from '../work';
import type { Judge } from './believable';
import type { Timed } from './moments';
import type { Skip } from './skips';

export interface Weighing extends Timed {
  kg: number;
}

export interface NewWeight {
  at: Instant;
  kg: number;
  note: string | null;
}

export type Doubt =
  { kind: 'unlikely'; kg: number } | { kind: 'jump'; line: number; fromKg: number; kg: number };

function noteOf(cell: string) {
  const note = withoutUnstorable(cell).trim();
  if (note.length <= MAX_CHARACTERS.note || characterCount(note) <= MAX_CHARACTERS.note) {
    return note || null;
  }
  return `${Array.from(note)
    .slice(0, MAX_CHARACTERS.note - 1)
    .join('')}…`;
}

export function* weigh(timed: Timed[], unit: MassUnit, skip: Skip): Work<Weighing[]> {
  const weighings: Weighing[] = [];
  yield* eachOf(timed, (one) => {
    const kg = kgOf(one.weight, unit);
    if (kg === null) skip('outOfRange', one);
    else weighings.push({ ...one, kg });
  });
  return weighings;
}

/** `weighings` are oldest first. */
export function byDay(weighings: Weighing[]) {
  const days: [Weighing, ...Weighing[]][] = [];
  for (const weighing of weighings) {
    const day = days.at(-1);
    if (day?.[0].dayMs === weighing.dayMs) day.push(weighing);
    else days.push([weighing]);
  }
  return days;
}

/** The median, which a paw on the scale does not move, at the time of the middle reading. */
export function asOne(group: [Weighing, ...Weighing[]]): NewWeight {
  const { ms, kg, note } = group[Math.floor((group.length - 1) / 2)] ?? group[0];
  const at = new Date(ms).toISOString();
  if (group.length === 1) return { at, kg, note: noteOf(note) };
  const notes = new Set(group.map((one) => one.note).filter(Boolean));
  return {
    at,
    kg: roundTo(median(group.map((one) => one.kg)), KG_PER.g),
    note: noteOf([...notes].join('; ')),
  };
}

export function doubtAbout(weighings: Weighing[], { agree, suits }: Judge): Doubt | null {
  const newest = weighings.at(-1);
  for (const [index, one] of weighings.entries()) {
    const before = weighings[index - 1] ?? one;
    if (!agree(before, one))
      return { kind: 'jump', line: one.row.line, fromKg: before.kg, kg: one.kg };
  }
  if (!newest || (suits(newest) && holdsForMost(weighings, suits))) return null;
  return {
    kind: 'unlikely',
    kg: suits(newest) ? median(weighings.map(({ kg }) => kg)) : newest.kg,
  };
}
