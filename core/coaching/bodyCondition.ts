// The 9-point body condition score.
import type { Steps } from '../model/pet';
import { sum } from '../numbers';

export type Band = 'under' | 'ideal' | 'over';

export const scoreFromSteps = (steps: Steps) => Math.round(((sum(steps) - 3) * 8) / 6) + 1;

export const bandOf = (score: number): Band =>
  score <= 3 ? 'under' : score <= 5 ? 'ideal' : 'over';

/** Thin on one step and heavy on another is worth a second look. */
export const stepsDisagree = (steps: Steps) => steps.includes(1) && steps.includes(3);

/** What this pet would weigh at a score of 5. Each point is a tenth of that weight. */
export const ownIdealKg = (weightKg: number, score: number) => weightKg / (1 + 0.1 * (score - 5));
