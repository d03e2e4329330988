// Cuts pets' records into chunks named by their content, and reads them back.
import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { feedEntry, weightEntry } from '@core/model/entry';
import type { Instant } from '@core/model/fields';
import { food } from '@core/model/food';
import type { PetFile, PetFiles } from '@core/model/ledger';
import { milestone } from '@core/model/milestone';
import { assessment } from '@core/model/pet';
import { plan } from '@core/model/plan';
import { checksum } from '../checksum';
import { parseJson } from '../stored';
import { columns, firstRowOf, fromColumns, toColumns } from './columns';

/** With the longest notes, still a fifth of the 2 MB that Android can read as one value. */
const MAX_CHUNK_RECORDS = 200;

const SCHEMAS = {
  assessments: assessment,
  foods: food,
  plans: plan,
  milestones: milestone,
  weights: weightEntry,
  feeds: feedEntry,
};
const listName = z.object(SCHEMAS).keyof();
type ListName = z.infer<typeof listName>;
type ListItem = PetFile[ListName][number];

export interface Chunk {
  /** `<pet id>/<list>/<checksum>` */
  name: string;
  list: ListName;
  records: ListItem[];
  text: string;
  bytes: number;
}

/** Never under the size in UTF-8, where a code unit takes three bytes at most. */
export const bytesOf = (text: string) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

const chunksByFirstRecord = new WeakMap<object, Omit<Chunk, 'bytes'> & { bytes?: number }>();

function chunkOf(list: ListName, records: [ListItem, ...ListItem[]]): Chunk {
  const [first] = records;
  const known = chunksByFirstRecord.get(first);
  if (known && dequal(known.records, records)) {
    return { ...known, bytes: (known.bytes ??= bytesOf(known.text)) };
  }
  const text = JSON.stringify(toColumns(records));
  const name = `${first.petId}/${list}/${checksum(text)}`;
  const chunk = { name, list, records, text, bytes: bytesOf(text) };
  chunksByFirstRecord.set(first, chunk);
  return chunk;
}

/**
 * Feeds are also cut every ten days, so that letting go of the oldest leaves the rest in place, and
 * weights every year, so that importing older ones does.
 */
const periodOf = (record: ListItem) =>
  'at' in record ? record.at.slice(0, ('kcal' in record ? 'YYYY-MM-D' : 'YYYY').length) : '';

function cut(list: ListName, records: ListItem[]): Chunk[] {
  const runs: [ListItem, ...ListItem[]][] = [];
  for (const record of records) {
    const run = runs.at(-1);
    const fits = run && run.length < MAX_CHUNK_RECORDS && periodOf(run[0]) === periodOf(record);
    if (fits) run.push(record);
    else runs.push([record]);
  }
  return runs.map((run) => chunkOf(list, run));
}

/** The chunks of each list of each pet, oldest first. */
export const toChunks = (files: PetFiles, feedsSince: Instant): Chunk[][] =>
  Object.values(files).flatMap((file) => {
    const recent = { ...file, feeds: file.feeds.filter(({ at }) => at >= feedsSince) };
    return listName.options.map((list) => cut(list, recent[list]));
  });

/**
 * Adds a stored chunk's records to their file, or returns false if it is damaged. They were parsed
 * when they arrived and the checksum shows them unchanged. All have the same fields, so parsing one
 * shows that the model still fits, at a fraction of the cost of parsing each.
 */
export function readChunkInto(files: PetFiles, name: string, text: string | null | undefined) {
  const [petId = '', listText, sum] = name.split('/');
  const file = files[petId];
  const list = listName.safeParse(listText).data;
  const packed = text && checksum(text) === sum ? parseJson(columns, text) : null;
  if (!file || !list || !text || !packed) return false;

  const first = SCHEMAS[list].safeParse(firstRowOf(packed)).data;
  // A field that the model has gained since the chunk was stored takes its default.
  const records = first ? fromColumns({ ...toColumns([first]), ...packed }) : [];
  if (!first || !dequal(first, records[0])) return false;
  const held: unknown[] = file[list];
  held.push(...records);
  // Saving these records again then writes nothing, which a full disk relies on.
  const chunk = { name, list, text, records: file[list].slice(-records.length) };
  if (records[0]) chunksByFirstRecord.set(records[0], chunk);
  return true;
}
