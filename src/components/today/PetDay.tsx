// One pet's day: its budget, who fed it last, what is left, and what to give next.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { dayTotals } from '@core/feeding/dayTotals';
import type { Day } from '@core/model/fields';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useNames } from '@/hooks/useNames';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { AlertTag } from '../alerts/PetAlerts';
import { PetName } from '../pets/PetName';
import type { PetProps } from '../shell/withPet';
import { PendingTag } from '../sync/PendingTag';
import { AppText } from '../ui/AppText';
import { Column, Panel, Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { BudgetBar, BudgetKey } from './BudgetBar';
import { BudgetRing } from './BudgetRing';
import { CoachingNotices } from './CoachingNotices';
import { FedTwice } from './FedTwice';
import { OverBudget } from './OverBudget';
import { TreatsOver } from './WhatIsLeft';
import { WhatNext } from './WhatNext';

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

interface Props extends PetProps {
  day: Day;
  /** One of several pets takes less room. */
  isCompact: boolean;
}

export const PetDay = memo(function PetDay({ file, day, isCompact }: Props) {
  const { pet } = file;
  const [timeZone, isToday] = [useTimeZone(), useToday() === day];
  const mayLog = useMayLog(pet);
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
              <PetName name={pet.name} numberOfLines={isCompact ? 2 : undefined} />
              <AppText kind="figure">
                {describe.eaten(isKnown ? totals.eatenKcal : null, totals.budgetKcal)}
              </AppText>
              {isToday && <LastFed file={file} />}
              {isToday && <AlertTag file={file} />}
              <PendingTag petId={pet.id} />
            </Column>
          </Row>
        </Tappable>
        {isKnown && <BudgetBar totals={totals} />}
        {isKnown && !isCompact && <BudgetKey totals={totals} />}
        <TreatsOver totals={totals} isCompact={isCompact} />
        {mayLog && <WhatNext {...{ file, day, totals, isCompact }} />}
      </Panel>
      <FedTwice pet={pet} totals={totals} />
      <OverBudget totals={totals} />
      {isToday && <CoachingNotices file={file} />}
    </Column>
  );
});
