import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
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
import { historyOfPeriod, type Period, totalsOfPeriod } from '../rules/history/periods';
import type { Entry } from '../rules/stats/entries';
import { space } from '../theme';

export function StatsScreen(): ReactElement {
  const { syncHealth } = useActions();
  const choice = usePeriodChoice();
  const { period } = choice;
  const data = useRecords();
  const load = useHistory(historyOfPeriod(period));
  const totals = load.status === 'ready' ? totalsOfPeriod(data, period) : null;
  const list = useRef<FlashListRef<Entry>>(null);
  const isSideways = useIsSideways();
  const columnPadding = useListPadding(space.gutter);
  useFocusEffect(useCallback(() => void syncHealth(), [syncHealth]));

  function open(part: Period): void {
    choice.show(part);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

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
          ref={list}
          period={period}
          padding={isSideways ? styles.pane : columnPadding}
          header={
            <View style={layout.stack}>
              {!isSideways && lead}
              {totals && <PeriodDetails period={period} totals={totals} onOpen={open} />}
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
