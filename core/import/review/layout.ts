// Chooses the columns to read: the weights, and for each the date and whatever else goes with it.
import type { Column, Role } from '../table/columns';
import { holdsDates, holdsFigures } from '../table/readTable';
import { soleOf, type Decide } from './decisions';
import { chooseRemainder, statedPair, withoutUnit, type Remainder } from './remainder';

export interface Source extends Partial<
  Record<'year' | 'time' | 'offset' | 'unit' | 'event' | 'name' | 'note', Column>
> {
  weight: Column;
  date: Column;
  remainder?: Remainder;
}

const indexOf = ({ index }: Column) => index;

/** As `Weight (lb)` does `Weight (kg)`. */
const restates = (first: Column, other: Column) =>
  first.index < other.index &&
  first.subject === other.subject &&
  new Set([null, first.unit, other.unit]).size === 3 &&
  withoutUnit(first) === withoutUnit(other);

const withoutRestatements = (columns: Column[]) =>
  columns.filter((one) => !columns.some((first) => restates(first, one) || statedPair(first, one)));

function chooseWeights(columns: Column[], decide: Decide) {
  const likely = withoutRestatements(columns.filter(({ role }) => role === 'weight'));
  const plain = likely.filter(({ saysWeight, subject }) => saysWeight && !subject);
  const hasSeveral = likely.length > 1;
  const chosen = decide({
    topic: 'weightColumn',
    options: [
      ...columns.filter(holdsFigures).map(indexOf),
      ...(hasSeveral ? (['eachPet'] as const) : []),
    ],
    value:
      hasSeveral && likely.some(({ isPetNamed }) => isPetNamed)
        ? 'eachPet'
        : ((soleOf(likely) ?? soleOf(plain))?.index ?? null),
  });
  return chosen === 'eachPet' ? likely : columns.filter(({ index }) => index === chosen);
}

/** For tables that stand side by side, each with its own dates, the columns of each. */
function blocksOf(columns: Column[], weights: Column[]) {
  const starts = weights.map(({ index }) =>
    columns.findLastIndex((column) => column.role === 'date' && column.index < index),
  );
  const areApart = weights.length > 1 && new Set([-1, ...starts]).size > weights.length;
  return areApart ? starts.map((start, at) => columns.slice(start, starts[at + 1])) : null;
}

function chooseDates(columns: Column[], decide: Decide) {
  const options = columns.filter(holdsDates);
  const found = soleOf(columns.filter(({ role }) => role === 'date'));
  const chosen = decide({
    topic: 'dateColumn',
    options: options.map(indexOf),
    value: found?.index ?? null,
  });
  return options.find(({ index }) => index === chosen);
}

function chooseNames(columns: Column[], decide: Decide) {
  const options = columns.filter(
    ({ role, example }) => example && (role === 'name' || role === 'text'),
  );
  if (options.length === 0) return undefined;
  const chosen = decide({
    topic: 'nameColumn',
    options: [...options.map(indexOf), 'none'],
    value: options.find(({ role }) => role === 'name')?.index ?? 'none',
  });
  return options.find(({ index }) => index === chosen);
}

/** Empty while a question is open. */
export function chooseSources(columns: Column[], decide: Decide): Source[] {
  const weights = chooseWeights(columns, decide);
  const blocks = blocksOf(columns, weights);
  const sharedDate = blocks ? undefined : chooseDates(columns, decide);
  const name = weights.length === 1 ? chooseNames(columns, decide) : undefined;

  return weights.flatMap((weight, at) => {
    const block = (blocks?.[at] ?? columns).filter((column) => column !== name);
    const first = (wanted: Role) => block.find(({ role }) => role === wanted);
    const date = blocks ? first('date') : sharedDate;
    const next = columns[weight.index + 1];
    const unheaded = block.find(
      ({ role, heading, index }) => role === 'text' && !heading && index > weight.index,
    );
    if (!date) return [];
    return {
      weight,
      date,
      name,
      year: first('year'),
      time: first('time'),
      offset: first('offset'),
      unit: next?.role === 'unit' ? next : weight.unit ? undefined : first('unit'),
      remainder: next && chooseRemainder(weight, next, decide),
      event: first('event'),
      note: first('note') ?? unheaded,
    };
  });
}
