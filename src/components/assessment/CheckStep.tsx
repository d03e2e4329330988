// One step of the body check: what to do, and three pictures to choose from.
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Pet, StepAnswer } from '@core/model/pet';
import { size, space } from '@/theme/tokens';
import { BodyDrawing, type BodyView } from '../drawings/BodyDrawing';
import { AppText } from '../ui/AppText';
import { ChoiceCard } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';

export const VIEWS: BodyView[] = ['ribs', 'waist', 'tuck'];

const SHAPES = { 1: 'thin', 2: 'ideal', 3: 'heavy' } as const;

interface Props {
  pet: Pet;
  view: BodyView;
  answer: StepAnswer | undefined;
  onAnswer: (answer: StepAnswer) => void;
}

export function CheckStep({ pet, view, answer, onAnswer }: Props) {
  const { t } = useTranslation();
  const pictureWidth = Math.min(useWindowDimensions().width, size.column) * 0.4;
  const instruction = t(`assessment.${view}.instruction`);
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText kind="label">
          {t('assessment.step', { step: VIEWS.indexOf(view) + 1, of: VIEWS.length })}
        </AppText>
        <AppText kind="heading" role="heading" aria-level={2}>
          {instruction}
        </AppText>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label={instruction}>
        {([1, 2, 3] as const).map((option) => (
          <ChoiceCard
            key={option}
            isChosen={option === answer}
            onPress={() => onAnswer(option)}
            style={styles.card}
          >
            <Row gap="md">
              <BodyDrawing species={pet.species} view={view} answer={option} width={pictureWidth} />
              <Column fills gap="xs">
                <AppText kind="rowTitle">{t(`assessment.${view}.${SHAPES[option]}.title`)}</AppText>
                <AppText kind="caption" tone="inkSoft">
                  {t(`assessment.${view}.${SHAPES[option]}.text`)}
                </AppText>
              </Column>
            </Row>
          </ChoiceCard>
        ))}
      </Column>
      <AppText>{t(`assessment.${view}.tip.${pet.species}`, pet)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
