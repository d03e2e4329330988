// The pets for whom no formula holds, and only their vet can say what to feed.
import type { PetFile } from '../model/ledger';
import type { Condition } from '../model/pet';

export const isVeryThin = (score: number) => score <= 2;

export const isBreeding = (condition: Condition) =>
  condition === 'pregnant' || condition === 'nursing';

/** The health answers that rule out a worked-out plan. */
export function reasonsForVet({ pet, assessments }: Pick<PetFile, 'pet' | 'assessments'>) {
  const latest = assessments.at(-1);
  const isWasting = latest !== undefined && isVeryThin(latest.score);
  return pet.conditions.filter((condition) => condition !== 'unexplainedLoss' || isWasting);
}

export const needsVet = (file: Pick<PetFile, 'pet' | 'assessments'>) =>
  reasonsForVet(file).length > 0;
