import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistoryPending } from '../components/Feedback/HistoryPending';
import { layout } from '../components/Layout/layout';
import { ScreenFrame } from '../components/Layout/Screen';
import { Scroller } from '../components/Layout/Scroller';
import { EntryList } from '../components/Stats/EntryList';
import { PeriodControls } from '../components/Stats/PeriodControls';
import { PeriodDetails } from '../components/Stats/PeriodDetails';
import { PeriodFigures } from '../components/Stats/PeriodFigures';
import { usePeriodChoice } from '../components/Stats/usePeriodChoice';
import { useActions } from '../contexts/StoreContext';
import { useHistory } from '../hooks/useHistory';
import { useIsSideways } from '../hooks/useIsSideways';
import { useListPadding } from '../hooks/useListPadding';
import { useRecords } from '../hooks/useRecords';
import { historyOfPeriod, totalsOfPeriod } from '../rules/history/periods';
import { space } from '../theme';

export function StatsScreen(): ReactElement {
  const { syncHealth } = useActions();
  const choice = usePeriodChoice();
  const { period } = choice;
  const data = useRecords();
  const load = useHistory(historyOfPeriod(period));
  const totals = load.status === 'ready' ? totalsOfPeriod(data, period) : null;
  // The rows cost the most to draw and are mostly out of view, so the overview does not wait.
  const listedPeriod = useDeferredValue(period);
  const isSideways = useIsSideways();
  const columnPadding = useListPadding(space.gutter);
  useFocusEffect(useCallback(() => void syncHealth(), [syncHealth]));

  const lead = (
    <View>
      <PeriodControls choice={choice} />
      {totals ? <PeriodFigures totals={totals} /> : <HistoryPending load={load} />}
    </View>
  );
  return (
    <ScreenFrame inTabs>
      <View style={styles.panes}>
        {isSideways && (
          <Scroller style={layout.fill} contentContainerStyle={styles.pane}>
            {lead}
          </Scroller>
        )}
        <EntryList
          period={listedPeriod}
          padding={isSideways ? styles.pane : columnPadding}
          header={
            <View style={layout.stack}>
              {!isSideways && lead}
              {totals && <PeriodDetails period={period} totals={totals} onOpen={choice.show} />}
            </View>
          }
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { paddingVertical: space.tight, paddingHorizontal: space.gutter },
});
