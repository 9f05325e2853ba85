import { useEffect, useEffectEvent, useState } from 'react';
import { type ScrolledTo, useIsScrolledTo } from '../../hooks/useIsScrolledTo';
import { isFirstGoldenTomato, type Reward } from '../../rules/awards/rewards';
import type { Entrance } from './Burst';
import type { Announce } from './useAnnouncer';
import { useIsScreenWatched } from './useIsWatched';

/** Time for the layout to tell whether the view is in sight. */
const SETTLE_MS = 120;

/** Plays the new ones among some rewards, once the view that takes `ref` can really be seen. */
export function useEntrance(
  rewards: Reward[],
  announce: Announce,
): Pick<ScrolledTo, 'ref'> & { entrance: Entrance } {
  const { ref, isScrolledTo } = useIsScrolledTo();
  const [hasPlayed, setPlayed] = useState(false);
  const fresh = rewards.filter(reward => !reward.isAnnounced && !isFirstGoldenTomato(reward));
  const isSeen = useIsScreenWatched() && isScrolledTo;
  const due = isSeen ? fresh.map(reward => reward.key).join() : '';

  const play = useEffectEvent(() => {
    setPlayed(true);
    announce(fresh);
  });
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => play(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [due]);

  if (hasPlayed) return { ref, entrance: 'playing' };
  return { ref, entrance: fresh.length > 0 ? 'awaited' : 'none' };
}
