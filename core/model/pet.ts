// A pet, and the scoring of its body condition.
import { z } from 'zod';
import { day, id, instant, text } from './fields';
import { MAX_CHARACTERS, MEALS_PER_DAY, WEIGHT_KG } from './limits';

export const species = z.enum(['cat', 'dog']);
export type Species = z.infer<typeof species>;

export const weightKg = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

export const petDetails = z.object({
  id,
  name: text(MAX_CHARACTERS.petName),
  species,
  /** Null for Mixed/Other, which has a custom range. */
  breedId: z.string().max(80).nullable().default(null),
  customMinKg: weightKg.nullable().default(null),
  customMaxKg: weightKg.nullable().default(null),
  sex: z.enum(['female', 'male']),
  neutered: z.boolean(),
  /** Null for an adult of unknown age. */
  birthDate: day.nullable().default(null),
  birthDateIsRough: z.boolean().default(false),
  activity: z.enum(['low', 'normal', 'high']),
  mealsPerDay: z.int().min(MEALS_PER_DAY.min).max(MEALS_PER_DAY.max).default(2),
  archived: z.boolean().default(false),
});
export type PetDetails = z.infer<typeof petDetails>;

export const condition = z.enum(['pregnant', 'nursing', 'diabetic', 'ill', 'unexplainedLoss']);
export type Condition = z.infer<typeof condition>;

/** Kept apart from the details, so that no edit to those can put an ill pet back on a diet. */
export const health = z.object({
  conditions: z.array(condition).default([]),
  conditionsEditedAt: instant.nullable().default(null),
  /** When someone last said whether the pet is eating, and when it last ate if it is not. */
  appetiteNotedAt: instant.nullable().default(null),
  notEatingSince: instant.nullable().default(null),
  /** Weight lost before this has a known cause, and raises no alert. */
  lossExplainedAt: instant.nullable().default(null),
});

export const pet = petDetails.extend({ ...health.shape, createdAt: instant, editedAt: instant });
export type Pet = z.infer<typeof pet>;

/** 1 thin, 2 ideal, 3 heavy. */
const stepAnswer = z.literal([1, 2, 3]);
export type StepAnswer = z.infer<typeof stepAnswer>;

/** Ribs, waist from above, tuck from the side. */
export const steps = z.tuple([stepAnswer, stepAnswer, stepAnswer]);
export type Steps = z.infer<typeof steps>;

export const score = z.int().min(1).max(9);

export const assessment = z.object({
  id,
  petId: id,
  userId: id.nullable(),
  /** Null when a vet gave the score. */
  steps: steps.nullable(),
  score,
  /** The weigh-in that the score describes, kept so that correcting it corrects the plan. */
  weightId: id,
  weightKg,
  createdAt: instant,
});
export type Assessment = z.infer<typeof assessment>;
