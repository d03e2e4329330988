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
  const [mains, treat] = [left.mains.map(worded).join(' + '), left.treat && worded(left.treat)];
  if (!mains && !treat) return null;
  const withTreat = !mains ? 'treat' : meal ? 'orMealsAndTreat' : 'orTreat';
  const withoutTreat = overKcal > 0 ? 'mealOver' : meal && overKcal < 0 ? 'mealsAndAll' : 'mains';
  const form = treat ? withTreat : withoutTreat;
  return (
    <AppText kind={isCompact ? 'caption' : 'prose'} tone="inkSoft">
      {t(`left.${form}`, { mains, treat, over: format.kcal(overKcal) })}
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
