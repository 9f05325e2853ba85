import type { Shape } from '../../src/art/drawing';
import type { PosedShape } from './choreography';
import { extentOf } from './outline';
import { wave } from './timing';

/** A sparkle that swells and rocks once per turn, out of step with its neighbours. */
export function twinkle(sparkle: Shape, turns: number, energy: number, size = 1): PosedShape {
  const pivot = extentOf(sparkle.path).center;
  const phase = turns + pivot[0] / 130 + pivot[1] / 190;
  const scale = size * (1 + energy * (0.3 * wave(phase) - 0.15));
  return { ...sparkle, pivot, scale: [scale, scale], rotation: energy * 0.16 * wave(phase + 0.25) };
}
