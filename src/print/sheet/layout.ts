// The sheet's layout, all in ems, and the largest type at which it should fit one page. That is
// estimated, as the web view that prints on Android runs no script that could measure it.
import { sum } from '@core/numbers';
import type { DayInWords, Remark } from '@/text/describeSheet';
import { inks } from '../printout';

/** In pixels, under the masthead and above the footer, on the smallest page: Letter or A4 on iOS. */
const ROOM = { width: 644, height: 810 };
const SIZES = [32, 28, 25, 22, 20, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9];
/** More pets than this take more pages rather than smaller type. */
const MOST_PETS_SQUEEZED = 5;
const COMFORTABLE_SIZE = 14;

const FOOD_COLUMN = 0.3;
/** Room for the word Breakfast. */
const LEAST_MEAL_EMS = 5.6;
const EMS_PER_CHARACTER = 0.52;
const LINE = 1.3;
const AMOUNT = 1.6;

const lengthOf = ({ label, parts }: Remark) =>
  sum([label, ...parts].map((part) => (typeof part === 'string' ? part : part.amount).length + 1));

function heightEms({ pet, budget, meals, foods, remarks }: DayInWords, widthEms: number) {
  const lines = (characters: number, share = 1) =>
    Math.ceil((characters * EMS_PER_CHARACTER) / (widthEms * share - 1));
  const mealColumn = (1 - FOOD_COLUMN) / meals.length;
  const rows = foods.map(({ food, servings }) => {
    const amounts = servings.map((serving) => {
      if (!serving) return 0;
      const amount = lines(serving.figure.length * AMOUNT + serving.unit.length + 1, mealColumn);
      return (
        AMOUNT * 1.2 + (amount - 1) * LINE + lines(serving.about?.length ?? 0, mealColumn / 0.8)
      );
    });
    return 0.4 + Math.max(lines(food.name.length, FOOD_COLUMN) * LINE, ...amounts);
  });
  const title = 2.2 * lines(2 * pet.name.length + 0.8 * budget.length + 6);
  const table = rows.length > 0 ? 1 + sum(rows) : 0;
  return 1.2 + title + table + sum(remarks.map((remark) => 0.25 + lines(lengthOf(remark)) * LINE));
}

function typeSize(days: DayInWords[]) {
  const mostMeals = Math.max(...days.map(({ meals }) => meals.length));
  const fits = (size: number) =>
    size * LEAST_MEAL_EMS * mostMeals <= ROOM.width * (1 - FOOD_COLUMN) &&
    size * sum(days.map((day) => heightEms(day, ROOM.width / size))) <= ROOM.height;
  const size = SIZES.find(fits) ?? COMFORTABLE_SIZE;
  return days.length > MOST_PETS_SQUEEZED ? Math.max(size, COMFORTABLE_SIZE) : size;
}

export const sheetStyles = (days: DayInWords[]) => `
  main section { padding: 0.5em 0 0.6em; border-bottom: 2px solid ${inks.ink}; break-inside: avoid;
    font-size: ${typeSize(days)}px; line-height: ${LINE} }
  main section header { display: flex; align-items: center; gap: 0.5em }
  main section header svg { width: 2.2em; height: 2.2em }
  main section h1 { flex: 1; font-size: 1.7em }
  main section .label { font-size: 0.7em; line-height: 1.4 }
  main section .small { font-size: 0.8em; line-height: 1.25 }
  main section header .small { max-width: 45%; font-size: min(0.8em, 14px); text-align: right; text-wrap: balance }
  main table { width: 100%; border-spacing: 0; table-layout: fixed }
  main thead td { width: ${FOOD_COLUMN * 100}% }
  main th, main td { padding-right: 0.6em; text-align: left; vertical-align: middle }
  main tbody tr > * { padding-block: 0.15em; border-bottom: 1px solid ${inks.hairline} }
  main td .large { font-size: ${AMOUNT}em }
  main section > p { margin-top: 0.25em }
  main section > p .label { margin-right: 0.6em }
  main section > p .large { letter-spacing: 0; line-height: 1 }
  main footer { padding-top: 8px; break-before: avoid }
`;
