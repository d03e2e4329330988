import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { systemClock } from '@/data/ports';
import { createCrashReporter } from '../reporter';

const HOUR_MS = 3_600_000;
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
let sent, openOutlet, reporter;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  sent = [];
  openOutlet = vi.fn(async () => ({ send: (report) => sent.push(report), flush: async () => {} }));
  reporter = createCrashReporter(systemClock, openOutlet);
});
afterEach(() => vi.useRealTimers());

it('opens its outlet soon after the start, and once', async () => {
  await pass(1000);
  expect(openOutlet).not.toHaveBeenCalled();
  await pass(5000);
  expect(openOutlet).toHaveBeenCalledOnce();
  reporter.reportError(new Error());
  await pass();
  expect(openOutlet).toHaveBeenCalledOnce();
});

it('holds a report, with its own time and route, while the outlet cannot be loaded', async () => {
  openOutlet.mockRejectedValueOnce(new Error('Offline'));
  reporter.noteRoute('today');
  reporter.reportError(new TypeError());
  await pass(1000);
  reporter.noteRoute('log');
  expect(sent).toEqual([]);
  await pass(5000);
  expect(sent).toMatchObject([
    { fault: { errors: [{ type: 'TypeError' }] }, atMs: 0, visits: [{ route: 'today' }] },
  ]);
});

it('sends a fault that repeats every minute once an hour', async () => {
  for (let minute = 0; minute < 180; minute++) {
    reporter.reportError(new Error(`Try ${minute}`));
    await pass(60_000);
  }
  expect(sent.map(({ atMs }) => atMs / HOUR_MS)).toEqual([0, 1, 2]);
});

it('sends 20 different faults an hour at most', async () => {
  for (const total of [20, 40]) {
    for (let status = 500; status < 600; status++) {
      reporter.reportSyncFailure({ call: 'pull', reason: `status_${status}` });
      await pass();
    }
    expect(sent).toHaveLength(total);
    await pass(HOUR_MS);
  }
});
