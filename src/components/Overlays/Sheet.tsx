import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { usePinsFooter } from '../../hooks/usePinsFooter';
import { space } from '../../theme';
import { browserOnly } from '../Layout/browserOnly';
import { layout } from '../Layout/layout';
import { pageMarks } from '../Layout/pageMarks';
import { watchScrollEdges } from '../Layout/scrollEdges';
import { ScrollCue } from '../Layout/Scroller';
import { Overlay, type OverlayProps } from './Overlay';
import { screenStyles } from '../Layout/Screen';
import { Scrim } from './Scrim';
import { type SheetChrome, SheetChromeContext, SheetGlow, SheetHeader } from './SheetChrome';

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 260 };

interface Props extends OverlayProps, Pick<SheetChrome, 'title' | 'glow'> {
  /** A sheet with a footer takes the full height. One without is as tall as its content. */
  footer?: ReactNode;
}

export function Sheet({ label, title, glow, onClose, footer, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A Summary can cover the sheet's screen with no tap.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);
  const isPinned = usePinsFooter() && Boolean(footer);
  const [edges] = useState(watchScrollEdges);
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  const end = (
    <View style={[Boolean(footer) && screenStyles.footer, { marginBottom: insets.bottom }]}>
      {footer}
    </View>
  );
  return (
    <Overlay label={label} onClose={onClose}>
      {/* On Android a gesture root takes every touch, so the scrim goes inside it. */}
      <GestureHandlerRootView style={layout.fill}>
        <Scrim onPress={onClose} />
        <View {...pageMarks.slideStage} style={[layout.column, styles.stage]}>
          <SheetChromeContext value={{ title, glow, edges, onClose }}>
            <BottomSheet
              enablePanDownToClose
              enableDynamicSizing={!footer}
              snapPoints={footer ? FULL_HEIGHT : undefined}
              topInset={insets.top + space.tight}
              animationConfigs={SLIDE}
              onClose={onClose}
              handleComponent={SheetHeader}
              backgroundComponent={SheetGlow}
              // By default the whole sheet reads as one slider, which hides what is in it.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              style={[styles.sheet, surface]}
            >
              <ScrollCue edges={edges} style={layout.fill}>
                {watchers => (
                  <BottomSheetScrollView {...watchers}>
                    <View
                      style={[screenStyles.content, styles.content]}
                      {...browserOnly({ tabIndex: 0 })}
                    >
                      {children}
                    </View>
                    {!isPinned && end}
                  </BottomSheetScrollView>
                )}
              </ScrollCue>
              {isPinned && end}
            </BottomSheet>
          </SheetChromeContext>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  content: { paddingTop: 4 },
});
