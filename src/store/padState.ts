import type { RememberedPad } from '../model/pad';
import type { PadProblem } from '../services/PadRadio';

export type PadStatus =
  | 'idle'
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
  found: RememberedPad[];
  /** The belt's speed, while frames come. */
  kmh: number | null;
}

export const NO_PAD: PadState = { status: 'idle', found: [], kmh: null };
