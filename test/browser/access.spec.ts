// The main loop with no pointer, what a screen reader is told, and the appearance setting.
import { expect, test } from './fixtures';

function keyboardOf({ page }) {
  /** Presses Tab until the control has the focus, and then the key. */
  return async (control, key = 'Enter') => {
    await expect(control).toBeVisible();
    for (let stops = 0; stops < 80; stops++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await (key.length > 1 && /^[A-Z]/.test(key)
      ? page.keyboard.press(key)
      : page.keyboard.type(key));
  };
}

test.describe('with text at 200%', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a pet is added, checked, planned for and fed by keyboard alone', async ({
    person,
    phoneOf,
  }) => {
    const noor = await person('Noor');
    const phone = await phoneOf(noor, 'Pets');
    const { page, button, field } = phone;
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(phone.text(/^A few details/)).toHaveCSS('font-size', '28px');
    const on = keyboardOf(phone);
    const radio = (name) => page.getByRole('radio', { name, exact: true });

    await on(button('Add pet'));
    await on(radio('Cat'), 'Space');
    await on(field('Name'), 'miso');
    await on(button(/^Breed/));
    await on(button(/^Domestic Shorthair/));
    await on(field('Current weight'), '6.5');
    await on(radio('Female'), 'ArrowRight');
    await page.keyboard.press('Space');
    await on(radio('Yes'), 'Space');
    await on(field('Years'), '6');
    await on(button('Save and continue'));
    for (const answer of [/^Hard to find/, /^No waist/, /^Gentle tuck/]) {
      await on(radio(answer), 'Space');
      await on(button('Next'));
    }
    await on(button('See plan'));

    const slider = page.getByRole('slider', { name: 'Goal weight' });
    await expect(slider).toHaveAttribute('aria-valuetext', /^5\skg$/);
    await on(slider, 'ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuetext', /^5.1\skg$/);
    await on(button('Save goal'));
    await on(button('Add food'));
    await on(field('Food name'), 'dry');
    await on(field(/^Energy/), '370');
    await on(button('Save'));
    await on(button('Go to Today'));
    await on(button(/^Feed breakfast/));

    await expect.poll(() => noor.stored('feeds')).toMatchObject([{ foodName: 'dry' }]);
    expect(await noor.stored('pets')).toMatchObject([{ name: 'miso', sex: 'male' }]);
    expect((await noor.stored('plans')).at(-1).goalWeightKg).toBe(5.1);
  });
});

test('a sheet and a question hold the focus, and give it back', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Settings');
  const { page } = phone;
  for (const opener of [phone.button(/^Name/), phone.button(/^Delete account/)]) {
    await keyboardOf(phone)(opener);
    for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
      await page.keyboard.press(key);
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(opener).toBeFocused();
  }
});

test('the ring and the chart are spoken', async ({ ann, phoneOf }) => {
  await ann.weighEvery(7, ann.petId, 19.8);
  const { page } = await phoneOf(ann);
  await expect(page.getByRole('img', { name: '560 kcal left' })).toBeVisible();
  await page.goto(`/pet/${ann.petId}/chart`);
  await expect(page.getByRole('img', { name: /2 weights, from 20\skg to 19.8\skg/ })).toBeVisible();
});

test('it is dark until told otherwise, and remembers what it is told', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Settings', { colorScheme: 'light' });
  const { page } = phone;
  const [DARK, LIGHT] = ['rgb(14, 18, 20)', 'rgb(223, 228, 225)'];
  const isOn = (colour) => expect(page.locator('body')).toHaveCSS('background-color', colour);
  await isOn(DARK);
  await phone.choose('Light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await isOn(LIGHT);
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(15, 22, 24)',
  );
  await phone.choose('System');
  await isOn(DARK);
  await page.emulateMedia({ colorScheme: 'light' });
  await isOn(LIGHT);
});
