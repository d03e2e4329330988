// Sorts a table's rows into one series for each pet that the file speaks of.
// eslint-disable-next-line no-restricted-imports -- `expo*` also matches core's own `export`.
import { unguardText } from '../../export/textGuard';
import { readCountedDate, readDate, type WrittenDate } from '../cells/date';
import { readOffsetMs, readTime } from '../cells/time';
import { readWeightCell, type WrittenWeight } from '../cells/weight';
import { nameKey, speaksOfWeight, unitAmong, wordsOf } from '../cells/words';
import type { Column } from '../table/columns';
import type { Table } from '../table/readTable';
import type { Row } from '../table/rows';
import { eachOf, remembering, type Work } from '../work';
import type { Source } from './layout';
import type { Skip, Skipped, SkipReason } from './skips';

export interface Written extends Skipped {
  date: WrittenDate;
  weight: WrittenWeight;
  note: string;
}

export interface Series {
  key: string;
  /** As the file has it. Empty if it has none. */
  name: string;
  /** The name as a `nameKey`. */
  subject: string;
  source: Source;
  written: Written[];
}

export const cellOf = (row: Row, column: Column | undefined) =>
  (column && row.cells[column.index]) ?? '';

/** `4,35` with no quotes in a file of commas, which would pass for 4. */
function isSplitFigure(row: Row, source: Source, { separator, columns, isOurs }: Table) {
  const { index } = source.weight;
  const [whole = '', decimals = ''] = row.cells.slice(index);
  if (separator !== ',' || !/^\d+$/.test(whole) || !/^\d/.test(decimals)) return false;
  const hasNoPlace = !columns[row.cells.findLastIndex(Boolean)]?.heading;
  const isNote = source.note?.index === index + 1 && !isOurs;
  return (hasNoPlace || isNote) && readWeightCell(decimals) !== null;
}

function rowReader(source: Source, table: Table) {
  const weightIn = remembering(readWeightCell);
  const unitIn = remembering((cell: string) => unitAmong(wordsOf(cell)));
  const isWeighing = remembering(speaksOfWeight);

  function weightOf(row: Row): WrittenWeight | null {
    const weight = weightIn(cellOf(row, source.weight));
    if (!weight) return null;
    const [pounds = 0] = weight.amounts;
    const ounces = cellOf(row, source.ounces);
    if (ounces && Number.isInteger(pounds)) {
      return weightIn(`${pounds} lb ${ounces}`);
    }
    return weight.unit ? weight : { ...weight, unit: unitIn(cellOf(row, source.unit)) };
  }

  function dateOf(row: Row): WrittenDate | null {
    const cell = cellOf(row, source.date);
    const date = readDate(cell) ?? readCountedDate(cell);
    const time = (source.time && readTime(cellOf(row, source.time))) ?? date?.time;
    if (!date || !time) return date;
    const offsetMs = time.offsetMs ?? readOffsetMs(cellOf(row, source.offset));
    return { ...date, time: { ...time, offsetMs } };
  }

  return (row: Row): Pick<Written, 'date' | 'weight'> | SkipReason => {
    const isOtherEvent = source.event && !isWeighing(cellOf(row, source.event));
    if (isOtherEvent || /^[-–—]*$/.test(cellOf(row, source.weight))) return 'noWeight';
    if (isSplitFigure(row, source, table)) return 'splitFigure';
    const [date, weight] = [dateOf(row), weightOf(row)];
    if (!date) return 'unreadableDate';
    return weight ? { date, weight } : 'unreadableWeight';
  };
}

export function* readSeries(table: Table, sources: Source[], skip: Skip): Work<Series[]> {
  const byKey = new Map<string, Series>();
  const keyOf = remembering(nameKey);
  const readers = sources.map((source) => ({ source, read: rowReader(source, table) }));

  const textOf = (row: Row, column: Column | undefined) =>
    table.isOurs ? unguardText(cellOf(row, column)) : cellOf(row, column);

  function seriesOf(row: Row, source: Source) {
    const { index, heading, subject: headed } = source.weight;
    const name = source.name ? textOf(row, source.name) : headed && heading;
    const subject = source.name ? keyOf(name) : headed;
    // In our own export, Zoe and Zoë are two pets.
    const key = source.name ? (table.isOurs ? name : subject) : String(index);
    const series = byKey.get(key) ?? { key, name, subject, source, written: [] };
    byKey.set(key, series);
    return series;
  }

  yield* eachOf(table.rows, (row) => {
    let isEmpty = true;
    for (const { source, read } of readers) {
      const found = read(row);
      if (found === 'noWeight') continue;
      isEmpty = false;
      const heading = sources.length > 1 ? source.weight.heading : undefined;
      if (typeof found === 'string') skip(found, { row, heading });
      else
        seriesOf(row, source).written.push({
          row,
          heading,
          note: textOf(row, source.note),
          ...found,
        });
    }
    if (isEmpty) skip('noWeight', { row });
  });
  return [...byKey.values()].sort((a, b) => a.source.weight.index - b.source.weight.index);
}
