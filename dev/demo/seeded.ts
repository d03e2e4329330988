// Ids and chance drawn from a key, so that the same event comes out the same each time it is told.
import { createHash } from 'node:crypto';
import { v5 as uuid, version } from 'uuid';

const NAMESPACE = '6f1d3c52-8a47-4b0e-9d26-5e7c1b94a3f8';

export const idOf = (key: string) => uuid(key, NAMESPACE);

/** The app's own ids are random, which is version 4. */
export const isDemoId = (id: string) => version(id) === 5;

/** From 0 up to 1. */
const roll = (key: string) => createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;

export const happens = (key: string, chance: number) => roll(key) < chance;

/** From `-most` to `most`. */
export const wobble = (key: string, most: number) => (roll(key) * 2 - 1) * most;

export const oneOf = <Item>(key: string, items: readonly Item[]) =>
  items[Math.floor(roll(key) * items.length)];
