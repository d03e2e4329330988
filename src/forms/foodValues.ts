// Between a food, with its place on the menu, and what its form holds.
import { fillsTheRest } from '@core/feeding/guide';
import { placeOf, placesFor, rivalOf, type MenuPlace } from '@core/feeding/menu';
import { unitsOf, type Label } from '@core/feeding/portions';
import type { FoodDetails, FoodKind, PortionUnit } from '@core/model/food';
import { MAX_CHARACTERS } from '@core/model/limits';
import type { Species } from '@core/model/pet';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { blankLabel, labelValues, readLabel, type LabelValues } from './labelValues';
import { amountIn, required, textIn } from './readers';
import type { Form } from './useField';
import type { Take } from './useTextForm';

/** A field for each unit, so that 85 g a day can never turn into 85 pouches. */
type DailyAmounts = Record<`${PortionUnit}ADay`, string>;

const NO_AMOUNTS: DailyAmounts = {
  gADay: '',
  cupADay: '',
  canADay: '',
  pouchADay: '',
  pieceADay: '',
};

export interface FoodValues extends LabelValues, DailyAmounts {
  name: string;
  /** Null until the owner chooses. */
  place: MenuPlace | null;
}

export interface FoodFields {
  form: Form<FoodValues>;
  values: FoodValues;
}

/** For a value that a tap sets, so that leaving asks before it is lost. */
export const CHOSEN = { shouldDirty: true };

export interface FoodContext {
  ids: Pick<FoodDetails, 'id' | 'petId'>;
  species: Species;
  /** The food being edited, or another pet's that is being copied. */
  source: FoodDetails | undefined;
  /** This pet's other foods. */
  others: FoodDetails[];
}

const isScooped = (food: FoodDetails) => fillsTheRest(food) && unitsOf(food)[0] === 'cup';

/** A pet that is fed by the cup stays so with its next food, if that label gives cups. */
export const blankFood = (kind: FoodKind, others: FoodDetails[] = []): FoodValues => ({
  ...blankLabel(kind),
  ...(kind === 'main' && others.some(isScooped) && { serveIn: 'cup' }),
  ...NO_AMOUNTS,
  name: '',
  place: null,
});

/** Its name and label. How much of it another pet gets says nothing about this one. */
export const copiedFood = (food: FoodDetails): FoodValues => ({
  ...blankFood(food.kind),
  ...labelValues(food),
  name: food.name,
});

export function foodValues(food: FoodDetails): FoodValues {
  const { kind, fixedPerDay } = food;
  return {
    ...copiedFood(food),
    ...(fixedPerDay && { [`${fixedPerDay.unit}ADay`]: format.typedAmount(fixedPerDay) }),
    place: kind === 'main' ? placeOf(food) : null,
  };
}

/** What the form asks about the menu. `fixedUnit` is that of the amount to set, if there is one. */
export function menuQuestion(values: FoodValues, label: Label, others: FoodDetails[]) {
  const { places, usual } = placesFor(label, others);
  const place = places.find((each) => each === values.place) ?? usual;
  const filler = others.find(fillsTheRest);
  const rival = rivalOf(label, others);
  const fixed =
    place === 'fixed' || place === 'swaps' ? { ...values, ...label } : place === 'topsUp' && filler;
  return { places, place, filler, rival, fixedUnit: fixed ? unitsOf(fixed)[0] : null };
}

export interface FoodEdit {
  food: FoodDetails;
  /** Another food whose place changes with it: one that is now topped up, or swapped out. */
  moved: FoodDetails | null;
}

/** All but the name's check, so that a day can be previewed before the food has one. */
export function readUnnamed(
  values: FoodValues,
  context: FoodContext,
  take: Take<FoodValues>,
): FoodEdit | undefined {
  const { kind, name } = values;
  const energy = readLabel(values, context, take);
  if (!energy) return undefined;
  const serveIn = unitsOf({ ...energy, kind }).find((unit) => unit === values.serveIn) ?? null;
  const details = { ...context.ids, ...energy, name: name.trim(), kind, serveIn };
  const food = { ...details, onMenu: true, fixedPerDay: null };
  if (kind !== 'main') return { food, moved: null };

  const { place, filler, rival, fixedUnit: unit } = menuQuestion(values, energy, context.others);
  if (!take('place', required(place, t('fields.chooseOne')))) return undefined;
  if (!unit) return { food: { ...food, onMenu: place !== 'off' }, moved: null };

  const amount = take(`${unit}ADay`, amountIn(values[`${unit}ADay`], unit));
  if (!amount) return undefined;
  const fixedPerDay = { amount, unit };
  return place === 'topsUp' && filler
    ? { food, moved: { ...filler, fixedPerDay } }
    : {
        food: { ...food, fixedPerDay },
        moved: place === 'swaps' && rival ? { ...rival, onMenu: false } : null,
      };
}

export function readFood(values: FoodValues, context: FoodContext, take: Take<FoodValues>) {
  take('name', textIn(values.name, MAX_CHARACTERS.foodName, t('food.noName')));
  return readUnnamed(values, context, take);
}
