import { memoize } from 'es-toolkit';
import type { Drawing, Paint } from './drawing';
import type { FlameRole } from './flames';

/** Brightness is squeezed into the middle greys, which show on black and on white. */
const DARKEST = 92;
const LIGHTEST = 208;

/** The grey that a `#RRGGBB` colour has while the flame is out. */
function ashen(color: string): string {
  const channel = (start: number): number => parseInt(color.slice(start, start + 2), 16) / 255;
  const brightness = 0.3 * channel(1) + 0.59 * channel(3) + 0.11 * channel(5);
  const grey = Math.round(DARKEST + (LIGHTEST - DARKEST) * brightness ** 3);
  return `#${grey.toString(16).repeat(3)}`;
}

function ashenPaint(paint: Paint): Paint {
  if (paint.kind === 'solid') return { ...paint, color: ashen(paint.color) };
  return { ...paint, stops: paint.stops.map(stop => ({ ...stop, color: ashen(stop.color) })) };
}

export const unlit = memoize((flame: Drawing<FlameRole>): Drawing<FlameRole> =>
  flame
    .filter(({ role }) => role !== 'glow')
    .map(shape => ({ ...shape, paint: ashenPaint(shape.paint) })),
);
