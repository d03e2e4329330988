// Says what has gone wrong with this device's storage: the gravest thing only.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClient, useClientState, useIsSignedIn } from '@/hooks/useClient';
import { links } from '@/links';
import { forgetLostReminders, useLostReminders } from '@/services/lostReminders';
import { Notice } from '../ui/Notice';
import { useHasLasted } from './useHasLasted';

const PATIENCE_MS = 2000;

function LostReminders() {
  const { t } = useTranslation();
  const isLost = useLostReminders(({ key }) => key !== null);
  if (!useIsSignedIn() || !isLost) return null;
  return (
    <Notice
      icon="reminder"
      title={t('storage.reminders.title')}
      text={t('storage.reminders.text')}
      action={{ label: t('storage.reminders.set'), onPress: () => router.push(links.reminders) }}
      lesserAction={{ label: t('storage.reminders.leave'), onPress: forgetLostReminders }}
    />
  );
}

function News() {
  const { t } = useTranslation();
  const client = useClient();
  const news = useClientState(({ storageNews }) => storageNews[0]);
  if (!news) return <LostReminders />;
  return (
    <Notice
      title={t(`storage.${news}.title`)}
      text={t(`storage.${news}.text`)}
      lesserAction={{ label: t('storage.dismiss'), onPress: () => client.dismiss(news) }}
    />
  );
}

function Unstored({ count }: { count: number }) {
  const { t } = useTranslation();
  const isOnline = useClientState(({ online }) => online);
  if (!useHasLasted(PATIENCE_MS) && isOnline) return <News />;
  return (
    <Notice
      isAlert
      title={t('storage.unstored.title')}
      text={t('storage.unstored.text', { count })}
    />
  );
}

export function StorageNotice() {
  const count = useClientState(({ unstoredCount }) => unstoredCount);
  return count > 0 ? <Unstored count={count} /> : <News />;
}
