// Adding and editing a food.
import { invalid, refusal } from '../api/errors';
import type { WriteOf } from '../api/writes';
import { energyDoubt } from '../feeding/believable';
import { correctedFeeds } from '../feeding/correction';
import { fillsTheRest } from '../feeding/guide';
import { kcalIn, kcalPerUnit } from '../feeding/portions';
import type { FoodDetails } from '../model/food';
import { refKey, type Change, type Ledger, type PetFile } from '../model/ledger';
import { MAX_FOODS_PER_PET } from '../model/limits';
import { requireOwner } from './access';
import { isOutdated, requireFile, type WriteContext } from './context';

function requireUsableEnergy(food: FoodDetails) {
  const { kcalPer100g, serving, serveIn, fixedPerDay } = food;
  if (kcalPer100g === null && serving === null) {
    throw invalid('food.kcalPer100g', 'A food needs kcalPer100g or a serving');
  }
  if (fixedPerDay && kcalIn(food, fixedPerDay) === null) {
    throw invalid('food.fixedPerDay.unit', "The food's energy is not known in this unit");
  }
  if (serveIn && kcalPerUnit(food, serveIn) === null) {
    throw invalid('food.serveIn', "The food's energy is not known in this unit");
  }
  if (kcalPer100g !== null && energyDoubt(kcalPer100g, '100g', food.kind)) {
    throw invalid('food.kcalPer100g', 'No such food has this energy. Is it in kJ, or per kg?');
  }
  if (serving && energyDoubt(serving.kcal, serving.unit, food.kind)) {
    throw invalid('food.serving.kcal', `No such food has this energy in a ${serving.unit}`);
  }
}

export const hasRoomForFood = ({ foods }: Pick<PetFile, 'foods'>) =>
  foods.length < MAX_FOODS_PER_PET;

export function saveFood(
  ledger: Ledger,
  write: WriteOf<'saveFood'>,
  { tombstones }: WriteContext,
): Change[] {
  const { food, editedAt } = write;
  requireOwner(ledger);
  const { foods, feeds } = requireFile(ledger, food.petId);
  requireUsableEnergy(food);

  const existing = foods.find(({ id }) => id === food.id);
  if (tombstones.has(refKey({ ...food, collection: 'foods' }))) return [];
  if (isOutdated(write, existing)) return [];
  if (!existing && !hasRoomForFood({ foods })) {
    throw refusal('food_limit', `A pet may have up to ${MAX_FOODS_PER_PET} foods`);
  }

  // Two foods that each filled the budget would feed it twice.
  const displaced = fillsTheRest(food)
    ? foods.filter((other) => other.id !== food.id && fillsTheRest(other))
    : [];
  const saved = [{ ...food, editedAt }, ...displaced.map((other) => ({ ...other, onMenu: false }))];
  const corrected = write.correctsPast && existing ? correctedFeeds(feeds, existing, food) : [];
  return [
    ...saved.map((record): Change => ({ collection: 'foods', record })),
    ...corrected.map((record): Change => ({ collection: 'feeds', record })),
  ];
}
