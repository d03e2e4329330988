// Prints what a screen describes: as a PDF to share on a phone, and through a browser's dialog.
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import type { Printout } from '@/print/printout';
import { answerPrintCommand, print, printsBy } from '@/services/print';
import { useServices } from '@/services/services';
import { ActionButton } from '../ui/Buttons';
import { showToast } from '../ui/Toast';

interface Props {
  /** Null while there is nothing to print. */
  write: (() => Printout) | null;
  isWaiting?: boolean;
}

export function PrintButton({ write, isWaiting = false }: Props) {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [attempt, isBusy] = useAttempt((error) => {
    reportError?.(error);
    showToast(t('printing.failed'));
  });

  const latest = useRef(write);
  useEffect(() => {
    latest.current = write;
  });
  useFocusEffect(useCallback(() => answerPrintCommand(() => latest.current?.() ?? null), []));

  return (
    <ActionButton
      icon={printsBy}
      label={t(`printing.${printsBy}`)}
      disabled={!write}
      isBusy={isBusy || isWaiting}
      onPress={() => write && attempt(async () => print(write()))}
    />
  );
}
