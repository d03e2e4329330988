// A cat leaning on a dog, both sitting. Each body is drawn around x = 0.
import { contentCatHead, contentDogHead } from './portraits';
import {
  accent,
  detail,
  line,
  oval,
  patch,
  placed,
  shade,
  shaded,
  solid,
  type Artwork,
  type Shape,
} from './shapes';

/** Shrinks a head about its middle, keeping its line as thick as the body's. */
const head = (shapes: Shape[], pose: string, scale: number) =>
  placed(
    `${pose} scale(${scale}) translate(0 -50)`,
    shapes.map((shape) => ({ ...shape, weight: (shape.weight ?? 1) / scale })),
  );

const dog: Shape[] = [
  ...shaded('M58 171 C80 171 92 156 92 132 C92 128 95 128 97 131 C108 158 92 186 56 184'),
  detail('M104 124 Q110 131 111 140 M112 121 Q116 126 117.5 132'),
  ...shaded('M-14 130 H30 V183 H-14 Z'),
  solid('M26 90 C42 104 58 128 65 154 C70 172 66 190 50 190 H36 L30 183 H14'),
  line('M53 146 C42 141 31 149 31 162 C31 169 34 174 39 177'),
  solid('M52 178 C45 176 36 176 31 180 C27 184 28 190 33 190 H52'),
  solid(`M-21 60 C-24 78 -33 90 -33 108 C-33 124 -27 138 -25 154
    C-24 164 -23 172 -24 177 C-31 180 -32 190 -25 190 H-13 C-8 190 -8 184 -8 178
    C-8 165 -6 152 -5 142 Q-1 144 3 142 C4 152 6 165 5 177 C-2 180 -3 190 4 190 H16
    C21 190 21 184 21 178 C22 160 30 138 32 120 C34 100 25 80 19 54`),
  shade('M-19 87 C-24 108 -12 126 -1 136 C10 126 22 106 17 85 Q0 94 -19 87 Z'),
  line('M-23 185 V190 M-17 185 V190 M6 185 V190 M12 185 V190 M35 185 V190 M41 185 V190', 0.75),
  accent('M-22 85 C-8 94 14 93 25.5 77', 2.4),
  patch(oval(0, 97.5, 4.5), 'teal'),
  ...head(contentDogHead, 'translate(-5 45) rotate(-11)', 0.95),
];

const cat: Shape[] = [
  ...shaded(`M-24 188 C-54 190 -67 174 -63 155 C-61 146 -57 140 -62 133
    C-66 127 -58 122 -54 127 C-47 137 -51 146 -53 156 C-56 171 -47 179 -28 178`),
  solid('M0 112 C-8 128 -34 138 -36 166 C-37 180 -30 190 -20 190 H12 L30 140 V116'),
  shade(`M-12 128 Q-6 132 -4 139 Q-11 134 -17 133 Z M-22 137 Q-14 140 -11 148
    Q-19 143 -26 142 Z M-30 147 Q-24 148 -20 153 Q-27 151 -33 153 Z`),
  line('M-24 160 C-12 157 -4 168 -9 179.5'),
  solid('M-16 181 C-8 178 2 180 4 186 V190 H-16'),
  solid(
    `M17 158 V180 C16 186 18 190 22 190 H27 C33 190 33 183 29 180
      C29 166 37 152 37 138 C37 130 35 122 32 116`,
  ),
  solid('M1 152 C3 162 4 170 4 180 C1 184 2 190 7 190 H12 C16 190 17 186 17 180 V158'),
  line('M10 185.5 V190 M24.5 185.5 V190', 0.75),
  ...head(contentCatHead, 'translate(20 102) rotate(13)', 0.76),
];

export const pair: Artwork = {
  width: 300,
  height: 200,
  lineWidth: 2,
  shapes: [...placed('translate(164 0)', dog), ...placed('translate(96 0)', cat)],
};
