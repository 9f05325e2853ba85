export type Notice =
  'readFailed' | 'damaged' | 'unsavedInOtherTab' | 'healthUnavailable' | 'healthDenied';

/** How opening and saving stand. */
export interface StorageState {
  /** Nothing is written in any phase but "ready". */
  phase: 'opening' | 'onboarding' | 'ready' | 'unreadable' | 'newer' | 'closed';
  /** From 0 to 1, while an upgrade or a repair is taking long enough to notice. */
  openingProgress: number | null;
  /** A new object each time, so that a repeated notice shows again. */
  notice: { kind: Notice } | null;
  /** From a write that failed until one that succeeds. */
  isUnsaved: boolean;
  /** The browser has not promised to keep the data. */
  mayBeEvicted: boolean;
  /** Moves to a new version of the browser app, once one is waiting. */
  installUpdate: (() => Promise<void>) | null;
}

export const OPENING: StorageState = {
  phase: 'opening',
  openingProgress: null,
  notice: null,
  isUnsaved: false,
  mayBeEvicted: false,
  installUpdate: null,
};
