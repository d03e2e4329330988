// A point passed on the way to a goal.
import { z } from 'zod';
import { id, instant } from './fields';

/** From the least to the greatest. */
export const milestoneType = z.enum(['first5pct', 'halfway', 'idealBand', 'goal']);
export type MilestoneType = z.infer<typeof milestoneType>;

export const milestone = z.object({
  /** `<plan id>.<type>`, so that a loss or gain has each type once. */
  id: z.string(),
  petId: id,
  type: milestoneType,
  reachedAt: instant,
  /** The weigh-in that passed `markKg`. */
  weightId: id,
  markKg: z.number(),
  /** The version with which that loss or gain began. */
  planVersion: z.int(),
  /** True while no weigh-in bears it out, as after one is corrected or deleted. */
  withdrawn: z.boolean(),
  /** Who has seen its celebration. */
  seenBy: z.array(id),
});
export type Milestone = z.infer<typeof milestone>;
