import { chunk, isEqual } from 'es-toolkit';
import type { Point } from '../../src/art/drawing';
import { mix } from './timing';

/** A point of an outline, with the Bézier handles that lead into it and out of it. */
export interface Vertex {
  before: Point;
  at: Point;
  after: Point;
}

export type Warp = (point: Point) => Point;

const along = (from: Point, to: Point, share: number): Point => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
];

function pointsOf(operands: string): Point[] {
  const numbers = operands.match(/-?[\d.]+/g)?.map(Number) ?? [];
  return chunk(numbers, 2).map(([x = NaN, y = NaN]) => [x, y]);
}

export function outlineOf(path: string): Vertex[] {
  const vertices: Vertex[] = [];
  for (const segment of path.replace(/Z$/, '').split(/(?=[a-z])/i)) {
    const [first, second, third, ...extra] = pointsOf(segment);
    const previous = vertices.at(-1);
    if (/^[ML]/.test(segment) && first && !second) {
      vertices.push({ before: first, at: first, after: first });
    } else if (/^C/.test(segment) && previous && first && second && third && !extra.length) {
      previous.after = first;
      vertices.push({ before: second, at: third, after: third });
    } else {
      throw new Error(`Cannot read the path segment "${segment}"`);
    }
  }
  // SVG repeats the first point to close with a curve, where Rive joins the last to the first.
  const [start, end] = [vertices[0], vertices.at(-1)];
  if (!start || !end || !isEqual(start.at, end.at)) return vertices;
  return [{ ...start, before: end.before }, ...vertices.slice(1, -1)];
}

/** Handles follow the warp's slope at their vertex, so that a smooth join stays smooth. */
export function warpOutline(outline: readonly Vertex[], warp: Warp): Vertex[] {
  const step = 0.01;
  return outline.map(({ before, at, after }) => {
    const moved = warp(at);
    const follow = (handle: Point): Point => along(moved, warp(along(at, handle, step)), 1 / step);
    return { before: follow(before), at: moved, after: follow(after) };
  });
}

/** The extent of a path's vertices. */
export function extentOf(path: string): { top: number; bottom: number; center: Point } {
  const points = outlineOf(path).map(({ at }) => at);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return { top, bottom, center: along([Math.min(...xs), top], [Math.max(...xs), bottom], 0.5) };
}
