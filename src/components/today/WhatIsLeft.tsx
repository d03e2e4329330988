// What remains of the budget in real things, and a word when treats have passed their tenth.
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import type { NextMeal } from '@core/feeding/meals';
import { treatRoomKcal, whatIsLeft, type Amount } from '@core/feeding/whatIsLeft';
import { sum } from '@core/numbers';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';

interface Props extends PetProps {
  totals: DayTotals;
  meal: NextMeal | null;
  isCompact: boolean;
}

export function WhatIsLeft({ file, totals, meal, isCompact }: Props) {
  const { t } = useTranslation();
  const overKcal = sum(meal?.helpings.map(({ kcal }) => kcal) ?? []) - (totals.leftKcal ?? 0);
  // With several pets to feed, the buttons' own amounts are enough to read.
  if (totals.feeds.length === 0 || (isCompact && meal?.isDue && overKcal <= 0)) return null;
  const left = whatIsLeft(file, totals, meal?.number ?? null);
  const worded = ({ food, portion }: Amount) =>
    t('left.amountOf', { amount: format.portion(portion), name: food.name });
  // Above the button, a figure that counted the meal in would be read as its amount.
  const isBesideMeal = meal !== null && overKcal <= 0;
  const mains = isBesideMeal
    ? left.spare && worded(left.spare)
    : left.mains.map(worded).join(' + ');
  const treat = left.treat && worded(left.treat);
  const what = mains && treat ? t('left.either', { mains, treat }) : mains || treat;
  if (!what) return null;
  const form = isBesideMeal ? 'besideMeals' : meal && !treat ? 'mealOver' : 'today';
  return (
    <AppText kind={isCompact ? 'caption' : 'prose'} tone="inkSoft">
      {t(`left.${form}`, { what, over: format.kcal(overKcal) })}
    </AppText>
  );
}

export function TreatsOver({ totals, isCompact }: Pick<Props, 'totals' | 'isCompact'>) {
  const { t } = useTranslation();
  const overKcal = -(treatRoomKcal(totals) ?? 0);
  return (
    overKcal > 0 && (
      <AppText kind={isCompact ? 'caption' : 'prose'} tone={dataTones.treat}>
        {t('left.treatsOver', { kcal: format.kcal(overKcal) })}
      </AppText>
    )
  );
}
