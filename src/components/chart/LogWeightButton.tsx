// Opens the log on this pet's weight.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { links } from '@/links';
import { ActionButton } from '../ui/Buttons';

export function LogWeightButton({ petId }: { petId: string }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      icon="add"
      label={t('log.weight')}
      onPress={() => router.push(links.log({ petId, kind: 'weight' }))}
    />
  );
}
