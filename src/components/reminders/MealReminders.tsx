// The switch for meal reminders, and a time for each meal that a pet at home has.
import { useTranslation } from 'react-i18next';
import { mealNames, type MealName } from '@core/feeding/meals';
import { ALL_MEAL_NAMES, type ReminderChoices } from '@core/reminders/choices';
import { useRemindedPets } from '@/hooks/useReminders';
import { petNames } from '@/services/reminderContent';
import { Toggle } from '../ui/Toggle';
import { ReminderCard, type CardProps } from './ReminderCard';
import { TimeRow } from './TimeRow';

export function MealReminders(props: CardProps<ReminderChoices['meals']>) {
  const { t } = useTranslation();
  const { each } = props.chosen;
  const pets = useRemindedPets();

  function row(name: MealName) {
    const eaters = pets.filter(({ mealsPerDay }) => mealNames(mealsPerDay).includes(name));
    if (eaters.length === 0) return null;
    const [meal, alarm] = [t(`plan.meal.${name}`), each[name]];
    const change = (changes: Partial<typeof alarm>) =>
      props.onChange({ each: { ...each, [name]: { ...alarm, ...changes } } });
    return (
      <TimeRow
        key={name}
        title={meal}
        detail={eaters.length < pets.length ? petNames(eaters) : null}
        time={
          alarm.isOn && {
            label: t('reminders.mealTime', { meal }),
            value: alarm.time,
            onChange: (time) => change({ time }),
          }
        }
        trailing={<Toggle label={meal} isOn={alarm.isOn} onChange={(isOn) => change({ isOn })} />}
      />
    );
  }

  return (
    <ReminderCard part="meals" icon="meal" {...props}>
      {ALL_MEAL_NAMES.map(row)}
    </ReminderCard>
  );
}
