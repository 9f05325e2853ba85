import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { minXpOf, TOP_LEVEL } from '../../rules/experience/levels';
import { Emblem } from '../Art/Emblem';
import { GoldenTomato } from '../Art/GoldenTomato';
import { useCardStyle } from '../Layout/Card';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Type, useFontSize } from '../Text/Type';

const EMBLEM = 60;

function LevelCell({ level, reached }: { level: number; reached: number }): ReactElement {
  const { t } = useTranslation();
  const xp = useFormats().number(minXpOf(level));
  const isReached = level <= reached;
  const spoken = t(isReached ? 'level.reached' : 'level.ahead', {
    level,
    title: levelTitle(level),
    xp,
  });
  const flexBasis = useLargeText() ? '100%' : '30%';
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={[useCardStyle(level === reached), styles.cell, { flexBasis }]}
    >
      {level === TOP_LEVEL && isReached ? (
        <GoldenTomato size={EMBLEM} />
      ) : (
        <Emblem level={level} size={EMBLEM} />
      )}
      <Type variant="strong" size={useFontSize('caption')} centred style={styles.title}>
        {levelTitle(level)}
      </Type>
      <Type variant="caption" color={isReached ? 'accent' : 'secondary'}>
        {t('common.xpAmount', { xp })}
      </Type>
      {isReached && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={16} color="accent" />
        </View>
      )}
    </View>
  );
}

export function LevelsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { level, totalXp } = useAppState(state => state.data.progress);
  return (
    <Sheet label={t('level.sheetTitle')} title={t('level.sheetTitle')} onClose={onClose}>
      <Type color="secondary">{t('level.withXp', { level, xp: number(totalXp) })}</Type>
      <View style={layout.tiles}>
        {range(1, TOP_LEVEL + 1).map(each => (
          <LevelCell key={each} level={each} reached={level} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 4 },
  title: { flexGrow: 1 },
  tick: { position: 'absolute', top: 8, right: 8 },
});
