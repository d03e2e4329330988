// A phone with a bell on its screen.
import {
  accent,
  bothSides,
  detail,
  line,
  placed,
  solid,
  type Artwork,
} from '../drawings/art/shapes';
import { Drawing } from '../drawings/Drawing';

const phone: Artwork = {
  width: 150,
  height: 100,
  lineWidth: 1.9,
  shapes: placed('translate(75 0)', [
    solid('M-16 4 H16 Q26 4 26 14 V86 Q26 96 16 96 H-16 Q-26 96 -26 86 V14 Q-26 4 -16 4 Z'),
    line('M-5 11 H5'),
    detail('M-8 90 H8'),
    accent('M-14 59 Q-10 55 -10 46 C-10 32 10 32 10 46 Q10 55 14 59 Z M-4 64 Q0 68 4 64', 1.2),
    ...bothSides(detail('M35 40 Q39 50 35 60 M44 34 Q51 50 44 66')),
  ]),
};

export function RingingPhone() {
  return <Drawing artwork={phone} width={180} />;
}
