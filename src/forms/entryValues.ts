// Between an entry and what its form holds.
import { clockTimeOf, dayOf, instantAt } from '@core/days';
import { dayTotals } from '@core/feeding/dayTotals';
import { usualExtra } from '@core/feeding/extras';
import { eatenShareOf, splitByShare } from '@core/feeding/leftovers';
import { nextMeal } from '@core/feeding/meals';
import { kcalIn, unitsOf } from '@core/feeding/portions';
import {
  servedKcal,
  type Entry,
  type EntryDetails,
  type EntryKind,
  type FeedEntry,
} from '@core/model/entry';
import { day, type Day, type Instant } from '@core/model/fields';
import type { Food, FoodKind, PortionUnit } from '@core/model/food';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import { ENTRY_KCAL, MAX_CHARACTERS } from '@core/model/limits';
import { roundTo } from '@core/numbers';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { amountIn, matching, required, textIn, typedWeight, weightIn } from './readers';
import type { Take } from './useTextForm';

/** In place of a food's id, for an entry typed straight in kcal. */
export const NO_FOOD = 'none';

export interface EntryValues {
  kind: EntryKind;
  petId: string;
  foodId: string;
  unit: PortionUnit;
  amount: string;
  eatenShare: number;
  weight: string;
  day: string;
  time: string;
  note: string;
}

export interface EntryContext {
  file: PetFile;
  /** The entry being edited. */
  entry: Entry | undefined;
  units: WeightUnit;
  timeZone: string;
  openedAt: Instant;
}

export type FoodChoice = Pick<Food, 'id' | 'name' | 'kind' | 'kcalPer100g' | 'serving'>;

export const foodKindFor = (kind: EntryKind): FoodKind =>
  kind === 'meal' || kind === 'weight' ? 'main' : kind;

/** An entry's food as it was when logged, so that editing the amount keeps the energy it had. */
function foodAsLogged(entry: FeedEntry): FoodChoice | null {
  const { id, foodId, foodName, kind, portion } = entry;
  if (!portion) return null;
  const perUnit = servedKcal(entry) / portion.amount;
  return {
    id: foodId ?? id,
    name: foodName ?? t(`log.kind.${kind}`),
    kind: foodKindFor(kind),
    kcalPer100g: portion.unit === 'g' ? perUnit * 100 : null,
    serving: portion.unit === 'g' ? null : { unit: portion.unit, kcal: perUnit },
  };
}

export function foodChoices({ file, entry }: EntryContext, kind: EntryKind): FoodChoice[] {
  const saved = file.foods.filter((food) => food.kind === foodKindFor(kind));
  const logged = entry && entry.kind !== 'weight' && foodAsLogged(entry);
  if (!logged || !entry.portion) return saved;
  const current = saved.find(({ id }) => id === logged.id);
  const isUnchanged =
    current && Math.abs((kcalIn(current, entry.portion) ?? -1) - servedKcal(entry)) <= 0.5;
  return isUnchanged ? saved : [logged, ...saved.filter((food) => food !== current)];
}

/** The food and amount to start from: the next planned meal, or a treat's usual amount. */
export function usualHelping(context: EntryContext, kind: EntryKind, foodId?: string) {
  const { file, timeZone, openedAt } = context;
  const today = dayTotals(file, dayOf(openedAt, timeZone), timeZone);
  const planned = kind === 'meal' ? nextMeal(file, today, openedAt, timeZone)?.helpings : undefined;
  const wantedId =
    foodId ?? file.foods.find((food) => food.kind === foodKindFor(kind) && food.onMenu)?.id;
  const food = foodChoices(context, kind).find(({ id }) => id === wantedId);
  if (!food) return { foodId: NO_FOOD, unit: 'g', amount: '' } as const;
  const saved = kind !== 'meal' && file.foods.find(({ id }) => id === food.id);
  const usual = saved ? usualExtra(file, saved) : planned?.find((one) => one.food.id === food.id);
  return {
    foodId: food.id,
    unit: usual?.portion.unit ?? unitsOf(food)[0],
    amount: usual ? format.typedAmount(usual.portion) : '',
  };
}

const helpingLogged = (entry: FeedEntry) => ({
  foodId: foodAsLogged(entry)?.id ?? NO_FOOD,
  unit: entry.portion?.unit ?? 'g',
  amount: entry.portion ? format.typedAmount(entry.portion) : format.typed(servedKcal(entry)),
});

/** What a link to the form asks for. */
export interface EntryWish {
  kind: EntryKind;
  foodId: string | undefined;
  day: Day | undefined;
}

export function entryValues(context: EntryContext, wish: EntryWish): EntryValues {
  const { file, entry, units, timeZone, openedAt } = context;
  const at = entry?.at ?? openedAt;
  const feed = entry?.kind === 'weight' ? undefined : entry;
  return {
    kind: entry?.kind ?? wish.kind,
    petId: file.pet.id,
    ...(feed ? helpingLogged(feed) : usualHelping(context, wish.kind, wish.foodId)),
    eatenShare: feed ? eatenShareOf(feed) : 1,
    weight: entry?.kind === 'weight' ? typedWeight(entry.kg, units) : '',
    day: wish.day ?? dayOf(at, timeZone),
    time: clockTimeOf(at, timeZone),
    note: entry?.note ?? '',
  };
}

export function readHelping(values: EntryValues, context: EntryContext, take: Take<EntryValues>) {
  const food = foodChoices(context, values.kind).find(({ id }) => id === values.foodId);
  const portionOf = (amount: number) => ({ amount: roundTo(amount, 1e-6), unit: values.unit });
  // Another phone may delete or change the food while this form is open.
  const perUnit = food ? kcalIn(food, portionOf(1)) : values.foodId === NO_FOOD ? 1 : null;
  take('foodId', required(perUnit, t('log.foodGone')));
  const amount = take('amount', amountIn(values.amount, food ? values.unit : 'kcal'));
  if (perUnit === null || amount === undefined) return undefined;

  const kcal = roundTo(amount * perUnit, 1);
  if (kcal > ENTRY_KCAL.max) take('amount', { fault: t('log.tooMuch') });
  return {
    foodId: food?.id ?? null,
    foodName: food?.name ?? null,
    portion: food ? portionOf(amount) : null,
    ...splitByShare(kcal, values.kind === 'meal' ? values.eatenShare : 1),
  };
}

function readWhen(
  values: EntryValues,
  context: EntryContext,
  now: Instant,
  take: Take<EntryValues>,
) {
  const { entry, timeZone, openedAt } = context;
  const shown = entry?.at ?? openedAt;
  const isUntouched =
    values.day === dayOf(shown, timeZone) && values.time === clockTimeOf(shown, timeZone);
  if (isUntouched) return entry?.at ?? now;

  const date = take('day', matching(day, values.day, t('log.badDate')));
  const time = take('time', required(values.time || null, t('log.badTime')));
  if (!date || !time) return undefined;
  const at = instantAt(date, time, timeZone);
  if (at > now) take(date > dayOf(now, timeZone) ? 'day' : 'time', { fault: t('log.future') });
  return at;
}

type Unnamed<Details> = Details extends unknown ? Omit<Details, 'id'> : never;

export function readEntry(
  values: EntryValues,
  context: EntryContext,
  now: Instant,
  take: Take<EntryValues>,
): Unnamed<EntryDetails> | undefined {
  const { kind, petId } = values;
  const { entry, units } = context;
  const at = readWhen(values, context, now, take);
  const note = values.note.trim()
    ? take('note', textIn(values.note, MAX_CHARACTERS.note, ''))
    : null;
  const common = at && note !== undefined && { petId, at, note };

  if (kind === 'weight') {
    const kg = take(
      'weight',
      weightIn(values.weight, units, entry?.kind === 'weight' ? entry.kg : null),
    );
    return common && kg ? { ...common, kind, kg } : undefined;
  }
  const helping = readHelping(values, context, take);
  const mealNumber = entry?.kind === kind && entry.at === at ? entry.mealNumber : null;
  return common && helping ? { ...common, ...helping, kind, mealNumber } : undefined;
}
