// What a demo pet is given each day, by the plan then in force, and who logs it.
import { planOn } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import { feedingGuide } from '@core/feeding/guide';
import { kcalIn } from '@core/feeding/portions';
import type { FeedDetails } from '@core/model/entry';
import type { Day, Instant } from '@core/model/fields';
import type { Food, Portion } from '@core/model/food';
import type { PetFile } from '@core/model/ledger';
import type { Role } from './people';
import { happens, idOf, oneOf } from './seeded';
import { around, type Story } from './story';

const CHANCE = { missedLog: 0.025, note: 0.05, treat: 0.55, supplement: 0.9, swappedTurn: 0.25 };
const DAYS_BETWEEN_MISHAPS = 19;
const SUPPLEMENT_TIME = '08:00';

export interface Feeding {
  by: Role;
  entry: FeedDetails;
}

interface PetDay {
  story: Story;
  file: PetFile;
  day: Day;
  dayNumber: number;
}

const keyOf = ({ story, dayNumber }: PetDay, what: string) =>
  `${story.details.name} day ${dayNumber} ${what}`;

type Given = Pick<FeedDetails, 'kind' | 'foodName' | 'kcal'> & Partial<FeedDetails>;

/** The owner has the mornings and the member the rest, unless they swap. */
function feeding(petDay: PetDay, time: string, given: Given): Feeding {
  const { story, day, dayNumber } = petDay;
  const key = keyOf(petDay, time);
  const isMorning = time < '12:00';
  const isSwapped = happens(`day ${dayNumber} ${isMorning ? 'am' : 'pm'}`, CHANCE.swappedTurn);
  const blank = { foodId: null, portion: null, uneatenKcal: 0, mealNumber: null, note: null };
  const id = idOf(`${key} ${given.foodId ?? given.kind}`);
  return {
    by: isMorning === isSwapped ? 'member' : 'owner',
    entry: { ...blank, id, petId: story.petId, at: around(story, day, time, key), ...given },
  };
}

const helping = (food: Food, portion: Portion) => ({
  foodId: food.id,
  foodName: food.name,
  portion,
  kcal: Math.round(kcalIn(food, portion) ?? 0),
});

function meals(petDay: PetDay): Feeding[] {
  const { story, file, day } = petDay;
  const { mealsPerDay } = file.pet;
  const plan = planOn(file, day, story.timeZone);
  const rations = (plan && feedingGuide(plan.dailyKcal, file.foods, mealsPerDay)?.rations) ?? [];

  return story.mealTimes.flatMap((time, index) => {
    const key = keyOf(petDay, time);
    const mealNumber = index + 1;
    // Today's last meal is never logged, so that there is one to tap at any hour.
    const isUnlogged =
      day === story.today ? mealNumber === mealsPerDay : happens(`${key} missed`, CHANCE.missedLog);
    if (isUnlogged) return [];

    const remark = happens(`${key} noted`, CHANCE.note) ? oneOf(key, story.mealNotes) : null;
    return rations.flatMap(({ food, unit, perMeal }, place) => {
      const amount = perMeal[index];
      if (!amount) return [];
      const note = place === 0 ? (remark ?? null) : null;
      const served = helping(food, { amount, unit });
      return feeding(petDay, time, { kind: 'meal', mealNumber, note, ...served });
    });
  });
}

function pieces(petDay: PetDay, kind: 'treat' | 'supplement', times: string[]): Feeding[] {
  const food = petDay.file.foods.find((candidate) => candidate.kind === kind);
  if (food?.serving?.unit !== 'piece') return [];
  return times
    .filter((time) => happens(keyOf(petDay, time), CHANCE[kind]))
    .map((time) => feeding(petDay, time, { kind, ...helping(food, { amount: 1, unit: 'piece' }) }));
}

function mishaps(petDay: PetDay): Feeding[] {
  const mishap = oneOf(keyOf(petDay, 'mishap'), petDay.story.mishaps);
  if (!mishap || petDay.dayNumber % DAYS_BETWEEN_MISHAPS !== 0) return [];
  return [feeding(petDay, '14:20', { kind: 'treat', ...mishap })];
}

/** From `since` to the end of today, whatever the time is now. */
export function feedings(story: Story, file: PetFile, since: Instant): Feeding[] {
  const sinceDay = dayOf(since, story.timeZone);
  return story.days
    .map((day, dayNumber) => ({ story, file, day, dayNumber }))
    .filter(({ day }) => day >= sinceDay)
    .flatMap((petDay) => [
      ...meals(petDay),
      ...pieces(petDay, 'supplement', [SUPPLEMENT_TIME]),
      ...pieces(petDay, 'treat', story.treatTimes),
      ...mishaps(petDay),
    ])
    .filter(({ entry }) => entry.at > since);
}
