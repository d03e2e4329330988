// Makes tokens and codes, and the hashes that are stored in their place.
import { hash, randomBytes, randomInt } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

export const hashOf = (secret: string) => hash('sha256', secret, 'base64url');
