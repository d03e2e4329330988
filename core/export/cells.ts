// How weights, people and typed text are written in a spreadsheet's cells.
import type { Household, WeightUnit } from '../model/household';
import { roundTo } from '../numbers';
import { fromKg, KG_PER } from '../units';
import { guardText } from './textGuard';

export type Cell = string | number | null;

export const textCell = (text: string | null) => text && guardText(text);

/** `goalReached` reads `goal reached`. */
export const wordsCell = (name: string) => name.replace(/[A-Z]/g, ' $&').toLowerCase();

const toTheGram = (kg: number) => roundTo(kg, KG_PER.g);

/** Pounds get the fewest digits that come back as the same gram, so 11.3 typed reads 11.3. */
export function weightCell(kg: number | null, unit: WeightUnit) {
  if (kg === null || unit === 'kg') return kg;
  const rounded = (step: number) => roundTo(fromKg(toTheGram(kg), unit), step);
  const comesBack = (figure: number) => toTheGram(figure * KG_PER[unit]) === toTheGram(kg);
  return comesBack(rounded(0.01)) ? rounded(0.01) : rounded(0.001);
}

export function personCell(userId: string | null, { members }: Household) {
  const member = members.find((candidate) => candidate.userId === userId);
  return member ? textCell(member.displayName) : 'Former member';
}
