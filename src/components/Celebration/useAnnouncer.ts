import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { Reward } from '../../rules/awards/rewards';
import { spokenRewards } from './rewardText';

export type Announce = (rewards: Reward[]) => void;

/**
 * Records that rewards were shown, and speaks them on a phone; a browser needs a live region. Those
 * that come together make one write and one speech, since a second would cut the first short.
 */
export function useAnnouncer(): Announce {
  const { markAnnounced } = useActions();
  const formats = useFormats();
  const waiting = useRef<Reward[]>([]);

  function flush(): void {
    const rewards = waiting.current.splice(0);
    AccessibilityInfo.announceForAccessibility(spokenRewards(rewards, formats));
    void markAnnounced(rewards);
  }

  return rewards => {
    if (waiting.current.length === 0) setTimeout(flush, 0);
    waiting.current.push(...rewards);
  };
}
