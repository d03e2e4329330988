// A cat or a dog looking over a ledge with its paws on it, drawn around x = 0.
import type { Species } from '@core/model/pet';
import { dataTones } from '@/theme/tokens';
import { contentCatHead, contentDogHead, portraits } from './portraits';
import { bothSides, line, placed, shade, solid, type Artwork, type Shape } from './shapes';

export type Mood = 'calm' | 'pleased' | 'celebrating';

export const PEEKING = { width: 140, height: 132, ledge: 120 };

const PLEASED_HEADS = { cat: contentCatHead, dog: contentDogHead };

const chest = [
  solid('M-33 120 C-33 106 -28 96 -22 84 H22 C28 96 33 106 33 120'),
  shade('M-15 100 C-14 110 -10 116 -7 120 H7 C10 116 14 110 15 100 Z'),
];

const paws = bothSides(
  solid('M15 122 C15 108 38 108 38 122 C38 128 34 130 26.5 130 C19 130 15 128 15 122 Z'),
  line('M22.7 124 V129.5 M30.3 124 V129.5', 0.75),
);

const rays = Array.from({ length: 15 }, (_, index): Shape => ({
  d: index % 2 ? 'M0 -57 V-66' : 'M0 -58 V-58.4',
  stroke: dataTones.milestone,
  transform: `translate(0 70) rotate(${(index - 7) * 15})`,
}));

export function peeking(species: Species, mood: Mood): Artwork {
  const head =
    mood === 'calm'
      ? placed('translate(-48 0)', portraits[species].shapes)
      : PLEASED_HEADS[species];
  return {
    width: PEEKING.width,
    height: PEEKING.height,
    lineWidth: 1.8,
    shapes: placed(`translate(${PEEKING.width / 2} 0)`, [
      ...(mood === 'celebrating' ? rays : []),
      ...chest,
      ...placed('translate(0 72) rotate(-7) scale(1.08) translate(0 -50)', head),
      ...paws,
    ]),
  };
}
