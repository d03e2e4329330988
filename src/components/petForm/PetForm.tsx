// Adds a pet, or edits one.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Intent } from '@core/api/writes';
import { isGrowing } from '@core/coaching/growth';
import { needsVet } from '@core/coaching/health';
import { daysBetween } from '@core/days';
import { firstMealsPerDay } from '@core/feeding/meals';
import { petDetails } from '@core/model/pet';
import { MIXED, petValues, readPet, type PetAnswers } from '@/forms/petValues';
import { useTextForm } from '@/forms/useTextForm';
import { acceptsFirstWeight, acceptsJump } from '@/forms/weightQuestions';
import { useSubmit } from '@/hooks/useSubmit';
import { useClient, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, links } from '@/links';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { FormPage } from '../shell/FormPage';
import type { PetProps } from '../shell/withPet';
import { AgeFields } from './AgeFields';
import { BreedField } from './BreedField';
import { HealthField } from './HealthField';
import { SpeciesTiles } from './SpeciesTiles';
import { CurrentWeightField, RangeFields } from './WeightFields';

export function PetForm({ file }: Partial<PetProps>) {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();
  // As it was on opening, so that a weight left untouched is never taken for a new one.
  const [opened] = useState(file);
  const context = { file: opened, units: useUnits(), today: useToday() };
  const { units, today } = context;
  // Made once, so that tapping Save twice saves the same records twice.
  const [ids] = useState(() => ({ pet: client.newId(), weight: client.newId() }));
  const { form, values, isDirty, errorCount, submitWith } = useTextForm(
    petValues(context),
    (typed, take) => readPet(typed, context, take),
  );
  const leave = useLeaveGuard(isDirty);
  const parent = file ? links.pet(file.pet.id) : links.pets;

  async function save({ details, kg }: PetAnswers) {
    const pet = petDetails.parse({
      id: ids.pet,
      mealsPerDay: firstMealsPerDay(details, today),
      ...file?.pet,
      ...details,
    });
    const intents: Intent[] = [{ type: 'savePet', pet }];
    const { conditions } = values;
    // Before the first weight, which would otherwise start a plan.
    if (conditions.length > 0) intents.push({ type: 'setHealth', petId: pet.id, conditions });
    const last = opened?.weights.at(-1);
    if (kg !== last?.kg) {
      const at = client.now();
      // Changing a weight from the last day puts it right, and with it the plan that it led to.
      const weighIn =
        last && daysBetween(last.at, at) < 1
          ? last
          : ({ kind: 'weight', id: ids.weight, petId: pet.id, at, note: null } as const);
      const entry = { ...weighIn, kg };
      if (
        !(await (file
          ? acceptsJump(file, entry, units)
          : acceptsFirstWeight(pet, kg, units, today)))
      )
        return;
      intents.push({ type: 'saveEntry', entry });
    }
    if (!(await submit(...intents))) return;
    const needsNoScore =
      isGrowing(pet, today) || needsVet({ pet: { conditions }, assessments: [] });
    const next = needsNoScore ? links.plan(pet.id) : links.assess(pet.id);
    leave(() => (file ? goBack(parent) : router.replace(next)));
  }

  return (
    <FormPage
      title={file ? t('petForm.editTitle') : t('pets.add')}
      back={parent}
      errorCount={errorCount}
      save={{ label: file ? t('common.save') : t('petForm.saveNew'), onPress: submitWith(save) }}
    >
      {!file && <SpeciesTiles form={form} />}
      <TextField
        form={form}
        name="name"
        label={t('petForm.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {values.species && <BreedField form={form} species={values.species} />}
      {values.species && values.breed === MIXED && (
        <RangeFields form={form} values={values} species={values.species} />
      )}
      <CurrentWeightField form={form} storedKg={opened?.weights.at(-1)?.kg} />
      <ChoiceField
        form={form}
        name="sex"
        label={t('petForm.sex')}
        options={['female', 'male']}
        labelOf={(sex) => t(`petForm.${sex}`)}
      />
      <ChoiceField
        form={form}
        name="neutered"
        label={t('petForm.neutered')}
        hint={t('petForm.neuteredHint')}
        options={[true, false]}
        labelOf={(yes) => (yes ? t('common.yes') : t('common.no'))}
      />
      <AgeFields form={form} ageBy={values.ageBy} today={today} />
      <ChoiceField
        form={form}
        name="activity"
        label={t('petForm.activity')}
        hint={values.species && t(`petForm.activityHint.${values.species}.${values.activity}`)}
        options={['low', 'normal', 'high']}
        labelOf={(level) => t(`petForm.activityLevel.${level}`)}
      />
      {!file && <HealthField form={form} values={values} />}
    </FormPage>
  );
}
