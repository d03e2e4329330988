import { DeadEnd } from '@/components/shell/DeadEnd';

export default function NotFound() {
  return <DeadEnd why="page" />;
}
