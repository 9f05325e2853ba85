import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { size } from '../../theme';
import { layout } from '../Layout/layout';
import { Tappable } from './Tappable';
import { Type } from '../Text/Type';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  testID: string;
}

/** The whole row is the switch, since a walking thumb would miss a small one. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.button, borderColor: colors.button }
    : { backgroundColor: colors.raised, borderColor: colors.outline };
  const thumb = { backgroundColor: value ? colors.onButton : colors.outline };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Type variant="strong">{label}</Type>
        {detail !== undefined && <Type variant="caption">{detail}</Type>}
      </View>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, thumb, value && styles.on]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  on: { alignSelf: 'flex-end' },
});
