import { range } from 'es-toolkit';
import { REST_STATE } from '../../src/services/AnimationPlayer';
import { artboardOf } from './artboard';
import type { Choreography, Clip, Pose } from './choreography';
import { encodeFile, type RiveObject } from './format';
import { keyframesOf, movingProperties, type Frames } from './keyframes';

const FPS = 60;

/** An opening first holds its still. The end of the hold tells a phone that it is really drawing. */
const HOLD_SECONDS = 0.1;

/** The flags "enable exit time" and "exit time is a percentage". */
const WHEN_FINISHED = { transitionFlags: 4 | 8, exitTime: 100 };

interface Animation {
  name: string;
  frames: Frames;
}

/** Plays the animations with these indexes one after another. It needs no input. */
function stateMachine(name: string, sequence: readonly number[]): RiveObject[] {
  // A transition follows the state that it leaves, and names its target by place in the layer.
  const required: RiveObject[] = [
    { type: 'anyState' },
    { type: 'exitState' },
    { type: 'entryState' },
  ];
  return [
    { type: 'stateMachine', animationName: name },
    { type: 'layer', layerName: name },
    ...required,
    ...sequence.flatMap((animation, step): RiveObject[] => [
      { type: 'transition', toState: required.length + step, ...(step > 0 && WHEN_FINISHED) },
      { type: 'animationState', animation },
    ]),
  ];
}

export function riveFile({ bleed, openings, loop, closing }: Choreography): Buffer {
  const sample = (name: string, { seconds, poseAt }: Clip): Animation => ({
    name,
    frames: range(Math.round(seconds * FPS) + 1).map(frame =>
      artboardOf(poseAt(frame / FPS), bleed),
    ),
  });
  const hold = (name: string, pose: Pose): Animation =>
    sample(name, { seconds: HOLD_SECONDS, poseAt: () => pose });
  const looping = sample('loop', loop);
  const leadOut = [sample('settle', closing), hold(REST_STATE, closing.poseAt(closing.seconds))];
  const machines = Object.entries(openings).map(([name, clip]) => ({
    name,
    leadIn: [hold(`hold before ${name}`, clip.poseAt(0)), sample(name, clip)],
  }));
  const animations = [...machines.flatMap(({ leadIn }) => leadIn), looping, ...leadOut];

  // Whatever moves in one animation is keyed in all, so that none depends on the one before it.
  const allFrames = animations.flatMap(({ frames }) => frames);
  const moving = movingProperties(allFrames);

  return encodeFile([
    { type: 'backboard' },
    ...(allFrames[0] ?? []),
    ...animations.flatMap(({ name, frames }): RiveObject[] => [
      {
        type: 'animation',
        animationName: name,
        fps: FPS,
        frames: frames.length - 1,
      },
      ...keyframesOf(frames, moving),
    ]),
    ...machines.flatMap(({ name, leadIn }) =>
      stateMachine(
        name,
        [...leadIn, looping, looping, ...leadOut].map(animation => animations.indexOf(animation)),
      ),
    ),
  ]);
}
