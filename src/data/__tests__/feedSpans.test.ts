// Fetching gap after gap covers a span exactly, whatever was held before.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_FEED_SPAN_DAYS } from '@core/api/sync';
import { addDays, daysBetween } from '@core/days';
import { firstGap, withSpan } from '../ledger/feedSpans';

const START = '2026-01-01';
const span = fc.tuple(fc.nat(200), fc.nat(90)).map(([first, length]) => ({
  from: addDays(START, first),
  to: addDays(START, first + length),
}));
const daysIn = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => daysBetween(START, from) + day);

it('asks for every wanted day once, and for no other', () => {
  const asksOnce = fc.property(fc.array(span, { maxLength: 6 }), (wanted) => {
    const asked = [];
    let held = [];
    for (const one of wanted) {
      for (let gap = firstGap(held, one); gap; gap = firstGap(held, one)) {
        expect(daysIn(gap).length).toBeLessThanOrEqual(MAX_FEED_SPAN_DAYS);
        asked.push(...daysIn(gap));
        held = withSpan(held, gap);
      }
    }
    expect(asked.sort()).toEqual([...new Set(wanted.flatMap(daysIn))].sort());
  });
  fc.assert(asksOnce, { seed: 1 });
});
