import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { photoSource } from '../../hooks/usePhoto';
import { Button } from '../Controls/Button';
import { Tappable } from '../Controls/Tappable';
import { Pulse } from '../Graphics/Pulse';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { PhotoDialog } from './PhotoDialog';

const DIAMETER = 88;
const FRAME = { width: 512, height: 512, isFace: true };

interface Props {
  photo: string | null | undefined;
  onChange(photo: string | null): void;
}

export function AvatarPicker({ photo, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { raised } = useColors();
  const [isChoosing, setChoosing] = useState(false);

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
            <Icon name="camera-plus-outline" size={34} color="accent" />
          )}
        </Tappable>
      </Pulse>
      <PhotoDialog
        isOpen={isChoosing}
        title={t('profile.photo.title')}
        frame={FRAME}
        onPicked={onChange}
        onClose={() => setChoosing(false)}
      >
        {Boolean(photo) && (
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={t('profile.photo.remove')}
            testID="photo-remove"
            onPress={remove}
          />
        )}
      </PhotoDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2 },
});
