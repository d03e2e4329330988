// Tells the unit of bare figures: by what the file says, or as the only one that suits the pet.
import type { MassUnit } from '../../input/unitWords';
import { kgOf } from '../cells/weight';
import { unitAmong } from '../cells/words';
import { cellOf } from '../table/columns';
import { holdsForMost, sampleOf } from '../work';
import type { Judge } from './believable';
import { soleOf, type Decide } from './decisions';
import type { Timed } from './moments';
import type { Series } from './series';

const UNITS = ['kg', 'lb', 'g', 'oz'] as const;
const SAMPLE_ROWS = 40;

/** Null while it is a question. */
export function chooseUnit(series: Series, timed: Timed[], { suits }: Judge, decide: Decide) {
  const { key, name, source } = series;
  const bare = timed.filter(({ weight }) => !weight.unit);
  const usual = UNITS.find((unit) => holdsForMost(timed, ({ weight }) => weight.unit === unit));
  const matter = { topic: 'unit', about: { key, name } } as const;
  const newest = bare.at(-1);
  if (!newest) return usual ? decide({ ...matter, options: [usual], value: usual }) : 'kg';

  const sample = sampleOf(bare, SAMPLE_ROWS);
  const resultOf = (unit: MassUnit) => sample.map(({ weight }) => kgOf(weight, unit)).join();
  // 4,350 comes to the same in grams as in kilograms.
  const distinct = UNITS.filter((unit) => unit !== 'g' || resultOf('g') !== resultOf('kg'));
  const possible = distinct.filter((unit) => sample.some(({ weight }) => kgOf(weight, unit)));
  const suitable = possible.filter((unit) =>
    holdsForMost(sample, ({ weight, ms }) => {
      const kg = kgOf(weight, unit);
      return kg && suits({ ms, kg });
    }),
  );
  const inferred = soleOf(suitable) ?? (possible.length > 1 ? null : (possible[0] ?? 'kg'));
  // A unit in the title may be something else's, such as a goal's, so the figures must bear it out.
  const inTitle = unitAmong(series.title);
  const likeliest = inTitle ? (suitable.find((unit) => unit === inTitle) ?? null) : inferred;
  const value = source.weight.unit ?? usual ?? likeliest;
  return decide({
    ...matter,
    example: cellOf(newest.row, source.weight),
    options: UNITS.filter((unit) => unit === value || possible.includes(unit)),
    value,
  });
}
