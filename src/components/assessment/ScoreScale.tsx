// A score on the nine-step scale with its three bands.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bandOf } from '@core/coaching/bodyCondition';
import * as format from '@/text/format';
import { corner, dataTones, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Hero } from '../ui/Figures';
import { Column, Row } from '../ui/Layout';

export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export function ScoreScale({ score }: { score: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column gap="lg">
      <Row spread wraps align="baseline">
        <Hero figure={format.number(score)} unit={t('assessment.outOf')} />
        <AppText kind="heading" tone={dataTones[bandOf(score)]}>
          {t(`assessment.band.${bandOf(score)}`)}
        </AppText>
      </Row>
      <Row aria-hidden align="flex-start">
        {(['under', 'ideal', 'over'] as const).map((band) => {
          const scores = SCORES.filter((step) => bandOf(step) === band);
          const color = palette[dataTones[band]];
          return (
            <Column key={band} gap="sm" style={{ flex: scores.length }}>
              <Row gap="xs">
                {scores.map((step) => (
                  <View
                    key={step}
                    style={[
                      styles.step,
                      { borderColor: color },
                      step === score && { backgroundColor: color },
                    ]}
                  >
                    <AppText kind="figure" tone={step === score ? 'page' : dataTones[band]} centred>
                      {format.number(step)}
                    </AppText>
                  </View>
                ))}
              </Row>
              <AppText kind="tag" centred maxFontSizeMultiplier={1.3}>
                {t(`assessment.shortBand.${band}`)}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingVertical: space.sm, borderWidth: 1, borderRadius: corner.small },
});
