// What was given and how much, with its kcal worked out as it is typed.
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { unitsOf } from '@core/feeding/portions';
import {
  foodChoices,
  foodKindFor,
  NO_FOOD,
  readHelping,
  type EntryContext,
  type EntryValues,
} from '@/forms/entryValues';
import type { Form } from '@/forms/useField';
import { peek } from '@/forms/useTextForm';
import { useIsOwner } from '@/hooks/useClient';
import { links } from '@/links';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';

interface Props {
  form: Form<EntryValues>;
  values: EntryValues;
  context: EntryContext;
  autoFocus: boolean;
  onFood: (foodId: string) => void;
  onDone: () => unknown;
}

export function HelpingFields({ form, values, context, autoFocus, onFood, onDone }: Props) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const foods = foodChoices(context, values.kind);
  const foodOf = (foodId: string) => foods.find(({ id }) => id === foodId);
  const food = foodOf(values.foodId);
  const helping = readHelping(values, context, peek);
  const kind = foodKindFor(values.kind);
  const unit = food ? values.unit : 'kcal';

  // Whoever leaves to save a food comes back to log it.
  const isAddingFood = useRef(false);
  const firstFoodId = foods[0]?.id;
  useEffect(() => {
    if (!isAddingFood.current || !firstFoodId) return;
    isAddingFood.current = false;
    onFood(firstFoodId);
  }, [firstFoodId, onFood]);

  function addFood() {
    isAddingFood.current = true;
    router.push(links.food(values.petId, { kind }));
  }

  return (
    <>
      {(foods.length > 0 || values.foodId !== NO_FOOD) && (
        <ChoiceField
          form={form}
          name="foodId"
          label={t('log.food')}
          options={[...foods.map(({ id }) => id), NO_FOOD]}
          labelOf={(foodId) => foodOf(foodId)?.name ?? t('log.justKcal')}
          onChosen={onFood}
        />
      )}
      {food && unitsOf(food).length > 1 && (
        <ChoiceField
          form={form}
          name="unit"
          label={t('log.measuredIn')}
          options={unitsOf(food)}
          labelOf={(option) => t(`units.many.${option}`)}
          onChosen={() => form.setValue('amount', '')}
        />
      )}
      <TextField
        form={form}
        name="amount"
        label={t('log.amount')}
        unit={helping?.portion?.amount === 1 ? t(`units.${unit}`) : t(`units.many.${unit}`)}
        trailing={
          food && (
            <AppText kind="figureLarge" tone={dataTones[values.kind]} aria-live="polite">
              {format.kcal(helping?.kcal ?? null)}
            </AppText>
          )
        }
        inputMode="decimal"
        isLarge
        autoFocus={autoFocus}
        selectTextOnFocus
        onSubmitEditing={onDone}
      />
      {foods.length === 0 && isOwner && (
        <ActionButton
          look="outline"
          icon="add"
          label={t(`log.addFood.${kind}`)}
          onPress={addFood}
        />
      )}
    </>
  );
}
