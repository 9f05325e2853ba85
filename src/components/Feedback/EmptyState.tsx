import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, type IconName } from '../Text/Icon';
import { Type } from '../Text/Type';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={40} color="faint" />
        </View>
      )}
      <Type variant="strong" centred>
        {title}
      </Type>
      <Type variant="caption" centred>
        {message}
      </Type>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingVertical: space.gap },
  icon: { alignItems: 'center', marginBottom: 8 },
  action: { marginTop: space.inset },
});
