import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poster } from '../../format/posters/poster';
import type { CardShape } from '../../model/settings';
import { darkTheme } from '../../theme';
import { layout } from '../Layout/layout';
import { OnPicture } from '../Layout/OnPicture';
import { CardBackdrop } from './CardBackdrop';
import { CardChart } from './CardChart';
import { CardEmblem } from './CardEmblem';
import { CardFigures } from './CardFigures';
import { type Author, type Backdrop, cardSize, CardUnitContext } from './cardGrid';
import { CardHeader } from './CardHeader';
import { CardRow, CardText } from './CardParts';
import { cardPlan, EMBLEM_GAP, LABEL_SIZE } from './cardPlan';
import { CardSentence } from './CardSentence';

export interface ShareCardProps {
  poster: Poster;
  shape: CardShape;
  backdrop: Backdrop;
  /** Null unless the user chose to show their name and photo. */
  author: Author | null;
  /** Layout points per unit. */
  unit: number;
  ref: Ref<View>;
}

/** A card at its full size. It is always dark, and ignores the user's text size. */
export function ShareCard(props: ShareCardProps): ReactElement {
  const { poster, shape, backdrop, author, unit, ref } = props;
  const { emblem, figures, chart, place, note } = poster;
  const plan = cardPlan(poster, shape, backdrop.kind === 'plain');
  const margin = plan.margin * unit;

  const picture = emblem && <CardEmblem emblem={emblem} size={plan.emblemSize * unit} />;
  const sentence = <CardSentence poster={poster} plan={plan} />;
  const graph = chart && <CardChart chart={chart} plan={plan} />;
  // Bars would crowd the headline, and stand better on the horizon.
  const isGraphLast = chart?.kind === 'bars' && !plan.isPlain;
  const footnoteSize = note || shape === 'square' ? 10.5 : LABEL_SIZE;
  const footnote = (
    <CardRow gap={8} style={plan.isCentred && !note ? layout.centre : styles.apart}>
      <CardText variant="strong" size={footnoteSize} testID="card-place">
        {place}
      </CardText>
      {note !== '' && <CardText size={footnoteSize}>{note}</CardText>}
    </CardRow>
  );

  return (
    <CardUnitContext value={unit}>
      <View
        ref={ref}
        collapsable={false}
        testID="share-card"
        style={[styles.card, cardSize(shape, unit)]}
      >
        <CardBackdrop poster={poster} plan={plan} shape={shape} backdrop={backdrop} />
        <OnPicture testID="card-content" style={[layout.fill, { paddingHorizontal: margin }]}>
          <View style={{ height: plan.depth * unit, paddingTop: plan.top * unit }}>
            <CardHeader when={poster.when} author={author} />
            <View
              style={[
                layout.fill,
                plan.isPlain ? styles.spaced : styles.apart,
                { marginTop: plan.headerGap * unit },
              ]}
            >
              {plan.isCentred ? (
                <View style={[layout.centre, { gap: EMBLEM_GAP * unit }]}>
                  {picture}
                  {sentence}
                </View>
              ) : (
                <CardRow gap={0}>
                  {sentence}
                  {picture}
                </CardRow>
              )}
              {!isGraphLast && graph}
              {figures.length > 0 && <CardFigures figures={figures} plan={plan} />}
              {isGraphLast && graph}
              {shape === 'story' && footnote}
            </View>
          </View>
          {shape === 'square' && (
            <View style={[styles.foot, { paddingBottom: 9 * unit }]}>{footnote}</View>
          )}
        </OnPicture>
      </View>
    </CardUnitContext>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkTheme.background, overflow: 'hidden' },
  apart: { justifyContent: 'space-between' },
  spaced: { justifyContent: 'space-evenly' },
  foot: { flex: 1, justifyContent: 'flex-end' },
});
