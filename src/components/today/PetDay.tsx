// One pet's day: its budget, who fed it last, what is left, and what to give next.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasOutgrownWeight } from '@core/coaching/standing';
import { dayTotals, type DayTotals } from '@core/feeding/dayTotals';
import { nextMeal } from '@core/feeding/meals';
import type { Day } from '@core/model/fields';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useNames } from '@/hooks/useNames';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { space } from '@/theme/tokens';
import { PlanNews } from '../plan/PlanNews';
import { WeighInDue } from '../plan/WeighInDue';
import type { PetProps } from '../shell/withPet';
import { PendingTag } from '../sync/PendingTag';
import { AppText } from '../ui/AppText';
import { Column, Panel, Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { BudgetBar, BudgetKey } from './BudgetBar';
import { BudgetRing } from './BudgetRing';
import { FedTwice } from './FedTwice';
import { LeftSomeButton } from './LeftSomeButton';
import { NextMealButton, NoNextMeal } from './NextMealButton';
import { OverBudget } from './OverBudget';
import { TreatButton } from './TreatButton';
import { TreatsOver, WhatIsLeft } from './WhatIsLeft';

function LastFed({ file }: PetProps) {
  const { t } = useTranslation();
  const [timeZone, today, nameOf] = [useTimeZone(), useToday(), useNames()];
  const meal = file.feeds.findLast(({ kind }) => kind === 'meal');
  if (!meal) return <AppText kind="caption">{t('today.neverFed')}</AppText>;
  const when = describe.moment(meal.at, today, timeZone);
  return (
    <AppText kind="caption" tone="inkSoft">
      {t('today.lastFed', { when, who: nameOf(meal.userId) })}
    </AppText>
  );
}

function WhatNext({
  file,
  totals,
  isCompact,
}: PetProps & { totals: DayTotals; isCompact: boolean }) {
  const meal = nextMeal(file, totals, useNow(), useTimeZone());
  return (
    <>
      <WhatIsLeft file={file} totals={totals} meal={meal} isCompact={isCompact} />
      {meal ? <NextMealButton file={file} meal={meal} /> : <NoNextMeal file={file} />}
      <Row spread wraps style={styles.extras}>
        <TreatButton file={file} totals={totals} />
        <LeftSomeButton file={file} />
      </Row>
    </>
  );
}

interface Props extends PetProps {
  day: Day;
  /** One of several pets takes less room. */
  isCompact: boolean;
}

export const PetDay = memo(function PetDay({ file, day, isCompact }: Props) {
  const { pet } = file;
  const [timeZone, now, isToday] = [useTimeZone(), useNow(), useToday() === day];
  const mayFeed = useMayLog(pet) && isToday;
  const totals = dayTotals(file, day, timeZone);
  // A past day with no logs is unknown, not a fast.
  const isKnown = isToday || totals.feeds.length > 0;

  return (
    <Column gap="sm" role="group" aria-label={pet.name}>
      <Panel>
        <Tappable onPress={() => router.push(links.pet(pet.id))}>
          <Row gap="lg">
            <BudgetRing
              totals={isKnown ? totals : { ...totals, leftKcal: null }}
              isCompact={isCompact}
            />
            <Column fills gap={isCompact ? undefined : 'xs'}>
              <AppText kind="heading" numberOfLines={isCompact ? 1 : undefined}>
                {pet.name}
              </AppText>
              <AppText kind="figure">
                {describe.eaten(isKnown ? totals.eatenKcal : null, totals.budgetKcal)}
              </AppText>
              {isToday && <LastFed file={file} />}
              <PendingTag petId={pet.id} />
            </Column>
          </Row>
        </Tappable>
        {isKnown && <BudgetBar totals={totals} />}
        {isKnown && !isCompact && <BudgetKey totals={totals} />}
        <TreatsOver totals={totals} isCompact={isCompact} />
        {mayFeed && <WhatNext file={file} totals={totals} isCompact={isCompact} />}
      </Panel>
      {isToday && <PlanNews file={file} />}
      <FedTwice pet={pet} totals={totals} />
      <OverBudget totals={totals} />
      {mayFeed && hasOutgrownWeight(file, totals.plan, now) && <WeighInDue pet={pet} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  // Their words line up with the card's, while their targets reach into its padding.
  extras: { marginTop: -space.sm, marginHorizontal: -space.md, marginBottom: -space.md },
});
