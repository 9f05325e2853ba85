import { useEffect } from 'react';

/**
 * When it goes, the keyboard focus returns to where it was when it came. Put it before anything
 * that takes the focus as it mounts.
 */
export function FocusReturn(): null {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    return () => opener?.focus({ preventScroll: true });
  }, []);
  return null;
}
