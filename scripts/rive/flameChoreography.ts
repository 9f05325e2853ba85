import type { Point, Shape } from '../../src/art/drawing';
import { FLAME_BLEED, flames, type FlameRole } from '../../src/art/flames';
import { glow } from '../../src/art/lights';
import { unlit } from '../../src/art/unlit';
import type { FlameTier } from '../../src/rules/streak/tiers';
import { artColors } from '../../src/theme';
import type { Choreography, Clip, Pose } from './choreography';
import { emberBurst, risingEmbers } from './embers';
import { extentOf, type Warp } from './outline';
import { progress, through, wave } from './timing';
import { twinkle } from './twinkle';

const LOOP_SECONDS = 3.2;
const STIR_SECONDS = 0.5;
const IGNITION_SECONDS = 1.4;
const SETTLE_SECONDS = 1;

/** Where the fire catches, and grows from. */
const ROOT: Point = [50, 86];

const emberSources: Record<FlameTier, readonly Point[]> = {
  spark: [],
  flame: [],
  blaze: [
    [29, 38],
    [70, 36],
  ],
  bonfire: [
    [26, 26],
    [87, 42],
    [58, 18],
    [12, 48],
    [73, 24],
  ],
  beacon: [
    [25, 20],
    [64, 26],
    [13, 44],
    [76, 20],
    [37, 26],
    [88, 44],
  ],
};

interface Moment {
  /** Loops gone by. An opening counts up to 0. */
  turns: number;
  /** From 0, as still as the drawing, to 1 in the loop. */
  energy: number;
  /** Seconds into the ignition. */
  sinceLit: number;
}

/**
 * Ripples that travel up a layer of fire and grow towards its tips. Each repeats a whole number of
 * times per turn, which makes the loop seamless, and no two alike, which hides the repeat.
 */
function flicker(layer: Shape, depth: number, { turns, energy }: Moment): Warp {
  const { top, bottom } = extentOf(layer.path);
  const reach = energy * (1.3 + (bottom - top) * 0.022);
  const time = turns - depth * 0.035;
  return ([x, y]) => {
    const height = Math.max(bottom - y, 0) / (bottom - top);
    const across = x / 100;
    const sway =
      wave(3 * time - 0.75 * height + 0.3 * across) +
      0.3 * wave(5 * time - 1.1 * height + 0.4) +
      0.45 * wave(time + 0.2);
    const leap = 0.9 * wave(4 * time + 1.3 * across) + 0.45 * wave(7 * time - 1.9 * across);
    const freedom = reach * height ** 1.4;
    return [x + freedom * sway, y - freedom * leap];
  };
}

function flamePose(tier: FlameTier, moment: Moment): Pose {
  const { turns, energy, sinceLit } = moment;
  const [tipColor, baseColor] = artColors.fire[tier];
  const lit = (role: FlameRole): Shape<FlameRole>[] =>
    flames[tier].filter(shape => shape.role === role);
  const ashes = (role: FlameRole): Shape[] =>
    unlit(lit(role)).map(shape => ({ ...shape, opacity: through(sinceLit, [0.38, 1], [0.5, 0]) }));

  // A small flame catches inside the grey one, which crouches. It flares past it, then settles.
  const crouch = through(sinceLit, [0, 0], [0.3, 1]);
  const flare: Point = [
    through(
      sinceLit,
      [0, 0],
      [0.17, 0.4],
      [0.27, 0.46],
      [0.5, 1],
      [0.72, 1.1],
      [0.96, 0.98],
      [1.2, 1],
    ),
    through(
      sinceLit,
      [0, 0],
      [0.17, 0.46],
      [0.27, 0.4],
      [0.52, 1.18],
      [0.78, 0.94],
      [1.02, 1.03],
      [1.3, 1],
    ),
  ];
  const radiance = through(sinceLit, [0.45, 0], [0.75, 1.25], [1, 1]);
  const breath = 1 - energy * 0.2 * (1 + wave(2 * turns));

  return [
    {
      ...glow([50, 54], 66, baseColor, 0.6),
      opacity: through(sinceLit, [0.25, 0], [0.5, 1], [1.3, 0]),
    },
    ...lit('glow').map(shape => ({ ...shape, opacity: Math.min(radiance, 1) * breath })),
    ...emberBurst(tipColor, progress(sinceLit, 0.34, 1.3)),
    ...risingEmbers(emberSources[tier], tipColor, 2 * turns, energy * radiance),
    ...ashes('fire').map(shape => ({
      ...shape,
      pivot: ROOT,
      scale: [1 + 0.04 * crouch, 1 - 0.1 * crouch] as const,
    })),
    ...lit('fire').map((shape, depth) => ({
      ...shape,
      pivot: ROOT,
      scale: flare,
      warp: flicker(shape, depth, moment),
    })),
    ...ashes('hearth'),
    ...lit('hearth').map(shape => ({ ...shape, opacity: through(sinceLit, [0.05, 0], [0.38, 1]) })),
    ...ashes('sparkle'),
    ...lit('sparkle').map(shape => twinkle(shape, 2 * turns, energy, radiance)),
  ];
}

export function flameChoreography(tier: FlameTier): Choreography {
  const opening = (seconds: number, sinceLit: (time: number) => number): Clip => ({
    seconds,
    poseAt: time =>
      flamePose(tier, {
        turns: (time - seconds) / LOOP_SECONDS,
        energy: through(time, [0, 0], [STIR_SECONDS, 1]),
        sinceLit: sinceLit(time),
      }),
  });
  return {
    bleed: FLAME_BLEED,
    openings: {
      stir: opening(STIR_SECONDS, () => IGNITION_SECONDS),
      ignite: opening(IGNITION_SECONDS, time => time),
    },
    loop: {
      seconds: LOOP_SECONDS,
      poseAt: time =>
        flamePose(tier, { turns: time / LOOP_SECONDS, energy: 1, sinceLit: IGNITION_SECONDS }),
    },
    closing: {
      seconds: SETTLE_SECONDS,
      poseAt: time =>
        flamePose(tier, {
          turns: time / LOOP_SECONDS,
          energy: through(time, [0, 1], [SETTLE_SECONDS, 0]),
          sinceLit: IGNITION_SECONDS,
        }),
    },
  };
}
