// The action that goes back to a worked-out plan, by way of a weigh-in if the last one is old.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isPaused } from '@core/coaching/planHistory';
import type { PetFile } from '@core/model/ledger';
import { weightToScore } from '@core/weights/checks';
import type { Action } from '@/components/ui/Buttons';
import { showToast } from '@/components/ui/Toast';
import { links } from '@/links';
import { useSubmit } from './useSubmit';
import { useNow } from './useClock';

export function useResume(file: PetFile): Action {
  const { t } = useTranslation();
  const submit = useSubmit();
  const petId = file.pet.id;
  if (!weightToScore(file.weights, useNow())) {
    const onPress = () => router.push(links.log({ petId, kind: 'weight' }));
    return { label: t('hold.weighToResume'), onPress };
  }
  return {
    label: isPaused(file) ? t('hold.resume') : t('hold.ownPlan'),
    onPress: async () =>
      (await submit({ type: 'setPlanStatus', petId, status: 'active' })) &&
      showToast(t('hold.wasResumed')),
  };
}
