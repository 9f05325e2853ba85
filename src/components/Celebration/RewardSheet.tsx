import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useIsSideways } from '../../hooks/useIsSideways';
import type { Reward } from '../../rules/awards/rewards';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';
import { RewardArt } from './RewardArt';
import { RewardStory, ShareRewardButton } from './RewardStory';
import { rewardText } from './rewardText';

function RewardRow({ reward, onPress }: { reward: Reward; onPress(): void }): ReactElement {
  const { occasion, name } = rewardText(reward, useFormats());
  return (
    <Tappable
      testID="reward-row"
      onPress={onPress}
      style={[useCardStyle(), layout.row, styles.row]}
    >
      <View style={[layout.centre, styles.rowArt]}>
        <RewardArt reward={reward} size={40} />
      </View>
      <View style={layout.fill}>
        <Type variant="strong">{name}</Type>
        <Type variant="caption">{occasion}</Type>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Tappable>
  );
}

interface Props {
  rewards: Reward[];
  onClose(): void;
}

/** A reward's detail, with the way to its card. Several are listed first. */
export function RewardSheet({ rewards, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const artSize = useIsSideways() ? 64 : 120;
  const [reward, choose] = useState(rewards.length === 1 ? rewards[0] : undefined);
  if (!reward) {
    const title = t('rewards.several', { count: rewards.length });
    return (
      <Sheet label={title} title={title} onClose={onClose}>
        {rewards.map(each => (
          <RewardRow key={each.key} reward={each} onPress={() => choose(each)} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet label={rewardText(reward, formats).name} glow="warmGlow" onClose={onClose}>
      <View style={layout.centre}>
        <RewardArt reward={reward} size={artSize} />
      </View>
      <RewardStory reward={reward} />
      <ShareRewardButton reward={reward} onLeave={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { padding: 10 }, rowArt: { width: 58 } });
