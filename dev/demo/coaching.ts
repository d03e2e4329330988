// The writes that shape a demo pet's plan: adding it, weighing it each week, and checking its body.
import { addDays, instantAt } from '@core/days';
import type { Day, Instant } from '@core/model/fields';
import { roundTo } from '@core/numbers';
import { stamp, type SentWrite } from './backdatedServer';
import { idOf, wobble } from './seeded';
import { around, type Story } from './story';

/** What the owner did at one moment. */
interface Occasion {
  at: Instant;
  writes: SentWrite[];
}

export const addedAt = ({ firstDay, timeZone }: Story) => instantAt(firstDay, '15:30', timeZone);

export function arrival(story: Story): Occasion {
  const { petId, details, firstDay, daysOldWhenAdded, mealTimes } = story;
  const at = addedAt(story);
  const birthDate = addDays(firstDay, -daysOldWhenAdded);
  const pet = { ...details, id: petId, birthDate, mealsPerDay: mealTimes.length };
  const foods = story.foods.map((food): SentWrite => {
    const key = `${details.name} ${food.name}`;
    return { ...stamp(key, at), type: 'saveFood', food: { ...food, id: idOf(key), petId } };
  });
  return { at, writes: [{ ...stamp(details.name, at), type: 'savePet', pet }, ...foods] };
}

function trueWeightKg({ course }: Story, week: number) {
  const [fromWeek, fromKg] = course.findLast(([at]) => at <= week) ?? [0, 0];
  const [toWeek, toKg] = course.find(([at]) => at > week) ?? [Infinity, fromKg];
  return fromKg + ((toKg - fromKg) * (week - fromWeek)) / (toWeek - fromWeek);
}

function weighIn(story: Story, day: Day, week: number): Occasion {
  const { petId, details, scale } = story;
  const key = `${details.name} week ${week}`;
  const at = week === 0 ? addedAt(story) : around(story, day, '06:40', key);
  const kg = roundTo(trueWeightKg(story, week) + wobble(key, scale.errorKg), scale.stepKg);
  const note = story.weightNotesByWeek[week];
  const entry = { kind: 'weight', id: idOf(key), petId, at, kg, note } as const;
  const writes: SentWrite[] = [{ ...stamp(key, at), type: 'saveEntry', entry }];

  const steps = story.bodyChecksByWeek[week];
  if (steps) writes.push({ ...stamp(`${key} check`, at), type: 'assess', petId, steps });
  return { at, writes };
}

export const weighIns = (story: Story) =>
  story.days.filter((_, index) => index % 7 === 0).map((day, week) => weighIn(story, day, week));
