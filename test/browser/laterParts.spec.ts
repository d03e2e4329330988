import { expect, test } from './fixtures';

const PARTS = '**/parts-*.js';

/** Started afresh with no copy of the app on the device, and with the later script out of reach. */
async function withoutParts(phoneOf, person) {
  const phone = await phoneOf(person, 'Today', { serviceWorkers: 'block' });
  await phone.page.route(PARTS, (route) => route.abort());
  await phone.page.reload();
  return phone;
}

test('a meal is fed without the later script, and a screen that needs it can be tried again', async ({
  ann,
  phoneOf,
}) => {
  const phone = await withoutParts(phoneOf, ann);
  await phone.tap(/^Feed breakfast/);
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);

  await phone.entries.first().click();
  await phone.sees('This screen did not load');
  await phone.tap('Back');
  await phone.sees('252 of 560 kcal');

  await phone.openTab('Settings');
  await phone.tap('Try again');
  await phone.sees('This screen did not load');
  await phone.page.unroute(PARTS);
  await phone.tap('Try again');
  await phone.sees('Sign out');
});

test('a reload fetches the later script anew, and opens the same screen', async ({
  ann,
  phoneOf,
}) => {
  const phone = await withoutParts(phoneOf, ann);
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Breakfast logged');
  await phone.tap('Log');
  await phone.sees('This screen did not load');
  await phone.page.unroute(PARTS);
  await Promise.all([phone.page.waitForEvent('load'), phone.tap('Reload Tuckwell')]);
  await expect(phone.field('Amount')).toBeVisible();
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
});

test('the later script is fetched unasked, also once a lost connection returns', async ({
  ann,
  phoneOf,
}) => {
  const phone = await withoutParts(phoneOf, ann);
  const context = phone.page.context();
  await phone.sees('0 of 560 kcal');
  await context.setOffline(true);
  await phone.sees('Offline');
  await phone.page.unroute(PARTS);
  const fetched = phone.page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/parts-'),
  );
  await context.setOffline(false);
  await fetched;

  await context.setOffline(true);
  await phone.logWeight('19.8');
  await phone.sees('Pending sync');
});
