import { clamp, sum } from 'es-toolkit';
import type { PosterBody, PosterChart } from '../../format/posters/poster';
import type { CardShape } from '../../model/settings';
import { CARD_UNITS } from './cardGrid';
import { fitHeadline, type Headline } from './fitHeadline';

/** Line heights, in font sizes. */
export const LINE = 1.34;
export const HEADLINE_LINE = 1.06;
export const DETAIL_SIZE = 14;
export const DETAIL_GAP = 5;
export const LABEL_SIZE = 12;
export const HEADER_HEIGHT = 40;
export const EMBLEM_GAP = 6;

/** An average letter of a sentence, in ems. */
const LETTER_EM = 0.53;
const LEAST_EMBLEM = 80;

/** Story apps cover the top and bottom 84 units, so no text goes there. */
const MEASURES = {
  square: {
    margin: 22,
    top: 11,
    headerGap: 2,
    sentence: 16,
    figure: 19,
    gap: 8,
    emblem: 104,
    headline: 62,
  },
  story: {
    margin: 26,
    top: 84,
    headerGap: 12,
    sentence: 19,
    figure: 22,
    gap: 13,
    emblem: 176,
    headline: 80,
  },
};

/** How far down the words may reach: to the landscape's peaks, the trail, or the card's foot. */
const FLOORS = {
  square: { scenery: 216, trail: 282, foot: 332 },
  story: { scenery: 456, trail: 506, foot: 556 },
};

/** On a picture, and on a plain card. */
const CHART_HEIGHTS: Record<PosterChart['kind'], Record<CardShape, [number, number]>> = {
  bars: { square: [42, 100], story: [70, 140] },
  heatMap: { square: [42, 120], story: [108, 132] },
  band: { square: [24, 36], story: [32, 36] },
  meter: { square: [5, 26], story: [26, 26] },
};

/** Where a card's parts go and how large they are, in units. */
export interface CardPlan {
  margin: number;
  top: number;
  headerGap: number;
  /** Where the words end. */
  depth: number;
  /** Between the margins. */
  width: number;
  sentenceSize: number;
  headline: Headline;
  /** The sentence's end shares the headline's line. */
  isTailInline: boolean;
  figureSize: number;
  /** The emblem stands above the sentence, and not beside it. */
  isCentred: boolean;
  emblemSize: number;
  chartHeight: number;
  hasTrail: boolean;
  isPlain: boolean;
}

/** Worked out from the text alone, so that a card is whole at its first paint. */
export function cardPlan(poster: PosterBody, shape: CardShape, isPlain: boolean): CardPlan {
  const { tail, detail, figures, emblem, chart } = poster;
  const { margin, top, headerGap, gap, ...sizes } = MEASURES[shape];
  const width = CARD_UNITS[shape].width - 2 * margin;
  const isStory = shape === 'story';
  const isTight = !isStory && !isPlain && chart !== undefined;
  const isCentred = isStory && emblem !== undefined;
  const hasTrail = !isPlain || !chart || chart.kind === 'meter';
  const floor = FLOORS[shape][isPlain ? (hasTrail ? 'trail' : 'foot') : 'scenery'];

  const largestEmblem = isTight ? LEAST_EMBLEM : sizes.emblem;
  const besideSize = emblem && !isCentred ? largestEmblem : 0;
  const isTailInline = !isStory && chart !== undefined && tail !== undefined;
  const headlineWidth =
    width - besideSize - (isTailInline ? (tail.length + 1) * LETTER_EM * sizes.sentence : 0);
  const largest = sizes.headline * (isTight || (!isPlain && chart?.kind === 'heatMap') ? 0.78 : 1);
  const headline = fitHeadline(poster, {
    width: headlineWidth,
    largest,
    largestOnTwoLines: (isCentred ? 0.5 : 0.65) * largest,
  });

  const chartHeight = chart ? CHART_HEIGHTS[chart.kind][shape][isPlain ? 1 : 0] : 0;
  const sentenceLines = tail && !isTailInline ? 2 : 1;
  const sentenceHeight =
    sentenceLines * LINE * sizes.sentence +
    headline.lines.length * HEADLINE_LINE * headline.size +
    (detail ? DETAIL_GAP + 2 * LINE * DETAIL_SIZE : 0);
  const rows = [
    Math.max(sentenceHeight, besideSize),
    figures.length > 0 ? LINE * (sizes.figure + LABEL_SIZE) : 0,
    chartHeight,
    isStory ? LINE * LABEL_SIZE : 0,
  ].filter(height => height > 0);
  const wordsEnd = top + HEADER_HEIGHT + headerGap + sum(rows) + (rows.length - 1) * gap;
  const emblemSize = isCentred
    ? clamp(floor - wordsEnd - EMBLEM_GAP, LEAST_EMBLEM, sizes.emblem)
    : besideSize;

  return {
    margin,
    top,
    headerGap,
    width,
    depth: isPlain ? floor : wordsEnd + (isCentred ? emblemSize + EMBLEM_GAP : 0),
    sentenceSize: sizes.sentence,
    headline,
    isTailInline,
    figureSize: sizes.figure,
    isCentred,
    emblemSize,
    chartHeight,
    hasTrail,
    isPlain,
  };
}
