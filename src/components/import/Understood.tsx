// How the file was read, a row for each decision. One that could go another way opens to be changed.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision } from '@core/import/review/decisions';
import { useLedger } from '@/hooks/useClient';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { optionsOf, questionOf, topicOf } from './decisionWording';
import { Options, type OnAnswer } from './Options';
import type { Draft } from './useDraft';

/** On a narrow phone, more than this side by side breaks a name in the middle. */
const LINE_CHARACTERS = 32;

export function Understood({ draft, onAnswer }: { draft: Draft; onAnswer: OnAnswer }) {
  const { t } = useTranslation();
  const ledger = useLedger((whole) => whole);
  const [open, setOpen] = useState<Decision | null>(null);
  const { name, table, review } = draft;

  return (
    <Section label={t('importing.understood')}>
      <RowGroup>
        {review.decisions.map((decision) => {
          const options = optionsOf(decision, table, ledger);
          const title = topicOf(decision);
          const chosen = options.find(({ value }) => value === decision.value)?.title ?? '';
          const fitsBeside = title.length + chosen.length <= LINE_CHARACTERS;
          return (
            <ListRow
              key={decision.key}
              title={title}
              {...(fitsBeside ? { value: chosen } : { detail: chosen })}
              onPress={options.length > 1 && (() => setOpen(decision))}
            />
          );
        })}
      </RowGroup>
      <AppText kind="caption">{name}</AppText>
      {open && (
        <Sheet title={questionOf(open)} onClose={() => setOpen(null)}>
          <Options
            decision={open}
            table={table}
            onAnswer={(answers) => {
              setOpen(null);
              onAnswer(answers);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
