// The next planned meal as one tap, with Undo. One that comes soon after another asks first.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import { isServed } from '@core/feeding/guide';
import { mealJustGiven, nextMeal, type NextMeal } from '@core/feeding/meals';
import type { FeedDetails } from '@core/model/entry';
import { entryRef } from '@core/rules/entries';
import { useSubmit } from '@/hooks/useAttempt';
import { useClient, useIsOwner, useTimeZone } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { useFeedQuestions } from '@/hooks/useFeedQuestions';
import { links } from '@/links';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { showToast } from '../ui/Toast';

export function NextMealButton({ file, totals }: PetProps & { totals: DayTotals }) {
  const { t } = useTranslation();
  const { pet } = file;
  const client = useClient();
  const submit = useSubmit();
  const [timeZone, isOwner] = [useTimeZone(), useIsOwner()];
  const { acceptsMealAfter } = useFeedQuestions(file);
  const meal = nextMeal(file, totals, useNow(), timeZone);

  async function feed({ number, name, helpings }: NextMeal) {
    const recent = mealJustGiven(file, client.now());
    if (recent && !(await acceptsMealAfter(recent))) return;

    const served = {
      petId: pet.id,
      kind: 'meal',
      at: client.now(),
      mealNumber: number,
      uneatenKcal: 0,
      note: null,
    } as const;
    const entries = helpings.map(({ food, portion, kcal }): FeedDetails => ({
      ...served,
      id: client.newId(),
      foodId: food.id,
      foodName: food.name,
      portion,
      kcal,
    }));
    const undo = () =>
      submit(...entries.map((entry) => ({ type: 'remove', ref: entryRef(entry) }) as const));
    if (await submit(...entries.map((entry) => ({ type: 'saveEntry', entry }) as const))) {
      showToast(t('today.fed', { meal: t(`plan.meal.${name}`), name: pet.name }), undo);
    }
  }

  if (meal) {
    const figure = meal.helpings.map(({ portion }) => format.portion(portion)).join(' + ');
    // The same grams of another food in the cupboard could be four times the energy.
    const hasOtherFoods = file.foods.filter(({ kind }) => kind === 'main').length > 1;
    return (
      <Column gap="xs">
        <ActionButton
          look={meal.isDue ? 'solid' : 'outline'}
          label={t(`today.feed.${meal.name}`)}
          figure={figure}
          onPress={() => feed(meal)}
        />
        {hasOtherFoods && (
          <AppText centred>{meal.helpings.map(({ food }) => food.name).join(' + ')}</AppText>
        )}
      </Column>
    );
  }
  if (!file.foods.some(isServed)) {
    return (
      isOwner && (
        <ActionButton
          look="outline"
          label={t('today.addFood')}
          onPress={() => router.push(links.food(pet.id))}
        />
      )
    );
  }
  if (totals.budgetKcal === null) return null;
  return (
    <Row>
      <Icon name="check" tone="teal" />
      <AppText kind="proseStrong">{t('today.allFed')}</AppText>
    </Row>
  );
}
