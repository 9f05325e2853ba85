import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { routeName, routeProgress } from '../../format/journeyText';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { journeyPlace } from '../../rules/journey/journey';
import { radius, space } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { Landscape } from '../Journey/Landscape';
import { OnPicture } from '../Layout/OnPicture';
import { deferred } from '../Navigation/deferred';
import { Type } from '../Text/Type';
import { EstimateTag, StepRing } from './StepRing';

const RoutesSheet = deferred(async () => (await import('../Journey/RoutesSheet')).RoutesSheet);

/** Two lines of ordinary text. Deeper text makes the picture taller by as much. */
const USUAL_TEXT_DEPTH = 54;
const MARGIN = 8;

/** The user's place on the journey, with today's steps on it. A tap lists the routes. */
export function JourneyPicture({ width, height }: { width: number; height: number }): ReactElement {
  const { t } = useTranslation();
  const level = useAppState(state => state.data.progress.level);
  const place = journeyPlace(useAppState(state => state.data.progress.totals.distanceM));
  const [textDepth, setTextDepth] = useState(USUAL_TEXT_DEPTH);
  const [isOpen, setOpen] = useState(false);
  const stack = useStack();
  const close = (): void => setOpen(false);
  function share(value: number): void {
    close();
    stack.navigate('Share', { card: 'milestone', achievement: { kind: 'route', value } });
  }
  return (
    <>
      <Tappable
        accessibilityHint={t('timer.showRoutes')}
        testID="journey-open"
        onPress={() => setOpen(true)}
        style={styles.frame}
      >
        <Landscape
          route={place.route.id}
          width={width}
          height={height + textDepth - USUAL_TEXT_DEPTH}
          textDepth={textDepth}
          fraction={place.fraction}
          level={level}
        />
        <OnPicture style={styles.overlay}>
          <StepRing diameter={clamp(Math.round(height * 0.56), 76, 104)} />
          <View style={styles.beside}>
            <View
              style={styles.words}
              onLayout={({ nativeEvent: { layout } }) =>
                setTextDepth(Math.max(USUAL_TEXT_DEPTH, MARGIN + layout.height))
              }
            >
              <Type variant="heading" testID="route-name">
                {routeName(place.route)}
              </Type>
              <Type variant="caption" color="text" testID="route-progress">
                {routeProgress(place, useFormats())}
              </Type>
            </View>
            <EstimateTag />
          </View>
        </OnPicture>
      </Tappable>
      {isOpen && <RoutesSheet place={place} onClose={close} onShare={share} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: MARGIN, flexDirection: 'row', gap: space.tight },
  beside: { flex: 1, alignItems: 'flex-start' },
  words: { alignSelf: 'stretch', paddingTop: 4 },
});
