// The share card's curve: one smooth line that begins at the start weight and ends at the newest.
import { mean } from '../numbers';
import { chartGeometry, type ChartInput } from '../weights/chart';
import type { Story } from './story';

interface Point {
  x: number;
  y: number;
}

export interface Curve {
  start: Point;
  end: Point;
  /** Null for a single weigh-in. */
  path: string | null;
  goalY: number | null;
}

/** Readings are averaged within this many slices of time, so ten years draw as calmly as a month. */
const SLICES = 16;

const centreOf = (points: Point[]) => ({
  x: mean(points.map(({ x }) => x)),
  y: mean(points.map(({ y }) => y)),
});

const written = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function thinned(points: Point[], sliceWidth: number) {
  const slices: Point[][] = [];
  for (const point of points) (slices[Math.floor(point.x / sliceWidth)] ??= []).push(point);
  return Object.values(slices).map(centreOf);
}

/** Bends towards each point between the ends, and so never shows a weight beyond those read. */
function smoothPath(start: Point, between: Point[], end: Point) {
  const bends = between.map((point, index) => {
    const next = between[index + 1];
    return `Q${written(point)} ${written(next ? centreOf([point, next]) : end)}`;
  });
  return `M${written(start)}${bends.join('') || `L${written(end)}`}`;
}

export function curveOf(story: Story, plot: ChartInput['plot']): Curve | null {
  const { readings, goalKg } = story;
  const weights = [story.start, ...readings.slice(1, -1), story.now];
  const chart = chartGeometry({ weights, first: 0, goalKg, bandKg: null, unit: 'kg', plot });
  const [start, ...between] = chart?.points.map(({ x, y }) => ({ x, y })) ?? [];
  const last = between.pop();
  if (!chart || !start || !last) return null;
  const { goalY } = chart;
  if (readings.length === 1) return { start, end: start, path: null, goalY };
  // Weigh-ins that all share one moment would otherwise stand on the left edge.
  const end = { x: plot.right, y: last.y };
  const path = smoothPath(start, thinned(between, (plot.right - plot.left) / SLICES), end);
  return { start, end, path, goalY };
}
