// The server's time. Expiry is judged by this clock, never by PostgreSQL's.
import type { Instant } from '@core/model/fields';

export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const later = (instant: Instant, byMs: number): Instant =>
  new Date(Date.parse(instant) + byMs).toISOString();
