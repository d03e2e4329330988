import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ENTRY_KINDS } from '@core/model/entry';
import { day } from '@core/model/fields';
import { findEntry } from '@core/model/ledger';
import { mayChangeEntry } from '@core/rules/access';
import { EntryForm } from '@/components/log/EntryForm';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useLedger } from '@/hooks/useClient';
import { usePetsWithPlace, useReadOnlyReason } from '@/hooks/useTier';
import { links } from '@/links';

export function LogScreen() {
  const params = useLocalSearchParams<{
    petId?: string;
    entryId?: string;
    kind?: string;
    foodId?: string;
    day?: string;
  }>();
  const ledger = useLedger((whole) => whole);
  const active = usePetsWithPlace();
  // All as they were when the form opened, so that another phone cannot pull it away.
  const [petId] = useState(params.petId ?? active[0]?.pet.id);
  const file = Object.values(ledger.files).find(({ pet }) => pet.id === petId);
  const [entry] = useState(() => file && findEntry(file, params.entryId));
  const [readOnly] = useState(useReadOnlyReason(petId ?? ''));

  if (!file) return petId ? <DeadEnd why="pet" /> : <Redirect href={links.pets} />;
  if (readOnly) return <DeadEnd why={readOnly} />;
  if (params.entryId && !entry) return <DeadEnd why="record" />;
  if (entry && !mayChangeEntry(ledger, entry)) return <DeadEnd why="notYours" />;
  return (
    <EntryForm
      file={file}
      choices={entry || file.pet.archived ? [file] : active}
      entry={entry}
      kind={ENTRY_KINDS.find((kind) => kind === params.kind) ?? 'meal'}
      foodId={params.foodId}
      day={day.safeParse(params.day).data}
    />
  );
}
