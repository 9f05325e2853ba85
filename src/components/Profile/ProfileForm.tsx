import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space } from '../../theme';
import { Button } from '../Controls/Button';
import { Field } from '../Controls/Field';
import { Pulse } from '../Graphics/Pulse';
import { Card } from '../Layout/Card';
import { AvatarPicker } from './AvatarPicker';
import type { ProfileDraft } from './useProfileDraft';

export function ProfileForm({ draft }: { draft: ProfileDraft }): ReactElement {
  const { t } = useTranslation();
  const { control, photo, setPhoto, isStored, save } = draft;
  return (
    <Card style={{ gap: space.inset }}>
      <AvatarPicker photo={photo} onChange={setPhoto} />
      <Field
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        testID="name-input"
        onSubmitEditing={() => void save()}
      />
      <Pulse active={!isStored} cornerRadius={radius.button} testID="save-pulse">
        <Button
          kind="secondary"
          icon={isStored ? 'check' : undefined}
          label={t(isStored ? 'profile.saved' : 'common.save')}
          testID="profile-save"
          onPress={() => save()}
        />
      </Pulse>
    </Card>
  );
}
