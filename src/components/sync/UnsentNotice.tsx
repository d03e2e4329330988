// Points to the writes that the server turned down, or that this device cannot read.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClientState } from '@/hooks/useClient';
import { links } from '@/links';
import { ListRow, RowGroup } from '../ui/Rows';

export function UnsentNotice() {
  const { t } = useTranslation();
  const [refused, unreadable] = useClientState(
    (state) => [state.failed.length, state.unreadable.length] as const,
  );
  const count = refused + unreadable;
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="alert"
        tone="alert"
        title={t(refused > 0 ? 'sync.unsent' : 'sync.unreadable', { count })}
        onPress={() => router.push(links.unsent)}
      />
    </RowGroup>
  );
}
