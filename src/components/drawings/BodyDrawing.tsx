// One of the body check's pictures: a cat or dog that is thin, ideal or heavy.
import type { Species, StepAnswer } from '@core/model/pet';
import { bodyArtwork, type BodyView } from './art/body';
import { Drawing } from './Drawing';

export type { BodyView };

interface Props {
  species: Species;
  view: BodyView;
  answer: StepAnswer;
  width: number;
}

export function BodyDrawing({ species, view, answer, width }: Props) {
  return <Drawing artwork={bodyArtwork(species, view, answer)} width={width} />;
}
