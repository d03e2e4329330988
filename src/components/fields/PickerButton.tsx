// Looks like an input, and opens a picker.
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import type { Action } from '../ui/Buttons';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface Props extends Action {
  value: string | null;
  placeholder?: string;
}

export function PickerButton({ label, value, placeholder = '', onPress }: Props) {
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={useStyles().underlined}
    >
      <AppText kind="input" tone={value ? 'ink' : 'inkQuiet'}>
        {value ?? placeholder}
      </AppText>
      <Icon name="unfold" tone="inkQuiet" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  underlined: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
}));
