import { clamp, compact, uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import type { Period } from '../../rules/history/periods';
import { barsOf } from '../../rules/stats/bars';
import { isInReach, reachOf } from '../../rules/stats/reach';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { BarPlot, GoalLine, percent, PLOT_HEIGHT } from './BarPlot';
import { BarReadout } from './BarReadout';
import { BarSlider } from './BarSlider';
import { barName, barValue, tickText } from './barText';

const AXIS_SIZE = 11;
const TICK_WIDTH = 44;

/** The first round number from the highest figure up whose half is round too. */
function axisTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(100, highest)));
  return (
    magnitude * ([1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find(step => step * magnitude >= highest) ?? 10)
  );
}

function GoalKey({ goals: [goal, another] }: { goals: number[] }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  if (goal === undefined) return null;
  return (
    <View style={styles.goalKey}>
      <Svg aria-hidden width={14} height={2}>
        <GoalLine y={1} />
      </Svg>
      <Type variant="caption" testID="stats-goal">
        {another ? t('stats.changingGoal') : t('stats.goal', { steps: number(goal) })}
      </Type>
    </View>
  );
}

interface Props {
  period: Period;
  onOpen(period: Period): void;
}

export function StepsChart({ period, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [data, today, formats] = [useRecords(), useToday(), useFormats()];
  const [choice, setChoice] = useState<{ period: Period; index: number }>();
  const chosen = choice?.period === period ? choice.index : null;

  const bars = barsOf(data, period, today);
  const steps = bars.map(bar => bar.steps);
  const goals = uniq(compact(bars.map(bar => bar.goal)));
  const top = axisTop(Math.max(...steps, ...goals));
  // A keyboard and a screen reader start from the highest bar.
  const index = chosen ?? steps.indexOf(Math.max(...steps));
  const bar = bars[index];
  if (!bar) return null;

  const title = t(`stats.chart.${period.unit}`);
  const [name, value] = [barName(bar, index, formats), barValue(bar, formats)];
  const open = (): void => void (bar.period && onOpen(bar.period));

  function choose(wanted: number): void {
    const inReach = bars.map(each => isInReach(reachOf(data, today), each.period ?? period));
    const next = clamp(wanted, inReach.indexOf(true), inReach.lastIndexOf(true));
    if (next !== chosen) setChoice({ period, index: next });
  }

  return (
    <Card testID="stats-chart">
      <View style={[layout.spread, styles.heading]}>
        <Type variant="label" role="heading">
          {title}
        </Type>
        <GoalKey goals={goals} />
      </View>
      <BarReadout
        bar={chosen === null ? null : { name, value, leadsTo: bar.period }}
        onOpen={open}
      />
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {[top, top / 2, 0].map((mark, place) => (
            <Type key={place} variant="caption" size={AXIS_SIZE}>
              {formats.number(mark)}
            </Type>
          ))}
        </View>
        <View style={layout.fill}>
          <BarSlider
            label={title}
            count={bars.length}
            index={index}
            valueText={`${name}: ${value}`}
            onChoose={choose}
            onOpen={open}
          >
            <BarPlot bars={bars} top={top} chosen={chosen} />
          </BarSlider>
          {bars.map((each, place) => {
            const tick = tickText(period.unit, each, place, formats);
            const left = percent((place + 0.5) / bars.length);
            return (
              tick && (
                <Type
                  key={place}
                  aria-hidden
                  variant="caption"
                  size={AXIS_SIZE}
                  centred
                  style={[styles.tick, { left }]}
                >
                  {tick}
                </Type>
              )
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  goalKey: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  chart: { flexDirection: 'row', gap: 8, marginTop: 6, marginBottom: 18 },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end', marginVertical: -7 },
  tick: {
    position: 'absolute',
    top: PLOT_HEIGHT + 8,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
});
