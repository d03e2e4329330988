import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@core/days';
import { ScoreScale } from '@/components/assessment/ScoreScale';
import { BodyDrawing } from '@/components/drawings/BodyDrawing';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { ActionButton } from '@/components/ui/Buttons';
import { Section } from '@/components/ui/Layout';
import { Empty } from '@/components/ui/Placeholder';
import { ListRow, RowGroup } from '@/components/ui/Rows';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';

export const ScoresScreen = withPet(function Scores({ file: { pet, assessments } }) {
  const { t } = useTranslation();
  const units = useUnits();
  const timeZone = useTimeZone();
  const latest = assessments.at(-1);
  return (
    <Page
      title={t('assessment.title')}
      back={links.pet(pet.id)}
      footer={
        useMayManage(pet.id) && (
          <ActionButton
            label={t('assessment.start')}
            onPress={() => router.push(links.assess(pet.id))}
          />
        )
      }
    >
      {latest ? (
        <>
          <ScoreScale score={latest.score} />
          <Section label={t('assessment.history')}>
            <RowGroup>
              {[...assessments].reverse().map(({ id, score, steps, weightKg, createdAt }) => (
                <ListRow
                  key={id}
                  title={describe.score(score)}
                  detail={describe.joined(
                    format.date(dayOf(createdAt, timeZone)),
                    !steps && t('assessment.byVet'),
                  )}
                  value={format.weight(weightKg, units)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      ) : (
        <Empty
          picture={<BodyDrawing species={pet.species} view="tuck" answer={2} width={200} />}
          title={t('assessment.none')}
          text={t('assessment.noneText', pet)}
        />
      )}
    </Page>
  );
});
