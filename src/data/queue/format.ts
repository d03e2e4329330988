// A queued write's form on disk.
import { z } from 'zod';
import { problem } from '@core/api/errors';
import { write } from '@core/api/writes';
import { instant } from '@core/model/fields';
import { parseSealed, sealed } from '../checksum';
import type { Item } from './item';

const QUEUE_VERSION = 1;

// Receipts are not stored: after a restart the write is sent again, which changes nothing.
const storedItem = z
  .object({ version: z.literal(QUEUE_VERSION), order: z.int(), write, problem: problem.optional() })
  .transform(({ version, problem: refused, ...item }): Item =>
    refused ? { ...item, stage: 'failed', problem: refused } : { ...item, stage: 'waiting' },
  );

export const toText = (item: Item) =>
  sealed({
    version: QUEUE_VERSION,
    order: item.order,
    write: item.write,
    ...(item.stage === 'failed' && { problem: item.problem }),
  });

export const fromText = (text: string) => parseSealed(storedItem, text);

/** When a damaged write was made, if that much is left. No figure in it can be trusted. */
export const madeAtIn = (text: string) =>
  instant.safeParse(/"editedAt":"([^"]+)"/.exec(text)?.[1]).data ?? null;
