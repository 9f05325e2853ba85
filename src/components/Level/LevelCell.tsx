import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { minXpOf } from '../../rules/experience/levels';
import { Emblem } from '../Art/Emblem';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { Icon } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';

interface Props {
  level: number;
  /** The user's own level. */
  reached: number;
  onShare(): void;
}

/** One of the twelve. A level that has been reached leads to its card. */
export function LevelCell({ level, reached, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  const isReached = level <= reached;
  const words = { level, title: levelTitle(level), xp: useFormats().number(minXpOf(level)) };
  const style: StyleProp<ViewStyle> = [
    useCardStyle(level === reached),
    styles.cell,
    { flexBasis: useLargeText() ? '100%' : '30%' },
  ];
  const content = (
    <>
      <Emblem level={level} size={60} />
      <Type variant="strong" size={useFontSize('caption')} centred style={styles.title}>
        {words.title}
      </Type>
      <Type variant="caption" color={isReached ? 'accent' : 'secondary'}>
        {t('common.xpAmount', words)}
      </Type>
      <View style={styles.mark}>
        <Icon
          name={isReached ? 'share-variant' : 'lock-outline'}
          size={15}
          color={isReached ? 'accent' : 'faint'}
        />
      </View>
    </>
  );
  const shared = { style, testID: `level-${level}`, children: content };
  return isReached ? (
    <Tappable aria-label={t('level.reached', words)} onPress={onShare} {...shared} />
  ) : (
    <View accessible role="img" aria-label={t('level.ahead', words)} {...shared} />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 4 },
  title: { flexGrow: 1 },
  mark: { position: 'absolute', top: 8, right: 8 },
});
