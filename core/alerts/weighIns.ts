// When a pet should next be weighed.
import { addDays, dayOf, daysBetween } from '../days';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { newestLogged, watchedSeries } from './watched';

const GRACE_DAYS = 7;

function daysBetweenWeighIns({ plans }: PetFile, plan: Plan | null) {
  if (plan && plan.direction !== 'maintain') return 7;
  const needsWatching =
    !plan || plan.working.method === 'vet' || plans.some(({ weeklyRatePct }) => weeklyRatePct);
  return needsWatching ? 14 : 28;
}

export function nextWeighInDay(file: PetFile, plan: Plan | null, timeZone: string) {
  const last = file.weights.at(-1);
  return last ? addDays(dayOf(last.at, timeZone), daysBetweenWeighIns(file, plan)) : null;
}

export const isWeighInOverdue = (file: PetFile, plan: Plan | null, now: Instant) =>
  daysBetween(file.weights.at(-1)?.at ?? now, now) > daysBetweenWeighIns(file, plan) + GRACE_DAYS;

/** Whether a growing pet's amounts rest on a weight that it has probably left behind. */
export const isOutgrown = (file: PetFile, plan: Plan | null, now: Instant) =>
  plan?.direction === 'grow' && isWeighInOverdue(file, plan, now);

/** Whether the newest weigh-in is so far down that it takes a second to believe it. */
export function hasUnconfirmedFall(file: PetFile) {
  const weighIn = newestLogged(file);
  const believed = weighIn && watchedSeries(file, weighIn).readings.at(-1);
  return believed !== undefined && believed.kg > (weighIn?.kg ?? Infinity);
}
