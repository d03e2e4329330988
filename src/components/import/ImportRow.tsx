// The way to importing weights, for one pet or for any.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { links } from '@/links';
import { ListRow } from '../ui/Rows';

export function ImportRow({ pet }: { pet?: Pet }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="upload"
      title={t('importing.title')}
      detail={t('importing.rowHint')}
      onPress={() => router.push(links.importWeights(pet?.id))}
    />
  );
}
