// What a sitter needs to know of one pet's day: its meals, the treats that fit, and supplements.
import { planOn } from '../coaching/planHistory';
import { hasOutgrownWeight } from '../coaching/standing';
import { feedingGuide, type Ration } from '../feeding/guide';
import { kcalPerUnit, SERVABLE_STEP, servingsIn, unitsOf } from '../feeding/portions';
import type { Day } from '../model/fields';
import type { Food, Portion } from '../model/food';
import type { PetFile } from '../model/ledger';
import { floorTo, roundTo } from '../numbers';

/** The most of this treat alone that fits. It is 0 if none does, and null if it has no energy. */
export function mostOf(treat: Food, allowedKcal: number): Portion | null {
  const [unit] = unitsOf(treat);
  const perUnit = kcalPerUnit(treat, unit);
  if (!perUnit) return null;
  const exact = allowedKcal / perUnit;
  // Nobody breaks a biscuit for the sake of a last half.
  const step = unit === 'piece' && exact >= 1 ? 1 : SERVABLE_STEP[unit];
  return { amount: floorTo(exact, step), unit };
}

/** Every mark of a kitchen, from a third of a can to a quarter of a spoon, is some of these parts. */
const FINEST_PARTS = 192;

/** Each weighed meal in the food's own cups or cans. Empty unless all can be measured that way. */
export function withoutAScale({ food, unit, perMeal }: Ration) {
  const meals = perMeal.map((amount) => servingsIn(food, { amount, unit }));
  const isOnAMark = ({ amount }: Portion) => Number.isInteger(roundTo(amount * FINEST_PARTS, 1e-3));
  return meals.every((meal) => !meal || isOnAMark(meal)) ? meals : [];
}

export function petDiet(file: PetFile, today: Day, timeZone: string) {
  const { pet, foods } = file;
  const plan = planOn(file, today, timeZone);
  const guide = plan && feedingGuide(plan.dailyKcal, foods, pet.mealsPerDay);
  const treats = foods.filter(({ kind }) => kind === 'treat');
  return {
    pet,
    plan,
    guide,
    isOutgrown: hasOutgrownWeight(file, plan, today),
    treats: guide ? treats.map((food) => ({ food, most: mostOf(food, guide.treatKcal) })) : [],
    supplements: foods.filter(({ kind }) => kind === 'supplement'),
  };
}

export type PetDiet = ReturnType<typeof petDiet>;

/** The kind of food that would turn kcal on the sheet into real amounts, if one was saved. */
export function missingFood({ plan, guide, treats }: PetDiet): 'main' | 'treat' | null {
  if (!guide) return plan && 'main';
  return treats.length === 0 && guide.treatKcal > 0 ? 'treat' : null;
}
