// The report's layout. Page one leaves room to spare, as iOS prints a little larger than Chromium.
import { faces } from '@/theme/tokens';
import { inks } from '../printout';
import { BLOCK } from './weights';

export const REPORT_STYLES = `
  main .patient { padding: 14px 0 12px }
  main h1 { font-size: 30px }
  main .ruled { padding: 11px 0; border-top: 1px solid ${inks.hairline}; break-inside: avoid }
  main .headlines { display: flex; gap: 14px }
  main .headlines > div { flex: 1; min-width: 0 }
  main .headlines .large { font-size: 26px; white-space: nowrap }
  main .headlines .soft { font-size: 11px; white-space: pre-line }
  main .plot { width: 100%; margin-top: 4px }
  main figcaption { display: flex; gap: 20px; margin: 8px 0 0 40px }
  main figcaption span { display: flex; align-items: center; gap: 6px }
  main footer p + p { margin-top: 4px }
  main .new-page { break-before: page }

  main .list { padding: 10px 0 14px }
  main .list header { margin-bottom: 4px; break-inside: avoid; break-after: avoid }
  main h2 { font-size: 16px }
  main table { width: 100%; border-spacing: 0; font-size: 11px }
  main tr { break-inside: avoid }
  main th, main td { padding: 3px 0 3px 22px; text-align: left; vertical-align: baseline; white-space: nowrap }
  main th { border-bottom: 1px solid ${inks.ink} }
  main td { border-bottom: 1px solid ${inks.hairline} }
  main tr > :first-child { padding-left: 0 }
  main td .small { font-family: ${faces.prose}, sans-serif }
  main .amount { text-align: right }
  main .wide { width: 100%; white-space: normal }

  main .block { display: grid; grid: repeat(${BLOCK.rows}, auto) / repeat(${BLOCK.columns}, 1fr); grid-auto-flow: column;
    column-gap: 48px; margin-bottom: 16px; border-top: 1px solid ${inks.ink}; font-size: 10px; break-inside: avoid }
  main .block p { display: flex; justify-content: space-between; gap: 4px; padding: 2px 0; white-space: nowrap;
    border-bottom: 1px solid ${inks.hairline} }
`;
