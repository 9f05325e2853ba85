import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '../../rules/awards/rewards';
import { TOP_LEVEL } from '../../rules/experience/levels';
import { routeAt } from '../../rules/journey/journey';
import { tierOf } from '../../rules/streak/tiers';
import { artColors } from '../../theme';
import { Emblem } from '../Art/Emblem';
import { StillFlame } from '../Art/StillFlame';
import { Medal } from '../Badges/Medal';
import { Landscape } from '../Journey/Landscape';

const RIM = 2;
const POSTCARD_RATIO = 1.5;

function Postcard({ ordinal, size }: { ordinal: number; size: number }): ReactElement {
  const height = size - 2 * RIM;
  const width = Math.round(height * POSTCARD_RATIO);
  return (
    <View style={[styles.postcard, { borderRadius: size / 5 }]}>
      <Landscape route={routeAt(ordinal).route.id} width={width} height={height} />
    </View>
  );
}

/** A reward's still picture, `size` points high. */
export function RewardArt({ reward, size }: { reward: Reward; size: number }): ReactElement {
  switch (reward.kind) {
    case 'badge':
      return <Medal badge={reward.badge} size={size} unlocked />;
    case 'level':
      return <Emblem level={reward.value} size={size} />;
    case 'goldenTomato':
      return <Emblem level={TOP_LEVEL} size={size} />;
    case 'route':
      return <Postcard ordinal={reward.value} size={size} />;
    case 'streak':
    case 'bestStreak':
      return <StillFlame tier={tierOf(reward.value)} lit size={size} />;
  }
}

const styles = StyleSheet.create({
  postcard: { borderWidth: RIM, borderColor: artColors.flag, overflow: 'hidden' },
});
