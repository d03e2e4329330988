// Stops at a screen to check it, and under `npm run sheets` to take its pictures too.
import axeCore from 'axe-core';
import { APPEARANCE_KEY } from '@/data/stored';
import { test as base, expect } from '../fixtures';
import { drawSheets, takePictures } from './sheets';
import { NARROW, show, USUAL } from './views';

async function axeFindings(page, onlyRules?) {
  // Loaded once a page, as parsing it takes longer than a check.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async (runOnly) => (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    onlyRules,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Words that run off the side of the window, or that are broken over two lines. */
const spoiltWords = (page) =>
  page.evaluate(() => {
    const spoilt = [];
    for (const { childNodes } of document.querySelectorAll(
      '[dir="auto"]:not([aria-hidden="true"] *)',
    )) {
      for (const text of [...childNodes].filter((node) => node instanceof Text)) {
        // A longer word, such as a link, has to be broken somewhere.
        for (const { 0: word, index } of text.data.matchAll(/(?<!\S)[\w.,\u00a0]{2,12}(?!\S)/g)) {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          const lines = [...range.getClientRects()];
          const isCutShort = getComputedStyle(text.parentElement).textOverflow === 'ellipsis';
          const isOff = lines.some(({ left, right }) => left < -1 || right > innerWidth + 1);
          if (!isCutShort && (lines.length > 1 || isOff)) spoilt.push(word);
        }
      }
    }
    return spoilt;
  });

export const test = base.extend({
  /** Where the contact sheets go. With none, no picture is taken. */
  sheetsFolder: [null, { option: true }],

  /** So that the tour can change the theme by changing the system's. */
  newPhone: ({ newPhone }, provide) =>
    provide(async (options) => {
      const phone = await newPhone({ colorScheme: 'dark', reducedMotion: 'reduce', ...options });
      await phone.page.addInitScript((key) => localStorage.setItem(key, 'system'), APPEARANCE_KEY);
      return phone;
    }),

  async look({ browser, sheetsFolder }, provide, { title }) {
    const pictures = [];
    await provide(async (phone, name, sign) => {
      const { page } = phone;
      await phone.sees(sign);
      await page.mouse.move(0, 0);
      expect.soft(await axeFindings(page), name).toEqual([]);
      await show(page, { ...NARROW, colorScheme: 'light' });
      expect.soft(await axeFindings(page, ['color-contrast']), `${name}, light`).toEqual([]);
      expect.soft(await spoiltWords(page), `${name}, narrow`).toEqual([]);
      await show(page, { ...USUAL, textPercent: 200 });
      expect.soft(await spoiltWords(page), `${name}, with large text`).toEqual([]);
      if (sheetsFolder) pictures.push(...(await takePictures(page, name)));
      await show(page, USUAL);
    });
    if (sheetsFolder) await drawSheets(browser, `${sheetsFolder}/${title}`, pictures);
  },
});
