import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { figureWidth } from '../../format/figureWidth';
import type { PosterFigure } from '../../format/posters/poster';
import { StillFlame } from '../Art/StillFlame';
import { layout } from '../Layout/layout';
import { useCardUnit } from './cardGrid';
import { CardRow, CardText } from './CardParts';
import { type CardPlan, LABEL_SIZE } from './cardPlan';

const GAP = 22;

interface Props {
  figures: PosterFigure[];
  plan: CardPlan;
}

/** The small figures, which shrink together until they fit. */
export function CardFigures({ figures, plan }: Props): ReactElement {
  const unit = useCardUnit();
  const ems = sumBy(figures, ({ value, flame }) => figureWidth(value) + (flame ? 1 : 0));
  const size = Math.min(plan.figureSize, (plan.width - GAP * (figures.length - 1)) / ems);
  const alignment = plan.isCentred && layout.centre;
  return (
    <CardRow gap={GAP} style={alignment}>
      {figures.map(({ value, label, flame }) => (
        <View key={label} testID="card-figure" style={alignment}>
          <CardRow gap={0}>
            {flame && <StillFlame tier={flame} lit size={size * unit} />}
            <CardText variant="heading" size={size}>
              {value}
            </CardText>
          </CardRow>
          <CardText size={LABEL_SIZE} style={{ marginTop: -2 * unit }}>
            {label}
          </CardText>
        </View>
      ))}
    </CardRow>
  );
}
