// Everything that a person can change with no network. Each is safe to send twice.
import { z } from 'zod';
import { entryDetails, importedWeight } from '../model/entry';
import { id, instant, timeZone } from '../model/fields';
import { foodDetails } from '../model/food';
import { displayName, weightUnit } from '../model/household';
import { recordRef } from '../model/ledger';
import { milestoneType } from '../model/milestone';
import { condition, petDetails, score, steps, weightKg } from '../model/pet';
import { problem } from './errors';

const stamp = z.object({
  /** Made by the device and recorded by the server, so that a retry changes nothing. */
  writeId: id,
  /** When the person made the change. The later of two edits to a record wins. */
  editedAt: instant,
});
export type Stamp = z.infer<typeof stamp>;

const writeOf = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ ...stamp.shape, type: z.literal(type), ...shape });

export const MAX_BATCH_ENTRIES = 500;

export const writes = {
  savePet: writeOf('savePet', { pet: petDetails }),
  /** `correctsPast` says that the energy was mistyped, so what was logged by it is put right. */
  saveFood: writeOf('saveFood', { food: foodDetails, correctsPast: z.boolean().optional() }),
  saveEntry: writeOf('saveEntry', { entry: entryDetails }),
  /** Adds past weights that the pet does not have, and moves no plan or milestone. */
  importWeights: writeOf('importWeights', {
    petId: id,
    /** Shared by the batches of one import. */
    importId: id,
    /** Whether a weight on the same day counts as the same, or only one at the same time. */
    oneADay: z.boolean().default(true),
    weights: z.array(importedWeight).min(1).max(MAX_BATCH_ENTRIES),
  }),
  undoImport: writeOf('undoImport', { petId: id, importId: id }),
  /** Carries the three answers or a vet's score, never both. The write's id is the assessment's. */
  assess: writeOf('assess', { petId: id, steps: steps.optional(), vetScore: score.optional() }),
  setGoal: writeOf('setGoal', {
    petId: id,
    goalWeightKg: weightKg,
    weeklyRatePct: z.number().positive().max(100).optional(),
  }),
  /** Takes up the offer of 10% more or less, made when a pet drifts from a goal it reached. */
  correctDrift: writeOf('correctDrift', { petId: id, planVersion: z.int().positive() }),
  /** Takes up the offer of 10% more, made when a pet is losing weight too fast. */
  slowLoss: writeOf('slowLoss', { petId: id, planVersion: z.int().positive() }),
  /** `active` goes back to a worked-out plan, from a pause or from the vet's figure. */
  setPlanStatus: writeOf('setPlanStatus', { petId: id, status: z.enum(['paused', 'active']) }),
  setVetKcal: writeOf('setVetKcal', { petId: id, dailyKcal: z.int().positive() }),
  setHealth: writeOf('setHealth', {
    petId: id,
    conditions: z.array(condition).max(condition.options.length),
  }),
  /** Says when a pet that is not eating last ate or, with null, that it is eating. */
  noteAppetite: writeOf('noteAppetite', { petId: id, notEatingSince: instant.nullable() }),
  /** Says that the weight lost so far has a known cause. */
  explainLoss: writeOf('explainLoss', { petId: id }),
  /** Notes that the caller has seen these celebrations. */
  seeMilestones: writeOf('seeMilestones', {
    petId: id,
    types: z.array(milestoneType).min(1).max(milestoneType.options.length),
  }),
  remove: writeOf('remove', { ref: recordRef }),
  saveProfile: writeOf('saveProfile', {
    displayName: displayName.optional(),
    units: weightUnit.optional(),
  }),
  setTimeZone: writeOf('setTimeZone', { timeZone }),
  setActivePet: writeOf('setActivePet', { petId: id }),
};

export const write = z.discriminatedUnion('type', [
  writes.savePet,
  writes.saveFood,
  writes.saveEntry,
  writes.importWeights,
  writes.undoImport,
  writes.assess,
  writes.setGoal,
  writes.correctDrift,
  writes.slowLoss,
  writes.setPlanStatus,
  writes.setVetKcal,
  writes.setHealth,
  writes.noteAppetite,
  writes.explainLoss,
  writes.seeMilestones,
  writes.remove,
  writes.saveProfile,
  writes.setTimeZone,
  writes.setActivePet,
]);
export type Write = z.infer<typeof write>;
export type WriteOf<Type extends Write['type']> = Extract<Write, { type: Type }>;

/** A write before the device has stamped it. */
export type Intent = { [Type in Write['type']]: Omit<WriteOf<Type>, keyof Stamp> }[Write['type']];

export const receipt = z.object({
  /** A pull that has reached this revision of this household holds the write's effects. */
  householdId: id,
  revision: z.int(),
});
export type Receipt = z.infer<typeof receipt>;

export const entryBatch = z.object({
  writes: z
    .array(writes.saveEntry.omit({ type: true }))
    .min(1)
    .max(MAX_BATCH_ENTRIES),
});

/** One refused entry does not hold up the rest of its batch. */
export const batchReceipt = receipt.extend({
  refused: z.array(z.object({ writeId: id, error: problem })),
});
export type BatchReceipt = z.infer<typeof batchReceipt>;
