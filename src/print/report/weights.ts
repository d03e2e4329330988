// Every weight of the period: as a table or, when that would run to pages, in close columns.
import type { WeightUnit } from '@core/model/household';
import type { VetReport } from '@core/report/vetReport';
import * as format from '@/text/format';
import { asTyped, html } from '../html';
import { list, table, type Column } from './table';

type Weight = VetReport['weights'][number];

/** A block is read down, then across. Two fill a page. */
export const BLOCK = { rows: 20, columns: 4 };
const PER_BLOCK = BLOCK.rows * BLOCK.columns;

function blocks(weights: Weight[], unit: WeightUnit) {
  const cells = weights.map(
    ({ day, kg }) =>
      html`<p><span class="soft">${format.date(day)}</span> ${format.weight(kg, unit)}</p>`,
  );
  const block = (_: unknown, index: number) =>
    html`<div class="block figure">
      ${cells.slice(index * PER_BLOCK, (index + 1) * PER_BLOCK)}
    </div>`;
  return html`${Array.from({ length: Math.ceil(cells.length / PER_BLOCK) }, block)}`;
}

export function weightLists(weights: Weight[], unit: WeightUnit) {
  const date: Column<Weight> = ['date', 'figure', ({ day }) => format.date(day)];
  const weight: Column<Weight> = ['weight', 'figure amount', ({ kg }) => format.weight(kg, unit)];
  const note: Column<Weight> = ['note', 'wide', (row) => asTyped(row.note)];

  if (weights.length > PER_BLOCK) {
    const noted = weights.filter((row) => row.note);
    const notes = table(noted, [date, weight, note]);
    return [list('weights', blocks(weights, unit)), notes && list('notes', notes)];
  }

  // Vets dose by the kilogram, whatever the household weighs in.
  const inKg: Column<Weight>[] =
    unit === 'kg' ? [] : [['inKg', 'figure amount', ({ kg }) => format.weight(kg, 'kg')]];
  const change = ({ kg }: Weight, index: number) => {
    const before = weights[index - 1];
    return before ? format.weightChange(before.kg, kg, unit) : format.number(null);
  };
  return list(
    'weights',
    table(weights, [date, weight, ...inKg, ['change', 'figure amount', change], note]),
  );
}
