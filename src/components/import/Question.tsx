// One thing that the file cannot tell, with its first rows to help.
import { useTranslation } from 'react-i18next';
import type { Decision } from '@core/import/review/decisions';
import { Page } from '../shell/Page';
import { TapShield } from '../shell/TapShield';
import { AppText } from '../ui/AppText';
import { Column, Panel, Section } from '../ui/Layout';
import { questionOf } from './decisionWording';
import { Options, type OnAnswer } from './Options';
import type { Draft } from './useDraft';
import { rowText } from './wording';

interface Props {
  question: Decision;
  draft: Draft;
  onAnswer: OnAnswer;
  onBack: () => void;
}

const SHOWN_ROWS = 4;

export function Question({ question, draft: { table }, onAnswer, onBack }: Props) {
  const { t } = useTranslation();
  const headings = rowText({ cells: table.columns.map(({ heading }) => heading) });
  return (
    <Page title={t('importing.title')} back={onBack}>
      <Column gap="md">
        <AppText kind="heading" role="heading" aria-level={2}>
          {questionOf(question)}
        </AppText>
        <TapShield>
          <Options decision={question} table={table} onAnswer={onAnswer} />
        </TapShield>
      </Column>
      <Section label={t('importing.begins')}>
        <Panel gap="xs">
          {headings ? (
            <AppText kind="proseStrong" numberOfLines={1}>
              {headings}
            </AppText>
          ) : null}
          {table.rows.slice(0, SHOWN_ROWS).map((row) => (
            <AppText key={row.line} numberOfLines={1}>
              {rowText(row)}
            </AppText>
          ))}
        </Panel>
      </Section>
    </Page>
  );
}
