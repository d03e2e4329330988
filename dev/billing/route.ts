// Lets the dev app call the stand-in store.
import type { FastifyInstance } from 'fastify';
import { parseOrRefuse } from '@core/api/errors';
import { STORE_PATH, storeRequest } from '../api';
import type { Store } from './store';

export function storeRoute(app: FastifyInstance, store: Store) {
  app.post(STORE_PATH, async ({ body }) => {
    const { userId, outcome, call } = parseOrRefuse(storeRequest, body);
    store.setOutcome(userId, outcome);
    const billing = store.billingFor(userId);
    const status =
      call === 'getStatus' || call === 'restore' ? billing[call]() : billing.purchase(call);
    return status.catch(() => ({ failed: true }));
  });
}
