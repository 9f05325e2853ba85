/** The vocabulary of the artwork. The stills and the Rive files are both made from it. */

/** Every drawing but the landscape fills a square of this many units. */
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

export const solid = (color: string): Paint => ({ kind: 'solid', color });

export interface Shape<Role extends string = string> {
  /** What the shape is, which decides how it moves. */
  role: Role;
  /** An SVG path. For Rive it must be one closed outline, in the absolute commands M, L, C and Z. */
  path: string;
  paint: Paint;
  opacity?: number;
  /** Draws the path as a line instead of filling it. Only stills have lines. */
  lineWidth?: number;
}

/** Shapes from back to front. */
export type Drawing<Role extends string = string> = readonly Shape<Role>[];
