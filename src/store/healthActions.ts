import { coalesce } from '../async/coalesce';
import { orAfter } from '../async/orAfter';
import { applySettings } from '../rules/settings/applySettings';
import {
  type DayReading,
  type DayWindow,
  fileReadings,
  isFiled,
  planSync,
  slicesIn,
} from '../rules/steps/healthSync';
import { addDays, monthOf } from '../rules/time/calendar';
import type { StepFault } from '../services/StepSource';
import type { StepSourceName } from '../model/settings';
import type { StateKeeper } from './StateKeeper';

const READ_LIMIT_MS = 15_000;
const NO_ANSWER = { status: 'failed' } as const;

export interface HealthActions {
  /** Falls back to the built-in tracker, with a notice, if the store is missing or refused. */
  chooseStepSource(source: StepSourceName): Promise<void>;
  syncHealth(): Promise<void>;
}

export function healthActions(keeper: StateKeeper): HealthActions {
  const { crashReporter, health } = keeper.services;
  let isAsking = false;

  function setSource(stepSource: StepSourceName): Promise<boolean> {
    if (stepSource !== keeper.current.data.settings.stepSource) {
      crashReporter.leaveBreadcrumb('step source changed');
    }
    return keeper.change((data, now) => applySettings(data, { stepSource }, now));
  }

  async function handleFault(fault: StepFault): Promise<void> {
    if (fault === 'failed') return;
    keeper.notify(fault === 'denied' ? 'healthDenied' : 'healthUnavailable');
    await setSource('builtin');
  }

  /** Null when the store holds nothing new for the day. */
  async function readDay(window: DayWindow): Promise<DayReading | StepFault | null> {
    const day = await orAfter(READ_LIMIT_MS, health.readHours(window.from, window.to), NO_ANSWER);
    if (day.status !== 'ready') return day.status;
    if (isFiled(keeper.current.data, window, day.hours)) return null;
    const slices = new Map<number, number>();
    for (const { from, to } of slicesIn(keeper.current.data, window)) {
      const reading = await orAfter(READ_LIMIT_MS, health.readSteps(from, to), NO_ANSWER);
      if (reading.status !== 'ready') return reading.status;
      slices.set(from, reading.steps);
    }
    return { window, hours: day.hours, slices };
  }

  const syncHealth = coalesce(async () => {
    const { phase, data } = keeper.current;
    if (phase !== 'ready' || data.settings.stepSource !== 'health' || isAsking) return;
    const access = await orAfter(READ_LIMIT_MS, health.available(), 'failed');
    if (access !== 'ready') return handleFault(access);

    await keeper.tick();
    const { healthSync, timer } = keeper.current.data;
    const plan = planSync(keeper.current.data, keeper.moment);
    // A session filed in another zone can sit under a neighbouring date.
    const months = plan.days.flatMap(({ date }) => [-1, 1].map(by => monthOf(addDays(date, by))));
    if (!(await keeper.inTurn(() => keeper.load({ months })))) return;

    const readings: DayReading[] = [];
    for (const window of plan.days) {
      const reading = await readDay(window);
      if (typeof reading === 'string') return handleFault(reading);
      if (reading) readings.push(reading);
    }
    const sessionId = timer.summary?.id ?? null;
    await keeper.change(
      (latest, now) =>
        // A restore or a reset in the meantime makes these readings someone else's.
        latest.healthSync === healthSync
          ? { ...fileReadings(latest, readings, now, sessionId), healthSync: plan.next }
          : latest,
      { sessionId },
    );
  });

  return {
    syncHealth,
    async chooseStepSource(source) {
      isAsking = source === 'health';
      await setSource(source);
      if (source !== 'health') return;
      const access = await health.requestAccess();
      isAsking = false;
      await (access === 'ready' ? syncHealth() : handleFault(access));
    },
  };
}
