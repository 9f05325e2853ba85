import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { routeName, routeProgress } from '../../format/journeyText';
import { useFormats } from '../../hooks/useFormats';
import { type JourneyPlace, type ListedRoute, routesAround } from '../../rules/journey/journey';
import { ROUTES } from '../../rules/journey/routes';
import { artColors, radius, size, space } from '../../theme';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';
import { Landscape } from './Landscape';
import { RouteTile } from './RouteTile';

const USUAL_TEXT_DEPTH = 62;

interface Props {
  place: JourneyPlace;
  onClose(): void;
  onShare(ordinal: number): void;
}

function PresentRoute({ place, width }: { place: JourneyPlace; width: number }): ReactElement {
  const level = useAppState(state => state.data.progress.level);
  const [textDepth, setTextDepth] = useState(USUAL_TEXT_DEPTH);
  return (
    <View testID="route-present" style={styles.present}>
      <Landscape
        route={place.route.id}
        width={width}
        height={Math.round(textDepth + width * 0.42)}
        textDepth={textDepth}
        fraction={place.fraction}
        level={level}
      />
      <View style={styles.words} onLayout={event => setTextDepth(event.nativeEvent.layout.height)}>
        <Type variant="title" style={styles.text}>
          {routeName(place.route)}
        </Type>
        <Type variant="strong" style={styles.text}>
          {routeProgress(place, useFormats())}
        </Type>
      </View>
    </View>
  );
}

export function RoutesSheet({ place, onClose, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  // Pictures need a width before the first layout, or the sheet would open at the wrong height.
  const likelyWidth = Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter;
  const [width, setWidth] = useState(likelyWidth);
  const tileWidth = useLargeText() ? width : Math.floor((width - space.tight) / 2);
  const { finished, ahead } = routesAround(place);
  const { number, lap } = place;

  const section = (title: string, routes: ListedRoute[]): ReactElement | null =>
    routes.length === 0 ? null : (
      <>
        <Type variant="label" role="heading" style={styles.section}>
          {title}
        </Type>
        <View style={layout.tiles}>
          {routes.map(({ route, lastFinish }) => (
            <RouteTile
              key={route.id}
              route={route}
              width={tileWidth}
              onShare={lastFinish === null ? undefined : () => onShare(lastFinish)}
            />
          ))}
        </View>
      </>
    );

  return (
    <Sheet label={t('journey.title')} title={t('journey.title')} onClose={onClose}>
      <Type color="secondary" testID="journey-standing">
        {t(lap > 1 ? 'journey.standingOnLap' : 'journey.standing', {
          number,
          lap,
          total: ROUTES.length,
        })}
      </Type>
      <View style={layout.stack} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <PresentRoute place={place} width={width} />
        {section(t('journey.finished'), finished)}
        {section(t('journey.ahead'), ahead)}
        <Type variant="caption">{t('journey.note')}</Type>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  present: { borderRadius: radius.card, overflow: 'hidden' },
  words: { position: 'absolute', width: '100%', paddingTop: 13, paddingHorizontal: space.inset },
  text: { color: artColors.onLandscape },
});
