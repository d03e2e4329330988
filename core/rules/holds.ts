// Pausing a plan, resuming it, and putting the vet's figure in its place.
import { invalid, refusal } from '../api/errors';
import type { WriteOf } from '../api/writes';
import { currentVetsFigure } from '../coaching/budget';
import { needsVet } from '../coaching/health';
import { pausedTerms, resumedTerms, vetKcalLimits, vetTerms } from '../coaching/holds';
import { isPaused } from '../coaching/planHistory';
import { dayOf } from '../days';
import type { Instant } from '../model/fields';
import type { Change, Ledger } from '../model/ledger';
import { within } from '../model/limits';
import { weightToScore } from '../weights/checks';
import type { WriteContext } from './context';
import { fileToPlan, newVersion } from './plans';

function momentOf(ledger: Ledger, write: WriteOf<'setPlanStatus' | 'setVetKcal'>, now: Instant) {
  const file = fileToPlan(ledger, write);
  const weight = file.weights.at(-1);
  if (!weight) throw refusal('needs_weight', 'A plan needs a weight');
  const { timeZone } = ledger.household;
  return { file, weight, timeZone, today: dayOf(now, timeZone) };
}

export function setPlanStatus(
  ledger: Ledger,
  write: WriteOf<'setPlanStatus'>,
  { now }: WriteContext,
): Change[] {
  const moment = momentOf(ledger, write, now);
  const { file, weight } = moment;
  if (write.status === 'paused') {
    const terms = pausedTerms(file, weight);
    return isPaused(file) ? [] : [newVersion(file, { reason: 'paused', terms }, write)];
  }

  if (needsVet(file)) throw refusal('needs_vet', "The pet's health rules out a worked-out plan");
  if (!isPaused(file) && !currentVetsFigure(file.plans)) return [];
  if (!weightToScore(file.weights, write.editedAt)) {
    throw refusal('needs_weight', 'Resuming needs a weight from the last 30 days');
  }
  return [newVersion(file, { reason: 'resumed', terms: resumedTerms(moment) }, write)];
}

export function setVetKcal(ledger: Ledger, write: WriteOf<'setVetKcal'>, { now }: WriteContext) {
  const moment = momentOf(ledger, write, now);
  const limits = vetKcalLimits(moment.file, moment.weight);
  if (!within(write.dailyKcal, limits)) {
    throw invalid('dailyKcal', `Must be from ${limits.min} to ${limits.max} kcal for this pet`);
  }
  const terms = vetTerms(moment, write.dailyKcal);
  return [newVersion(moment.file, { reason: 'vet', terms }, write)];
}
