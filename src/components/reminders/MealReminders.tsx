// The switch for meal reminders, and a time for each meal that a pet at home has.
import { useTranslation } from 'react-i18next';
import { mealNames, type MealName } from '@core/feeding/meals';
import { ALL_MEAL_NAMES, type ReminderChoices } from '@core/reminders/choices';
import { useRemindedPets } from '@/hooks/useReminders';
import { petNames } from '@/services/reminderContent';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Toggle } from '../ui/Toggle';
import { TimeRow } from './TimeRow';

type Meals = ReminderChoices['meals'];

interface Props extends Meals {
  next: string | null;
  onChange: (changes: Partial<Meals>) => unknown;
}

export function MealReminders({ isOn, each, next, onChange }: Props) {
  const { t } = useTranslation();
  const pets = useRemindedPets();

  function row(name: MealName) {
    const eaters = pets.filter(({ mealsPerDay }) => mealNames(mealsPerDay).includes(name));
    if (eaters.length === 0) return null;
    const [meal, alarm] = [t(`plan.meal.${name}`), each[name]];
    const change = (changes: Partial<typeof alarm>) =>
      onChange({ each: { ...each, [name]: { ...alarm, ...changes } } });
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

  const title = t('reminders.meals');
  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon="meal"
          title={title}
          detail={(isOn && next) || t('reminders.mealsOff')}
          trailing={<Toggle label={title} isOn={isOn} onChange={(isOn) => onChange({ isOn })} />}
        />
        {isOn && ALL_MEAL_NAMES.map(row)}
      </RowGroup>
      {isOn && <AppText kind="caption">{t('reminders.mealsNote')}</AppText>}
    </Column>
  );
}
