import { useIsFocused } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useStreak } from '../../hooks/useStreak';
import type { Reward } from '../../rules/awards/rewards';
import { deferred } from '../Navigation/deferred';
import { LevelTile } from './LevelTile';
import { RewardTile } from './RewardTile';
import { StreakTile } from './StreakTile';
import { TilePlaces } from './Tile';
import { useAnnouncer } from './useAnnouncer';

const RewardSheet = deferred(async () => (await import('./RewardSheet')).RewardSheet);
const StreakSheet = deferred(async () => (await import('../Streak/StreakSheet')).StreakSheet);

const STAGGER_MS = 180;
/** Later tiles start the count again, since they may play alone as they are scrolled to. */
const STAGGERED_TILES = 5;

export interface RewardTilesProps {
  rewards: Reward[];
  /** Puts the streak first. The session that made its day count `ignites` it. */
  flame?: { ignites: boolean };
}

/** What was won, between the streak and the level. Each of those gives way to its own reward. */
export function RewardTiles({ rewards, flame }: RewardTilesProps): ReactElement {
  const streak = useStreak();
  const announce = useAnnouncer();
  const [opened, setOpened] = useState<Reward | 'streak' | null>(null);
  const close = (): void => setOpened(null);
  if (!useIsFocused() && opened) close();

  const hasFlame = flame !== undefined && streak.days > 0;
  const [ofFlame, others] = partition(
    rewards,
    won =>
      hasFlame && (won.kind === 'streak' || won.kind === 'bestStreak') && won.value === streak.days,
  );
  return (
    <>
      <TilePlaces>
        {hasFlame && (
          <StreakTile
            streak={streak}
            ignites={flame.ignites}
            rewards={ofFlame}
            announce={announce}
            onPress={() => setOpened(ofFlame[0] ?? 'streak')}
          />
        )}
        {others.map((reward, index) => (
          <RewardTile
            key={reward.key}
            reward={reward}
            delayMs={(index % STAGGERED_TILES) * STAGGER_MS}
            announce={announce}
            onPress={() => setOpened(reward)}
          />
        ))}
        {!others.some(({ kind }) => kind === 'level' || kind === 'goldenTomato') && <LevelTile />}
      </TilePlaces>
      {opened === 'streak' && <StreakSheet onClose={close} />}
      {opened && opened !== 'streak' && <RewardSheet rewards={[opened]} onClose={close} />}
    </>
  );
}
