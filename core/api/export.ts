// A household's whole history, in pages that work as those of a fresh pull do.
import { z } from 'zod';
import { syncPage, syncQuery } from './sync';

/** The kinds of record that belong to a pet. */
export const collection = z.enum([
  'assessments',
  'foods',
  'plans',
  'milestones',
  'weights',
  'feeds',
]);
export type Collection = z.infer<typeof collection>;

export const exportQuery = syncQuery.pick({ since: true }).extend({
  /** Leaves out the other kinds, but never the pets. It must be the same for every page. */
  only: collection.optional(),
});
export type ExportQuery = z.infer<typeof exportQuery>;

export const exportPage = syncPage.extend({
  /** On a page that starts over: how many records there are to send, not counting pets. */
  total: z.int().nullable(),
});
export type ExportPage = z.infer<typeof exportPage>;
