// A pet that has left the weight that it was to hold, and the way back in one tap.
import { useTranslation } from 'react-i18next';
import { courseBackToGoal, driftOffer, type Drift } from '@core/alerts/drift';
import type { Intent } from '@core/api/writes';
import { goalBasis } from '@core/rules/plans';
import { useSubmit } from '@/hooks/useSubmit';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { useWeightAlerts } from '@/hooks/useCoaching';
import { useMayManage } from '@/hooks/useTier';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

function WayBack({ file, drift }: PetProps & { drift: Drift }) {
  const { t } = useTranslation();
  const [pet, plan] = [file.pet, file.plans.at(-1)];
  const { way, trendKg, goalKg } = drift;
  const [submit, mayManage, units] = [useSubmit(), useMayManage(pet.id), useUnits()];
  const basis = goalBasis(file, useNow(), useTimeZone());
  const diet = basis && courseBackToGoal(basis, drift);
  const budget = diet ?? driftOffer(file, drift);
  const kcal = format.kcal(budget?.dailyKcal ?? null);
  const now = format.kcal(plan?.dailyKcal ?? null);
  const intent: Intent = diet
    ? { type: 'setGoal', petId: pet.id, goalWeightKg: goalKg }
    : { type: 'correctDrift', petId: pet.id, planVersion: plan?.version ?? 0 };
  const text = [
    t('alerts.drift', {
      trend: format.roughWeight(trendKg, units),
      goal: format.roughWeight(goalKg, units),
    }),
    t(`alerts.wayBack.${diet ? 'diet' : budget ? way : 'none'}`, { kcal, now }),
  ];
  const action = {
    label: diet ? t('plan.dietAgain') : t(`plan.driftAction.${way}`),
    onPress: async () => (await submit(intent)) && showToast(t('alerts.newBudget', { kcal })),
  };
  return (
    <Notice
      icon="chart"
      title={t(`alerts.driftTitle.${way}`, pet)}
      text={text.join(' ')}
      action={mayManage && budget && action}
    />
  );
}

export function DriftNotice({ file }: PetProps) {
  const { drift } = useWeightAlerts(file);
  return drift && !file.pet.archived && <WayBack file={file} drift={drift} />;
}
