/** Only the newest tab runs the app, so two can never hold two sessions or overwrite each other. */
import type { AppStore } from '../src/store/createAppStore';

const NAME = 'ambledoro';

/** How long a tab that is frozen, or from before tabs answered each other, is waited for. */
const PATIENCE_MS = 3000;

type Message = 'wanted' | 'leftUnsaved';

async function isWanted(): Promise<boolean> {
  const { pending = [] } = await navigator.locks.query();
  return pending.some(request => request.name === NAME);
}

/** Asks the tab that runs the app to save and stop, starts it here, and does the same for the next. */
export async function runInOneTab(start: () => AppStore): Promise<void> {
  const channel = new BroadcastChannel(NAME);
  const tell = (message: Message): void => channel.postMessage(message);
  const on = (message: Message, listener: () => unknown): void =>
    channel.addEventListener('message', ({ data }) => data === message && listener());
  const leftUnsaved = new Promise<void>(resolve => on('leftUnsaved', resolve));
  let store: AppStore | undefined;

  async function runUntilWanted(): Promise<void> {
    const { state, actions } = (store = start());
    void leftUnsaved.then(() => {
      if (state.getState().phase === 'closed') return;
      state.setState({ notice: { kind: 'unsavedInOtherTab' } });
    });
    await new Promise<void>(resolve => {
      const yieldIfWanted = async (): Promise<unknown> => (await isWanted()) && resolve();
      on('wanted', yieldIfWanted);
      // A tab may have asked while this one was still waiting.
      void yieldIfWanted();
    });
    if (!(await actions.handOver())) tell('leftUnsaved');
  }

  const signal = AbortSignal.timeout(PATIENCE_MS);
  const turn = navigator.locks.request(NAME, { signal }, runUntilWanted);
  // Only once the request is in the queue, where the other tab will look for it.
  void isWanted().then(() => tell('wanted'));
  await turn
    .catch(() => store ?? navigator.locks.request(NAME, { steal: true }, runUntilWanted))
    .catch((error: unknown) => {
      if (!store) throw error;
    });
  // If the lock was taken by force, the other tab is running already, so it is too late to save.
  store?.actions.close();
}
