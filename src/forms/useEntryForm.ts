// The log form's state: what it is filled with, what is asked before saving, and leaving it.
import { useRef, useState } from 'react';
import type { Entry, EntryDetails, EntryKind } from '@core/model/entry';
import { findEntry, type PetFile } from '@core/model/ledger';
import { useSubmit } from '@/hooks/useSubmit';
import { useClient, useTimeZone, useUnits } from '@/hooks/useClient';
import { useFeedQuestions } from '@/hooks/useFeedQuestions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, links } from '@/links';
import {
  entryValues,
  readEntry,
  usualHelping,
  type EntryContext,
  type EntryValues,
  type EntryWish,
} from './entryValues';
import { useTextForm } from './useTextForm';
import { acceptsJump } from './weightQuestions';

export interface EntryStart extends EntryWish {
  file: PetFile;
  /** The pets that the entry could be for. */
  choices: PetFile[];
  entry: Entry | undefined;
}

type Helping = Pick<EntryValues, 'foodId' | 'unit' | 'amount'>;

export function useEntryForm({ file, choices, entry, ...wish }: EntryStart) {
  const client = useClient();
  const submit = useSubmit();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  // One id for the life of the form, so that however often Save is tapped there is one entry.
  const [{ newId, openedAt }] = useState(() => ({ newId: client.newId(), openedAt: client.now() }));
  const fileOf = (petId: string) => choices.find(({ pet }) => pet.id === petId) ?? file;
  const contextFor = (petId: string): EntryContext => ({
    file: fileOf(petId),
    entry,
    units,
    timeZone,
    openedAt,
  });
  const [initial] = useState(() => entryValues(contextFor(file.pet.id), wish));
  const { form, values, isDirty, errorCount, submitWith } = useTextForm(initial, (typed, take) =>
    readEntry(typed, contextFor(typed.petId), client.now(), take),
  );
  const context = contextFor(values.petId);
  const { acceptsMeal, acceptsAmount } = useFeedQuestions();
  const leave = useLeaveGuard(isDirty);
  const close = () => leave(() => goBack(links.today));
  /** By pet and kind, so that a look at another kind loses nothing. */
  const setAside = useRef(new Map<string, Helping>());

  function fill(helping: Helping) {
    for (const name of ['foodId', 'unit', 'amount'] as const) form.setValue(name, helping[name]);
  }

  function changeKind(chosen: EntryKind) {
    setAside.current.set(values.petId + values.kind, { ...values });
    form.setValue('kind', chosen);
    if (!entry) fill(setAside.current.get(values.petId + chosen) ?? usualHelping(context, chosen));
  }

  async function isMeant(details: EntryDetails) {
    if (details.kind === 'weight') {
      return (
        (entry?.kind === 'weight' && entry.kg === details.kg) ||
        acceptsJump(context.file, details, units)
      );
    }
    const isNewMeal = !entry && details.kind === 'meal';
    if (isNewMeal && !(await acceptsMeal(context.file, details))) return false;
    return acceptsAmount(context.file, details.kcal);
  }

  const save = submitWith(async (answers) => {
    // A delete is final, so an entry that someone deleted meanwhile is logged anew.
    const details = { ...answers, id: findEntry(context.file, entry?.id)?.id ?? newId };
    if ((await isMeant(details)) && (await submit({ type: 'saveEntry', entry: details }))) close();
  });

  const fillUsual = (foodId?: string) =>
    fill(usualHelping(contextFor(form.getValues('petId')), values.kind, foodId));

  return { form, values, errorCount, context, fileOf, changeKind, fillUsual, save, close };
}
