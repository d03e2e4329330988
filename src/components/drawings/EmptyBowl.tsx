// An empty food bowl, for lists with no food in them.
import { bowl } from './art/objects';
import { Drawing } from './Drawing';

export function EmptyBowl({ width }: { width: number }) {
  return <Drawing artwork={bowl} width={width} />;
}
