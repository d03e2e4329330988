// Shows that stored text is as it was written. One changed digit would still be valid JSON.
import { str as crc32 } from 'crc-32';
import type { z } from 'zod';
import { parseJson } from './stored';

export const checksum = (text: string) => `${(crc32(text) >>> 0).toString(36)}.${text.length}`;

const SEAL = /,"checksum":"([^"]*)"\}$/;

/** JSON whose last field is the checksum of the rest. */
export function sealed(value: { version: number } & Record<string, unknown>) {
  const text = JSON.stringify(value);
  return `${text.slice(0, -1)},"checksum":"${checksum(text)}"}`;
}

/** Null if it is damaged. Releases up to 0.3 wrote no checksum, and are taken at their word. */
export function parseSealed<Value>(schema: z.ZodType<Value>, text: string | null | undefined) {
  const seal = text ? SEAL.exec(text) : null;
  if (seal && checksum(`${seal.input.slice(0, seal.index)}}`) !== seal[1]) return null;
  return parseJson(schema, text);
}
