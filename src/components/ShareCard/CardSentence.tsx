import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { PosterBody } from '../../format/posters/poster';
import { layout } from '../Layout/layout';
import { useCardUnit } from './cardGrid';
import { CardRow, CardText } from './CardParts';
import { type CardPlan, DETAIL_GAP, DETAIL_SIZE, HEADLINE_LINE, LINE } from './cardPlan';
import { UNIT_SHARE } from './fitHeadline';

export function CardSentence({
  poster,
  plan,
}: {
  poster: PosterBody;
  plan: CardPlan;
}): ReactElement {
  const { lines, size } = plan.headline;
  const unit = useCardUnit();
  const points = size * unit;
  // Margins and not a shorter line, in which a phone would cut the tops off the letters.
  const line: ViewStyle = {
    alignItems: 'baseline',
    marginVertical: ((HEADLINE_LINE - LINE) / 2) * points,
  };
  const words = (text?: string): ReactElement | null =>
    text ? (
      <CardText variant="strong" size={plan.sentenceSize}>
        {text}
      </CardText>
    ) : null;
  return (
    <View style={plan.isCentred ? layout.centre : layout.fill}>
      {words(poster.lead)}
      {lines.map(text => (
        <CardRow key={text} gap={0.09 * size} style={line}>
          <CardText
            variant="display"
            size={size}
            testID="card-headline"
            style={{ letterSpacing: -0.02 * points }}
          >
            {text}
          </CardText>
          {poster.unit !== undefined && text === lines.at(-1) && (
            <CardText variant="display" size={Math.max(UNIT_SHARE * size, plan.sentenceSize)}>
              {poster.unit}
            </CardText>
          )}
          {plan.isTailInline && words(poster.tail)}
        </CardRow>
      ))}
      {!plan.isTailInline && words(poster.tail)}
      {poster.detail !== undefined && (
        <CardText
          size={DETAIL_SIZE}
          centred={plan.isCentred}
          style={{ marginTop: DETAIL_GAP * unit }}
        >
          {poster.detail}
        </CardText>
      )}
    </View>
  );
}
