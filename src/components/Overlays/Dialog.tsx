import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePinsFooter } from '../../hooks/usePinsFooter';
import { space } from '../../theme';
import { Button, type ButtonKind } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Scroller } from '../Layout/Scroller';
import { noteOpenDialog } from './openDialogs';
import { Overlay, type OverlayProps } from './Overlay';
import { Scrim } from './Scrim';
import { Type } from '../Text/Type';

/** When the keyboard leaves less than this, the fields need all of it. */
const SQUEEZED_HEIGHT = 320;

interface PopupProps extends OverlayProps {
  /** It stays in view where there is room, and else ends the scroll. */
  footer?: ReactNode;
}

/** A card above a dimmed screen, clear of the keyboard. */
export function Popup({ children, footer, ...overlay }: PopupProps): ReactElement {
  const [isSqueezed, setSqueezed] = useState(false);
  const isPinned = usePinsFooter() && !isSqueezed && Boolean(footer);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(noteOpenDialog, []);
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Scrim onPress={overlay.onClose} />
        <View
          style={[styles.stage, { marginTop: top, marginBottom: bottom }]}
          onLayout={event => setSqueezed(event.nativeEvent.layout.height < SQUEEZED_HEIGHT)}
        >
          <Card style={styles.card}>
            <Scroller
              surface="card"
              contentContainerStyle={[styles.content, isPinned && styles.aboveFooter]}
            >
              {children}
              {!isPinned && footer}
            </Scroller>
            {isPinned && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface Props {
  title: string;
  message?: string;
  confirm?: { label: string; kind?: ButtonKind; disabled?: boolean; onPress(): unknown };
  cancelLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog(props: Props): ReactElement {
  const { title, message, confirm, cancelLabel, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Popup label={title} onClose={onClose}>
      <Type variant="title" role="heading">
        {title}
      </Type>
      {message !== undefined && <Type color="secondary">{message}</Type>}
      {children}
      <View style={styles.actions}>
        <Button
          kind="secondary"
          label={cancelLabel ?? t('common.cancel')}
          testID="cancel"
          onPress={onClose}
        />
        {confirm && <Button {...confirm} testID="confirm" />}
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    padding: 0,
    borderRadius: 24,
    overflow: 'hidden',
  },
  content: { padding: 20, gap: space.gap },
  aboveFooter: { paddingBottom: space.tight },
  footer: { paddingTop: space.tight },
  // Cancel comes first for the keyboard, so that a stray Space or Enter destroys nothing.
  actions: { flexDirection: 'column-reverse', gap: space.tight, marginTop: 4 },
});
