import type { AppStore } from '../src/store/createAppStore';

const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

export function askBeforeLosingChanges({ state }: AppStore): void {
  state.subscribe(
    ({ isUnsaved }) => isUnsaved,
    isUnsaved => (isUnsaved ? addEventListener : removeEventListener)('beforeunload', askFirst),
  );
}

/** Asked once there is something to lose, since Firefox answers it with a prompt. */
export function askToKeepData({ state }: AppStore): void {
  async function ask(): Promise<void> {
    if (state.getState().phase !== 'ready') return;
    // A prompt may never be answered.
    state.setState({ mayBeEvicted: true });
    // WebKitGTK has no `navigator.storage`.
    const isKept = await navigator.storage?.persist?.().catch(() => false);
    state.setState({ mayBeEvicted: !isKept });
  }

  state.subscribe(({ phase }) => phase, ask);
  addEventListener('appinstalled', ask);
}
