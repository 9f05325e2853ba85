import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../contexts/ThemeContext';
import { useIsSideways } from '../../hooks/useIsSideways';
import { usePinsFooter } from '../../hooks/usePinsFooter';
import { size, space } from '../../theme';
import { Type } from '../Text/Type';
import { layout } from './layout';
import { Scroller } from './Scroller';

interface FrameProps {
  /** The tab bar keeps it clear of the home bar. */
  inTabs?: boolean;
  /** The content starts behind the status bar, which a veil keeps readable. */
  underStatusBar?: boolean;
  children?: ReactNode;
}

/** A screen's background, clear of the system's bars and the keyboard. */
export function ScreenFrame({ inTabs, underStatusBar, children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  const frame = {
    backgroundColor,
    paddingTop: underStatusBar ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View style={[layout.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
      {underStatusBar && <View style={[styles.veil, { backgroundColor, height: insets.top }]} />}
    </View>
  );
}

interface Props extends Omit<FrameProps, 'underStatusBar'> {
  header?: ReactNode;
  /** Comes first, from edge to edge. With no header, it starts behind the status bar. */
  picture?: ReactNode;
  /** Comes before the children. */
  lead?: ReactNode;
  /** The main actions. They stay in view where there is room, and else end the scroll. */
  footer?: ReactNode;
}

/** A centred column that scrolls. On its side, a picture and a lead get a column of their own. */
export function Screen({ inTabs, header, picture, lead, footer, children }: Props): ReactElement {
  const isPinned = usePinsFooter();
  const isSplit = useIsSideways() && Boolean(picture || lead);
  const content = [layout.column, layout.grow, screenStyles.content, isSplit && styles.packed];
  const actions = footer && (
    <View style={[layout.column, screenStyles.footer, isSplit && styles.packedFooter]}>
      {footer}
    </View>
  );
  return (
    <ScreenFrame inTabs={inTabs} underStatusBar={Boolean(picture) && !header && !isSplit}>
      {header && <View style={[layout.column, isSplit && styles.wide]}>{header}</View>}
      <View style={[layout.fill, styles.panes, isSplit && [layout.column, styles.wide]]}>
        {isSplit && (
          <Scroller style={layout.fill} contentContainerStyle={layout.grow}>
            {picture}
            {lead && <View style={content}>{lead}</View>}
          </Scroller>
        )}
        <View style={layout.fill}>
          <Scroller style={layout.fill} contentContainerStyle={layout.grow}>
            {!isSplit && picture && <View style={layout.column}>{picture}</View>}
            <View style={content}>
              {!isSplit && lead}
              {children}
            </View>
            {!isPinned && actions}
          </Scroller>
          {isPinned && actions}
        </View>
      </View>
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
  content: { padding: space.gutter, gap: space.gap },
  footer: { padding: space.gutter, paddingTop: space.tight, gap: space.tight },
});

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.55, pointerEvents: 'none' },
  panes: { flexDirection: 'row' },
  wide: { maxWidth: 2 * size.column },
  packed: { paddingVertical: space.tight, gap: space.tight },
  packedFooter: { paddingTop: 4, paddingBottom: space.tight },
});
