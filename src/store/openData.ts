import { historyAround } from '../rules/history/periods';
import { openArchive } from '../storage/openArchive';
import { type StateKeeper, newUserData, type Turn } from './StateKeeper';

const NOTICEABLE_MS = 400;

/** Reads what is stored and moves to the phase that it calls for. */
export async function openData(keeper: StateKeeper, turn: Turn): Promise<void> {
  const fresh = newUserData(keeper.current.region, Date.now());
  const startedAt = performance.now();
  const onProgress = (openingProgress: number): void => {
    if (performance.now() - startedAt > NOTICEABLE_MS) keeper.state.setState({ openingProgress });
  };
  const stored = await openArchive(keeper.archive, { fresh, now: keeper.moment }, onProgress).catch(
    () => 'unreadable' as const,
  );
  const enter = (phase: 'unreadable' | 'newer' | 'onboarding' | 'ready'): void => {
    if (keeper.current.phase !== 'closed') keeper.state.setState({ phase });
  };
  if (stored === 'unreadable' || stored === 'newer') return enter(stored);
  if (stored === 'empty') {
    await turn.adopt(fresh);
    return enter('onboarding');
  }
  await turn.adopt(stored);
  const { block, summary } = keeper.current.data.timer;
  const shown = (block ?? summary)?.sessions ?? [];
  await turn.load({ months: shown.flatMap(({ date }) => historyAround(date).months) });
  enter('ready');
  void turn.save();
}
