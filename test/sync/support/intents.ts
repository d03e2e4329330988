// Short ways to write what a person does.
import { randomUUID } from 'node:crypto';
import { write, type Intent } from '@core/api/writes';
import { DAY_MS } from '@core/days';
import { entryDetails, type EntryDetails } from '@core/model/entry';
import { foodDetails } from '@core/model/food';
import { petDetails } from '@core/model/pet';
import { entryRef } from '@core/rules/entries';

export const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

const CAT = { name: 'Miso', species: 'cat', sex: 'female', neutered: true, activity: 'normal' };

export const addPet = (fields = {}) => ({
  type: 'savePet' as const,
  pet: petDetails.parse({ id: randomUUID(), ...CAT, customMinKg: 3.5, customMaxKg: 5, ...fields }),
});

export const addFood = (petId: string) => ({
  type: 'saveFood' as const,
  food: foodDetails.parse({ id: randomUUID(), petId, name: 'Dry', kind: 'main', kcalPer100g: 380 }),
});

export const edit = (entry: object, fields: object) => ({
  type: 'saveEntry' as const,
  entry: entryDetails.parse({ ...entry, ...fields }),
});

export const logMeal = (petId: string, fields = {}) =>
  edit({ id: randomUUID(), petId, at: daysAgo(0), kind: 'meal', kcal: 100 }, fields);

export const logWeight = (petId: string, fields = {}) =>
  edit({ id: randomUUID(), petId, at: daysAgo(0), kind: 'weight', kg: 6 }, fields);

export const removeEntry = (entry: EntryDetails): Intent => ({
  type: 'remove',
  ref: entryRef(entry),
});

export const removePet = (petId: string): Intent => ({
  type: 'remove',
  ref: { collection: 'pets', petId, id: petId },
});

/** For tests that call a backend with no client to stamp their writes. */
export const stamped = (intent: Intent, editedAt = daysAgo(0)) =>
  write.parse({ ...intent, writeId: randomUUID(), editedAt });

export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));
