// Ways to show a number: the screen's hero, a labelled figure, a bar, and a key to its colours.
import { View } from 'react-native';
import { sum } from '@core/numbers';
import { UNKNOWN } from '@/text/format';
import { corner, space, type Tone } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Column } from './Layout';

export function Hero({ figure, unit }: { figure: string; unit: string }) {
  return (
    <AppText kind="hero" tone={figure === UNKNOWN ? 'inkQuiet' : undefined} testID="hero">
      {figure}
      <AppText kind="heading" tone="inkQuiet">{`  ${unit}`}</AppText>
    </AppText>
  );
}

interface StatProps {
  label: string;
  figure: string;
  note?: string | null;
  noteTone?: Tone;
}

export function Stat({ label, figure, note, noteTone }: StatProps) {
  return (
    <Column fills>
      <AppText kind="tag">{label}</AppText>
      <AppText kind="figureLarge">{figure}</AppText>
      {note ? (
        <AppText kind="caption" tone={noteTone}>
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}

/** Parts that pass `whole` are scaled down to fit. The text beside a bar says what it shows. */
export function Bar({ parts, whole }: { parts: { tone: Tone; amount: number }[]; whole: number }) {
  const palette = usePalette();
  const styles = useStyles();
  const full = Math.max(whole, sum(parts.map(({ amount }) => amount)));
  return (
    <View aria-hidden style={styles.track}>
      {parts
        .filter(({ amount }) => amount > 0)
        .map(({ tone, amount }) => (
          <View
            key={tone}
            style={{ width: `${(amount / full) * 100}%`, backgroundColor: palette[tone] }}
          />
        ))}
    </View>
  );
}

/** Props that have a screen reader speak a view as one progress bar. */
export const spokenAsProgress = (label: string, share: number) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(share * 100),
  }) as const;

export function Dot({ tone }: { tone: Tone }) {
  return <View style={[useStyles().dot, { backgroundColor: usePalette()[tone] }]} />;
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: corner.small,
    backgroundColor: palette.hairline,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.round },
}));
