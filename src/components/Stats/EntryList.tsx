import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { isWholeMonths, type Period } from '../../rules/history/periods';
import type { Entry } from '../../rules/stats/entries';
import { size, space } from '../../theme';
import { HistoryPending } from '../Feedback/HistoryPending';
import { layout } from '../Layout/layout';
import { ScrollCue } from '../Layout/Scroller';
import { SessionRow } from '../Session/SessionRow';
import { DayEntryRow } from './DayEntryRow';
import { usePeriodEntries } from './usePeriodEntries';

const keyOf = (entry: Entry): string =>
  entry.kind === 'session' ? entry.session.id : `${entry.kind} ${entry.date}`;

interface Props {
  period: Period;
  header: ReactElement;
  padding: ViewStyle;
}

export function EntryList({ period, header, padding }: Props): ReactElement {
  const { entries, load, showMore } = usePeriodEntries(period);
  const list = useRef<FlashListRef<Entry>>(null);
  // Another unit starts from the top. Paging stays put, so that the arrows do too.
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [period.unit],
  );
  const showsDate = period.unit !== 'day';
  // A day's or a week's overview reads the same months, and stands in for them itself.
  const isPending = load.status !== 'ready' && isWholeMonths(period);
  return (
    <ScrollCue style={layout.fill}>
      {watchers => (
        <FlashList
          {...watchers}
          ref={list}
          data={entries}
          keyExtractor={keyOf}
          getItemType={entry => entry.kind}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {item.kind === 'session' ? (
                <SessionRow session={item.session} showsDate={showsDate} testID="session-row" />
              ) : (
                <DayEntryRow entry={item} showsDate={showsDate} />
              )}
            </View>
          )}
          ListHeaderComponent={header}
          ListFooterComponent={isPending ? <HistoryPending load={load} /> : null}
          drawDistance={size.listOverscan}
          onEndReached={showMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
        />
      )}
    </ScrollCue>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.gap } });
