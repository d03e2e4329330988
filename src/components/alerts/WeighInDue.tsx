// A gentle nudge, once a weigh-in is a week overdue.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isWeighInOverdue } from '@core/alerts/weighIns';
import { planOn } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import type { PetProps } from '../shell/withPet';
import { ListRow, RowGroup } from '../ui/Rows';

export function WeighInDue({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet, weights } = file;
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  const plan = planOn(file, today, timeZone);
  if (!useMayLog(pet) || !isWeighInOverdue(file, plan, now)) return null;
  const date = describe.day(dayOf(weights.at(-1)?.at ?? now, timeZone), today);
  return (
    <RowGroup>
      <ListRow
        icon="weight"
        title={t('alerts.weighTitle', pet)}
        detail={plan?.direction === 'grow' ? t('alerts.weighGrowing') : t('alerts.weigh', { date })}
        onPress={() => router.push(links.log({ petId: pet.id, kind: 'weight' }))}
      />
    </RowGroup>
  );
}
