// The switch for the weekly weigh-in, with its day and time.
import { useTranslation } from 'react-i18next';
import type { ReminderChoices } from '@core/reminders/choices';
import { ReminderCard, type CardProps } from './ReminderCard';
import { TimeRow } from './TimeRow';
import { WeekdayChoice } from './WeekdayChoice';

export function WeighInReminder(props: CardProps<ReminderChoices['weighIn']>) {
  const { t } = useTranslation();
  const { chosen, onChange } = props;
  return (
    <ReminderCard part="weighIn" icon="weight" {...props}>
      <WeekdayChoice
        label={t('reminders.weighInDay')}
        value={chosen.weekday}
        onChange={(weekday) => onChange({ weekday })}
      />
      <TimeRow
        title={t('reminders.time')}
        time={{
          label: t('reminders.weighInTime'),
          value: chosen.time,
          onChange: (time) => onChange({ time }),
        }}
      />
    </ReminderCard>
  );
}
