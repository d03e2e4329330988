import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { AccountRows } from '@/components/settings/AccountRows';
import { DataRows } from '@/components/settings/DataRows';
import { HouseholdRows } from '@/components/settings/HouseholdRows';
import { InstallRow } from '@/components/settings/InstallRow';
import { ProfileRows } from '@/components/settings/ProfileRows';
import { ProRows } from '@/components/settings/ProRows';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Section } from '@/components/ui/Layout';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="tab" title={t('tabs.settings')}>
      <Section label={t('household.you')}>
        <ProfileRows />
        <ReminderRow />
        <InstallRow />
      </Section>
      <Section label={t('tabs.household')}>
        <HouseholdRows />
      </Section>
      <Section label={t('pro.title')}>
        <ProRows />
      </Section>
      <Section label={t('exporting.yourData')}>
        <DataRows />
      </Section>
      <Section label={t('settings.account')}>
        <AccountRows />
      </Section>
      <Section label={t('settings.about')}>
        <Disclaimer />
        <AppText kind="caption">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </Section>
    </Page>
  );
}
