// Tells which of the household's pets a series is about.
import type { PetFile } from '../../model/ledger';
import { nameKey, namesIn } from '../cells/words';
import { cellOf } from '../table/columns';
import { NO_PET, soleOf, type Decide } from './decisions';
import type { Series } from './series';

export interface Pets {
  /** Those that this person may log for. */
  open: PetFile[];
  /** Those that are read-only or archived. */
  closed: PetFile[];
  /** The one from whose page the import was started. */
  cameFromId?: string;
}

function petNamed({ name, subject }: Series, files: PetFile[]) {
  const alike = files.filter(({ pet }) => nameKey(pet.name) === subject);
  return soleOf(alike) ?? soleOf(alike.filter(({ pet }) => pet.name === name));
}

/** Null while it is a question. */
export function choosePet(series: Series, isAlone: boolean, pets: Pets, decide: Decide) {
  const { open, closed, cameFromId } = pets;
  const all = [...open, ...closed];
  const atHome = all.filter(({ pet }) => !pet.archived);
  const inTitle = all.filter(({ pet }) => namesIn(series.title, [pet.name]).length > 0);
  const cameFrom = open.find(({ pet }) => pet.id === cameFromId);
  const obvious = inTitle.length > 0 ? soleOf(inTitle) : (cameFrom ?? soleOf(atHome));
  const found = series.name || !isAlone ? petNamed(series, all) : obvious;
  const isClosed = found !== null && closed.includes(found);
  // As when one pet's export is opened from another's page.
  const isDisputed = isAlone && series.name !== '' && cameFrom && cameFrom !== found;
  const named = isClosed ? NO_PET : (found?.pet.id ?? null);
  const [first] = series.written;

  const chosen = decide({
    topic: 'pet',
    about: { key: series.key, name: series.name },
    example: first && !isAlone ? cellOf(first.row, series.source.weight) : undefined,
    options: [...open.map(({ pet }) => pet.id), ...(isAlone && !isClosed ? [] : [NO_PET])],
    value: isDisputed ? null : named,
  });
  if (chosen === null) return null;
  return open.find(({ pet }) => pet.id === chosen) ?? (isClosed ? 'readOnly' : 'leftOut');
}
