// Apple's and Google's marks. Google allows its G only in its own colours.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ProviderName } from '@core/api/auth';
import { size } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const APPLE_FRUIT =
  'M12.3 7C13.4 7 14.6 5.9 16.6 5.9C18.4 5.9 20 6.8 21 8.3A5.1 5.1 0 0 0 21.6 17.3' +
  'C20.7 19.8 18.6 23.3 16.4 23.3C14.8 23.3 14.2 22.4 12.4 22.4C10.6 22.4 9.9 23.3 8.4 23.3' +
  'C5.8 23.3 2.6 18 2.6 13.2C2.6 8.6 5.3 5.9 8.3 5.9C10 5.9 11.2 7 12.3 7Z';
const APPLE_LEAF = 'M12.1 5.5A5 5 0 0 1 16.8 0.3A5 5 0 0 1 12.1 5.5Z';

/** Four arcs of one ring, the last of which turns in as the bar. */
const GOOGLE_STROKES = {
  '#EA4335': 'M18.02 5.31A9 9 0 0 0 3.91 8.05',
  '#FBBC05': 'M3.98 7.91A9 9 0 0 0 4.05 16.23',
  '#34A853': 'M3.98 16.09A9 9 0 0 0 17.9 18.79',
  '#4285F4': 'M17.79 18.89A9 9 0 0 0 21 12.2H12',
};

export function ProviderMark({ name }: { name: ProviderName }) {
  const { ink } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size.icon} height={size.icon} viewBox="0 0 24 24">
        {name === 'apple' ? (
          <Path d={APPLE_FRUIT + APPLE_LEAF} fill={ink} />
        ) : (
          Object.entries(GOOGLE_STROKES).map(([colour, d]) => (
            <Path key={colour} d={d} fill="none" stroke={colour} strokeWidth={4.4} />
          ))
        )}
      </Svg>
    </View>
  );
}
