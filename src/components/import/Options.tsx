// The answers that one decision can have, each with what it would make of the file.
import { useTranslation } from 'react-i18next';
import type { Answers, Decision } from '@core/import/review/decisions';
import type { Table } from '@core/import/table/readTable';
import { useLedger } from '@/hooks/useClient';
import { AppText } from '../ui/AppText';
import { ChoiceCard, ChoiceChips } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { optionsOf, questionOf } from './decisionWording';

export type OnAnswer = (answers: Answers) => unknown;

interface Props {
  decision: Decision;
  table: Table;
  onAnswer: OnAnswer;
}

const EXPLAINED = ['dateOrder', 'rowOrder', 'year', 'unit', 'farOff'] as const;

export function Options({ decision, table, onAnswer }: Props) {
  const { t } = useTranslation();
  const options = optionsOf(
    decision,
    table,
    useLedger((ledger) => ledger),
  );
  const explained = EXPLAINED.find((topic) => topic === decision.topic);
  const choose = (value: string | number) => onAnswer({ [decision.key]: value });
  return (
    <Column gap="lg">
      {explained && <AppText>{t(`importing.why.${explained}`)}</AppText>}
      {decision.topic === 'year' ? (
        <ChoiceChips
          label={questionOf(decision)}
          options={decision.options}
          labelOf={String}
          value={decision.value}
          onChange={choose}
        />
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={questionOf(decision)}>
          {options.map(({ value, title, detail }) => (
            <ChoiceCard
              key={value}
              isChosen={value === decision.value}
              onPress={() => choose(value)}
            >
              <AppText kind="rowTitle">{title}</AppText>
              {detail ? <AppText>{detail}</AppText> : null}
            </ChoiceCard>
          ))}
        </Column>
      )}
    </Column>
  );
}
