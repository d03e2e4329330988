// Fetches the history that a file needs and writes it, letting the screen draw along the way.
import { collection, type ExportPage, type ExportQuery } from '@core/api/export';
import { dayOf } from '@core/days';
import { EXPORTS, type ExportKind } from '@core/export/kinds';
import { filesIn } from '@core/export/pages';
import type { PetFiles } from '@core/model/ledger';
import { sum } from '@core/numbers';
import { inSlices } from '@/services/inSlices';
import { startDraft, type Draft } from '@/services/shareFile';
import { t } from '@/text/i18n';

export interface Progress {
  stage: 'starting' | 'fetching' | 'writing';
  done: number;
  total: number;
}

interface Job {
  kind: ExportKind;
  /** Those fetched so far. It is added to in place, so that a job that failed can carry on. */
  pages: ExportPage[];
  fetchPage: (query: ExportQuery, signal: AbortSignal) => Promise<ExportPage>;
  onProgress: (progress: Progress) => void;
  signal: AbortSignal;
}

export interface Made {
  draft: Draft;
  records: number;
}

// React Native's signals have no `throwIfAborted`.
function stopIfCancelled(signal: AbortSignal) {
  if (signal.aborted) throw new Error('The export was cancelled');
}

/** Resolves to the last page. */
async function fetchRest({ kind, pages, fetchPage, onProgress, signal }: Job) {
  for (;;) {
    const page = await fetchPage({ only: EXPORTS[kind].only, since: pages.at(-1)?.cursor }, signal);
    stopIfCancelled(signal);
    if (page.reset) pages.length = 0;
    pages.push(page);
    if (!page.more) return page;

    const total = pages[0]?.total ?? 0;
    const done = Math.min(total, sum(pages.map(({ changes }) => changes.length)));
    onProgress({ stage: 'fetching', done, total });
  }
}

/** Null for a spreadsheet that would have no rows. */
export async function makeExport(job: Job): Promise<Made | null> {
  const { kind, pages, onProgress, signal } = job;
  const { type, write } = EXPORTS[kind];
  const { user, household, serverTime } = await fetchRest(job);

  const files: PetFiles = {};
  await inSlices(filesIn(pages), signal, { onStep: (file) => (files[file.pet.id] = file) });
  stopIfCancelled(signal);
  const lists = Object.values(files).flatMap((file) =>
    collection.options.map((name) => file[name]),
  );
  const total = sum(lists.map((list) => list.length));
  if (total === 0 && type === 'csv') return null;

  const day = dayOf(serverTime, household.timeZone);
  const draft = startDraft(t(`exporting.kinds.${kind}.fileName`, { day }), type);
  let done = 0;
  try {
    await inSlices(write({ user, household, files }, serverTime), signal, {
      onStep({ text, records }) {
        draft.append(text);
        done += records;
        onProgress({ stage: 'writing', done, total });
      },
    });
    stopIfCancelled(signal);
  } catch (error) {
    draft.discard();
    throw error;
  }
  return { draft, records: total };
}
