// Reads what a label's calorie line states: "3,800 kcal ME/kg; 418 kcal per 8 oz cup".
import { servingUnit, type ServingUnit } from '../model/food';
import { KG_PER } from '../units';
import { labelTokens, type Token } from './labelTokens';
import { readNumber, type DecimalMark, type Tiebreak } from './number';
import { isMass, type MassUnit } from './unitWords';

export const ENERGY_UNITS = ['kcal', 'kJ', 'MJ'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

/** What a figure is per: 100 g, a cup, 2 pieces. */
export interface Measure {
  count: number;
  unit: MassUnit | ServingUnit;
  /** What all of it weighs, if that is said. */
  grams: number | null;
}

export interface Statement {
  figure: number;
  unit: EnergyUnit;
  per: Measure;
}

/** Stands in for whatever the text leaves unsaid. */
export type Assumed = Omit<Statement, 'figure'> & { decimalMark: DecimalMark };

export const measureOf = (count: number, unit: Measure['unit']): Measure => ({
  count,
  unit,
  grams: isMass(unit) ? (count * KG_PER[unit]) / KG_PER.g : null,
});

/** 3.800 kcal in a kilo can only be thousands, and 15,500 MJ only a decimal. */
function tiebreakFor({ unit, per, decimalMark }: Assumed): Tiebreak {
  if (unit === 'MJ' || per.grams === 1) return 'decimal';
  return unit === 'kJ' || (per.grams ?? 0) >= 100 ? 'thousands' : decimalMark;
}

export function statementOf(typed: string, assumed: Assumed): Statement | null {
  const figure = readNumber(typed, tiebreakFor(assumed));
  return figure === null ? null : { figure, unit: assumed.unit, per: assumed.per };
}

/** Makers round their figures and their weights, so two may be this far apart and both be right. */
const LABEL_ROUNDING = 0.05;

export const figuresDiffer = (a: number | null, b: number | null) =>
  a !== null && b !== null && Math.abs(a - b) > Math.max(a, b) * LABEL_ROUNDING;

export const FLUID_OUNCES_IN_CUP = 8;

function measureIn(tokens: Token[], decimalMark: DecimalMark): Measure | null {
  const parts = tokens.flatMap(({ figure = '1', unit: word }) => {
    const unit = isMass(word) ? word : servingUnit.safeParse(word).data;
    const count = readNumber(figure, unit === 'g' ? decimalMark : 'decimal');
    return unit ? measureOf(count ?? 0, unit) : [];
  });
  if (parts.some(({ count }) => count === 0)) return null;
  const serving = parts.find(({ unit }) => !isMass(unit));
  // The ounces of an "8 oz cup" are its volume. It holds about half that weight of kibble.
  const isVolume = (part: Measure, place: number) =>
    serving?.unit === 'cup' &&
    part.unit === 'oz' &&
    (part.count === FLUID_OUNCES_IN_CUP || place < parts.indexOf(serving));
  const masses = parts.filter((part, place) => isMass(part.unit) && !isVolume(part, place));
  const mass = masses.find(({ unit }) => unit === 'g') ?? masses[0];
  return serving ? { ...serving, grams: mass?.grams ?? null } : (mass ?? null);
}

/** In "3 oz (85 g) can" both are the can's weight, but in "100 g (85 g can)" a new clause begins. */
function withClausesParted(tokens: Token[], decimalMark: DecimalMark): Token[] {
  return tokens.flatMap((token, place) => {
    const following = tokens.slice(place + 1, place + 3);
    const other = following.find(({ sort }) => sort !== 's');
    if (token.sort !== 'm' || other?.sort !== 'm') return token;
    const serving = following.filter(({ sort }) => sort === 's');
    const gramsBy = (mass: Token) => measureIn([mass, ...serving], decimalMark)?.grams ?? null;
    return figuresDiffer(gramsBy(token), gramsBy(other)) ? [token, { sort: ',' }] : token;
  });
}

const SIZE = '(?:[mv]p?){0,2}[mv]';
const SERVING = `(?:${SIZE})?s(?:[mv]{1,2}s?)?|c[mv]{0,2}`;
const MEASURE = `(?:M|${SERVING}|mm?)`;
/** One figure, or the same in both kcal and joules. */
const ENERGY = '(?:nEp?nJ|nJp?nE|n[EJ])';
const ENERGY_LIST = `(?:nE,nJ|nJ,nE|${ENERGY})`;

/** kcal/kg: 3800 */
const UNIT_FIRST = new RegExp(`(?<!n)[EJ]p${MEASURE}n(?:(?![EJ])|(?=[EJ]p${MEASURE}n))`);
/** 3800 kcal/kg */
const FIGURE_FIRST = new RegExp(`${ENERGY}p${MEASURE}`);
/** 1 cup = 418 kcal, but not "protein 7 g 68 kcal" */
const MEASURE_FIRST = new RegExp(`(?<!x)${MEASURE}${ENERGY_LIST}`);
/** 3800/kg */
const UNIT_UNSAID = new RegExp(`(?<!x)np${MEASURE}`);
/** 77 kcal (85 g can) */
const PER_UNSAID = new RegExp(`${ENERGY}${MEASURE}`);

/** "Per 100 g 80 kcal per can 68 kcal" uses up its figures only when read the second way. */
const WAYS_TO_READ = [
  [UNIT_FIRST, FIGURE_FIRST, MEASURE_FIRST, UNIT_UNSAID, PER_UNSAID],
  [MEASURE_FIRST, FIGURE_FIRST],
];

/** A figure per something unknown, such as a scoop, can be passed over beside one that is known. */
const PER_UNKNOWN = new RegExp(`${ENERGY}p(?=x)`, 'g');
/** An energy that is per nothing, or a spare figure, unit or measure beside a statement (`#`). */
const LOOSE_END = new RegExp(`n[EJ]|np?#|#p?n|#[EJ]p#|p${MEASURE}#|#p${MEASURE}`);

/** Finds each pattern in turn, and returns where, with the shape that is left. */
function matchAll(shape: string, patterns: RegExp[]) {
  const spans: [start: number, end: number][] = [];
  let rest = shape;
  for (const pattern of patterns) {
    for (let found = pattern.exec(rest); found; found = pattern.exec(rest)) {
      const [start, end] = [found.index, found.index + found[0].length];
      spans.push([start, end]);
      rest = rest.slice(0, start).padEnd(end, '#') + rest.slice(end);
    }
  }
  return { spans: spans.sort(([a], [b]) => a - b), rest };
}

const energyUnitOf = (token?: Token) => ENERGY_UNITS.find((unit) => unit === token?.unit);

export interface CalorieLine {
  statements: Statement[];
  /** Servings whose weight is given apart from any energy, as in "1 cup = 110 g". */
  sizes: Measure[];
}

/** Null unless every energy in the text is clearly per something. */
export function readCalorieLine(typed: string, assumed: Assumed): CalorieLine | null {
  const { decimalMark } = assumed;
  const tokens = withClausesParted(labelTokens(typed), decimalMark);
  const shape = tokens.map(({ sort }) => sort).join('');

  function statementsIn(start: number, end: number, per: Measure | null) {
    const span = tokens.slice(start, end);
    return span.flatMap(({ sort, figure = '' }, place) => {
      if (sort !== 'n') return [];
      const lastNamed = tokens.slice(0, start + place).findLast(energyUnitOf);
      const unit = energyUnitOf(span[place + 1]) ?? energyUnitOf(lastNamed) ?? assumed.unit;
      return per && statementOf(figure, { unit, per, decimalMark });
    });
  }
  const lineOf = (statements: (Statement | null)[], sizes: Measure[]) =>
    statements.every((each) => each !== null) ? { statements, sizes } : null;

  if (new RegExp(`^[EJ]?(?:${ENERGY_LIST}|n),?$`).test(shape)) {
    return lineOf(statementsIn(0, tokens.length, assumed.per), []);
  }
  const reading = WAYS_TO_READ.map((patterns) => matchAll(shape, patterns)).find(
    ({ spans, rest }) => spans.length > 0 && !LOOSE_END.test(rest.replace(PER_UNKNOWN, '')),
  );
  if (!reading) return null;
  const measureAt = (span: [number, number]) => measureIn(tokens.slice(...span), decimalMark);
  return lineOf(
    reading.spans.flatMap((span) => statementsIn(...span, measureAt(span))),
    matchAll(reading.rest, [new RegExp(SERVING)])
      .spans.flatMap((span) => measureAt(span) ?? [])
      .filter(({ grams }) => grams !== null),
  );
}

/** Which of its units a text says for itself, so that a form need not ask. */
export function saysItself(typed: string) {
  const shape = labelTokens(typed)
    .map(({ sort }) => sort)
    .join('');
  return { unit: /[EJ]/.test(shape), measure: /[mMsc]/.test(shape) };
}
