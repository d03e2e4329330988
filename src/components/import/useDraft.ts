// A file from the moment it is chosen until it is saved: its table, the answers, and their result.
import { useEffect, useRef, useState } from 'react';
import { MAX_FILE_BYTES, type FileFault } from '@core/import/limits';
import type { Answers } from '@core/import/review/decisions';
import type { Pets } from '@core/import/review/pets';
import { reviewTable, type Review } from '@core/import/review/review';
import { readTable, type Table } from '@core/import/table/readTable';
import { between, type Work } from '@core/import/work';
import type { Reading } from '@core/input/number';
import { useClient, useTimeZone } from '@/hooks/useClient';
import { inSlices } from '@/services/inSlices';
import { pickText, type PickFault } from '@/services/pickText';

export interface Draft {
  name: string;
  table: Table;
  answers: Answers;
  review: Review;
}

export type Fault = FileFault | PickFault;
type Outcome = Reading<Draft, Fault>;

export function useDraft(pets: Pets) {
  const [client, timeZone] = [useClient(), useTimeZone()];
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function show(next: Outcome | null) {
    running.current?.abort();
    setProgress(null);
    setOutcome(next);
  }

  async function run(work: Work<Outcome>) {
    running.current?.abort();
    running.current = new AbortController();
    let furthest = 0;
    const next = await inSlices(work, running.current.signal, {
      onStep: (share) => (furthest = Math.max(furthest, share)),
      onRest: () => setProgress(furthest),
    });
    if (next) show(next);
  }

  function* reviewing(draft: Omit<Draft, 'review'>): Work<Outcome> {
    const setting = { pets, timeZone, now: client.now() };
    return { value: { ...draft, review: yield* reviewTable(draft.table, setting, draft.answers) } };
  }

  function* reading(name: string, text: string): Work<Outcome> {
    const names = [...pets.open, ...pets.closed].map(({ pet }) => pet.name);
    const table = yield* between(0, 0.2, readTable(text, names));
    if (table.fault) return table;
    return yield* between(0.2, 1, reviewing({ name, table: table.value, answers: {} }));
  }

  const draft = outcome && !outcome.fault ? outcome.value : null;
  return {
    draft,
    fault: outcome?.fault,
    /** Null unless it is taking long enough to show. */
    progress,
    read: (name: string, text: string) => run(reading(name, text)),
    pick: async () => {
      const picked = await pickText(MAX_FILE_BYTES);
      if (picked?.fault) show(picked);
      else if (picked) await run(reading(picked.value.name, picked.value.text));
    },
    answer: (more: Answers) =>
      draft && run(reviewing({ ...draft, answers: { ...draft.answers, ...more } })),
    drop: () => show(null),
  };
}
