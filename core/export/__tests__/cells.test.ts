import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { readWeight } from '../../input/weight';
import { weightCell } from '../cells';
import { guardText, unguardText } from '../textGuard';
import { wallClock } from '../wallClock';

const seeded = { seed: 7, numRuns: 500 };

describe('typed text', () => {
  it.each(['=1+1', '+44 20', '-a bit', '@vet', '\tx', '\rx', '=A1\nmore', "'=1", '007', '1/2'])(
    'guards %j',
    (text) => expect(guardText(text)).toBe(`'${text}`),
  );

  it.each(['Zoë 🐈', '<b>Rex</b>', "'Tis wet", '2 hours late', 'a=b'])('leaves %j', (text) => {
    expect(guardText(text)).toBe(text);
    expect(unguardText(text)).toBe(text);
  });

  it('always comes back', () => {
    const texts = fc.string({ unit: fc.constantFrom(...`'=+-@\t\r\n"1/ a`), maxLength: 5 });
    const comesBack = fc.property(texts, (text) => unguardText(guardText(text)) === text);
    fc.assert(comesBack, seeded);
  });
});

describe('a weight in pounds', () => {
  it.each([
    ['11.3', 11.3],
    ['44', 44],
    ['9.87', 9.87],
    ['10 lb 6 oz', 10.375],
  ])('typed as %s reads %d', (typed, cell) => {
    expect(weightCell(readWeight(typed, 'lb').value, 'lb')).toBe(cell);
  });

  it('comes back as the same gram', () => {
    const weights = fc.integer({ min: 300, max: 120_000 }).map((grams) => grams / 1000);
    const readBack = (kg) => readWeight(String(weightCell(kg, 'lb')), 'lb').value;
    const comesBack = fc.property(weights, (kg) => readBack(kg) === kg);
    fc.assert(comesBack, seeded);
  });
});

describe('the wall clock', () => {
  it.each([
    ['America/New_York', '2027-01-08T02:00:00.000Z', '2027-01-07 21:00:00 UTC-05:00'],
    ['America/New_York', '2026-11-01T05:30:00.000Z', '2026-11-01 01:30:00 UTC-04:00'],
    ['America/New_York', '2026-11-01T06:30:00.000Z', '2026-11-01 01:30:00 UTC-05:00'],
    ['Asia/Kathmandu', '2027-01-08T20:00:15.120Z', '2027-01-09 01:45:15.120 UTC+05:45'],
    ['UTC', '2027-01-08T00:00:00.000Z', '2027-01-08 00:00:00 UTC+00:00'],
  ])('in %s at %s reads %s', (zone, at, reading) => {
    expect(wallClock(zone)(at).join(' ')).toBe(reading);
  });

  it.each(['America/St_Johns', 'Australia/Lord_Howe', 'Europe/Chisinau'])(
    'agrees with Luxon through a year in %s',
    (zone) => {
      const clockAt = wallClock(zone);
      for (let ms = Date.UTC(2026, 0); ms < Date.UTC(2027, 0); ms += 5 * 3_600_000) {
        expect(clockAt(new Date(ms).toISOString()).join(' ')).toBe(
          DateTime.fromMillis(ms, { zone }).toFormat("yyyy-MM-dd HH:mm:ss 'UTC'ZZ"),
        );
      }
    },
  );
});
