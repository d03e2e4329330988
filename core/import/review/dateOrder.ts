// Tells whether 03/04 is in March or April from the file's other dates, or else asks.
import { DATE_ORDERS, dayMsOf, partsOf, type DateOrder } from '../cells/date';
import { cellOf } from '../table/columns';
import { eachOf, type Work } from '../work';
import { soleOf, type Decide } from './decisions';
import type { Series } from './series';

/** Null while it is a question. */
export function* chooseDateOrder(
  all: Series[],
  todayMs: number,
  decide: Decide,
): Work<DateOrder | null> {
  const [fitsSome, failsSome] = [new Set<DateOrder>(), new Set<DateOrder>()];
  let example = { cell: '', readings: 0 };

  for (const { written, source } of all) {
    yield* eachOf(written, ({ date, row }) => {
      if (date.order) return;
      const days = DATE_ORDERS.map((order) => {
        const dayMs = dayMsOf(partsOf(date, order));
        // Hardly anyone writes 24/10/13, so a day that is still to come rules it out.
        return order === 'yearFirst' && dayMs !== null && dayMs > todayMs ? null : dayMs;
      });
      const readings = new Set(days.filter((dayMs) => dayMs !== null)).size;
      if (readings === 0) return;
      DATE_ORDERS.forEach((order, at) => (days[at] === null ? failsSome : fitsSome).add(order));
      if (readings > example.readings) example = { cell: cellOf(row, source.date), readings };
    });
  }
  if (fitsSome.size === 0) return 'dayFirst';

  const possible = DATE_ORDERS.filter((order) => fitsSome.has(order));
  const fitAll = possible.filter((order) => !failsSome.has(order));
  return decide({
    topic: 'dateOrder',
    example: example.cell,
    options: fitAll.length > 1 ? fitAll : possible,
    // 03/03 is the same day either way.
    value: example.readings === 1 ? (fitAll[0] ?? null) : soleOf(fitAll),
  });
}
