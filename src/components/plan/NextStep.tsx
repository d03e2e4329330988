// The one thing, if any, that a pet's plan needs from its household now.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isNear } from '@core/coaching/goal';
import { planNews, planOn } from '@core/coaching/planHistory';
import { courseBackToGoal, driftOffer, hasOutgrownWeight } from '@core/coaching/standing';
import { goalBasis } from '@core/rules/plans';
import { useSubmit } from '@/hooks/useAttempt';
import { useIsOwner, useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { useReadOnlyReason } from '@/hooks/useTier';
import { links } from '@/links';
import * as format from '@/text/format';
import { ReadOnlyMember, ReadOnlyPet } from '../pro/ReadOnly';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { WeighInDue } from './WeighInDue';

export function NextStep({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const submit = useSubmit();
  const isOwner = useIsOwner();
  const now = useNow();
  const readOnly = useReadOnlyReason(pet.id);
  const timeZone = useTimeZone();
  const plan = planOn(file, useToday(), timeZone);
  const offer = driftOffer(file);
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
  if (!plan) return null;
  if (hasOutgrownWeight(file, plan, now)) return <WeighInDue pet={pet} />;
  const basis = goalBasis(file, now, timeZone);
  const diet = basis && courseBackToGoal(basis);
  if (diet?.goalWeightKg) {
    const goal = { type: 'setGoal', petId: pet.id, goalWeightKg: diet.goalWeightKg } as const;
    const text = t('plan.regained', { name: pet.name, kcal: format.kcal(diet.dailyKcal) });
    return (
      <Notice icon="chart" text={text} action={forOwner(t('plan.dietAgain'), () => submit(goal))} />
    );
  }
  if (offer) {
    const accept = () => submit({ type: 'correctDrift', petId: pet.id, planVersion: plan.version });
    const text = t(`plan.drift.${offer.drift}`, {
      name: pet.name,
      kcal: format.kcal(offer.budget.dailyKcal),
    });
    return (
      <Notice
        icon="chart"
        text={text}
        action={forOwner(t(`plan.driftAction.${offer.drift}`), accept)}
      />
    );
  }
  if (
    plan.status === 'reached' &&
    !planNews(file, now) &&
    plan.goalWeightKg &&
    basis &&
    isNear(plan.goalWeightKg, basis.weight.kg)
  )
    return <Notice icon="goal" title={t('plan.reachedTitle')} text={t('plan.reached', pet)} />;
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
