import { historyAround } from '../rules/history/periods';
import { openArchive } from '../storage/openArchive';
import { type Core, newUserData } from './Core';

/** Reads what is stored and moves to the phase that it calls for. For use inside a turn. */
export async function openData(core: Core): Promise<void> {
  const fresh = newUserData(core.current.region, Date.now());
  const stored = await openArchive(core.archive, fresh, core.moment).catch(
    () => 'unreadable' as const,
  );
  const enter = (phase: 'unreadable' | 'newer' | 'onboarding' | 'ready'): void => {
    if (core.current.phase !== 'closed') core.state.setState({ phase });
  };
  if (stored === 'unreadable' || stored === 'newer') return enter(stored);
  if (stored === 'empty') {
    await core.adopt(fresh);
    return enter('onboarding');
  }
  await core.adopt(stored);
  const { summary } = core.current.data.timer;
  if (summary) await core.load(historyAround(summary.date));
  enter('ready');
  void core.save();
}
