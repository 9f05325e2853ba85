import { FlashList } from '@shopify/flash-list';
import { chunk, clamp } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BadgeStanding } from '../components/Badges/BadgeStanding';
import { useCardStyle } from '../components/Layout/Card';
import { layout } from '../components/Layout/layout';
import { ProgressBar } from '../components/Graphics/ProgressBar';
import { ScreenFrame, ScreenTitle } from '../components/Layout/Screen';
import { Sheet } from '../components/Overlays/Sheet';
import { Tappable } from '../components/Controls/Tappable';
import { Type } from '../components/Text/Type';
import { useAppState } from '../contexts/StoreContext';
import { useTextScale } from '../contexts/TextScaleContext';
import { useListPadding } from '../hooks/useListPadding';
import { type Badge, BADGES } from '../rules/badges/catalog';
import { unlockedBadges } from '../rules/badges/evaluate';
import { size, space } from '../theme';

const TILE_WIDTH = 112;
const MOST_COLUMNS = 3;
const HALF_GAP = space.tight / 2;

function Collection(): ReactElement {
  const { t } = useTranslation();
  const count = useAppState(state => unlockedBadges(state.data.awards).length);
  return (
    <View style={styles.collection}>
      <View accessible style={layout.spread}>
        <ScreenTitle title={t('common.tabs.badges')} />
        <Type variant="figure" color="accent" testID="badges-unlocked">
          {count} / {BADGES.length}
        </Type>
      </View>
      <ProgressBar fraction={count / BADGES.length} />
      {count === 0 && <Type variant="caption">{t('badges.none')}</Type>}
    </View>
  );
}

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const card = useCardStyle();
  const padding = useListPadding(space.gutter - HALF_GAP);
  const [opened, setOpened] = useState<Badge | null>(null);
  const fitting = Math.floor(useWindowDimensions().width / useTextScale() / TILE_WIDTH);
  const columns = clamp(fitting, 1, MOST_COLUMNS);
  const rows = useMemo(() => chunk(BADGES, columns), [columns]);

  const drawRow = (badges: Badge[]): ReactElement => (
    <View style={styles.row}>
      {badges.map((badge, column) => (
        <View key={column} style={{ width: `${100 / columns}%`, padding: HALF_GAP }}>
          <Tappable
            testID="badge-tile"
            onPress={() => setOpened(badge)}
            style={[card, styles.tile]}
          >
            <BadgeStanding badge={badge} />
          </Tappable>
        </View>
      ))}
    </View>
  );

  return (
    <ScreenFrame inTabs>
      <FlashList
        data={rows}
        renderItem={({ item }) => drawRow(item)}
        drawDistance={size.listOverscan}
        ListHeaderComponent={Collection}
        contentContainerStyle={padding}
        testID="badge-grid"
      />
      {opened && (
        <Sheet label={t(`badges.titles.${opened.id}`)} onClose={() => setOpened(null)}>
          <View testID="badge-sheet" style={styles.sheet}>
            <BadgeStanding badge={opened} full />
          </View>
        </Sheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  collection: { gap: 8, padding: HALF_GAP, paddingBottom: space.gap },
  row: { flexDirection: 'row' },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, padding: 8, paddingVertical: space.gap },
  sheet: { alignItems: 'center', gap: space.gap, paddingTop: 24, paddingBottom: space.inset },
});
