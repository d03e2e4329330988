// A square portrait of a cat's or a dog's head.
import type { Species } from '@core/model/pet';
import { portraits } from './art/portraits';
import { Drawing } from './Drawing';

export function PetPortrait({ species, size }: { species: Species; size: number }) {
  return <Drawing artwork={portraits[species]} width={size} />;
}
