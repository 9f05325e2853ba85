import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';
import { band, bars, type Chart, heatMap, meter } from '../../art/cardCharts';
import type { PosterChart } from '../../format/posters/poster';
import { artColors } from '../../theme';
import { Layers } from '../Journey/Landscape';
import { useCardUnit } from './cardGrid';
import { CardText } from './CardParts';
import { type CardPlan, LINE } from './cardPlan';

/** A week looks stretched if it is wider than this many times its height. */
const WEEK_WIDTHS = { bars: 3.6, band: 8.6 };

function chartWidth(chart: PosterChart, { width, chartHeight }: CardPlan): number {
  const isWeek = chart.kind === 'band' || (chart.kind === 'bars' && chart.steps.length === 7);
  return isWeek ? Math.min(width, WEEK_WIDTHS[chart.kind] * chartHeight) : width;
}

function draw(chart: PosterChart, plan: CardPlan): Chart & { labelSize: number } {
  const frame = { width: chartWidth(chart, plan), height: plan.chartHeight };
  const barColor = plan.isPlain ? artColors.trail : artColors.onLandscape;
  switch (chart.kind) {
    case 'bars':
      return { ...bars(chart.steps, frame, barColor), labelSize: 10 };
    case 'heatMap':
      return { ...heatMap(chart.months, frame), labelSize: 8 };
    case 'band':
      return { ...band(chart.days, frame), labelSize: 0.42 * frame.height };
    case 'meter':
      return { ...meter(chart.fraction, frame), labelSize: 11 };
  }
}

export function CardChart({ chart, plan }: { chart: PosterChart; plan: CardPlan }): ReactElement {
  const unit = useCardUnit();
  const [width, height] = [chartWidth(chart, plan), plan.chartHeight];
  const { drawing, labelsAt, labelSize } = draw(chart, plan);
  const alignSelf = plan.isCentred ? 'center' : 'flex-start';
  return (
    <View testID="card-chart" style={{ width: width * unit, height: height * unit, alignSelf }}>
      <Layers stage={{ width, height }} layers={[{ drawing }]} />
      {labelsAt.map(([x, y], index) => {
        const isOnDisc = chart.kind === 'band' && chart.days[index]?.mark === 'counted';
        const place: TextStyle = {
          position: 'absolute',
          width: width * unit,
          left: (x - width / 2) * unit,
          top: (y - (LINE * labelSize) / 2) * unit,
        };
        return chart.labels[index] ? (
          <CardText
            key={index}
            variant="strong"
            size={labelSize}
            color={isOnDisc ? 'onStreak' : 'text'}
            centred
            style={place}
          >
            {chart.labels[index]}
          </CardText>
        ) : null;
      })}
    </View>
  );
}
