import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../Controls/Button';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

export function BackHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton icon="arrow-left" label={t('common.back')} testID="back" onPress={goBack} />
      <Type variant="title" role="heading" style={layout.fill}>
        {title}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 6, paddingBottom: 0 },
});
