import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../../hooks/useStack';
import { size, space } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { FloatButton } from '../Timer/FloatButton';

export function SessionHeader({ children }: { children: ReactNode }): ReactElement {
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
      <View style={styles.middle}>{children}</View>
      <View style={styles.corner}>
        <FloatButton testID="float-timer" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.inset,
  },
  corner: { minWidth: size.target },
});
