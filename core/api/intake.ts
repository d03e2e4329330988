// What one pet ate over any number of days, summed so that years of it fit in one reply.
import { z } from 'zod';
import { feedKind } from '../model/entry';
import { day } from '../model/fields';

/** Both days are included, in the household's time zone. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before from' });
export type Period = z.infer<typeof period>;

const intakeDay = z.object({
  day,
  kcal: z.int(),
  treatKcal: z.int(),
  /** Foods logged together count as one. */
  mealCount: z.int(),
});
export type IntakeDay = z.infer<typeof intakeDay>;

const loggedFood = z.object({
  kind: feedKind,
  /** Null for what was logged as kcal alone. */
  name: z.string().nullable(),
  kcal: z.int(),
  dayCount: z.int(),
  lastDay: day,
});
export type LoggedFood = z.infer<typeof loggedFood>;

export const intake = z.object({
  /** The days with a meal logged, oldest first. What was eaten on any other day is unknown. */
  days: z.array(intakeDay),
  foods: z.array(loggedFood),
});
export type Intake = z.infer<typeof intake>;
