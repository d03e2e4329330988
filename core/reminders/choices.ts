// What one person has asked one phone to remind them of. Times are on the household's wall clock.
import { z } from 'zod';
import { USUAL_TIMES, type MealName } from '../feeding/meals';

const alarm = z.object({ isOn: z.boolean(), time: z.iso.time({ precision: -1 }) });

/** In the order in which they are shown. */
const eachMeal = z.object({
  breakfast: alarm,
  lunch: alarm,
  dinner: alarm,
  supper: alarm,
  only: alarm,
} satisfies Record<MealName, unknown>);

export const ALL_MEAL_NAMES = eachMeal.keyof().options;

export const reminderChoices = z.object({
  meals: z.object({ isOn: z.boolean(), each: eachMeal }),
  /** `weekday` is 1 for Monday up to 7 for Sunday. */
  weighIn: alarm.extend({ weekday: z.int().min(1).max(7) }),
});
export type ReminderChoices = z.infer<typeof reminderChoices>;

/** Each meal is on beneath the main switch, so that one added to a pet's day is not left out. */
export const ALL_OFF: ReminderChoices = {
  meals: {
    isOn: false,
    each: {
      breakfast: { isOn: true, time: USUAL_TIMES.breakfast },
      lunch: { isOn: true, time: USUAL_TIMES.lunch },
      dinner: { isOn: true, time: USUAL_TIMES.dinner },
      supper: { isOn: true, time: USUAL_TIMES.supper },
      only: { isOn: true, time: USUAL_TIMES.only },
    },
  },
  weighIn: { isOn: false, weekday: 6, time: '09:00' },
};

export const isAnyOn = ({ meals, weighIn }: ReminderChoices) => meals.isOn || weighIn.isOn;
