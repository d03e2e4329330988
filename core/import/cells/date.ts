// Reads a date as far as one cell can tell: 2024-10-13 · 13 Oct 2024 · 03/04/24 · 10/13 7:45 am.
import { DAY_MS } from '../../days';
import { tidyText } from '../../input/number';
import { MONTH_BY_NAME, PADDING } from './calendarWords';
import { takeTime, type WrittenTime } from './time';
import { withoutAccents } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDate {
  /** With no year there are two. */
  figures: number[];
  /** Null where only the rest of the file, or its owner, can tell. */
  order: DateOrder | null;
  time: WrittenTime | null;
}

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

export const FIRST_YEAR = 1980;
const LONGEST_DATE = 60;
/** Stands in for a year that is not known, as it has every day that any has. */
const LEAP_YEAR = 2000;

const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_FIRST = /^(\d{4}) ?[-/. 年] ?(\d\d?) ?[-/. 月] ?(\d\d?)[.日]?$/;
const YEAR_LAST = /^(\d\d?) ?([-/. ]) ?(\d\d?) ?\2 ?(\d\d|\d{4})$/;
// Without its last dot, 4.10 is a weight.
const NO_YEAR = /^(\d\d?)(?:[-/]|\.(?=\d+\.))(\d\d?)\.?$/;
const YEAR_OR_NONE = /^((19|20)?\d\d)?$/;
/** A spreadsheet writes October 2024 as `Oct-24`, which would pass for the 24th. */
const MONTH_ALONE = /^[a-z]+\.?-\d\d$/;

function inFigures(text: string): Omit<WrittenDate, 'time'> | null {
  const ordered = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (ordered) return { figures: ordered.slice(1).map(Number), order: 'yearFirst' };
  const figures = YEAR_LAST.test(text) || NO_YEAR.test(text) ? text.match(/\d+/g) : null;
  return figures && { figures: figures.map(Number), order: null };
}

function inWords(text: string): Omit<WrittenDate, 'time'> | null {
  const bare = withoutAccents(text).replace(/[a-z]+/g, (word) => (PADDING.has(word) ? '' : word));
  const [name, ...otherWords] = bare.match(/[a-z]+/g) ?? [];
  if (!name) return inFigures(bare.replace(/^[ .,]+|[ ,@()-]+$/g, ''));
  const month = MONTH_BY_NAME.get(name);
  const figures = bare.match(/\d+/g) ?? [];
  const [day, ...year] = figures[0]?.length === 4 ? figures.reverse() : figures;
  if (!month || otherWords.length > 0 || !day || day.length > 2) return null;
  if (!YEAR_OR_NONE.test(year.join()) || MONTH_ALONE.test(bare)) return null;
  return { figures: [day, month, ...year].map(Number), order: 'dayFirst' };
}

/** Null for what does not look like a date. One that does may still be no day of the calendar. */
export function readDate(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_DATE) return null;
  const [time, text] = takeTime(tidyText(cell));
  const date = inFigures(text) ?? inWords(text);
  return date && { ...date, time };
}

const SERIAL_OF_1970 = 25_569;

/** A spreadsheet's serial number or a Unix time, which only a heading can tell from any figure. */
function readCountedDate(cell: string): WrittenDate | null {
  const isSerial = /^[2-5]\d{4}([.,]\d+)?$/.test(cell);
  if (!isSerial && !/^1\d{9}(\d{3})?$/.test(cell)) return null;
  const ms = isSerial
    ? Math.round((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * 86_400) * 1000
    : Number(cell.padEnd(13, '0'));
  const utc = new Date(ms);
  const time = { sinceMidnightMs: ms % DAY_MS, offsetMs: isSerial ? null : 0 };
  return {
    figures: [utc.getUTCFullYear(), utc.getUTCMonth() + 1, utc.getUTCDate()],
    order: 'yearFirst',
    time: isSerial && time.sinceMidnightMs === 0 ? null : time,
  };
}

export const readDateOrCount = (cell: string) => readDate(cell) ?? readCountedDate(cell);

const inFull = (year: number) =>
  year > 99 ? year : year + (year < FIRST_YEAR % 100 ? 2000 : 1900);

export function partsOf({ figures, order }: WrittenDate, usualOrder: DateOrder): DateParts {
  const [first = 0, second = 0, third] = figures;
  const year = third === undefined ? null : inFull(third);
  switch (order ?? usualOrder) {
    case 'dayFirst':
      return { year, month: second, day: first };
    case 'monthFirst':
      return { year, month: first, day: second };
    case 'yearFirst':
      return { year: inFull(first), month: second, day: third ?? 0 };
  }
}

/** The day's midnight in UTC, or null if there is no such day. */
export function dayMsOf({ year, month, day }: DateParts) {
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && date.getUTCFullYear() >= FIRST_YEAR ? date.getTime() : null;
}
