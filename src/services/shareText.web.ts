import { shareInBrowser } from './shareInBrowser';
import type * as Native from './shareText';

export const shareText: typeof Native.shareText =
  'share' in navigator ? (text) => shareInBrowser({ text }) : null;
