// A screen from the later parts, and what shows if it is opened before they are here.
import { reloadAppAsync } from 'expo';
import { useNavigation } from 'expo-router';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyBowl } from '@/components/drawings/EmptyBowl';
import { Page } from '@/components/shell/Page';
import { ActionButton } from '@/components/ui/Buttons';
import { Empty, Loading } from '@/components/ui/Placeholder';
import { useClientState } from '@/hooks/useClient';
import { links } from '@/links';
import { laterPart } from './laterPart';
import { loadParts, useParts, type Parts } from './loadParts';

function AwaitedScreen() {
  const { t } = useTranslation();
  const hasFailed = useParts((loading) => loading.hasFailed);
  const isOnline = useClientState(({ online }) => online);
  const hasName = useClientState(({ ledger }) => Boolean(ledger?.user.displayName));
  const isTab = useNavigation().getState()?.type === 'tab';
  useEffect(() => void loadParts(), []);

  const waysOn = (
    <>
      <ActionButton label={t('common.retry')} onPress={loadParts} />
      {/* A newer version may have taken the script's place. Offline, a reload could end the app. */}
      {isOnline && (
        <ActionButton look="quiet" label={t('notLoaded.reload')} onPress={() => reloadAppAsync()} />
      )}
    </>
  );
  return (
    <Page
      kind={isTab ? 'tab' : 'pushed'}
      back={hasName && !isTab ? links.today : undefined}
      footer={hasFailed && waysOn}
    >
      {hasFailed ? (
        <Empty
          picture={<EmptyBowl width={120} />}
          title={t('notLoaded.title')}
          text={t(hasName ? 'notLoaded.textSignedIn' : 'notLoaded.text')}
        />
      ) : (
        <Loading text={t('notLoaded.loading')} />
      )}
    </Page>
  );
}

export const laterScreen = (pick: (parts: Parts) => ComponentType) =>
  laterPart(pick, AwaitedScreen);
