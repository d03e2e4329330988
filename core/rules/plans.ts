// The writes that make a plan, and the upkeep that follows any write which bears on one.
import { invalid, refusal } from '../api/errors';
import type { Stamp, WriteOf } from '../api/writes';
import { scoreFromSteps } from '../coaching/bodyCondition';
import { isChosen, isHeld } from '../coaching/course';
import { GOAL_STEP_KG, goalLimitsKg } from '../coaching/goal';
import { isGrowing } from '../coaching/growth';
import { needsVet } from '../coaching/health';
import { gramsUnder, grownUpVersion, nextVersion } from '../coaching/planHistory';
import { goalTerms } from '../coaching/planTerms';
import { correctedAssessment, reviewPlan, type Revision } from '../coaching/review';
import { adultScore } from '../coaching/standing';
import { dayOf } from '../days';
import type { Instant } from '../model/fields';
import type { Change, Ledger, PetFile } from '../model/ledger';
import { within } from '../model/limits';
import { roundTo } from '../numbers';
import { weightToScore } from '../weights/checks';
import { requireOwner, requireRoomFor } from './access';
import { requireFile, type WriteContext } from './context';

export function newVersion(file: PetFile, { reason, terms }: Revision, write: Stamp): Change {
  const occasion = { reason, writeId: write.writeId, startsAt: write.editedAt };
  return { collection: 'plans', record: nextVersion(file, terms, occasion) };
}

export const madeBy = (file: PetFile, write: Stamp) =>
  file.plans.some(({ writeId }) => writeId === write.writeId);

/** What a new goal would be worked out from. Null unless the pet is a scored, weighed adult. */
export function goalBasis(file: PetFile, now: Instant, timeZone: string) {
  const today = dayOf(now, timeZone);
  const scored = adultScore(file, timeZone);
  const weight = file.weights.at(-1);
  if (!scored || !weight || isGrowing(file.pet, today)) return null;
  return { ...file, scored, weight, today };
}

export function assess(ledger: Ledger, write: WriteOf<'assess'>, { now }: WriteContext): Change[] {
  const { writeId, editedAt, petId, steps, vetScore } = write;
  requireOwner(ledger);
  const file = requireFile(ledger, petId);
  const score = steps ? scoreFromSteps(steps) : vetScore;
  if (!score || (steps && vetScore)) throw invalid('steps', 'Give either steps or vetScore');
  if (file.assessments.some(({ id }) => id === writeId)) return [];
  if (file.pet.conditions.includes('pregnant')) {
    throw refusal('needs_vet', "A score would take the litter's weight for the pet's own");
  }
  requireRoomFor(ledger, 'assessments', now);
  const weight = weightToScore(file.weights, editedAt);
  if (!weight) throw refusal('needs_weight', 'A score needs a weight from the last 30 days');

  const record = {
    id: writeId,
    petId,
    userId: ledger.user.id,
    steps: steps ?? null,
    score,
    weightId: weight.id,
    weightKg: weight.kg,
    createdAt: editedAt,
  };
  const changes: Change[] = [{ collection: 'assessments', record }];
  const isNewest = file.assessments.every(({ createdAt }) => createdAt <= editedAt);
  const basis = goalBasis({ ...file, assessments: [record] }, now, ledger.household.timeZone);
  if (isNewest && basis && !isHeld(file) && !needsVet(basis)) {
    changes.push(newVersion(file, { reason: 'assessment', terms: goalTerms(basis) }, write));
  }
  return changes;
}

/** The pet's file, for an owner's choice that is not older than the last. */
export function fileToPlan(ledger: Ledger, { petId, editedAt }: Stamp & { petId: string }) {
  requireOwner(ledger);
  const file = requireFile(ledger, petId);
  const lastChosen = file.plans.findLast(isChosen);
  if (lastChosen && lastChosen.startsAt > editedAt) {
    throw refusal('plan_changed', 'A newer plan has been chosen since');
  }
  return file;
}

export function setGoal(ledger: Ledger, write: WriteOf<'setGoal'>, { now }: WriteContext) {
  const file = fileToPlan(ledger, write);
  if (isHeld(file)) throw refusal('plan_paused', 'A plan on hold takes no goal');
  if (file.weights.length === 0) throw refusal('needs_weight', 'A goal needs a weight');
  const basis = goalBasis(file, now, ledger.household.timeZone);
  if (!basis) throw refusal('needs_assessment', 'A goal needs an assessment of the grown pet');

  const goalKg = roundTo(write.goalWeightKg, GOAL_STEP_KG);
  const limits = goalLimitsKg(basis.scored, basis.weight.kg);
  if (!within(goalKg, limits)) {
    throw invalid('goalWeightKg', `Must be from ${limits.min} to ${limits.max} kg for this pet`);
  }
  const terms = goalTerms({ ...basis, goalKg, ratePct: write.weeklyRatePct });
  return [newVersion(file, { reason: 'goal', terms }, write)];
}

/** Stores the adult plan that the calendar has already put in force. */
export function storeGrownUpPlan(ledger: Ledger, petId: string, now: Instant): Change[] {
  const { timeZone } = ledger.household;
  const file = ledger.files[petId];
  const record = file && grownUpVersion(file, dayOf(now, timeZone), timeZone);
  return record ? [{ collection: 'plans', record }] : [];
}

export function keepPlanInStep(ledger: Ledger, petId: string, write: Stamp, now: Instant) {
  const { timeZone } = ledger.household;
  const stored = ledger.files[petId];
  if (!stored) return [];

  const corrected = correctedAssessment(stored);
  const changes: Change[] = corrected ? [{ collection: 'assessments', record: corrected }] : [];
  const file = corrected ? { ...stored, assessments: [corrected] } : stored;
  const today = dayOf(now, timeZone);
  const scoredKgBefore = stored.assessments.at(-1)?.weightKg;
  const revision = reviewPlan({ file, today, timeZone, scoredKgBefore });
  if (revision) return [...changes, newVersion(file, revision, write)];

  const current = file.plans.at(-1);
  const grams = current ? gramsUnder(current, file) : null;
  if (current && grams !== current.gramsPerDay) {
    changes.push({ collection: 'plans', record: { ...current, gramsPerDay: grams } });
  }
  return changes;
}
