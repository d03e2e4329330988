// What a drawing is made of, and the few pens that every drawing shares.
import type { Palette, Tone } from '@/theme/tokens';

export interface Shape {
  d: string;
  fill?: Tone;
  stroke?: Tone;
  /** A multiple of the artwork's line width. */
  weight?: number;
  opacity?: number;

  transform?: string;
}

export interface Artwork {
  width: number;
  height: number;
  lineWidth: number;
  /** From back to front. */
  shapes: readonly Shape[];
}

/** Hides what is behind it. Left open, its path joins a limb to a body without a seam. */
export const solid = (d: string): Shape => ({ d, fill: 'hairline', stroke: 'ink' });
export const distant = (d: string): Shape => ({ d, fill: 'hairline', stroke: 'outline' });
export const line = (d: string, weight = 1): Shape => ({ d, stroke: 'ink', weight });
export const detail = (d: string): Shape => ({ d, stroke: 'inkQuiet', weight: 0.75 });
export const patch = (d: string, fill: Tone = 'ink'): Shape => ({ d, fill });
export const shade = (d: string): Shape => ({ d, fill: 'outline', opacity: 0.45 });
export const accent = (d: string, weight = 2): Shape => ({ d, stroke: 'teal', weight });
export const wash = (d: string, opacity: number): Shape => ({ d, fill: 'teal', opacity });

/** A solid in a second coat colour. */
export const shaded = (d: string) => [patch(d, 'hairline'), shade(d), line(d)];

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y} a${rx} ${ry} 0 1 0 ${2 * rx} 0 a${rx} ${ry} 0 1 0 ${-2 * rx} 0 Z`;

export const placed = (transform: string, shapes: readonly Shape[]): Shape[] =>
  shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));

/** The shapes, and their reflections in x = 0. */
export const bothSides = (...shapes: Shape[]) => [...shapes, ...placed('scale(-1 1)', shapes)];

/** Closes half an outline with its reflection in x = 0. The half has one M, then only C. */
export function symmetric(half: string) {
  const points = [...half.matchAll(/(-?[\d.]+)\s+(-?[\d.]+)/g)];
  const back = points.map(([, x, y]) => `${-Number(x)} ${Number(y)}`).reverse();
  return `${half} L${back.slice(0, 1).join()} C${back.slice(1).join(' ')} Z`;
}

/** The SVG attributes of a shape's path. */
export const pathProps = (shape: Shape, lineWidth: number, palette: Palette) => {
  const { fill, stroke, weight = 1, ...rest } = shape;
  return {
    ...rest,
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : 'none',
    strokeWidth: lineWidth * weight,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
};
