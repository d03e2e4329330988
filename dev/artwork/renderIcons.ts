// Draws the icons and the splash from the mark: npx tsx dev/artwork/renderIcons.ts
import { chromium } from '@playwright/test';
import { mark } from '@/components/drawings/art/mark';
import { pathProps, type Shape } from '@/components/drawings/art/shapes';
import { palettes } from '@/theme/tokens';
import { launchOptions } from '../chromium';

interface Icon {
  file: string;
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  /** The corner radius of a page-coloured ground. Without it the picture is transparent. */
  groundRadius?: string;
  isAllWhite?: boolean;
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, share: 0.66, groundRadius: '0' },
  // Android may mask all but a centred circle, 66/108 of the picture across.
  { file: 'assets/adaptive-icon.png', pixels: 1024, share: 0.44 },
  // Android masks the splash with a circle too.
  { file: 'assets/splash.png', pixels: 1024, share: 0.72 },
  { file: 'assets/favicon.png', pixels: 96, share: 0.8, groundRadius: '20%' },
  // Android's status bar takes only an icon's outline.
  { file: 'assets/notification-icon.png', pixels: 96, share: 0.96, isAllWhite: true },
  { file: 'public/icons/192.png', pixels: 192, share: 0.7, groundRadius: '20%' },
  { file: 'public/icons/512.png', pixels: 512, share: 0.7, groundRadius: '20%' },
  // A home screen may mask all but a centred circle, four fifths of the picture across.
  { file: 'public/icons/maskable.png', pixels: 512, share: 0.56, groundRadius: '0' },
];

function pathMarkup(shape: Shape) {
  const attributes = Object.entries(pathProps(shape, mark.lineWidth, palettes.dark)).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<path ${attributes.join(' ')} />`;
}

function pageMarkup({ pixels, share, groundRadius, isAllWhite }: Icon) {
  const side = pixels * share;
  const inset = (pixels - side) / 2;
  const ground = groundRadius
    ? `<rect width="100%" height="100%" rx="${groundRadius}" fill="${palettes.dark.page}" />`
    : '';
  const filter = isAllWhite ? 'brightness(0) invert(1)' : 'none';
  return `<body style="margin: 0">
    <svg width="${pixels}" height="${pixels}" display="block" style="filter: ${filter}">
      ${ground}
      <svg x="${inset}" y="${inset}" width="${side}" height="${side}"
        viewBox="0 0 ${mark.width} ${mark.height}">${mark.shapes.map(pathMarkup).join('')}</svg>
    </svg>
  </body>`;
}

async function renderIcons() {
  const browser = await chromium.launch(launchOptions());
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
      await page.setContent(pageMarkup(icon));
      await page.screenshot({ path: icon.file, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
