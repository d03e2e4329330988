// Heeds the headings between a file's rows: those of years, and those that start another table.
import { MONTH_BY_NAME } from '../cells/calendarWords';
import { dayMsOf, partsOf, readDate } from '../cells/date';
import { mentions, nameKey, wordsOf } from '../cells/words';
import { filledIn, type Header } from './header';
import type { Row } from './rows';

/** Of a row that says only `2024` or `October 2024`. */
function yearHeadedBy(row: Row) {
  const [title = '', ...others] = filledIn(row);
  if (others.length > 0) return undefined;
  const words = wordsOf(title).filter((word) => !MONTH_BY_NAME.has(word));
  return /^(19|20)\d\d$/.exec(words.join())?.[0];
}

/** One such heading may say only when the list began, so it takes two. */
export function withYears(rows: Row[]): Row[] {
  const headed = rows.map(yearHeadedBy);
  if (headed.filter(Boolean).length < 2) return rows;
  let year: string | undefined;
  return rows.map((row, index) => {
    year = headed[index] ?? year;
    return { ...row, year };
  });
}

/** Whether the dates start over beneath a row, as under another pet's name and not under a remark. */
function startsOver(body: Row[], index: number) {
  const dates = [-2, -1, 1].map((step) => body[index + step]?.cells.map(readDate).find(Boolean));
  const turns = (['dayFirst', 'monthFirst'] as const).flatMap((order) => {
    const [first, second, third] = dates.map((date) => date && dayMsOf(partsOf(date, order)));
    return first && second && third ? (second - first) * (third - second) < 0 : [];
  });
  return turns.length > 0 && turns.every(Boolean);
}

/** Where a second table starts, whose pet, columns or unit may be others. Or -1. */
export function findSecondTable(body: Row[], header: Header, petNames: string[]) {
  const names = new Set(petNames.map(nameKey));
  const isWords = (row: Row) => !row.cells.some((cell) => /\d/.test(cell));
  const isHeadings = (row: Row | undefined) =>
    row && isWords(row) && filledIn(row).length > 1 && mentions(wordsOf(row.cells.join()), 'date');

  return body.findIndex((row, index) => {
    if (index === 0 || !isWords(row)) return false;
    const [title = '', ...others] = filledIn(row);
    if (others.length > 0) return isHeadings(row) && row.cells.join() !== header.row?.cells.join();
    const key = nameKey(title);
    if (names.has(key)) return true;
    return !MONTH_BY_NAME.has(key) && (startsOver(body, index) || isHeadings(body[index + 1]));
  });
}
