// Writes one kind of record as CSV: pet by pet, oldest first, each row led by the pet and the time.
import Papa from 'papaparse';
import type { Instant } from '../model/fields';
import { inOrderAdded, type Ledger, type PetFile } from '../model/ledger';
import { textCell, type Cell } from './cells';
import { batchesOf, type Piece } from './pieces';
import { wallClock } from './wallClock';

interface Table<Item> {
  itemsOf: (file: PetFile) => readonly Item[];
  timeOf: (item: Item) => Instant;
  /** By heading. */
  columns: Record<string, (item: Item) => Cell>;
}

const LEADING_HEADINGS = ['Pet', 'Date', 'Time', 'UTC offset'];
const NEWLINE = '\r\n';

// Some spreadsheets split at these as well as at commas.
const holdsSeparator = (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell);

const linesOf = (rows: Cell[][]) =>
  Papa.unparse(rows, { newline: NEWLINE, quotes: holdsSeparator }) + NEWLINE;

/** A second Miso is `Miso (2)`, or the two would read as one pet. */
function nameApartFrom(taken: ReadonlySet<string>, name: string) {
  let candidate = name;
  for (let count = 2; taken.has(candidate); count++) candidate = `${name} (${count})`;
  return candidate;
}

export function* csvOf<Item>({ household, files }: Ledger, table: Table<Item>): Generator<Piece> {
  const clockAt = wallClock(household.timeZone);
  const columns = Object.values(table.columns);
  const headings = [...LEADING_HEADINGS, ...Object.keys(table.columns)];
  // Without the mark, Excel does not read the file as UTF-8.
  yield { text: Papa.BYTE_ORDER_MARK + linesOf([headings]), records: 0 };

  const names = new Set<string>();
  for (const file of inOrderAdded(files)) {
    const name = nameApartFrom(names, file.pet.name);
    names.add(name);
    for (const batch of batchesOf(table.itemsOf(file))) {
      const rows = batch.map((item) => [
        textCell(name),
        ...clockAt(table.timeOf(item)),
        ...columns.map((cellOf) => cellOf(item)),
      ]);
      yield { text: linesOf(rows), records: rows.length };
    }
  }
}
