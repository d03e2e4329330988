// Finds the table among a file's rows: its headings, if it has any, and where it starts.
import { readDate, readDateOrCount } from '../cells/date';
import { readWeightCell } from '../cells/weight';
import { mentions, unitAmong, wordsOf } from '../cells/words';
import { LEADING_ROWS, type Row } from './rows';

export interface Header {
  /** Empty if the table has none. */
  headings: string[];
  /** The row that they came from. */
  row?: Row;
  /** The index of the first row beneath. */
  start: number;
}

const hasDate = ({ cells }: Row) => cells.some(readDate);
const hasWeight = ({ cells }: Row) => cells.some((cell) => !readDate(cell) && readWeightCell(cell));
export const filledIn = ({ cells }: Row) => cells.filter(Boolean);

/** A heading such as Date, with dates beneath it. `Date range: last year` above a table is not. */
function headsDates(row: Row, beneath: Row[]) {
  const isDateHeading = (cell: string) => mentions(wordsOf(cell), 'date', 'time');
  if (filledIn(row).length < 2 || hasDate(row) || hasWeight(row)) return false;
  return row.cells.some((heading, column) => {
    if (!isDateHeading(heading)) return false;
    const cells = beneath.map(({ cells: others }) => others[column] ?? '');
    const firstDate = cells.findIndex(readDateOrCount);
    return firstDate >= 0 && !cells.slice(0, firstDate).some(isDateHeading);
  });
}

const isUnitsRow = (row: Row) =>
  !hasDate(row) && !hasWeight(row) && row.cells.some((cell) => unitAmong(wordsOf(cell)));

/** A row of units beneath completes the headings, and names above tell like ones apart. */
function headerAt(rows: Row[], index: number): Header {
  const [above, row, beneath] = [rows[index - 1], rows[index], rows[index + 1]];
  const units = beneath && isUnitsRow(beneath) ? beneath.cells : null;
  const groups = above && filledIn(above).length > 1 ? above.cells : [];
  const headings = (row?.cells ?? []).map((heading, column, all) => {
    const isRepeated = heading && all.indexOf(heading) !== all.lastIndexOf(heading);
    const group = isRepeated && groups.slice(0, column + 1).findLast(Boolean);
    return [group, heading, units?.[column]].filter(Boolean).join(' ');
  });
  return { headings, row, start: index + (units ? 2 : 1) };
}

export function findHeader(allRows: Row[]): Header {
  const rows = allRows.slice(0, LEADING_ROWS);
  const named = rows.findIndex((row, index) => headsDates(row, rows.slice(index + 1, index + 6)));
  if (named >= 0) return headerAt(rows, named);

  // In a language that we do not know, it is the words just above the first weight.
  const firstWeight = rows.findIndex((row) => hasDate(row) && hasWeight(row));
  const above = rows
    .slice(0, Math.max(firstWeight, 0))
    .findLastIndex((row) => !hasDate(row) && !hasWeight(row));
  const isHeader = rows[above]?.cells.slice(1).some(Boolean);
  return isHeader ? headerAt(rows, above) : { headings: [], start: above + 1 };
}
