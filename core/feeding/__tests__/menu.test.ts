import { expect, test } from 'vitest';
import { placesFor } from '../menu';
import { byCan, byCup, cansADay, dry, main } from './foods';

test.each([
  ['a first food fills the day', byCan(70), [], 'fills'],
  ['a can joins the kibble', byCan(70), [dry], 'fixed'],
  ['so does wet food known by weight', main({ kcalPer100g: 90 }), [byCup(360)], 'fixed'],
  ['kibble fills what a set can leaves', dry, [cansADay(1)], 'fills'],
  ['kibble tops up cans that filled the day', dry, [byCan(70)], 'topsUp'],
  ['a second kibble is asked about', byCup(360), [dry], null],
])('%s', (_, food, others, usual) => expect(placesFor(food, others).usual).toBe(usual));
