// A gentle nudge, once a weigh-in is a week overdue or the last one was a big fall.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isOutgrown, isWeighInOverdue } from '@core/alerts/weighIns';
import { planOn } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useWeightAlerts } from '@/hooks/useCoaching';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { ListRow, RowGroup } from '../ui/Rows';

export function WeighInDue({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet, weights } = file;
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  const plan = planOn(file, today, timeZone);
  const { isFallUnconfirmed } = useWeightAlerts(file);
  if (!useMayLog(pet)) {
    const isStale = !pet.archived && isOutgrown(file, plan, now);
    return isStale && <Notice icon="weight" text={t('alerts.outgrown', pet)} />;
  }
  if (!isFallUnconfirmed && !isWeighInOverdue(file, plan, now)) return null;
  const date = describe.day(dayOf(weights.at(-1)?.at ?? now, timeZone), today);
  const why = plan?.direction === 'grow' ? t('alerts.weighGrowing') : t('alerts.weigh', { date });
  return (
    <RowGroup>
      <ListRow
        icon="weight"
        title={t(isFallUnconfirmed ? 'alerts.weighAgainTitle' : 'alerts.weighTitle', pet)}
        detail={isFallUnconfirmed ? t('alerts.weighAgain') : why}
        onPress={() => router.push(links.log({ petId: pet.id, kind: 'weight' }))}
      />
    </RowGroup>
  );
}
