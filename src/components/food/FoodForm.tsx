// Adds a food from its label, or edits one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intent } from '@core/api/writes';
import { fillsTheRest } from '@core/feeding/guide';
import { ENERGY_BASES } from '@core/input/energy';
import { foodKind, type Food, type FoodKind } from '@core/model/food';
import { foodValues, isByServing, readFood, readLabel, usualBasis } from '@/forms/foodValues';
import { peek, useTextForm } from '@/forms/useTextForm';
import { useSubmit } from '@/hooks/useAttempt';
import { useClient } from '@/hooks/useClient';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, links } from '@/links';
import { describeEnergy } from '@/text/describeFood';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { FormPage } from '../shell/FormPage';
import type { PetProps } from '../shell/withPet';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';
import { confirm } from '../ui/Confirm';

export function FoodForm({ file, food, kind }: PetProps & { food?: Food; kind: FoodKind }) {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();
  const [newId] = useState(() => client.newId());
  // A delete is final, so a food that was deleted meanwhile is saved anew.
  const ids = { id: file.foods.find(({ id }) => id === food?.id)?.id ?? newId, petId: file.pet.id };
  const { form, values, isDirty, errorCount, submitWith } = useTextForm(
    foodValues(food, kind),
    readFood,
  );
  const leave = useLeaveGuard(isDirty);
  const parent = links.foods(ids.petId);
  const understood = readLabel(values, peek);
  const inPlan = file.foods.find((other) => other.id !== ids.id && fillsTheRest(other));
  const basis = t(`units.${values.basis}`);

  async function finish(...intents: Intent[]) {
    if (await submit(...intents)) leave(() => goBack(parent));
  }

  const save = submitWith((answers) =>
    finish({
      type: 'saveFood',
      food: {
        ...ids,
        ...answers,
        onMenu: answers.onMenu || !inPlan,
        energyIsEstimate: false,
        serveIn: null,
        fixedPerDay: food?.fixedPerDay ?? null,
      },
    }),
  );

  async function remove(doomed: Food) {
    const spare = file.foods.find(
      (other) => other.kind === 'main' && !other.onMenu && fillsTheRest(doomed),
    );
    const body = [t('food.deleteBody'), ...(spare ? [t('food.fallsBack', spare)] : [])].join(' ');
    const question = { title: t('food.deleteTitle', doomed), body, action: t('common.delete') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    const intents: Intent[] = [{ type: 'remove', ref: { collection: 'foods', ...ids } }];
    if (spare) intents.push({ type: 'saveFood', food: { ...spare, onMenu: true } });
    await finish(...intents);
  }

  function changeKind(chosen: FoodKind) {
    form.setValue('kind', chosen);
    if (!values.kcal) form.setValue('basis', usualBasis(chosen));
  }

  return (
    <FormPage
      title={food ? t('food.editTitle') : t('food.add')}
      back={parent}
      errorCount={errorCount}
      save={{ label: t('common.save'), onPress: save }}
    >
      <SegmentedSwitch
        label={t('food.kindLabel')}
        options={foodKind.options}
        labelOf={(option) => t(`food.kind.${option}`)}
        value={values.kind}
        onChange={changeKind}
      />
      <TextField
        form={form}
        name="name"
        label={t('food.name')}
        placeholder={t(`food.example.${values.kind}`)}
        autoComplete="off"
      />
      <ChoiceField
        form={form}
        name="basis"
        label={t('food.basis')}
        options={ENERGY_BASES}
        labelOf={(option) => t(`units.${option}`)}
      />
      <TextField
        form={form}
        name="kcal"
        label={t('food.energy', { basis })}
        hint={
          understood
            ? t('food.understood', { energy: describeEnergy(understood) })
            : t('food.energyHint')
        }
        unit={t('units.kcal')}
        inputMode="decimal"
        isLarge
      />
      {isByServing(values.basis) && (
        <TextField
          form={form}
          name="servingGrams"
          label={t('food.servingWeight', { basis })}
          hint={t('food.servingWeightHint')}
          unit={t('units.g')}
          inputMode="decimal"
        />
      )}
      {values.kind === 'main' && inPlan && (
        <ChoiceField
          form={form}
          name="onMenu"
          label={t('food.useInPlan')}
          hint={values.onMenu ? t('food.replaces', inPlan) : t('food.keeps', inPlan)}
          options={[true, false]}
          labelOf={(yes) => (yes ? t('common.yes') : t('common.no'))}
        />
      )}
      {food && (
        <ActionButton
          look="destructive"
          icon="remove"
          label={t('food.delete')}
          onPress={() => remove(food)}
        />
      )}
    </FormPage>
  );
}
