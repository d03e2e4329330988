// What a sitter needs to know of one pet's day: its meals, the treats that fit, and supplements.
import { isOutgrown } from '../alerts/weighIns';
import { planOn } from '../coaching/planHistory';
import { lastPortionOf } from '../feeding/extras';
import { feedingGuide, type Ration } from '../feeding/guide';
import { mostOf, servingsIn } from '../feeding/portions';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';

/** Each weighed meal in the food's own cups or cans. Empty unless all can be measured that way. */
export function withoutAScale({ food, unit, perMeal }: Ration) {
  const meals = perMeal.map((amount) => servingsIn(food, { amount, unit }));
  return meals.every((meal, index) => meal ?? perMeal[index] === 0) ? meals : [];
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
    isOutgrown: isOutgrown(file, plan, today),
    treats: guide ? treats.map((food) => ({ food, most: mostOf(food, guide.treatKcal) })) : [],
    supplements: foods
      .filter(({ kind }) => kind === 'supplement')
      .map((food) => ({ ...food, lastGiven: lastPortionOf(file, food) })),
  };
}

export type PetDiet = ReturnType<typeof petDiet>;

/** The kind of food that would turn kcal on the sheet into real amounts, if one was saved. */
export function missingFood({ pet, plan, guide, treats }: PetDiet): 'main' | 'treat' | null {
  if (!guide) return plan && 'main';
  const hasRoom = guide.treatKcal > 0 && !pet.conditions.includes('diabetic');
  return treats.length === 0 && hasRoom ? 'treat' : null;
}
