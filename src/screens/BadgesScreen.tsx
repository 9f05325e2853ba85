import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Collection } from '../components/Badges/Collection';
import { GridRow, gridRows } from '../components/Badges/GridRow';
import { layout } from '../components/Layout/layout';
import { ScreenFrame } from '../components/Layout/Screen';
import { ScrollCue } from '../components/Layout/Scroller';
import { deferred } from '../components/Navigation/deferred';
import { useAppState } from '../contexts/StoreContext';
import { useTextScale } from '../contexts/TextScaleContext';
import { useListPadding } from '../hooks/useListPadding';
import { useRecords, useToday } from '../hooks/useRecords';
import { useStack } from '../hooks/useStack';
import type { Badge } from '../rules/badges/catalog';
import { badgeStandings } from '../rules/badges/standing';
import { size, space } from '../theme';

const BadgeSheet = deferred(
  async () => (await import('../components/Badges/BadgeSheet')).BadgeSheet,
);

const TILE_WIDTH = 112;
const MOST_COLUMNS = 3;

export function BadgesScreen(): ReactElement {
  const [data, today, stack] = [useRecords(), useToday(), useStack()];
  const zone = useAppState(state => state.region.zone);
  const padding = useListPadding(space.gutter);
  const fitting = Math.floor(useWindowDimensions().width / useTextScale() / TILE_WIDTH);
  const columns = clamp(fitting, 1, MOST_COLUMNS);
  const standings = useMemo(() => badgeStandings(data, today, zone), [data, today, zone]);
  const rows = useMemo(() => gridRows(standings, columns), [standings, columns]);
  const [openBadge, setOpenBadge] = useState<Badge | null>(null);
  const opened = standings.find(({ badge }) => badge === openBadge);

  function share({ id }: Badge): void {
    setOpenBadge(null);
    stack.navigate('Share', { card: 'milestone', achievement: { kind: 'badge', badgeId: id } });
  }

  return (
    <ScreenFrame inTabs>
      <ScrollCue style={layout.fill}>
        {watchers => (
          <FlashList
            {...watchers}
            data={rows}
            getItemType={row => row.type}
            renderItem={({ item }) => (
              <GridRow row={item} columns={columns} onOpen={setOpenBadge} />
            )}
            drawDistance={size.listOverscan}
            ListHeaderComponent={<Collection standings={standings} onOpen={setOpenBadge} />}
            contentContainerStyle={padding}
            testID="badge-grid"
          />
        )}
      </ScrollCue>
      {opened && (
        <BadgeSheet
          standing={opened}
          onShare={() => share(opened.badge)}
          onClose={() => setOpenBadge(null)}
        />
      )}
    </ScreenFrame>
  );
}
