import { describe, expect, it } from 'vitest';
import { MISO, NOW, petOf, read, TOFU } from './reading';

const dated = (...dates) => ['Date\tkg', ...dates.map((date) => `${date}\t4.35`)].join('\n');
const daysOf = (dates, answers?) =>
  read(dated(...dates), { answers }).days.map((day) => day.slice(0, 10));

describe('dates', () => {
  it.each([
    '2024/10/13',
    '2024.10.13.',
    '20241013',
    '2024年10月13日',
    '13/10/2024',
    '10/13/2024',
    '10/13/24',
    '13-10-2024',
    '13. 10. 2024',
    '13 Oct 2024',
    '13-OCT-24',
    'Sunday, October 13th, 2024',
    'Sun 13/10/2024',
    'So., 13. Oktober 2024',
    '13 de octubre de 2024',
    '2024 Oct 13',
    '45578',
  ])('reads %s as noon on 13 October 2024', (date) => {
    expect(read(dated(date)).weights[0].at).toBe('2024-10-13T16:00:00.000Z');
  });

  it.each([
    '2024-10-13 19:30',
    '2024-10-13T23:30:00.000Z',
    '2024-10-14T01:30:00+02:00',
    '2024-10-13 16:30:00 -0700',
    '10/13/2024, 7:30\u202fPM',
    'Oct 13, 2024 at 7:30 p.m.',
    '13.10.2024 19:30 Uhr',
    '45578.8125',
    '1728862200',
    '1728862200000',
  ])('reads %s as half past seven that evening in New York', (date) => {
    expect(read(dated(date)).weights[0].at).toBe('2024-10-13T23:30:00.000Z');
  });

  it('takes the time from its own column, on days when the clocks change too', () => {
    const { times } = read('Date,Time,kg\n2024-03-10,3:05 am,4.3\n2024-11-03,23:55,4.3');
    expect(times).toEqual(['03:05', '23:55']);
  });

  it('keeps a midnight that the clocks skipped on its own day', () => {
    const { days } = read(dated('2024-09-08 00:00'), { timeZone: 'America/Santiago' });
    expect(days).toEqual(['2024-09-08 4.35']);
  });

  it('never puts today’s weight later than now', () => {
    expect(read(dated('2027-01-08'), { open: [petOf('Miso')] }).weights[0].at).toBe(NOW);
  });
});

describe('the order of day and month', () => {
  it('is one question where no date shows it', () => {
    const dates = ['03/03/2024', '03/04/2024'];
    const { question, imports } = read(dated(...dates));
    expect(imports).toEqual([]);
    expect(question).toMatchObject({ example: '03/04/2024', options: ['dayFirst', 'monthFirst'] });
    expect(daysOf(dates, { dateOrder: 'dayFirst' })).toEqual(['2024-03-03', '2024-04-03']);
    expect(daysOf(dates, { dateOrder: 'monthFirst' })).toEqual(['2024-03-03', '2024-03-04']);
  });

  it('is settled by any date that shows it, or by making no difference', () => {
    expect(daysOf(['03/04/2024', '03/14/2024'])).toEqual(['2024-03-04', '2024-03-14']);
    expect(daysOf(['03/03/2024'])).toEqual(['2024-03-03']);
  });

  it('is asked where the dates disagree, and those that do not fit are listed', () => {
    const text = dated('13/04/2024', '04/14/2024');
    expect(read(text).question.topic).toBe('dateOrder');
    expect(read(text, { answers: { dateOrder: 'dayFirst' } }).lines).toEqual({
      unreadableDate: [3],
    });
  });

  it('is asked where the year could be at either end', () => {
    expect(read(dated('13.10.24')).question.options).toEqual(['dayFirst', 'yearFirst']);
    expect(daysOf(['13.10.24', '29.10.24'])).toEqual(['2024-10-13', '2024-10-29']);
  });
});

describe('dates with no year', () => {
  it('are one question, which offers no year that is still to come', () => {
    const { question } = read(dated('5 Mar', '12 Mar'));
    expect(question).toMatchObject({ topic: 'year', example: '12 Mar' });
    expect(question.options[0]).toBe(2026);
  });

  it('run over New Year whichever way up they are, and with a row out of place', () => {
    const dates = ['13 Dec', '20 Dec', '3 Jan', '27 Dec', '5 Jan', '7 Jan'];
    const days = [
      '2026-12-13',
      '2026-12-20',
      '2026-12-27',
      '2027-01-03',
      '2027-01-05',
      '2027-01-07',
    ];
    expect(daysOf(dates, { year: 2027 })).toEqual(days);
    expect(daysOf(dates.reverse(), { year: 2027 })).toEqual(days);
  });

  it('ask which way up they are if they are months apart', () => {
    expect(read(dated('1 Mar', '1 Nov')).question.topic).toBe('rowOrder');
    const answers = { rowOrder: 'newestFirst', year: 2026 };
    expect(daysOf(['1 Mar', '1 Nov'], answers)).toEqual(['2025-11-01', '2026-03-01']);
  });

  it('start over for each pet', () => {
    const text = 'Cat,Date,kg\nMiso,1 Nov,4.3\nMiso,2 Jan,4.3\nTofu,1 Nov,6\nTofu,30 Dec,6';
    expect(read(text, { open: [MISO, TOFU], answers: { year: 2026 } }).byPet).toEqual({
      Miso: ['2025-11-01 4.3', '2026-01-02 4.3'],
      Tofu: ['2025-11-01 6', '2025-12-30 6'],
    });
  });

  it('take it from the headings between them, but not from a title alone', () => {
    const { days } = read('2022\nOct 13 - 4.3\n\nNovember 2024\nNov 10 - 4.4');
    expect(days).toEqual(['2022-10-13 4.3', '2024-11-10 4.4']);
    expect(read('2022\nDec 13 - 4.3\nJan 10 - 4.4').question.topic).toBe('year');
  });

  it('take it from a column of years', () => {
    expect(read('Year,Date,kg\n2022,5 Mar,4.3\n2024,9 Mar,4.4').days).toEqual([
      '2022-03-05 4.3',
      '2024-03-09 4.4',
    ]);
  });

  it('are skipped among dates that have one', () => {
    expect(read(dated('1 Mar 2024', '8 Mar', '15 Mar 2024')).lines).toEqual({ noYear: [3] });
  });
});
