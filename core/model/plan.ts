// A pet has one plan. Each change to it is kept as a version, with its date and its reason.
import { z } from 'zod';
import { day, id, instant } from './fields';

/** How a budget was reached, kept with it so that later edits to the pet cannot change the story. */
const working = z.object({
  method: z.enum(['loss', 'gain', 'maintenance', 'growth', 'lastBudget', 'adjusted', 'vet']),
  /** The weight whose resting energy the sum starts from. */
  basisKg: z.number(),
  /** Resting energy, the previous budget for `lastBudget` and `adjusted`, or the vet's figure. */
  baseKcal: z.number(),
  factor: z.number(),
  activityFactor: z.number(),
  breedFactor: z.number(),
  raisedToFloor: z.boolean(),
});
export type Working = z.infer<typeof working>;

export const plan = z.object({
  /** `<pet id>.<version>`, so that every device gives a version the same id. */
  id: z.string(),
  petId: id,
  version: z.int(),
  reason: z.enum([
    'estimate',
    'growth',
    'grownUp',
    'assessment',
    'goal',
    'goalReached',
    'drift',
    'adjustment',
    'correction',
    'tooFast',
    'health',
    'paused',
    'resumed',
    'vet',
  ]),
  /** The write that made this version. */
  writeId: id.nullable(),
  startsAt: instant,
  /** The weigh-in behind `startWeightKg`. */
  weightId: id,
  startWeightKg: z.number(),
  /** Null for a pet that is growing, not yet assessed, paused or in its vet's care. */
  goalWeightKg: z.number().nullable(),
  direction: z.enum(['lose', 'gain', 'maintain', 'grow']),
  weeklyRatePct: z.number().nullable(),
  goalDate: day.nullable(),
  dailyKcal: z.int(),
  /** As last fed under this version. Null with no food, or one not known by weight. */
  gramsPerDay: z.int().nullable(),
  /** A paused version sets no budget. Its `dailyKcal` is the one that it stopped. */
  status: z.enum(['active', 'reached', 'paused']),
  working,
  /** For a step taken for the pace: the weigh-in that led to it, and the weekly change found, negative for a loss. */
  review: z.object({ weightId: id, weeklyChangePct: z.number() }).nullable().default(null),
});
export type Plan = z.infer<typeof plan>;
export type Direction = Plan['direction'];
