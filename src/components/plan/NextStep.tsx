// The one thing, if any, that a pet's plan needs from its household now.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isVetsFigure } from '@core/coaching/budget';
import { isNear } from '@core/coaching/goal';
import { planNews, planOn } from '@core/coaching/planHistory';
import { goalBasis } from '@core/rules/plans';
import { useSubmit } from '@/hooks/useSubmit';
import { useIsOwner, useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useWeightAlerts } from '@/hooks/useCoaching';
import { useReadOnlyReason, useTierAllows } from '@/hooks/useTier';
import { links } from '@/links';
import { ReadOnlyMember, ReadOnlyPet } from '../pro/ReadOnly';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function NextStep({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const submit = useSubmit();
  const isOwner = useIsOwner();
  const now = useNow();
  const readOnly = useReadOnlyReason(pet.id);
  const timeZone = useTimeZone();
  const plan = planOn(file, useToday(), timeZone);
  const isOffGoal = Object.values(useWeightAlerts(file)).some(Boolean);
  const hasCheckLeft = useTierAllows('assessments');
  const forOwner = (label: string, onPress: () => unknown) => isOwner && { label, onPress };

  if (pet.archived) {
    const restore = () => submit({ type: 'savePet', pet: { ...pet, archived: false } });
    return (
      <Notice
        icon="archive"
        text={t('pets.isArchived', pet)}
        action={forOwner(t('pets.restore'), restore)}
      />
    );
  }
  if (readOnly === 'member_read_only') return <ReadOnlyMember />;
  if (readOnly) return <ReadOnlyPet pet={pet} />;
  if (!plan || isVetsFigure(plan)) return null;
  const basis = goalBasis(file, now, timeZone);
  if (
    plan.status === 'reached' &&
    !planNews(file, plan, now) &&
    !isOffGoal &&
    plan.goalWeightKg &&
    basis &&
    isNear(plan.goalWeightKg, basis.weight.kg)
  )
    return (
      <Notice icon="goal" title={t('plan.reachedTitle')} text={t('plan.reached', pet)}>
        {hasCheckLeft && <AppText>{t('plan.checkAgain')}</AppText>}
      </Notice>
    );
  if (plan.goalWeightKg !== null || plan.direction === 'grow') return null;
  const check = () => router.push(links.assess(pet.id));
  return (
    <Notice
      icon="bodyCheck"
      text={t('plan.estimate', pet)}
      action={forOwner(t('assessment.start'), check)}
    />
  );
}
