// Taking up an offer of 10% more or less. Each holds only for the version that it was made on.
import { driftOffer } from '../alerts/drift';
import { moreFoodOffer } from '../alerts/rapidLoss';
import { refusal } from '../api/errors';
import type { WriteOf } from '../api/writes';
import type { PlanTerms } from '../coaching/planTerms';
import type { Change, Ledger, PetFile } from '../model/ledger';
import type { Plan } from '../model/plan';
import { requireOwner } from './access';
import { requireFile } from './context';
import { newVersion } from './plans';

function takeUp(
  ledger: Ledger,
  write: WriteOf<'correctDrift' | 'slowLoss'>,
  reason: Plan['reason'],
  offerFor: (file: PetFile) => Partial<PlanTerms> | null | undefined,
): Change[] {
  requireOwner(ledger);
  const file = requireFile(ledger, write.petId);
  const [current, offer] = [file.plans.at(-1), offerFor(file)];
  if (!offer || current?.version !== write.planVersion) {
    throw refusal('plan_changed', 'The plan or the trend has changed since this was offered');
  }
  return [newVersion(file, { reason, terms: { ...current, review: null, ...offer } }, write)];
}

export const correctDrift = (ledger: Ledger, write: WriteOf<'correctDrift'>) =>
  takeUp(ledger, write, 'drift', driftOffer);

export const slowLoss = (ledger: Ledger, write: WriteOf<'slowLoss'>) =>
  takeUp(ledger, write, 'tooFast', moreFoodOffer);
