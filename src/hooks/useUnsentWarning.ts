// A sentence about the writes that are only on this device, or null if there are none.
import { useTranslation } from 'react-i18next';
import { useClientState } from './useClient';

export function useUnsentWarning() {
  const { t } = useTranslation();
  const count = useClientState(({ pending, failed }) => pending.length + failed.length);
  return count > 0 ? t('sync.onlyHere', { count }) : null;
}
