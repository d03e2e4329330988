// Sorts a table's rows into one series for each pet that the file speaks of.
import { unguardText } from '../../export/textGuard';
import { remembering } from '../../remembering';
import type { WrittenDate } from '../cells/date';
import type { WrittenWeight } from '../cells/weight';
import { nameKey } from '../cells/words';
import { cellOf, isBlank, type Column } from '../table/columns';
import type { Table } from '../table/readTable';
import type { Row } from '../table/rows';
import { eachOf, type Work } from '../work';
import type { Source } from './layout';
import { rowReader } from './rowReader';
import type { Skip, Skipped } from './skips';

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
  /** The table's. */
  title: string[];
  written: Written[];
}

export function* readSeries(table: Table, sources: Source[], skip: Skip): Work<Series[]> {
  const byKey = new Map<string, Series>();
  const keyOf = remembering(nameKey);
  const readers = sources.map((source) => ({ source, read: rowReader(source, table) }));

  function textOf(row: Row, column: Column | undefined) {
    const cell = cellOf(row, column);
    if (table.isOurs) return unguardText(cell);
    return isBlank(cell) ? '' : cell;
  }

  function seriesOf(row: Row, source: Source) {
    const { index, heading, subject: headed } = source.weight;
    const name = source.name ? textOf(row, source.name) : headed && heading;
    const subject = source.name ? keyOf(name) : headed;
    // In our own export, Zoe and Zoë are two pets.
    const key = source.name ? (table.isOurs ? name : subject) : String(index);
    const series = byKey.get(key) ?? {
      key,
      name,
      subject,
      source,
      title: table.title,
      written: [],
    };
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
          note: [found.weight.remark, textOf(row, source.note)].filter(Boolean).join('; '),
          ...found,
        });
    }
    if (isEmpty) skip('noWeight', { row });
  });
  return [...byKey.values()].sort((a, b) => a.source.weight.index - b.source.weight.index);
}
