// A planned meal that nobody logged in its hours. One tap logs it at its usual time.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { instantAt } from '@core/days';
import { USUAL_TIMES, type PlannedMeal } from '@core/feeding/meals';
import type { Day } from '@core/model/fields';
import type { Pet } from '@core/model/pet';
import { useTimeZone } from '@/hooks/useClient';
import { useFeeding } from '@/hooks/useFeeding';
import { textLength } from '@/theme/textSize';
import { space } from '@/theme/tokens';
import { TapShield } from '../shell/TapShield';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Row } from '../ui/Layout';

export function UnloggedMeal({ pet, day, meal }: { pet: Pet; day: Day; meal: PlannedMeal }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { entriesFor, log } = useFeeding();
  const what = t(`plan.meal.${meal.name}`);

  function logAsPlanned() {
    const at = instantAt(day, USUAL_TIMES[meal.name], timeZone);
    return log(
      entriesFor(meal.helpings, meal.number, at),
      t('today.fed', { what, name: pet.name }),
    );
  }

  return (
    <TapShield key={meal.number}>
      <Row spread wraps style={styles.row}>
        <AppText style={styles.words}>{t('today.unlogged', { what })}</AppText>
        <ActionButton look="quiet" label={t('today.wasGiven')} onPress={logAsPlanned} />
      </Row>
    </TapShield>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -space.sm, marginRight: -space.md },
  words: { flexGrow: 1, flexBasis: textLength(80) },
});
