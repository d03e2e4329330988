// A cat and a dog sitting together.
import { pair } from './art/pair';
import { Drawing } from './Drawing';

export function PetPair({ width }: { width: number }) {
  return <Drawing artwork={pair} width={width} />;
}
