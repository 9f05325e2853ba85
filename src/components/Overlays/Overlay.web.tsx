import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { BrowserBack } from '../Navigation/BrowserBack';
import { FocusReturn } from '../Navigation/FocusReturn';
import { useOverlayPlace } from './openOverlays';
import type { OverlayProps } from './Overlay';

/** The browser's modal traps the keyboard focus, but loses its opener to a field that takes it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { isOnTop } = useOverlayPlace();
  return (
    <Modal transparent aria-label={label} aria-hidden={!isOnTop}>
      <FocusReturn />
      <BrowserBack onBack={onClose} />
      {children}
    </Modal>
  );
}
