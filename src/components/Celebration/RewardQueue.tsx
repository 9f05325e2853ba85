import type { ReactElement } from 'react';
import { useAppState } from '../../contexts/StoreContext';
import { Reward } from './Reward';

/** Shows the stored rewards one at a time, and never in the middle of a session. */
export function RewardQueue(): ReactElement | null {
  const next = useAppState(({ data }) =>
    data.timer.open ? undefined : data.awards.celebrations[0],
  );
  return next ? <Reward celebration={next} /> : null;
}
