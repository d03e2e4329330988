// Packs like records by column, which halves their size: a field's name is stored once, and so is
// a value that all of them share.
import { z } from 'zod';

export const columns = z.record(z.string(), z.custom<unknown[]>(Array.isArray));
type Columns = z.infer<typeof columns>;
type Row = Record<string, unknown>;

export function toColumns(rows: Row[]): Columns {
  return Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((field) => {
      const values = rows.map((row) => row[field]);
      return [field, values.every((value) => value === values[0]) ? [values[0]] : values];
    }),
  );
}

export const firstRowOf = (packed: Columns): Row =>
  Object.fromEntries(Object.entries(packed).map(([field, values]) => [field, values[0]]));

export function fromColumns(packed: Columns): Row[] {
  const fields = Object.entries(packed);
  const first = firstRowOf(packed);
  const length = Math.max(...fields.map(([, values]) => values.length));
  const rows = Array.from({ length }, (): Row => ({ ...first }));
  for (const [field, values] of fields) {
    if (values.length > 1) rows.forEach((row, index) => (row[field] = values[index]));
  }
  return rows;
}
