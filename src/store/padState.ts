export interface PadState {
  status: 'idle';
}

export const NO_PAD: PadState = { status: 'idle' };
