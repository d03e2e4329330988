// Reads the date and the weight in one row, from however many cells they are spread over.
import { unitNamed } from '../../input/unitWords';
import { remembering } from '../../remembering';
import { KG_PER } from '../../units';
import { readDateOrCount, type WrittenDate } from '../cells/date';
import { readOffsetMs, readTime } from '../cells/time';
import { readWeightCell, type WrittenWeight } from '../cells/weight';
import { means, mentions, speaksOfWeight, unitAmong, wordsOf } from '../cells/words';
import { cellOf, isBlank } from '../table/columns';
import type { Table } from '../table/readTable';
import type { Row } from '../table/rows';
import type { Source } from './layout';
import type { Remainder } from './remainder';
import type { SkipReason } from './skips';

/** `4,35` with no quotes in a file of commas, which would pass for 4. */
function isSplitFigure(row: Row, source: Source, { separator, columns, isOurs }: Table) {
  if (source.remainder) return false;
  const { index } = source.weight;
  const [whole = '', decimals = ''] = row.cells.slice(index);
  if (separator !== ',' || !/^\d+$/.test(whole) || !/^\d/.test(decimals)) return false;
  const hasNoPlace = !columns[row.cells.findLastIndex(Boolean)]?.heading;
  const isNote = source.note?.index === index + 1 && !isOurs;
  return (hasNoPlace || isNote) && readWeightCell(decimals) !== null;
}

/** A row led by a label such as Goal or Average, which may have a date too. */
function isSummary({ cells }: Row, { name, note }: Source) {
  const index = cells.findIndex(Boolean);
  const label = cells[index] ?? '';
  if (index === name?.index || index === note?.index) return false;
  const words = /\d/.test(label) ? [] : wordsOf(label);
  return (
    mentions(words, 'summary') && words.every((word) => means(word, 'summary', 'weight', 'filler'))
  );
}

export function rowReader(source: Source, table: Table) {
  const weightIn = remembering(readWeightCell);
  const unitIn = remembering((cell: string) => unitAmong(wordsOf(cell)));
  const isWeighing = remembering(speaksOfWeight);
  const hasOunces =
    source.weight.unit === 'lb' && source.weight.words.map(unitNamed).includes('oz');

  function withRemainder(weight: WrittenWeight, row: Row, { column, whole, part }: Remainder) {
    const [unit, cell] = [weight.unit ?? whole, cellOf(row, column)];
    const rest = isBlank(cell) ? 0 : weightIn(cell)?.amounts[0];
    if (rest === 0) return { ...weight, unit };
    const [amount = 0] = weight.amounts;
    if (rest === undefined || unit !== whole || !Number.isInteger(amount)) return null;
    const share = (rest * KG_PER[part]) / KG_PER[whole];
    return share < 1 || amount === 0 ? { ...weight, amounts: [amount + share], unit } : null;
  }

  function weightOf(row: Row): WrittenWeight | null {
    const cell = cellOf(row, source.weight);
    const weight = weightIn(hasOunces ? cell.replace(/^(\d+)[ :-](\d\d?)$/, '$1 lb $2') : cell);
    if (!weight) return null;
    const [amount = 0] = weight.amounts;
    // Under such a heading, 9.12 may or may not mean 9 lb 12 oz.
    if (hasOunces && !weight.unit && !Number.isInteger(amount)) return null;
    if (source.remainder) return withRemainder(weight, row, source.remainder);
    return weight.unit ? weight : { ...weight, unit: unitIn(cellOf(row, source.unit)) };
  }

  function dateOf(row: Row): WrittenDate | null {
    const cell = cellOf(row, source.date);
    const date = readDateOrCount(cell);
    const year = cellOf(row, source.year) || row.year;
    if (year && date?.figures.length === 2) date.figures.push(Number(year));
    const time = (source.time && readTime(cellOf(row, source.time))) ?? date?.time;
    if (!date || !time) return date;
    const offsetMs = time.offsetMs ?? readOffsetMs(cellOf(row, source.offset));
    return { ...date, time: { ...time, offsetMs } };
  }

  return (row: Row): { date: WrittenDate; weight: WrittenWeight } | SkipReason => {
    const isOtherEvent = source.event && !isWeighing(cellOf(row, source.event));
    if (isOtherEvent || isBlank(cellOf(row, source.weight))) return 'noWeight';
    if (isSummary(row, source)) return 'summary';
    if (isSplitFigure(row, source, table)) return 'splitFigure';
    const [date, weight] = [dateOf(row), weightOf(row)];
    // A litter box logs 0 when it cleans itself, and a repeated header has no figure at all.
    if (weight?.amounts[0] === 0 || (!weight && !/\d/.test(row.cells.join()))) return 'noWeight';
    if (!date) return 'unreadableDate';
    return weight ? { date, weight } : 'unreadableWeight';
  };
}
