// Leads to the printable sheet.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { links } from '@/links';
import { ListRow, RowGroup } from '../ui/Rows';

export function FeedingSheetRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="print"
        title={t('sheet.title')}
        detail={t('today.sheetHint')}
        onPress={() => router.push(links.feedingSheet)}
      />
    </RowGroup>
  );
}
