// The card as wide as the screen allows.
import { useWindowDimensions, View } from 'react-native';
import { corner, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { CARD } from './measures';
import { ProgressCard, type CardProps } from './ProgressCard';

const BORDER = 1;

export function CardPreview(card: CardProps) {
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * (space.xl + BORDER);
  return (
    <View testID="card" style={useStyles().frame}>
      <ProgressCard size={{ width, height: (width * CARD.height) / CARD.width }} {...card} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: corner.large,
    borderWidth: BORDER,
    borderColor: palette.outline,
  },
}));
