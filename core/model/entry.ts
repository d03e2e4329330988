// What the household logs: weigh-ins, and everything a pet is given.
import { z } from 'zod';
import { id, instant, text } from './fields';
import { portion } from './food';
import { ENTRY_KCAL, MAX_CHARACTERS, MEALS_PER_DAY } from './limits';
import { weightKg } from './pet';

const logged = {
  id,
  petId: id,
  at: instant,
  note: text(MAX_CHARACTERS.note).nullable().default(null),
};

const authorship = {
  /** Null once its author has deleted their account. */
  userId: id.nullable(),
  editedAt: instant,
};

export const feedKind = z.enum(['meal', 'treat', 'supplement']);
export type FeedKind = z.infer<typeof feedKind>;

const weightDetails = z.object({ ...logged, kind: z.literal('weight'), kg: weightKg });

export const importedWeight = weightDetails.omit({ petId: true, kind: true });

const kcal = z.int().min(ENTRY_KCAL.min).max(ENTRY_KCAL.max);

/** Name and kcal are copied from the food, so that changing or deleting it leaves history alone. */
const feedDetails = z.object({
  ...logged,
  kind: feedKind,
  foodId: id.nullable().default(null),
  foodName: text(MAX_CHARACTERS.foodName).nullable().default(null),
  portion: portion.nullable().default(null),
  /** What was eaten. With `uneatenKcal`, which was left in the bowl, it makes up the portion. */
  kcal,
  uneatenKcal: kcal.default(0),
  /** Which of the day's planned meals this was, from 1. Foods served together share it. */
  mealNumber: z.int().min(MEALS_PER_DAY.min).max(MEALS_PER_DAY.max).nullable().default(null),
});
export type FeedDetails = z.infer<typeof feedDetails>;

export const entryDetails = z.discriminatedUnion('kind', [weightDetails, feedDetails]);
export type EntryDetails = z.infer<typeof entryDetails>;

export const ENTRY_KINDS = [...feedKind.options, 'weight'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const weightEntry = weightDetails.extend({
  ...authorship,
  /** The import that brought it. Null for a weigh-in that someone logged. */
  importId: id.nullable().default(null),
});
export type WeightEntry = z.infer<typeof weightEntry>;

export const feedEntry = feedDetails.extend(authorship);
export type FeedEntry = z.infer<typeof feedEntry>;

export type Entry = WeightEntry | FeedEntry;

export const servedKcal = (feed: Pick<FeedDetails, 'kcal' | 'uneatenKcal'>) =>
  feed.kcal + feed.uneatenKcal;
