import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';
import { deferred } from '../Navigation/deferred';

const LabelDialog = deferred(async () => (await import('./LabelDialog')).LabelDialog);
const FloatingTimer = deferred(
  async () => (await import('../Session/FloatingTimer')).FloatingTimer,
);

const CLOSED = { isLabelling: false, isFloating: false };

export const useTimerOverlays = create(() => CLOSED);

/** These live above the screens, so that the end of a round or a block cannot close them. */
export function TimerOverlays(): ReactElement {
  const { isLabelling, isFloating } = useTimerOverlays();
  const { setState } = useTimerOverlays;
  useEffect(() => () => setState(CLOSED), [setState]);
  return (
    <>
      {isLabelling && <LabelDialog onClose={() => setState({ isLabelling: false })} />}
      {isFloating && <FloatingTimer onClose={() => setState({ isFloating: false })} />}
    </>
  );
}
