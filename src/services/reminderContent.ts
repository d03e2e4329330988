// What a reminder says, and the data that a tap gives back. Someone may have fed while this phone
// was closed, so a meal's reminder is a question and has no amount.
import { z } from 'zod';
import type { Pet } from '@core/model/pet';
import type { Reminder } from '@core/reminders/schedule';
import { t } from '@/text/i18n';
import type { LocalNotification } from './notifier';

export const reminderData = z.object({
  kind: z.enum(['meal', 'weighIn', 'pause']),
  /** The first pet to weigh. */
  petId: z.string().optional(),
});

/** More would push the rest of the text off a lock screen. */
const MOST_NAMES = 4;

export function petNames(pets: Pet[]) {
  const names = pets.map(({ name }) => name);
  if (names.length > MOST_NAMES) {
    const { length } = names.splice(MOST_NAMES - 1);
    names.push(t('reminders.others', { number: length }));
  }
  const last = names.pop() ?? '';
  return names.length > 0 ? t('reminders.and', { first: names.join(', '), last }) : last;
}

export function notificationOf(reminder: Reminder): LocalNotification {
  const { kind, at, pets } = reminder;
  const [first] = pets;
  const meal = reminder.kind === 'meal' && reminder.meal;
  return {
    id: `${kind}-${Date.parse(at)}`,
    at,
    content: {
      title: meal ? t(`plan.meal.${meal}`) : t(`reminders.says.${kind}.title`),
      body: t(`reminders.says.${kind}.body`, { names: petNames(pets) }),
      data: kind === 'weighIn' && first ? { kind, petId: first.id } : { kind },
    },
  };
}
