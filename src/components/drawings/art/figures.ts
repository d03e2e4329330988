// The parts that each species supplies for the body check's pictures.
import type { StepAnswer } from '@core/model/pet';
import type { Shape } from './shapes';

/** Faces left. Its outline runs belly, chest, head, back, tail, each from where the last ends. */
export interface SideFigure {
  head: string;
  /** Ends under the near thigh, which hides the outline's open ends. */
  tail: string;
  behind: readonly Shape[];
  inFront: readonly Shape[];
  builds: Record<StepAnswer, SideBuild>;
}

interface SideBuild {
  belly: string;
  chest: string;
  back: string;
  /** Bones or folds that show through the coat. */
  creases?: string;
  ribs: string;
  /** The fat over the ribs. */
  cover?: string;
}

/** Drawn nose first down x = 0, so that each point is a half-width and a distance along. */
export interface TopFigure {
  behind: readonly Shape[];
  inFront: readonly Shape[];
  builds: Record<StepAnswer, TopBuild>;
}

/** Half an outline: shoulder, flank, rump, each from where the last ends. */
interface TopBuild {
  shoulder: string;
  flank: string;
  rump: string;
  creases?: string;
}
