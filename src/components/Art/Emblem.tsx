import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { emblemArt } from '../../art/tomato';
import { fonts } from '../../theme';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Picture } from './Picture';

/** A level's tomato, with its number laid on top. */
export function Emblem({ level, size, testID }: ArtProps & { level: number }): ReactElement {
  const { drawing, ink } = emblemArt(level);
  return (
    <ArtFrame size={size} testID={testID}>
      <Picture drawing={drawing} size={size} />
      <View style={styles.belly}>
        <Text
          allowFontScaling={false}
          style={[styles.number, { color: ink, fontSize: size * 0.36 }]}
        >
          {level}
        </Text>
      </View>
    </ArtFrame>
  );
}

const styles = StyleSheet.create({
  belly: {
    position: 'absolute',
    top: '31%',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontFamily: fonts.extraBold, includeFontPadding: false, userSelect: 'none' },
});
