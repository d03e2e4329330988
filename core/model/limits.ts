// The bounds on what may be typed or sent, for forms and the API alike.

export interface Bounds {
  min: number;
  max: number;
}

export const WEIGHT_KG: Bounds = { min: 0.3, max: 120 };
export const GRAMS: Bounds = { min: 0.1, max: 5000 };
export const SERVINGS: Bounds = { min: 0.01, max: 100 };
export const ENTRY_KCAL: Bounds = { min: 0, max: 45_000 };
export const MEALS_PER_DAY: Bounds = { min: 1, max: 4 };
export const MAX_AGE_YEARS = 35;
export const MAX_FOODS_PER_PET = 100;

export const MAX_CHARACTERS = { petName: 30, personName: 30, foodName: 60, note: 280 };

export const within = (value: number, { min, max }: Bounds) => value >= min && value <= max;
export const clamp = (value: number, { min, max }: Bounds) => Math.min(max, Math.max(min, value));
