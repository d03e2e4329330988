// Moving between days: a step at a time, or straight to one in the week.
import { useTranslation } from 'react-i18next';
import { addDays, weekAround } from '@core/days';
import type { ShownDay } from '@/hooks/useShownDay';
import { locale } from '@/services/locale';
import * as format from '@/text/format';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { ActionButton, IconButton } from '../ui/Buttons';
import { Column, Row } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';

export function DayArrows({ day, today, show }: ShownDay) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="back" label={t('days.previous')} onPress={() => show(addDays(day, -1))} />
      <IconButton
        icon="forward"
        label={t('days.next')}
        disabled={day >= today}
        onPress={() => show(addDays(day, 1))}
      />
    </>
  );
}

export function WeekDays({ day, today, show }: ShownDay) {
  const { t } = useTranslation();
  const styles = useStyles();
  const week = weekAround(day, locale.firstWeekday);
  return (
    <Column gap="sm" style={styles.strip}>
      <Row role="radiogroup" aria-label={t('days.week')} style={styles.week}>
        {week.map((each) => (
          <Tappable
            key={each}
            role="radio"
            aria-label={format.longDate(each)}
            aria-checked={each === day}
            disabled={each > today}
            onPress={() => show(each)}
            style={[styles.day, each === today && styles.today, each === day && styles.shown]}
          >
            <AppText kind="tag" tone={each === day ? 'page' : 'inkQuiet'} style={styles.initial}>
              {format.weekdayInitial(each)}
            </AppText>
            <AppText kind="figure" tone={each === day ? 'page' : 'ink'}>
              {format.number(Number(each.slice(8)))}
            </AppText>
          </Tappable>
        ))}
      </Row>
      {!week.includes(today) && (
        <ActionButton look="quiet" label={t('days.backToToday')} onPress={() => show(today)} />
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { marginVertical: -space.sm },
  week: { gap: 0 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  initial: { letterSpacing: 0 },
  today: { borderColor: palette.outline },
  shown: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
