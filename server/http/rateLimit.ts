// Limits how fast one person, or one address that has not signed in, may call this process.
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '@core/api/errors';
import type { Caller } from '../auth/caller';
import { MINUTE_MS } from '../clock';

/** The heaviest real use, exporting ten years of 20 pets, takes about 230. */
const DEFAULT_REQUESTS_PER_MINUTE = 1200;

/** An IPv6 client can pick any address in its /64, so those count as one. */
export const clientAddress = (request: FastifyRequest) => normalizeIP(request.ip);

export type CountRequest = (request: FastifyRequest) => Promise<void>;

/** Gives a function that counts a request, and refuses it past the limit. */
export async function createRateLimit(
  app: FastifyInstance,
  max = DEFAULT_REQUESTS_PER_MINUTE,
): Promise<CountRequest> {
  await app.register(rateLimit, {
    global: false,
    max,
    timeWindow: MINUTE_MS,
    cache: 20_000,
    keyGenerator: (request) =>
      request.getDecorator<Caller | null>('caller')?.user.id ?? clientAddress(request),
  });
  const count = app.createRateLimit();
  return async (request) => {
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return;
    const retryAfterSeconds = counted.ttlInSeconds;
    throw new Refusal({ code: 'throttled', message: 'Too many requests', retryAfterSeconds });
  };
}
