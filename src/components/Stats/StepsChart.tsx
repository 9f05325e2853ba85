import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import type { Formats } from '../../format/formats';
import { useFormats } from '../../hooks/useFormats';
import type { Period } from '../../rules/history/periods';
import { addDays, addMonths, yearOf } from '../../rules/time/calendar';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

const HEIGHT = 140;
const AXIS_SIZE = 11;
const BAR_SHARE = 0.68;
const TICK_WIDTH = 60;

const percent = (fraction: number): `${number}%` => `${fraction * 100}%`;

/** The first round number above the tallest bar whose half is round too. */
function axisTop(tallest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(100, tallest)));
  return magnitude * ([1, 2, 3, 4, 5, 6, 8].find(step => step * magnitude >= tallest) ?? 10);
}

const BARS_PER_TICK = { day: 6, week: 2, month: 7, year: 3 };

function barName({ unit, first: date }: Period, index: number, formats: Formats): string {
  if (unit === 'day') return formats.hour(index);
  return unit !== 'year'
    ? formats.date(addDays(date, index), 'dayAndMonth')
    : formats.date(addMonths(`${yearOf(date)}-01`, index), 'shortMonth');
}

export function StepsChart({ period, bars }: { period: Period; bars: number[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formats = useFormats();
  const tallest = Math.max(...bars);
  const top = axisTop(tallest);
  const title = t(`stats.chart.${period.unit}`);
  const peak = {
    title,
    steps: formats.number(tallest),
    name: barName(period, bars.indexOf(tallest), formats),
  };
  return (
    <Card accessible role="img" aria-label={t('stats.chartSummary', peak)} testID="stats-chart">
      <Type variant="label">{title}</Type>
      <View style={styles.chart}>
        <View style={styles.scale}>
          {[top, top / 2, 0].map(value => (
            <Type key={value} variant="caption" size={AXIS_SIZE}>
              {formats.number(value)}
            </Type>
          ))}
        </View>
        <View style={layout.fill}>
          <Svg width="100%" height={HEIGHT}>
            {[0.5, HEIGHT / 2, HEIGHT - 0.5].map(y => (
              <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
            ))}
            {bars.map((steps, index) => {
              const height = steps && Math.max(2, (HEIGHT * steps) / top);
              return (
                <Rect
                  key={index}
                  x={percent((index + (1 - BAR_SHARE) / 2) / bars.length)}
                  y={HEIGHT - height}
                  width={percent(BAR_SHARE / bars.length)}
                  height={height}
                  rx={2}
                  fill={steps === tallest ? colors.accent : colors.accentDeep}
                />
              );
            })}
          </Svg>
          {range(0, bars.length, BARS_PER_TICK[period.unit]).map(index => (
            <Type
              key={index}
              variant="caption"
              size={AXIS_SIZE}
              centred
              style={[styles.tick, { left: percent((index + 0.5) / bars.length) }]}
            >
              {barName(period, index, formats)}
            </Type>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8, marginTop: 6, marginBottom: 18 },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end', marginVertical: -7 },
  tick: { position: 'absolute', top: HEIGHT + 8, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
