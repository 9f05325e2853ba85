import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../components/Controls/Button';
import { layout } from '../components/Layout/layout';
import { Screen, ScreenTitle } from '../components/Layout/Screen';
import { LevelProgress } from '../components/Level/LevelProgress';
import { LifetimeTotals } from '../components/Profile/LifetimeTotals';
import { ProfileForm } from '../components/Profile/ProfileForm';
import { ShareProgressButton } from '../components/Profile/ShareProgressButton';
import { useProfileDraft } from '../components/Profile/useProfileDraft';
import { useStack } from '../hooks/useStack';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const draft = useProfileDraft();
  const identity = (
    <>
      <View style={[layout.row, styles.heading]}>
        <ScreenTitle title={t('common.tabs.profile')} />
        <RoundButton
          kind="secondary"
          icon="cog-outline"
          label={t('settings.title')}
          testID="open-settings"
          onPress={() => stack.navigate('Settings')}
        />
      </View>
      <ProfileForm draft={draft} />
    </>
  );
  return (
    <Screen inTabs lead={identity} footer={<ShareProgressButton draft={draft} />}>
      <LevelProgress />
      <LifetimeTotals />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
