import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { periodTitle } from '../../format/periodText';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { PERIOD_UNITS } from '../../rules/history/periods';
import { RoundButton } from '../Controls/Button';
import { Chip } from '../Controls/Chip';
import { Pager } from '../Controls/Pager';
import { Segments } from '../Controls/Segments';
import { layout } from '../Layout/layout';
import { ScreenTitle } from '../Layout/Screen';
import type { PeriodChoice } from './usePeriodChoice';

export function PeriodControls({ choice }: { choice: PeriodChoice }): ReactElement {
  const { t } = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const { period, holdsToday } = choice;
  const { unit } = period;
  return (
    <View style={styles.controls}>
      <View style={styles.top}>
        <View style={layout.grow}>
          <ScreenTitle title={t('common.tabs.stats')} />
        </View>
        {!holdsToday && (
          <Chip
            label={t('common.today')}
            tint="accent"
            testID="stats-today"
            onPress={choice.showToday}
          />
        )}
        <RoundButton
          icon="share-variant"
          label={t(`stats.share.${unit}`)}
          testID="stats-share"
          onPress={() => stack.navigate('Share', { card: 'recap', period })}
        />
      </View>
      <Segments
        label={t('stats.period')}
        options={PERIOD_UNITS}
        value={unit}
        labelOf={each => t(`stats.units.${each}`)}
        onChange={choice.setUnit}
        testID="stats"
      />
      <Pager
        title={unit === 'day' && holdsToday ? t('common.today') : periodTitle(period, formats)}
        unit={unit}
        hasPrevious={choice.hasPrevious}
        hasNext={choice.hasNext}
        onPage={choice.page}
        testID="stats"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4 },
  top: { flexDirection: 'row', alignItems: 'center' },
});
