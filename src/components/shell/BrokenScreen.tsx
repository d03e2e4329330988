// Takes the place of one screen that threw. The tabs and the screens behind it carry on.
import { useNavigation, useRoute, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab, links } from '@/links';
import { useServices } from '@/services/services';
import { ActionButton } from '../ui/Buttons';
import { CrashPage } from './CrashPage';

export function BrokenScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const navigation = useNavigation();
  const route = useRoute().name;

  useEffect(
    () => reportError?.(error, { caughtBy: 'boundary', route }),
    [reportError, error, route],
  );
  // A tab stays mounted, so it would otherwise stay broken after the cause has gone.
  useEffect(() => navigation.addListener('focus', () => void retry()), [navigation, retry]);

  const wayOut =
    `/${route}` === links.pets
      ? { label: t('crash.toToday'), onPress: () => goToTab(links.today) }
      : { label: t('deadEnd.home'), onPress: () => goToTab(links.pets) };
  return (
    <CrashPage
      kind={navigation.getState()?.type === 'tab' ? 'tab' : 'pushed'}
      text={t('crash.screen')}
      footer={
        <>
          <ActionButton {...wayOut} />
          <ActionButton look="quiet" label={t('common.retry')} onPress={retry} />
        </>
      }
    />
  );
}
