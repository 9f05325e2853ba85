import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { type CalendarDay, calendarWeeks, type DayMark } from '../../rules/streak/calendarMonth';
import { countedRuns } from '../../rules/streak/runs';
import { addMonths, dateOfDay, monthOf } from '../../rules/time/calendar';
import { radius, type ThemeColor } from '../../theme';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Pager } from '../Controls/Pager';
import { Type, useFontSize } from '../Text/Type';

/** Seven numbers of this size still fit a row at 320 points. */
const LARGEST_NUMBER = 21;

const MARKS: Record<DayMark, { fill?: ThemeColor; ink: ThemeColor }> = {
  streak: { fill: 'streak', ink: 'onStreak' },
  counted: { fill: 'ember', ink: 'onEmber' },
  off: { ink: 'secondary' },
  missed: { ink: 'secondary' },
  ahead: { ink: 'faint' },
};

interface CellProps {
  day: CalendarDay;
  startsRun: boolean;
  endsRun: boolean;
}

function DayCell({ day, startsRun, endsRun }: CellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, ink } = MARKS[day.mark];
  const date = useFormats().date(day.date, 'dayAndMonth');
  const name = day.isToday ? t('common.today') : date;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`streak.calendar.${day.mark}`, { date: name })}
      style={[
        styles.cell,
        fill && { backgroundColor: colors[fill] },
        startsRun && styles.runStart,
        endsRun && styles.runEnd,
      ]}
    >
      {day.mark === 'off' && <View style={[styles.dayOff, { borderColor: colors.outline }]} />}
      <Type
        variant="figure"
        size={Math.min(useFontSize('caption') + 1, LARGEST_NUMBER)}
        color={day.isToday && !fill ? 'text' : ink}
        style={day.isToday && styles.today}
      >
        {Number(day.date.slice(-2))}
      </Type>
    </View>
  );
}

export function StreakCalendar(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [data, today] = [useRecords(), useToday()];
  const firstWeekday = useAppState(state => state.region.firstWeekday);
  const [monthsBack, setMonthsBack] = useState(0);
  const month = addMonths(monthOf(today), -monthsBack);
  const [firstRun] = countedRuns(data);
  const weeks = calendarWeeks(data, month, today, firstWeekday);
  return (
    <Card style={styles.card}>
      <Pager
        title={formats.date(month, 'month')}
        unit="month"
        hasPrevious={firstRun !== undefined && monthOf(dateOfDay(firstRun[0])) < month}
        hasNext={monthsBack > 0}
        onPage={by => setMonthsBack(monthsBack - by)}
        testID="calendar"
      />
      <View aria-hidden style={styles.week}>
        {formats.week.map(weekday => (
          <Type key={weekday} variant="label" centred style={layout.fill}>
            {formats.weekday(weekday, 'narrow')}
          </Type>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                day={day}
                startsRun={week[column - 1]?.mark !== day.mark}
                endsRun={week[column + 1]?.mark !== day.mark}
              />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}
      {weeks.flat().some(day => day?.mark === 'off') && (
        <Type variant="caption" centred>
          {t('streak.calendar.legend')}
        </Type>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 4, paddingTop: 4, paddingBottom: 14 },
  week: { flexDirection: 'row', paddingHorizontal: 12 },
  cell: { flex: 1, height: 36, alignItems: 'center', justifyContent: 'center' },
  runStart: { borderTopLeftRadius: radius.card, borderBottomLeftRadius: radius.card },
  runEnd: { borderTopRightRadius: radius.card, borderBottomRightRadius: radius.card },
  dayOff: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  today: { textDecorationLine: 'underline' },
});
