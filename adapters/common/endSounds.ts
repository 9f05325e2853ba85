import breakOver from '../../assets/sounds/break_over.wav';
import chime from '../../assets/sounds/chime.wav';
import type { Ending } from '../../src/rules/session/stages';

export const END_SOUNDS = { roundEnd: chime, breakEnd: breakOver };

export type EndSound = keyof typeof END_SOUNDS;

export const soundOf = ({ stage }: Ending): EndSound =>
  stage.kind === 'round' ? 'roundEnd' : 'breakEnd';
