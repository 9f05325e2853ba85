import type { TimerStatus } from '../../rules/session/stages';

/** For a part that is drawn only while the timer is going. */
export interface StatusProps {
  status: TimerStatus;
}

/** A break inside a block, or the wait after one. */
export const isBetweenRounds = ({ stage, rounds }: TimerStatus): boolean =>
  stage.kind !== 'round' && stage.round < rounds;

/** A rest and a wait are no sessions: they have no steps, and nothing to pause or discard. */
export const isInSession = ({ stage, state }: TimerStatus): boolean =>
  stage.kind !== 'rest' && state !== 'waiting';

export const stageColor = ({ stage }: TimerStatus): 'accent' | 'break' =>
  stage.kind === 'round' ? 'accent' : 'break';
