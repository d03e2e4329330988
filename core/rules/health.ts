// What the household says of a pet's health.
import type { WriteOf } from '../api/writes';
import { currentVetsFigure } from '../coaching/budget';
import { isBreeding } from '../coaching/health';
import { pausedTerms } from '../coaching/holds';
import { daysBetween } from '../days';
import type { Change, Ledger } from '../model/ledger';
import { condition, type Pet } from '../model/pet';
import { requireOwner } from './access';
import { requireFile } from './context';
import { newVersion } from './plans';

const saved = (record: Pet): Change => ({ collection: 'pets', record });

export function setHealth(ledger: Ledger, write: WriteOf<'setHealth'>): Change[] {
  requireOwner(ledger);
  const file = requireFile(ledger, write.petId);
  const { pet, plans, weights } = file;
  const sinceDays = daysBetween(pet.conditionsEditedAt ?? write.editedAt, write.editedAt);
  if (sinceDays < 0) return [];
  const conditions = condition.options.filter((option) => write.conditions.includes(option));
  const [before, after] = [pet.conditions.filter(isBreeding), conditions.filter(isBreeding)];
  // Weight that went with a birth or nursing is no sign of illness, but a mis-tap excuses none.
  const hasEnded = sinceDays * 24 >= 1 && before.some((stage) => !after.includes(stage));
  const lossExplainedAt = hasEnded ? write.editedAt : pet.lossExplainedAt;
  const changes = [
    saved({ ...pet, conditions, conditionsEditedAt: write.editedAt, lossExplainedAt }),
  ];

  // A figure that the vet gave before would starve a mother and her litter.
  const hasBegun = after.some((stage) => !before.includes(stage));
  const weight = weights.at(-1);
  if (hasBegun && weight && currentVetsFigure(plans)) {
    changes.push(newVersion(file, { reason: 'health', terms: pausedTerms(file, weight) }, write));
  }
  return changes;
}

export function noteAppetite(ledger: Ledger, write: WriteOf<'noteAppetite'>): Change[] {
  const { editedAt, notEatingSince: since } = write;
  const { pet } = requireFile(ledger, write.petId);
  if (editedAt < (pet.appetiteNotedAt ?? '')) return [];
  const notEatingSince = since && since > editedAt ? editedAt : since;
  return [saved({ ...pet, appetiteNotedAt: editedAt, notEatingSince })];
}

export function explainLoss(ledger: Ledger, write: WriteOf<'explainLoss'>): Change[] {
  requireOwner(ledger);
  const { pet } = requireFile(ledger, write.petId);
  const isNewer = write.editedAt > (pet.lossExplainedAt ?? '');
  return isNewer ? [saved({ ...pet, lossExplainedAt: write.editedAt })] : [];
}
