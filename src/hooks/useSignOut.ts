// Signs out, asking first if some writes are only on this device.
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/Confirm';
import { hideToast } from '@/components/ui/Toast';
import { useAttempt } from './useAttempt';
import { useClient } from './useClient';
import { useUnsentWarning } from './useUnsentWarning';

/** The function resolves to whether it signed out. */
export function useSignOut() {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const unsent = useUnsentWarning();
  return async () => {
    const question = unsent && {
      title: t('settings.signOutTitle'),
      body: `${unsent} ${t('settings.signOutBody')}`,
      action: t('settings.signOut'),
    };
    if (question && !(await confirm(question))) return false;
    hideToast();
    return attempt(() => client.signOut());
  };
}
