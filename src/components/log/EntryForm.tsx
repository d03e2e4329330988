// Logs a meal, treat, supplement or weight, or edits one. It comes filled in with the usual.
import { useTranslation } from 'react-i18next';
import { ENTRY_KINDS, feedKind, type EntryKind } from '@core/model/entry';
import { useEntryForm, type EntryStart } from '@/forms/useEntryForm';
import { useToday } from '@/hooks/useClock';
import { useEntryActions } from '@/hooks/useEntryActions';
import { links } from '@/links';
import { ChoiceField } from '../fields/ChoiceField';
import { FieldPair } from '../fields/FieldPair';
import { MomentField } from '../fields/MomentField';
import { TextField } from '../fields/TextField';
import { WeightField } from '../fields/WeightField';
import { FormPage } from '../shell/FormPage';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';
import { EatenShare } from './EatenShare';
import { HelpingFields } from './HelpingFields';

export function EntryForm(start: EntryStart) {
  const { t } = useTranslation();
  const { choices, entry } = start;
  const today = useToday();
  const { remove } = useEntryActions();
  const { form, values, errorCount, context, fileOf, changeKind, fillUsual, save, close } =
    useEntryForm(start);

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
          unit={context.units}
          isLarge
          autoFocus={!entry}
          onSubmitEditing={save}
        />
      ) : (
        <HelpingFields
          form={form}
          values={values}
          context={context}
          autoFocus={start.foodId !== undefined}
          onFood={fillUsual}
          onDone={save}
        />
      )}
      {entry && values.kind === 'meal' && (
        <EatenShare
          label={t('leftSome.eaten')}
          value={values.eatenShare}
          onChange={(share) => form.setValue('eatenShare', share, { shouldDirty: true })}
        />
      )}
      <FieldPair>
        <MomentField form={form} name="day" mode="date" label={t('log.date')} latest={today} />
        <MomentField form={form} name="time" mode="time" label={t('log.time')} />
      </FieldPair>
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
