// Over budget: by how much, and who logged what.
import { useTranslation } from 'react-i18next';
import { feedsByPerson, type DayTotals } from '@core/feeding/dayTotals';
import { useNames } from '@/hooks/useNames';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { WordsAndFigure } from '../ui/Rows';

export function OverBudget({ totals }: { totals: DayTotals }) {
  const { t } = useTranslation();
  const nameOf = useNames();
  if (totals.leftKcal === null || totals.leftKcal >= 0) return null;
  return (
    <Notice isAlert title={t('today.overBudget', { kcal: format.kcal(-totals.leftKcal) })}>
      {feedsByPerson(totals.feeds).map(({ userId, feeds, kcal }) => (
        <Row key={userId ?? ''}>
          <WordsAndFigure figure={format.kcal(kcal)}>
            <AppText>
              {t('today.gave', {
                who: nameOf(userId),
                what: [...new Set(feeds.map(describe.entryTitle))].join(', '),
              })}
            </AppText>
          </WordsAndFigure>
        </Row>
      ))}
    </Notice>
  );
}
