// A pet at a glance: its weight, its score and today's food.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { bandOf } from '@core/coaching/bodyCondition';
import { dayTotals } from '@core/feeding/dayTotals';
import { differsBy } from '@core/weights/checks';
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

/** About half a point of the score. */
const OUTDATED_BY = 0.05;

function Condition({ file: { assessments, weights } }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const label = t('pets.condition');
  const check = assessments.at(-1);
  if (!check)
    return <Stat label={label} figure={format.number(null)} note={t('assessment.none')} />;

  const { score, weightKg } = check;
  const isOutdated = differsBy(weights.at(-1)?.kg ?? weightKg, weightKg) >= OUTDATED_BY;
  const note = isOutdated
    ? { note: t('pets.scoredAt', { weight: format.weight(weightKg, units) }) }
    : { note: t(`assessment.band.${bandOf(score)}`), noteTone: dataTones[bandOf(score)] };
  return <Stat label={label} figure={t('assessment.score', { score })} {...note} />;
}

export const PetCard = memo(function PetCard({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const totals = dayTotals(file, today, useTimeZone());
  const { pet, weights } = file;
  const [latest, before] = [weights.at(-1), weights.at(-2)];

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
          <Condition file={file} />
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
