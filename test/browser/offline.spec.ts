import { expect, test } from './fixtures';

/** Cuts off the API but not the page, as on a phone, where the app's code is on the device. */
async function cutOff({ page }) {
  await page.route('**', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.reload();
  return async () => {
    await page.unrouteAll({ behavior: 'wait' });
    await page.reload();
  };
}

test('the app starts with no server, and a queued meal outlasts a restart', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Breakfast logged');
  await phone.page.reload();
  await phone.sees('252 of 560 kcal');
  await phone.sees('Pending sync');
  await reconnect();
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
});

test('a 401 returns to sign-in and keeps the queue', async ({ ann, phoneOf, server }) => {
  const phone = await phoneOf(ann);
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await server.pool.query('delete from sessions');
  await reconnect();
  await phone.sees('You were signed out');
  await phone.signIn(ann.email);
  await expect.poll(async () => (await server.pool.query('select from feeds')).rowCount).toBe(1);
});

test('signing out warns of queued writes, which wait for the same person', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam);
  const signOut = async () => {
    await phone.openTab('Settings');
    await phone.tap(/^Sign out/);
  };
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await signOut();
  await phone.sees('1 change is on this device only');
  await phone.answer('Sign out');
  await phone.page.waitForURL('/welcome');
  await reconnect();

  await phone.signIn(ann.email);
  await phone.sees(/^0 of 560/);
  await signOut();
  await phone.page.waitForURL('/welcome');
  expect(await ann.stored('feeds')).toEqual([]);
  await phone.signIn(sam.email);
  await expect.poll(() => ann.stored('feeds')).toMatchObject([{ userId: sam.user.id }]);
});

test('an entry that the server turns down is marked, with its reason, until discarded', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam);
  const reconnect = await cutOff(phone);
  await phone.tap(/^Feed breakfast/);
  await ann.send({ type: 'remove', ref: { collection: 'pets', petId: ann.petId, id: ann.petId } });
  await reconnect();
  await phone.tap('1 change was not saved');
  await phone.sees('Kibble · 252 kcal');
  await phone.sees('no longer in your household');
  await phone.tap('Discard');
  await phone.sees('Nothing to sort out');
});

test('a pet refused at the limit leads to the paywall, and goes through on a retry', async ({
  ann,
  phoneOf,
  server,
}) => {
  await server.grantPro(ann.user.householdId);
  const phone = await phoneOf(ann, 'Pets');
  const reconnect = await cutOff(phone);
  await phone.tap('Add pet');
  await phone.fillPet({
    species: 'Cat',
    name: 'Miso',
    search: 'ragdoll',
    breed: 'Ragdoll',
    weight: '6',
  });
  await phone.tap('Save and continue');
  await phone.sees('1 of 3');
  await phone.tap('Back');
  await server.endPro(ann.user.householdId);
  await reconnect();

  await phone.tap('2 changes were not saved');
  await phone.tap('See Pro');
  await phone.sees('Free has room for 1 pet');
  await server.grantPro(ann.user.householdId);
  await phone.tap('Go back');
  await phone.button('Try again').first().click();
  await phone.sees('Nothing to sort out');
  await expect.poll(() => ann.stored('weights')).toMatchObject([{ kg: 20 }, { kg: 6 }]);
});

test('with mail down, sign-in says so and keeps the address', async ({ newPhone, server }) => {
  server.smtp.setRefusing(true);
  const phone = await newPhone();
  await phone.page.goto('/');
  await phone.type('E-mail', 'noor@example.com');
  await phone.tap('Continue with e-mail');
  await phone.sees('could not send the mail');
  await expect(phone.field('E-mail')).toHaveValue('noor@example.com');
});

test('a reload while the first records are on their way keeps its place', async ({
  ann,
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.page.route('**/sync?*', (route) => route.abort());
  await phone.page.goto('/');
  await phone.askForMail(ann.email);
  await phone.type('Six-digit code', server.smtp.lastMailTo(ann.email).code);
  await phone.tap('Sign in');
  await phone.sees('Waiting for a connection');
  await phone.page.reload();
  await phone.sees('Waiting for a connection');
  await phone.page.unrouteAll();
  await phone.page.reload();
  await expect(phone.page).toHaveURL('/my-pets');
  await phone.sees('Biscuit');
});
