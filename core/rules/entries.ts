// Logging and editing a weigh-in or a feed.
import { invalid } from '../api/errors';
import type { Intent, WriteOf } from '../api/writes';
import { daysBetween } from '../days';
import type { Entry, EntryDetails } from '../model/entry';
import type { Instant } from '../model/fields';
import { refKey, type Change, type Ledger } from '../model/ledger';
import { requireOwnEntry } from './access';
import { isOutdated, requireFile, type WriteContext } from './context';

export const entryRef = ({ kind, petId, id }: EntryDetails) =>
  ({ collection: kind === 'weight' ? 'weights' : 'feeds', petId, id }) as const;

export const toSave = (entry: EntryDetails): Intent => ({ type: 'saveEntry', entry });

/** A delete is final, so this saves a copy. An imported weight comes back as part of its import. */
export function toRestore(entry: Entry, id: string): Intent {
  if (entry.kind !== 'weight' || !entry.importId) return toSave({ ...entry, id });
  const { petId, importId } = entry;
  return { type: 'importWeights', petId, importId, oneADay: false, weights: [{ ...entry, id }] };
}

export const toRemove = (entry: EntryDetails): Intent => ({ type: 'remove', ref: entryRef(entry) });

/** Less than a day ahead is a slip of time zone, not worth losing the entry over. */
export function notAfterNow(at: Instant, now: Instant, field: string) {
  if (at <= now) return at;
  if (daysBetween(now, at) > 1) throw invalid(field, 'Must not be in the future');
  return now;
}

export function saveEntry(
  ledger: Ledger,
  write: WriteOf<'saveEntry'>,
  { now, tombstones }: WriteContext,
): Change[] {
  const { entry, editedAt } = write;
  const ref = entryRef(entry);
  const siblings: Entry[] = requireFile(ledger, entry.petId)[ref.collection];
  const at = notAfterNow(entry.at, now, 'entry.at');

  const existing = siblings.find(({ id }) => id === entry.id);
  if (existing) requireOwnEntry(ledger, existing);
  if (tombstones.has(refKey(ref)) || isOutdated(write, existing)) return [];

  const record = {
    ...entry,
    at,
    userId: existing ? existing.userId : ledger.user.id,
    editedAt,
  };
  if (record.kind !== 'weight') return [{ collection: 'feeds', record }];
  const importId = existing?.kind === 'weight' ? existing.importId : null;
  return [{ collection: 'weights', record: { ...record, importId } }];
}
