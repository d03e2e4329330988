import { describe, expect, it } from 'vitest';
import { fixture, kgRows, MISO, petOf, read, REX, TOFU } from './reading';

const kgsOf = (text, options?) => read(text, options).weights.map(({ kg }) => kg);
const weekly = (...weights) =>
  ['Date;Weight', ...weights.map((weight, week) => `${46_200 + 7 * week};${weight}`)].join('\n');

describe('the unit', () => {
  it.each([
    ['4.35', 4.35],
    ['9.6', 4.354],
    ['4350', 4.35],
    ['4,350', 4.35],
    ['4 350 g', 4.35],
    ['153', 4.337],
    ['10 lb 6 oz', 4.706],
    ['4kg350', 4.35],
    ['9.6#', 4.354],
    ['~4.35', 4.35],
    ['9.6 lb (4.35 kg)', 4.354],
    ['4.35 kg / 9.6 lbs', 4.35],
  ])('of %s is the only one that suits a cat of 4.4 kg', (cell, kg) => {
    expect(kgsOf(weekly(cell))).toEqual([kg]);
  });

  it('is asked where the pet may have been a kitten', () => {
    const open = [petOf('Miso', 4.4, { birthDate: null })];
    const { question } = read(weekly('1,234'), { open });
    expect(question).toMatchObject({ topic: 'unit', example: '1,234' });
    expect(kgsOf(weekly('1,234'), { open, answers: { [question.key]: 'kg' } })).toEqual([1.234]);
    expect(kgsOf(weekly('1,234'), { open, answers: { [question.key]: 'lb' } })).toEqual([0.56]);
  });

  it('is asked where two suit the breed, or none suits the pet', () => {
    expect(read(weekly('8.2'), { open: [petOf('Miso')] }).question.options).toEqual(['kg', 'lb']);
    expect(read(weekly('33')).question.topic).toBe('unit');
  });

  it('in a cell beats the heading, and the owner beats the heading too', () => {
    expect(kgsOf(kgRows('2024-10-13,4.35', '2024-10-14,9.6 lb'))).toEqual([4.35, 4.354]);
    expect(kgsOf(kgRows('2024-10-13,9.6'), { answers: { 'unit/1': 'lb' } })).toEqual([4.354]);
  });

  it('in a title is taken if the figures bear it out, and else asked', () => {
    expect(kgsOf(`In lb\n${weekly(8.2)}`, { open: [petOf('Miso')] })).toEqual([3.719]);
    expect(read(`In lb\n${weekly(4.35)}`).question.topic).toBe('unit');
  });

  it('is not guessed for 9.12 under a heading of pounds and ounces', () => {
    const { days, lines } = read('Date,Weight (lb/oz)\n2024-10-13,9.12\n2024-10-20,10 6');
    expect([days, lines]).toEqual([['2024-10-20 4.706'], { unreadableWeight: [2] }]);
  });
});

describe('a weight over two columns', () => {
  it.each([
    ['Lbs,Oz', '10,6', '10,'],
    ['Pounds,Ounces', '10.375,', '10,0'],
    ['Weight,Oz', '10,6', '10,0'],
    ['Miso lbs,oz', '10,6', '10,-'],
    ['Weight,', '10 lb,6 oz', '10 lb,'],
    ['kg,g', '4,706', '4,536'],
    ['Weight (lb),Weight (oz)', '10.375,166', '10,160'],
  ])('is read under %s', (headings, first, second) => {
    const text = `Date,${headings}\n2024-10-13,${first}\n2024-10-20,${second}`;
    expect(kgsOf(text)).toEqual([4.706, 4.536]);
  });

  it('is asked about where the second has no heading', () => {
    const text = 'Date\tWeight\t\n2024-10-13\t10\t6';
    const { question } = read(text);
    expect(question).toMatchObject({ topic: 'nextColumn', example: '6' });
    expect(kgsOf(text, { answers: { [question.key]: 'oz' } })).toEqual([4.706]);
    expect(kgsOf(text, { answers: { [question.key]: 'other' } })).toEqual([4.536]);
  });

  it('does not take in the ounces of a meal', () => {
    const text = 'Date,Weight (lb),Amount (oz)\n2024-10-13,10,6';
    expect(kgsOf(text, { answers: { weightColumn: 1 } })).toEqual([4.536]);
  });
});

describe('the columns', () => {
  it.each([
    'Date,Goal (kg),Weight (kg),Change,Food (g),BCS\n2024-10-13,4,4.35,0.5,55,5/9',
    'Date,Weight (kg),Weight (lb)\n2024-10-13,4.35,9.6',
    'Date of birth,Date,Week,Weight\n2015-05-01,2024-10-13,3,4.35',
    'Week,Date,Goal (kg),Actual (kg)\n1,2024-10-13,4,4.35',
    'Date,Weekly weigh-in\n2024-10-13,4.35',
    ',Miso\n2024-10-13,4.35',
    'Päivä,kg\n2024-10-13,4.35',
  ])('are found in %j', (text) => {
    expect(read(text).days).toEqual(['2024-10-13 4.35']);
  });

  it('are asked about where two could hold the weights, or the dates', () => {
    const held = 'Date,Together,Alone\n2024-10-13,74.3,70';
    expect(read(held).question).toMatchObject({
      topic: 'weightColumn',
      options: [1, 2, 'eachPet'],
    });
    expect(read('Date,Amount (g),Weight (kg)\n2024-10-13,355,4.35').question.topic).toBe(
      'weightColumn',
    );
    const stays = 'In,Out,kg\n2024-10-13,2024-10-20,4.35';
    expect(read(stays).question.topic).toBe('dateColumn');
    expect(read(stays, { answers: { dateColumn: 1 } }).days).toEqual(['2024-10-20 4.35']);
  });

  it('keep their own dates in tables that stand side by side', () => {
    const text = 'Miso,,Tofu,\nDate,kg,Date,kg\n2024-10-13,4.35,2025-02-01,6';
    expect(read(text, { open: [MISO, TOFU] }).byPet).toEqual({
      Miso: ['2024-10-13 4.35'],
      Tofu: ['2025-02-01 6'],
    });
  });

  it.each(['Tofu', 'Date,Weight (lb)'])('end where %j starts another table', (row) => {
    const text = kgRows('2024-10-13,4.35', row, '2024-10-14,4.6');
    const { days, lines } = read(text, { open: [MISO, TOFU], cameFromId: 'Miso' });
    expect([days, lines]).toEqual([['2024-10-13 4.35'], { secondTable: [3, 4] }]);
  });

  it('end at a stranger’s name where the dates start over, and not at a remark', () => {
    const linesWith = (...rows) => read(kgRows('2024-10-13,4.35', '2024-10-20,4.3', ...rows)).lines;
    expect(linesWith('Luna', '2024-10-14,4.6')).toEqual({ secondTable: [4, 5] });
    expect(linesWith('New food', '2024-10-27,4.3')).toEqual({ noWeight: [4] });
    expect(linesWith('November', kgRows('2024-11-03,4.3'))).toEqual({ noWeight: [4, 5] });
  });
});

describe('a note', () => {
  it('is not made of an app’s dashes', () => {
    expect(read('Date,kg,Remarks\n2024-10-13,4.35,--').weights[0].note).toBeNull();
  });

  it('takes in a remark beside the weight', () => {
    const { weights } = read('Date,kg,Note\n2024-10-13,4.35 (vet),jabs');
    expect(weights).toMatchObject([{ kg: 4.35, note: 'vet; jabs' }]);
  });
});

describe('the pet', () => {
  const open = [MISO, TOFU];

  it('is the one that the import was opened from, or else is asked', () => {
    expect(read(fixture('plain'), { open, cameFromId: 'Tofu' }).imports[0].petId).toBe('Tofu');
    expect(read(fixture('plain'), { open }).question.options).toEqual(['Miso', 'Tofu']);
  });

  it.each([`Tofu’s weights\n${kgRows('2024-10-13,5')}`, kgRows('Tofu', '2024-10-13,5')])(
    'is the one that %j names above its rows',
    (text) => {
      expect(read(text, { open, cameFromId: 'Miso' }).byPet).toEqual({ Tofu: ['2024-10-13 5'] });
    },
  );

  it('is asked for a name that the household does not have, which can be left out', () => {
    const { question } = read(fixture('two-cats'));
    expect(question).toMatchObject({ about: { name: 'Tofu' }, options: ['Miso', 'none'] });
    const { byPet, lines } = read(fixture('two-cats'), { answers: { [question.key]: 'none' } });
    expect([Object.keys(byPet), lines]).toEqual([['Miso'], { leftOut: [2, 3, 5] }]);
  });

  it('is asked where the rows name only another pet than the one it was opened from', () => {
    const { question } = read('Pet,Date,kg\nTofu,2024-10-13,5', { open, cameFromId: 'Miso' });
    expect(question).toMatchObject({ about: { name: 'Tofu' }, options: ['Miso', 'Tofu'] });
  });

  it('gets nothing while it is read-only', () => {
    expect(read(fixture('two-cats'), { closed: [TOFU] }).lines).toEqual({ readOnly: [2, 3, 5] });
  });

  it('is known whatever its case and accents, and if it is called Oz or Max', () => {
    const pets = ['Zoë', 'Oz', 'Max'].map((name) => petOf(name, 4.4));
    const { byPet } = read('Date,ZOE’s weight,Oz,Max (kg)\n2026-12-01,4.1,4.2,4.3', { open: pets });
    expect(byPet).toEqual({
      Zoë: ['2026-12-01 4.1'],
      Oz: ['2026-12-01 4.2'],
      Max: ['2026-12-01 4.3'],
    });
  });
});

describe('rows that are skipped', () => {
  it('each have their line in the file and their reason', () => {
    const { days, lines } = read(
      [
        'Miso',
        '',
        'Date,Weight (kg),Note',
        '2024-10-13,4.35,"two\nlines"',
        '2024-10-14,435',
        '2024-10-15,about 4',
        '2024-02-30,4.3',
        '',
        '2027-01-09,4.3',
        '2014-10-16,4.3',
        '2024-10-17,4,35',
        '2027-01-08,4.3',
        '2024-10-18,,away',
      ].join('\r\n'),
    );
    expect(days).toEqual(['2024-10-13 4.35']);
    expect(lines).toEqual({
      outOfRange: [6],
      unreadableWeight: [7],
      unreadableDate: [8],
      future: [10],
      beforeBirth: [11],
      splitFigure: [12],
      alreadyThere: [13],
      noWeight: [14],
    });
  });

  it('include a goal or an average, with a date or without', () => {
    const { lines } = read(',Date,kg\n,2024-10-13,4.35\nGoal,2024-12-31,4\nAverage,,4.35');
    expect(lines).toEqual({ summary: [3, 4] });
  });

  it('include a litter box’s zeros, with no question about whose they are', () => {
    const { lines } = read('Date,Pet,kg\n2024-10-13,Miso,4.35\n2024-10-13,,0');
    expect(lines).toEqual({ noWeight: [3] });
  });

  it('include slips far from their neighbours, even the newest, unless they are wanted', () => {
    const text = weekly(4.3, 4.35, 3.3, 4.3, 4.4, 44);
    expect(read(text).lines).toEqual({ farOff: [4, 7] });
    expect(kgsOf(text, { answers: { farOff: 'keep' } })).toHaveLength(6);
  });

  it('do not include a puppy’s growth', () => {
    const puppy = { ...REX, pet: { ...REX.pet, birthDate: '2026-06-20' } };
    const { weights, imports } = read(weekly('0.8 kg', '1.4 kg', '2.2 kg', '3.1 kg'), {
      open: [puppy],
    });
    expect([weights.length, imports[0].doubt]).toEqual([4, null]);
  });
});

describe('a doubt is raised', () => {
  it('where the unit changes part of the way down', () => {
    const [{ doubt }] = read(weekly(4.3, 4.3, 4.3, 4.3, 4.3, 9.5, 9.5, 9.5, 9.5)).imports;
    expect(doubt).toEqual({ kind: 'jump', line: 7, fromKg: 4.3, kg: 9.5 });
  });

  it('where a pet of unknown age would have been a kitten for years', () => {
    const text = 'Date,lb\n2023-01-20,4.3\n2024-01-20,4.4\n2025-01-20,4.35';
    const [{ doubt }] = read(text, { open: [petOf('Miso', 4.4, { birthDate: null })] }).imports;
    expect(doubt).toEqual({ kind: 'unlikely', kg: 1.973 });
  });

  it('where the weights are another animal’s', () => {
    expect(read(fixture('german')).imports[0].doubt).toEqual({ kind: 'unlikely', kg: 33.85 });
  });
});
