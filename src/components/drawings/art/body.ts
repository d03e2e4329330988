// Puts together the body check's pictures from each species' parts.
import type { Species, StepAnswer } from '@core/model/pet';
import { catSide, catTop } from './cat';
import { dogSide, dogTop } from './dog';
import type { SideFigure, TopFigure } from './figures';
import {
  accent,
  bothSides,
  detail,
  placed,
  solid,
  symmetric,
  wash,
  type Artwork,
  type Shape,
} from './shapes';

export type BodyView = 'ribs' | 'waist' | 'tuck';

const SIDES = { cat: catSide, dog: dogSide };
const TOPS = { cat: catTop, dog: dogTop };

// The ribs fade as their cover thickens.
const RIB_LOOKS = {
  1: { weight: 1.5, opacity: 1, coverOpacity: 0 },
  2: { weight: 1, opacity: 0.5, coverOpacity: 0.18 },
  3: { weight: 1, opacity: 0.13, coverOpacity: 0.36 },
};

function fromSide(figure: SideFigure, view: 'ribs' | 'tuck', answer: StepAnswer): Shape[] {
  const { belly, chest, back, creases, ribs, cover } = figure.builds[answer];
  const { coverOpacity, ...ribPen } = RIB_LOOKS[answer];
  const ribcage = [...(cover ? [wash(cover, coverOpacity)] : []), { ...accent(ribs), ...ribPen }];
  return [
    ...figure.behind,
    solid(`${belly} ${chest} ${figure.head} ${back} ${figure.tail}`),
    ...(view === 'ribs' ? ribcage : [accent(belly, 2.4)]),
    ...figure.inFront,
    ...(creases ? [detail(creases)] : []),
  ];
}

const endOf = (path: string) => path.split(/\s+/).slice(-2).join(' ');

function fromAbove(figure: TopFigure, answer: StepAnswer): Shape[] {
  const { shoulder, flank, rump, creases } = figure.builds[answer];
  const waist = `M${endOf(shoulder)} ${flank}`;
  return placed('translate(4 100) rotate(-90) scale(1.06 0.96)', [
    ...figure.behind,
    solid(symmetric(`${shoulder} ${flank} ${rump}`)),
    ...(creases ? bothSides(detail(creases)) : []),
    ...bothSides(accent(waist, 2.4)),
    ...figure.inFront,
  ]);
}

export const bodyArtwork = (species: Species, view: BodyView, answer: StepAnswer): Artwork => ({
  width: 300,
  height: 200,
  lineWidth: 2.5,
  shapes:
    view === 'waist' ? fromAbove(TOPS[species], answer) : fromSide(SIDES[species], view, answer),
});
