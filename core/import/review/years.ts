// Gives years to dates that have none: the owner names the newest, and the rows' order the rest.
import { DAY_MS } from '../../days';
import { sum } from '../../numbers';
import { dayMsOf, partsOf, type DateOrder } from '../cells/date';
import { cellOf } from '../table/columns';
import { eachOf, type Work } from '../work';
import type { Decide } from './decisions';
import type { Series, Written } from './series';

interface Yearless {
  written: Written;
  series: Series;
  /** In the leap year that stands in for its own. */
  dayMs: number;
}

const YEARS_OFFERED = 16;
const YEAR_MS = 366 * DAY_MS;
/** A row that is out of order by less than this is not taken for one from another year. */
const DISORDER_MS = 45 * DAY_MS;

const onwardMs = (fromMs: number, toMs: number) => (toMs - fromMs + YEAR_MS) % YEAR_MS;

/** Read the wrong way up, a week between rows becomes 51. Months apart, either way makes sense. */
function rowOrderOf(runs: Yearless[][]) {
  const steps = runs
    .flatMap((run) => run.map(({ dayMs }, at) => onwardMs(run[at - 1]?.dayMs ?? dayMs, dayMs)))
    .filter(Boolean);
  const meanYears = sum(steps) / Math.max(steps.length, 1) / YEAR_MS;
  return meanYears < 0.25 ? 'oldestFirst' : meanYears > 0.75 ? 'newestFirst' : null;
}

/** Null while a question is open. Empty if most dates have a year, as the rest are then slips. */
export function* chooseYears(
  all: Series[],
  order: DateOrder,
  todayMs: number,
  decide: Decide,
): Work<Map<Written, number> | null> {
  const runs: Yearless[][] = [];
  for (const series of all) {
    const run: Yearless[] = [];
    yield* eachOf(series.written, (written) => {
      const parts = partsOf(written.date, order);
      const dayMs = parts.year === null ? dayMsOf(parts) : null;
      if (dayMs !== null) run.push({ written, series, dayMs });
    });
    runs.push(run);
  }
  const years = new Map<Written, number>();
  const count = sum(runs.map(({ length }) => length));
  if (count <= sum(all.map(({ written }) => written.length)) / 2) return years;

  const options = ['oldestFirst', 'newestFirst'] as const;
  const rowOrder = decide({ topic: 'rowOrder', options, value: rowOrderOf(runs) });
  if (rowOrder === 'oldestFirst') runs.forEach((run) => run.reverse());
  const newest = runs
    .flatMap((run) => run.slice(0, 1))
    .reduce((a, b) => (onwardMs(a.dayMs, b.dayMs) < YEAR_MS / 2 ? b : a));
  const thisYear = new Date(todayMs).getUTCFullYear();
  const lastYear = thisYear - Number(new Date(newest.dayMs).setUTCFullYear(thisYear) > todayMs);
  const newestYear =
    rowOrder &&
    decide({
      topic: 'year',
      example: cellOf(newest.written.row, newest.series.source.date),
      options: Array.from({ length: YEARS_OFFERED }, (_, ago) => lastYear - ago),
      value: null,
    });
  if (!newestYear) return null;

  for (const run of runs) {
    let [year, laterMs] = [newestYear, newest.dayMs];
    yield* eachOf(run, ({ written, dayMs }) => {
      year += Math.floor((laterMs + DISORDER_MS - dayMs) / YEAR_MS);
      laterMs = dayMs;
      years.set(written, year);
    });
  }
  return years;
}
