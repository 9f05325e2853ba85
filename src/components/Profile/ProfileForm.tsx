import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { profileForm } from '../../forms/schemas';
import { usePhoto } from '../../hooks/usePhoto';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { radius, space } from '../../theme';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { Field } from '../Controls/Field';
import { Pulse } from '../Graphics/Pulse';
import { showToast } from '../Feedback/Toasts';
import { AvatarPicker } from './AvatarPicker';

export function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const { saveProfile } = useActions();
  const savedPhoto = usePhoto();
  const [newPhoto, setNewPhoto] = useState<string | null>();
  const { control, handleSubmit, reset, formState } = useSchemaForm(profileForm(), {
    values: { displayName: useAppState(state => state.data.profile.displayName) },
  });
  const { isDirty, isSubmitting } = formState;
  const hasEdits = isDirty || newPhoto !== undefined;

  const save = handleSubmit(async ({ displayName }) => {
    if (!hasEdits || isSubmitting) return;
    Keyboard.dismiss();
    if (await saveProfile({ displayName, photo: newPhoto })) {
      reset({ displayName });
      setNewPhoto(undefined);
    } else {
      showToast('warning', t('notices.saveFailed.text'));
    }
  });

  return (
    <Card style={{ gap: space.inset }}>
      <AvatarPicker
        photo={newPhoto === undefined ? savedPhoto : newPhoto}
        onChange={photo => setNewPhoto(photo === savedPhoto ? undefined : photo)}
      />
      <Field
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        testID="name-input"
        onSubmitEditing={() => void save()}
      />
      <Pulse active={hasEdits} cornerRadius={radius.button} testID="save-pulse">
        <Button
          kind="secondary"
          icon={hasEdits ? undefined : 'check'}
          label={t(hasEdits ? 'common.save' : 'profile.saved')}
          testID="profile-save"
          onPress={save}
        />
      </Pulse>
    </Card>
  );
}
