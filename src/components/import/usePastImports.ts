// The household's imports, and undoing one.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { pastImports, toUndo } from '@core/import/pastImports';
import { inOrderAdded } from '@core/model/ledger';
import { useSubmit } from '@/hooks/useSubmit';
import { useLedger } from '@/hooks/useClient';
import { showToast } from '../ui/Toast';

export function usePastImports() {
  const { t } = useTranslation();
  const submit = useSubmit();
  const files = useLedger((ledger) => inOrderAdded(ledger.files));

  async function undo(which: Parameters<typeof toUndo>[0]) {
    const isUndone = await submit(...toUndo(which));
    if (isUndone) showToast(t('importing.undone'));
    return isUndone;
  }

  return { past: useMemo(() => pastImports(files), [files]), undo };
}
