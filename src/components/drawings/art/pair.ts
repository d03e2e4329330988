// The cat and the dog together.
import { portraits } from './portraits';
import { placed, type Artwork } from './shapes';

export const pair: Artwork = {
  width: 192,
  height: 128,
  lineWidth: 2,
  shapes: [
    ...placed('translate(0 16)', portraits.cat.shapes),
    ...placed('translate(96 16)', portraits.dog.shapes),
  ],
};
