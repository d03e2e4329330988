// A main food's place in the day: a set amount, or whatever the budget leaves.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isServed } from '@core/feeding/guide';
import { isWet, type MenuPlace } from '@core/feeding/menu';
import type { Label } from '@core/feeding/portions';
import type { Food, PortionUnit } from '@core/model/food';
import type { Pet } from '@core/model/pet';
import { CHOSEN, menuQuestion, type FoodFields, type FoodValues } from '@/forms/foodValues';
import { amountIn } from '@/forms/readers';
import { useField } from '@/forms/useField';
import { peek } from '@/forms/useTextForm';
import * as format from '@/text/format';
import { Labelled } from '../fields/Labelled';
import { TextField } from '../fields/TextField';
import { ChoiceChips } from '../ui/Choices';
import { Column } from '../ui/Layout';

/** A keypad has no fractions. */
const USUAL_SERVINGS = [1 / 4, 1 / 3, 1 / 2, 1, 2];

function DailyAmountField({
  form,
  values,
  unit,
  label,
}: FoodFields & { unit: PortionUnit; label: string }) {
  const { t } = useTranslation();
  const name = `${unit}ADay` as const;
  const amount = peek(name, amountIn(values[name], unit));
  return (
    <Column gap="md">
      <TextField
        {...{ form, name, label }}
        unit={amount && amount <= 1 ? t(`units.${unit}`) : t(`units.many.${unit}`)}
        inputMode="decimal"
        selectTextOnFocus
      />
      {unit !== 'g' && (
        <ChoiceChips
          label={t('food.usualAmounts')}
          options={USUAL_SERVINGS.map((each) => format.typedAmount({ amount: each, unit }))}
          labelOf={String}
          value={values[name]}
          onChange={(typed) => form.setValue(name, typed, CHOSEN)}
        />
      )}
    </Column>
  );
}

interface Props extends FoodFields {
  energy: Label;
  pet: Pet;
  others: Food[];
  isNew: boolean;
  children: ReactNode;
}

export function MenuFields({ form, values, energy, pet, others, isNew, children }: Props) {
  const { t } = useTranslation();
  const { onChange, error } = useField<FoodValues, MenuPlace | null>({ form, name: 'place' });
  const { places, place, filler, rival, fixedUnit } = menuQuestion(values, energy, others);
  const isAlone = !others.some(isServed);
  // A first dry food has nothing to decide.
  if (isNew && isAlone && !isWet(energy) && place === 'fills') return null;

  const other = { name: filler?.name ?? '' };
  const filling = filler ? 'replaces' : isAlone ? 'alone' : 'fills';
  const named = (each: MenuPlace) => (each === 'swaps' && rival ? rival : other);
  const hint =
    filler && place && place !== 'topsUp'
      ? t(`food.placeHint.${place === 'swaps' ? 'fills' : place}`, named(place))
      : null;
  const label = t('food.placeLabel', pet);
  return (
    <>
      <Labelled {...{ label, hint, error }}>
        <ChoiceChips
          {...{ label, onChange }}
          options={places}
          labelOf={(each: MenuPlace) =>
            t(`food.place.${each === 'fills' ? filling : each}`, named(each))
          }
          value={place}
        />
      </Labelled>
      {fixedUnit && (
        <DailyAmountField
          key={fixedUnit}
          {...{ form, values }}
          unit={fixedUnit}
          label={place === 'topsUp' ? t('food.otherAmount', other) : t('food.fixedAmount')}
        />
      )}
      {children}
    </>
  );
}
