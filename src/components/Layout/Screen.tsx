import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { usePinsFooter } from '../../hooks/usePinsFooter';
import { space } from '../../theme';
import { layout } from './layout';
import { Type } from '../Text/Type';

interface FrameProps {
  /** The tab bar keeps it clear of the home bar. */
  inTabs?: boolean;
  children?: ReactNode;
}

/** A screen's background, clear of the system's bars and the keyboard. */
export function ScreenFrame({ inTabs, children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: useColors().background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View testID="screen" style={[layout.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface Props extends FrameProps {
  header?: ReactNode;
  /** The main actions. They stay in view where there is room, and else end the scroll. */
  footer?: ReactNode;
}

/** A centred column that scrolls. */
export function Screen({ inTabs, header, footer, children }: Props): ReactElement {
  const isPinned = usePinsFooter();
  const actions = footer && <View style={[layout.column, screenStyles.footer]}>{footer}</View>;
  return (
    <ScreenFrame inTabs={inTabs}>
      {header && <View style={layout.column}>{header}</View>}
      <ScrollView contentContainerStyle={screenStyles.grow} keyboardShouldPersistTaps="handled">
        <View style={[layout.column, screenStyles.grow, screenStyles.content]}>{children}</View>
        {!isPinned && actions}
      </ScrollView>
      {isPinned && actions}
    </ScreenFrame>
  );
}

export function ScreenTitle({ title }: { title: string }): ReactElement {
  return (
    <Type variant="display" role="heading">
      {title}
    </Type>
  );
}

export const screenStyles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { padding: space.gutter, gap: space.gap },
  footer: { padding: space.gutter, paddingTop: space.tight, gap: space.tight },
});
