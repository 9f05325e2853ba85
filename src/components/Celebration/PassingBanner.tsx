import { union } from 'es-toolkit';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { useAppState } from '../../contexts/StoreContext';
import { useRecords } from '../../hooks/useRecords';
import { allRewards, bannerRewards, isMidRound } from '../../rules/awards/rewards';
import { BannerPill } from './BannerPill';
import { RewardSheet } from './RewardSheet';
import { useAnnouncer } from './useAnnouncer';
import { useIsAppWatched } from './useIsWatched';

const STAY_MS = 5000;

/** Gathers the rewards that are due, shows them for a while once they can be seen, and leaves. */
export function PassingBanner({ onGone }: { onGone(): void }): ReactElement | null {
  const announce = useAnnouncer();
  const isWatched = useIsAppWatched();
  const due = useAppState(useShallow(({ data }) => bannerRewards(data).map(({ key }) => key)));
  const [keys, setKeys] = useState(due);
  if (due.some(key => !keys.includes(key))) setKeys(union(keys, due));
  const rewards = allRewards(useRecords()).filter(({ key }) => keys.includes(key));
  const [isOpened, setOpened] = useState(false);
  const isLeftBehind = due.length === 0 && !isWatched && !isOpened;
  const mustGo =
    useAppState(({ data }) => isMidRound(data.timer)) || isLeftBehind || rewards.length === 0;

  const leave = useEffectEvent(onGone);
  const announceNew = useEffectEvent(() => {
    if (due.length > 0) announce(rewards.filter(({ key }) => due.includes(key)));
  });
  useEffect(() => {
    if (mustGo) return leave();
    if (!isWatched || isOpened) return;
    announceNew();
    const timer = setTimeout(() => leave(), STAY_MS);
    return () => clearTimeout(timer);
  }, [keys, mustGo, isWatched, isOpened]);

  if (mustGo) return null;
  if (isOpened) return <RewardSheet rewards={rewards} onClose={onGone} />;
  if (!isWatched) return null;
  return (
    <BannerPill
      key={keys.length}
      rewards={rewards}
      stayMs={STAY_MS}
      onPress={() => setOpened(true)}
    />
  );
}
