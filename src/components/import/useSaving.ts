// Saves a reviewed import, and can take it up again where it stopped.
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { PetImport } from '@core/import/review/petImport';
import { restOf, roundsOf, weightCount } from '@core/import/rounds';
import { saveImport } from '@/data/saveImport';
import { useAttemptWithFailure } from '@/hooks/useAttempt';
import { useClient } from '@/hooks/useClient';
import { Unreachable } from '@/data/backend';
import * as describe from '@/text/describe';
import { t } from '@/text/i18n';
import { hideToast, showToast } from '../ui/Toast';
import { outOf } from './wording';

export interface Saving {
  importId: string;
  imports: PetImport[];
  saved: number;
}

const reasonFor = (error: unknown) =>
  error instanceof Unreachable ? t('importing.stoppedOffline') : describe.failure(error);

export function useSaving() {
  const [client, navigation] = [useClient(), useNavigation()];
  const [saving, setSaving] = useState<Saving | null>(null);
  const { run, isBusy, failure } = useAttemptWithFailure(reasonFor);

  const carryOn = (from: Saving) =>
    run(async () => {
      let { saved } = from;
      // "The import was undone" would seem to be about this one.
      hideToast();
      setSaving(from);
      const rounds = roundsOf(restOf(from.imports, saved), from.importId, () => client.newId());
      try {
        await saveImport(client, rounds, (count) => {
          saved = from.saved + count;
          setSaving({ ...from, saved });
        });
      } catch (error) {
        // It goes on after the screen is left, and must not then stop unseen.
        const stopped = t('importing.stopped', outOf(saved, weightCount(from.imports)));
        if (!navigation.isFocused()) showToast(stopped);
        throw error;
      }
    });

  return {
    saving,
    isBusy,
    failure,
    start: (imports: PetImport[]) => carryOn({ importId: client.newId(), imports, saved: 0 }),
    carryOn,
    forget: () => setSaving(null),
  };
}
