// After the server is restored from a backup: the writes that give it back what it has lost.
import { MAX_BATCH_ENTRIES, write as writeSchema, type Intent, type Write } from '@core/api/writes';
import { queuedBytes, ROUND_BYTES, type Batch } from '@core/import/rounds';
import type { Entry, WeightEntry } from '@core/model/entry';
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

const healthOf = ({ pet: { id, conditions, conditionsEditedAt: editedAt } }: PetFile) =>
  editedAt ? [{ id, conditions, editedAt }] : [];

type ImportedWeight = WeightEntry & { importId: string };

/** A queue that the disk refused would stop every pull. What is left out is still in its file. */
const ROOM_FOR_IMPORTS = 2 * ROUND_BYTES;

/** Makes a function that batches a pet's weights by import and stamp, newest first, while there is room. */
function withinRoom(bytes: number) {
  return (weights: ImportedWeight[]) => {
    const batches: { batch: Batch; first: ImportedWeight }[] = [];
    const open = new Map<string, Batch>();
    for (const weight of weights.reverse()) {
      const { petId, importId, editedAt } = weight;
      if ((bytes -= queuedBytes(weight)) < 0) break;
      let batch = open.get(importId + editedAt);
      if (!batch || batch.weights.length === MAX_BATCH_ENTRIES) {
        batch = { type: 'importWeights', petId, importId, oneADay: false, weights: [] };
        open.set(importId + editedAt, batch);
        batches.push({ batch, first: weight });
      }
      batch.weights.push(weight);
    }
    return batches;
  };
}

/** Each keeps its record's stamp, so that it cannot undo an edit made since. */
export function lostInRestore(held: Ledger, restored: Confirmed, newId: () => string): Write[] {
  const again = (intent: Intent, { editedAt }: Edited) =>
    writeSchema.parse({ ...intent, writeId: newId(), editedAt });
  const importAgain = withinRoom(ROOM_FOR_IMPORTS);

  return Object.values(held.files).flatMap((file) => {
    const { id } = file.pet;
    if (restored.tombstones.includes(refKey(petRef(id)))) return [];
    const kept = restored.ledger.files[id];
    const own = missingOrNewer(entriesOf(file), kept && entriesOf(kept)).filter(
      ({ userId }) => userId === held.user.id,
    );
    // Saved as an entry, an imported weight that the server lacks would become a weigh-in.
    const keptIds = new Set(kept?.weights.map((weight) => weight.id));
    const isLostImport = (entry: Entry): entry is ImportedWeight =>
      entry.kind === 'weight' && entry.importId !== null && !keptIds.has(entry.id);
    const entries = [
      ...importAgain(own.filter(isLostImport)).map(({ batch, first }) => again(batch, first)),
      ...own
        .filter((entry) => !isLostImport(entry))
        .map((entry) => again({ type: 'saveEntry', entry }, entry)),
    ];
    if (!isOwner(restored.ledger)) return entries;

    // An entry cannot go back without its pet.
    const pets = missingOrNewer([file.pet], kept && [kept.pet]);
    const foods = missingOrNewer(file.foods, kept?.foods);
    const answers = missingOrNewer(healthOf(file), kept && healthOf(kept));
    return [
      ...pets.map((pet) => again({ type: 'savePet', pet }, pet)),
      ...answers.map((given) => again({ type: 'setHealth', petId: id, ...given }, given)),
      ...foods.map((food) => again({ type: 'saveFood', food }, food)),
      ...entries,
    ];
  });
}
