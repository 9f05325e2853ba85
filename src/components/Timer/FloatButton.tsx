import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { radius, size } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';
import { useTimerOverlays } from './TimerOverlays';

/** Any larger, and it would push the session's title off centre. */
const LARGEST_CAPTION = 16;

/** Opens the floating timer and closes it again, where the platform has such a window. */
export function FloatButton({ testID }: { testID: string }): ReactElement | null {
  const { t } = useTranslation();
  const isFloating = useTimerOverlays(open => open.isFloating);
  const captionSize = Math.min(useFontSize('label'), LARGEST_CAPTION);
  if (!usePlatformServices().FloatingWindow) return null;
  const color = isFloating ? 'accent' : 'secondary';
  return (
    <Tappable
      aria-pressed={isFloating}
      testID={testID}
      onPress={() => useTimerOverlays.setState({ isFloating: !isFloating })}
      style={[layout.centre, styles.button]}
    >
      <Icon name="picture-in-picture-bottom-right-outline" color={color} />
      <Type variant="strong" size={captionSize} color={color}>
        {t('session.float.open')}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    marginLeft: 'auto',
    borderRadius: radius.pill,
  },
});
