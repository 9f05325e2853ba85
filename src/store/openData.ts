import { historyAround } from '../rules/history/periods';
import { openArchive } from '../storage/openArchive';
import { type StateKeeper, newUserData } from './StateKeeper';

/** Reads what is stored and moves to the phase that it calls for. For use inside a turn. */
export async function openData(keeper: StateKeeper): Promise<void> {
  const fresh = newUserData(keeper.current.region, Date.now());
  const stored = await openArchive(keeper.archive, fresh, keeper.moment).catch(
    () => 'unreadable' as const,
  );
  const enter = (phase: 'unreadable' | 'newer' | 'onboarding' | 'ready'): void => {
    if (keeper.current.phase !== 'closed') keeper.state.setState({ phase });
  };
  if (stored === 'unreadable' || stored === 'newer') return enter(stored);
  if (stored === 'empty') {
    await keeper.adopt(fresh);
    return enter('onboarding');
  }
  await keeper.adopt(stored);
  const { summary } = keeper.current.data.timer;
  if (summary) await keeper.load(historyAround(summary.date));
  enter('ready');
  void keeper.save();
}
