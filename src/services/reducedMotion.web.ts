// Asks the browser itself, so that the start need not load Reanimated.
import type * as Native from './reducedMotion';

const preference = window.matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion: typeof Native.useReducedMotion = () => preference.matches;
