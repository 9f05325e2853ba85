import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './doubleTap';
import { spaceKeyProps } from './spaceKeyProps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** A stepper's button, on which every tap of a quick run counts. */
  repeats?: boolean;
}

/** Everything that can be pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { style, onPress, repeats, role = 'button', ...rest } = props;

  function press(event?: GestureResponderEvent): void {
    if (!rest.disabled && !isSecondTap(event, repeats)) void onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      // Or VoiceOver would press with a touch of its own, which could pass for a second tap.
      onAccessibilityTap={() => press()}
      style={({ pressed }) => [
        style,
        (pressed || rest.disabled) && { opacity: pressed ? 0.7 : 0.4 },
      ]}
      {...(role !== 'button' && spaceKeyProps(press))}
      {...rest}
    />
  );
}
