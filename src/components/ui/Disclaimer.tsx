// Shown before the first sign-in, on every plan and in Settings.
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function Disclaimer() {
  return <AppText kind="caption">{useTranslation().t('common.disclaimer')}</AppText>;
}
