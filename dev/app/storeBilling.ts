// The app's `Billing`, answered by the dev server's stand-in store.
import { create } from 'zustand';
import { billingStatus } from '@core/api/subscription';
import type { Client } from '@/data/types';
import { apiUrl } from '@/services/apiUrl';
import { BillingFailure, type Billing } from '@/services/billing';
import { createRequest } from '@/services/httpBackend';
import { STORE_PATH, type StoreOutcome, type StoreRequest } from '../api';

export const useStoreOutcome = create<{ outcome: StoreOutcome }>(() => ({ outcome: 'success' }));

export function createStoreBilling(client: Client): Billing {
  const request = createRequest(apiUrl());
  function ask(call: StoreRequest['call']) {
    const userId = client.store.getState().ledger?.user.id;
    const body = { ...useStoreOutcome.getState(), userId, call };
    return request({ method: 'POST', path: STORE_PATH, body }, billingStatus).catch(
      (cause: unknown) => {
        throw new BillingFailure({ cause });
      },
    );
  }
  return { getStatus: () => ask('getStatus'), purchase: ask, restore: () => ask('restore') };
}
