import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scenery } from '../../art/landscape/scenery';
import { type Layer, type Stage, stageOf } from '../../art/landscape/stage';
import { trail, walker } from '../../art/landscape/trail';
import type { RouteId } from '../../rules/journey/routes';
import { Shapes } from '../Art/Picture';
import { G, Svg } from '../Graphics/svg';

interface LandscapeProps {
  route: RouteId;
  width: number;
  height: number;
  /** White text keeps 4.5:1 from the top down to here, in points. */
  textDepth?: number;
  /** How much of the trail is walked, from 0 to 1. Without it there is no trail. */
  fraction?: number;
  /** Stands the tomato of this level on the trail. */
  level?: number;
}

interface LayersProps {
  stage: Pick<Stage, 'width' | 'height'>;
  layers: Layer[];
}

/** Fills its parent, whatever the stage's size. */
export function Layers({ stage, layers }: LayersProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${stage.width} ${stage.height}`}
        preserveAspectRatio="none"
      >
        {layers.map(({ drawing, transform }, index) => (
          <G key={index} transform={transform}>
            <Shapes drawing={drawing} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** A route's picture at any shape: the ground stays at the bottom, and the sky takes the rest. */
export const Landscape = memo(function Landscape(props: LandscapeProps): ReactElement {
  const { route, width, height, textDepth = 0, fraction, level } = props;
  const stage = stageOf(width, height, textDepth);
  const layers = scenery(route, stage);
  if (fraction !== undefined) layers.push(...trail(stage, fraction));
  if (fraction !== undefined && level) layers.push(...walker(stage, fraction, level, 0));
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Layers stage={stage} layers={layers} />
    </View>
  );
});

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
