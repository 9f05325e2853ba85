import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { BrowserBack } from '../Navigation/BrowserBack';
import { useOverlayPlace } from './openOverlays';
import type { OverlayProps } from './Overlay';

export { Fragment as OverlayHost } from 'react';

/** The browser's modal traps the keyboard focus, and gives it back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  useOverlayPlace();
  return (
    <Modal transparent aria-label={label}>
      <BrowserBack onBack={onClose} />
      {children}
    </Modal>
  );
}
