import { useEffect, useEffectEvent } from 'react';

const CONTROLS = 'button, [role=button], [role=switch]';

/** Space is the shortcut's, except in a dialog or on a control that was reached with Tab. */
export function useSpaceKey(onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    let isTabbing = false;
    function onKeyDown(event: KeyboardEvent): void {
      isTabbing ||= event.key === 'Tab';
      const isIn = (selector: string): boolean =>
        event.target instanceof Element && event.target.closest(selector) !== null;
      if (event.key !== ' ' || isIn('[role=dialog]') || (isTabbing && isIn(CONTROLS))) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) press();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('pointerdown', () => (isTabbing = false), options);
    return () => listening.abort();
  }, []);
}
