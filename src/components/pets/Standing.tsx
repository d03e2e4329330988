// How it is going and when to weigh next, in a few words.
import { useTranslation } from 'react-i18next';
import { isWeighInOverdue, nextWeighInDay } from '@core/alerts/weighIns';
import { hasLossAlert } from '@core/alerts/weightAlerts';
import { planOn } from '@core/coaching/planHistory';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useOutlook, useWeightAlerts } from '@/hooks/useCoaching';
import { useMayLog } from '@/hooks/useTier';
import { describeOutlook } from '@/text/describeOutlook';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';

export function Standing({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const [now, today, timeZone, units] = [useNow(), useToday(), useTimeZone(), useUnits()];
  const [found, alerts] = [useOutlook(file), useWeightAlerts(file)];
  const mayLog = useMayLog(pet);
  // Good news must not stand beside an alert.
  const isGood = ['steady', 'onPace', 'growing'].includes(found?.state ?? '');
  const isContradicted = isGood && Object.values(alerts).some(Boolean);
  const asksInVain = !mayLog && ['outOfDate', 'unconfirmed'].includes(found?.state ?? '');
  const outlook = isContradicted || asksInVain ? null : found;
  const plan = planOn(file, today, timeZone);
  const nextDay = nextWeighInDay(file, plan, timeZone);
  if (pet.archived || !nextDay) return null;

  // Nobody is asked for a weight that they cannot log, or that a notice asks for already.
  const isLeftUnsaid =
    !mayLog ||
    outlook?.state === 'unconfirmed' ||
    hasLossAlert(alerts) ||
    isWeighInOverdue(file, plan, now);
  if (!outlook && isLeftUnsaid) return null;
  const next =
    nextDay > today
      ? t('outlook.weighNext', { date: format.longDate(nextDay) })
      : t('outlook.weighToday');
  return (
    <AppText>
      {outlook && <AppText kind="proseStrong">{`${t(`outlook.title.${outlook.state}`)} `}</AppText>}
      {[outlook && describeOutlook(file, outlook, units, timeZone), !isLeftUnsaid && next]
        .filter(Boolean)
        .join(' ')}
    </AppText>
  );
}
