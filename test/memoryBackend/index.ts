// The server's calls answered from memory, by the same rules, with a settable delay and failure.
import { randomUUID } from 'node:crypto';
import { refusal } from '@core/api/errors';
import { systemClock, type Clock } from '@/data/ports';
import { Unreachable, type SignedInBackend } from '@/data/backend';
import type { PurchaseVerifier } from '../../server/pro/purchases';
import { copyOf, Database } from './database';
import { withFaults } from './faults';
import { acceptInvite, createInvite, deleteAccount, removeMember, revokeInvite } from './members';
import { nextChange, readExportPage, readFeeds, readIntake, readPage } from './reads';
import { createSession, openSession, writeMail, type Mail } from './signIn';
import { storeSubscription } from './subscription';
import { storeEntries, storeWrite } from './writes';

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;

interface Options {
  clock?: Clock;
  newId?: () => string;
  pageSize?: number;
  purchaseVerifier?: PurchaseVerifier;
}

export function createMemoryBackend(options: Options = {}) {
  const { clock = systemClock, newId = () => randomUUID(), pageSize = 2000 } = options;
  const db = new Database(() => new Date(clock.nowMs()).toISOString(), newId);
  const mails: Mail[] = [];

  function as(token: string): SignedInBackend {
    function caller() {
      const userId = db.rows.userIdByToken[token];
      if (!db.rows.users[userId]) throw refusal('unauthenticated', 'Sign in again');
      return userId;
    }
    const route =
      <Args extends unknown[], Reply>(
        handle: (db: Database, userId: string, ...args: Args) => Reply,
      ) =>
      async (...args: Args) =>
        copyOf(handle(db, caller(), ...args));

    return {
      async pull({ since, wait }, signal) {
        const read = () => readPage(db, caller(), since, pageSize);
        let page = read();
        let mayWait = wait > 0;
        while (mayWait && page.cursor === since) {
          mayWait = await nextChange(db, clock, wait * 1000, signal);
          if (signal?.aborted) throw new Unreachable();
          page = read();
        }
        return copyOf(page);
      },
      exportPage: async (query) => copyOf(readExportPage(db, caller(), query, pageSize)),
      feedHistory: route(readFeeds),
      intake: route(readIntake),
      write: route(storeWrite),
      writeEntries: route(storeEntries),
      createInvite: route(createInvite),
      revokeInvite: route(revokeInvite),
      acceptInvite: route(acceptInvite),
      removeMember: route(removeMember),
      sendSubscription: async (status) =>
        storeSubscription(db, caller(), status, options.purchaseVerifier),
      endSession: route(() => void delete db.rows.userIdByToken[token]),
      deleteAccount: route(deleteAccount),
    };
  }

  async function setPro(householdId: string, proActive: boolean) {
    db.rows.households[householdId].proActive = proActive;
    db.touch(db.rows.households[householdId]);
  }

  return {
    ...withFaults({
      requestSignInMail: async (request) => void mails.push(writeMail(db, request)),
      createSession: async (request) => createSession(db, mails, request),
      as,
    }),

    /** The code and the link's token in the newest mail to this address. */
    lastMail(email: string) {
      const mail = mails.findLast((sent) => sent.email === email);
      if (!mail) throw new Error(`No mail was sent to ${email}`);
      return { code: mail.code, token: mail.token };
    },
    /** Signs in with no mail, making the account if there is none. */
    signIn: async (email: string) => openSession(db, email, { timeZone: 'UTC', units: 'kg' }),
    grantPro: (householdId: string) => setPro(householdId, true),
    endPro: (householdId: string) => setPro(householdId, false),
    backUp: () => copyOf(db.rows),
    restore: (backup: Database['rows']) => db.restore(backup),
  };
}
