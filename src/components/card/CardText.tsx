// Text on the card. It grows with the card, and not with the system's text size.
import { use, type ComponentProps } from 'react';
import { sum } from '@core/numbers';
import { textStyles, type TextKind } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { CardScale } from './measures';

interface Props extends ComponentProps<typeof AppText> {
  kind: TextKind;
  /** In the design's units, where it is not the kind's own. */
  size?: number;
}

export function CardText({ size, style, ...rest }: Props) {
  const { fontSize, lineHeight, letterSpacing } = textStyles[rest.kind];
  const scale = (use(CardScale) * (size ?? fontSize)) / fontSize;
  const scaled = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
  return <AppText allowFontScaling={false} style={[scaled, style]} {...rest} />;
}

/** A little more than the display face takes. Emoji and other scripts come from wider fonts. */
function emsOf(character: string) {
  if (/[ .,'iIjl\u00a0]/.test(character)) return 0.3;
  if (/[MWmw@%ÆæŒœ]/.test(character)) return 1;
  return /[ -\u024f−]/.test(character) ? 0.64 : 1.25;
}

/** The size at which text fits a width on one line. Reckoned, as a picture cannot wait to measure. */
export const sizeToFit = (text: string, width: number) => width / sum(Array.from(text, emsOf));
