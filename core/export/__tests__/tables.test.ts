import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { dogOnADiet, homeWith, MEMBER, OWNER } from '../../__tests__/home';
import { textOf } from './textOf';
import { bodyChecksCsv, feedingCsv, plansCsv, weightsCsv } from '../tables';

const rowsOf = (pieces) => Papa.parse(textOf(pieces), { header: true, skipEmptyLines: true }).data;

function withAnn(home) {
  home.changeHousehold({ members: [{ userId: OWNER, displayName: 'Ann' }] });
  return home;
}

describe('the weights file', () => {
  it('is UTF-8 with a mark and CRLF, in the household’s time', () => {
    const home = withAnn(homeWith({ name: 'Miso' }, null, { timeZone: 'America/New_York' }));
    home.log({ kind: 'weight', kg: 4.35, at: '2027-01-08T02:30:15.123Z', note: 'wet; cold' });
    home.log({ kind: 'weight', kg: 4.4, at: '2026-07-01T12:00:00.000Z' });
    expect(textOf(weightsCsv(home.ledger))).toBe(
      '\ufeffPet,Date,Time,UTC offset,Weight (kg),Note,Logged by\r\n' +
        'Miso,2026-07-01,08:00:00,UTC-04:00,4.4,,Ann\r\n' +
        'Miso,2027-01-07,21:30:15.123,UTC-05:00,4.35,"wet; cold",Ann\r\n',
    );
  });

  it('is in pounds for a person who uses them', () => {
    const { ledger } = homeWith({}, 5.126);
    const [row] = rowsOf(weightsCsv({ ...ledger, user: { ...ledger.user, units: 'lb' } }));
    expect(row['Weight (lb)']).toBe('11.3');
  });

  it.each([
    ['Zoë 🐈', 'Zoë 🐈'],
    ['<b>Rex</b>', '<b>Rex</b>'],
    ['=1+1', "'=1+1"],
    ['=1+1\nand more', "'=1+1\nand more"],
    ['a, "b"\r\nc', 'a, "b"\r\nc'],
  ])('keeps %j as text wherever it was typed', (typed, cell) => {
    const home = homeWith({ name: typed });
    home.changeHousehold({ members: [{ userId: OWNER, displayName: typed }] });
    home.log({ kind: 'weight', kg: 17, note: typed });
    expect(rowsOf(weightsCsv(home.ledger))).toMatchObject([
      { Pet: cell, Note: cell, 'Logged by': cell },
    ]);
  });

  it('tells apart two pets of one name, and keeps an archived one', () => {
    const home = homeWith({}, 17, { pro: true });
    const petId = randomUUID();
    home.editPet({ id: petId });
    home.log({ kind: 'weight', kg: 9, petId });
    home.editPet({ archived: true });
    expect(rowsOf(weightsCsv(home.ledger))).toMatchObject([
      { Pet: 'Biscuit', 'Weight (kg)': '17' },
      { Pet: 'Biscuit (2)', 'Weight (kg)': '9' },
    ]);
  });

  it('keeps the entries of someone who has left', () => {
    const home = homeWith({});
    home.as(MEMBER).weigh(17);
    expect(rowsOf(weightsCsv(withAnn(home).ledger))[0]['Logged by']).toBe('Former member');
  });

  it('loses no row between its pieces', () => {
    const { ledger, file, petId } = homeWith({}, 17);
    const notes = Array.from({ length: 2500 }, (_, index) => `No. ${index}`);
    const weights = notes.map((note) => ({ ...file.weights[0], note }));
    const rows = rowsOf(weightsCsv({ ...ledger, files: { [petId]: { ...file, weights } } }));
    expect(rows.map((row) => row.Note)).toEqual(notes);
  });
});

/** Without the four columns that every file starts with. */
const ownColumnsOf = (pieces) =>
  Papa.parse(textOf(pieces).trim()).data.map((cells) => cells.slice(4).join('|'));

it('writes feeding with what was served, eaten and left', () => {
  const home = withAnn(homeWith({}));
  const portion = { amount: 0.5, unit: 'can' };
  home.log({ kind: 'meal', mealNumber: 1, foodName: '@Home', portion, kcal: 30, uneatenKcal: 10 });
  home.log({ kind: 'supplement', kcal: 0, note: '1/2' });
  expect(ownColumnsOf(feedingCsv(home.ledger))).toEqual([
    'Type|Meal number|Food|Amount served|Unit|Eaten (kcal)|Uneaten (kcal)|Note|Logged by',
    "meal|1|'@Home|0.5|can|30|10||Ann",
    "supplement|||||0|0|'1/2|Ann",
  ]);
});

it('writes body checks, with no answers for a vet’s score', () => {
  const home = withAnn(dogOnADiet());
  home.score(5);
  expect(ownColumnsOf(bodyChecksCsv(home.ledger))).toEqual([
    'Score (1-9)|Band|Scored by|Ribs|Waist|Tuck|Weight (kg)|Logged by',
    '8|over|owner|heavy|heavy|ideal|20|Ann',
    '5|ideal|vet||||20|Ann',
  ]);
});

describe('the plans file', () => {
  function rowFor(changes) {
    const { ledger, file, petId } = dogOnADiet();
    const plans = [{ ...file.plans.at(-1), ...changes }];
    return rowsOf(plansCsv({ ...ledger, files: { [petId]: { ...file, plans } } }))[0];
  }

  it('has a row for each version', () => {
    expect(rowsOf(plansCsv(dogOnADiet().ledger))).toMatchObject([
      { Version: '1', Reason: 'estimate', 'Goal weight (kg)': '' },
      {
        Version: '2',
        Reason: 'body check',
        'Goal weight (kg)': '16',
        'Budget (kcal a day)': '560',
      },
    ]);
  });

  it('keeps a negative number a number', () => {
    const row = rowFor({ reason: 'goalReached', review: { weeklyChangePct: -1.234 } });
    expect(row).toMatchObject({ Reason: 'goal reached', 'Measured change (% a week)': '-1.23' });
  });

  it('gives a paused version no budget', () => {
    const row = rowFor({ status: 'paused', gramsPerDay: 144 });
    expect(row).toMatchObject({
      Status: 'paused',
      'Budget (kcal a day)': '',
      'Food (g a day)': '',
    });
  });
});
