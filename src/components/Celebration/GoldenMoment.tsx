import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { Reward } from '../../rules/awards/rewards';
import { GoldenTomato } from '../Art/GoldenTomato';
import { Button } from '../Controls/Button';
import { Glow } from '../Graphics/Glow';
import { layout } from '../Layout/layout';
import { Screen } from '../Layout/Screen';
import { Overlay } from '../Overlays/Overlay';
import { Burst } from './Burst';
import { RewardStory, ShareRewardButton } from './RewardStory';
import { spokenRewards } from './rewardText';

const LARGEST = 230;

/** The top level takes the whole screen, until the user has answered it. */
export function GoldenMoment({ reward }: { reward: Reward }): ReactElement {
  const { t } = useTranslation();
  const { markAnnounced } = useActions();
  const inForeground = useAppState(state => state.inForeground);
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, Math.round(0.58 * Math.min(width, height)));
  const dismiss = (): void => void markAnnounced([reward]);
  const spoken = spokenRewards([reward], useFormats());
  useEffect(() => {
    if (inForeground) AccessibilityInfo.announceForAccessibility(spoken);
  }, [inForeground, spoken]);

  return (
    <Overlay label={spoken} onClose={dismiss}>
      <View testID="celebration" style={layout.fill}>
        <Screen
          lead={
            <View style={[layout.centre, styles.stage]}>
              <Glow color="warmGlow" />
              <Burst entrance={inForeground ? 'playing' : 'awaited'} size={0.7 * size}>
                <GoldenTomato size={size} testID="golden-tomato" />
              </Burst>
            </View>
          }
          footer={
            <>
              <ShareRewardButton reward={reward} kind="secondary" onLeave={dismiss} />
              <Button label={t('rewards.dismiss')} testID="celebration-dismiss" onPress={dismiss} />
            </>
          }
        >
          <View style={[layout.grow, layout.centre]}>
            <RewardStory reward={reward} />
          </View>
        </Screen>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 4 } });
