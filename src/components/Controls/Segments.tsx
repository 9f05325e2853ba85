import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import { useColors } from '../../contexts/ThemeContext';
import { radius, size } from '../../theme';
import { Tappable } from './Tappable';
import { Type } from '../Text/Type';

const WIDTH = { perLetter: 8, margins: 24 };

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  onChange(option: NoInfer<Value>): unknown;
  /** Each segment gets this with "-" and its value. */
  testID: string;
}

export function Segments<Value extends string>(props: Props<Value>): ReactElement {
  const colors = useColors();
  const letters = Math.max(...props.options.map(option => props.labelOf(option).length));
  const flexBasis = (letters * WIDTH.perLetter + WIDTH.margins) * useTextScale();
  const chosen = { backgroundColor: colors.track, borderColor: colors.accent };
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, { backgroundColor: colors.raised }]}
    >
      {props.options.map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === props.value}
          testID={`${props.testID}-${option}`}
          onPress={() => props.onChange(option)}
          style={[styles.segment, { flexBasis }, option === props.value && chosen]}
        >
          <Type variant="strong" color={option === props.value ? 'text' : 'secondary'} centred>
            {props.labelOf(option)}
          </Type>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
