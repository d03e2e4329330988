// The row in Settings that leads to reminders, and says whether they will arrive.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isAnyOn } from '@core/reminders/choices';
import { useReminderKeeper } from '@/hooks/useReminders';
import { links } from '@/links';
import type { ReminderKeeper } from '@/services/reminderKeeper';
import { ListRow, RowGroup } from '../ui/Rows';

function RowSaying({ state }: { state: 'on' | 'off' | 'stopped' | 'browser' }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="reminder"
        title={t('reminders.title')}
        value={t(`reminders.state.${state}`)}
        onPress={() => router.push(links.reminders)}
      />
    </RowGroup>
  );
}

function PhoneRow({ keeper }: { keeper: ReminderKeeper }) {
  const state = useStore(keeper.store, ({ choices, held }) =>
    !choices || !isAnyOn(choices) ? 'off' : held.length > 0 ? 'on' : 'stopped',
  );
  return <RowSaying state={state} />;
}

export function ReminderRow() {
  const keeper = useReminderKeeper();
  return keeper ? <PhoneRow keeper={keeper} /> : <RowSaying state="browser" />;
}
