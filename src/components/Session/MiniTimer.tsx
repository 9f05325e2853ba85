import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { layout } from '../Layout/layout';
import type { TimerControl } from './timerControls';

interface Props {
  control: TimerControl;
  children: ReactNode;
}

/** The timer away from its own screen: a figure and its caption, beside one button. */
export function MiniTimer({ control, children }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <View style={styles.figures}>{children}</View>
      <RoundButton {...control} diameter={size.control} />
    </View>
  );
}

const styles = StyleSheet.create({ figures: { flex: 1, alignItems: 'flex-start', gap: 4 } });
