// The logo mark.
import { accent, type Artwork } from './shapes';

export const mark: Artwork = {
  width: 64,
  height: 64,
  lineWidth: 3,
  shapes: [accent('M8 28 C12 56 32 44 38 34 S52 22 56 36')],
};
