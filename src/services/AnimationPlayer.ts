import type { ComponentType } from 'react';
import type { FlameTier } from '../rules/streak/tiers';

/** A file in assets/animations. */
export type AnimationName = FlameTier | 'goldenTomato';

/**
 * How an animation leads into its loop: `stir` from the still, or `ignite` from the grey flame.
 * In the file it names a state machine, and the state which follows that machine's first pose.
 */
export type Opening = 'stir' | 'ignite';

/** The last state of every state machine. */
export const REST_STATE = 'rest';

export interface AnimationProps {
  name: AnimationName;
  /** Null draws nothing, and lets a player load ahead of time. */
  opening: Opening | null;
  /** The side of the square, in points. */
  size: number;
  /** The first pose has been drawn, so the still can go. */
  onStart(): void;
  /** It has come back to the lit still's pose, so the still can return. */
  onEnd(): void;
  onFailure(): void;
}

/** Plays once, for about 8 seconds. */
export type AnimationPlayer = ComponentType<AnimationProps>;
