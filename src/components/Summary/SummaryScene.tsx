import { clamp } from 'es-toolkit';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { useIsSideways } from '../../hooks/useIsSideways';
import { journeyPlace } from '../../rules/journey/journey';
import { landscapeColors, size, space } from '../../theme';
import { Landscape } from '../Journey/Landscape';
import { OnPicture } from '../Layout/OnPicture';
import { deferred } from '../Navigation/deferred';
import { useFontSize } from '../Text/Type';
import { Headline } from './Headline';

const WalkingTrail = deferred(async () => (await import('./WalkingTrail')).WalkingTrail);

const LINE = 1.34;

/** A short window gets a lower picture and a smaller figure, so that what follows is in view. */
function useSceneShape(): Record<'width' | 'height' | 'top' | 'figure' | 'textDepth', number> {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const labelHeight = LINE * useFontSize('label') * (useLargeText() ? 2 : 1);
  const across = (window.width - insets.left - insets.right) / (isSideways ? 2 : 1);
  const room = clamp(isSideways ? window.height - 110 : window.height / 2 - 150, 150, 280);
  const figure = Math.round(clamp(room / 4.2, 42, 62));
  const top = (isSideways ? 0 : insets.top) + Math.round(room / 11);
  const textDepth = Math.round(top + labelHeight + 1.1 * figure);
  return {
    width: Math.min(across, size.column),
    height: Math.round(top + labelHeight + 0.92 * room),
    top,
    figure,
    textDepth,
  };
}

interface Props {
  outcome: string;
  xp: number;
  /** The last stretch of the journey, which the tomato walks. */
  walkedM: number;
}

/** The headline on the landscape. It paints on the bare sky first, and the rest follows. */
export function SummaryScene({ outcome, xp, walkedM }: Props): ReactElement {
  const { top, figure, ...frame } = useSceneShape();
  const isDrawn = useDeferredValue(true, false);
  const level = useAppState(state => state.data.progress.level);
  const { route, fraction } = journeyPlace(
    useAppState(state => state.data.progress.totals.distanceM),
  );
  const [backgroundColor] = landscapeColors[route.id].sky;
  return (
    <OnPicture style={[styles.scene, { backgroundColor, height: frame.height }]}>
      {isDrawn && (
        <>
          <Landscape route={route.id} {...frame} />
          <WalkingTrail
            {...frame}
            from={Math.max(0, fraction - walkedM / route.lengthM)}
            to={fraction}
            level={level}
          />
        </>
      )}
      <View style={[styles.words, { top }]}>
        <Headline outcome={outcome} xp={xp} size={figure} color="text" />
      </View>
    </OnPicture>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  words: { position: 'absolute', left: space.tight, right: space.tight },
});
