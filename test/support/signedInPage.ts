// A new phone-sized browser that holds a session and nothing else.
import type { Browser } from '@playwright/test';
import type { Session } from '@core/api/auth';
import { CREDENTIALS_KEY } from '@/data/stored';

export const PHONE_SIZE = { width: 390, height: 844 };

export function signedInPage(browser: Browser, origin: string, { token, user }: Session) {
  const stored = { name: CREDENTIALS_KEY, value: JSON.stringify({ token, userId: user.id }) };
  return browser.newPage({
    viewport: PHONE_SIZE,
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin, localStorage: [stored] }] },
  });
}
