// After the server is restored from a backup: the writes that give it back what it has lost.
import { write as writeSchema, type Intent, type Write } from '@core/api/writes';
import type { Instant } from '@core/model/fields';
import { petRef, refKey, type Ledger, type PetFile } from '@core/model/ledger';
import { isOwner } from '@core/rules/access';
import type { Confirmed } from './confirmed';

interface Edited {
  id: string;
  editedAt: Instant;
}

function missingOrNewer<Item extends Edited>(held: Item[], restored: Edited[] = []) {
  const stamps = new Map(restored.map(({ id, editedAt }) => [id, editedAt]));
  return held.filter(({ id, editedAt }) => editedAt > (stamps.get(id) ?? ''));
}

const entriesOf = (file: PetFile) => [...file.weights, ...file.feeds];

/** Each keeps its record's stamp, so that it cannot undo an edit made since. */
export function lostInRestore(held: Ledger, restored: Confirmed, newId: () => string): Write[] {
  const again = (intent: Intent, { editedAt }: Edited) =>
    writeSchema.parse({ ...intent, writeId: newId(), editedAt });

  return Object.values(held.files).flatMap((file) => {
    const { id } = file.pet;
    if (restored.tombstones.includes(refKey(petRef(id)))) return [];
    const kept = restored.ledger.files[id];
    const entries = missingOrNewer(entriesOf(file), kept && entriesOf(kept))
      .filter(({ userId }) => userId === held.user.id)
      .map((entry) => again({ type: 'saveEntry', entry }, entry));
    if (!isOwner(restored.ledger)) return entries;

    // An entry cannot go back without its pet.
    const pets = missingOrNewer([file.pet], kept && [kept.pet]);
    const foods = missingOrNewer(file.foods, kept?.foods);
    const { conditions } = file.pet;
    const isUnwell = conditions.some((condition) => !kept?.pet.conditions.includes(condition));
    // It is stamped as the plan that it stopped, and goes before the weights that would start one.
    const stoppedAt = file.plans.findLast(({ reason }) => reason === 'health')?.startsAt;
    const health = { id, editedAt: stoppedAt ?? file.pet.editedAt };
    return [
      ...pets.map((pet) => again({ type: 'savePet', pet }, pet)),
      ...(isUnwell ? [again({ type: 'setHealth', petId: id, conditions }, health)] : []),
      ...foods.map((food) => again({ type: 'saveFood', food }, food)),
      ...entries,
    ];
  });
}
