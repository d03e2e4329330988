// The plans that should not begin without a vet's word.
import { useTranslation } from 'react-i18next';
import { isVetsFigure } from '@core/coaching/budget';
import { isLargeChange, isYoungAdultsDiet } from '@core/coaching/standing';
import type { Pet } from '@core/model/pet';
import type { Plan } from '@core/model/plan';
import { useToday } from '@/hooks/useClock';
import { Notice } from '../ui/Notice';

export function VetFirst({ pet, plan }: { pet: Pet; plan: Plan }) {
  const { t } = useTranslation();
  const reasons = [
    isLargeChange(plan) && t('plan.vetFirst', pet),
    isYoungAdultsDiet(pet, plan, useToday()) && t('plan.vetFirstYoung', pet),
  ].filter(Boolean);
  if (reasons.length === 0 || isVetsFigure(plan)) return null;
  return <Notice icon="vet" title={t('plan.vetFirstTitle')} text={reasons.join(' ')} />;
}
