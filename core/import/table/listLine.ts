// Finds the cells in a line of a list or a printout, where a space may be inside a cell or between two.
import { isMass, unitNamed } from '../../input/unitWords';
import { readDate } from '../cells/date';
import { readWeightCell } from '../cells/weight';
import { means, mentions, nameKey, wordsOf } from '../cells/words';

const BULLET = /^\s*[-–—*•·◦]\s*/;
const GAP = /\s{2,}/;
const BREAK = /\s{2,}|:\s|\s[-–]+>?\s|[—=→]/;
const ITEM_NUMBER = /^\d+[.)]$/;
/** In one date with its time, or one weight. */
const MOST_WORDS = 8;
/** Room for a date, a weight and more of a note than is kept. */
const LONGEST_LINE = 400;

const wordsIn = (text: string) => text.split(/\s/).filter(Boolean);
const isUnit = (word = '') => isMass(unitNamed(nameKey(word)));

/** The longest run of words that is a date and takes nothing from the weight. */
function findDate(words: string[], hasFigureElsewhere: boolean) {
  let best = { start: 0, end: 0, text: '' };
  for (let start = 0; start < Math.min(words.length, MOST_WORDS); start++) {
    for (const [at, last] of words.slice(start, start + MOST_WORDS).entries()) {
      const end = start + at + 1;
      if (/^\d+[.,]\d+$/.test(last) || (/^[\d/]{1,4}$/.test(last) && isUnit(words[end]))) break;
      const text = words.slice(start, end).join(' ');
      const date = text.length > best.text.length && readDate(text);
      if (!date) continue;
      const others = [...words.slice(0, start), ...words.slice(end)].join();
      // The 21 of `Oct 13 21` is the weight if nothing else can be.
      const isOnlyFigure = /^\d\d$/.test(last) && !hasFigureElsewhere && !/\d/.test(others);
      if (date.figures.length < 3 || !isOnlyFigure) best = { start, end, text };
    }
  }
  return best.text ? best : null;
}

/** How many of the first words are one weight. With no unit, `460 480` is two. */
function weightLength(words: string[]) {
  const lastAt = words.findLastIndex((word, at) => {
    const weight = readWeightCell(words.slice(0, at + 1).join(' '));
    return weight && (at === 0 || weight.unit !== null || /[/¼-¾)]/.test(word));
  });
  return lastAt + 1;
}

/** Words after a weight are a note, unless the weights have labels: `Miso 9.6 Tofu 13.1`. */
function weightsAndWords(words: string[]) {
  const cells: string[][] = [];
  let [at, labelAt, hasLabels] = [0, 0, false];
  while (at < words.length) {
    const length = /\d/.test(words[at] ?? '') ? weightLength(words.slice(at, at + MOST_WORDS)) : 0;
    if (length > 0) {
      cells.push(words.slice(labelAt, at), words.slice(at, at + length));
      labelAt = at + length;
    } else if (at === 0) hasLabels = true;
    else if (!hasLabels) break;
    at += Math.max(length, 1);
  }
  return [...cells, words.slice(labelAt)].map((cell) => cell.join(' '));
}

/** A unit stays with its heading, and a time with its date, as they do in the rows. */
function headingsIn(line: string) {
  const headings: string[][] = [];
  for (const word of wordsIn(line)) {
    const before = headings.at(-1);
    if (before && (isUnit(word) || means(nameKey(word), 'time'))) before.push(word);
    else if (wordsOf(word).length > 0) headings.push([word]);
  }
  return headings.map((words) => words.join(' '));
}

function undatedCells(line: string) {
  if (GAP.test(line)) return line.split(GAP);
  return mentions(wordsOf(line), 'date') ? headingsIn(line) : [line];
}

export function listCells(whole: string) {
  const line = whole.slice(0, LONGEST_LINE).replace(BULLET, '').trim();
  const pieces = line.split(BREAK).map(wordsIn);
  const withFigures = pieces.filter((words) => /\d/.test(words.join()));
  for (const dated of withFigures) {
    const date = findDate(dated, withFigures.length > 1);
    if (!date) continue;
    const before = dated.slice(0, date.start).filter((word) => !ITEM_NUMBER.test(word));
    const own = [...weightsAndWords(before), date.text, ...weightsAndWords(dated.slice(date.end))];
    const isWeight = (cell: string) => cell !== date.text && readWeightCell(cell);
    const cells: string[] = [];
    for (const words of pieces) {
      const isNote = !/\d/.test(words[0] ?? '') && cells.some(isWeight);
      cells.push(...(words === dated ? own : isNote ? [words.join(' ')] : weightsAndWords(words)));
    }
    return cells.filter(Boolean);
  }
  return undatedCells(line);
}
