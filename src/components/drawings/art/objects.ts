// The bowl and the scale of the empty states.
import {
  accent,
  bothSides,
  detail,
  line,
  oval,
  patch,
  placed,
  solid,
  type Artwork,
} from './shapes';

const frame = { width: 150, height: 100, lineWidth: 1.9 };

const paw = (tone: 'teal' | 'inkQuiet') => [
  patch(
    `M0 -1 C4 -1 5 2 7 4.5 C9 8 6 10.5 3 9.5 Q0 8.5 -3 9.5 C-6 10.5 -9 8 -7 4.5
      C-5 2 -4 -1 0 -1 Z`,
    tone,
  ),
  ...bothSides(patch(oval(3.6, -6.5, 2.6, 3.4), tone), patch(oval(9.4, -1.6, 2.4, 3), tone)),
];

export const bowl: Artwork = {
  ...frame,
  shapes: [
    solid('M28 32 L17 70 C14 82 46 90 75 90 C104 90 136 82 133 70 L122 32'),
    solid(oval(75, 32, 47, 17)),
    { ...detail(oval(75, 32, 40, 12)), fill: 'card' },
    detail('M50 41 C60 33 90 33 100 41'),
    ...placed('translate(75 69)', paw('teal')),
  ],
};

export const scale: Artwork = {
  ...frame,
  shapes: placed('translate(75 0)', [
    solid(
      `M-28 6 H28 Q44 6 43.5 22 L42 79 Q41.5 94 26 94 H-26 Q-41.5 94 -42 79 L-43.5 22
        Q-44 6 -28 6 Z`,
    ),
    { ...line('M-24 23 C-12 11 12 11 24 23 L14 40 Q0 35 -14 40 Z'), fill: 'card' },
    ...bothSides(detail('M8 20 L7 23.5 M15.5 23 L13.5 26.5')),
    accent('M0 35 V20', 1.2),
    ...bothSides(...placed('translate(19 67) rotate(10) scale(1.1)', paw('inkQuiet'))),
  ]),
};
