import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { size, space } from '../../theme';
import { RoundButton } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable } from '../Controls/Tappable';
import { Type } from '../Text/Type';

const KINDS = {
  success: { icon: 'check-circle-outline', color: 'accent', visibilityTime: 2500 },
  warning: { icon: 'alert-circle-outline', color: 'gold', visibilityTime: 8000 },
} as const;

interface Extras {
  detail?: string;
  /** A toast that offers a retry stays until it is dealt with. */
  onRetry?(): unknown;
}

export function showToast(type: keyof typeof KINDS, text: string, extras: Extras = {}): void {
  const { visibilityTime } = KINDS[type];
  Toast.show({ type, text1: text, props: extras, visibilityTime, autoHide: !extras.onRetry });
  AccessibilityInfo.announceForAccessibility(text);
}

function ToastCard({
  type,
  text1,
  props,
  isVisible,
}: ToastConfigParams<Extras>): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, color } = type === 'success' ? KINDS.success : KINDS.warning;
  if (!isVisible) return null;
  return (
    <View style={[layout.column, styles.margin, !props.onRetry && layout.untouchable]}>
      <Card
        role="alert"
        testID="toast"
        style={[
          layout.row,
          styles.toast,
          { backgroundColor: colors.raised, borderColor: colors[color] },
        ]}
      >
        <Icon name={icon} color={color} />
        <View style={layout.fill}>
          <Type variant="strong">{text1}</Type>
          {props.detail ? <Type variant="caption">{props.detail}</Type> : null}
        </View>
        {props.onRetry && (
          <>
            <Tappable testID="retry-save" onPress={props.onRetry} style={styles.retry}>
              <Type variant="strong" color="accent">
                {t('common.retry')}
              </Type>
            </Tappable>
            <RoundButton icon="close" label={t('common.close')} onPress={() => Toast.hide()} />
          </>
        )}
      </Card>
    </View>
  );
}

const drawToast: ToastConfig[string] = params => <ToastCard {...params} />;
const config = { success: drawToast, warning: drawToast };

/** Draws toasts, and raises one for each notice from the store. */
export function Toasts(): ReactElement {
  const { t } = useTranslation();
  const { retrySave } = useActions();
  const notice = useAppState(state => state.notice);

  useEffect(() => {
    if (!notice) return;
    const { kind } = notice;
    const onRetry = kind === 'saveFailed' ? retrySave : undefined;
    showToast('warning', t(`notices.${kind}.text`), {
      detail: t(`notices.${kind}.detail`),
      onRetry,
    });
    return onRetry && (() => Toast.hide());
  }, [notice, retrySave, t]);

  return <Toast config={config} topOffset={useSafeAreaInsets().top + size.control} />;
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.gap },
  toast: { gap: 8, paddingVertical: space.tight, paddingRight: 8, minHeight: size.control },
  retry: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
