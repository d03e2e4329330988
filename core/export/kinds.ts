// The files that can be exported: what each must fetch, and how it is written.
import type { Collection } from '../api/export';
import type { Instant } from '../model/fields';
import type { Ledger } from '../model/ledger';
import { householdJson } from './json';
import type { Piece } from './pieces';
import { bodyChecksCsv, feedingCsv, plansCsv, weightsCsv } from './tables';

export const CSV_KINDS = ['weights', 'feeding', 'bodyChecks', 'plans'] as const;
export type ExportKind = (typeof CSV_KINDS)[number] | 'household';

interface Recipe {
  type: 'csv' | 'json';
  only?: Collection;
  write: (ledger: Ledger, exportedAt: Instant) => Iterator<Piece, void, void>;
}

export const EXPORTS: Record<ExportKind, Recipe> = {
  weights: { type: 'csv', only: 'weights', write: weightsCsv },
  feeding: { type: 'csv', only: 'feeds', write: feedingCsv },
  bodyChecks: { type: 'csv', only: 'assessments', write: bodyChecksCsv },
  plans: { type: 'csv', only: 'plans', write: plansCsv },
  household: { type: 'json', write: householdJson },
};
