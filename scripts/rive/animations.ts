import { join } from 'node:path';
import type { AnimationName } from '../../src/services/AnimationPlayer';
import type { Choreography } from './choreography';
import { flameChoreography } from './flameChoreography';
import { goldenTomatoChoreography } from './goldenTomatoChoreography';

export const animations: Record<AnimationName, Choreography> = {
  spark: flameChoreography('spark'),
  flame: flameChoreography('flame'),
  blaze: flameChoreography('blaze'),
  bonfire: flameChoreography('bonfire'),
  beacon: flameChoreography('beacon'),
  goldenTomato: goldenTomatoChoreography,
};

export const animationPath = (name: string): string =>
  join(__dirname, '../../assets/animations', `${name}.riv`);
