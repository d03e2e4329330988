// The imports whose weights a household still has.
import type { Intent } from '../api/writes';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';

export interface PastImport {
  importId: string;
  petIds: string[];
  count: number;
  /** One of its weights as it came, which tells who imported it and when. */
  sample: WeightEntry;
  from: Instant;
  to: Instant;
}

/** Newest first. */
export function pastImports(files: Pick<PetFile, 'weights'>[]): PastImport[] {
  const byId = new Map<string, PastImport>();
  for (const { weights } of files) {
    for (const weight of weights) {
      const { importId, petId, at, editedAt } = weight;
      if (!importId) continue;
      const known = byId.get(importId);
      const past = known ?? { importId, petIds: [], count: 0, sample: weight, from: at, to: at };
      if (!known) byId.set(importId, past);
      past.count++;
      if (past.petIds.at(-1) !== petId) past.petIds.push(petId);
      if (editedAt < past.sample.editedAt) past.sample = weight;
      if (at < past.from) past.from = at;
      if (at > past.to) past.to = at;
    }
  }
  return [...byId.values()].sort((a, b) => (a.sample.editedAt < b.sample.editedAt ? 1 : -1));
}

/** One write for each of its pets, since each has a plan of its own to keep in step. */
export const toUndo = ({ importId, petIds }: Pick<PastImport, 'importId' | 'petIds'>) =>
  petIds.map((petId): Intent => ({ type: 'undoImport', petId, importId }));
