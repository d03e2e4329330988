// The demo's pets: who they are, what they eat, and how their weight goes.
import type { z } from 'zod';
import type { foodDetails } from '@core/model/food';
import type { petDetails, Steps } from '@core/model/pet';

/** How old the household is when it is first opened. */
export const HISTORY_DAYS = 156;

/** Weeks count from the day that the pet was added. */
export interface DemoPet {
  details: Omit<z.input<typeof petDetails>, 'id' | 'birthDate' | 'mealsPerDay'>;
  /** Counted from the household's first day. */
  addedOnDay: number;
  daysOldWhenAdded: number;
  foods: Omit<z.input<typeof foodDetails>, 'id' | 'petId'>[];
  mealTimes: string[];
  /** Each is taken up about every other day. */
  treatTimes: string[];
  /** The true weight runs straight between these, on past the first opening, and then holds. */
  course: [week: number, kg: number][];
  scale: { stepKg: number; errorKg: number };
  bodyChecksByWeek: Record<number, Steps>;
  weightNotesByWeek: Record<number, string>;
  mealNotes: string[];
  /** What puts the odd day over budget. */
  mishaps: { foodName: string; kcal: number; note: string }[];
}

const labrador: DemoPet = {
  details: {
    name: 'Barley',
    species: 'dog',
    breedId: 'dog-labrador-retriever',
    sex: 'male',
    neutered: true,
    activity: 'normal',
  },
  addedOnDay: 0,
  daysOldWhenAdded: 2100,
  foods: [
    {
      name: 'Light chicken kibble',
      kind: 'main',
      kcalPer100g: 325,
      serving: { unit: 'cup', kcal: 290 },
    },
    { name: 'Liver biscuit', kind: 'treat', serving: { unit: 'piece', kcal: 28 } },
    { name: 'Joint chew', kind: 'supplement', serving: { unit: 'piece', kcal: 12 } },
  ],
  mealTimes: ['07:20', '18:00'],
  treatTimes: ['08:45', '13:10', '16:30'],
  course: [
    [0, 43.9],
    [3, 42.5],
    [6, 41.3],
    [12, 41.3],
    [17, 38.9],
    [22, 36.9],
    [30, 34.4],
  ],
  scale: { stepKg: 0.1, errorKg: 0.3 },
  bodyChecksByWeek: { 0: [3, 3, 2], 17: [2, 3, 2] },
  weightNotesByWeek: {
    0: 'The vet says it is time',
    12: 'Stuck for weeks now',
    17: 'Took his harness in a notch',
  },
  mealNotes: ['In the slow feeder', 'Gone in a minute', 'After a long walk', 'Soaked in water'],
  mishaps: [
    { foodName: 'Buttered toast', kcal: 160, note: 'Stolen from the counter' },
    { foodName: 'Sausage', kcal: 210, note: 'The neighbours again' },
    { foodName: 'Cheddar', kcal: 140, note: 'To hide his worming tablet' },
  ],
};

const houseCat: DemoPet = {
  details: {
    name: 'Olive',
    species: 'cat',
    breedId: 'cat-domestic-shorthair',
    sex: 'female',
    neutered: true,
    birthDateIsRough: true,
    activity: 'low',
  },
  addedOnDay: 90,
  daysOldWhenAdded: 2900,
  foods: [
    { name: 'Indoor dry food', kind: 'main', kcalPer100g: 345 },
    {
      name: 'Tuna in jelly',
      kind: 'main',
      kcalPer100g: 80,
      serving: { unit: 'pouch', kcal: 68 },
      fixedPerDay: { amount: 1, unit: 'pouch' },
    },
    { name: 'Dried chicken bite', kind: 'treat', serving: { unit: 'piece', kcal: 6 } },
  ],
  mealTimes: ['07:00', '18:30'],
  treatTimes: ['12:30', '16:00'],
  course: [
    [0, 6.8],
    [9, 6.37],
    [30, 5.75],
    [52, 5.15],
  ],
  scale: { stepKg: 0.05, errorKg: 0.04 },
  bodyChecksByWeek: { 0: [3, 2, 3] },
  weightNotesByWeek: { 7: 'Jumped onto the windowsill again' },
  mealNotes: ['Shouted for it', 'Fed away from the others'],
  mishaps: [{ foodName: 'Roast chicken', kcal: 45, note: 'Begged at the table' }],
};

const kitten: DemoPet = {
  details: {
    name: 'Pip',
    species: 'cat',
    breedId: 'cat-domestic-longhair',
    sex: 'male',
    neutered: false,
    activity: 'high',
  },
  addedOnDay: 113,
  daysOldWhenAdded: 68,
  foods: [{ name: 'Kitten kibble', kind: 'main', kcalPer100g: 405 }],
  mealTimes: ['07:05', '12:15', '17:15', '21:30'],
  treatTimes: [],
  course: [
    [0, 1.08],
    [6, 1.85],
    [16, 3.05],
    [28, 3.9],
    [42, 4.3],
  ],
  scale: { stepKg: 0.01, errorKg: 0.03 },
  bodyChecksByWeek: { 2: [2, 2, 2] },
  weightNotesByWeek: { 0: 'First day home, on the kitchen scale' },
  mealNotes: ['Fell asleep beside the bowl', 'Chased half of it round the kitchen'],
  mishaps: [],
};

export const DEMO_PETS = [labrador, houseCat, kitten];
