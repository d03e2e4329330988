// Keeps the sign-in in the vault or, if the device will not store it, until the app is closed.
import { z } from 'zod';
import { id } from '@core/model/fields';
import type { Context } from './context';
import { CREDENTIALS_KEY, parseJson } from './stored';

// `fetch` throws on a token that cannot go in a header, which would look like having no network.
const credentials = z.object({ token: z.string().regex(/^[!-~]+$/), userId: id });
export type Credentials = z.infer<typeof credentials>;

export function createCredentialsKeeper(context: Context) {
  const { tokenVault, storage, storageNews, reportError } = context;
  let unstored: Credentials | null = null;

  async function readVault() {
    try {
      return await tokenVault.read();
    } catch (error) {
      const isBlocked = !(await storage.keys(CREDENTIALS_KEY).catch(() => null));
      storageNews.tell(isBlocked ? 'blocked' : 'signInUnreadable');
      throw error;
    }
  }

  async function clear() {
    unstored = null;
    await tokenVault.clear().catch(reportError);
  }

  return {
    clear,

    async read() {
      if (unstored) return unstored;
      const text = await readVault();
      const stored = parseJson(credentials, text);
      if (text !== null && !stored) storageNews.tell('signInUnreadable');
      return stored;
    },

    async write(given: Credentials) {
      storageNews.withdraw('signInUnreadable');
      try {
        await tokenVault.write(JSON.stringify(given));
        unstored = null;
        storageNews.withdraw('blocked');
      } catch (error) {
        reportError(error);
        // The next start must not open as whoever was signed in before.
        await clear();
        unstored = given;
        storageNews.tell('blocked');
      }
    },
  };
}
