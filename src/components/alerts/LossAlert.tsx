// Weight that is coming off too fast, or with no diet to explain it.
import { useTranslation } from 'react-i18next';
import { moreFoodOffer, type RapidLoss } from '@core/alerts/rapidLoss';
import type { UnplannedLoss } from '@core/alerts/unplannedLoss';
import { isVetsFigure } from '@core/coaching/budget';
import { dayOf } from '@core/days';
import type { Pet } from '@core/model/pet';
import { roundTo } from '@core/numbers';
import { useSubmit } from '@/hooks/useAttempt';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useWeightAlerts } from '@/hooks/useCoaching';
import { useMayManage } from '@/hooks/useTier';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

function useExplaining(pet: Pet) {
  const { t } = useTranslation();
  const submit = useSubmit();
  const question = {
    title: t('alerts.explainTitle'),
    body: t('alerts.explainBody', pet),
    action: t('alerts.explainAction'),
  };
  const onPress = async () =>
    (await confirm(question)) && submit({ type: 'explainLoss', petId: pet.id });
  return useMayManage(pet.id) && { label: t('alerts.explained'), onPress };
}

function BirthHint({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  return pet.conditions.includes('pregnant') && <AppText>{t('alerts.givenBirth')}</AppText>;
}

function Rapid({ file, loss }: PetProps & { loss: RapidLoss }) {
  const { t } = useTranslation();
  const { pet, plans } = file;
  const [submit, mayManage, explain] = [useSubmit(), useMayManage(pet.id), useExplaining(pet)];
  const [plan, offer] = [plans.at(-1), moreFoodOffer(file, loss)];
  const kcal = format.kcal(offer?.dailyKcal ?? null);
  const vetAdvice =
    plan && isVetsFigure(plan) ? 'tellVet' : plan?.direction === 'lose' ? 'vetIfGoesOn' : 'vetNow';
  const text = [
    t('alerts.rapid', {
      rate: format.percent(roundTo(-loss.weeklyChangePct, 0.1)),
      date: format.dayAndMonth(dayOf(loss.since, useTimeZone())),
    }),
    offer && t('alerts.feedMore', { kcal }),
    t(`alerts.${vetAdvice}`, pet),
  ];

  async function feedMore() {
    const write = { type: 'slowLoss', petId: pet.id, planVersion: plan?.version ?? 0 } as const;
    if (await submit(write)) showToast(t('alerts.newBudget', { kcal }));
  }

  return (
    <Notice
      isAlert
      title={t('alerts.rapidTitle', pet)}
      text={text.filter(Boolean).join(' ')}
      action={mayManage && offer && { label: t('plan.driftAction.below'), onPress: feedMore }}
      lesserAction={!offer && explain}
    >
      <BirthHint pet={pet} />
    </Notice>
  );
}

function Unplanned({ file: { pet }, loss }: PetProps & { loss: UnplannedLoss }) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Notice
      isAlert
      title={t('alerts.unplannedTitle', pet)}
      text={t('alerts.unplanned', {
        share: format.percent(Math.round(loss.lostPct)),
        date: format.dayAndMonth(dayOf(loss.since, useTimeZone())),
        from: format.roughWeight(loss.fromKg, units),
        to: format.roughWeight(loss.toKg, units),
      })}
      lesserAction={useExplaining(pet)}
    >
      <BirthHint pet={pet} />
    </Notice>
  );
}

export function LossAlert({ file }: PetProps) {
  const { rapidLoss, unplannedLoss } = useWeightAlerts(file);
  if (rapidLoss) return <Rapid file={file} loss={rapidLoss} />;
  return unplannedLoss && <Unplanned file={file} loss={unplannedLoss} />;
}
