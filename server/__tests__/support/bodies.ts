// Request bodies that the server takes, with whatever a test cares about laid over them.
import { randomUUID } from 'node:crypto';
import { now } from './clock';

export const stamp = () => ({ writeId: randomUUID(), editedAt: now() });

export const petBody = (pet = {}) => ({
  ...stamp(),
  pet: {
    id: randomUUID(),
    name: 'Miso',
    species: 'cat',
    customMinKg: 3.5,
    customMaxKg: 5.5,
    sex: 'female',
    neutered: true,
    activity: 'normal',
    ...pet,
  },
});

export const foodBody = (petId, food = {}) => ({
  ...stamp(),
  food: { id: randomUUID(), petId, name: 'Dry food', kind: 'main', kcalPer100g: 380, ...food },
});

const entryBody = (petId, entry) => ({
  ...stamp(),
  entry: { id: randomUUID(), petId, at: now(), ...entry },
});

export const feedBody = (petId, entry = {}) =>
  entryBody(petId, { kind: 'meal', kcal: 90, ...entry });

export const weightBody = (petId, entry = {}) =>
  entryBody(petId, { kind: 'weight', kg: 6.5, ...entry });

/** A new write to the entry that `body` saved. */
export const editOf = (body, entry) => ({ ...stamp(), entry: { ...body.entry, ...entry } });
