import { kebabCase } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { routeLength, routeName } from '../../format/journeyText';
import { useFormats } from '../../hooks/useFormats';
import type { Route } from '../../rules/journey/routes';
import { artColors, landscapeColors, radius } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';
import { Landscape } from './Landscape';

interface Props {
  route: Route;
  width: number;
  /** Given once the route has been finished. */
  onShare?: () => void;
}

/** A route's thumbnail. Its ground runs on under the caption, however many lines that takes. */
export function RouteTile({ route, width, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  const words = {
    name: routeName(route),
    length: routeLength(route, useFormats()),
  };
  const [, , , ground] = landscapeColors[route.id].land;
  const style = [styles.tile, { width, backgroundColor: ground }];
  const testID = `route-${kebabCase(route.id)}`;
  const content = (
    <>
      <Landscape route={route.id} width={width} height={Math.round(width * 0.58)} />
      <View style={styles.caption}>
        <Type variant="strong" style={styles.text}>
          {words.name}
        </Type>
        <Type variant="caption" style={styles.text}>
          {words.length}
        </Type>
      </View>
    </>
  );
  if (!onShare) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('journey.route', words)}
        testID={testID}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Tappable
      aria-label={t('journey.shareRoute', words)}
      testID={testID}
      style={style}
      onPress={onShare}
    >
      {content}
      <View style={[layout.centre, styles.mark]}>
        <Icon name="share-variant" size={16} color="onButton" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.pill, overflow: 'hidden' },
  caption: { marginTop: -10, paddingHorizontal: 10, paddingBottom: 10 },
  text: { color: artColors.onLandscape },
  mark: {
    position: 'absolute',
    top: 8,
    left: 8,
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: artColors.trail,
  },
});
