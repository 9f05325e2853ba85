import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { expectSecondTap, isSecondTap } from './doubleTap';
import { spaceKeyProps } from './spaceKeyProps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  /** For a control that changes the screen: a double tap must not press what takes its place. */
  swallowsDoubleTap?: boolean;
}

/** Everything that can be pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { style, onPress, swallowsDoubleTap, role = 'button', ...rest } = props;

  function press(event?: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (swallowsDoubleTap) expectSecondTap(event);
    void onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [
        style,
        (pressed || rest.disabled) && { opacity: pressed ? 0.7 : 0.4 },
      ]}
      {...(role !== 'button' && spaceKeyProps(press))}
      {...rest}
    />
  );
}
