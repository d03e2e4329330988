// The ways that people spell a unit.
import { KG_PER } from '../units';

const SPELLINGS = {
  kg: /^(kgs?|kilos?|kilogram(me)?s?)$/,
  g: /^(g|gr|gms?|gram(me)?s?)$/,
  lb: /^(lbs?|pounds?)$/,
  oz: /^(oz|ounces?)$/,
  cup: /^cups?$/,
  can: /^(cans?|tins?|trays?|tubs?)$/,
  pouch: /^(pouch(es)?|sachets?|beutel)$/,
  piece:
    /^(pieces?|pcs?|treats?|biscuits?|chews?|sticks?|nuggets?|patty|patties|tablets?|capsules?|tubes?|pumps?|stück)$/,
  kcal: /^(k?cals?|(kilo)?calories?)( me)?$/,
  kJ: /^(kj|kilojoules?)$/,
  MJ: /^(mj|megajoules?)$/,
};

export type UnitWord = keyof typeof SPELLINGS;

export const unitNamed = (word: string) =>
  (Object.keys(SPELLINGS) as UnitWord[]).find((unit) => SPELLINGS[unit].test(word));

export type MassUnit = keyof typeof KG_PER;

export const isMass = (unit: string | undefined): unit is MassUnit =>
  unit !== undefined && unit in KG_PER;
