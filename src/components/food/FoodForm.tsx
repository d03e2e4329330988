// Adds a food from its label, or edits one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Intent } from '@core/api/writes';
import { changesEnergy } from '@core/feeding/correction';
import { fillsTheRest } from '@core/feeding/guide';
import { foodKind, type Food, type FoodKind } from '@core/model/food';
import {
  blankFood,
  copiedFood,
  foodValues,
  readFood,
  readUnnamed,
  type FoodEdit,
} from '@/forms/foodValues';
import { readLabel, usualBasis } from '@/forms/labelValues';
import { peek, useTextForm } from '@/forms/useTextForm';
import { useSubmit } from '@/hooks/useSubmit';
import { useClient } from '@/hooks/useClient';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, links } from '@/links';
import { TextField } from '../fields/TextField';
import { FormPage } from '../shell/FormPage';
import type { PetProps } from '../shell/withPet';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';
import { confirm } from '../ui/Confirm';
import { CopyFood } from './CopyFood';
import { DayPreview } from './DayPreview';
import { LabelFields } from './LabelFields';
import { MenuFields } from './MenuFields';
import { WhyChanged } from './WhyChanged';

export function FoodForm({ file, food, kind }: PetProps & { food?: Food; kind: FoodKind }) {
  const { t } = useTranslation();
  const { pet, foods } = file;
  const client = useClient();
  const submit = useSubmit();
  const [newId] = useState(() => client.newId());
  const [source, setSource] = useState(food);
  const [unexplained, setUnexplained] = useState<FoodEdit | null>(null);
  // A delete is final, so a food that was deleted meanwhile is saved anew.
  const stored = foods.find(({ id }) => id === food?.id);
  const ids = { id: stored?.id ?? newId, petId: pet.id };
  const others = foods.filter(({ id }) => id !== ids.id);
  const context = { ids, species: pet.species, source, others };
  const { form, values, isDirty, errorCount, submitWith } = useTextForm(
    food ? foodValues(food) : blankFood(kind, others),
    (typed, take) => readFood(typed, context, take),
  );
  const leave = useLeaveGuard(isDirty);
  const parent = links.foods(pet.id);
  const energy = readLabel(values, context, peek);
  const draft = readUnnamed(values, context, peek);

  async function finish(...intents: Intent[]) {
    if (await submit(...intents)) leave(() => goBack(parent));
  }

  function store({ food: saved, moved }: FoodEdit, correctsPast?: boolean) {
    setUnexplained(null);
    const first: Intent[] = moved ? [{ type: 'saveFood', food: moved }] : [];
    return finish(...first, { type: 'saveFood', food: saved, correctsPast });
  }

  const save = submitWith(async (edit) => {
    if (!stored || !changesEnergy(stored, edit.food)) return store(edit);
    Keyboard.dismiss();
    setUnexplained(edit);
  });

  async function remove(doomed: Food) {
    const spare = others.find(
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
    if (!values.energy) form.setValue('basis', usualBasis(chosen));
  }

  function copy(theirs: Food) {
    setSource(theirs);
    form.reset(copiedFood(theirs), { keepDefaultValues: true });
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
      {!food && <CopyFood file={file} kind={values.kind} onPick={copy} />}
      <TextField
        form={form}
        name="name"
        label={t('food.name')}
        placeholder={t(`food.example.${values.kind}`)}
        autoComplete="off"
      />
      <LabelFields {...{ form, values, energy }} species={pet.species} />
      {energy && values.kind === 'main' && (
        <MenuFields {...{ form, values, energy, others, pet }} isNew={!food}>
          {draft?.food.onMenu && <DayPreview file={file} edit={draft} />}
        </MenuFields>
      )}
      {food && (
        <ActionButton
          look="destructive"
          icon="remove"
          label={t('food.delete')}
          onPress={() => remove(food)}
        />
      )}
      {stored && unexplained && (
        <WhyChanged
          pet={pet}
          before={stored}
          after={unexplained.food}
          onSave={(correctsPast) => store(unexplained, correctsPast)}
          onClose={() => setUnexplained(null)}
        />
      )}
    </FormPage>
  );
}
