import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { deferred } from '../Navigation/deferred';
import { REWARDS_REGION } from './rewardsRegion';
import type { RewardTilesProps } from './RewardTiles';

const RewardTiles = deferred(async () => (await import('./RewardTiles')).RewardTiles);

/** Where rewards play. It starts empty, since a live region speaks only what is added to it. */
export function RewardShelf(props: RewardTilesProps): ReactElement {
  const isFilled = useDeferredValue(true, false);
  return (
    <View {...REWARDS_REGION} testID="rewards" style={styles.shelf}>
      {isFilled && <RewardTiles {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: space.gap,
    minHeight: 96,
    marginHorizontal: -8,
  },
});
