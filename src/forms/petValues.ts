// Between a pet and what its form holds.
import { addDays, addMonths, wholeMonthsBetween } from '@core/days';
import { readAge } from '@core/input/age';
import { day, type Day } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import type { PetFile } from '@core/model/ledger';
import { MAX_AGE_YEARS, MAX_CHARACTERS } from '@core/model/limits';
import type { Condition, Pet, PetDetails, Species } from '@core/model/pet';
import { t } from '@/text/i18n';
import { required, textIn, typedWeight, weightIn, type Worded } from './readers';
import type { Take } from './useTextForm';

export const MIXED = 'mixed';

export interface PetValues {
  species: Species | null;
  name: string;
  /** A breed's id, or `MIXED`. */
  breed: string | null;
  lightest: string;
  heaviest: string;
  sex: Pet['sex'] | null;
  neutered: boolean | null;
  ageBy: 'rough' | 'date' | 'adult';
  years: string;
  months: string;
  birthDate: string;
  activity: Pet['activity'];
  weight: string;
  conditions: Condition[];
}

export interface PetContext {
  file: PetFile | undefined;
  units: WeightUnit;
  today: Day;
}

export function petValues({ file, units, today }: PetContext): PetValues {
  const pet = file?.pet;
  const months = pet?.birthDate ? Math.max(0, wholeMonthsBetween(pet.birthDate, today)) : null;
  return {
    species: pet?.species ?? null,
    name: pet?.name ?? '',
    breed: pet ? (pet.breedId ?? MIXED) : null,
    lightest: typedWeight(pet?.customMinKg, units),
    heaviest: typedWeight(pet?.customMaxKg, units),
    sex: pet?.sex ?? null,
    neutered: pet?.neutered ?? null,
    ageBy: !pet || pet.birthDateIsRough ? 'rough' : pet.birthDate ? 'date' : 'adult',
    years: months === null ? '' : String(Math.floor(months / 12)),
    months: months === null ? '' : String(months % 12),
    birthDate: pet?.birthDate ?? today,
    activity: pet?.activity ?? 'normal',
    weight: typedWeight(file?.weights.at(-1)?.kg, units),
    conditions: [],
  };
}

function roughBirthDate({ years, months }: PetValues, { file, today }: PetContext): Worded<Day> {
  const age = (readAge(years, 'years') ?? NaN) + (readAge(months, 'months') ?? NaN);
  if (!(age > 0 && age <= MAX_AGE_YEARS * 12))
    return { fault: t('petForm.badAge', { max: MAX_AGE_YEARS }) };
  const stored = file?.pet.birthDate;
  if (stored && wholeMonthsBetween(stored, today) === age) return { value: stored };
  // Half a month matters to a kitten, whose needs step down by its age.
  return { value: addDays(addMonths(today, -Math.floor(age)), -Math.round((age % 1) * 30)) };
}

function birthDateIn(values: PetValues, context: PetContext, take: Take<PetValues>) {
  if (values.ageBy === 'adult') return null;
  if (values.ageBy === 'rough') return take('ageBy', roughBirthDate(values, context));
  const born = day.safeParse(values.birthDate).data;
  // Today is where the picker starts, so it means that no date was picked.
  const isPossible =
    born && born < context.today && born >= addMonths(context.today, -12 * MAX_AGE_YEARS);
  return take(
    'birthDate',
    required(isPossible ? born : null, t('petForm.badBirthDate', { max: MAX_AGE_YEARS })),
  );
}

function rangeIn(values: PetValues, { file, units }: PetContext, take: Take<PetValues>) {
  const breedId = take('breed', required(values.breed, t('petForm.noBreed')));
  if (breedId !== MIXED) return breedId && { breedId, customMinKg: null, customMaxKg: null };
  const customMinKg = take('lightest', weightIn(values.lightest, units, file?.pet.customMinKg));
  const customMaxKg = take('heaviest', weightIn(values.heaviest, units, file?.pet.customMaxKg));
  if (!customMinKg || !customMaxKg) return undefined;
  if (customMaxKg <= customMinKg) take('heaviest', { fault: t('petForm.badRange') });
  return { breedId: null, customMinKg, customMaxKg };
}

export interface PetAnswers {
  details: Omit<PetDetails, 'id' | 'mealsPerDay' | 'archived'>;
  kg: number;
}

export function readPet(
  values: PetValues,
  context: PetContext,
  take: Take<PetValues>,
): PetAnswers | undefined {
  const species = take('species', required(values.species, t('petForm.noSpecies')));
  const name = take('name', textIn(values.name, MAX_CHARACTERS.petName, t('petForm.noName')));
  const range = rangeIn(values, context, take);
  const sex = take('sex', required(values.sex, t('fields.chooseOne')));
  const neutered = take('neutered', required(values.neutered, t('fields.chooseOne')));
  const birthDate = birthDateIn(values, context, take);
  const kg = take(
    'weight',
    weightIn(values.weight, context.units, context.file?.weights.at(-1)?.kg),
  );
  if (
    !species ||
    !name ||
    !range ||
    !sex ||
    !kg ||
    neutered === undefined ||
    birthDate === undefined
  ) {
    return undefined;
  }
  const age = { birthDate, birthDateIsRough: values.ageBy === 'rough' };
  return {
    details: { species, name, sex, neutered, activity: values.activity, ...range, ...age },
    kg,
  };
}
