import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { size, type ThemeColor } from '../../theme';
import { layout } from '../Layout/layout';
import { Icon, type IconName } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  tint?: ThemeColor;
}

/** A small pill inside a full-sized target. In a row, it gives way by cutting its text. */
export function Chip({ label, icon, tint = 'text', style, ...rest }: Props): ReactElement {
  return (
    <Tappable style={[layout.shrink, styles.target, style]} {...rest}>
      <View style={[styles.pill, { backgroundColor: useColors().raised }]}>
        {icon && <Icon name={icon} size={16} color={tint} />}
        <Type
          variant="strong"
          size={useFontSize('caption')}
          color={tint}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </Type>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: size.target / 2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: size.target,
    paddingHorizontal: 13,
    paddingVertical: 10,
  },
});
