import { type KeyboardEvent, useState } from 'react';
import { addDays } from '../../rules/time/calendar';
import type { UseArrowKeys } from './useArrowKeys';

const DAYS_MOVED: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

const takeFocus = (element: HTMLElement | null): void => element?.focus();

/** A month is one stop for Tab, and the arrows move within it and on into the next. */
export const useArrowKeys: UseArrowKeys = (tabStop, reveal) => {
  const [reached, setReached] = useState<string | null>(null);
  return date => ({
    tabIndex: date === (reached ?? tabStop) ? 0 : -1,
    ref: date === reached ? takeFocus : undefined,
    onBlur: () => setReached(current => (current === date ? null : current)),
    onKeyDown(event: KeyboardEvent) {
      const days = DAYS_MOVED[event.key];
      if (!days || event.altKey || event.metaKey) return;
      event.preventDefault();
      const next = addDays(date, days);
      if (reveal(next)) setReached(next);
    },
  });
};
