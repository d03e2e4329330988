// The in-memory backend and the real server, each behind the same few controls.
import type { Session } from '@core/api/auth';
import type { Backend } from '@/data/backend';
import { createHttpBackend } from '@/services/httpBackend';
import { createMemoryBackend } from '../memoryBackend';

export interface TestServer extends Backend {
  signIn(email: string): Promise<Session>;
  lastMail(email: string): { code: string; token: string };
  grantPro(householdId: string): Promise<void>;
  close(): Promise<void>;
}

/** Small, so that a handful of records takes several pages. */
export const PAGE_SIZE = 4;

export const servers = {
  memory: async (): Promise<TestServer> => ({
    ...createMemoryBackend({ pageSize: PAGE_SIZE }),
    close: async () => {},
  }),

  async real(): Promise<TestServer> {
    const { startRealServer } = await import('../support/realServer');
    const { url, smtp, signIn, grantPro, close } = await startRealServer({
      syncPageSize: PAGE_SIZE,
    });
    return { ...createHttpBackend(url), signIn, grantPro, close, lastMail: smtp.lastMailTo };
  },
};
