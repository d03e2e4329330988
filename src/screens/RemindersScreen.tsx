import { useTranslation } from 'react-i18next';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { RingingPhone } from '@/components/reminders/RingingPhone';
import { Page } from '@/components/shell/Page';
import { Empty } from '@/components/ui/Placeholder';
import { useRemindedPets, useReminderKeeper } from '@/hooks/useReminders';
import { useIsReadOnlyMember } from '@/hooks/useTier';
import { links } from '@/links';

export function RemindersScreen() {
  const { t } = useTranslation();
  const keeper = useReminderKeeper();
  const [hasPets, isReadOnly] = [useRemindedPets().length > 0, useIsReadOnlyMember()];
  const why = !keeper ? 'browser' : isReadOnly ? 'readOnly' : 'noPets';
  return (
    <Page title={t('reminders.title')} back={links.settings}>
      {keeper && hasPets ? (
        <ReminderSettings keeper={keeper} />
      ) : (
        <Empty
          picture={<RingingPhone />}
          title={t(`reminders.${why}Title`)}
          text={t(why === 'readOnly' ? 'readOnly.member' : `reminders.${why}`)}
        />
      )}
    </Page>
  );
}
