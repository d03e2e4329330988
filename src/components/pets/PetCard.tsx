// A pet at a glance: its weight, its score and today's food.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { bandOf } from '@core/coaching/bodyCondition';
import { dayTotals } from '@core/feeding/dayTotals';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { AlertTag } from '../alerts/PetAlerts';
import { PetPortrait } from '../drawings/PetPortrait';
import type { PetProps } from '../shell/withPet';
import { PendingTag } from '../sync/PendingTag';
import { BudgetBar, EatenFigure } from '../today/BudgetBar';
import { AppText } from '../ui/AppText';
import { Stat } from '../ui/Figures';
import { Icon } from '../ui/Icon';
import { Column, Row, usePanelStyles } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { PetName } from './PetName';

export const PetCard = memo(function PetCard({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const totals = dayTotals(file, today, useTimeZone());
  const { pet, weights, assessments } = file;
  const [latest, before] = [weights.at(-1), weights.at(-2)];
  const score = assessments.at(-1)?.score;

  return (
    <Tappable onPress={() => router.push(links.pet(pet.id))} style={usePanelStyles().panel}>
      <Column gap="lg">
        <Row gap="md">
          <PetPortrait species={pet.species} size={52} />
          <Column fills>
            <PetName name={pet.name} />
            <AppText kind="caption">
              {describe.joined(
                t(`petForm.${pet.species}`),
                describe.breedName(pet),
                describe.age(pet, today),
              )}
            </AppText>
          </Column>
          <Icon name="forward" tone="inkQuiet" />
        </Row>
        <AlertTag file={file} />
        <Row align="flex-start">
          <Stat
            label={t('log.kind.weight')}
            figure={latest ? format.weight(latest.kg, units) : format.number(null)}
            note={latest && before && format.weightChange(before.kg, latest.kg, units)}
          />
          <Stat
            label={t('pets.condition')}
            figure={score ? t('assessment.score', { score }) : format.number(null)}
            note={score ? t(`assessment.band.${bandOf(score)}`) : t('assessment.none')}
            noteTone={score ? dataTones[bandOf(score)] : undefined}
          />
        </Row>
        <Column gap="sm">
          <Row spread wraps>
            <AppText kind="tag">{t('days.today')}</AppText>
            <EatenFigure totals={totals} />
          </Row>
          <BudgetBar totals={totals} />
          <PendingTag petId={pet.id} />
        </Column>
      </Column>
    </Tappable>
  );
});
