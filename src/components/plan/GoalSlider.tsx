// Moves the goal within what is safe: by a drag, a step at a time, or with the arrow keys.
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { GOAL_STEP_KG } from '@core/coaching/goal';
import { useUnits } from '@/hooks/useClient';
import type { GoalDraft } from '@/hooks/useGoalDraft';
import { keysToSlide } from '@/services/keys';
import * as format from '@/text/format';
import { size } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from '../ui/Buttons';
import { Row } from '../ui/Layout';

export function GoalSlider({ goalKg, draft }: { goalKg: number; draft: GoalDraft }) {
  const { t } = useTranslation();
  const [palette, units] = [usePalette(), useUnits()];
  const { min, max } = draft.limitsKg;
  if (min === max) return null;
  const [least, most] = [Math.min(min, goalKg), Math.max(max, goalKg)];
  // Android's slider also reports a value that was set for it, which is no wish of the owner's.
  const moveTo = (kg: number) =>
    Math.abs(kg - goalKg) > GOAL_STEP_KG / 2 && draft.change({ goalKg: kg });
  const mayMove = (steps: number) => (steps < 0 ? goalKg > min : goalKg < max);
  const moveBy = (steps: number) => mayMove(steps) && moveTo(goalKg + steps * GOAL_STEP_KG);
  // A phone's own slider tells its range, and React Native would take only whole numbers for it.
  const range = { 'aria-valuemin': least, 'aria-valuemax': most, 'aria-valuenow': goalKg };
  return (
    <Row gap="xs">
      <IconButton
        icon="subtract"
        label={t('plan.lowerGoal')}
        disabled={!mayMove(-1)}
        onPress={() => moveBy(-1)}
      />
      <Slider
        accessibilityLabel={t('plan.goalWeight')}
        aria-valuetext={format.roughWeight(goalKg, units)}
        {...(Platform.OS === 'web' && range)}
        {...keysToSlide(moveBy)}
        value={goalKg}
        minimumValue={least}
        maximumValue={most}
        step={GOAL_STEP_KG}
        onValueChange={moveTo}
        minimumTrackTintColor={palette.outline}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.ink}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label={t('plan.raiseGoal')}
        disabled={!mayMove(1)}
        onPress={() => moveBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: size.touch } });
