import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import type { Period } from '../../rules/history/periods';
import { size } from '../../theme';
import { Chip } from '../Controls/Chip';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

interface Props {
  /** Null until a bar is chosen. */
  bar: { name: string; value: string; leadsTo: Period | null } | null;
  onOpen(): void;
}

export function BarReadout({ bar, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.spread, styles.readout, { minHeight: size.target * useTextScale() }]}>
      {bar ? (
        <View accessible style={layout.shrink}>
          <Type variant="caption" testID="bar-name">
            {bar.name}
          </Type>
          <Type variant="strong" testID="bar-value">
            {bar.value}
          </Type>
        </View>
      ) : (
        <Type variant="caption" style={layout.shrink}>
          {t('stats.chartAdvice')}
        </Type>
      )}
      {bar?.leadsTo && (
        <Chip
          label={t(bar.leadsTo.unit === 'day' ? 'stats.open.day' : 'stats.open.month')}
          tint="accent"
          testID="bar-open"
          onPress={onOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', alignContent: 'center', columnGap: 0, marginVertical: -8 },
});
