import { Children, createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { radius, size, space, type ThemeColor } from '../../theme';
import { Icon, type IconName } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable, type TappableProps } from './Tappable';
import { Type, useFontSize } from '../Text/Type';

const KINDS = {
  primary: { fill: 'button', ink: 'onButton' },
  secondary: { fill: 'raised', ink: 'text' },
  danger: { fill: 'raised', ink: 'danger' },
  break: { fill: 'breakFill', ink: 'onBreak' },
  secondaryBreak: { fill: 'raised', ink: 'break' },
} satisfies Record<string, { fill: ThemeColor; ink: ThemeColor }>;

export type ButtonKind = keyof typeof KINDS;

/** Whether a button shares its row with two or more others. */
const CrowdedContext = createContext(false);

interface Props extends TappableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
}

export function Button({ label, kind = 'primary', icon, ...rest }: Props): ReactElement {
  const { fill, ink } = KINDS[kind];
  const isMain = fill !== 'raised';
  const isCrowded = useContext(CrowdedContext);
  const variant = isMain ? 'heading' : 'strong';
  const fontSize = useFontSize(isCrowded ? 'caption' : variant);
  const look = {
    backgroundColor: useColors()[fill],
    minHeight: isMain ? size.control : size.target,
  };
  return (
    <Tappable style={[styles.button, isCrowded && styles.crowded, look]} {...rest}>
      {icon && <Icon name={icon} size={isCrowded ? 16 : 20} color={ink} />}
      <Type variant={variant} size={fontSize} color={ink} centred style={layout.shrink}>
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

/** Up to three buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isCrowded = Children.toArray(children).length > 2;
  const cell = [styles.cell, isCrowded ? styles.third : styles.half];
  return (
    <CrowdedContext value={isCrowded}>
      <View style={[layout.tiles, styles.row]}>
        {Children.map(children, button => button && <View style={cell}>{button}</View>)}
      </View>
    </CrowdedContext>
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
  crowded: { gap: 4, paddingHorizontal: 6 },
  row: { gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  half: { minWidth: '40%' },
  third: { minWidth: '26%' },
});
