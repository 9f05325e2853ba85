import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useColors } from '../../contexts/ThemeContext';
import { size, space } from '../../theme';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';

const KINDS = {
  success: { icon: 'check-circle-outline', color: 'accent', visibilityTime: 2500 },
  warning: { icon: 'alert-circle-outline', color: 'gold', visibilityTime: 8000 },
} as const;

export interface ToastMessage {
  type: keyof typeof KINDS;
  text: string;
  detail?: string;
}

function ToastCard({ type, text, detail }: ToastMessage): ReactElement {
  const colors = useColors();
  const { icon, color } = KINDS[type];
  return (
    <View style={[layout.column, layout.untouchable, styles.margin]}>
      <Card
        role="alert"
        testID="toast"
        style={[
          layout.row,
          styles.toast,
          { backgroundColor: colors.raised, borderColor: colors[color] },
        ]}
      >
        <Icon name={icon} color={color} />
        <View style={layout.fill}>
          <Type variant="strong">{text}</Type>
          {detail ? <Type variant="caption">{detail}</Type> : null}
        </View>
      </Card>
    </View>
  );
}

const config: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastMessage)} />,
};

/** Shows each new message for a while. */
export function ToastLayer({ message }: { message: ToastMessage }): ReactElement {
  useEffect(() => {
    // The library's own timer restarts a render late, and can meanwhile hide the new message.
    Toast.show({ type: 'card', props: message, autoHide: false });
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => Toast.hide(), KINDS[message.type].visibilityTime);
    return () => clearTimeout(timer);
  }, [message]);

  return <Toast type="card" config={config} topOffset={useSafeAreaInsets().top + size.control} />;
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.gap },
  toast: { gap: 8, paddingVertical: space.tight, paddingRight: 8, minHeight: size.control },
});
