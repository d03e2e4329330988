// Turns a file's text into a table with dates and weights in it, or says why it is not one.
import type { Reading } from '../../input/number';
import { wordsOf } from '../cells/words';
import { MAX_FILE_BYTES, MAX_ROWS, type FileFault } from '../limits';
import { between, sampleOf, type Work } from '../work';
import { describeColumn, isBlank, type Column } from './columns';
import { findHeader } from './header';
import { isOwnExport, ownRoleOf } from './ownExport';
import { splitRows, type Row } from './rows';
import { findSecondTable, withYears } from './sections';

export interface Table {
  /** The words above the weights, which may name the pet or the unit. */
  title: string[];
  columns: Column[];
  /** Those beneath the header that are not blank. */
  rows: Row[];
  /** The rows of any further tables. */
  leftOver: Row[];
  separator: string;
  /** Whether Tuckwell wrote it. Its weights were checked once, so all are kept as they are. */
  isOurs: boolean;
  /** Whether letters were lost, as when the file is not in UTF-8. */
  isGarbled: boolean;
}

const SAMPLE_ROWS = 200;

/** How other kinds of file begin, once they have been read as UTF-8. */
function faultOfKind(text: string): FileFault | null {
  const opening = text.slice(0, 200);
  if (/^(PK\x03\x04|.{2}\x11.{1,3}\x1a)/.test(opening)) return { reason: 'workbook' };
  if (/^\ufffd{0,2}\0?([^\0]\0){3}/.test(opening)) return { reason: 'utf16' };
  const isBinary = (opening.match(/[\0-\x08]/g)?.length ?? 0) > 8;
  const isDocument = /^\s*(%PDF|<(\?xml|!doctype|html)|\{\\rtf|\[?\s*\{\s*")/i.test(opening);
  return isBinary || isDocument ? { reason: 'notTable' } : null;
}

export const holdsDates = ({ role }: Column) => role === 'date' || role === 'sideDate';
export const holdsFigures = ({ role }: Column) => role === 'weight' || role === 'measure';

export function* readTable(text: string, petNames: string[]): Work<Reading<Table, FileFault>> {
  if (text.length > MAX_FILE_BYTES) return { fault: { reason: 'tooLarge' } };
  const fault = faultOfKind(text);
  if (fault) return { fault };
  const split = yield* between(0, 0.9, splitRows(text));
  if (split.fault) return split;
  const { separator } = split.value;
  const all = withYears(split.value.rows);
  if (all.length === 0) return { fault: { reason: 'empty' } };

  const header = findHeader(all);
  const rows = all.slice(header.start);
  if (rows.length > MAX_ROWS) return { fault: { reason: 'tooManyRows' } };
  const end = findSecondTable(rows, header, petNames);
  const leftOver = end < 0 ? [] : rows.splice(end);

  const subtitle = rows.slice(0, 1).filter(({ cells }) => cells.filter(Boolean).length === 1);
  const above = [...all.slice(0, header.start), ...subtitle].filter((row) => row !== header.row);
  const title = above.flatMap(({ cells }) => wordsOf(cells.join()));

  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const isOurs = isOwnExport(header.headings);
  const columns: Column[] = [];
  for (let index = 0; index < width; index++) {
    yield 0.9 + (0.1 * index) / width;
    const filled = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell));
    const heading = header.headings[index] ?? '';
    const column = describeColumn(
      index,
      heading,
      sampleOf(filled, SAMPLE_ROWS),
      isOurs ? [] : petNames,
    );
    columns.push(isOurs ? { ...column, role: ownRoleOf(heading) } : column);
  }
  if (!columns.some(holdsDates)) return { fault: { reason: 'noDates' } };
  if (!columns.some(holdsFigures)) return { fault: { reason: 'noWeights' } };
  return {
    value: {
      title,
      columns,
      rows,
      leftOver,
      separator,
      isOurs,
      isGarbled: text.includes('\ufffd'),
    },
  };
}
