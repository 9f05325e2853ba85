import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import type { Bar } from '../../rules/stats/bars';

export const PLOT_HEIGHT = 132;
const BAR_SHARE = 0.68;

export const percent = (fraction: number): `${number}%` => `${fraction * 100}%`;

interface GoalLineProps {
  /** Fractions of the width. */
  from?: number;
  to?: number;
  y: number;
}

export function GoalLine({ from = 0, to = 1, y }: GoalLineProps): ReactElement {
  const { gold } = useColors();
  return (
    <Line
      x1={percent(from)}
      x2={percent(to)}
      y1={y}
      y2={y}
      stroke={gold}
      strokeWidth={2}
      strokeDasharray="5 4"
    />
  );
}

/** Each stretch of bars that share a goal. */
function goalStretches(bars: Bar[]): { goal: number; start: number; end: number }[] {
  const changes = bars.flatMap(({ goal }, start) =>
    goal === null || goal === bars[start - 1]?.goal ? [] : { goal, start },
  );
  return changes.map((change, index) => ({
    ...change,
    end: changes[index + 1]?.start ?? bars.length,
  }));
}

interface Props {
  bars: Bar[];
  /** The steps at its upper edge. */
  top: number;
  chosen: number | null;
}

export function BarPlot({ bars, top, chosen }: Props): ReactElement {
  const colors = useColors();
  const heightOf = (steps: number): number => Math.max(2, ((PLOT_HEIGHT - 1) * steps) / top);
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map(y => (
        <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {chosen !== null && (
        <Rect
          x={percent(chosen / bars.length)}
          width={percent(1 / bars.length)}
          height={PLOT_HEIGHT}
          rx={3}
          fill={colors.text}
          fillOpacity={0.14}
        />
      )}
      {bars.map(
        ({ steps }, index) =>
          steps > 0 && (
            <Rect
              key={index}
              x={percent((index + (1 - BAR_SHARE) / 2) / bars.length)}
              y={PLOT_HEIGHT - heightOf(steps)}
              width={percent(BAR_SHARE / bars.length)}
              height={heightOf(steps)}
              rx={2}
              fill={index === chosen ? colors.text : colors.accent}
              fillOpacity={index === chosen ? 1 : 0.78}
            />
          ),
      )}
      {goalStretches(bars).map(({ goal, start, end }) => (
        <GoalLine
          key={start}
          from={start / bars.length}
          to={end / bars.length}
          y={PLOT_HEIGHT - heightOf(goal)}
        />
      ))}
    </Svg>
  );
}
