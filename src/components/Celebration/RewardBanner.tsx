import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../../contexts/StoreContext';
import { bannerRewards } from '../../rules/awards/rewards';
import { deferred } from '../Navigation/deferred';
import { REWARDS_REGION } from './rewardsRegion';

const PassingBanner = deferred(async () => (await import('./PassingBanner')).PassingBanner);

/** Clear of the buttons in a screen's top corners. */
const MARGIN = 60;

/** The place, over every screen, for rewards that were won outside a session. */
export function RewardBanner(): ReactElement {
  const isDue = useAppState(state => bannerRewards(state.data).length > 0);
  // A banner outlasts its being due, and the next may be due as it leaves.
  const [{ turn, isUp }, setBanner] = useState({ turn: 0, isUp: false });
  if (isDue && !isUp) setBanner({ turn: turn + 1, isUp: true });
  return (
    <View {...REWARDS_REGION} style={[styles.place, { top: useSafeAreaInsets().top + 4 }]}>
      {isUp && <PassingBanner key={turn} onGone={() => setBanner({ turn, isUp: false })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
