import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Type } from './Type';

interface Props {
  icon: IconName;
  text: string;
  testID?: string;
}

/** One line about something that is not working as the user might expect. */
export function Hint({ icon, text, testID }: Props): ReactElement {
  return (
    <View role="alert" testID={testID} style={styles.hint}>
      <Icon name={icon} size={16} color="gold" />
      <Type variant="caption" style={layout.shrink}>
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
