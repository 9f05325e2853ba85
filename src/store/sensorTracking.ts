import { coalesce } from '../async/coalesce';
import { orAfter } from '../async/orAfter';
import { stopAwaitingSensor, takeReading } from '../rules/steps/takeReading';
import { DAY_MS, MINUTE_MS } from '../rules/time/calendar';
import type { StepAccess } from '../services/StepSource';
import type { OpenSession } from '../model/session';
import type { StateKeeper } from './StateKeeper';
import { mayHaveSensor } from './state';

const READ_LIMIT_MS = 5000;
/** No sensor remembers steps for longer. */
const SENSOR_MEMORY_MS = 7 * DAY_MS;

export interface SensorTracking {
  /** Reads the steps that the open session, and any just finished, do not have yet. */
  poll(): Promise<void>;
  /** Prompts for the motion permission if need be, then polls. */
  request(): Promise<void>;
  /** Notices a permission that changed in system settings, then polls. */
  recheck(): Promise<void>;
}

export function sensorTracking(keeper: StateKeeper): SensorTracking {
  const { sensor } = keeper.services;
  let countSavedAt = 0;

  const sessionsToRead = (): OpenSession[] => {
    const { awaitingSensor, open } = keeper.current.data.timer;
    return open ? [...awaitingSensor, open] : awaitingSensor;
  };

  async function read({ id, spans }: OpenSession): Promise<void> {
    for (const [index, span] of spans.entries()) {
      if (span.settled) continue;
      const { now } = keeper.current;
      const to = span.to ?? Math.max(now, span.from);
      const reading = await orAfter(READ_LIMIT_MS, sensor.readSteps(span.from, to, span.tally), {
        status: 'failed',
      });
      keeper.state.setState({ sensorAccess: reading.status });
      if (reading.status !== 'ready') return;

      const isMidSpan = span.sensorSteps !== null && span.to === null;
      const deferSave = isMidSpan && Math.abs(now - countSavedAt) < MINUTE_MS;
      if (!deferSave) countSavedAt = now;
      const taken = { ...reading, index, coveredMs: to - span.from };
      await keeper.change((data, moment) => takeReading(data, id, taken, moment), {
        sessionId: id,
        deferSave,
      });
    }
  }

  const poll = coalesce(async () => {
    if (keeper.current.sensorAccess === 'asking') return;
    for (const session of sessionsToRead()) {
      if (mayHaveSensor(keeper.current)) await read(session);
      const isForgotten = keeper.current.now - session.seenAt > SENSOR_MEMORY_MS;
      if (!mayHaveSensor(keeper.current) || isForgotten) {
        await keeper.change(data => stopAwaitingSensor(data, session.id));
      }
    }
  });

  async function pollWith(answer: Promise<StepAccess>): Promise<void> {
    keeper.state.setState({ sensorAccess: await answer });
    await poll();
  }

  return {
    poll,
    request() {
      keeper.state.setState({ sensorAccess: 'asking' });
      return pollWith(sensor.requestAccess());
    },
    async recheck() {
      if (sessionsToRead().length === 0) return;
      await pollWith(orAfter(READ_LIMIT_MS, sensor.available(), 'failed'));
    },
  };
}
