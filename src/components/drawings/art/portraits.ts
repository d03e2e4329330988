// The cat's and the dog's head, from the front.
import type { Species } from '@core/model/pet';
import { oval, patch, solid, type Artwork } from './shapes';

const portrait = (d: string): Artwork => ({
  width: 96,
  height: 96,
  lineWidth: 2.4,
  shapes: [solid(d), patch(oval(36, 48, 3) + oval(60, 48, 3) + oval(48, 62, 5, 3))],
});

export const portraits: Record<Species, Artwork> = {
  cat: portrait('M16 44 L16 12 L38 26 H58 L80 12 V44 C90 92 6 92 16 44 Z'),
  dog: portrait('M24 56 C0 70 4 16 48 16 C92 16 96 70 72 56 C70 92 26 92 24 56 Z'),
};
