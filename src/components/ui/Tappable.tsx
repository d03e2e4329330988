// The base of every control. Paper's own chips and segments do not tell a browser which is chosen,
// and its buttons cut long labels, so ours are built on its ripple.
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { keysToPress } from '@/services/keys';
import { opacity, size } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface Props extends AccessibilityProps {
  onPress: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ onPress, role = 'button', style, children, ...rest }: Props) {
  const { pressed } = usePalette();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      style={[styles.target, style, rest.disabled && styles.disabled]}
      {...(!rest.disabled && keysToPress(role, onPress))}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: opacity.disabled },
});
