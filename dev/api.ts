// The routes that the dev server adds, as it and the dev app both know them.
import { z } from 'zod';
import { sessionRequest } from '@core/api/auth';
import { id } from '@core/model/fields';
import { BILLING_PLANS } from '@/services/billing';

export const MAILBOX_PATH = '/dev/mailbox';
/** Answers with a proof, which the app trades for a session as it would a mailed one. */
export const TEST_LOGIN_PATH = '/dev/login';

export const testLoginRequest = sessionRequest
  .omit({ proof: true })
  .extend({ login: z.enum(['owner', 'member', 'newcomer']) });
export type TestLoginRequest = z.infer<typeof testLoginRequest>;
export type TestLogin = TestLoginRequest['login'];

/** The stand-in store. It lives in the dev server, where the verifier can ask it. */
export const STORE_PATH = '/dev/store';

export const storeOutcome = z.enum(['success', 'cancelled', 'failed', 'expired']);
export type StoreOutcome = z.infer<typeof storeOutcome>;

export const storeRequest = z.object({
  userId: id,
  outcome: storeOutcome,
  /** A plan stands for buying it. */
  call: z.enum(['getStatus', 'restore', ...BILLING_PLANS]),
});
export type StoreRequest = z.infer<typeof storeRequest>;
