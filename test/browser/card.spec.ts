import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { palettes } from '@/theme/tokens';
import { expect, test } from './fixtures';

const { page, card, ink, blue, ochre } = palettes.dark;

async function download(phone) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  return { name: file.suggestedFilename(), ...PNG.sync.read(readFileSync(await file.path())) };
}

/** The colours of a region's pixels. */
function pixels({ data, width }, [left, top, right, bottom]) {
  const colours = [];
  for (let y = top; y < bottom; y++) {
    for (let at = (y * width + left) * 4; at < (y * width + right) * 4; at += 4)
      colours.push(`#${data.toString('hex', at, at + 3).toUpperCase()}`);
  }
  return colours;
}

const shareOf = (colours, counts) => colours.filter(counts).length / colours.length;
const cover = (picture, region, colour) => shareOf(pixels(picture, region), (at) => at === colour);

function difference(one, other, region) {
  const others = pixels(other, region);
  return shareOf(pixels(one, region), (colour, index) => colour !== others[index]);
}

const TAB = [720, 60, 1080, 120];
const NEWS = [0, 130, 1080, 690];
const PET = [680, 430, 980, 690];
const CURVE = [150, 770, 930, 1050];

test('the picture of a free card has a watermark, and that of a Pro card none', async ({
  ann,
  newPhone,
  server,
  time,
}) => {
  time.passHours(3 * 7 * 24);
  await ann.log({ petId: ann.petId, kind: 'weight', kg: 18.9 });
  const phone = await (await newPhone({ deviceScaleFactor: 2.625 })).signIn(ann.email);
  await phone.tap('Share the news');
  await phone.sees('First 5%');
  await phone.sees(/^−1.1\skg$/);
  await phone.sees('Made with Tuckwell');
  const free = await download(phone);

  await phone.tap('Remove the watermark');
  await phone.sees('With Pro, cards have no watermark');
  await phone.tap('Close');
  await server.grantPro(ann.user.householdId);
  await expect(phone.button('Share')).toBeVisible();
  await phone.seesNo(/Made with Tuckwell|Remove the watermark/);
  const pro = await download(phone);

  for (const picture of [free, pro]) {
    expect([picture.width, picture.height]).toEqual([1080, 1350]);
    expect(picture.name).toBe('Biscuit Tuckwell 2027-03-30.png');
    expect(cover(picture, NEWS, blue)).toBeGreaterThan(0.01);
    expect(cover(picture, NEWS, ochre)).toBeGreaterThan(0.01);
    expect(cover(picture, PET, ink)).toBeGreaterThan(0.05);
    expect(cover(picture, [0, 1349, 1080, 1350], card)).toBe(1);
  }
  expect(cover(free, TAB, ink)).toBeGreaterThan(0.7);
  expect(cover(pro, TAB, page)).toBe(1);
  expect(difference(free, pro, CURVE)).toBeGreaterThan(0.08);
  // Under its line, where the stamp crosses, the Pro card is one flat colour.
  expect(new Set(pixels(pro, [150, 900, 930, 1000])).size).toBe(1);
  expect(difference(free, pro, NEWS)).toBe(0);
});

test("a member who is offline hands the card to the browser's share sheet", async ({
  ann,
  sam,
  phoneOf,
}) => {
  const [pet] = await ann.stored('pets');
  await ann.send({ type: 'savePet', pet: { ...pet, name: '../Zoë 🐈/<b>' } });
  const phone = await phoneOf(sam, 'Pets');
  const shared = [];
  await phone.page.exposeFunction('onShared', (file) => shared.push(file));
  // Chromium on Linux has no share sheet. This one is closed without a choice.
  await phone.page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      await window.onShared([file.name, file.type, (await createImageBitmap(file)).width]);
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await phone.tap(/Zoë/);
  await phone.tap('Share card');
  await expect(phone.page.getByTestId('card')).toContainText('../Zoë 🐈/<b>');
  await phone.tap('Share');
  await expect
    .poll(() => shared)
    .toEqual([['Zoë 🐈 b Tuckwell 2027-03-09.png', 'image/png', 1080]]);

  await phone.page.context().setOffline(true);
  await phone.tap('Back');
  await phone.tap('Share card');
  await phone.tap('Share');
  await expect.poll(() => shared).toHaveLength(2);
  await expect(phone.button('Share')).toHaveAttribute('aria-busy', 'false');
  await phone.seesNo(/could not be shared/);
});
