// The switch for the weekly weigh-in, with its day and time.
import { useTranslation } from 'react-i18next';
import type { ReminderChoices } from '@core/reminders/choices';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Toggle } from '../ui/Toggle';
import { TimeRow } from './TimeRow';
import { WeekdayChoice } from './WeekdayChoice';

type WeighIn = ReminderChoices['weighIn'];

interface Props extends WeighIn {
  next: string | null;
  onChange: (changes: Partial<WeighIn>) => unknown;
}

export function WeighInReminder({ isOn, weekday, time, next, onChange }: Props) {
  const { t } = useTranslation();
  const title = t('reminders.weighIn');
  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon="weight"
          title={title}
          detail={(isOn && next) || t('reminders.weighInOff')}
          trailing={<Toggle label={title} isOn={isOn} onChange={(isOn) => onChange({ isOn })} />}
        />
        {isOn && (
          <WeekdayChoice
            label={t('reminders.weighInDay')}
            value={weekday}
            onChange={(weekday) => onChange({ weekday })}
          />
        )}
        {isOn && (
          <TimeRow
            title={t('reminders.time')}
            time={{
              label: t('reminders.weighInTime'),
              value: time,
              onChange: (time) => onChange({ time }),
            }}
          />
        )}
      </RowGroup>
      {isOn && <AppText kind="caption">{t('reminders.weighInNote')}</AppText>}
    </Column>
  );
}
