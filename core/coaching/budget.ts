// A day's energy budget, with the working that led to it.
import { findBreed } from '../breeds/breeds';
import type { PetDetails } from '../model/pet';
import type { Plan, Working } from '../model/plan';
import { roundTo } from '../numbers';

export type Budget = Pick<Plan, 'dailyKcal' | 'working'>;
type Body = Pick<PetDetails, 'species' | 'neutered' | 'activity' | 'breedId'>;

const MAINTENANCE = { dog: { neutered: 1.6, intact: 1.8 }, cat: { neutered: 1.2, intact: 1.4 } };
const LOSS = { dog: 1, cat: 0.8 };
const GAIN = 1.2;
const ACTIVITY = { low: 0.9, normal: 1, high: 1.2 };
const FLOOR = 0.8;

/** Resting energy requirement (RER). */
export const restingKcal = (kg: number) => 70 * kg ** 0.75;

export const floorKcal = (goalKg: number) => FLOOR * restingKcal(goalKg);

type Terms = Pick<Working, 'method' | 'basisKg' | 'factor'> & Partial<Working>;

/** Every budget but a vet's passes through here, so none is under the floor. */
export function budgetFrom(terms: Terms, goalKg: number): Budget {
  const working = {
    baseKcal: restingKcal(terms.basisKg),
    activityFactor: 1,
    breedFactor: 1,
    ...terms,
  };
  const kcal = working.baseKcal * working.factor * working.activityFactor * working.breedFactor;
  const floor = floorKcal(goalKg);
  return {
    dailyKcal: roundTo(Math.max(kcal, floor), 5),
    working: { ...working, raisedToFloor: roundTo(floor - kcal, 0.001) > 0 },
  };
}

const maintenanceFactor = ({ species, neutered }: Body) =>
  MAINTENANCE[species][neutered ? 'neutered' : 'intact'];

const lifestyle = ({ activity, breedId }: Body) => ({
  activityFactor: ACTIVITY[activity],
  breedFactor: findBreed(breedId)?.derAdjust ?? 1,
});

export const maintenanceBudget = (pet: Body, kg: number) =>
  budgetFrom(
    { method: 'maintenance', basisKg: kg, factor: maintenanceFactor(pet), ...lifestyle(pet) },
    kg,
  );

export const lossBudget = (pet: Body, goalKg: number) =>
  budgetFrom(
    { method: 'loss', basisKg: goalKg, factor: LOSS[pet.species], ...lifestyle(pet) },
    goalKg,
  );

export function gainBudget(pet: Body, currentKg: number, goalKg: number) {
  const factor = roundTo(GAIN * maintenanceFactor(pet), 0.01);
  return budgetFrom({ method: 'gain', basisKg: currentKg, factor, ...lifestyle(pet) }, goalKg);
}

/** A step up or down from a budget that the pet is known to have lived on. */
export const steppedBudget = (lastKcal: number, factor: number, goalKg: number) =>
  budgetFrom({ method: 'lastBudget', basisKg: goalKg, baseKcal: lastKcal, factor }, goalKg);

/** A step that a loss or gain takes for the pace on the scale. */
export const adjustedBudget = (lastKcal: number, factor: number, goalKg: number) =>
  budgetFrom({ method: 'adjusted', basisKg: goalKg, baseKcal: lastKcal, factor }, goalKg);

export const isAdjusted = ({ working }: Budget) => working.method === 'adjusted';

export const vetBudget = (dailyKcal: number, basisKg: number): Budget => ({
  dailyKcal,
  working: {
    method: 'vet',
    basisKg,
    baseKcal: dailyKcal,
    factor: 1,
    activityFactor: 1,
    breedFactor: 1,
    raisedToFloor: false,
  },
});

export const isVetsFigure = ({ working, status }: Pick<Plan, 'working' | 'status'>) =>
  working.method === 'vet' && status !== 'paused';

/** The latest version, if it is a vet's figure. */
export const currentVetsFigure = (plans: readonly Plan[]) => plans.slice(-1).find(isVetsFigure);
