import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { photoSource } from '../../hooks/usePhoto';
import type { PhotoOrigin } from '../../services/Photos';
import { Button } from '../Controls/Button';
import { Dialog } from '../Overlays/Dialog';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Pulse } from '../Graphics/Pulse';
import { SystemSettingsButton } from '../Controls/SystemSettingsButton';
import { Tappable } from '../Controls/Tappable';
import { showToast } from '../Feedback/Toasts';

const DIAMETER = 104;
const PHOTO_PIXELS = 512;

interface Props {
  photo: string | null | undefined;
  onChange(photo: string | null): void;
}

export function AvatarPicker({ photo, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = usePlatformServices();
  const { raised } = useColors();
  const [isChoosing, setChoosing] = useState(false);
  const [refused, setRefused] = useState<PhotoOrigin | null>(null);

  async function pick(origin: PhotoOrigin): Promise<void> {
    setChoosing(false);
    const choice = await photoPicker.pick(origin, PHOTO_PIXELS);
    if (choice.status === 'picked') onChange(choice.jpegBase64);
    if (choice.status === 'denied') setRefused(origin);
    if (choice.status === 'failed') showToast('warning', t('profile.photo.failed'));
  }

  function remove(): void {
    setChoosing(false);
    onChange(null);
  }

  return (
    <View style={layout.centre}>
      <Pulse active={photo === null} cornerRadius={DIAMETER / 2} testID="avatar-pulse">
        <Tappable
          aria-label={t(photo ? 'profile.photo.change' : 'profile.photo.add')}
          testID="avatar"
          onPress={() => setChoosing(true)}
          style={[layout.centre, styles.disc, { backgroundColor: raised }]}
        >
          {photo ? (
            <Image source={photoSource(photo)} testID="avatar-photo" style={styles.disc} />
          ) : (
            <Icon name="camera-plus-outline" size={38} color="accent" />
          )}
        </Tappable>
      </Pulse>
      {isChoosing && (
        <Dialog title={t('profile.photo.title')} onClose={() => setChoosing(false)}>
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
          {Boolean(photo) && (
            <Button
              kind="danger"
              icon="trash-can-outline"
              label={t('profile.photo.remove')}
              testID="photo-remove"
              onPress={remove}
            />
          )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2 },
});
