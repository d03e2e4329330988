// Redraws the README's strip of screenshots from the demo household.
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { palettes } from '@/theme/tokens';
import { launchOptions } from '../../dev/chromium';
import { DEMO_PEOPLE } from '../../dev/demo/people';
import { seedDemoHousehold } from '../../dev/demo/seed';
import { startRealServer } from '../support/realServer';
import { PHONE_SIZE, signedInPage } from '../support/signedInPage';

const now = new Date('2027-03-11T17:40:00Z');
const GAP = 24;

async function main() {
  const server = await startRealServer({ webRoot: resolve('dist/web'), clock: () => now });
  const browser = await chromium.launch(launchOptions());
  try {
    const { pets } = await seedDemoHousehold(server.pool, {
      timeZone: 'Europe/London',
      units: 'kg',
      now,
    });
    const [dog, cat] = pets.map(({ id }) => `/pet/${id}`);
    const page = await signedInPage(
      browser,
      server.url,
      await server.signIn(DEMO_PEOPLE.owner.email),
    );

    await page.goto(server.url);
    const later = page.getByRole('button', { name: 'Not now' });
    do await later.click();
    while (await later.isVisible());

    const pictures = [];
    for (const path of [`${cat}/assess`, `${dog}/plan`, '/today', `${dog}/chart`, `${dog}/card`]) {
      await page.goto(server.url + path);
      if (path.endsWith('assess')) await page.getByRole('radio').last().dispatchEvent('click');
      await page.waitForTimeout(2500);
      pictures.push(
        `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
      );
    }

    await page.goto('about:blank');
    await page.setViewportSize({
      ...PHONE_SIZE,
      width: pictures.length * (PHONE_SIZE.width + GAP) - GAP,
    });
    await page.setContent(`<style>
      body { margin: 0; display: flex; gap: ${GAP}px }
      img { border-radius: 20px; outline: 1px solid ${palettes.dark.hairline}; outline-offset: -1px }
    </style>${pictures.join('')}`);
    await page.screenshot({ path: 'docs/screenshots.png', omitBackground: true });
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
