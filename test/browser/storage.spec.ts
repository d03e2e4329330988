// A browser whose localStorage is really full, damaged or switched off.
import { expect, test } from './fixtures';
import { cutOff, cutShort, fillStorage, storedKeys } from './mishaps';

const SMALL = { viewport: { width: 360, height: 640 } };

test('a full device makes room for a meal offline, says so once, and still opens', async ({
  ann,
  phoneOf,
  time,
}) => {
  for (let daysAgo = 10; daysAgo < 34; daysAgo++) {
    const at = new Date(time.now().getTime() - daysAgo * 86_400_000).toISOString();
    await ann.log({ petId: ann.petId, kind: 'meal', kcal: 280, at });
  }
  const phone = await phoneOf(ann, 'Today', SMALL);
  const reconnect = await cutOff(phone);
  await phone.page.reload();
  await phone.sees('Offline');
  await fillStorage(phone);
  await phone.tap(/^Feed breakfast/);
  await phone.sees('This device is nearly full');
  await phone.tap('Got it');

  await phone.page.reload();
  await phone.sees('252 of 560 kcal');
  await reconnect();
  await expect.poll(() => ann.stored('feeds')).toHaveLength(25);
  await phone.sees('252 of 560 kcal');
  await phone.seesNo(/This device is/);
});

test('a device with no room left to make still logs while it is online', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann, 'Today', SMALL);
  await expect.poll(() => storedKeys(phone, '/head')).toHaveLength(1);
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('tuckwell.cache/')) localStorage.removeItem(key);
    }
  });
  await fillStorage(phone);
  await phone.page.reload();
  await phone.sees('This device is full');
  await phone.tap('Got it');

  await phone.page.route('**/entries', (route) =>
    route.fulfill({ status: 429, headers: { 'Retry-After': '1' }, body: 'Too Many Requests' }),
  );
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Keep Tuckwell open');
  await phone.seesNo('Offline');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await expect.poll(() => ann.stored('feeds')).toMatchObject([{ kcal: 252 }]);
  await phone.seesNo(/Keep Tuckwell open|This device is/);

  await phone.page.context().setOffline(true);
  await phone.sees('Offline');
  await phone.logWeight('19.8');
  await phone.sees('nothing was saved');
  await expect(phone.field('Weight')).toHaveValue('19.8');
});

test('a damaged cache is fetched again, and the queue is kept', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Today', SMALL);
  await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Pending sync');
  await cutShort(phone, '/weights/');
  await phone.page.reload();
  await phone.sees(/could not read its copy.*The 1 change you made here is kept/);

  await phone.page.context().unrouteAll({ behavior: 'wait' });
  await phone.sees('252 of 560 kcal');
  await expect.poll(() => storedKeys(phone, 'tuckwell.queue/')).toEqual([]);
  await cutShort(phone, '/head');
  await phone.page.reload();
  await phone.sees('Your records were fetched again');
  await phone.sees('252 of 560 kcal');
});

test('a queued write that cannot be read is shown, and kept until it is discarded', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann, 'Today', SMALL);
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await cutShort(phone, 'tuckwell.queue/');
  await reconnect();
  await phone.sees('1 change could not be read');
  await phone.tap('1 change could not be read');
  await phone.sees('9 Mar, 8:0');
  expect(await storedKeys(phone, 'tuckwell.queue/')).toHaveLength(1);
  await phone.tap('Discard');
  await phone.sees('Nothing to sort out');
  expect(await storedKeys(phone, 'tuckwell.queue/')).toEqual([]);
});

test('a damaged sign-in and clock lose no queued meal', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Today', SMALL);
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Pending sync');
  await cutShort(phone, 'tuckwell.credentials');
  await phone.page.evaluate(() => localStorage.setItem('tuckwell.clockOffsetMs', '9'.repeat(15)));
  await reconnect();
  await phone.sees('could not read your sign-in');
  await phone.signIn(ann.email);
  await phone.sees(/^252 of 560/);
  await phone.seesNo('could not read your sign-in');
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
});

test('with storage switched off, a person can still sign in and log', async ({ ann, newPhone }) => {
  const phone = await newPhone(SMALL);
  await phone.page.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, name, {
        get() {
          throw new DOMException('Access is denied for this document.', 'SecurityError');
        },
      });
    }
  });
  await phone.page.goto('/');
  await phone.sees('Nothing can be kept on this device');
  await phone.tap('Got it');
  await phone.signIn(ann.email);
  await phone.openTab('Today');
  await phone.tap(/^Feed breakfast/);
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
  await phone.seesNo(/this device/i);
});
