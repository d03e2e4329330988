// What every write rule is given, and the checks that they share.
import { refusal } from '../api/errors';
import type { Stamp } from '../api/writes';
import type { Instant } from '../model/fields';
import type { Ledger, PetFile } from '../model/ledger';

export interface WriteContext {
  now: Instant;
  /** The `refKey` of deleted records. It need hold only those that the write names. */
  tombstones: ReadonlySet<string>;
}

export function requireFile(ledger: Ledger, petId: string): PetFile {
  const file = ledger.files[petId];
  if (!file) throw refusal('not_found', 'No such pet');
  return file;
}

/** Last write wins; of two with one stamp, the one that arrives second. */
export const isOutdated = (write: Stamp, existing: { editedAt: Instant } | undefined) =>
  existing !== undefined && write.editedAt < existing.editedAt;
