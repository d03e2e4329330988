// Why a row, or one pet's cell in it, gives no weight.
import type { Row } from '../table/rows';

/** Those that the owner can mend come first. */
const SKIP_REASONS = [
  'farOff',
  'outOfRange',
  'unreadableWeight',
  'splitFigure',
  'unreadableDate',
  'noYear',
  'future',
  'beforeBirth',
  'secondTable',
  'readOnly',
  'leftOut',
  'alreadyThere',
  'summary',
  'noWeight',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface Skipped {
  row: Row;
  /** The column's heading, where each pet has a column. */
  heading?: string;
}

export type Skip = (reason: SkipReason, what: Skipped) => void;

export function skipList() {
  const byReason = new Map(SKIP_REASONS.map((reason) => [reason, [] as Skipped[]]));
  const skip: Skip = (reason, { row, heading }) => byReason.get(reason)?.push({ row, heading });
  const groups = () =>
    [...byReason]
      .filter(([, rows]) => rows.length > 0)
      .map(([reason, rows]) => ({ reason, rows: rows.sort((a, b) => a.row.line - b.row.line) }));
  return { skip, groups };
}

export type SkipGroup = ReturnType<ReturnType<typeof skipList>['groups']>[number];
