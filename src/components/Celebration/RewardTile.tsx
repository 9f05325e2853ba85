import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type { Reward } from '../../rules/awards/rewards';
import { Tappable } from '../Controls/Tappable';
import { Burst } from './Burst';
import { RewardArt } from './RewardArt';
import { rewardText } from './rewardText';
import { TILE_ART, tileStyles, TileWords } from './Tile';
import type { Announce } from './useAnnouncer';
import { useEntrance } from './useEntrance';

interface Props {
  reward: Reward;
  delayMs: number;
  announce: Announce;
  onPress(): void;
}

export function RewardTile({ reward, delayMs, announce, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { occasion, name } = rewardText(reward, useFormats());
  const { ref, entrance } = useEntrance([reward], announce);
  return (
    <Tappable
      testID="reward"
      accessibilityHint={t('rewards.showDetail')}
      onPress={onPress}
      style={tileStyles.button}
    >
      <Burst entrance={entrance} size={TILE_ART} delayMs={delayMs}>
        <RewardArt reward={reward} size={TILE_ART} />
      </Burst>
      <TileWords ref={ref} title={occasion} caption={name} isWon />
    </Tappable>
  );
}
