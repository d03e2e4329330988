// The free tier's watermark: a tab at the top, and a stamp across the curve that no crop can take
// without the figures on one side of it.
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner } from '@/theme/tokens';
import { Mark } from '../drawings/Mark';
import { CardText } from './CardText';
import { CARD, CardScale, scaledStyles } from './measures';

const STAMP_SIZE = 50;

export function Watermark() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="watermark" style={StyleSheet.absoluteFill}>
      <View aria-hidden style={styles.stamp}>
        <Mark size={STAMP_SIZE * use(CardScale)} />
        <CardText kind="brand" size={STAMP_SIZE}>
          {t('common.appName')}
        </CardText>
      </View>
      <View style={styles.tab}>
        <CardText kind="rowTitle" size={11} tone="page">
          {t('card.watermark')}
        </CardText>
      </View>
    </View>
  );
}

const useStyles = scaledStyles((unit, palette) => ({
  stamp: {
    position: 'absolute',
    top: (CARD.ledge + 40) * unit,
    width: CARD.width * unit,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12 * unit,
    opacity: 0.2,
    transform: [{ rotate: '-12deg' }],
  },
  tab: {
    position: 'absolute',
    top: (CARD.edge - 5) * unit,
    right: 0,
    paddingVertical: 4 * unit,
    paddingHorizontal: 12 * unit,
    borderTopLeftRadius: corner.small * unit,
    borderBottomLeftRadius: corner.small * unit,
    backgroundColor: palette.ink,
  },
}));
