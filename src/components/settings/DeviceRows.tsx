// Settings that belong to this device.
import { useTranslation } from 'react-i18next';
import { APPEARANCES, chooseAppearance, useAppearance } from '@/theme/appearance';
import { ReminderRow } from '../reminders/ReminderRow';
import { AppText } from '../ui/AppText';
import { SegmentedSwitch } from '../ui/Choices';
import { Panel } from '../ui/Layout';
import { InstallRow } from './InstallRow';

export function DeviceRows() {
  const { t } = useTranslation();
  return (
    <>
      <Panel gap="sm">
        <AppText kind="rowTitle">{t('settings.appearance')}</AppText>
        <SegmentedSwitch
          label={t('settings.appearance')}
          options={APPEARANCES}
          labelOf={(appearance) => t(`settings.appearances.${appearance}`)}
          value={useAppearance()}
          onChange={chooseAppearance}
        />
      </Panel>
      <ReminderRow />
      <InstallRow />
    </>
  );
}
