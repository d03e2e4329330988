// Asks for a growing pet's weight, since a budget for an old one underfeeds it.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { links } from '@/links';
import { Notice } from '../ui/Notice';

export function WeighInDue({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const onPress = () => router.push(links.log({ petId: pet.id, kind: 'weight' }));
  return (
    <Notice
      icon="weight"
      text={t('plan.outgrown', pet)}
      action={{ label: t('plan.weighNow'), onPress }}
    />
  );
}
