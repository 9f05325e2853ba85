import type { FoundDevice, PadProblem } from '../services/PadRadio';

export type PadStatus =
  | 'idle'
  /** The remembered pad will be connected when a session starts. */
  | 'standby'
  | 'searching'
  /** The search is over, and the user has yet to pick one of its finds. */
  | 'choosing'
  | 'connecting'
  | 'connected'
  /** Connected, but no frames come. */
  | 'silent'
  /** Out of reach, and being tried again. */
  | 'lost'
  | PadProblem;

export interface PadState {
  status: PadStatus;
  found: FoundDevice[];
  /** The belt's speed, while frames come. */
  kmh: number | null;
}

export const NO_PAD: PadState = { status: 'idle', found: [], kmh: null };

export const isLinked = (status: PadStatus): boolean =>
  status === 'connected' || status === 'silent';

export const isBusy = (status: PadStatus): boolean =>
  status === 'searching' || status === 'connecting';
