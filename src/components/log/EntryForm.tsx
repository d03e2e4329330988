// Logs a meal, treat, supplement or weight, or edits one. It comes filled in with the usual.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_KINDS, feedKind, type Entry, type EntryKind } from '@core/model/entry';
import type { Day } from '@core/model/fields';
import type { PetFile } from '@core/model/ledger';
import { entryValues, readEntry, usualHelping, type EntryContext } from '@/forms/entryValues';
import { useTextForm } from '@/forms/useTextForm';
import { acceptsJump } from '@/forms/weightQuestions';
import { useSubmit } from '@/hooks/useAttempt';
import { useClient, useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, links } from '@/links';
import { ChoiceField } from '../fields/ChoiceField';
import { MomentField } from '../fields/MomentField';
import { TextField } from '../fields/TextField';
import { WeightField } from '../fields/WeightField';
import { FormPage } from '../shell/FormPage';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';
import { HelpingFields } from './HelpingFields';

interface Props {
  file: PetFile;
  /** The pets that the entry could be for. */
  choices: PetFile[];
  entry: Entry | undefined;
  kind: EntryKind;
  day: Day | undefined;
}

export function EntryForm({ file, choices, entry, kind, day }: Props) {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();
  const { remove } = useEntryActions();
  const [units, timeZone, today] = [useUnits(), useTimeZone(), useToday()];
  // One id for the life of the form, so that however often Save is tapped there is one entry.
  const [{ id, openedAt }] = useState(() => ({
    id: entry?.id ?? client.newId(),
    openedAt: client.now(),
  }));
  const fileOf = (petId: string) => choices.find(({ pet }) => pet.id === petId) ?? file;
  const contextFor = (petId: string): EntryContext => ({
    file: fileOf(petId),
    entry,
    units,
    timeZone,
    openedAt,
  });
  const [initial] = useState(() => entryValues(contextFor(file.pet.id), kind, day));
  const { form, values, isDirty, errorCount, submitWith } = useTextForm(initial, (typed, take) =>
    readEntry(typed, contextFor(typed.petId), client.now(), take),
  );
  const leave = useLeaveGuard(isDirty);
  const close = () => leave(() => goBack(links.today));
  const context = contextFor(values.petId);

  function fillUsual(foodId?: string) {
    const usual = usualHelping(contextFor(form.getValues('petId')), form.getValues('kind'), foodId);
    form.setValue('foodId', usual.foodId);
    form.setValue('unit', usual.unit);
    form.setValue('amount', usual.amount);
  }

  function changeKind(chosen: EntryKind) {
    if (chosen === values.kind) return;
    form.setValue('kind', chosen);
    if (!entry) fillUsual();
  }

  const save = submitWith(async (answers) => {
    const details = { ...answers, id };
    const isNewWeight =
      details.kind === 'weight' && (entry?.kind !== 'weight' || entry.kg !== details.kg);
    if (isNewWeight && !(await acceptsJump(context.file, details, units))) return;
    if (await submit({ type: 'saveEntry', entry: details })) close();
  });

  return (
    <FormPage
      kind="modal"
      title={entry ? t('log.editTitle') : t('log.title', context.file.pet)}
      back={links.today}
      errorCount={errorCount}
      save={{ label: t('common.save'), onPress: save }}
    >
      {entry?.kind !== 'weight' && (
        <SegmentedSwitch<EntryKind>
          label={t('log.kindLabel')}
          options={entry ? feedKind.options : ENTRY_KINDS}
          labelOf={(option) => t(`log.kind.${option}`)}
          value={values.kind}
          onChange={changeKind}
        />
      )}
      {choices.length > 1 && (
        <ChoiceField
          form={form}
          name="petId"
          label={t('log.pet')}
          options={choices.map(({ pet }) => pet.id)}
          labelOf={(petId) => fileOf(petId).pet.name}
          onChosen={() => fillUsual()}
        />
      )}
      {values.kind === 'weight' ? (
        <WeightField
          form={form}
          name="weight"
          label={t('log.kind.weight')}
          hint={t('log.weighingTip')}
          unit={units}
          isLarge
          autoFocus={!entry}
          onSubmitEditing={save}
        />
      ) : (
        <HelpingFields
          form={form}
          values={values}
          context={context}
          onFood={fillUsual}
          onDone={save}
        />
      )}
      <Row gap="lg" align="flex-start">
        <Column fills>
          <MomentField form={form} name="day" mode="date" label={t('log.date')} latest={today} />
        </Column>
        <Column fills>
          <MomentField form={form} name="time" mode="time" label={t('log.time')} />
        </Column>
      </Row>
      <TextField form={form} name="note" label={t('log.note')} placeholder={t('common.optional')} />
      {entry && (
        <ActionButton
          look="destructive"
          icon="remove"
          label={t('log.delete')}
          onPress={async () => (await remove(entry)) && close()}
        />
      )}
    </FormPage>
  );
}
