// What has to be settled to read a file. The file settles what it can, and its owner the rest.
import type { MassUnit } from '../../input/unitWords';
import type { DateOrder } from '../cells/date';

interface Values {
  dateColumn: number;
  weightColumn: number | 'eachPet';
  nameColumn: number | 'none';
  /** Small figures with no heading, just after whole ones. */
  nextColumn: 'oz' | 'other';
  /** A pet's id, or `NO_PET`. */
  pet: string;
  dateOrder: DateOrder;
  rowOrder: 'oldestFirst' | 'newestFirst';
  /** That of the newest row. */
  year: number;
  unit: MassUnit;
  farOff: 'skip' | 'keep';
}

export const NO_PET = 'none';

type Topic = keyof Values;

interface Matter<Of extends Topic> {
  topic: Of;
  /** Which of the file's pets it is about, by the file's own name for it. */
  about?: { key: string; name: string };
  /** A cell that shows what is at stake. */
  example?: string;
  options: readonly Values[Of][];
  /** Null while it is an open question. */
  value: Values[Of] | null;
}

export type Decision = { [Of in Topic]: Matter<Of> & { key: string } }[Topic];

/** By the decision's key. */
export type Answers = Record<string, string | number>;

/** Takes what the file shows as `value`, and returns it unless the owner has said otherwise. */
export type Decide = <Of extends Topic>(matter: Matter<Of>) => Values[Of] | null;

export function decideBy(answers: Answers) {
  const decisions: Decision[] = [];
  const decide: Decide = (matter) => {
    const key = [matter.topic, matter.about?.key].filter(Boolean).join('/');
    const value = matter.options.find((option) => option === answers[key]) ?? matter.value;
    decisions.push({ ...matter, key, value } as Decision);
    return value;
  };
  return { decide, decisions };
}

export const soleOf = <Item>(items: readonly Item[]) =>
  items.length === 1 ? (items[0] ?? null) : null;
