// One export at a time: its progress, how it ended, and calling it off.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@core/api/errors';
import type { ExportPage } from '@core/api/export';
import type { ExportKind } from '@core/export/kinds';
import { useAttempt } from '@/hooks/useAttempt';
import { Unreachable } from '@/data/backend';
import { useServices } from '@/services/services';
import * as describe from '@/text/describe';
import { showToast } from '../ui/Toast';
import { makeExport, type Made, type Progress } from './makeExport';

type ExportState =
  | { status: 'idle' | 'empty' }
  | { status: 'working'; progress: Progress }
  | { status: 'ready'; made: Made }
  | { status: 'failed'; reason: string; pages: ExportPage[] };

export type Exporter = ReturnType<typeof useExport>;

export function useExport(firstKind: ExportKind) {
  const { t } = useTranslation();
  const { client, reportError } = useServices();
  const [kind, setKind] = useState(firstKind);
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const [attempt] = useAttempt((error) => {
    reportError?.(error);
    showToast(t('exporting.notHandedOver'));
  });
  const handOver = ({ draft }: Made) => attempt(() => draft.handOver());

  function reasonFor(error: unknown) {
    if (error instanceof Refusal || error instanceof Unreachable) return describe.failure(error);
    reportError?.(error);
    return t('exporting.notWritten');
  }

  async function start() {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (next: ExportState) => signal.aborted || setState(next);
    const onProgress = (progress: Progress) => show({ status: 'working', progress });
    const pages = state.status === 'failed' ? [...state.pages] : [];

    onProgress({ stage: 'starting', done: 0, total: 0 });
    try {
      // The file is made from the server's records, so this device's own must get there first.
      await client.syncNow();
      const made = await makeExport({
        kind,
        pages,
        fetchPage: client.fetchExportPage,
        onProgress,
        signal,
      });
      show(made ? { status: 'ready', made } : { status: 'empty' });
      if (made) void handOver(made);
    } catch (error) {
      if (!signal.aborted) show({ status: 'failed', reason: reasonFor(error), pages });
    } finally {
      if (!signal.aborted) running.current = null;
    }
  }

  function cancel() {
    running.current?.abort();
    running.current = null;
    setState({ status: 'idle' });
  }

  function choose(next: ExportKind) {
    if (running.current) return;
    setKind(next);
    setState({ status: 'idle' });
  }

  return { kind, state, choose, start, cancel, handOver };
}
