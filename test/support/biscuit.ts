// Biscuit, a dog of 20 kg who is on 560 kcal: 144 g of kibble in two meals.
import { randomUUID } from 'node:crypto';

const body = { species: 'dog', sex: 'male', neutered: true, activity: 'normal' };

export const biscuitOnADiet = (petId: string, at: string, name = 'Biscuit') => [
  {
    type: 'savePet',
    pet: { id: petId, name, customMinKg: 16, customMaxKg: 18, ...body },
  },
  { type: 'saveEntry', entry: { id: randomUUID(), petId, at, kind: 'weight', kg: 20 } },
  { type: 'assess', petId, steps: [3, 3, 2] },
  {
    type: 'saveFood',
    food: { id: randomUUID(), petId, name: 'Kibble', kind: 'main', kcalPer100g: 350 },
  },
];
