import { type Point, type Shape, solid } from './drawing';

/** How far a Bézier handle reaches to draw a quarter of a circle. */
const QUARTER_CIRCLE = 0.5523;

/** Four like curves through the compass points. `handle` is a control point, in radii. */
function fourfoldPath([x, y]: Point, radius: number, [near, far]: Point): string {
  const at = (right: number, down: number): string =>
    `${(x + right * radius).toFixed(2)} ${(y + down * radius).toFixed(2)}`;
  return [
    `M${at(0, -1)}`,
    `C${at(near, -far)} ${at(far, -near)} ${at(1, 0)}`,
    `C${at(far, near)} ${at(near, far)} ${at(0, 1)}`,
    `C${at(-near, far)} ${at(-far, near)} ${at(-1, 0)}`,
    `C${at(-far, -near)} ${at(-near, -far)} ${at(0, -1)}Z`,
  ].join(' ');
}

const circlePath = (center: Point, radius: number): string =>
  fourfoldPath(center, radius, [QUARTER_CIRCLE, 1]);

export function sparkle(center: Point, radius: number, color: string): Shape<'sparkle'> {
  return {
    role: 'sparkle',
    path: fourfoldPath(center, radius, [0.12, 0.34]),
    paint: solid(color),
  };
}

/** A gradient and not a blur, so that the Rive files can draw it too. */
export function glow(
  center: Point,
  radius: number,
  color: string,
  strength: number,
): Shape<'glow'> {
  const falloff = [
    [0.4, 1],
    [0.65, 0.45],
    [0.85, 0.11],
    [1, 0],
  ] as const;
  const stops = falloff.map(([offset, share]) => ({ offset, color, opacity: share * strength }));
  return {
    role: 'glow',
    path: circlePath(center, radius),
    paint: { kind: 'radial', center, radius, stops },
  };
}
