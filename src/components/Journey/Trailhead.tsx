import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { journeyPlace } from '../../rules/journey/journey';
import { radius } from '../../theme';
import { Landscape } from './Landscape';

/** Far enough along to show that a walk leaves a trail. */
const WALKED = 0.3;

/** The first route, with a new tomato on its way. It is as wide as its parent. */
export function Trailhead({ height }: { height: number }): ReactElement {
  const [width, setWidth] = useState(0);
  const route = journeyPlace(0).route.id;
  return (
    <View
      style={[styles.frame, { height }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Landscape route={route} width={width} height={height} fraction={WALKED} level={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', marginBottom: 8, borderRadius: radius.card, overflow: 'hidden' },
});
