// A food as its label describes it: by weight, by the serving, or both.
import { z } from 'zod';
import { id, instant, text } from './fields';
import { GRAMS, MAX_CHARACTERS, SERVINGS, within } from './limits';

export const servingUnit = z.enum(['cup', 'can', 'pouch', 'piece']);
export type ServingUnit = z.infer<typeof servingUnit>;

export const portionUnit = z.enum(['g', ...servingUnit.options]);
export type PortionUnit = z.infer<typeof portionUnit>;

export const portionBounds = (unit: PortionUnit) => (unit === 'g' ? GRAMS : SERVINGS);

export const portion = z
  .object({ amount: z.number(), unit: portionUnit })
  .refine(({ amount, unit }) => within(amount, portionBounds(unit)), {
    path: ['amount'],
    error: `Must be ${GRAMS.min} to ${GRAMS.max} g, or ${SERVINGS.min} to ${SERVINGS.max} servings`,
  });
export type Portion = z.infer<typeof portion>;

export const foodKind = z.enum(['main', 'treat', 'supplement']);
export type FoodKind = z.infer<typeof foodKind>;

export const foodDetails = z.object({
  id,
  petId: id,
  name: text(MAX_CHARACTERS.foodName),
  kind: foodKind,
  kcalPer100g: z.number().nonnegative().nullable().default(null),
  serving: z
    .object({
      unit: servingUnit,
      kcal: z.number().nonnegative(),
    })
    .nullable()
    .default(null),
  /** Worked out from the label's analysis, as it gives no energy. */
  energyIsEstimate: z.boolean().default(false),
  /** For a food known both by weight and by the serving, which to give. Null for the usual. */
  serveIn: portionUnit.nullable().default(null),
  /** Whether the feeding guide serves this main food. */
  onMenu: z.boolean().default(true),
  /** A set amount a day, such as one can. The menu's one food without it fills the rest. */
  fixedPerDay: portion.nullable().default(null),
});
export type FoodDetails = z.infer<typeof foodDetails>;

export const food = foodDetails.extend({ editedAt: instant });
export type Food = z.infer<typeof food>;
