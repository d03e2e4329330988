// What the food form saves, and what it shows when the food is opened again.
import { expect, test, vi } from 'vitest';
import { blankFood, foodValues, readFood } from '../foodValues';
import { peek } from '../useTextForm';

vi.mock('@/services/locale', () => ({ locale: { tag: 'de-DE', decimalMark: ',' } }));

const read = (values, more?) =>
  readFood(values, { ids: {}, species: 'dog', others: [], ...more }, peek);
const add = (typed, others = []) =>
  read({ ...blankFood('main'), name: 'Food', ...typed }, { others });
const edit = (source, typed?) => read({ ...foodValues(source), ...typed }, { source })?.food;

const ANALYSIS = {
  isFromAnalysis: true,
  protein: '27',
  fat: '15',
  fibre: '3,3',
  ash: '6,5',
  moisture: '10',
};
const POUCH = { serveIn: 'pouch', sizeOf: 'pouch', size: '85' };

test.each([
  { energy: '1550', energyUnit: 'kJ' },
  { energy: '77 kcal/2.9 oz can' },
  { energy: '3649 kcal/kg; 364 kcal/cup', serveIn: 'cup' },
  { energy: '1500 kcal/kg; 360 kcal/cup' },
  { energy: '1590 kcal/kg; 361 kcal/cup' },
  { energy: '83', ...POUCH, place: 'fixed', pouchADay: '⅓' },
  { energy: '3900 kcal/kg; 1.3 kcal/treat', kind: 'treat' },
  { energy: '0', kind: 'supplement', basis: 'piece' },
  ANALYSIS,
])('%j is the same after it is opened and saved', (typed) => {
  const { food } = add(typed);
  expect(edit(food)).toEqual(food);
});

test('an estimate is marked as one until an energy is typed over it', () => {
  const { food } = add(ANALYSIS);
  expect(food).toMatchObject({ kcalPer100g: 372, energyIsEstimate: true });
  expect(edit(food, POUCH).energyIsEstimate).toBe(true);
  expect(edit(food, { energy: '380' }).energyIsEstimate).toBe(false);
});

test.each([
  [{ energy: '3649 kcal/kg; 364 kcal/cup' }, { kcalPer100g: 364.9 }],
  [{ energy: '80', ...POUCH }, { kcalPer100g: 80 }],
  [{ energy: '360', basis: 'cup', size: '100' }, { serving: { kcal: 360 } }],
])('a new weight for a serving of %j keeps the label’s %j', (typed, kept) => {
  expect(edit(add(typed).food, { size: '125' })).toMatchObject(kept);
});

test('a set amount is asked for again when its unit changes', () => {
  const { food } = add({ energy: '80', place: 'fixed', gADay: '85' });
  expect(edit(food, POUCH)).toBeUndefined();
});

test('kibble for a pet on cans sets the cans, and fills the rest', () => {
  const cans = add({ energy: '70 kcal/can' }).food;
  expect(add({ energy: '380', canADay: '1' }, [cans])).toMatchObject({
    food: { onMenu: true, fixedPerDay: null },
    moved: { onMenu: true, fixedPerDay: { amount: 1, unit: 'can' } },
  });
});

test('a second can is not stacked on the first unasked, and can take its place', () => {
  const menu = [{ energy: '380' }, { energy: '70 kcal/can', place: 'fixed', canADay: '1' }].map(
    (typed) => add(typed).food,
  );
  const second = { energy: '150 kcal/can', canADay: '½' };
  expect(add(second, menu)).toBeUndefined();
  expect(add({ ...second, place: 'swaps' }, menu)).toMatchObject({
    food: { fixedPerDay: { amount: 0.5 } },
    moved: { serving: { kcal: 70 }, onMenu: false },
  });
});

test.each(['tube', 'pump', 'capsule'])('a %s counts as a piece', (word) => {
  const { food } = add({ kind: 'supplement', energy: `8.500 kcal/kg; 17 kcal/${word}` });
  expect(food.serving).toEqual({ unit: 'piece', kcal: 17 });
});
