// What follows from saving or deleting a weigh-in: the dynamic plan's review, and milestones.
import type { Write, WriteOf } from '../api/writes';
import { adjustedTerms } from '../coaching/dynamicPlan';
import { amendedMilestones, heldMilestones, newMilestones } from '../coaching/milestones';
import { versionBeforeMistake } from '../coaching/mistakenSteps';
import { daysBetween } from '../days';
import type { Instant } from '../model/fields';
import type { Change, Ledger, PetFile } from '../model/ledger';
import type { Milestone } from '../model/milestone';
import { tierOf } from '../tiers';
import { requireFile } from './context';
import { madeBy, newVersion } from './plans';

/** Whether a write logs a weight of the moment. One taken this morning and typed tonight is. */
export const isFreshWeighIn = (write: Write): write is WriteOf<'saveEntry'> =>
  write.type === 'saveEntry' &&
  write.entry.kind === 'weight' &&
  daysBetween(write.entry.at, write.editedAt) < 1;

const savesNewest = ({ weights }: PetFile, write: Write) =>
  write.type === 'saveEntry' && write.entry.id === weights.at(-1)?.id;

/** On every tier, since a budget that came from a wrong weight is wrong. */
export function undoMistakenAdjustments(
  ledger: Ledger,
  petId: string,
  write: Write,
  wasAmended: boolean,
): Change[] {
  const file = requireFile(ledger, petId);
  const terms = versionBeforeMistake(file, wasAmended);
  return terms ? [newVersion(file, { reason: 'correction', terms }, write)] : [];
}

export function adjustPlan(ledger: Ledger, petId: string, write: Write, now: Instant): Change[] {
  const { household } = ledger;
  const file = requireFile(ledger, petId);
  const isReviewed =
    tierOf(household, now).dynamicPlans && isFreshWeighIn(write) && savesNewest(file, write);
  const terms = isReviewed && adjustedTerms(file, household.timeZone);
  // A weigh-in may arrive days late, and those days were fed by the old budget.
  const stamp = { writeId: write.writeId, editedAt: now };
  return terms ? [newVersion(file, { reason: 'adjustment', terms }, stamp)] : [];
}

const asChange = (record: Milestone): Change => ({ collection: 'milestones', record });

export const amendMilestones = (ledger: Ledger, petId: string) =>
  amendedMilestones(requireFile(ledger, petId)).map(asChange);

export function awardMilestones(ledger: Ledger, petId: string, write: Write): Change[] {
  const file = requireFile(ledger, petId);
  const reachesGoal = madeBy(file, write) && file.plans.at(-1)?.status === 'reached';
  return savesNewest(file, write) || reachesGoal
    ? newMilestones(file, ledger.household.timeZone).map(asChange)
    : [];
}

export function seeMilestones(ledger: Ledger, { petId, types }: WriteOf<'seeMilestones'>) {
  const { id } = ledger.user;
  const file = ledger.files[petId];
  // A pet deleted meanwhile is no reason to show anyone a failed write.
  return (file ? heldMilestones(file) : [])
    .filter(({ type, seenBy }) => types.includes(type) && !seenBy.includes(id))
    .map((milestone) => asChange({ ...milestone, seenBy: [...milestone.seenBy, id] }));
}
