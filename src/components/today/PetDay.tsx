// One pet's day: its budget, who fed it last, its next meal, and what was logged.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { hasOutgrownWeight } from '@core/coaching/standing';
import { dayOf } from '@core/days';
import { dayTotals, during } from '@core/feeding/dayTotals';
import type { Day } from '@core/model/fields';
import { useClientState, useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useNames } from '@/hooks/useNames';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { EntryRow } from '../log/EntryRow';
import { PlanNews } from '../plan/PlanNews';
import { WeighInDue } from '../plan/WeighInDue';
import type { PetProps } from '../shell/withPet';
import { FailedWriteCard } from '../sync/FailedWriteCard';
import { PendingTag } from '../sync/PendingTag';
import { AppText } from '../ui/AppText';
import { Column, Panel, Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { BudgetBar, BudgetKey } from './BudgetBar';
import { BudgetRing } from './BudgetRing';
import { FedTwice } from './FedTwice';
import { NextMealButton } from './NextMealButton';
import { OverBudget } from './OverBudget';

function LastFed({ file }: PetProps) {
  const { t } = useTranslation();
  const [timeZone, today, nameOf] = [useTimeZone(), useToday(), useNames()];
  const meal = file.feeds.findLast(({ kind }) => kind === 'meal');
  if (!meal) return <AppText kind="caption">{t('today.neverFed')}</AppText>;
  const day = dayOf(meal.at, timeZone);
  const time = format.time(meal.at, timeZone);
  const when = day === today ? time : t('days.at', { day: describe.day(day, today), time });
  return (
    <AppText kind="caption" tone="inkSoft">
      {t('today.lastFed', { when, who: nameOf(meal.userId) })}
    </AppText>
  );
}

export const PetDay = memo(function PetDay({ file, day }: PetProps & { day: Day }) {
  const { t } = useTranslation();
  const { pet } = file;
  const [timeZone, now, isToday] = [useTimeZone(), useNow(), useToday() === day];
  const totals = dayTotals(file, day, timeZone);
  const { bounds, plan } = totals;
  const entries = [...totals.feeds, ...during(file.weights, bounds)].sort((a, b) =>
    a.at < b.at ? 1 : -1,
  );
  // A past day with no logs is unknown, not a fast.
  const isKnown = isToday || totals.feeds.length > 0;
  const refused = useClientState(({ failed }) =>
    failed.filter(
      ({ write }) =>
        write.type === 'saveEntry' &&
        write.entry.petId === pet.id &&
        during([write.entry], bounds).length > 0,
    ),
  );

  return (
    <Column gap="sm" role="group" aria-label={pet.name}>
      <Panel>
        <Tappable onPress={() => router.push(links.pet(pet.id))}>
          <Row gap="lg">
            <BudgetRing totals={isKnown ? totals : { ...totals, leftKcal: null }} />
            <Column fills gap="xs">
              <AppText kind="heading">{pet.name}</AppText>
              <AppText kind="figure">
                {describe.eaten(isKnown ? totals.eatenKcal : null, totals.budgetKcal)}
              </AppText>
              {isToday && <LastFed file={file} />}
              <PendingTag petId={pet.id} />
            </Column>
          </Row>
        </Tappable>
        {isKnown && <BudgetBar totals={totals} />}
        {isKnown && <BudgetKey totals={totals} />}
        {isToday && <NextMealButton file={file} totals={totals} />}
      </Panel>
      {isToday && <PlanNews file={file} />}
      {isToday && <FedTwice feeds={totals.feeds} />}
      <OverBudget totals={totals} />
      {isToday && hasOutgrownWeight(file, plan, now) && <WeighInDue pet={pet} />}
      {refused.map((item) => (
        <FailedWriteCard key={item.write.writeId} {...item} />
      ))}
      <Column>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <AppText kind="caption" centred>
            {isToday ? t('today.nothingYet') : t('today.nothing')}
          </AppText>
        )}
      </Column>
    </Column>
  );
});
