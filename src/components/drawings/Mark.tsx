// Tuckwell's logo mark.
import { mark } from './art/mark';
import { Drawing } from './Drawing';

export function Mark({ size }: { size: number }) {
  return <Drawing artwork={mark} width={size} />;
}
