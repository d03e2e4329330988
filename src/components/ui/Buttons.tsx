// Buttons are ink, never a hue. Each must have a label, shown or spoken.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { corner, size, space, type Tone } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

const TONES = {
  solid: 'page',
  outline: 'ink',
  quiet: 'inkSoft',
  destructive: 'alert',
} satisfies Record<string, Tone>;

interface Props extends Action {
  look?: keyof typeof TONES;
  icon?: IconName | ReactElement;
  /** An amount after the label, kept out of capitals so that its unit reads right. */
  figure?: string;
  /** A small second line. */
  note?: string;
  isBusy?: boolean;
}

export function ActionButton(props: Props) {
  const { label, look = 'solid', icon, figure, note, isBusy, ...rest } = props;
  const styles = useStyles();
  const tone = TONES[look];
  const color = usePalette()[tone];
  return (
    <Tappable
      aria-label={[label, figure, note].filter(Boolean).join(' · ')}
      aria-busy={isBusy}
      style={[styles.button, styles[look]]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator size={size.icon} color={color} />
      ) : typeof icon === 'string' ? (
        <Icon name={icon} tone={tone} />
      ) : (
        icon
      )}
      <View style={styles.words}>
        <AppText kind="button" tone={tone} centred>
          {label}
        </AppText>
        {figure ? <AppText kind="rowTitle" tone={tone} centred>{`·  ${figure}`}</AppText> : null}
        {note ? (
          <AppText kind="caption" tone={tone} centred numberOfLines={1} style={styles.note}>
            {note}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}

export function IconButton({ label, icon, ...rest }: Action & { icon: IconName }) {
  return (
    <Tappable aria-label={label} style={useStyles().round} {...rest}>
      <Icon name={icon} points={space.xl} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.medium,
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  note: { width: '100%' },
  solid: { backgroundColor: palette.ink },
  outline: { borderWidth: 1, borderColor: palette.outline },
  quiet: { minHeight: size.touch },
  destructive: { borderWidth: 1, borderColor: palette.outline },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
}));
