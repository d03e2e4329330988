// One pet's part of the feeding sheet in words, for the paper and for the screen.
import { isVetsFigure } from '@core/coaching/budget';
import type { Ration } from '@core/feeding/guide';
import { mealNames } from '@core/feeding/meals';
import { missingFood, withoutAScale, type PetDiet } from '@core/report/feedingSheet';
import { conditions, joined } from './describe';
import * as format from './format';
import { t } from './i18n';

/** A labelled sentence, in which amounts stand out. */
export interface Remark {
  label: string;
  parts: (string | { amount: string })[];
}

/** Null for a meal that has none of this food. */
function servingsOf(ration: Ration) {
  const scooped = withoutAScale(ration);
  return ration.perMeal.map((amount, meal) => {
    if (amount === 0) return null;
    const [portion, roughly] = [{ amount, unit: ration.unit }, scooped[meal]];
    return {
      figure: format.portionFigure(portion),
      unit: format.portionUnit(portion),
      whole: format.portion(portion),
      about: roughly && t('plan.about', { amount: format.portion(roughly) }),
    };
  });
}

function mealsRemark({ pet, plan, guide }: PetDiet): Remark | null {
  if (!guide) {
    const why = plan ? t('sheet.noFood', { count: pet.mealsPerDay }) : t('sheet.noPlan');
    return { label: t('today.kind.meal'), parts: [why] };
  }
  const { overKcal, shortKcal } = guide;
  if (overKcal + shortKcal === 0) return null;
  const kcal = format.kcal(overKcal + shortKcal);
  return { label: t('sheet.check'), parts: [t(overKcal ? 'sheet.over' : 'sheet.short', { kcal })] };
}

function healthRemark({ pet, plan }: PetDiet): Remark | null {
  const parts = [
    pet.conditions.length > 0 && `${conditions(pet)}.`,
    plan && isVetsFigure(plan) && t('sheet.byVet'),
    pet.conditions.includes('diabetic') && t('sheet.diabetic'),
  ].filter(Boolean);
  return parts.length > 0 ? { label: t('health.title'), parts: [parts.join(' ')] } : null;
}

const growthRemark = ({ isOutgrown }: PetDiet): Remark | null =>
  isOutgrown ? { label: t('plan.growingTitle'), parts: [t('sheet.outgrown')] } : null;

function treatsRemark({ pet, guide, treats }: PetDiet): Remark | null {
  if (!guide) return null;
  const label = t('today.kind.treat');
  if (pet.conditions.includes('diabetic')) return { label, parts: [t('sheet.askFirst')] };
  if (guide.treatKcal === 0) return { label, parts: [t('sheet.noTreats')] };

  const fitting = treats.flatMap(({ food, most }) => (most?.amount ? { food, most } : []));
  const others = (key: 'tooRich' | 'free', which: PetDiet['treats']) => {
    const names = which.map(({ food }) => food.name).join(', ');
    return names ? ` ${t(`sheet.${key}`, { names })}` : '';
  };
  return {
    label,
    parts: [
      t('sheet.treats', { count: fitting.length, kcal: format.kcal(guide.treatKcal) }),
      ...fitting.flatMap(({ food, most }, index) => [
        index === 0 ? ' ' : `, ${t('sheet.or')} `,
        { amount: format.portion(most) },
        ` ${t('sheet.of', { name: food.name })}${index === fitting.length - 1 ? '.' : ''}`,
      ]),
      others(
        'tooRich',
        treats.filter(({ most }) => most?.amount === 0),
      ),
      others(
        'free',
        treats.filter(({ most }) => !most),
      ),
    ],
  };
}

function supplementsRemark({ supplements }: PetDiet): Remark | null {
  if (supplements.length === 0) return null;
  const listed = supplements.map(({ name, fixedPerDay, lastGiven }) => {
    if (fixedPerDay) return `${name}, ${t('plan.aDay', { amount: format.portion(fixedPerDay) })}`;
    return lastGiven ? t('sheet.lastGiven', { name, amount: format.portion(lastGiven) }) : name;
  });
  return { label: t('today.kind.supplement'), parts: [joined(...listed)] };
}

const REMARKS = [healthRemark, mealsRemark, growthRemark, treatsRemark, supplementsRemark];

export function describeDay(diet: PetDiet) {
  const { pet, plan, guide } = diet;
  return {
    pet,
    budget: plan ? t('plan.budget', { kcal: format.kcal(plan.dailyKcal) }) : '',
    missing: missingFood(diet),
    meals: guide ? mealNames(pet.mealsPerDay).map((name) => t(`plan.meal.${name}`)) : [],
    foods: (guide?.rations ?? []).map((ration) => ({
      food: ration.food,
      servings: servingsOf(ration),
    })),
    remarks: REMARKS.flatMap((remark) => remark(diet) ?? []),
  };
}

export type DayInWords = ReturnType<typeof describeDay>;
