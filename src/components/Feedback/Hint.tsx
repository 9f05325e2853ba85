import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Warning } from './Warning';

interface Props {
  icon: IconName;
  text: string;
}

/** One line about something that is not working as the user might expect. */
export function Hint({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color="gold" />
      <Warning text={text} color="secondary" style={layout.shrink} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
