// The logo mark: a standing pet, with its belly tuck in colour.
import { accent, line, oval, patch, type Artwork } from './shapes';

export const mark: Artwork = {
  width: 64,
  height: 64,
  lineWidth: 4,
  shapes: [
    line(
      `M16 57 V36 Q16 31 11 31 C7 31 4 28 4 22.5 L10 20.3 Q13 19.2 15 17.3 L26 7
      L27.5 19 Q28.5 27 36 27 H47 C55 27 60 22 60 14`,
    ),
    line('M45 27 C53 27 58 32 58 40 V57'),
    accent('M24 57 V48 C37 48 36.5 36.5 44 36.5 C48 36.5 50 39.5 50 44 V57', 1),
    patch(oval(19.5, 22.5, 2)),
  ],
};
