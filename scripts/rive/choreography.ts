import type { Point, Shape } from '../../src/art/drawing';
import type { Opening } from '../../src/services/AnimationPlayer';
import type { Warp } from './outline';

/** A shape at one instant. With none of these set, it looks as it does in the still. */
export interface PosedShape extends Shape {
  warp?: Warp;
  /** What it scales and rotates about. */
  pivot?: Point;
  scale?: Point;
  rotation?: number;
  shift?: Point;
}

/** Every pose of an animation lists the same shapes in the same order, from back to front. */
export type Pose = readonly PosedShape[];

export interface Clip {
  seconds: number;
  poseAt(time: number): Pose;
}

export interface Choreography {
  /** The units of artboard beyond each side of the drawing. */
  bleed: number;
  /** Each starts on a still, and ends on the loop's first pose. */
  openings: Partial<Record<Opening, Clip>>;
  loop: Clip;
  /** Starts on the loop's first pose, and ends on the lit still. */
  closing: Clip;
}
