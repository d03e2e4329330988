// When the device or the app itself is at fault.
import { breakFigures, cutOff, cutShort, fillStorage } from '../mishaps';
import { test } from './look';

const FAULT = 'Broken on purpose';

test.use({ expectedError: FAULT });

test('a faulty device', async ({ ann, phoneOf, look }) => {
  const phone = await phoneOf(ann);
  const { page } = phone;
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await cutShort(phone, 'tuckwell.queue/');
  await cutShort(phone, '/head');
  await reconnect();
  await look(phone, 'Damaged storage', 'Your records were fetched again');
  await phone.tap('Got it');
  await phone.tap('1 change could not be read');
  await look(phone, 'An unreadable change', 'Discard');
  await phone.tap('Back');

  await fillStorage(phone);
  await phone.tap(/^Feed breakfast/);
  await look(phone, 'Full', /This device is (nearly )?full/);

  await phone.openTab('Pets');
  const cure = await breakFigures(phone, FAULT);
  await phone.tap(/^Biscuit/);
  await look(phone, 'A crash', 'Something went wrong');
  await cure();

  await page.route('**/parts-*.js', (route) => route.abort());
  await page.goto('/settings');
  await look(phone, 'Not loaded', 'This screen did not load');
});
