import type { StoreApi } from 'zustand/vanilla';
import { withOpen } from '../rules/session/lifecycle';
import type { Services } from '../services/Services';
import { StateKeeper } from './StateKeeper';
import { type DataActions, dataActions } from './dataActions';
import { type HealthActions, healthActions } from './healthActions';
import { type ProfileActions, profileActions } from './profileActions';
import { followReminders } from './reminderEffects';
import { sensorTracking } from './sensorTracking';
import { type SessionActions, sessionActions } from './sessionActions';
import { followSession } from './sessionEffects';
import type { AppState } from './state';
import { keepTicking } from './ticker';
import { watch } from './watch';

export interface Actions extends SessionActions, HealthActions, ProfileActions, DataActions {
  enterForeground(): Promise<void>;
  leaveForeground(): Promise<void>;
  /** Stops for good and writes nothing more, because another browser tab has taken over. */
  close(): void;
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: Actions;
}

/** Made once per process. It runs with or without a screen, and starts to open at once. */
export function createAppStore(services: Services, inForeground: boolean): AppStore {
  const keeper = new StateKeeper(services);
  const sensor = sensorTracking(keeper);
  const actions: Actions = {
    ...sessionActions(keeper),
    ...healthActions(keeper),
    ...profileActions(keeper),
    ...dataActions(keeper),

    async enterForeground() {
      keeper.state.setState({ inForeground: true });
      await keeper.tick();
      keeper.state.setState(({ foregroundCount }) => ({ foregroundCount: foregroundCount + 1 }));
      await Promise.all([
        sensor.recheck(),
        actions.syncHealth(),
        services.reminders
          .permissionState()
          .then(notifications => keeper.state.setState({ notifications })),
      ]);
    },

    async leaveForeground() {
      keeper.state.setState({ inForeground: false });
      // The app may never run again, so the copy forces out whatever is still unsaved.
      await keeper.change((data, now) => ({
        ...withOpen(data, open => ({ ...open, seenAt: now.at })),
      }));
    },

    close: () => keeper.state.setState({ phase: 'closed' }),
  };

  keepTicking(keeper, sensor.poll);
  followSession(keeper, sensor, actions.syncHealth);
  followReminders(keeper);
  watch(
    keeper,
    state => state.phase,
    (_, previous) => previous === 'onboarding' && actions.syncHealth(),
  );
  void actions.open();
  if (inForeground) void actions.enterForeground();
  return { state: keeper.state, actions };
}
