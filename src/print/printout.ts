// What is handed to a printer, and the look that all of it shares: ink on white paper.
import { faces, palettes } from '@/theme/tokens';
import { cssString, type Markup } from './html';

export interface Printout {
  /** Names the file, and runs along the foot of each page. */
  title: string;
  styles: string;
  body: Markup;
}

export const inks = palettes.light;

export const MARGIN_POINTS = 40;

/** It names no size, so that it fits any paper. The empty head keeps a browser's own away. */
export function pageRule({ title }: Printout) {
  const small = `font: 9px ${faces.prose}, sans-serif; color: ${inks.inkQuiet}`;
  return `@page {
    margin: ${MARGIN_POINTS}pt;
    @top-left { content: "" }
    @bottom-left { content: ${cssString(title)}; ${small} }
    @bottom-right { content: counter(page) " / " counter(pages); ${small} }
  }`;
}

// Printers leave backgrounds out, so nothing here has one.
const SHARED_STYLES = `
  main, main * { margin: 0; padding: 0; box-sizing: border-box; font-weight: normal }
  main { font: 12px/1.4 ${faces.prose}, sans-serif; font-variant-ligatures: none; color: ${inks.ink};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  main bdi { white-space: pre-wrap }
  main svg { display: block; flex: none }
  main h1, main .large { font-family: ${faces.displayStrong}, sans-serif; letter-spacing: -0.03em; line-height: 1.2 }
  main .figure { font-family: ${faces.display}, sans-serif; font-variant-numeric: tabular-nums }
  main .label { font: 9px/14px ${faces.capitals}, sans-serif; letter-spacing: 0.09em;
    text-transform: uppercase; color: ${inks.inkQuiet} }
  main .soft { color: ${inks.inkSoft} }
  main .small { font-size: 10px; color: ${inks.inkSoft} }
  main .masthead { display: flex; align-items: center; gap: 8px; padding-bottom: 8px;
    border-bottom: 2px solid ${inks.ink} }
  main .masthead svg { width: 26px; height: 26px }
  main .masthead .large { flex: 1; font-size: 19px }
  main .masthead .label { font-size: 11px; color: ${inks.ink} }
  main .masthead .figure { margin-left: 8px; font-size: 13px }
`;

/** `moreStyles` is what the device adds: its page rule, and fonts if it lacks them. */
export const contentOf = ({ styles, body }: Printout, moreStyles = '') =>
  `<style>${moreStyles}${SHARED_STYLES}${styles}</style><main>${body.source}</main>`;
