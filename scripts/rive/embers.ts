import type { Point } from '../../src/art/drawing';
import type { PosedShape } from './choreography';
import { cycle, easeOut, mix, through, wave } from './timing';

/** A droplet of fire around the origin, with its point upwards. */
const EMBER_PATH =
  'M0 -2 C0.3 -1.1 1 -0.7 1 0.1 C1 0.7 0.55 1.1 0 1.1 C-0.55 1.1 -1 0.7 -1 0.1 C-1 -0.7 -0.4 -1.1 0 -2Z';

const BURST_SIZE = 9;

function ember(color: string, shift: Point, size: number, rotation: number): PosedShape {
  const paint = { kind: 'solid', color } as const;
  return { role: 'ember', path: EMBER_PATH, paint, shift, scale: [size, size], rotation };
}

/** Once per turn, an ember leaves each source, drifts up and burns away. */
export function risingEmbers(
  sources: readonly Point[],
  color: string,
  turns: number,
  energy: number,
): PosedShape[] {
  return sources.map(([x, y], index) => {
    const age = cycle(turns + index / sources.length);
    const drift = age * 0.9 + index * 0.37;
    // It has no size at either end of its life, so that its return to the source is not seen.
    const size = energy * through(age, [0.05, 0], [0.25, index % 2 ? 1.9 : 2.5], [0.95, 0]);
    return ember(
      color,
      [x + 3.5 * age * wave(drift), y - 32 * age],
      size,
      0.35 * wave(drift + 0.25),
    );
  });
}

/** A fan of embers thrown out of the fire, as `age` goes from 0 to 1. */
export function emberBurst(color: string, age: number): PosedShape[] {
  return Array.from({ length: BURST_SIZE }, (_, index) => {
    const isLarge = index % 2 === 1;
    const angle = mix(-1.9, 1.9, index / (BURST_SIZE - 1));
    const distance = mix(24, isLarge ? 66 : 58, easeOut(age));
    const place: Point = [50 + distance * Math.sin(angle), 54 - distance * Math.cos(angle)];
    const size = through(age, [0, 0], [0.35, isLarge ? 3.2 : 2.2], [1, 0]);
    return ember(color, place, size, angle + Math.PI);
  });
}
