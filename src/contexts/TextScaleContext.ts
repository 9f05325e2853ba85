import { createContext, useContext } from 'react';

const STACKS_FROM_SCALE = 1.35;

/** The user's text size, where 1 is the default. */
export const TextScaleContext = createContext(1);

export const useTextScale = (): number => useContext(TextScaleContext);

/** Text is so large that things which sit side by side should stack. */
export const useLargeText = (): boolean => useTextScale() >= STACKS_FROM_SCALE;
