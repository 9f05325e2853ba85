import { clamp } from 'es-toolkit';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { useIsSideways } from '../../hooks/useIsSideways';
import { lastStretches } from '../../rules/summary/stretches';
import { landscapeColors, radius, size, space } from '../../theme';
import { OnPicture } from '../Layout/OnPicture';
import { deferred } from '../Navigation/deferred';
import { useFontSize } from '../Text/Type';
import { Headline } from './Headline';

const JourneyWalk = deferred(async () => (await import('./JourneyWalk')).JourneyWalk);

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
  const standsFree = frame.width === size.column;
  const isDrawn = useDeferredValue(true, false);
  const distanceM = useAppState(state => state.data.progress.totals.distanceM);
  const { finish, present } = lastStretches(distanceM, walkedM);
  const [backgroundColor] = landscapeColors[(finish ?? present).route].sky;
  return (
    <OnPicture
      style={[
        styles.scene,
        standsFree && styles.rounded,
        { backgroundColor, height: frame.height },
      ]}
    >
      {isDrawn && <JourneyWalk {...frame} distanceM={distanceM} walkedM={walkedM} />}
      <View style={[styles.words, { top }]}>
        <Headline outcome={outcome} xp={xp} size={figure} color="text" />
      </View>
    </OnPicture>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  rounded: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  words: { position: 'absolute', left: space.tight, right: space.tight },
});
