// The bowl and the scale of the empty states.
import { accent, oval, solid, type Artwork } from './shapes';

const frame = { width: 150, height: 100, lineWidth: 2 };
export const bowl: Artwork = {
  ...frame,
  shapes: [solid('M30 36 L18 74 C30 94 120 94 132 74 L120 36'), solid(oval(75, 36, 45, 13))],
};
export const scale: Artwork = {
  ...frame,
  shapes: [solid('M35 10 H115 V90 H35 Z'), accent('M75 36 V22', 1)],
};
