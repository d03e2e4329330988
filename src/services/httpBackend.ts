// The backend over HTTP. But for a proxy's limits, a reply counts only in our server's own shape.
import type { z } from 'zod';
import { session } from '@core/api/auth';
import { errorReply, refusal, Refusal, STATUS_BY_CODE } from '@core/api/errors';
import { exportPage } from '@core/api/export';
import { intake } from '@core/api/intake';
import { newInvite } from '@core/api/invites';
import { feedHistory, syncPage } from '@core/api/sync';
import { batchReceipt, receipt } from '@core/api/writes';
import { parseJson } from '@/data/stored';
import { Unreachable, type Backend, type SignedInBackend } from '@/data/backend';
import { callFor } from './writeCalls';

const TIMEOUT_MS = 15_000;
/** For calls that may carry hundreds of records over a poor connection, or wait on a mail server. */
const SLOW_TIMEOUT_MS = 45_000;

/** A proxy that is set up wrongly must not silence the app for days. */
const MAX_RETRY_AFTER_SECONDS = 3600;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

async function exchange(apiUrl: string, token: string | undefined, call: Call) {
  const { method, path, body, timeoutMs = TIMEOUT_MS, signal } = call;
  // Older phone browsers have no `AbortSignal.any`.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const givenUp = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('Timed out or cancelled')));
  });

  async function send() {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // A browser's cache would hold one tab's pull back behind another's of the same address.
      cache: 'no-store',
      signal: controller.signal,
    });
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    // On Android, the `text()` of Expo's fetch never settles for a body that was cut off.
    return await Promise.race([send(), givenUp]);
  } catch (cause) {
    throw new Unreachable({ cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** `Retry-After` holds seconds or a date, which is read against the sender's own clock. */
function secondsToWait(headers: Headers) {
  const asked = headers.get('Retry-After') ?? '';
  const nowMs = Date.parse(headers.get('Date') ?? '') || Date.now();
  const seconds = /^\d+$/.test(asked) ? Number(asked) : (Date.parse(asked) - nowMs) / 1000;
  return seconds > 0 ? Math.min(Math.ceil(seconds), MAX_RETRY_AFTER_SECONDS) : undefined;
}

function failureOf(status: number, headers: Headers, text: string) {
  const problem = parseJson(errorReply, text)?.error;
  if (problem && problem.code !== 'server_error' && STATUS_BY_CODE[problem.code] === status) {
    return new Refusal(problem);
  }
  // A proxy in front has limits of its own, and words them in its own way.
  if (status === STATUS_BY_CODE.throttled) {
    const retryAfterSeconds = secondsToWait(headers);
    return new Refusal({ code: 'throttled', message: 'Too many requests', retryAfterSeconds });
  }
  if (status === STATUS_BY_CODE.too_large) return refusal('too_large', 'The body is too large');
  return new Unreachable({ status });
}

/** Makes a function that calls the server. With no `reply` schema, it expects a 204. */
export function createRequest(apiUrl: string, token?: string) {
  function request(call: Call): Promise<void>;
  function request<Reply>(call: Call, reply: z.ZodType<Reply>): Promise<Reply>;
  async function request(call: Call, reply?: z.ZodType): Promise<unknown> {
    const { status, headers, text } = await exchange(apiUrl, token, call);
    if (status !== (reply ? 200 : 204)) throw failureOf(status, headers, text);
    try {
      return reply?.parse(JSON.parse(text));
    } catch (cause) {
      throw new Unreachable({ cause });
    }
  }
  return request;
}

function signedInBackend(apiUrl: string, token: string): SignedInBackend {
  const request = createRequest(apiUrl, token);
  return {
    pull({ since, wait }, signal) {
      const path = `/sync?wait=${wait}${since ? `&since=${encodeURIComponent(since)}` : ''}`;
      return request({ method: 'GET', path, timeoutMs: SLOW_TIMEOUT_MS, signal }, syncPage);
    },
    exportPage({ since, only }, signal) {
      const query = new URLSearchParams({ ...(only && { only }), ...(since && { since }) });
      const path = `/export?${query.toString()}`;
      return request({ method: 'GET', path, timeoutMs: SLOW_TIMEOUT_MS, signal }, exportPage);
    },
    feedHistory({ from, to }) {
      const path = `/entries?from=${from}&to=${to}`;
      return request({ method: 'GET', path, timeoutMs: SLOW_TIMEOUT_MS }, feedHistory);
    },
    intake: (petId, { from, to }) =>
      request({ method: 'GET', path: `/pets/${petId}/intake?from=${from}&to=${to}` }, intake),
    write: (write) => request(callFor(write), receipt),
    writeEntries(writes) {
      const body = { writes: writes.map(({ type, ...write }) => write) };
      const path = '/entries/batch';
      return request({ method: 'POST', path, body, timeoutMs: SLOW_TIMEOUT_MS }, batchReceipt);
    },
    createInvite: () => request({ method: 'POST', path: '/invites' }, newInvite),
    revokeInvite: (inviteId) => request({ method: 'DELETE', path: `/invites/${inviteId}` }),
    acceptInvite: (code) => request({ method: 'POST', path: '/invites/accept', body: { code } }),
    removeMember: (userId) => request({ method: 'DELETE', path: `/members/${userId}` }),
    sendSubscription: (body) => request({ method: 'PUT', path: '/household/subscription', body }),
    endSession: () => request({ method: 'DELETE', path: '/auth/session' }),
    deleteAccount: () => request({ method: 'DELETE', path: '/account' }),
  };
}

export function createHttpBackend(apiUrl: string): Backend {
  const request = createRequest(apiUrl);
  return {
    requestSignInMail: (body) =>
      request({ method: 'POST', path: '/auth/email', body, timeoutMs: SLOW_TIMEOUT_MS }),
    createSession: (body) => request({ method: 'POST', path: '/auth/session', body }, session),
    as: (token) => signedInBackend(apiUrl, token),
  };
}
