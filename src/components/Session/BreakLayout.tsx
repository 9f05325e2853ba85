import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSideways } from '../../hooks/useIsSideways';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { deferred } from '../Navigation/deferred';
import { LargeFigures } from './LargeFigures';
import { ComingUp } from './SessionCaptions';
import { SessionClock } from './SessionClock';
import { SessionBar } from './SessionProgress';
import { isInSession } from './status';
import type { LayoutProps } from './useRoom';

const RoundRewards = deferred(
  async () => (await import('../Celebration/RoundRewards')).RoundRewards,
);

/** Between two rounds: the time to the next, and what the last one won. */
export function BreakLayout({ status, room }: LayoutProps): ReactElement {
  const isSplit = useIsSideways();
  const width = isSplit ? room.width / 2 : Math.min(room.width, room.height);
  return (
    <View style={[styles.parts, isSplit && styles.split]}>
      <View style={[layout.centre, { width, gap: room.isShort ? 8 : space.inset }]}>
        <SessionClock status={status} width={width * 0.92} />
        <SessionBar status={status} width={width} />
        <ComingUp status={status} variant={room.isShort ? 'heading' : 'title'} color="text" />
        {isInSession(status) && <LargeFigures width={width} columns={4} largest={width / 15} />}
      </View>
      <View style={isSplit ? layout.fill : layout.column}>
        <RoundRewards />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: space.tight },
  split: { flexDirection: 'row', gap: space.gutter },
});
