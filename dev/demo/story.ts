// A demo pet placed on one household's calendar.
import { addDays, dayOf, daysBetween, instantAt } from '@core/days';
import type { Day, Instant } from '@core/model/fields';
import type { Caller } from '../../server/auth/caller';
import { later, MINUTE_MS } from '../../server/clock';
import type { DemoPet } from './pets';
import { idOf, wobble } from './seeded';

export interface Story extends DemoPet {
  petId: string;
  timeZone: string;
  firstDay: Day;
  today: Day;
  /** From the first day to today. */
  days: Day[];
}

export function storyOf(pet: DemoPet, owner: Caller, now: Instant): Story {
  const { timeZone } = owner.household;
  const firstDay = addDays(dayOf(owner.user.createdAt, timeZone), pet.addedOnDay);
  const today = dayOf(now, timeZone);
  const length = daysBetween(firstDay, today) + 1;
  const days = Array.from({ length }, (_, index) => addDays(firstDay, index));
  return { ...pet, petId: idOf(pet.details.name), timeZone, firstDay, today, days };
}

const LEEWAY_MINUTES = 20;
const LIE_IN_MINUTES = 55;

/** Near a time on the clock, and later on a weekend morning. */
export function around({ timeZone }: Story, day: Day, time: string, key: string): Instant {
  const isLieIn = time < '10:00' && [0, 6].includes(new Date(day).getUTCDay());
  const minutes = wobble(`${key} time`, LEEWAY_MINUTES) + (isLieIn ? LIE_IN_MINUTES : 0);
  return later(instantAt(day, time, timeZone), minutes * MINUTE_MS);
}
