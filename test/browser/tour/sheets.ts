// Pictures of each stop of the tour, laid side by side: one sheet for each size and theme.
import escapeHtml from 'escape-html';
import { NARROW, show, USUAL, WIDE } from './views';

const SHEET_WIDTH = 2100;
const TALLEST = 1400;

const VIEWS = [
  ...[NARROW, USUAL, WIDE].flatMap((size) =>
    ['dark', 'light'].map((colorScheme) => ({
      sheet: `${size.width} ${colorScheme}`,
      ...size,
      colorScheme,
    })),
  ),
  { sheet: '390 large text', ...USUAL, textPercent: 200 },
];

/** How much of the page is out of sight below. */
const hiddenHeight = (page) =>
  page.evaluate(() => {
    const scrolling = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrolling.map((box) => box.scrollHeight - box.clientHeight));
  });

export async function takePictures(page, name) {
  const pictures = [];
  for (const view of VIEWS) {
    await show(page, view);
    // The narrow and wide ones show what fits, and these the rest.
    if (view.width === USUAL.width) {
      const height = Math.min(TALLEST, view.height + (await hiddenHeight(page)));
      await show(page, { ...view, height });
    }
    pictures.push({ name, sheet: view.sheet, png: await page.screenshot() });
  }
  return pictures;
}

const figureOf = ({ name, png }) =>
  `<figure>${escapeHtml(name)}<img src="data:image/png;base64,${png.toString('base64')}"></figure>`;

export async function drawSheets(browser, path, pictures) {
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  for (const { sheet } of VIEWS) {
    const figures = pictures.filter((picture) => picture.sheet === sheet).map(figureOf);
    await page.setContent(`<style>
      body { display: flex; flex-wrap: wrap; gap: 16px; background: #666; color: #fff }
      figure { margin: 0; font: 16px/2 sans-serif }
      img { display: block; max-width: 640px }
    </style>${figures.join('')}`);
    await page.screenshot({ path: `${path}, ${sheet}.png`, fullPage: true });
  }
  await page.close();
}
