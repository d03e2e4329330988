// Three ways to pick one of a few: chips, a segmented switch, and cards with a picture.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, usePanelStyles } from './Layout';
import { Tappable } from './Tappable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null;
  onChange: (option: Value) => unknown;
}

type Option = string | number | boolean;

interface ChipProps extends Pick<RadioProps, 'isChosen' | 'onPress'> {
  label: string;
  role: 'radio' | 'checkbox';
}

export function Chip({ label, isChosen, ...rest }: ChipProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-checked={isChosen}
      style={[styles.chip, isChosen && styles.chosenChip]}
      {...rest}
    >
      <AppText kind="proseStrong" tone={isChosen ? 'page' : 'inkSoft'} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ChoiceChips<Value extends Option>(props: ChoiceProps<Value>) {
  return (
    <Row wraps role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={props.labelOf(option)}
          isChosen={option === props.value}
          onPress={() => props.onChange(option)}
        />
      ))}
    </Row>
  );
}

export function SegmentedSwitch<Value extends Option>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  const segment = (option: Value, isChosen: boolean) => (
    <Radio
      key={String(option)}
      style={[styles.segment, isChosen && styles.chosenSegment]}
      isChosen={isChosen}
      onPress={() => props.onChange(option)}
    >
      <AppText
        kind={typeof option === 'number' ? 'figure' : 'tag'}
        tone={isChosen ? 'ink' : 'inkQuiet'}
        centred
      >
        {props.labelOf(option)}
      </AppText>
    </Radio>
  );
  return (
    <Row wraps role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map((option) => segment(option, option === props.value))}
    </Row>
  );
}

interface RadioProps {
  isChosen: boolean;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Radio({ isChosen, ...rest }: RadioProps) {
  return <Tappable role="radio" aria-checked={isChosen} {...rest} />;
}

export function ChoiceCard({ style, children, ...rest }: RadioProps) {
  const { panel } = usePanelStyles();
  const styles = useStyles();
  return (
    <Radio style={[panel, rest.isChosen && styles.chosenCard, style]} {...rest}>
      {children}
      {rest.isChosen && (
        <View style={styles.tick}>
          <Icon name="check" tone="page" points={space.lg} />
        </View>
      )}
    </Radio>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: space.xl,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  chosenChip: { borderColor: palette.ink, backgroundColor: palette.ink },
  track: { gap: 0, borderRadius: corner.medium, backgroundColor: palette.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenCard: { borderColor: palette.ink },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: space.xs,
    borderBottomLeftRadius: corner.medium,
    backgroundColor: palette.ink,
  },
  chosenSegment: { borderColor: palette.outline, backgroundColor: palette.raised },
}));
