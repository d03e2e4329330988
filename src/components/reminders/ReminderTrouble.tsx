// Why reminders that are switched on will not arrive, and the way to put it right.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ReminderKeeper } from '@/services/reminderKeeper';
import { Notice } from '../ui/Notice';

export function ReminderTrouble({ keeper }: { keeper: ReminderKeeper }) {
  const { t } = useTranslation();
  const { permission, hasFailed } = useStore(keeper.store);
  if (hasFailed) {
    return (
      <Notice
        isAlert
        title={t('reminders.failedTitle')}
        text={t('reminders.failed')}
        action={{ label: t('common.retry'), onPress: keeper.refresh }}
      />
    );
  }
  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      isAlert
      title={t('reminders.deniedTitle')}
      text={t('reminders.denied')}
      action={
        permission === 'askable'
          ? { label: t('reminders.allow'), onPress: keeper.askPermission }
          : { label: t('reminders.openSettings'), onPress: keeper.openSettings }
      }
    />
  );
}
