import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { scenery } from '../../art/landscape/scenery';
import { type Layer, type Stage, stageOf } from '../../art/landscape/stage';
import { trail, walker } from '../../art/landscape/trail';
import type { RouteId } from '../../rules/journey/routes';
import { Shapes } from '../Art/Picture';
import { useWalk } from './useWalk';

interface TrailProps {
  /** How much of the trail is walked, from 0 to 1. Without it there is no trail. */
  fraction: number;
  /** Stands the tomato of this level on the trail. */
  level?: number;
  /** The fraction from which the tomato walks, once. */
  walkFrom?: number;
}

interface LandscapeProps extends Partial<TrailProps> {
  route: RouteId;
  width: number;
  height: number;
  /** White text keeps 4.5:1 from the top down to here, in points. */
  textDepth?: number;
}

function Layers({ stage, layers }: { stage: Stage; layers: Layer[] }): ReactElement {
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

/** A picture of its own, so that a walk does not redraw the scenery. */
function Trail({ stage, fraction, level, walkFrom }: TrailProps & { stage: Stage }): ReactElement {
  const { place, paces } = useWalk(walkFrom, fraction);
  const tomato = level === undefined ? [] : walker(stage, place, level, paces);
  return <Layers stage={stage} layers={[...trail(stage, place), ...tomato]} />;
}

/** A route's picture at any shape: the ground stays at the bottom, and the sky takes the rest. */
export const Landscape = memo(function Landscape(props: LandscapeProps): ReactElement {
  const { route, width, height, textDepth = 0, fraction, ...tomato } = props;
  const stage = stageOf(width, height, textDepth);
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Layers stage={stage} layers={scenery(route, stage)} />
      {fraction !== undefined && <Trail stage={stage} fraction={fraction} {...tomato} />}
    </View>
  );
});

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
