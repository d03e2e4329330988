// The routes that the dev server adds, as it and the dev app both know them.
import { z } from 'zod';
import { sessionRequest } from '@core/api/auth';

export const MAILBOX_PATH = '/dev/mailbox';
/** Answers with a proof, which the app trades for a session as it would a mailed one. */
export const TEST_LOGIN_PATH = '/dev/login';

export const testLoginRequest = sessionRequest
  .omit({ proof: true })
  .extend({ login: z.enum(['owner', 'member', 'newcomer']) });
export type TestLoginRequest = z.infer<typeof testLoginRequest>;
export type TestLogin = TestLoginRequest['login'];
