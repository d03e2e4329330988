// A titled list in the report, and the table that most of them are.
import type { en } from '@/text/en';
import { t } from '@/text/i18n';
import { html, type Content, type Markup } from '../html';

type Words = (typeof en)['report'];

/** A `wide` column wraps, and takes the room that the others leave. */
export type Column<Row> = [
  name: keyof Words['column'],
  look: 'figure' | 'figure amount' | 'word' | 'wide',
  cell: (row: Row, index: number) => Content,
];

/** Null with no rows. */
export function table<Row>(rows: Row[], columns: Column<Row>[]) {
  if (rows.length === 0) return null;
  const heads = columns.map(
    ([name, look]) => html`<th class="${look} label">${t(`report.column.${name}`)}</th>`,
  );
  const line = (row: Row, index: number) =>
    html`<tr>
      ${columns.map(([, look, cell]) => html`<td class="${look}">${cell(row, index)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${heads}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}
    </tbody>
  </table>`;
}

export const list = (name: keyof Words['list'], content: Markup | null, caveat?: string | null) =>
  html`<section class="list">
    <header>
      <h2 class="large">${t(`report.list.${name}`)}</h2>
      <p class="soft">${caveat ?? (!content && t('report.none'))}</p>
    </header>
    ${content}
  </section>`;
