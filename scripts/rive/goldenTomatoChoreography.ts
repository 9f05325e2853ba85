import type { Point } from '../../src/art/drawing';
import { goldenTomato, RAY_CENTER, RAY_PAIRS } from '../../src/art/goldenTomato';
import type { Choreography, Pose, PosedShape } from './choreography';
import { FULL_TURN, mix, progress, through, wave } from './timing';
import { twinkle } from './twinkle';

const LOOP_SECONDS = 2.8;
const STIR_SECONDS = 0.3;
/** With the opening it makes up a whole loop, which brings the rays back to where they began. */
const SETTLE_SECONDS = LOOP_SECONDS - STIR_SECONDS;

/** Where the tomato meets the ground. */
const FOOT: Point = [50, 79];

/** A crouch, a leap and a soft landing, then a rest until the loop comes round. */
function hop(time: number): Partial<PosedShape> {
  const flight = progress(time, 0.36, 0.96);
  const stretch = through(
    time,
    [0, 1],
    [0.28, 0.87],
    [0.44, 1.09],
    [0.68, 1],
    [0.93, 1.04],
    [1.05, 0.89],
    [1.24, 1.035],
    [1.42, 0.99],
    [1.6, 1],
  );
  return {
    pivot: FOOT,
    shift: [0, -44 * flight * (1 - flight)],
    scale: [1 / stretch, stretch],
    rotation: through(time, [0.36, 0], [0.6, -0.09], [0.92, 0.05], [1.2, -0.015], [1.5, 0]),
  };
}

function goldenPose(time: number, energy: number): Pose {
  const turns = time / LOOP_SECONDS;
  // Measured from the start of the opening, where the rays stand as in the still.
  const rayTurn = ((turns + STIR_SECONDS / LOOP_SECONDS) * FULL_TURN) / RAY_PAIRS;
  return goldenTomato.map(shape => {
    switch (shape.role) {
      case 'glow':
        return { ...shape, opacity: 1 - energy * 0.2 * (1 - wave(turns)) };
      case 'ray':
        return { ...shape, pivot: RAY_CENTER, rotation: rayTurn };
      case 'sparkle':
        return twinkle(shape, 2 * turns, 1.5 * energy);
      default:
        return { ...shape, ...hop(time) };
    }
  });
}

export const goldenTomatoChoreography: Choreography = {
  bleed: 0,
  openings: {
    stir: {
      seconds: STIR_SECONDS,
      poseAt: time => goldenPose(time - STIR_SECONDS, time / STIR_SECONDS),
    },
  },
  loop: { seconds: LOOP_SECONDS, poseAt: time => goldenPose(time, 1) },
  closing: {
    seconds: SETTLE_SECONDS,
    poseAt: time => {
      const energy = through(time, [1.6, 1], [SETTLE_SECONDS, 0]);
      // After the last hop, the rays slow to a stop.
      return goldenPose(mix(SETTLE_SECONDS, time, energy), energy);
    },
  },
};
