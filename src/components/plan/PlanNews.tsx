// Tells the whole household that the portions have just changed, and why.
import { useTranslation } from 'react-i18next';
import { planNews } from '@core/coaching/planHistory';
import { useUnits } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { describeVersion } from '@/text/describePlan';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';

export function PlanNews({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const plan = planNews(file, useNow());
  return (
    plan && (
      <Notice
        icon="goal"
        title={t('versions.news', file.pet)}
        text={describeVersion(file, plan, units)}
      />
    )
  );
}
