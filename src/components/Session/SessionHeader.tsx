import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../../hooks/useStack';
import { size, space } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { SessionTitle } from './SessionCaptions';

export function SessionHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useStack();
  return (
    <View style={styles.header}>
      <RoundButton
        icon="chevron-down"
        label={t('session.hide')}
        testID="hide-session"
        onPress={goBack}
      />
      <View style={styles.middle}>
        <SessionTitle />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: size.target + 6,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.inset,
  },
});
