// A bathroom scale, for lists with no weights in them.
import { scale } from './art/objects';
import { Drawing } from './Drawing';

export function Scale({ width }: { width: number }) {
  return <Drawing artwork={scale} width={width} />;
}
