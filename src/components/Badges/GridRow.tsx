import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Badge, BadgeKind } from '../../rules/badges/catalog';
import { type BadgeStanding, byKind } from '../../rules/badges/standing';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { BadgeTile } from './BadgeTile';

const HALF_GAP = space.tight / 2;

/** A kind's heading, with all of its badges, or one line of its tiles. */
interface Row {
  type: 'heading' | 'tiles';
  kind: BadgeKind;
  standings: BadgeStanding[];
}

export const gridRows = (all: BadgeStanding[], columns: number): Row[] =>
  byKind(all).flatMap(([kind, group]): Row[] => [
    { type: 'heading', kind, standings: group },
    ...chunk(group, columns).map((standings): Row => ({ type: 'tiles', kind, standings })),
  ]);

interface Props {
  row: Row;
  columns: number;
  onOpen(badge: Badge): void;
}

export function GridRow({ row: { type, kind, standings }, columns, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  if (type === 'heading') {
    return (
      <View style={[layout.spread, styles.heading]}>
        <Type variant="heading" role="heading">
          {t(`badges.kinds.${kind}`)}
        </Type>
        <Type variant="caption">
          {standings.filter(({ wonOn }) => wonOn !== null).length} / {standings.length}
        </Type>
      </View>
    );
  }
  return (
    <View style={styles.tiles}>
      {standings.map((standing, column) => (
        <View key={column} style={{ width: `${100 / columns}%`, padding: HALF_GAP }}>
          <BadgeTile standing={standing} onPress={() => onOpen(standing.badge)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.gutter, paddingBottom: HALF_GAP },
  tiles: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
});
