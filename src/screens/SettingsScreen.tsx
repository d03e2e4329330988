import { useTranslation } from 'react-i18next';
import { AccountRows } from '@/components/settings/AccountRows';
import { DataRows } from '@/components/settings/DataRows';
import { DeviceRows } from '@/components/settings/DeviceRows';
import { HouseholdRows } from '@/components/settings/HouseholdRows';
import { ProfileRows } from '@/components/settings/ProfileRows';
import { ProRows } from '@/components/settings/ProRows';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Section } from '@/components/ui/Layout';
import { appVersion } from '@/services/appVersion';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="tab" title={t('tabs.settings')}>
      <Section label={t('household.you')}>
        <ProfileRows />
      </Section>
      <Section label={t('settings.device')}>
        <DeviceRows />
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
        <AppText kind="caption">{t('settings.version', { version: appVersion })}</AppText>
      </Section>
    </Page>
  );
}
