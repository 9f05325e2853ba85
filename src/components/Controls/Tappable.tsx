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
  /** For an action that is costly to repeat or to follow by mistake. */
  swallowsDoubleTap?: boolean;
}

/** Everything that can be pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { style, onPress, swallowsDoubleTap, role = 'button', ...rest } = props;

  function press(event?: GestureResponderEvent): void {
    if (!isSecondTap(event, { name: rest.testID, once: swallowsDoubleTap })) void onPress?.();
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
