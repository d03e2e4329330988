// Today's amounts of a pet's foods.
import { planOn } from '@core/coaching/planHistory';
import { feedingGuide } from '@core/feeding/guide';
import type { PetFile } from '@core/model/ledger';
import { useTimeZone } from './useClient';
import { useToday } from './useClock';

/** Null with no budget or no main food. */
export function useGuide(file: PetFile, foods = file.foods) {
  const plan = planOn(file, useToday(), useTimeZone());
  return plan && feedingGuide(plan.dailyKcal, foods, file.pet.mealsPerDay);
}
