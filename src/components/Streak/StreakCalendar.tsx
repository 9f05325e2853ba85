import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { useGap } from '../../hooks/useStreak';
import { type DateRange, holdsDate } from '../../rules/history/periods';
import { calendarWeeks } from '../../rules/streak/calendarMonth';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import { addMonths, monthOf } from '../../rules/time/calendar';
import { size, space, type ThemeColor } from '../../theme';
import { Pager } from '../Controls/Pager';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { pageMarks } from '../Layout/pageMarks';
import { Type } from '../Text/Type';
import { type Band, CalendarDay } from './CalendarDay';
import { useArrowKeys } from './useArrowKeys';

const MOST_WEEKS = 6;

function bandAt(week: (MarkedDay | null)[], column: number, chosen?: DateRange): Band | null {
  const colorOf = (day?: MarkedDay | null): ThemeColor | null => {
    if (day && chosen && holdsDate(chosen, day.date)) return 'track';
    return day?.band ? 'ember' : null;
  };
  const [before, color, after] = [-1, 0, 1].map(step => colorOf(week[column + step]));
  return color ? { color, starts: before !== color, ends: after !== color } : null;
}

function placeIn(chosen: DateRange | undefined, date: string): 'end' | 'within' | null {
  if (!chosen || !holdsDate(chosen, date)) return null;
  return date === chosen.first || date === chosen.last ? 'end' : 'within';
}

interface Props {
  month: string;
  onMonth(month: string): void;
  /** The dates that can be paged to and pressed. */
  range: DateRange;
  onPressDay(day: MarkedDay): void;
  chosen?: DateRange;
  /** The arrows, the title and each day get this with a suffix. */
  testID: string;
  /** All that follows the calendar in its scroll. */
  children?: ReactNode;
}

export function StreakCalendar(props: Props): ReactElement {
  const { month, onMonth, range, onPressDay, chosen, testID, children } = props;
  const formats = useFormats();
  const [data, today, gap] = [useRecords(), useToday(), useGap()];
  const firstWeekday = useAppState(state => state.region.firstWeekday);
  const weeks = calendarWeeks(data, month, today, firstWeekday);
  const tabStop = [today, range.first].find(date => monthOf(date) === month) ?? `${month}-01`;
  const keyProps = useArrowKeys(tabStop, date => {
    if (holdsDate(range, date)) onMonth(monthOf(date));
    return holdsDate(range, date);
  });

  return (
    <>
      <Card style={styles.card}>
        <Pager
          title={formats.date(month, 'month')}
          unit="month"
          hasPrevious={monthOf(range.first) < month}
          hasNext={month < monthOf(range.last)}
          onPage={by => onMonth(addMonths(month, by))}
          testID={testID}
        />
        <View aria-hidden style={styles.week}>
          {formats.week.map(weekday => (
            <Type key={weekday} variant="label" centred style={layout.fill}>
              {formats.weekday(weekday, 'narrow')}
            </Type>
          ))}
        </View>
        <View {...pageMarks.keepsColors}>
          {weeks.map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, column) =>
                day ? (
                  <CalendarDay
                    key={day.date}
                    day={day}
                    band={bandAt(week, column, chosen)}
                    isAsked={gap?.dates.includes(day.date) ?? false}
                    chosen={placeIn(chosen, day.date)}
                    disabled={!holdsDate(range, day.date)}
                    testID={`${testID}-${day.date}`}
                    onPress={() => onPressDay(day)}
                    {...keyProps(day.date)}
                  />
                ) : (
                  <View key={column} style={layout.fill} />
                ),
              )}
            </View>
          ))}
        </View>
      </Card>
      {children}
      {/* The scroll is as long for every month, or paging at its end would move the arrows. */}
      <View style={{ height: (MOST_WEEKS - weeks.length) * size.target, marginTop: -space.gap }} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 4, paddingBottom: 6 },
  week: { flexDirection: 'row' },
});
