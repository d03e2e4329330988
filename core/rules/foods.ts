// Adding and editing a food.
import { invalid } from '../api/errors';
import type { WriteOf } from '../api/writes';
import { fillsTheRest } from '../feeding/guide';
import { kcalIn } from '../feeding/portions';
import type { FoodDetails } from '../model/food';
import { refKey, type Change, type Ledger } from '../model/ledger';
import { MAIN_FOOD_LEAST_KCAL } from '../model/limits';
import { requireOwner } from './access';
import { isOutdated, requireFile, type WriteContext } from './context';

function requireUsableEnergy(food: FoodDetails) {
  const { kcalPer100g, serving, fixedPerDay } = food;
  if (kcalPer100g === null && serving === null) {
    throw invalid('food.kcalPer100g', 'A food needs kcalPer100g or a serving');
  }
  if (fixedPerDay && kcalIn(food, fixedPerDay) === null) {
    throw invalid('food.fixedPerDay.unit', "The food's energy is not known in this unit");
  }
  if (food.kind !== 'main') return;
  const least = MAIN_FOOD_LEAST_KCAL;
  if (kcalPer100g !== null && kcalPer100g < least.per100g) {
    throw invalid('food.kcalPer100g', `Must be ${least.per100g} or more for a main food`);
  }
  if (serving && serving.kcal < least[serving.unit]) {
    throw invalid('food.serving.kcal', `Must be ${least[serving.unit]} or more for a main food`);
  }
}

export function saveFood(
  ledger: Ledger,
  write: WriteOf<'saveFood'>,
  { tombstones }: WriteContext,
): Change[] {
  const { food, editedAt } = write;
  requireOwner(ledger);
  const { foods } = requireFile(ledger, food.petId);
  requireUsableEnergy(food);

  const existing = foods.find(({ id }) => id === food.id);
  if (tombstones.has(refKey({ ...food, collection: 'foods' }))) return [];
  if (isOutdated(write, existing)) return [];

  // Two foods that each filled the budget would feed it twice.
  const displaced = fillsTheRest(food)
    ? foods.filter((other) => other.id !== food.id && fillsTheRest(other))
    : [];
  return [{ ...food, editedAt }, ...displaced.map((other) => ({ ...other, onMenu: false }))].map(
    (record) => ({ collection: 'foods', record }),
  );
}
