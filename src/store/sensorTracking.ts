import { withTimeout } from 'es-toolkit';
import { coalesce } from '../async/coalesce';
import type { OpenSession } from '../model/timer';
import { tellOf } from '../rules/events';
import { recordReading, type SpanReading, unreadMinuteEnds } from '../rules/steps/sensor';
import { stopAwaitingReadings, takeReading } from '../rules/steps/takeReading';
import type { SensorReading, StepAccess } from '../services/StepSource';
import { mayHaveSensor } from './state';
import type { StateKeeper } from './StateKeeper';

const READ_LIMIT_MS = 5000;

export interface SensorTracking {
  /** Reads the steps that the open session, and any just finished, do not have yet. */
  poll(): Promise<void>;
  /** Notices a permission that changed in system settings, then polls. */
  recheck(): Promise<void>;
}

export function sensorTracking(keeper: StateKeeper): SensorTracking {
  const { sensor } = keeper.services;

  const sessionsToRead = (): OpenSession[] => {
    const { closing, open } = keeper.current.data.timer;
    return open ? [...closing, open] : closing;
  };

  const readSteps = (from: number, to: number): Promise<SensorReading> =>
    withTimeout(() => sensor.readSteps(from, to), READ_LIMIT_MS).catch(() => ({
      status: 'failed',
    }));

  /** A sensor with a memory can tell in which minutes the steps fell while the app slept. */
  async function readUpTo(ends: number[], index: number, from: number): Promise<SpanReading[]> {
    const answers = ends.map(async to => ({ ...(await readSteps(from, to)), index, from, to }));
    return (await Promise.all(answers)).filter(answer => answer.status === 'ready');
  }

  async function read(session: OpenSession): Promise<void> {
    for (const [index, { from, ...span }] of session.spans.entries()) {
      if (span.isFinal) continue;
      const to = span.to ?? Math.max(keeper.current.now, from);
      const latest = await readSteps(from, to);
      keeper.state.setState({ sensorAccess: latest.status });
      if (latest.status !== 'ready') return;
      const missed = 'steps' in latest ? unreadMinuteEnds(session, index, to) : [];
      const readings = [...(await readUpTo(missed, index, from)), { ...latest, index, from, to }];

      // A span's first reading is a counter's baseline, and must outlive a kill.
      const deferSave = span.sensorSteps !== null && span.to === null;
      const record = (unread: OpenSession): OpenSession => readings.reduce(recordReading, unread);
      await keeper.change((data, moment) => takeReading(data, session.id, record, moment), {
        deferSave,
      });
    }
  }

  const poll = coalesce(async () => {
    if (keeper.current.sensorAccess === 'asking') return;
    for (const session of sessionsToRead()) if (mayHaveSensor(keeper.current)) await read(session);
    if (keeper.current.data.timer.closing.length === 0) return;
    await keeper.change((data, now) =>
      stopAwaitingReadings(data, now, mayHaveSensor(keeper.current)),
    );
  });

  async function pollWith(answer: Promise<StepAccess>): Promise<void> {
    keeper.state.setState({ sensorAccess: await answer });
    await poll();
  }

  keeper.onEvents(events => {
    // A prompt needs the user in front of it, which a round that starts by itself may not have.
    if (tellOf(events, 'sessionStarted') && !tellOf(events, 'timeUp')) {
      if (keeper.current.sensorAccess !== 'unavailable') {
        keeper.state.setState({ sensorAccess: 'asking' });
      }
      return pollWith(sensor.requestAccess());
    }
    return (
      tellOf(events, 'sessionStarted', 'sessionPaused', 'sessionResumed', 'sessionEnded') && poll()
    );
  });

  return {
    poll,
    recheck: () => pollWith(withTimeout(sensor.available, READ_LIMIT_MS).catch(() => 'failed')),
  };
}
