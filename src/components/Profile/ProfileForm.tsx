import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import { radius, space } from '../../theme';
import { Button } from '../Controls/Button';
import { Field } from '../Controls/Field';
import { Pulse } from '../Graphics/Pulse';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { AvatarPicker } from './AvatarPicker';
import type { ProfileDraft } from './useProfileDraft';

/** With less room than this, the name goes under the photo. */
const NAME_WIDTH = 140;

export function ProfileForm({ draft }: { draft: ProfileDraft }): ReactElement {
  const { t } = useTranslation();
  const { control, photo, setPhoto, isStored, save } = draft;
  return (
    <Card style={{ gap: space.inset }}>
      <View style={styles.row}>
        <AvatarPicker photo={photo} onChange={setPhoto} />
        <View style={[layout.grow, layout.shrink, { flexBasis: NAME_WIDTH * useTextScale() }]}>
          <Field
            control={control}
            name="displayName"
            label={t('profile.name')}
            autoCapitalize="words"
            testID="name-input"
            onSubmitEditing={() => void save()}
          />
        </View>
      </View>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inset,
  },
});
