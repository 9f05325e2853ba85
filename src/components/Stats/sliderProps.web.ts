import type { KeyboardEvent } from 'react';
import type { SliderMoves } from './sliderProps';

const STEP_OF_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** In a browser, screen readers move a slider with these keys too. */
export const sliderProps = ({ step, open }: SliderMoves): object => ({
  role: 'slider',
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent) {
    if (event.key === 'Enter') open();
    const by = STEP_OF_KEY[event.key];
    if (by === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    step(by);
  },
});
