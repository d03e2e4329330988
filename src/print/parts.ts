// The parts that every printout has.
import { mark } from '@/components/drawings/art/mark';
import { pathProps, type Artwork } from '@/components/drawings/art/shapes';
import { t } from '@/text/i18n';
import { attributes, html } from './html';
import { inks } from './printout';

export const path = (props: Parameters<typeof attributes>[0]) =>
  html`<path ${attributes(props)}></path>`;

/** Line work alone, as colour is kept for data. */
const LINE_INKS = { ...inks, teal: inks.ink, hairline: inks.card };

export const drawing = ({ width, height, lineWidth, shapes }: Artwork) =>
  html`<svg aria-hidden="true" viewBox="0 0 ${width} ${height}">
    ${shapes.map((shape) => path(pathProps(shape, lineWidth, LINE_INKS)))}
  </svg>`;

export const masthead = (kind: string, dates: string) =>
  html`<header class="masthead">
    ${drawing(mark)}
    <p class="large">${t('common.appName')}</p>
    <p class="label">${kind}</p>
    <p class="figure">${dates}</p>
  </header>`;
