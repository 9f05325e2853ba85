import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Badge } from '../../rules/badges/catalog';
import { type BadgeStanding, nearestFirst } from '../../rules/badges/standing';
import { space } from '../../theme';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { ScreenTitle } from '../Layout/Screen';
import { Type } from '../Text/Type';
import { NearBadge } from './NearBadge';

const NEAREST_SHOWN = 3;

interface Props {
  standings: BadgeStanding[];
  onOpen(badge: Badge): void;
}

/** How many badges are won, and which are next. */
export function Collection({ standings, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const locked = nearestFirst(standings);
  const count = standings.length - locked.length;
  return (
    <View style={styles.collection}>
      <View accessible style={layout.spread}>
        <ScreenTitle title={t('common.tabs.badges')} />
        <Type variant="figure" color="accent" testID="badges-unlocked">
          {count} / {standings.length}
        </Type>
      </View>
      <ProgressBar fraction={count / standings.length} />
      {count === 0 && <Type variant="caption">{t('badges.none')}</Type>}
      {locked.length > 0 && (
        <Card style={styles.nearest}>
          <Type variant="label" role="heading" style={styles.heading}>
            {t('badges.nearest')}
          </Type>
          {locked.slice(0, NEAREST_SHOWN).map(standing => (
            <NearBadge
              key={standing.badge.id}
              standing={standing}
              onPress={() => onOpen(standing.badge)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collection: { gap: 8 },
  nearest: { gap: 2, padding: space.tight, marginTop: 8 },
  heading: { padding: 6 },
});
