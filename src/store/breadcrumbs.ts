import type { AppEvent } from '../rules/events';
import type { Breadcrumb } from '../services/CrashReporter';
import type { StateKeeper } from './StateKeeper';

const BREADCRUMBS: Partial<Record<AppEvent['kind'], Breadcrumb>> = {
  sessionStarted: 'session started',
  sessionPaused: 'session paused',
  sessionEnded: 'session ended',
  sessionDiscarded: 'session discarded',
  stepSourceChanged: 'step source changed',
};

export function leaveBreadcrumbs(keeper: StateKeeper): void {
  keeper.onEvents(events => {
    for (const breadcrumb of events.flatMap(({ kind }) => BREADCRUMBS[kind] ?? [])) {
      keeper.services.crashReporter.leaveBreadcrumb(breadcrumb);
    }
  });
}
