import { size, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { inputTextSize } from './inputTextSize';
import type { MomentProps } from './MomentInput';

export function MomentInput({ label, mode, value, onChange, latest }: MomentProps) {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...plain, color: palette.ink, borderBottom: `1px solid ${palette.outline}` }}
    />
  );
}

const plain = {
  width: '100%',
  height: size.touch,
  padding: 0,
  border: 0,
  borderRadius: 0,
  background: 'none',
  fontFamily: textStyles.input.fontFamily,
  fontSize: inputTextSize(textStyles.input).fontSize,
};
