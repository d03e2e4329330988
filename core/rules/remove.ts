// Deleting is final: the tombstone outlasts any edit still on its way.
import type { WriteOf } from '../api/writes';
import type { Entry } from '../model/entry';
import { refKey, type Change, type Ledger } from '../model/ledger';
import { requireOwnEntry, requireOwner } from './access';
import type { WriteContext } from './context';

export function remove(
  ledger: Ledger,
  { ref }: WriteOf<'remove'>,
  { tombstones }: WriteContext,
): Change[] {
  const file = ledger.files[ref.petId];
  if (ref.collection === 'pets' || ref.collection === 'foods') {
    requireOwner(ledger);
  } else {
    const entries: Entry[] = file?.[ref.collection] ?? [];
    const entry = entries.find(({ id }) => id === ref.id);
    if (entry) requireOwnEntry(ledger, entry);
  }
  if (!file || tombstones.has(refKey(ref))) return [];
  return [{ collection: 'tombstones', record: ref }];
}
