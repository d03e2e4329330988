// Tells the whole household that the portions have just changed, and why.
import { useTranslation } from 'react-i18next';
import { planNews, planOn } from '@core/coaching/planHistory';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { describeVersion, portionChange } from '@/text/describePlan';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';

export function PlanNews({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const plan = planNews(file, planOn(file, useToday(), useTimeZone()), useNow());
  return (
    plan && (
      <Notice
        icon="goal"
        title={t(portionChange(file, plan) ? 'versions.news' : 'versions.smallNews', file.pet)}
        text={describeVersion(file, plan, units)}
      />
    )
  );
}
