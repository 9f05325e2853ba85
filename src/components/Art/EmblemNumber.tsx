import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../theme';

interface EmblemNumberProps {
  level: number;
  color: string;
  /** The side of the tomato's square, which is centred in the frame. */
  tomatoSize: number;
}

/** Laid over the picture, since text inside an SVG loses its font when a card is captured. */
export function EmblemNumber({ level, color, tomatoSize }: EmblemNumberProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.belly, { top: tomatoSize * 0.32 }]}>
      <Text
        allowFontScaling={false}
        style={[styles.number, { color, fontSize: tomatoSize * 0.36 }]}
      >
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  belly: { alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: fonts.extraBold, includeFontPadding: false, userSelect: 'none' },
});
