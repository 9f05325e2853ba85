import type { ComponentType, ReactNode } from 'react';

export interface WindowSize {
  width: number;
  height: number;
}

export interface FloatingWindowProps {
  /** The user can change it afterwards. */
  openingSize: WindowSize;
  /** Space or Enter was pressed in the window. */
  onMainKey(): void;
  /** The user closed it. */
  onClose(): void;
  /** It could not be opened. */
  onRefused(): void;
  children(size: WindowSize): ReactNode;
}

/** A small window that stays above other apps for as long as it is mounted. Mount it on a tap. */
export type FloatingWindow = ComponentType<FloatingWindowProps>;
