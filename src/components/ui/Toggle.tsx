// An on and off switch in ink. A tick says that it is on, as well as its side and its fill.
import { View } from 'react-native';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function Toggle({ label, isOn, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" points={space.lg} />}
        </View>
      </View>
    </Tappable>
  );
}

const THUMB = 20;

const useStyles = themedStyles((palette) => ({
  target: {
    justifyContent: 'center',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corner.medium,
  },
  track: {
    width: 2 * (THUMB + space.xs),
    alignItems: 'flex-start',
    padding: space.xs - 1,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.ink, backgroundColor: palette.ink },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    backgroundColor: palette.inkQuiet,
  },
  thumbOn: { backgroundColor: palette.page },
}));
