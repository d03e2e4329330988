// Who is signed in on this device. A token is stored and used only together with its user's id,
// so a queue can never be sent as someone else's.
import type { Session } from '@core/api/auth';
import { refusal, Refusal } from '@core/api/errors';
import type { SignedInBackend } from './backend';
import { clearOtherCaches } from './cache/diskCache';
import { NO_RECORDS, type Context } from './context';
import { createCredentialsKeeper, type Credentials } from './credentials';
import type { Cancel } from './ports';
import { createReplica, type Replica } from './replica';
import { CREDENTIALS_KEY, queuePrefix, remindersKey } from './stored';
import { startSync, type Sync } from './sync/startSync';
import { PATIENCE_MS, waitOut } from './sync/backOff';
import { oneAtATime } from './tasks';

export interface SignedIn extends Credentials {
  backend: SignedInBackend;
  replica: Replica;
  sync: Sync;
}

export function createAccount(context: Context) {
  const { storage, unstored, store, show, reportError } = context;
  const credentials = createCredentialsKeeper(context);
  const inTurn = oneAtATime();
  let current: SignedIn | null = null;
  let isRunning = false;
  let isDeleting = false;
  let stopWatching: Cancel | undefined;

  async function open({ token, userId }: Credentials) {
    const backend = context.backend.as(token);
    const replica = createReplica(context, userId);
    await replica.load();
    if (!isRunning) return;
    const sync = startSync(context, backend, replica, (error) => void noteFailure(token, error));
    current = { token, userId, backend, replica, sync };
    replica.open();
  }

  async function close() {
    const closing = current;
    current = null;
    closing?.sync.stop();
    await closing?.replica.close();
  }

  /** Opens the records of the user in `stored`, or of nobody, and clears every other cache. */
  async function become(stored: Credentials | null, otherwise: 'signedOut' | 'expired') {
    if (stored && stored.token === current?.token) return;
    await close();
    if (stored) await open(stored);
    else show({ session: otherwise, online: true, ...NO_RECORDS });
    await clearOtherCaches(storage, stored?.userId).catch(reportError);
  }

  async function followVault() {
    try {
      await become(
        await credentials.read(),
        store.getState().session === 'expired' ? 'expired' : 'signedOut',
      );
    } catch (error) {
      // The keychain may open next time, so the cache stays.
      reportError(error);
      if (!current) show({ session: 'signedOut', ...NO_RECORDS });
    }
  }

  /** Another tab may have signed in since, and then its token stays and this tab follows it. */
  async function leave(token: string, session: 'signedOut' | 'expired') {
    const stored = await credentials.read().catch(reportError);
    const newer = stored && stored.token !== token ? stored : null;
    if (!newer) await credentials.clear();
    await become(newer, session);
  }

  async function noteFailure(token: string, error: unknown) {
    const isExpiry = error instanceof Refusal && error.problem.code === 'unauthenticated';
    if (!isExpiry || isDeleting) return;
    await inTurn(() => (current?.token === token ? leave(token, 'expired') : undefined));
  }

  /** With no network the token is only forgotten, and lapses on the server by itself. */
  function revoke(signedIn: SignedIn | null) {
    if (!signedIn) return;
    waitOut(context, () => signedIn.backend.endSession(), PATIENCE_MS.job).catch(() => undefined);
  }

  async function forgetUser(userId: string) {
    const prefix = queuePrefix(userId);
    for (const key of unstored.keys()) if (key.startsWith(prefix)) unstored.delete(key);
    show({ unstoredCount: 0 });
    await storage.remove([...(await storage.keys(prefix)), remindersKey(userId)]);
  }

  function signedIn() {
    if (!current) throw refusal('unauthenticated', 'Nobody is signed in');
    return current;
  }

  return {
    signedIn,
    noteFailure,

    start: () => {
      isRunning = true;
      stopWatching ??= storage.watch?.(CREDENTIALS_KEY, () => void inTurn(followVault));
      return inTurn(async () => {
        await context.serverClock.load().catch(reportError);
        await followVault();
      });
    },

    stop: () => {
      isRunning = false;
      stopWatching?.();
      stopWatching = undefined;
      const closed = close();
      void inTurn(() => closed);
    },

    signIn: async ({ token, user }: Session) => {
      await inTurn(async () => {
        const previous = current;
        const stored = { token, userId: user.id };
        await credentials.write(stored);
        await become(stored, 'signedOut');
        revoke(previous);
      });
      await current?.sync.pullNow().catch(() => undefined);
    },

    signOut: () =>
      inTurn(async () => {
        const leaving = current;
        if (leaving) await leave(leaving.token, 'signedOut');
        revoke(leaving);
      }),

    erase: async ({ backend, token, userId }: SignedIn) => {
      // The waiting pull may be refused before this call returns, and that is no expiry.
      isDeleting = true;
      try {
        await backend.deleteAccount();
        await inTurn(() => leave(token, 'signedOut'));
        await forgetUser(userId).catch(reportError);
      } finally {
        isDeleting = false;
      }
    },
  };
}
