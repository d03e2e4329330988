// Tells what each column holds, from its heading and a sample of its cells.
import { isMass, unitNamed, type MassUnit } from '../../input/unitWords';
import { readDate, readDateOrCount } from '../cells/date';
import { readTime } from '../cells/time';
import { readWeightCell } from '../cells/weight';
import {
  means,
  mentions,
  nameKey,
  namesIn,
  speaksOfWeight,
  unitAmong,
  wordsOf,
} from '../cells/words';
import type { Row } from './rows';

/** A `measure` is figures that the heading says are something else, and a `sideDate` likewise. */
export type Role =
  | 'date'
  | 'sideDate'
  | 'year'
  | 'time'
  | 'offset'
  | 'weight'
  | 'measure'
  | 'unit'
  | 'name'
  | 'event'
  | 'note'
  | 'text';

export interface Column {
  index: number;
  heading: string;
  /** The heading's, but for a pet's name. */
  words: string[];
  example: string;
  /** A sample, if it holds weights. */
  figures: number[];
  role: Role;
  /** The unit in its heading. */
  unit: MassUnit | null;
  /** What the heading says beyond "weight" and a unit, such as a name. It is a `nameKey`. */
  subject: string;
  isPetNamed: boolean;
  /** Whether its heading or its cells' units show it to hold weights. */
  saysWeight: boolean;
}

export const cellOf = (row: Row, column: Column | undefined) =>
  (column && row.cells[column.index]) ?? '';

/** Apps and printouts put dashes where they have nothing. */
export const isBlank = (cell: string) => /^[-–—]*$/.test(cell);

const isPlain = (word: string) => means(word, 'weight', 'pet', 'filler') || isMass(unitNamed(word));

/** The pet's name is taken out first, since a cat may be called Oz or Max. */
function readHeading(heading: string, petNames: string[]) {
  const all = wordsOf(heading);
  for (const name of namesIn(all, petNames)) {
    const own = wordsOf(name);
    const words = all.filter((word) => !own.includes(word));
    if (words.every(isPlain)) {
      return { words, subject: nameKey(name), isPetNamed: true };
    }
  }
  return { words: all, subject: all.filter((word) => !isPlain(word)).join(''), isPetNamed: false };
}

function roleOf(words: string[], cells: string[], petNames: string[]): Role {
  const mostly = (test: (cell: string) => unknown) =>
    cells.length > 0 && cells.filter(test).length >= cells.length / 2;
  const isMeasure = mentions(words, 'otherMeasure');
  const holdsDates = mentions(words, 'date', 'time')
    ? cells.some(readDateOrCount)
    : mostly(readDate);

  if (mentions(words, 'note')) return 'note';
  if (words.includes('offset')) return 'offset';
  if (holdsDates) return isMeasure || mentions(words, 'otherDate') ? 'sideDate' : 'date';
  if (mentions(words, 'year') && mostly((cell) => /^\d{4}$/.test(cell))) return 'year';
  if (!isMeasure && mostly(readTime)) return 'time';
  if (mostly((cell) => isMass(unitNamed(nameKey(cell)))) && !mentions(words, 'pet')) return 'unit';
  const holdsWeights =
    mostly(readWeightCell) ||
    cells.some((cell) => (mentions(words, 'weight') ? readWeightCell(cell) : hasUnit(cell)));
  if (holdsWeights) return isMeasure || mentions(words, 'date', 'time') ? 'measure' : 'weight';
  if (mentions(words, 'event') && cells.some(speaksOfWeight)) return 'event';
  const names = new Set(petNames.map(nameKey));
  const isHeadedPet = mentions(words, 'pet') && words.every((word) => means(word, 'pet', 'filler'));
  return isHeadedPet || mostly((cell) => names.has(nameKey(cell))) ? 'name' : 'text';
}

const hasUnit = (cell: string) => Boolean(readWeightCell(cell)?.unit);

/** `cells` are a sample of those that are not empty. */
export function describeColumn(
  index: number,
  heading: string,
  cells: string[],
  petNames: string[],
): Column {
  const { words, ...naming } = readHeading(heading, petNames);
  const role = roleOf(words, cells, petNames);
  const unit = unitAmong(words);
  return {
    index,
    heading,
    words,
    example: (role === 'weight' ? cells.find(readWeightCell) : cells[0]) ?? '',
    figures:
      role === 'weight' ? cells.flatMap((cell) => readWeightCell(cell)?.amounts.at(-1) ?? []) : [],
    role,
    unit,
    ...naming,
    saysWeight: mentions(words, 'weight') || unit !== null || cells.some(hasUnit),
  };
}
