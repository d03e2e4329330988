// Puts together the body check's pictures.
import type { Species, StepAnswer } from '@core/model/pet';
import { accent, oval, patch, solid, type Artwork } from './shapes';

export type BodyView = 'ribs' | 'waist' | 'tuck';

const BELLY = {
  1: 'C150 126 156 88 192 88',
  2: 'C150 130 164 108 192 104',
  3: 'C130 150 180 150 204 128',
};

export function bodyArtwork(_species: Species, _view: BodyView, answer: StepAnswer): Artwork {
  const shapes = [
    solid(
      `M104 124 ${BELLY[answer]} L223 78 C200 58 150 70 116 62 C100 58 96 44 88 30 C78 10 52 8 46 25 C44 28 36 30 24 32 C14 36 22 52 33 52 L56 56 C68 72 60 116 104 124 Z`,
    ),
    accent(`M104 124 ${BELLY[answer]}`),
    solid('M80 108 C88 130 89 156 87 176 C76 180 74 188 81 188 H95 C102 186 102 150 109 124 V106'),
    solid(
      'M186 88 C184 140 228 146 222 177 C210 180 210 188 216 188 H232 L238 152 C214 126 234 100 223 78',
    ),
    patch(oval(52, 29, 2.4)),
  ];
  return { width: 300, height: 200, lineWidth: 2.4, shapes };
}
