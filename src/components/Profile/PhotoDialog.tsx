import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformServices } from '../../contexts/ServicesContext';
import type { PhotoFrame, PhotoOrigin } from '../../services/Photos';
import { Button } from '../Controls/Button';
import { SystemSettingsButton } from '../Controls/SystemSettingsButton';
import { showToast } from '../Feedback/Toasts';
import { Dialog } from '../Overlays/Dialog';

interface Props {
  isOpen: boolean;
  title: string;
  message?: string;
  frame: PhotoFrame;
  onPicked(jpegBase64: string): void;
  onClose(): void;
  /** Further choices. */
  children?: ReactNode;
}

/** Offers the camera and the library. It outlasts its own closing, to explain a refusal. */
export function PhotoDialog({ isOpen, frame, onPicked, children, ...dialog }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = usePlatformServices();
  const [refused, setRefused] = useState<PhotoOrigin | null>(null);

  async function pick(origin: PhotoOrigin): Promise<void> {
    dialog.onClose();
    const choice = await photoPicker.pick(origin, frame);
    if (choice.status === 'picked') onPicked(choice.jpegBase64);
    if (choice.status === 'denied') setRefused(origin);
    if (choice.status === 'failed') showToast('warning', t('profile.photo.failed'));
  }

  return (
    <>
      {isOpen && (
        <Dialog {...dialog}>
          <Button
            kind="secondary"
            icon="camera-outline"
            label={t('profile.photo.camera')}
            testID="photo-camera"
            onPress={() => pick('camera')}
          />
          <Button
            kind="secondary"
            icon="image-outline"
            label={t('profile.photo.library')}
            testID="photo-library"
            onPress={() => pick('library')}
          />
          {children}
        </Dialog>
      )}
      {refused && (
        <Dialog
          title={t(`profile.photo.refused.${refused}.title`)}
          message={t(`profile.photo.refused.${refused}.message`)}
          cancelLabel={t('common.close')}
          onClose={() => setRefused(null)}
        >
          <SystemSettingsButton />
        </Dialog>
      )}
    </>
  );
}
