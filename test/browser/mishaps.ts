// What can go wrong with a device, done to it on purpose.
import { expect } from '@playwright/test';

/** Takes every character that is left, as another app on the same origin might. */
export const fillStorage = ({ page }) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // The next piece is smaller.
      }
    }
  });

export const storedKeys = ({ page }, part) =>
  page.evaluate((text) => Object.keys(localStorage).filter((key) => key.includes(text)), part);

export async function cutShort(phone, part) {
  await expect.poll(() => storedKeys(phone, part)).not.toEqual([]);
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, localStorage[key].slice(0, localStorage[key].length / 2)),
    (await storedKeys(phone, part))[0],
  );
}

/** Returns the way to reconnect. The page itself still loads. */
export async function cutOff({ page }) {
  const context = page.context();
  await context.route(/\/(sync|entries|health)\b/, (route) => route.abort());
  return async () => {
    await context.unrouteAll({ behavior: 'wait' });
    await page.reload();
  };
}

/** Makes whatever next draws a figure throw `message`. Resolves to the cure. */
export async function breakFigures({ page }, message) {
  const cure = await page.evaluateHandle((text) => {
    const { prototype } = Intl.NumberFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new RangeError(text);
      },
    });
    return () => void Object.defineProperty(prototype, 'format', working);
  }, message);
  return () => cure.evaluate((run) => run());
}
