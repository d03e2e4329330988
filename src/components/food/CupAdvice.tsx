// Suggests weighing once, to whoever serves by the cup.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ration } from '@core/feeding/guide';
import { gramsIn } from '@core/feeding/portions';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import { describeGrams } from '@/text/describeFood';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function CupAdvice({ ration: { food, unit, perMeal } }: { ration: Ration }) {
  const { t } = useTranslation();
  const mayManage = useMayManage(food.petId);
  const meal = { amount: Math.max(...perMeal), unit };
  if (unit !== 'cup' || meal.amount === 0) return null;
  const grams = gramsIn(food, meal);
  if (grams) {
    const words = { amount: format.portion(meal), grams: describeGrams(Math.round(grams)) };
    return <AppText kind="caption">{t('plan.checkTheCup', words)}</AppText>;
  }
  const edit = () => router.push(links.food(food.petId, { foodId: food.id }));
  return (
    mayManage && (
      <Notice
        icon="weight"
        text={t('plan.weighACup')}
        action={{ label: t('plan.enterCup'), onPress: edit }}
      />
    )
  );
}
