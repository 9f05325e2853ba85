import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { usePinsFooter } from '../../hooks/usePinsFooter';
import { space } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { layout } from '../Layout/layout';
import { Overlay, type OverlayProps } from './Overlay';
import { screenStyles } from '../Layout/Screen';
import { Scrim } from './Scrim';

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 260 };

interface Props extends OverlayProps {
  /** A sheet with a footer takes the full height. One without is as tall as its content. */
  footer?: ReactNode;
}

export function Sheet({ label, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isPinned = usePinsFooter() && Boolean(footer);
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
        <View testID="sheet" style={[layout.column, styles.stage]}>
          <BottomSheet
            enablePanDownToClose
            enableDynamicSizing={!footer}
            snapPoints={footer ? FULL_HEIGHT : undefined}
            topInset={insets.top + space.tight}
            animationConfigs={SLIDE}
            onClose={onClose}
            handleComponent={null}
            backgroundComponent={null}
            // By default the whole sheet reads as one slider, which hides what is in it.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            style={[styles.sheet, surface]}
          >
            <View style={styles.close}>
              <RoundButton
                icon="close"
                label={t('common.close')}
                testID="sheet-close"
                onPress={onClose}
              />
            </View>
            <BottomSheetScrollView>
              <View style={screenStyles.content} tabIndex={0}>
                {children}
              </View>
              {!isPinned && end}
            </BottomSheetScrollView>
            {isPinned && end}
            <View style={[styles.grip, { backgroundColor: colors.outline }]} />
          </BottomSheet>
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
  close: { position: 'absolute', top: 6, right: 6, zIndex: 1 },
  grip: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
  },
});
