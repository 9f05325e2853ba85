import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useStillMotion } from '../../hooks/useStillMotion';
import type { Reward } from '../../rules/awards/rewards';
import type { Streak } from '../../rules/streak/streak';
import { nextMilestone, tierOf } from '../../rules/streak/tiers';
import { Flame } from '../Art/Flame';
import { Tappable } from '../Controls/Tappable';
import { Burst } from './Burst';
import { rewardText } from './rewardText';
import { TILE_ART, tileStyles, TileWords } from './Tile';
import type { Announce } from './useAnnouncer';
import { useEntrance } from './useEntrance';
import { useIsScreenWatched } from './useIsWatched';

const IGNITES_AFTER_MS = 600;

/** False for a moment, so that the flame can be seen to catch. */
function useHasCaught(ignites: boolean): boolean {
  const still = useStillMotion();
  const isDue = useIsScreenWatched() && ignites;
  const [hasCaught, setCaught] = useState(false);
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => setCaught(true), IGNITES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
  return hasCaught || still || !ignites;
}

interface Props {
  streak: Streak;
  ignites: boolean;
  /** The milestone and the new best that this length of streak won, if any. */
  rewards: Reward[];
  announce: Announce;
  onPress(): void;
}

export function StreakTile({ streak, ignites, rewards, announce, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { ref, entrance } = useEntrance(rewards, announce);
  const isLit = useHasCaught(ignites) && streak.todayCounts;

  function caption(): string {
    if (rewards.length > 0) return rewards.map(won => rewardText(won, formats).occasion).join('\n');
    if (!streak.todayCounts) return t('summary.streak.open');
    const milestone = nextMilestone(streak.days);
    return milestone ? t('summary.streak.next', { milestone }) : t('summary.streak.counted');
  }

  return (
    <Tappable testID="summary-streak" onPress={onPress} style={tileStyles.button}>
      <Burst entrance={entrance} size={TILE_ART}>
        <Flame
          tier={tierOf(streak.days)}
          lit={isLit}
          size={TILE_ART}
          visible={useIsScreenWatched()}
          testID="summary-flame"
        />
      </Burst>
      <TileWords
        ref={ref}
        title={t('rewards.streakDays', { days: formats.number(streak.days) })}
        caption={caption()}
        isWon={rewards.length > 0}
      />
    </Tappable>
  );
}
