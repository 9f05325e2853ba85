import { withTimer } from '../rules/session/withTimer';
import type { Services } from '../services/Services';
import { followAlerts } from './alertEffects';
import { leaveBreadcrumbs } from './breadcrumbs';
import { type CsvActions, csvActions } from './csvActions';
import { type DataActions, dataActions } from './dataActions';
import { type DraftActions, draftActions } from './draftActions';
import { type HealthActions, healthActions } from './healthActions';
import { judgeAfterLastReads } from './judging';
import { type PadActions, padTracking } from './padTracking';
import { type ProfileActions, profileActions } from './profileActions';
import { type RecordActions, recordActions } from './recordActions';
import { followReminders } from './reminderEffects';
import { keepScreenAwake } from './screenAwake';
import { sensorTracking } from './sensorTracking';
import type { StateStore } from './state';
import { StateKeeper } from './StateKeeper';
import { type StreakActions, streakActions } from './streakActions';
import { keepTicking } from './ticker';
import { type TimerActions, timerActions } from './timerActions';

export interface Actions
  extends
    TimerActions,
    RecordActions,
    StreakActions,
    HealthActions,
    PadActions,
    ProfileActions,
    DraftActions,
    DataActions,
    CsvActions {
  /** Looks at the clock and reads the sensor, for a caller that woke the app from outside. */
  check(): Promise<void>;
  enterForeground(): Promise<void>;
  leaveForeground(): Promise<void>;
}

export interface AppStore {
  state: StateStore;
  actions: Actions;
}

/** Made once per process. It runs with or without a screen, and starts to open at once. */
export function createAppStore(services: Services, inForeground: boolean): AppStore {
  const keeper = new StateKeeper(services);
  const sensor = sensorTracking(keeper);
  const pad = padTracking(keeper);
  const actions: Actions = {
    ...timerActions(keeper),
    ...recordActions(keeper),
    ...streakActions(keeper),
    ...healthActions(keeper),
    ...pad.actions,
    ...profileActions(keeper),
    ...draftActions(keeper),
    ...dataActions(keeper),
    ...csvActions(keeper),

    check: () => keeper.tick().then(sensor.poll),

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
      // The app may never run again, so this change carries out whatever is still unsaved.
      await keeper.change((data, now) =>
        data.timer.block ? withTimer(data, { seenAt: now.at }) : { ...data },
      );
    },
  };

  keepTicking(keeper, sensor.poll);
  followAlerts(keeper);
  followReminders(keeper);
  keepScreenAwake(keeper);
  leaveBreadcrumbs(keeper);
  judgeAfterLastReads(keeper, [sensor.poll, pad.nextFrame, actions.syncHealth]);
  void actions.open();
  if (inForeground) void actions.enterForeground();
  return { state: keeper.state, actions };
}
