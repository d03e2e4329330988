// The way to a pet's health questions, with what they say now.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { ListRow } from '../ui/Rows';

export function HealthRow({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="health"
      title={t('health.title')}
      detail={describe.conditions(pet) || t('health.nothingNoted')}
      onPress={() => router.push(links.health(pet.id))}
    />
  );
}
