import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES, MAX_ROWS } from '../limits';
import { readTable } from '../table/readTable';
import { fixture, kgRows, MISO, read, REX, TOFU } from './reading';

const PLAIN = ['2024-10-13 4.35', '2024-11-02 4.3', '2024-12-25 4.25'];

describe('files that owners have', () => {
  it('reads a German spreadsheet', () => {
    const { days } = read(fixture('german'), { open: [REX] });
    expect(days).toEqual(['2024-10-13 34.6', '2024-10-27 34.1', '2024-11-10 33.85']);
  });

  it('reads grams and notes with no header', () => {
    const { days, weights } = read(fixture('no-header'));
    expect(days).toEqual(['2023-04-02 4.12', '2023-04-09 4.15', '2023-04-16 4.095']);
    expect(weights.map(({ note }) => note)).toEqual(['after breakfast', null, 'sleepy, damp']);
  });

  it('reads a column a pet, passing over empty cells', () => {
    const { byPet, skipped } = read(fixture('two-cats'), { open: [MISO, TOFU] });
    expect(byPet).toEqual({
      Miso: ['2026-12-13 4.35', '2026-12-27 4.3', '2027-01-03 4.32'],
      Tofu: ['2026-12-13 6.1', '2026-12-20 6.05', '2027-01-03 6'],
    });
    expect(skipped).toEqual([]);
  });

  it('takes one median a day from a litter box, after asking only the year', () => {
    expect(read(fixture('litter-box')).question.topic).toBe('year');
    const { days, times, lines, imports } = read(fixture('litter-box'), {
      answers: { year: 2026 },
    });
    expect(days).toEqual(['2026-12-13 4.354', '2026-12-14 4.445']);
    expect(times).toEqual(['07:45', '13:30']);
    expect(imports[0].readings).toBe(4);
    expect(lines).toEqual({ farOff: [8], noWeight: [2, 4, 7] });
  });

  it('reads names, units and offsets from a scale’s app, and none of its other figures', () => {
    expect(read(fixture('scale-app'), { open: [MISO, TOFU] }).byPet).toEqual({
      Miso: ['2026-11-14 4.354', '2026-11-21 4.31'],
      Tofu: ['2026-11-14 6.1'],
    });
  });
});

describe('the same file, saved another way', () => {
  const plain = fixture('plain');
  const rows = Papa.parse(plain.trim()).data;
  const withCommas = rows.map((row) => row.map((cell) => cell.replace('.', ',')));

  it.each(
    Object.entries({
      tabs: Papa.unparse(rows, { delimiter: '\t' }),
      bars: Papa.unparse(rows, { delimiter: '|' }),
      'semicolons and decimal commas': Papa.unparse(withCommas, { delimiter: ';' }),
      'the same with no header': Papa.unparse(withCommas.slice(1), { delimiter: ';' }),
      'quoted decimal commas': Papa.unparse(withCommas),
      'everything quoted': Papa.unparse(rows, { quotes: true }),
      'columns in reverse': Papa.unparse(rows.map((row) => [...row].reverse())),
      'newest first': Papa.unparse([rows[0], ...rows.slice(1).reverse()]),
      capitals: plain.toUpperCase(),
      'a byte-order mark': `\ufeff${plain}`,
      'Windows line ends': plain.replaceAll('\n', '\r\n'),
      'old Mac line ends': plain.replaceAll('\n', '\r'),
      'mixed line ends': plain.replace('\n', '\r\n'),
      'empty rows': `${plain.replaceAll('\n', '\n\n')},,\n  \n`,
      'spaces after commas': plain.replaceAll(',', ', '),
      'spaces before quotes': Papa.unparse(rows, { quotes: true, delimiter: ', ' }),
      'a title': `Miso’s weight, by date\n\n,,\n${plain}`,
      'export details': `Exported,2025-01-02\nDate range,All\nRows,3\n\n${plain}`,
      'a line for Excel': `sep=,\n${plain}`,
      'a row of units': plain.replace(' (kg),Note', ',Note\n,kg,'),
      'units in the cells': plain.replace(' (kg)', '').replace(/\.\d+/g, '$& KG'),
      exponents: plain.replace('4.35', '4.35E+00'),
      'a total': `${plain}Average,4.3,\n`,
      'the header again': plain.replace('2024-12', 'Date,Weight (kg),Note\n2024-12'),
      'a list in a notes app': 'Oct 13, 2024: 4.35 kg\nNov 2, 2024: 4,3 kg\nDec 25, 2024: 4.25kg',
      'spaces alone': '2024-10-13 4.35 kg\n2024-11-02 4.3 kg\n2024-12-25 4.25 kg',
    }),
  )('gives the same weights with %s', (_, text) => {
    expect(read(text).days).toEqual(PLAIN);
  });
});

describe('a file that cannot be read', () => {
  const decoded = (...bytes) => new TextDecoder().decode(Buffer.concat(bytes.map(Buffer.from)));

  it.each([
    ['empty', ' \n,,\n'],
    ['noDates', 'Date,Weight\n'],
    ['noDates', 'Week,Weight\n1,4.35\n2,4.3'],
    ['noDates', 'Month,Weight\nOct-24,4.35\nNov-24,4.3'],
    ['noWeights', 'Date,Mood\n2024-10-13,cross'],
    ['workbook', decoded('PK', [3, 4, 20, 0], '[Content_Types].xml')],
    ['workbook', decoded([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1])],
    ['utf16', decoded(Buffer.from(`\ufeff${fixture('plain')}`, 'utf16le'))],
    ['utf16', decoded(Buffer.from(`\ufeff${fixture('plain')}`, 'utf16le').swap16())],
    ['notTable', '%PDF-1.7'],
    ['notTable', '{"version":1}'],
  ])('is refused as %s', (reason, text) => {
    expect(read(text).fault).toEqual({ reason });
  });

  it.each([
    ['is never closed', kgRows('2024-10-13,4.35', '2024-10-14,"4.3', '2024-10-15,4.3')],
    [
      'is closed rows later',
      kgRows('2024-10-13,4.35', '2024-10-14,4.3,"big', '2024-10-15,4.3,waist 14"'),
    ],
    ['is a ditto mark', kgRows('2024-10-13,4.35,vet', '2024-10-14,4.3,"', '2024-10-15,4.3,"')],
  ])('names the line of a quotation mark that %s', (_, text) => {
    expect(read(text).fault).toEqual({ reason: 'openQuote', line: 3 });
  });

  it('is refused for its size before any of it is read', () => {
    expect(readTable('x'.repeat(MAX_FILE_BYTES + 1), []).next()).toEqual({
      done: true,
      value: { fault: { reason: 'tooLarge' } },
    });
  });

  it('may have 50,000 rows and no more, and keeps count of their lines', () => {
    const most = kgRows('2024-10-13,4.35,"a\nb"\n'.repeat(MAX_ROWS - 1) + '2024-10-14,heavy');
    expect(read(most).lines).toEqual({ unreadableWeight: [2 * MAX_ROWS] });
    expect(read(`${most}\n2024-10-15,4.3`).fault).toEqual({ reason: 'tooManyRows' });
  });

  it('is still read if only its accents were lost, and says so', () => {
    const { days, table } = read(decoded(Buffer.from(fixture('plain'), 'latin1')));
    expect([days, table.isGarbled]).toEqual([PLAIN, true]);
  });
});
