import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useTextScale } from '../../contexts/TextScaleContext';
import { useColors } from '../../contexts/ThemeContext';
import { useUpdateOffer } from '../../hooks/useUpdateOffer';
import { size, space, type ThemeColor } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { Tappable, type TappableProps } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Icon, type IconName } from '../Text/Icon';
import { Type } from '../Text/Type';

interface StripProps {
  icon: IconName;
  tint: ThemeColor;
  text: string;
  detail?: string;
  testID: string;
  /** Its buttons. */
  children: ReactNode;
}

function Strip({ icon, tint, text, detail, testID, children }: StripProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // With large text, the screen below needs the room more.
  const isBrief = useTextScale() > 1;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const frame = {
    backgroundColor: colors.raised,
    borderBottomColor: colors[tint],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID={testID} style={[styles.strip, frame]}>
      <View style={[layout.column, layout.row, styles.row]}>
        {!isBrief && <Icon name={icon} color={tint} />}
        <View role="alert" style={[layout.fill, styles.words]}>
          <Type variant={isBrief ? 'caption' : 'strong'} color="text">
            {text}
          </Type>
          {detail !== undefined && !isBrief && <Type variant="caption">{detail}</Type>}
        </View>
        {children}
      </View>
    </View>
  );
}

function StripButton({ label, ...rest }: TappableProps & { label: string }): ReactElement {
  return (
    <Tappable style={[layout.centre, styles.button]} {...rest}>
      <Type variant="strong" color="accent">
        {label}
      </Type>
    </Tappable>
  );
}

/** Says what lasts until it is dealt with. It stands above the screens, so it covers nothing. */
export function StatusStrip({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { retrySave } = useActions();
  const isUnsaved = useAppState(state => state.isUnsaved && state.phase === 'ready');
  const update = useUpdateOffer();
  const insets = useSafeAreaInsets();
  const below = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={layout.fill}>
      {isUnsaved && (
        <Strip
          icon="alert-circle-outline"
          tint="gold"
          text={t('notices.saveFailed.text')}
          detail={t('notices.saveFailed.detail')}
          testID="unsaved-mark"
        >
          <StripButton label={t('common.retry')} testID="retry-save" onPress={retrySave} />
        </Strip>
      )}
      {update && (
        <Strip icon="update" tint="accent" text={t('notices.update.text')} testID="update-offer">
          <StripButton
            label={t('notices.update.action')}
            testID="update-now"
            onPress={update.accept}
          />
          <RoundButton
            icon="close"
            label={t('notices.update.later')}
            testID="update-later"
            onPress={update.putOff}
          />
        </Strip>
      )}
      <SafeAreaInsetsContext value={isUnsaved || update ? below : insets}>
        <View style={layout.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 2, zIndex: 1 },
  row: { gap: 8, paddingLeft: space.gap },
  words: { paddingVertical: 6 },
  button: { minHeight: size.target, minWidth: size.target, paddingHorizontal: space.gap },
});
