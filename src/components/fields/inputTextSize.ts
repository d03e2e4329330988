import { followingTextSize } from '@/theme/textSize';

/** As much as a field's height has room for. */
export const LARGEST_INPUT_SCALE = 1.5;

export const inputTextSize = ({ fontSize }: { fontSize: number }) => ({
  fontSize,
  ...followingTextSize({ fontSize }, LARGEST_INPUT_SCALE),
});
