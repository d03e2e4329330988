// While a device that holds nothing yet fetches the household.
import { useTranslation } from 'react-i18next';
import { useClient, useClientState } from '@/hooks/useClient';
import { EmptyBowl } from '../drawings/EmptyBowl';
import { Page } from '../shell/Page';
import { ServerBusy } from '../sync/ServerBusy';
import { ActionButton } from '../ui/Buttons';
import { Empty, Loading } from '../ui/Placeholder';

export function FirstPull() {
  const { t } = useTranslation();
  const client = useClient();
  const isOnline = useClientState(({ online }) => online);
  const wasDamaged = useClientState(({ storageNews }) => storageNews.includes('cacheUnreadable'));
  const waiting = useClientState(({ pending }) => pending.length);
  const why = t(wasDamaged ? 'sync.waitingAgainText' : 'sync.waitingText');
  return (
    <Page
      footer={
        <ActionButton look="quiet" label={t('settings.signOut')} onPress={() => client.signOut()} />
      }
    >
      {isOnline ? (
        <Loading text={t('sync.fetching')} />
      ) : (
        <Empty
          picture={<EmptyBowl width={120} />}
          title={t('sync.waitingTitle')}
          text={waiting > 0 ? `${why} ${t('sync.keptToSend', { count: waiting })}` : why}
        />
      )}
      <ServerBusy />
    </Page>
  );
}
