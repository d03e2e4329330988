// Offers to work a plan out again once it no longer suits the pet.
import { useTranslation } from 'react-i18next';
import type { PlanTerms } from '@core/coaching/planTerms';
import { goalToReplan, hasOutgrownGain } from '@core/coaching/standing';
import type { GoalDraft } from '@/hooks/useGoalDraft';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';

export function Replan({ file, terms, draft }: PetProps & { terms: PlanTerms; draft: GoalDraft }) {
  const { t } = useTranslation();
  const changedKg = goalToReplan(terms, file.pet, draft.scored);
  const goalKg = changedKg ?? (hasOutgrownGain(file, terms) ? terms.goalWeightKg : null);
  if (goalKg === null) return null;
  return (
    <Notice
      text={t(changedKg === null ? 'plan.outgrown' : 'plan.detailsChanged', file.pet)}
      action={{ label: t('plan.recalculate'), onPress: () => draft.change({ goalKg }) }}
    />
  );
}
