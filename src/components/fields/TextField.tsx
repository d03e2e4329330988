// An underlined input with its unit trailing.
import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native-paper';
import { useField, type Bound } from '@/forms/useField';
import { size, textStyles } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { inputTextSize, LARGEST_INPUT_SCALE } from './inputTextSize';
import { Labelled, type Labels } from './Labelled';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'>;

export interface TextProps extends InputProps, Labels {
  unit?: string;
  /** A control after the input, such as a switch for its unit. */
  trailing?: ReactNode;
  /** For the one figure that a form is about. */
  isLarge?: boolean;
}

type BareProps = InputProps & Pick<TextProps, 'unit' | 'isLarge'> & { error?: boolean };

/** For a row that is labelled as a whole. */
export function BareInput({ unit, isLarge, ...input }: BareProps) {
  const styles = useStyles();
  return (
    <>
      <TextInput
        dense
        aria-invalid={input.error}
        maxFontSizeMultiplier={LARGEST_INPUT_SCALE}
        underlineColor="transparent"
        selectionColor={usePalette().outline}
        style={[styles.frame, isLarge && styles.largeFrame]}
        contentStyle={[styles.text, isLarge && styles.largeText]}
        {...input}
      />
      {unit ? (
        <AppText kind={isLarge ? 'heading' : 'figure'} tone="inkQuiet">
          {unit}
        </AppText>
      ) : null}
    </>
  );
}

export function UnderlinedInput({ label, hint, error, trailing, ...input }: TextProps) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row gap="md">
        <BareInput aria-label={label} error={!!error} {...input} />
        {trailing}
      </Row>
    </Labelled>
  );
}

export function TextField<Values extends object>({
  form,
  name,
  ...rest
}: TextProps & Bound<Values, string>) {
  const { value, onChange, onBlur, ref, error } = useField({ form, name });
  return <UnderlinedInput {...{ value, onBlur, ref, error }} onChangeText={onChange} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  // Paper's own resting line is half a point, too faint to find.
  frame: {
    flex: 1,
    minWidth: 0,
    height: size.touch,
    paddingHorizontal: 0,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  largeFrame: { height: 60 },
  text: { minWidth: 0, width: '100%', ...inputTextSize(textStyles.input) },
  largeText: { fontFamily: textStyles.brand.fontFamily, ...inputTextSize(textStyles.brand) },
}));
