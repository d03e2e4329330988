// Phrases for an import's counts, rows, faults and doubts.
import { dayOf } from '@core/days';
import { MAX_FILE_MB, MAX_ROWS } from '@core/import/limits';
import type { PetImport } from '@core/import/review/petImport';
import type { Instant } from '@core/model/fields';
import type { Ledger } from '@core/model/ledger';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import type { Fault } from './useDraft';

const MOST_QUOTED = 60;

export const counted = (count: number) => ({ count, figure: format.number(count) });

export const outOf = (done: number, total: number) => ({
  done: format.number(done),
  total: format.number(total),
});

export function span(first: Instant, last: Instant, timeZone: string) {
  const [from, to] = [format.date(dayOf(first, timeZone)), format.date(dayOf(last, timeZone))];
  return from === to ? from : t('importing.span', { from, to });
}

export const quoted = (cell = '') =>
  cell.length > MOST_QUOTED ? `${cell.slice(0, MOST_QUOTED)}…` : cell;

export const rowText = ({ cells }: { cells: string[] }) => describe.joined(...cells.map(quoted));

export const faultText = (fault: Fault) =>
  t(`importing.fault.${fault.reason}`, {
    ...fault,
    megabytes: MAX_FILE_MB,
    rows: format.number(MAX_ROWS),
  });

export function doubtText({ petId, doubt }: PetImport, { files, user }: Ledger) {
  if (!doubt) return null;
  const told = { name: files[petId]?.pet.name, weight: format.weight(doubt.kg, user.units) };
  if (doubt.kind === 'unlikely') return t('importing.doubt.unlikely', told);
  const from = format.weight(doubt.fromKg, user.units);
  return t('importing.doubt.jump', { ...told, from, line: doubt.line });
}
