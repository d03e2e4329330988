// One entry on the time rail: when, what, who and how much. Tap edits it and a swipe deletes it.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf } from '@core/days';
import type { Entry } from '@core/model/entry';
import { mayChangeEntry } from '@core/rules/access';
import { useLedger, useTimeZone, useUnits } from '@/hooks/useClient';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useNames } from '@/hooks/useNames';
import { useReadOnlyReason } from '@/hooks/useTier';
import { laterPart } from '@/later/laterPart';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Figures';
import { Row } from '../ui/Layout';
import { WordsAndFigure } from '../ui/Rows';
import { Tappable } from '../ui/Tappable';

const SwipeRow = laterPart(
  (parts) => parts.SwipeRow,
  ({ onPress, children }) => <Tappable onPress={onPress}>{children}</Tappable>,
);

interface Props {
  entry: Entry;
  showsDay?: boolean;
  /** For a rail that several pets share. */
  petName?: string;
}

export const EntryRow = memo(function EntryRow({ entry, showsDay, petName }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [units, timeZone, nameOf] = [useUnits(), useTimeZone(), useNames()];
  const mayChange = useLedger((ledger) => mayChangeEntry(ledger, entry));
  const readOnly = useReadOnlyReason(entry.petId);
  const { edit, remove } = useEntryActions();
  const what = describe.entryTitle(entry);
  const portion = entry.kind !== 'weight' && describe.helping(entry);

  const row = (
    <Row gap="md" testID="entry" style={styles.row}>
      <AppText kind="figureSmall" maxFontSizeMultiplier={1.3} style={styles.time}>
        {format.time(entry.at, timeZone)}
      </AppText>
      <View style={styles.stop}>
        <View style={styles.rail} />
        <Dot tone={dataTones[entry.kind]} />
      </View>
      <Row fills style={styles.words}>
        <WordsAndFigure figure={describe.entryFigure(entry, units)}>
          <AppText kind="rowTitle" numberOfLines={2}>
            {showsDay ? format.date(dayOf(entry.at, timeZone)) : (petName ?? what)}
          </AppText>
          <AppText kind="caption" numberOfLines={3}>
            {describe.joined(petName && what, portion, nameOf(entry.userId), entry.note)}
          </AppText>
        </WordsAndFigure>
      </Row>
    </Row>
  );
  if (!mayChange || readOnly) return row;
  return (
    <SwipeRow
      onPress={() => edit(entry)}
      action={{ label: t('common.delete'), onPress: () => remove(entry) }}
    >
      {row}
    </SwipeRow>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { minHeight: 56 },
  time: { minWidth: 54, flexShrink: 0 },
  stop: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  rail: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.hairline },
  words: { paddingVertical: space.sm },
}));
