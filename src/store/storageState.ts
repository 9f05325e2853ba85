export type Notice = 'saveFailed' | 'readFailed' | 'damaged' | 'healthUnavailable' | 'healthDenied';

/** How opening and saving stand. */
export interface StorageState {
  /** Nothing is written in any phase but "ready". */
  phase: 'opening' | 'onboarding' | 'ready' | 'unreadable' | 'newer' | 'closed';
  /** A new object each time, so that a repeated notice shows again. */
  notice: { kind: Notice } | null;
  /** From a write that failed until one that succeeds. */
  isUnsaved: boolean;
}

export const OPENING: StorageState = { phase: 'opening', notice: null, isUnsaved: false };
