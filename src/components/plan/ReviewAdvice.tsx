// Why the plan that adapts has left the budget alone, or cannot mend the pace by itself.
import { useTranslation } from 'react-i18next';
import { useHasLossAlert, useReviewAdvice } from '@/hooks/useCoaching';
import { useTierAllows } from '@/hooks/useTier';
import { describePace } from '@/text/describePlan';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';

const ICONS = { overfed: 'meal', atFloor: 'info', stalled: 'vet', raisesFutile: 'vet' } as const;

export function ReviewAdvice({ file, vetOnly }: PetProps & { vetOnly?: boolean }) {
  const { t } = useTranslation();
  const adapts = useTierAllows('dynamicPlans');
  const advice = useReviewAdvice(file);
  const plan = file.plans.at(-1);
  if (useHasLossAlert(file) || !advice || !plan || file.pet.archived) return null;
  // A call for the vet is for every tier.
  if ((vetOnly ?? !adapts) && ICONS[advice.outcome] !== 'vet') return null;

  const next = t(`review.${advice.outcome}.text`, {
    eaten: format.kcal('eatenKcal' in advice ? advice.eatenKcal : null),
    budget: format.kcal(plan.dailyKcal),
  });
  return (
    <Notice
      icon={ICONS[advice.outcome]}
      title={t(`review.${advice.outcome}.title`)}
      text={`${describePace(file.pet, plan, advice.weeklyChangePct)} ${next}`}
    />
  );
}
