// The ways that people spell a unit.

const SPELLINGS = {
  kg: /^(kgs?|kilos?|kilogram(me)?s?)$/,
  g: /^(g|gr|gms?|gram(me)?s?)$/,
  lb: /^(lbs?|pounds?)$/,
  oz: /^(oz|ounces?)$/,
  '100g': /^100 ?g$/,
  cup: /^cups?$/,
  can: /^(cans?|tins?)$/,
  pouch: /^(pouch(es)?|sachets?)$/,
  piece: /^(pieces?|pcs?|treats?)$/,
  kcal: /^(k?cals?|(kilo)?calories?)( me)?$/,
};

export type UnitWord = keyof typeof SPELLINGS;

export const unitNamed = (word: string) =>
  (Object.keys(SPELLINGS) as UnitWord[]).find((unit) => SPELLINGS[unit].test(word));
