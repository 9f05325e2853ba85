import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { glowBackdrop, landscapeBackdrop, photoScrim } from '../../art/cardBackdrops';
import { type Layer, type Stage, stageOf } from '../../art/landscape/stage';
import { trail, walker } from '../../art/landscape/trail';
import type { Poster } from '../../format/posters/poster';
import { photoSource } from '../../hooks/usePhoto';
import type { CardShape } from '../../model/settings';
import { darkTheme } from '../../theme';
import { Layers } from '../Journey/Landscape';
import { type Backdrop, CARD_UNITS } from './cardGrid';
import type { CardPlan } from './cardPlan';

/** The ground under the trail, on which a square card has its last line. */
const FOOT = { square: 13, story: 0 };
/** With no scenery, the trail is drawn as on a strip of this height, and lifted on a story. */
const BARE_STRIP = { square: 135, story: 170 };
const BARE_FOOT = { square: 18, story: 38 };

function stageFor(shape: CardShape, { isPlain, depth }: CardPlan): Stage {
  const { width, height } = CARD_UNITS[shape];
  if (!isPlain) return stageOf(width, height - FOOT[shape], depth);
  const ground = height - BARE_FOOT[shape];
  return stageOf(width, ground, ground - BARE_STRIP[shape]);
}

interface Props {
  poster: Poster;
  plan: CardPlan;
  shape: CardShape;
  backdrop: Backdrop;
}

export function CardBackdrop({ poster, plan, shape, backdrop }: Props): ReactElement {
  const { route, fraction, level } = poster.scene;
  const { width, height } = CARD_UNITS[shape];
  const stage = stageFor(shape, plan);
  const isWarm = poster.emblem !== undefined && poster.emblem.kind !== 'level';

  const grounds: Record<Backdrop['kind'], () => Layer[]> = {
    landscape: () => landscapeBackdrop(route, stage, height),
    photo: () => photoScrim(width, height, shape === 'square' ? height : plan.depth),
    plain: () =>
      glowBackdrop(
        plan.isCentred ? [width / 2, height / 3] : [0.86 * width, 0.16 * height],
        isWarm ? darkTheme.warmGlow : darkTheme.coolGlow,
      ),
  };
  const walk = plan.hasTrail
    ? [...trail(stage, fraction), ...walker(stage, fraction, level, 0)]
    : [];

  return (
    <View testID="card-backdrop" style={StyleSheet.absoluteFill}>
      {backdrop.kind === 'photo' && (
        <Image
          source={photoSource(backdrop.jpegBase64)}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Layers stage={{ width, height }} layers={[...grounds[backdrop.kind](), ...walk]} />
    </View>
  );
}
