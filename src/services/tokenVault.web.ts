// A browser has no keychain, so the sign-in is kept with the rest, where every tab shares it.
import type { TokenVault } from '@/data/ports';
import { CREDENTIALS_KEY } from '@/data/stored';
import { storage } from './storage';

export const tokenVault: TokenVault = {
  read: async () => (await storage.read([CREDENTIALS_KEY]))[0] ?? null,
  write: (secret) => storage.write([[CREDENTIALS_KEY, secret]]),
  clear: () => storage.remove([CREDENTIALS_KEY]),
};
