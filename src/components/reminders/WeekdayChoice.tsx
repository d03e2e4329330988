// One day of the week, from a strip that starts where this device's week does.
import { View } from 'react-native';
import { addDays, weekAround } from '@core/days';
import { useToday } from '@/hooks/useClock';
import { locale } from '@/services/locale';
import * as format from '@/text/format';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import type { ChoiceProps } from '../ui/Choices';
import { Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';

const WEEKDAYS = Array.from(
  { length: 7 },
  (_, index) => ((locale.firstWeekday + index - 1) % 7) + 1,
);

/** The value is 1 for Monday up to 7 for Sunday. */
export function WeekdayChoice({
  label,
  value,
  onChange,
}: Omit<ChoiceProps<number>, 'options' | 'labelOf'>) {
  const styles = useStyles();
  const lastOfWeek = addDays(useToday(), 6);
  return (
    <Row role="radiogroup" aria-label={label} style={styles.week}>
      {WEEKDAYS.map((weekday) => {
        const [coming = lastOfWeek] = weekAround(lastOfWeek, weekday);
        const isChosen = weekday === value;
        return (
          <Tappable
            key={weekday}
            role="radio"
            aria-label={format.longDate(coming)}
            aria-checked={isChosen}
            onPress={() => onChange(weekday)}
            style={styles.day}
          >
            <View style={[styles.initial, isChosen && styles.chosen]}>
              <AppText kind="rowTitle" tone={isChosen ? 'page' : 'inkQuiet'} centred>
                {format.weekdayInitial(coming)}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  // Edge to edge, which on a small phone is what makes each day wide enough for a thumb.
  week: { gap: 0 },
  day: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: space.sm },
  initial: { minWidth: 36, paddingVertical: space.sm, borderRadius: corner.medium },
  chosen: { backgroundColor: palette.ink },
}));
