// The next planned meal as one tap, with Undo. One that comes soon after another asks first.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isPaused } from '@core/coaching/planHistory';
import type { DayTotals } from '@core/feeding/dayTotals';
import { isServed } from '@core/feeding/guide';
import type { NextMeal } from '@core/feeding/meals';
import { mealToRepeat } from '@core/feeding/sittings';
import { useIsOwner } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { useFeeding } from '@/hooks/useFeeding';
import { useFeedQuestions } from '@/hooks/useFeedQuestions';
import { links } from '@/links';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

interface Props extends PetProps {
  /** One with no name or number repeats the last, for a pet with no budget. */
  meal: Pick<NextMeal, 'helpings'> & Partial<NextMeal>;
}

export function NextMealButton({ file, meal }: Props) {
  const { t } = useTranslation();
  const { entriesFor, log } = useFeeding();
  const { acceptsMeal } = useFeedQuestions();
  // The same grams of another food in the cupboard could be four times the energy.
  const hasOtherFoods = file.foods.filter(({ kind }) => kind === 'main').length > 1;

  async function feed() {
    const entries = entriesFor(meal.helpings, meal.number);
    if (!entries[0] || !(await acceptsMeal(file, entries[0]))) return;
    const what = meal.name ? t(`plan.meal.${meal.name}`) : t('log.kind.meal');
    await log(entries, t('today.fed', { what, name: file.pet.name }));
  }

  return (
    <ActionButton
      look={meal.isDue ? 'solid' : 'outline'}
      label={meal.name ? t(`today.feed.${meal.name}`) : t('hold.repeatMeal')}
      figure={meal.helpings.map(({ portion }) => format.portion(portion)).join(' + ')}
      note={hasOtherFoods ? meal.helpings.map(({ food }) => food.name).join(' + ') : undefined}
      onPress={feed}
    />
  );
}

/** In the button's place when there is no meal to offer. */
export function NoNextMeal({ file, totals }: PetProps & { totals: DayTotals }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { pet, foods } = file;
  const helpings = mealToRepeat(file, useNow());
  if (isPaused(file)) {
    return (
      <>
        <Row>
          <Icon name="pause" tone="inkQuiet" />
          <AppText>{t('hold.seePaused')}</AppText>
        </Row>
        {helpings.length > 0 && <NextMealButton file={file} meal={{ helpings }} />}
      </>
    );
  }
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
