import type { AppState } from './state';
import type { StateKeeper } from './StateKeeper';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15_000;

const needsRetry = ({ isUnsaved, phase }: AppState): boolean => isUnsaved && phase === 'ready';

/** It waits its turn, or it could write the old data over a restore. */
export async function retrySave(keeper: StateKeeper): Promise<boolean> {
  const { saving } = await keeper.inTurn(async turn => ({ saving: turn.save() }));
  return saving;
}

/** After a failed write, tries again less and less often, until one succeeds. */
export function retryFailedSaves(keeper: StateKeeper): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryAfter(waitMs: number): void {
    clearTimeout(timer);
    if (!needsRetry(keeper.current)) return;
    timer = setTimeout(async () => {
      await retrySave(keeper);
      retryAfter(Math.min(waitMs * 2, LONGEST_WAIT_MS));
    }, waitMs);
  }

  keeper.state.subscribe(needsRetry, () => retryAfter(FIRST_WAIT_MS));
}
