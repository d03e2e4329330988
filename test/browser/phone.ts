// The app in one browser, driven by what a person sees.
import { expect, type Page } from '@playwright/test';

export function phoneOn(page: Page) {
  const exactly = (name) => ({ name, exact: true });
  const phone = {
    page,
    button: (name) => page.getByRole('button', exactly(name)),
    field: (label) => page.getByLabel(label, { exact: true }).and(page.locator('input:visible')),
    /** Screens further back stay in the page, hidden from assistive technology. */
    shown: (locator) => locator.and(page.locator(':visible:not([aria-hidden="true"] *)')),
    text: (text) => phone.shown(page.getByText(text)),
    get hero() {
      return phone.shown(page.getByTestId('hero'));
    },
    get entries() {
      return phone.shown(page.getByTestId('entry'));
    },
    tap: (name) => phone.button(name).click(),
    choose: (name) => page.getByRole('radio', exactly(name)).click(),
    answer: (name) => page.getByRole('dialog').getByRole('button', exactly(name)).click(),
    openTab: (name) => page.getByRole('tab', exactly(name)).click(),
    type: (label, text) => phone.field(label).fill(text),
    sees: (text) => expect(phone.text(text).first()).toBeVisible(),
    seesNo: (text) => expect(phone.text(text)).toHaveCount(0),

    async askForMail(email) {
      await phone.type('E-mail', email);
      await phone.tap('Continue with e-mail');
      await phone.sees('Check your mail');
    },

    async giveName(name) {
      await phone.type('Your name', name);
      await phone.tap('Continue');
    },

    async fillPet({ species, name, search, breed, weight, years = '5', months = '' }) {
      await phone.choose(species);
      await phone.type('Name', name);
      await phone.tap(/^Breed/);
      await phone.type('Search breeds', search);
      await phone.tap(new RegExp(`^${breed}`));
      await phone.type('Current weight', weight);
      await phone.choose('Male');
      await phone.choose('Yes');
      await phone.type('Years', years);
      await phone.type('Months', months);
    },

    /** From Today. */
    async logWeight(weight, petName?) {
      await phone.tap('Log');
      if (petName) await phone.choose(petName);
      await phone.choose('Weight');
      await phone.type('Weight', weight);
      await phone.tap('Save');
    },

    async answerBodyCheck(answers) {
      for (const [index, answer] of answers.entries()) {
        await phone.sees(`${index + 1} of 3`);
        await page
          .getByRole('radio')
          .nth(answer - 1)
          .click();
        await phone.tap('Next');
      }
    },
  };
  return phone;
}
