import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/Feedback/EmptyState';
import { HistoryPending } from '../components/Feedback/HistoryPending';
import { layout } from '../components/Layout/layout';
import { Pager } from '../components/Controls/Pager';
import { ScreenFrame, ScreenTitle } from '../components/Layout/Screen';
import { Segments } from '../components/Controls/Segments';
import { SessionRow } from '../components/Session/SessionRow';
import { PeriodTotals } from '../components/Stats/PeriodTotals';
import { StepsChart } from '../components/Stats/StepsChart';
import { useActions } from '../contexts/StoreContext';
import { useFormats } from '../hooks/useFormats';
import { useHistory } from '../hooks/useHistory';
import { useListPadding } from '../hooks/useListPadding';
import { usePeriodSessions } from '../hooks/usePeriodSessions';
import { useRecords, useToday } from '../hooks/useRecords';
import {
  historyOfPeriod,
  holdsDate,
  PERIOD_UNITS,
  type Period,
  type PeriodUnit,
  periodAround,
  stepBars,
  totalsOfPeriod,
} from '../rules/history/periods';
import { addDays } from '../rules/time/calendar';
import { periodTitle } from '../format/periodText';
import { size, space } from '../theme';

function Overview({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const data = useRecords();
  const load = useHistory(historyOfPeriod(period));
  if (load.status !== 'ready') return <HistoryPending load={load} />;
  const totals = totalsOfPeriod(data, period);
  return (
    <>
      {totals.steps > 0 && <StepsChart period={period} bars={stepBars(data, period)} />}
      <PeriodTotals totals={totals} testID="stats" />
      {totals.steps + totals.sessionsKept === 0 && (
        <EmptyState icon="chart-bar" title={t('stats.empty')} message={t('stats.emptyAdvice')} />
      )}
    </>
  );
}

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncHealth } = useActions();
  const padding = useListPadding(space.gutter);
  const [formats, today, { progress }] = [useFormats(), useToday(), useRecords()];
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const period = useMemo(
    () => periodAround(unit, pickedDate ?? today, formats.firstWeekday),
    [unit, pickedDate, today, formats],
  );
  const { sessions, load, showMore } = usePeriodSessions(period);
  useFocusEffect(useCallback(() => void syncHealth(), [syncHealth]));

  function page(by: number): void {
    const date = addDays(by < 0 ? period.first : period.last, by);
    setPickedDate(holdsDate(periodAround(unit, date, formats.firstWeekday), today) ? null : date);
  }

  const header = (
    <View style={layout.stack}>
      <ScreenTitle title={t('common.tabs.stats')} />
      <Segments
        label={t('stats.period')}
        options={PERIOD_UNITS}
        value={unit}
        labelOf={each => t(`stats.units.${each}`)}
        onChange={setUnit}
        testID="stats"
      />
      <Pager
        title={
          unit === 'day' && period.first === today
            ? t('common.today')
            : periodTitle(period, formats)
        }
        unit={unit}
        hasPrevious
        // After a flight west, the latest session can be dated after today.
        hasNext={[today, progress.lastStreakDate ?? today].some(date => period.last < date)}
        onPage={page}
        testID="stats"
      />
      <Overview period={period} />
    </View>
  );

  return (
    <ScreenFrame inTabs>
      <FlashList
        data={sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SessionRow session={item} showsDate={unit !== 'day'} testID="session-row" />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          sessions.length > 0 && load.status !== 'ready' ? <HistoryPending load={load} /> : null
        }
        drawDistance={size.listOverscan}
        onEndReached={showMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.gap },
});
