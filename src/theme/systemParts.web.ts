import type * as Native from './systemParts';
import { palettes } from './tokens';

export const colourSystemParts: typeof Native.colourSystemParts = (_appearance, scheme) => {
  const { page } = palettes[scheme];
  document.body.style.background = page;
  document.querySelector('meta[name="color-scheme"]')?.setAttribute('content', scheme);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', page);
};
