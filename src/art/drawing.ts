/** The vocabulary of the artwork. The stills and the Rive files are both made from it. */

/** Every drawing fills a square of this many units. */
export const DRAWING_SIZE = 100;

export type Point = readonly [x: number, y: number];

export interface ColorStop {
  offset: number;
  color: string;
  opacity?: number;
}

export type Gradient =
  | { kind: 'linear'; from: Point; to: Point; stops: readonly ColorStop[] }
  | { kind: 'radial'; center: Point; radius: number; stops: readonly ColorStop[] };

export type Paint = { kind: 'solid'; color: string } | Gradient;

export interface Shape<Role extends string = string> {
  /** What the shape is, which decides how it moves. */
  role: Role;
  /** One closed SVG outline, in the absolute commands M, L, C and Z. */
  path: string;
  paint: Paint;
  opacity?: number;
}

/** Shapes from back to front. */
export type Drawing<Role extends string = string> = readonly Shape<Role>[];
