// Points to the writes that the server turned down.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClientState } from '@/hooks/useClient';
import { links } from '@/links';
import { ListRow, RowGroup } from '../ui/Rows';

export function UnsentNotice() {
  const { t } = useTranslation();
  const count = useClientState(({ failed }) => failed.length);
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="alert"
        tone="alert"
        title={t('sync.unsent', { count })}
        onPress={() => router.push(links.unsent)}
      />
    </RowGroup>
  );
}
