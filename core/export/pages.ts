// Folds an export's pages into pets' files, one pet at a time so that no step is long.
import type { ExportPage } from '../api/export';
import { applyChanges } from '../model/applyChanges';
import { petIdOfChange, type Change, type PetFile } from '../model/ledger';

export function* filesIn(pages: readonly ExportPage[]): Generator<PetFile, void, void> {
  const changesByPet = new Map<string, Change[]>();
  for (const change of pages.flatMap((page) => page.changes)) {
    const petId = petIdOfChange(change);
    const changes = changesByPet.get(petId);
    if (changes) changes.push(change);
    else changesByPet.set(petId, [change]);
  }
  for (const changes of changesByPet.values()) yield* Object.values(applyChanges({}, changes));
}
