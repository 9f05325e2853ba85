import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { sliderProps } from './sliderProps';

interface Props {
  label: string;
  count: number;
  index: number;
  valueText: string;
  /** The index can be past either end. */
  onChoose(index: number): void;
  onOpen(): void;
  children: ReactNode;
}

/** A month's bars are each too thin for a finger, so all are one target, to tap or slide along. */
export function BarSlider(props: Props): ReactElement {
  const { label, count, index, valueText, onChoose, onOpen, children } = props;
  const width = useRef(1);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onChoose(Math.floor((count * nativeEvent.locationX) / width.current));
  return (
    <View
      {...sliderProps({ step: by => onChoose(index + by), open: onOpen })}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={valueText}
      testID="stats-bars"
      onLayout={event => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onFocus={() => onChoose(index)}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone measures a touch from the view that it hit, so it must never hit a bar.
  slider: { pointerEvents: 'box-only', cursor: 'pointer' },
});
