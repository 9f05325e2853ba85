import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { achievementOf, type Reward } from '../../rules/awards/rewards';
import { Button, type ButtonKind } from '../Controls/Button';
import { Type } from '../Text/Type';
import { rewardText } from './rewardText';

/** A reward in full words, under its large picture. */
export function RewardStory({ reward }: { reward: Reward }): ReactElement {
  const { occasion, name, story } = rewardText(reward, useFormats());
  return (
    <View testID="reward-detail" style={styles.story}>
      <Type variant="label" color="gold" centred>
        {occasion}
      </Type>
      <Type variant="display" role="heading" centred>
        {name}
      </Type>
      <Type color="secondary" centred>
        {story}
      </Type>
    </View>
  );
}

interface ShareProps {
  reward: Reward;
  kind?: ButtonKind;
  /** Closes the overlay that the button is in. */
  onLeave(): void;
}

export function ShareRewardButton({ reward, kind, onLeave }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();

  function share(): void {
    onLeave();
    stack.navigate('Share', { card: 'milestone', achievement: achievementOf(reward) });
  }

  return (
    <Button
      kind={kind}
      icon="share-variant"
      label={t('rewards.shareCard')}
      testID="reward-share"
      onPress={share}
    />
  );
}

const styles = StyleSheet.create({ story: { alignSelf: 'stretch', gap: 4, paddingBottom: 8 } });
