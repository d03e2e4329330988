// A food's energy from the analysis on its label, by the equations of NRC 2006.
import type { Reading } from '../input/number';
import type { FoodKind } from '../model/food';
import type { Species } from '../model/pet';
import { roundTo } from '../numbers';
import { energyDoubt } from './believable';

/** In percent of the food as it is fed. */
export interface Analysis {
  protein: number;
  fat: number;
  fibre: number;
  /** US labels need not give it. */
  ash: number | null;
  moisture: number;
}

const EQUATIONS = {
  dog: { digestiblePct: 91.2, lessPerFibrePct: 1.43, urineKcalPerProtein: 1.04 },
  cat: { digestiblePct: 87.9, lessPerFibrePct: 0.88, urineKcalPerProtein: 0.77 },
};

const USUAL_ASH_IN_DRY_MATTER = 0.08;
/** A label that gives maximums can add up to a little over 100. */
const MOST_TOTAL_PCT = 103;
/** More than any complete food has. It is what a wet food's water becomes when it is left out. */
const MOST_CARBOHYDRATE_PCT = 65;

export interface AnalysisFault {
  reason: 'overWhole' | 'underWhole' | 'tooThin';
  totalPct: number;
}

export function estimateKcalPer100g(
  { protein, fat, fibre, ash, moisture }: Analysis,
  species: Species,
  kind: FoodKind,
): Reading<number, AnalysisFault> {
  const totalPct = roundTo(protein + fat + fibre + (ash ?? 0) + moisture, 0.01);
  const refused = (reason: AnalysisFault['reason']) => ({ fault: { reason, totalPct } });
  const dryMatter = 100 - moisture;
  const unlistedAsh = ash === null ? dryMatter * USUAL_ASH_IN_DRY_MATTER : 0;
  const carbohydrate = Math.max(0, 100 - totalPct - unlistedAsh);
  if (totalPct > MOST_TOTAL_PCT || dryMatter === 0) return refused('overWhole');
  if (kind === 'main' && carbohydrate > MOST_CARBOHYDRATE_PCT) return refused('underWhole');

  const { digestiblePct, lessPerFibrePct, urineKcalPerProtein } = EQUATIONS[species];
  const gross = 5.7 * protein + 9.4 * fat + 4.1 * (carbohydrate + fibre);
  const digestible = (digestiblePct - lessPerFibrePct * (fibre / dryMatter) * 100) / 100;
  const kcal = Math.max(0, roundTo(gross * digestible - urineKcalPerProtein * protein, 1));
  return energyDoubt(kcal, '100g', kind) ? refused('tooThin') : { value: kcal };
}
