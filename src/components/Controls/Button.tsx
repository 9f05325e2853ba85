import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { radius, size, space, type ThemeColor } from '../../theme';
import { Icon, type IconName } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable, type TappableProps } from './Tappable';
import { Type } from '../Text/Type';

const KINDS = {
  primary: { fill: 'button', ink: 'onButton' },
  secondary: { fill: 'raised', ink: 'text' },
  danger: { fill: 'raised', ink: 'danger' },
} satisfies Record<string, { fill: ThemeColor; ink: ThemeColor }>;

export type ButtonKind = keyof typeof KINDS;

interface Props extends TappableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
}

export function Button({ label, kind = 'primary', icon, ...rest }: Props): ReactElement {
  const { fill, ink } = KINDS[kind];
  const isPrimary = kind === 'primary';
  const look = {
    backgroundColor: useColors()[fill],
    minHeight: isPrimary ? size.control : size.target,
  };
  return (
    <Tappable style={[styles.button, look]} {...rest}>
      {icon && <Icon name={icon} color={ink} />}
      <Type variant={isPrimary ? 'heading' : 'strong'} color={ink} centred style={layout.shrink}>
        {label}
      </Type>
    </Tappable>
  );
}

export interface RoundButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  /** Without one, only the icon shows. */
  kind?: ButtonKind;
  diameter?: number;
}

export function RoundButton(props: RoundButtonProps): ReactElement {
  const { label, icon, kind, diameter = size.target, ...rest } = props;
  const colors = useColors();
  const look = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: kind && colors[KINDS[kind].fill],
  };
  return (
    <Tappable aria-label={label} style={[layout.centre, look]} {...rest}>
      <Icon name={icon} size={Math.round(diameter * 0.48)} color={kind && KINDS[kind].ink} />
    </Tappable>
  );
}

/** Two buttons side by side, or stacked when their labels need the room. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={layout.tiles}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radius.button,
    paddingHorizontal: space.gap,
    paddingVertical: 8,
  },
  half: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
