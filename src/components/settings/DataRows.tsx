// Bringing history in, and taking it out.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { links } from '@/links';
import { ImportRow } from '../import/ImportRow';
import { ListRow, RowGroup } from '../ui/Rows';

export function DataRows() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ImportRow />
      <ListRow
        icon="download"
        title={t('exporting.title')}
        detail={t('exporting.hint')}
        onPress={() => router.push(links.exportData)}
      />
    </RowGroup>
  );
}
