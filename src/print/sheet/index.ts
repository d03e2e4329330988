// The feeding sheet on paper: for each pet, its foods down the side and its meals across.
import type { Day } from '@core/model/fields';
import { portraits } from '@/components/drawings/art/portraits';
import type { DayInWords, Remark } from '@/text/describeSheet';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { asTyped, html } from '../html';
import { drawing, masthead } from '../parts';
import type { Printout } from '../printout';
import { sheetStyles } from './layout';

type FoodRow = DayInWords['foods'][number];

const servingCell = (serving: FoodRow['servings'][number]) =>
  serving
    ? html`<td>
        <p><span class="large">${serving.figure}</span> ${serving.unit}</p>
        <p class="small">${serving.about}</p>
      </td>`
    : html`<td class="soft">${t('sheet.nothing')}</td>`;

const foodRow = ({ food, servings }: FoodRow) =>
  html`<tr>
    <th>${asTyped(food.name)}</th>
    ${servings.map(servingCell)}
  </tr>`;

const mealTable = ({ meals, foods }: DayInWords) =>
  html`<table>
    <thead>
      <tr>
        <td></td>
        ${meals.map((meal) => html`<th class="label">${meal}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${foods.map(foodRow)}
    </tbody>
  </table>`;

function remarkLine({ label, parts }: Remark) {
  const sentence = parts.map((part) =>
    typeof part === 'string' ? asTyped(part) : html`<span class="large">${part.amount}</span>`,
  );
  return html`<p><span class="label">${label}</span> ${sentence}</p>`;
}

const petSection = (day: DayInWords) =>
  html`<section>
    <header>
      ${drawing(portraits[day.pet.species])}
      <h1>${asTyped(day.pet.name)}</h1>
      <p class="small">${day.budget}</p>
    </header>
    ${day.foods.length > 0 && mealTable(day)} ${day.remarks.map(remarkLine)}
  </section>`;

export function sheetPrintout(days: DayInWords[], today: Day): Printout {
  const date = format.date(today);
  const hasCat = days.some(({ pet }) => pet.species === 'cat');
  return {
    title: t('sheet.fileName', { date }),
    styles: sheetStyles(days),
    body: html`
      ${masthead(t('sheet.title'), date)} ${days.map(petSection)}
      <footer class="small">
        <p>${t('sheet.dated', { date })} ${hasCat && t('sheet.catsMustEat')}</p>
        <p>${t('common.disclaimer')}</p>
      </footer>
    `,
  };
}
