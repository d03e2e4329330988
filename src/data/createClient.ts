// The local-first client: what screens call, laid over the account, its replica and its sync.
import { createAccount, type SignedIn } from './account';
import { createContext } from './context';
import type { Ports } from './ports';
import type { Replica } from './replica';
import { PATIENCE_MS, waitOut } from './sync/backOff';
import type { Client } from './types';

export function createClient(ports: Ports): Client {
  const context = createContext(ports);
  const account = createAccount(context);

  async function changeQueue(change: (replica: Replica) => Promise<void>) {
    const { replica, sync } = account.signedIn();
    await change(replica).finally(sync.sendSoon);
  }

  async function askServer<Result>(
    ask: (signedIn: SignedIn) => Promise<Result>,
    patienceMs = PATIENCE_MS.job,
    cancelled: AbortSignal[] = [],
  ) {
    const signedIn = account.signedIn();
    const signals = [signedIn.sync.stopped, ...cancelled];
    try {
      return await waitOut(context, () => ask(signedIn), patienceMs, signals);
    } catch (error) {
      await account.noteFailure(signedIn.token, error);
      throw error;
    }
  }

  const askAndPull = <Result>(change: (signedIn: SignedIn) => Promise<Result>) =>
    askServer(async (signedIn) => {
      const result = await change(signedIn);
      const { pullNow, stopped } = signedIn.sync;
      // The change is made, so a pull that fails is no reason to say that it was not.
      await waitOut(context, pullNow, PATIENCE_MS.tap, [stopped]).catch(() => undefined);
      return result;
    }, PATIENCE_MS.tap);

  /** The queue goes first, since it was written for the household as it is now. */
  const changeHousehold = <Result>(change: (signedIn: SignedIn) => Promise<Result>) =>
    askAndPull((signedIn) => signedIn.sync.sendAll().then(() => change(signedIn)));

  return {
    store: context.store,
    start: account.start,
    stop: account.stop,
    now: context.serverClock.now,
    newId: ports.newId,

    submit: (...intents) => changeQueue((replica) => replica.submit(intents)),
    retry: (writeId) => changeQueue((replica) => replica.retry(writeId)),
    discard: (writeId) => changeQueue((replica) => replica.discard(writeId)),
    dismiss: context.storageNews.dismiss,
    loadFeeds: (span) => askServer(({ sync }) => sync.loadFeeds(span)),
    fetchIntake: (petId, period) =>
      askServer(({ sync, backend }) => sync.sendAll().then(() => backend.intake(petId, period))),
    fetchExportPage: (query, signal) =>
      askServer(({ backend }) => backend.exportPage(query, signal), PATIENCE_MS.job, [signal]),
    syncNow: () => askServer(({ sync }) => sync.sendAll().then(sync.pullNow)),

    requestSignInMail: (request) => ports.backend.requestSignInMail(request),
    signIn: async (request) => account.signIn(await ports.backend.createSession(request)),
    createInvite: () => changeHousehold(({ backend }) => backend.createInvite()),
    revokeInvite: (inviteId) => changeHousehold(({ backend }) => backend.revokeInvite(inviteId)),
    acceptInvite: (code) => changeHousehold(({ backend }) => backend.acceptInvite(code)),
    removeMember: (userId) => changeHousehold(({ backend }) => backend.removeMember(userId)),
    sendSubscription: (status) => askAndPull(({ backend }) => backend.sendSubscription(status)),
    deleteAccount: () => changeHousehold(account.erase),
    signOut: account.signOut,
  };
}
