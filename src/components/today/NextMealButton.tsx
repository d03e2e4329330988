// The next planned meal as one tap, with Undo. One that comes soon after another asks first.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import { isServed } from '@core/feeding/guide';
import type { NextMeal } from '@core/feeding/meals';
import { useIsOwner } from '@/hooks/useClient';
import { useFeeding } from '@/hooks/useFeeding';
import { useFeedQuestions } from '@/hooks/useFeedQuestions';
import { links } from '@/links';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

export function NextMealButton({ file, meal }: PetProps & { meal: NextMeal }) {
  const { t } = useTranslation();
  const { entriesFor, log } = useFeeding();
  const { acceptsMeal } = useFeedQuestions();
  // The same grams of another food in the cupboard could be four times the energy.
  const hasOtherFoods = file.foods.filter(({ kind }) => kind === 'main').length > 1;

  async function feed() {
    const entries = entriesFor(meal.helpings, meal.number);
    if (!entries[0] || !(await acceptsMeal(file, entries[0]))) return;
    await log(entries, t('today.fed', { what: t(`plan.meal.${meal.name}`), name: file.pet.name }));
  }

  return (
    <ActionButton
      look={meal.isDue ? 'solid' : 'outline'}
      label={t(`today.feed.${meal.name}`)}
      figure={meal.helpings.map(({ portion }) => format.portion(portion)).join(' + ')}
      note={hasOtherFoods ? meal.helpings.map(({ food }) => food.name).join(' + ') : undefined}
      onPress={feed}
    />
  );
}

/** In the button's place when there is no meal to offer. */
export function NoNextMeal({ file: { pet, foods }, totals }: PetProps & { totals: DayTotals }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (!foods.some(isServed)) {
    const addFood = () => router.push(links.food(pet.id));
    return isOwner && <ActionButton look="outline" label={t('today.addFood')} onPress={addFood} />;
  }
  if (totals.budgetKcal === null) return null;
  if (totals.servedMealsKcal > 0 && totals.kcalByKind.meal === 0) {
    return <AppText kind="proseStrong">{t(`today.noneEaten.${pet.species}`)}</AppText>;
  }
  return (
    <Row>
      <Icon name="check" tone="teal" />
      <AppText kind="proseStrong">{t('today.allFed')}</AppText>
    </Row>
  );
}
