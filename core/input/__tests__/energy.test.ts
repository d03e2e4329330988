// Calorie lines in the shapes that US, UK and EU labels print them. The figures are made up.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { energyDoubt } from '../../feeding/believable';
import { ENERGY_UNITS } from '../calorieLine';
import { ENERGY_BASES, readEnergy } from '../energy';
import { readServingSize } from '../servingSize';

const read = (typed, chips?, mark = '.') =>
  readEnergy(typed, { kind: 'main', energyUnit: 'kcal', basis: '100g', ...chips }, mark);

/** To the kcal, as "380" or "380, 418/cup". A fault comes back whole. */
function brief({ value, fault }) {
  if (fault) return fault;
  const { kcalPer100g, serving } = value;
  const perServing = serving && `${Math.round(serving.kcal)}/${serving.unit}`;
  return [kcalPer100g && Math.round(kcalPer100g), perServing].filter(Boolean).join(', ');
}

describe('one figure, with its units chosen', () => {
  test.each([
    ['3,800', 'kcal', 'kg', '380'],
    ['3.800', 'kcal', 'kg', '380'],
    ['3 800', 'kcal', 'kg', '380'],
    ['1550', 'kJ', '100g', '370'],
    ['1.550', 'kJ', '100g', '370'],
    ['15,5', 'MJ', 'kg', '370'],
    ['15,500', 'MJ', 'kg', '370'],
    ['28', 'kcal', 'oz', '99'],
    ['1,724', 'kcal', 'lb', '380'],
    ['300', 'kcal', 'cup', '300/cup'],
    ['293', 'kJ', 'pouch', '70/pouch'],
    ['335 kJ', 'kcal', '100g', '80'],
    ['Calories: 77', 'kJ', 'can', '77/can'],
  ])('%j %s per %s is %s in any locale', (typed, energyUnit, basis, expected) => {
    for (const mark of '.,') expect(brief(read(typed, { energyUnit, basis }, mark))).toBe(expected);
  });

  test.each([
    ['1550', '100g', 'tooRich', ['kJ/g', 'kcal/kg']],
    ['850', '100g', 'tooRich', ['kJ/g', 'kcal/kg']],
    ['3650', '100g', 'tooRich', ['kcal/kg', 'kJ/kg']],
    ['3800', 'cup', 'tooRich', ['kcal/kg', 'kJ/kg']],
    ['15.5', 'kg', 'tooThin', ['MJ/kg', 'kcal/oz']],
    ['380', 'kg', 'tooThin', ['kcal/g', 'kJ/g']],
    ['0', '100g', 'tooThin', []],
  ])('%j kcal per %s is refused, naming the likely units', (typed, basis, reason, likely) => {
    const { fault } = read(typed, { basis });
    expect(fault.reason).toBe(reason);
    expect(fault.likely.map(({ unit, per }) => `${unit}/${per.unit}`)).toEqual(likely);
  });

  test('a supplement may be pure oil, or have no energy', () => {
    expect(brief(read('900', { kind: 'supplement' }))).toBe('900');
    expect(brief(read('0', { kind: 'supplement', basis: 'piece' }))).toBe('0/piece');
  });
});

describe('a line as printed', () => {
  test.each([
    ['1550 kJ/100 g', '370'],
    ['15,5 MJ/kg', '370'],
    ['3800 kcal/kg, 418 kcal/cup', '380, 418/cup'],
    ['3800kcal/kg,418kcal/cup', '380, 418/cup'],
    ['300 kcal/cup', '300/cup'],
    ['77 kcal/2.9 oz can', '94, 77/can'],
    ['Calorie Content (calculated): 3,712 kcal ME/kg; 371 kcal/8 oz cup', '371, 371/cup'],
    ['371 kcal per standard 8-oz. measuring cup', '371/cup'],
    ['371 kcal/cup (8 oz)', '371/cup'],
    ['371 kcal per 8fl.oz cup', '371/cup'],
    ['371 kcal/cup (3.5 oz)', '374, 371/cup'],
    ['371 kcal per 8 oz cup (100 g)', '371, 371/cup'],
    ['ME 3920 kcal/kg (447 kcal per 8 fl. oz cup), 38% from fat.', '392, 447/cup'],
    ['470 kcal per 250ml/120g cup', '392, 470/cup'],
    [
      'It has 3540 kilocalories of metabolizable\nenergy (ME) per kilogram or 322 kilocalories ME per cup, as fed.',
      '354, 322/cup',
    ],
    ['5.5 oz can: 1,090 KCAL/KG, 170 KCAL/CAN', '109, 170/can'],
    ['82 kcal per 3 oz (85 g) can', '96, 82/can'],
    ['82 calories in a can', '82/can'],
    ['190 kcal per ½ cup', '380/cup'],
    ['Calories per cup: 364', '364/cup'],
    ['Calories per can: 392 kJ per kg: 600 kcal', '60, 94/can'],
    ['Half a can: 80 kcal', '160/can'],
    ['3800/kg; 418/cup', '380, 418/cup'],
    ['380 kcal/100 g 1 cup = 110 g', '380, 418/cup'],
    ['380 kcal/100 g, 1 cup = 418 kcal', '380, 418/cup'],
    ['3800 kcal/kg | 120 kcal/scoop', '380'],
    ['3.8 kcal/g', '380'],
    ['Protein 8.5%, Moisture: 82, Calcium 900 mg/kg, Energy: 78 kcal/100g, Zinc 15 mg', '78'],
    ['80 kcal/100 g (85 g pouch)', '80, 68/pouch'],
    ['80 kcal/100 g\nPouch: 85 g', '80, 68/pouch'],
    ['80 kcal per 100 g pouch', '80, 80/pouch'],
    ['28 kcal/1 oz (5.5 oz can)', '99, 154/can'],
    ['40 kcal/50 g (85 g pouch)', '80, 68/pouch'],
    ['80 kcal/100 g. In 200 g tins and 400 g tins', '80'],
    ['Per 100 g 80 kcal per pouch 68 kcal', '80, 68/pouch'],
    ['kcal/100 g 80 kcal/pouch 68', '80, 68/pouch'],
    ['kJ/100 g 350 kcal/100 g 84', '84'],
    ['Calories per 100 g: 350 kJ / 84 kcal', '84'],
    ['1550 kJ (370 kcal) per 100g', '370'],
    ['Umsetzbare Energie (NRC 2006): 15,9 MJ/kg bzw. 3.800 kcal/kg', '380'],
    ['Énergie métabolisable : 3\u202f800 kcal par kg', '380'],
    ['14 kcal per 2 biscuits', '7/piece'],
    ['9 kcal each', '9/piece'],
  ])('%j is %s, whatever measure is chosen', (typed, expected) => {
    for (const basis of ENERGY_BASES) expect(brief(read(typed, { basis }))).toEqual(expected);
  });

  test.each([
    ['', 'empty'],
    ['abc', 'unreadable'],
    ['-350', 'unreadable'],
    ['3.5.0', 'unreadable'],
    ['1e3', 'unclear'],
    ['350-400 kcal/100 g', 'unclear'],
    ['120 kcal/scoop', 'unclear'],
    ['90 kcal/100 ml', 'unclear'],
    ['kJ/kcal per 100 g: 350/84', 'unclear'],
    ['Per pouch: protein 7 g, energy 68 kcal', 'unclear'],
    ['Per pouch: protein 7 g moisture 70 g energy 68 kcal', 'unclear'],
    ['Per pouch: 80 kcal/100 g', 'unclear'],
    ['80 kcal/0 g', 'unclear'],
    ['4400 kcal/kg dry matter', 'notAsFed'],
    ['380 kcal/100 g; 1200 kJ/100 g', 'disagree'],
    ['1100 kcal/kg; 170 kcal/3 oz can', 'disagree'],
    ['93 kcal/3 oz can; 170 kcal/5.5 oz can', 'twoSizes'],
    ['900 kcal/kg; 418 kcal/cup', 'oddWeight'],
    ['1'.repeat(1001), 'tooLong'],
  ])('line %# is refused', (typed, reason) => {
    expect({ typed, reason: read(typed).fault?.reason }).toEqual({ typed, reason });
  });
});

describe("a serving's size", () => {
  const size = (line, typed, unit, of) =>
    readServingSize(typed, { kind: 'main', label: read(line).value, of, unit }, '.');

  test.each([
    ['418 kcal/cup', '110', 'g', 'cup', '380, 418/cup'],
    ['3800 kcal/kg', '418', 'kcal', 'cup', '380, 418/cup'],
    ['77 kcal/can', '2.9', 'oz', 'can', '94, 77/can'],
    ['77 kcal/can', '2.9 oz', 'g', 'can', '94, 77/can'],
    ['80 kcal/100 g', '85', 'g', 'pouch', '80, 68/pouch'],
  ])('%j with %j %s a %s is %s', (line, typed, unit, of, expected) => {
    expect(brief(size(line, typed, unit, of))).toBe(expected);
  });

  test.each([
    ['418 kcal/cup', '8', 'oz', 'cup', 'cupIsVolume'],
    ['418 kcal/cup', '240', 'g', 'cup', 'cupIsVolume'],
    ['418 kcal/cup', '4', 'g', 'cup', 'oddWeight'],
    ['940 kcal/kg', '5.5', 'g', 'can', 'oddWeight'],
    ['940 kcal/kg', '156', 'oz', 'can', 'oddWeight'],
    ['940 kcal/kg', '0', 'g', 'can', 'noSize'],
  ])('%j with %j %s a %s is refused', (line, typed, unit, of, reason) => {
    expect(size(line, typed, unit, of).fault.reason).toBe(reason);
  });
});

describe('whatever the chips say', () => {
  const RUNS = { seed: 20270108, numRuns: 1000 };
  const chips = fc.record({
    energyUnit: fc.constantFrom(...ENERGY_UNITS),
    basis: fc.constantFrom(...ENERGY_BASES),
  });
  const marks = fc.constantFrom('.', ',');

  /** A food of some density in a can of 156 g, said up to three ways. */
  const lines = (separators) =>
    fc
      .record({
        kcalPer100g: fc.integer({ min: 60, max: 550 }),
        locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
        heading: fc.constantFrom('', 'Calorie content (calculated): ', 'ME = ', 'Fat 12%. Energy '),
        separator: fc.constantFrom(...separators),
        clauses: fc.array(
          fc.tuple(
            fc.constantFrom(['kcal', 1], ['Calories', 1], ['kJ', 4.184], ['MJ', 0.004184]),
            fc.constantFrom(
              ...Object.entries({ kg: 1000, '100 g': 100, '100g': 100, oz: 28.35, lb: 453.6 }),
              ...['can', '5.5 oz can', 'tin (156 g)'].map((can) => [can, 156]),
            ),
            fc.constantFrom('# U/M', '#U / M', '# U ME per M', 'U/M: #', 'per M: # U'),
          ),
          { minLength: 1, maxLength: 3 },
        ),
      })
      .map(({ kcalPer100g, locale, heading, separator, clauses }) => {
        const printed = clauses.map(([[U, perKcal], [M, grams], form]) => {
          const figure = Number(((kcalPer100g * grams * perKcal) / 100).toPrecision(3));
          const parts = { U, M, '#': figure.toLocaleString(locale) };
          return form.replace(/[U#]|M(?!E)/g, (key) => parts[key]);
        });
        return { kcalPer100g, typed: heading + printed.join(separator) };
      });

  function expectTrue({ kcalPer100g, serving }, truth) {
    const found = [kcalPer100g, serving && serving.kcal / 1.56].filter(Boolean);
    expect(found).not.toEqual([]);
    for (const density of found) expect(density / truth).toBeCloseTo(1, 1.5);
  }

  test('a punctuated line gives the energy that was printed', () => {
    const printed = lines(['; ', ', ', ' or ', ' | ']);
    const property = fc.property(printed, chips, marks, ({ typed, kcalPer100g }, chosen, mark) => {
      const { value, fault } = read(typed, chosen, mark);
      expect(fault).toBeUndefined();
      expectTrue(value, kcalPer100g);
    });
    fc.assert(property, RUNS);
  });

  test('a line that has lost its punctuation gives that energy or a fault', () => {
    const printed = lines([' ', '\n', ' / ', ' - ']);
    const property = fc.property(printed, chips, marks, ({ typed, kcalPer100g }, chosen, mark) => {
      const { value } = read(typed, chosen, mark);
      if (value) expectTrue(value, kcalPer100g);
    });
    fc.assert(property, RUNS);
  });

  test('any text gives a food that can be saved, or a fault', () => {
    const words = 'kcal|kJ|MJ|kg|g|100 g|oz|cup|can| per |350|0|8|½|🐈|%|e'.split('|');
    const text = fc.string({ unit: fc.constantFrom(...words, ...'19.,/ -();'), maxLength: 14 });
    const property = fc.property(text, chips, marks, (typed, chosen, mark) => {
      const { value, fault } = read(typed, chosen, mark);
      if (fault) return;
      const { kcalPer100g, serving } = value;
      expect(kcalPer100g ?? serving.kcal).toBeGreaterThan(0);
      if (kcalPer100g !== null) expect(energyDoubt(kcalPer100g, '100g', 'main')).toBeNull();
      if (serving) expect(energyDoubt(serving.kcal, serving.unit, 'main')).toBeNull();
    });
    fc.assert(property, RUNS);
  });
});
