// A new phone-sized browser that holds a session and nothing else.
import type { Browser } from '@playwright/test';
import type { Session } from '@core/api/auth';
import { CREDENTIALS_KEY } from '@/data/stored';

export const PHONE_SIZE = { width: 390, height: 844 };

export function storageWith(origin: string, { token, user }: Session) {
  const stored = { name: CREDENTIALS_KEY, value: JSON.stringify({ token, userId: user.id }) };
  return { cookies: [], origins: [{ origin, localStorage: [stored] }] };
}

export const signedInPage = (browser: Browser, origin: string, session: Session) =>
  browser.newPage({
    viewport: PHONE_SIZE,
    locale: 'en-GB',
    storageState: storageWith(origin, session),
  });
