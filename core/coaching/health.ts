// The pets for whom no formula holds, and only their vet can say what to feed.
import { condition, type Condition, type Pet } from '../model/pet';

interface Patient {
  pet: Pick<Pet, 'conditions'>;
  assessments: { score: number }[];
}

export const isVeryThin = (score: number) => score <= 2;

export const isBreeding = (answer: Condition) => answer === 'pregnant' || answer === 'nursing';

/** The health answers that rule out a worked-out plan. */
export function reasonsForVet({ pet, assessments }: Patient) {
  const latest = assessments.at(-1);
  const isWasting = latest !== undefined && isVeryThin(latest.score);
  return pet.conditions.filter((answer) => answer !== 'unexplainedLoss' || isWasting);
}

export const needsVet = (file: Patient) => reasonsForVet(file).length > 0;

/** The questions worth asking of this pet, and any that it already has. */
export function possibleConditions(pet: {
  sex: Pet['sex'] | null;
  neutered: boolean | null;
  conditions: Condition[];
}) {
  const isRuledOut = (option: Condition) =>
    isBreeding(option) && (pet.sex !== 'female' || (option === 'pregnant' && pet.neutered));
  return condition.options.filter(
    (option) => pet.conditions.includes(option) || !isRuledOut(option),
  );
}

/** Nursing takes the place of a pregnancy. */
export const withCondition = (conditions: Condition[], changed: Condition, applies: boolean) =>
  condition.options
    .filter((option) => (option === changed ? applies : conditions.includes(option)))
    .filter((option) => !(option === 'pregnant' && changed === 'nursing' && applies));
