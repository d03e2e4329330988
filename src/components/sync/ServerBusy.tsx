// Says why a long job has stalled, while the server has asked this device to wait.
import { useTranslation } from 'react-i18next';
import { useClientState } from '@/hooks/useClient';
import { Notice } from '../ui/Notice';

export function ServerBusy() {
  const { t } = useTranslation();
  const isThrottled = useClientState(({ throttledCount }) => throttledCount > 0);
  return isThrottled && <Notice text={t('sync.serverBusy')} />;
}
