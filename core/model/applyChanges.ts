// Folds changes into pet files. What a change does not touch keeps its identity, so screens and
// the disk cache can tell what is new by comparing references.
import { emptyFile, type Change, type PetFile, type PetFiles } from './ledger';
import { milestoneType } from './milestone';

type ListName = Exclude<keyof PetFile, 'pet'>;
type Item<Name extends ListName> = PetFile[Name][number];
/** By record id; null deletes. */
type Edits<Name extends ListName> = Map<string, Item<Name> | null>;

const sortKeys: { [Name in ListName]: (item: Item<Name>) => string | number } = {
  assessments: (item) => item.createdAt,
  foods: (item) => item.name.toLowerCase(),
  plans: (item) => item.version,
  milestones: (item) => `${item.reachedAt} ${milestoneType.options.indexOf(item.type)}`,
  weights: (item) => item.at,
  feeds: (item) => item.at,
};

const compare = (a: string | number, b: string | number) => (a < b ? -1 : a > b ? 1 : 0);

function withEdits<Name extends ListName>(file: PetFile, name: Name, edits: Edits<Name>): PetFile {
  const keyOf = sortKeys[name];
  const before: Item<Name>[] = file[name];
  const order = (a: Item<Name>, b: Item<Name>) =>
    compare(keyOf(a), keyOf(b)) || compare(a.id, b.id);
  // The list is in order and may be long, so only what is new to it is sorted, last first.
  const waiting = [...edits.values()].filter((item) => item !== null).sort((a, b) => order(b, a));
  const list: Item<Name>[] = [];
  let next = waiting.pop();
  for (const item of before) {
    for (; next && order(next, item) < 0; next = waiting.pop()) list.push(next);
    if (!edits.has(item.id)) list.push(item);
  }
  for (; next; next = waiting.pop()) list.push(next);
  return { ...file, [name]: list };
}

export function applyChanges(files: PetFiles, changes: readonly Change[]): PetFiles {
  if (changes.length === 0) return files;
  const next = new Map(Object.entries(files));
  const editsByPet = new Map<string, Map<ListName, Edits<ListName>>>();

  const edit = (petId: string, name: ListName, id: string, item: Item<ListName> | null) => {
    const lists = editsByPet.get(petId) ?? new Map<ListName, Edits<ListName>>();
    const edits = lists.get(name) ?? new Map<string, Item<ListName> | null>();
    editsByPet.set(petId, lists.set(name, edits.set(id, item)));
  };

  for (const { collection, record } of changes) {
    if (collection === 'pets') {
      next.set(record.id, { ...(next.get(record.id) ?? emptyFile(record)), pet: record });
    } else if (collection !== 'tombstones') {
      edit(record.petId, collection, record.id, record);
    } else if (record.collection === 'pets') {
      next.delete(record.petId);
    } else {
      edit(record.petId, record.collection, record.id, null);
    }
  }

  for (const [petId, lists] of editsByPet) {
    let file = next.get(petId);
    if (!file) continue;
    for (const [name, edits] of lists) file = withEdits(file, name, edits);
    next.set(petId, file);
  }
  return Object.fromEntries(next);
}
