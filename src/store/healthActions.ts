import { withTimeout } from 'es-toolkit';
import { coalesce } from '../async/coalesce';
import type { AppData } from '../model/records';
import type { Session } from '../model/session';
import type { StepSourceName } from '../model/settings';
import { type Rule, tellOf } from '../rules/events';
import { findSession } from '../rules/history/lookup';
import type { ReadAhead } from '../rules/mending/foresee';
import { fileMended } from '../rules/mending/mend';
import { historyNear } from '../rules/mending/problems';
import { applySettings } from '../rules/settings/applySettings';
import {
  type DayReading,
  type DayWindow,
  fileReadings,
  fileRereads,
  holdsGuess,
  isFiled,
  piecesToRead,
  planSync,
} from '../rules/steps/healthSync';
import { type Piece, piecesOf, type ReadPiece, stepsIn } from '../rules/steps/pieces';
import { addDays, monthOf, type TimeWindow } from '../rules/time/calendar';
import type { StepFault } from '../services/StepSource';
import type { StateKeeper } from './StateKeeper';

const READ_LIMIT_MS = 15_000;

type FileUnlessStale = (file: Rule) => Promise<boolean>;

export interface HealthActions {
  /** Falls back to the built-in tracker, with a notice, if the store is missing or refused. */
  chooseStepSource(source: StepSourceName): Promise<void>;
  syncHealth(): Promise<void>;
  /** For a draft whose history is loaded. It files nothing, and is null if no store answers. */
  previewWithHealth(draft: Session): Promise<ReadAhead | null>;
}

const inTime = <Reading>(read: () => Promise<Reading>): Promise<Reading | { status: 'failed' }> =>
  withTimeout(read, READ_LIMIT_MS).catch(() => ({ status: 'failed' }));

export function healthActions(keeper: StateKeeper): HealthActions {
  const { health } = keeper.services;
  let isAsking = false;

  const isTheSource = (): boolean => keeper.current.data.settings.stepSource === 'health';

  const setSource = (stepSource: StepSourceName): Promise<boolean> =>
    keeper.change((data, now) => applySettings(data, { stepSource }, now));

  async function handleFault(fault: StepFault): Promise<void> {
    if (fault === 'failed' || !isTheSource()) return;
    keeper.notify(fault === 'denied' ? 'healthDenied' : 'healthUnavailable');
    await setSource('builtin');
  }

  /** A restore, a reset, a mend or another source while the store answers makes its readings stale. */
  function beginReading(): FileUnlessStale {
    const { healthSync } = keeper.current.data;
    return file =>
      keeper.change((data, now) =>
        data.healthSync === healthSync && isTheSource() ? file(data, now) : data,
      );
  }

  async function readPieces(pieces: Piece[]): Promise<ReadPiece[] | StepFault> {
    const read: ReadPiece[] = [];
    for (const piece of pieces) {
      const reading = await inTime(() => health.readSteps(piece.from, piece.to));
      if (reading.status !== 'ready') return reading.status;
      read.push({ ...piece, steps: reading.steps });
    }
    return read;
  }

  const readSlices = (slices: TimeWindow[]): Promise<ReadPiece[] | StepFault> =>
    readPieces(piecesOf(slices).filter(piece => piece.sharers > 0));

  /** Leaves out a day for which the store holds nothing new. */
  async function readDays(
    windows: DayWindow[],
    latest: () => AppData,
  ): Promise<DayReading[] | StepFault> {
    const readings: DayReading[] = [];
    for (const window of windows) {
      const day = await inTime(() => health.readHours(window.from, window.to));
      if (day.status !== 'ready') return day.status;
      if (isFiled(latest(), window, day.hours)) continue;
      const pieces = await readPieces(piecesToRead(latest(), window));
      if (typeof pieces === 'string') return pieces;
      readings.push({ window, hours: day.hours, pieces });
    }
    return readings;
  }

  async function rereadMended(file: FileUnlessStale): Promise<StepFault | null> {
    const { rereads } = keeper.current.data.healthSync;
    if (rereads.length === 0) return null;
    const months = rereads.flatMap(({ date }) => historyNear(date).months);
    if (!(await keeper.inTurn(turn => turn.load({ months })))) return 'failed';
    const slices = rereads.flatMap(ref => findSession(keeper.current.data, ref)?.slices ?? []);
    const pieces = await readSlices(slices);
    if (typeof pieces === 'string') return pieces;
    await file((data, now) => fileRereads(data, slice => stepsIn(pieces, slice), now));
    return null;
  }

  async function syncDays(file: FileUnlessStale): Promise<StepFault | null> {
    await keeper.tick();
    const plan = planSync(keeper.current.data, keeper.moment);
    // A session filed in another zone can sit under a neighbouring date.
    const months = plan.days.flatMap(({ date }) => [-1, 1].map(by => monthOf(addDays(date, by))));
    if (!(await keeper.inTurn(turn => turn.load({ months })))) return 'failed';

    const readings = await readDays(plan.days, () => keeper.current.data);
    if (typeof readings === 'string') return readings;
    await file((data, now) => fileReadings(data, readings, plan.next, now));
    return null;
  }

  const syncHealth = coalesce(async () => {
    if (keeper.current.phase !== 'ready' || !isTheSource() || isAsking) return;
    const { status } = await inTime(async () => ({ status: await health.available() }));
    const file = beginReading();
    const fault =
      status === 'ready' ? ((await rereadMended(file)) ?? (await syncDays(file))) : status;
    if (fault) await handleFault(fault);
  });

  keeper.onEvents(
    events => tellOf(events, 'sessionEnded', 'sessionDiscarded', 'sessionMended') && syncHealth(),
  );
  keeper.state.subscribe(
    state => state.phase,
    (_, previous) => previous === 'onboarding' && syncHealth(),
  );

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

    async previewWithHealth(draft) {
      if (!isTheSource()) return null;
      const { data } = fileMended(keeper.current.data, draft, keeper.moment);
      const pieces = await readSlices((findSession(data, draft) ?? draft).slices);
      if (typeof pieces === 'string') return null;
      const guessed = planSync(data, keeper.moment).days.filter(day => holdsGuess(data, day));
      const days = await readDays(guessed, () => data);
      return typeof days === 'string' ? null : { pieces, days };
    },
  };
}
