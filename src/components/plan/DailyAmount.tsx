// What to feed: the day's amount, and how it is split into meals.
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { helpingOf, type FeedingGuide } from '@core/feeding/guide';
import { mealNames } from '@core/feeding/meals';
import { servingsIn } from '@core/feeding/portions';
import type { Pet } from '@core/model/pet';
import { useSubmit } from '@/hooks/useSubmit';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { CupAdvice } from '../food/CupAdvice';
import { MealRow } from '../food/MealRow';
import { MenuFit } from '../food/MenuFit';
import { AppText } from '../ui/AppText';
import { SegmentedSwitch } from '../ui/Choices';
import { Dot, Hero } from '../ui/Figures';
import { Column, Section } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ListRow, RowGroup } from '../ui/Rows';

interface Props {
  pet: Pet;
  dailyKcal: number;
  guide: FeedingGuide | null;
}

const openFoods = ({ id }: Pet) => router.push(links.foods(id));

export function DailyAmount({ pet, dailyKcal, guide }: Props) {
  const { t } = useTranslation();
  const mayManage = useMayManage(pet.id);
  const [first, ...others] = [...(guide?.rations ?? [])].sort(
    (a, b) => Math.sign(b.perDay) - Math.sign(a.perDay),
  );
  if (!guide || !first) {
    return (
      <>
        <Hero
          figure={format.number(dailyKcal)}
          unit={t('plan.aDay', { amount: t('units.kcal') })}
        />
        <Notice
          icon="food"
          text={mayManage ? t('plan.noFood', pet) : t('plan.noFoodForMember', pet)}
        />
      </>
    );
  }
  const portion = { amount: first.perDay, unit: first.unit };
  const servings = servingsIn(first.food, portion);
  return (
    <>
      <Column>
        <Hero
          figure={format.portionFigure(portion)}
          unit={t('plan.aDay', { amount: format.portionUnit(portion) })}
        />
        <AppText>
          {describe.joined(
            first.food.name,
            servings && t('plan.about', { amount: format.portion(servings) }),
          )}
        </AppText>
        {others.map(({ food, unit, perDay }) => (
          <AppText key={food.id}>
            {t('plan.plus', { amount: format.portion({ amount: perDay, unit }), name: food.name })}
          </AppText>
        ))}
        <AppText>{t('plan.budget', { kcal: format.kcal(dailyKcal) })}</AppText>
      </Column>
      <MenuFit
        pet={pet}
        guide={guide}
        action={mayManage && { label: t('plan.changeFoods'), onPress: () => openFoods(pet) }}
      />
    </>
  );
}

export function MealSplit({ pet, guide }: Omit<Props, 'dailyKcal'>) {
  const { t } = useTranslation();
  const submit = useSubmit();
  const mayManage = useMayManage(pet.id);
  if (!guide) return null;
  const helpingsOf = (meal: number) =>
    guide.rations
      .map((ration) => helpingOf(ration, ration.perMeal[meal] ?? 0))
      .filter(({ portion }) => portion.amount > 0);
  return (
    <Section label={t('plan.mealsADay')}>
      {mayManage && (
        <SegmentedSwitch
          label={t('plan.mealsADay')}
          options={[1, 2, 3, 4]}
          labelOf={format.number}
          value={pet.mealsPerDay}
          onChange={(mealsPerDay) => submit({ type: 'savePet', pet: { ...pet, mealsPerDay } })}
        />
      )}
      <RowGroup>
        {mealNames(pet.mealsPerDay).map((name, meal) => (
          <MealRow key={name} title={t(`plan.meal.${name}`)} helpings={helpingsOf(meal)} />
        ))}
        <ListRow
          leading={<Dot tone={dataTones.treat} />}
          title={t('today.kind.treat')}
          value={t('plan.upTo', { kcal: format.kcal(guide.treatKcal) })}
        />
        {mayManage && <ListRow title={t('plan.changeFoods')} onPress={() => openFoods(pet)} />}
      </RowGroup>
      {guide.rations.map((ration) => (
        <Fragment key={ration.food.id}>
          {ration.food.energyIsEstimate && (
            <AppText kind="caption">{t('plan.estimatedFood', ration.food)}</AppText>
          )}
          <CupAdvice ration={ration} />
        </Fragment>
      ))}
    </Section>
  );
}
