// Apple and Google in the production web build, with the local issuer playing both.
import { expect, test } from './fixtures';

test.use({ serverOptions: { providers: 'local' } });

async function openProvider(phone, provider) {
  const opened = phone.page.waitForEvent('popup');
  await phone.tap(`Continue with ${provider}`);
  return opened;
}

async function answerAt(phone, provider, answer) {
  const popUp = await openProvider(phone, provider);
  await Promise.all([
    popUp.waitForEvent('close'),
    popUp.getByRole('button', { name: answer }).click(),
  ]);
}

for (const [provider, email] of [
  ['Apple', 'tuckwell-hidden@privaterelay.appleid.com'],
  ['Google', 'gale.tuckwell@gmail.com'],
]) {
  test(`signs in with ${provider}`, async ({ newPhone }) => {
    const phone = await newPhone();
    await phone.page.goto('/');
    await answerAt(phone, provider, email);
    await phone.giveName('Ann');
    await phone.openTab('Settings');
    await phone.sees(email);
  });
}

test('returns quietly from a cancel or a closed window, and can try again', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 640 } });
  await phone.page.goto('/');
  await phone.type('E-mail', 'ann@');

  await answerAt(phone, 'Apple', 'Cancel');
  await expect(phone.button('Continue with Google')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await (await openProvider(phone, 'Google')).close();
  await expect(phone.button('Continue with Apple')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await expect(phone.field('E-mail')).toHaveValue('ann@');
  await expect(phone.text('not a substitute')).toBeInViewport({ ratio: 1 });

  await answerAt(phone, 'Apple', 'robin@example.com');
  await phone.sees('What should the household call you?');
});

test('says when the browser blocks the window', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.page.addInitScript(() => (window.open = () => null));
  await phone.page.goto('/');
  await phone.tap('Continue with Google');
  await phone.sees('Allow pop-ups');
});

test('shows no button and no error until the server answers', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.page.route('**/auth/providers', (route) => route.abort());
  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.page.goto('/signed-in')]);
  await expect(phone.page.getByRole('button')).toHaveText(['Continue with e-mail']);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.page.unrouteAll();
  await expect(phone.button('Continue with Apple')).toBeVisible();
});
