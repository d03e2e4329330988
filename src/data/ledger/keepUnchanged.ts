// Reuses the parts of a ledger that are as they were, so that screens redraw only what changed.
import { dequal } from 'dequal/lite';
import type { Ledger, PetFile } from '@core/model/ledger';

export const keepIfEqual = <Value>(before: Value, after: Value) =>
  dequal(before, after) ? before : after;

function keepFile(before: PetFile | undefined, after: PetFile): PetFile {
  if (!before || before === after) return after;
  return keepIfEqual(before, {
    pet: keepIfEqual(before.pet, after.pet),
    assessments: keepIfEqual(before.assessments, after.assessments),
    foods: keepIfEqual(before.foods, after.foods),
    plans: keepIfEqual(before.plans, after.plans),
    milestones: keepIfEqual(before.milestones, after.milestones),
    weights: keepIfEqual(before.weights, after.weights),
    feeds: keepIfEqual(before.feeds, after.feeds),
  });
}

export function keepUnchanged(before: Ledger | undefined, after: Ledger): Ledger {
  if (!before) return after;
  const files = Object.entries(after.files).map(
    ([petId, file]) => [petId, keepFile(before.files[petId], file)] as const,
  );
  return keepIfEqual(before, {
    user: keepIfEqual(before.user, after.user),
    household: keepIfEqual(before.household, after.household),
    files: keepIfEqual(before.files, Object.fromEntries(files)),
  });
}
