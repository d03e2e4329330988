// Fills a household to the Pro tier's 20 pets, each with ten years of weights and a month of meals.
import { MAX_BATCH_ENTRIES } from '@core/api/writes';
import type { MemoryBackend } from '../../memoryBackend';
import { addPet, daysAgo, logMeal, logWeight, stamped, times } from './intents';

const WEIGHTS_A_PET = 520;
const FEEDS_A_PET = 120;

export async function fillHousehold(
  backend: MemoryBackend,
  email: string,
  firstPetId: string,
  note: string | null = null,
) {
  const { token, user } = await backend.signIn(email);
  const owner = backend.as(token);
  await backend.grantPro(user.householdId);
  const added = times(19, () => stamped(addPet()));
  for (const write of added) await owner.write(write);

  const entries = [firstPetId, ...added.map(({ pet }) => pet.id)].flatMap((petId) => [
    ...times(WEIGHTS_A_PET, (week) => stamped(logWeight(petId, { at: daysAgo(7 * week) }))),
    ...times(FEEDS_A_PET, (meal) =>
      stamped(logMeal(petId, { at: daysAgo(meal / 4), note: note && note + meal })),
    ),
  ]);
  while (entries.length > 0) await owner.writeEntries(entries.splice(0, MAX_BATCH_ENTRIES));
}
