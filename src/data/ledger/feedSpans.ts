// Sums on spans of days: which feeding the device holds, and which it must fetch.
import { MAX_FEED_SPAN_DAYS, RECENT_FEED_DAYS, type FeedSpan } from '@core/api/sync';
import { addDays, dayOf } from '@core/days';
import type { Day, Instant } from '@core/model/fields';

const FAR_FUTURE: Day = '2199-12-31';

export const later = (a: string, b: string) => (a > b ? a : b);
const earlier = (a: string, b: string) => (a < b ? a : b);

export const onwardFrom = (from: Day): FeedSpan[] => [{ from, to: FAR_FUTURE }];

/** The first day of the span that reaches today. */
export const heldSince = (spans: FeedSpan[]) => spans.at(-1)?.from ?? FAR_FUTURE;

export const firstRecentDay = (now: Instant, timeZone: string) =>
  addDays(dayOf(now, timeZone), 1 - RECENT_FEED_DAYS);

/** In order, with spans that touch joined. */
export function withSpan(spans: FeedSpan[], added: FeedSpan): FeedSpan[] {
  const joined: FeedSpan[] = [];
  for (const span of [...spans, added].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = joined.at(-1);
    if (last && span.from <= addDays(last.to, 1)) last.to = later(last.to, span.to);
    else joined.push({ ...span });
  }
  return joined;
}

/** The first days of `wanted` that are not held, as many as one request may ask for. */
export function firstGap(held: FeedSpan[], wanted: FeedSpan): FeedSpan | null {
  const covering = held.find(({ from, to }) => from <= wanted.from && wanted.from <= to);
  const from = covering ? addDays(covering.to, 1) : wanted.from;
  if (from > wanted.to) return null;
  const to = earlier(wanted.to, addDays(from, MAX_FEED_SPAN_DAYS - 1));
  const next = held.find((span) => span.from > from);
  return { from, to: next ? earlier(to, addDays(next.from, -1)) : to };
}
