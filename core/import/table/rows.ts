// Has Papa Parse split text into rows, a stretch at a time, and notes the line that each starts on.
import Papa from 'papaparse';
import type { Reading } from '../../input/number';
import { readDateOrCount } from '../cells/date';
import { readWeightCell } from '../cells/weight';
import { MAX_ROWS, type FileFault } from '../limits';
import type { Work } from '../work';
import { listCells } from './listLine';
import { isOwnExport } from './ownExport';

export interface Row {
  /** From 1, counting blank lines and those inside a cell, as an editor does. */
  line: number;
  cells: string[];
  /** That of the heading above it, in a list that is kept year by year. */
  year?: string;
}

/** How far down a title and the like can push the header. */
export const LEADING_ROWS = 50;
const MAX_COLUMNS = 100;
const STRETCH_CHARACTERS = 64_000;
const TRIAL_CHARACTERS = 8000;
const LIST = ' ';
const SEPARATORS = ['\t', ';', ',', '|', LIST];

type Newline = '\n' | '\r';

/** After a comma and a space, Papa leaves a cell's quotes on. */
const trimmed = (cell: string) =>
  cell.startsWith(' "') ? cell.trim().replace(/^"(.*)"$/, '$1') : cell.trim();

/** A list has no quoting, and its cells are found a line at a time. */
const formatOf = (separator: string, newline: Newline) =>
  separator === LIST
    ? { delimiter: '\t', newline, fastMode: true }
    : { delimiter: separator, newline };

const cellsOf = (data: string[], separator: string) =>
  (separator === LIST ? listCells(data.join('  ')) : data).slice(0, MAX_COLUMNS).map(trimmed);

const isDated = (cells: string[]) => cells.length > 1 && cells.some(readDateOrCount);

/** Papa's own guess goes by even rows, which a title or a decimal comma upsets. */
function separatorOf(text: string, newline: Newline) {
  const trial = text.slice(0, TRIAL_CHARACTERS);
  const scores = SEPARATORS.map((separator) => {
    const { data } = Papa.parse<string[]>(trial, formatOf(separator, newline));
    const dated = data.map((row) => cellsOf(row, separator)).filter(isDated);
    // A long log may open with dates alone.
    const score = dated.filter((cells) => cells.some(readWeightCell)).length + dated.length / 10;
    // Most tables would pass for a list too.
    return separator === LIST ? score / 2 : score;
  });
  const best = Math.max(...scores);
  return SEPARATORS.find((_, index) => best > 0 && scores[index] === best) ?? ',';
}

/** Two stray quotes, such as ditto marks, make one cell of all the rows between them. */
const holdsRows = (cell: string, separator: string, newline: Newline) =>
  cell
    .split(newline)
    .slice(1)
    .map((line) => line.split(separator))
    .some((cells) => isDated(cells) && cells.some(readWeightCell));

export function* splitRows(
  text: string,
): Work<Reading<{ rows: Row[]; separator: string }, FileFault>> {
  // The \r of a Windows line end goes when cells are trimmed, so a file may have both kinds.
  const newline: Newline = /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const separator = separatorOf(text.trimStart(), newline);
  const rows: Row[] = [];
  let [line, start] = [1, 0];

  while (start < text.length) {
    yield start / text.length;
    // Papa would drop the mark without counting it.
    while (text[start] === Papa.BYTE_ORDER_MARK) start++;
    const stretch = text.slice(start, start + STRETCH_CHARACTERS);
    const isLast = start + stretch.length === text.length;
    const found: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(stretch, {
      ...formatOf(separator, newline),
      step: (row) => found.push(row),
    });
    const cutShort = isLast ? undefined : found.pop();
    if (cutShort && found.length === 0) {
      return { fault: cutShort.errors[0] ? { reason: 'openQuote', line } : { reason: 'notTable' } };
    }

    for (const { data, errors } of found) {
      const swallowsRows =
        data.some((cell) => holdsRows(cell, separator, newline)) &&
        !isOwnExport(rows[0]?.cells ?? []);
      if (errors[0] ?? swallowsRows) return { fault: { reason: 'openQuote', line } };
      const cells = cellsOf(data, separator);
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += data.join('').split(newline).length;
    }
    if (rows.length > MAX_ROWS + LEADING_ROWS) return { fault: { reason: 'tooManyRows' } };
    start += isLast ? stretch.length : (found.at(-1)?.meta.cursor ?? stretch.length);
  }
  return { value: { rows, separator } };
}
