import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useColors } from '../../contexts/ThemeContext';
import { space, type ThemeColor } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { Glow } from '../Graphics/Glow';
import { layout } from '../Layout/layout';
import { type ScrollEdges, watchScrollEdges } from '../Layout/scrollEdges';
import { Type } from '../Text/Type';

const FADE = { transitionProperty: 'opacity', transitionDuration: 200 } as const;

export interface SheetChrome {
  /** Stands beside Close, and stays there while the content scrolls. */
  title?: string;
  /** A pool of light behind the sheet's top, until that is scrolled away. */
  glow?: ThemeColor;
  edges: ScrollEdges;
  onClose?(): void;
}

/** The library draws the two parts below itself, and passes them no props of ours. */
export const SheetChromeContext = createContext<SheetChrome>({ edges: watchScrollEdges() });

export function SheetHeader(): ReactElement {
  const { t } = useTranslation();
  const { title, onClose } = useContext(SheetChromeContext);
  return (
    <View>
      <View style={[styles.grip, { backgroundColor: useColors().outline }]} />
      <View style={styles.bar}>
        {title !== undefined && (
          <Type variant="title" role="heading" style={[layout.fill, styles.title]}>
            {title}
          </Type>
        )}
        <RoundButton
          icon="close"
          label={t('common.close')}
          testID="sheet-close"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

export function SheetGlow(): ReactElement | null {
  const { glow, edges } = useContext(SheetChromeContext);
  const opacity = useStore(edges.hasMore, more => (more.top ? 0 : 1));
  return glow ? (
    <Animated.View style={[layout.untouchable, styles.glow, FADE, { opacity }]}>
      <Glow color={glow} y={38} reach={62} />
    </Animated.View>
  ) : null;
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: 8,
    paddingLeft: space.gutter,
    paddingRight: 6,
  },
  title: { paddingVertical: 9 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
});
