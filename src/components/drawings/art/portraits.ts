// The cat's and the dog's head from the front, each centred on x = 0.
import type { Species } from '@core/model/pet';
import {
  bothSides,
  detail,
  line,
  oval,
  patch,
  placed,
  shade,
  shaded,
  solid,
  symmetric,
  type Artwork,
  type Shape,
} from './shapes';

const catFace = (eye: Shape): Shape[] => [
  solid(
    symmetric(`M0 27 C5 27 9 27.5 13 29 C18 22 24 16 31 12.5 C33 11.5 34 12.5 34.3 14.5
      C35.5 23 35 33 32.5 41 C35 47 36.5 53 36 59 C35 69 25 77 14 80.5
      C9 82.5 5 83 0 83`),
  ),
  ...bothSides(
    eye,
    shade('M18.5 31 Q23 24 29.5 19.5 Q31 28 28.5 37.5 Q24 33 18.5 31 Z'),
    detail('M6.5 33 L5.5 39'),
    detail('M21 63 Q33 60 45 61 M21 67.5 Q32 67 43 71'),
    line('M0 65 V67 C0 72 7 73 9.5 69.5', 0.8),
  ),
  detail('M0 32.5 V42'),
  patch('M-3.5 60.5 H3.5 Q5.5 61 4 63 L1 66 Q0 67 -1 66 L-4 63 Q-5.5 61 -3.5 60.5 Z'),
];

const catHead = catFace(patch(oval(15, 53.5, 3.1, 3.8)));
export const contentCatHead = catFace(line('M9.5 53 C12 57 19 57 22 51.5'));

const dogFace = (eye: Shape): Shape[] => [
  solid(symmetric('M0 15 C11 15 20 18 24 25 C28 33 30 44 29 54 C27 69 15 79 0 79')),
  shade(symmetric('M0 22 C3 22 3 32 4.5 41 C6 50 17 53 18 63 C15 73 4 72 0 66')),
  solid('M-7 70.5 V76 C-7 85.5 7 85.5 7 76 V70.5'),
  detail('M0 71 V76'),
  ...bothSides(
    ...shaded(
      `M16 18 C26 15 36 20 41 30 C45 38 45 50 39 58 C37 61 34 60.5 32 57
        C28 50 26 44 25 37 C24 29 21 22 16 18 Z`,
    ),
    eye,
    line('M0 60 V64 C2 72.5 14 73 18 63.5', 0.9),
  ),
  patch(symmetric('M0 52 C4 52 7.5 53 7.5 56 C7.5 59.5 3 62 0 62')),
];

const dogHead = dogFace(patch(oval(13.5, 42, 3, 3.4)));
export const contentDogHead = dogFace(line('M9.5 43 C11 38.5 17 38.5 19 43'));

const portrait = (head: Shape[]): Artwork => ({
  width: 96,
  height: 96,
  lineWidth: 2.4,
  shapes: placed('translate(48 0)', head),
});

export const portraits: Record<Species, Artwork> = {
  cat: portrait(catHead),
  dog: portrait(dogHead),
};
