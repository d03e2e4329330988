// Which reminders a phone should hold. Each has a date of its own, because one day cannot be taken
// out of a repeating notification.
import { addDays, dayBounds, dayOf, instantAt, weekAround } from '../days';
import { dayTotals } from '../feeding/dayTotals';
import { isServed } from '../feeding/guide';
import { givenMealNumbers, mealNames, nextMeal, type MealName } from '../feeding/meals';
import type { Day, Instant } from '../model/fields';
import { inOrderAdded, type Ledger, type PetFile } from '../model/ledger';
import type { Pet } from '../model/pet';
import { readOnlyReason } from '../rules/readOnly';
import { ALL_MEAL_NAMES, type ReminderChoices } from './choices';

/** iOS keeps 64. The rest is room for those that a slow clock has yet to deliver. */
const MOST_PENDING = 60;
const DAYS_AHEAD = 28;
/** A weight from this many days before the chosen day counts as that week's. */
const JUST_WEIGHED_DAYS = 2;

export type Reminder = { at: Instant; pets: Pet[] } & (
  | { kind: 'meal'; /** Null when different meals share the time. */ meal: MealName | null }
  | { kind: 'weighIn' }
  /** The last one, which says that no more will come until the app is opened. */
  | { kind: 'pause' }
);

/**
 * Judged as of now and not at each reminder's time: a subscription's end date moves on at every
 * renewal, and a closed app would drop its pets at each of them.
 */
export const remindedFiles = (ledger: Ledger, now: Instant) =>
  inOrderAdded(ledger.files).filter(
    ({ pet }) => !pet.archived && !readOnlyReason(ledger, pet.id, now),
  );

/** As on Today, a meal is past once it or a later one is given, or all of the day's food is. */
function mealsLeft(file: PetFile, day: Day, timeZone: string) {
  const totals = dayTotals(file, day, timeZone);
  const given = givenMealNumbers(file.pet, totals.feeds, timeZone);
  const isMeasured = totals.budgetKcal !== null && file.foods.some(isServed);
  if (isMeasured && !nextMeal(file, totals, totals.bounds.start, timeZone)) return [];
  return mealNames(file.pet.mealsPerDay).slice(Math.max(0, ...given));
}

function mealReminders(
  files: PetFile[],
  { each }: ReminderChoices['meals'],
  today: Day,
  timeZone: string,
) {
  const chosen = ALL_MEAL_NAMES.filter((name) => each[name].isOn);

  function on(day: Day): Reminder[] {
    const waiting = files.map((file) => ({
      pet: file.pet,
      meals: day === today ? mealsLeft(file, day, timeZone) : mealNames(file.pet.mealsPerDay),
    }));
    const namesAt = new Map<Instant, MealName[]>();
    for (const name of chosen) {
      if (!waiting.some(({ meals }) => meals.includes(name))) continue;
      const at = instantAt(day, each[name].time, timeZone);
      namesAt.set(at, [...(namesAt.get(at) ?? []), name]);
    }
    return [...namesAt].map(([at, names]) => ({
      kind: 'meal',
      at,
      meal: names.length === 1 ? (names[0] ?? null) : null,
      pets: waiting.flatMap(({ pet, meals }) =>
        meals.some((name) => names.includes(name)) ? pet : [],
      ),
    }));
  }

  // Time zone sums are slow on a phone, so no more days are worked out than can be used.
  const later: Reminder[] = [];
  for (let days = 1; days <= DAYS_AHEAD + 1 && later.length < MOST_PENDING; days++) {
    later.push(...on(addDays(today, days)));
  }
  return [...on(today), ...later];
}

function weighInReminders(
  files: PetFile[],
  { weekday, time }: ReminderChoices['weighIn'],
  today: Day,
  timeZone: string,
) {
  const [latest = today] = weekAround(today, weekday);
  const days = Array.from({ length: DAYS_AHEAD / 7 + 2 }, (_, week) => addDays(latest, week * 7));
  return days.flatMap((day): Reminder[] => {
    const since = dayBounds(addDays(day, -JUST_WEIGHED_DAYS), timeZone).start;
    const pets = files.flatMap(({ pet, weights }) =>
      (weights.at(-1)?.at ?? '') < since ? pet : [],
    );
    return pets.length > 0 ? [{ kind: 'weighIn', at: instantAt(day, time, timeZone), pets }] : [];
  });
}

/**
 * In order of time. Those before `now` are today's meals and this week's weigh-in that are still
 * not logged, and so may stay on the phone's screen.
 */
export function wantedReminders(
  ledger: Ledger,
  { meals, weighIn }: ReminderChoices,
  now: Instant,
): Reminder[] {
  const { timeZone } = ledger.household;
  const [files, today] = [remindedFiles(ledger, now), dayOf(now, timeZone)];
  const all = [
    ...(meals.isOn ? mealReminders(files, meals, today, timeZone) : []),
    ...(weighIn.isOn ? weighInReminders(files, weighIn, today, timeZone) : []),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  const horizon = dayBounds(addDays(today, DAYS_AHEAD), timeZone).end;
  const past = all.filter(({ at }) => at <= now);
  const kept = all.filter(({ at }) => at < horizon).slice(0, past.length + MOST_PENDING - 1);
  const firstLeftOut = all[kept.length];
  return firstLeftOut ? [...kept, { kind: 'pause', at: firstLeftOut.at, pets: [] }] : kept;
}
