// Says so when this device holds changes that the server turned down, since no file will have them.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClientState } from '@/hooks/useClient';
import { links } from '@/links';
import { Notice } from '../ui/Notice';

export function LeftOut() {
  const { t } = useTranslation();
  const count = useClientState(({ failed }) => failed.length);
  if (count === 0) return null;
  return (
    <Notice
      icon="alert"
      text={t('exporting.leftOut', { count })}
      action={{ label: t('exporting.seeLeftOut'), onPress: () => router.push(links.unsent) }}
    />
  );
}
