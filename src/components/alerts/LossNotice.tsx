// An alert about lost weight, with what the owner can do: feed more, or say what explains it.
import { useTranslation } from 'react-i18next';
import { currentVetsFigure, type Budget } from '@core/coaching/budget';
import { withCondition } from '@core/coaching/health';
import { useSubmit } from '@/hooks/useSubmit';
import { useIsOwner } from '@/hooks/useClient';
import { useMayManage } from '@/hooks/useTier';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

interface Props extends PetProps {
  title: string;
  facts: string;
  advice: string;
  offer: { type: 'slowLoss' | 'correctDrift'; budget: Budget | null };
}

export function LossNotice({ file: { pet, plans }, title, facts, advice, offer }: Props) {
  const { t } = useTranslation();
  const [submit, mayManage, isOwner] = [useSubmit(), useMayManage(pet.id), useIsOwner()];
  const [petId, planVersion] = [pet.id, plans.at(-1)?.version ?? 0];
  const kcal = format.kcal(offer.budget?.dailyKcal ?? null);
  const isPregnant = pet.conditions.includes('pregnant');
  const text = [
    facts,
    currentVetsFigure(plans) ? t('alerts.tellVet') : advice,
    offer.budget && mayManage && t('alerts.feedMore', { kcal }),
    offer.budget && !isOwner && t('alerts.ownerCanRaise', { kcal }),
    isPregnant && t('alerts.unlessBirth'),
  ];

  const feedMore = offer.budget && {
    label: t('plan.driftAction.below'),
    onPress: async () =>
      (await submit({ type: offer.type, petId, planVersion })) &&
      showToast(t('alerts.newBudget', { kcal })),
  };
  const noteBirth = isPregnant && {
    label: t('alerts.givenBirth'),
    onPress: () =>
      submit({
        type: 'setHealth',
        petId,
        conditions: withCondition(pet.conditions, 'nursing', true),
      }),
  };

  async function explain() {
    const question = {
      title: t('alerts.explainTitle'),
      body: t('alerts.explainBody', pet),
      action: t('alerts.explainAction'),
    };
    if (await confirm(question)) await submit({ type: 'explainLoss', petId });
  }

  return (
    <Notice
      isAlert
      title={title}
      text={text.filter(Boolean).join(' ')}
      action={mayManage && (feedMore ?? noteBirth)}
      lesserAction={mayManage && { label: t('alerts.explained'), onPress: explain }}
    />
  );
}
