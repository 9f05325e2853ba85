import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const CONTROLS = 'button, [role=switch], [role=radio], [role=checkbox], [role=tab]';
const FIELD_OR_DIALOG = 'input:focus, textarea:focus, [aria-modal], dialog[open]';

/**
 * Space is the shortcut's while its screen is in view, except in a field, under a dialog, or on a
 * control that was reached with Tab.
 */
export function useSpaceKey(onPress: () => void): void {
  const press = useEffectEvent(onPress);
  const isInView = useIsFocused();
  useEffect(() => {
    if (!isInView) return;
    let isTabbing = false;
    // Remembered, since a stepper's button loses the focus when it reaches its limit.
    let focused: Element | null = null;
    function onKeyDown(event: KeyboardEvent): void {
      isTabbing ||= event.key === 'Tab';
      if (event.key !== ' ' || document.querySelector(FIELD_OR_DIALOG)) return;
      if (isTabbing && focused?.isConnected && focused.matches(CONTROLS)) return;
      event.preventDefault();
      // Or a screen that this press brings into view could answer it too.
      event.stopImmediatePropagation();
      if (!event.repeat) press();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('focusin', () => (focused = document.activeElement), options);
    window.addEventListener('pointerdown', () => (isTabbing = false), options);
    return () => listening.abort();
  }, [isInView]);
}
