import { coalesce } from '../async/coalesce';
import { orAfter } from '../async/orAfter';
import { stopAwaitingSensor, takeReading } from '../rules/steps/takeReading';
import { DAY_MS, MINUTE_MS } from '../rules/time/calendar';
import type { StepAccess } from '../services/StepSource';
import type { OpenSession } from '../storage/sessionSchemas';
import type { Core } from './Core';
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

export function sensorTracking(core: Core): SensorTracking {
  const { sensor } = core.services;
  let countSavedAt = 0;

  const sessionsToRead = (): OpenSession[] => {
    const { awaitingSensor, open } = core.current.data.timer;
    return open ? [...awaitingSensor, open] : awaitingSensor;
  };

  async function read({ id, spans }: OpenSession): Promise<void> {
    for (const [index, span] of spans.entries()) {
      if (span.settled) continue;
      const { now } = core.current;
      const to = span.to ?? Math.max(now, span.from);
      const reading = await orAfter(READ_LIMIT_MS, sensor.readSteps(span.from, to, span.tally), {
        status: 'failed',
      });
      core.state.setState({ sensorAccess: reading.status });
      if (reading.status !== 'ready') return;

      const isMidSpan = span.sensorSteps !== null && span.to === null;
      const deferSave = isMidSpan && Math.abs(now - countSavedAt) < MINUTE_MS;
      if (!deferSave) countSavedAt = now;
      const taken = { ...reading, index, coveredMs: to - span.from };
      await core.change((data, moment) => takeReading(data, id, taken, moment), {
        sessionId: id,
        deferSave,
      });
    }
  }

  const poll = coalesce(async () => {
    if (core.current.sensorAccess === 'asking') return;
    for (const session of sessionsToRead()) {
      if (mayHaveSensor(core.current)) await read(session);
      const isForgotten = core.current.now - session.seenAt > SENSOR_MEMORY_MS;
      if (!mayHaveSensor(core.current) || isForgotten) {
        await core.change(data => stopAwaitingSensor(data, session.id));
      }
    }
  });

  async function pollWith(answer: Promise<StepAccess>): Promise<void> {
    core.state.setState({ sensorAccess: await answer });
    await poll();
  }

  return {
    poll,
    request() {
      core.state.setState({ sensorAccess: 'asking' });
      return pollWith(sensor.requestAccess());
    },
    async recheck() {
      if (sessionsToRead().length === 0) return;
      await pollWith(orAfter(READ_LIMIT_MS, sensor.available(), 'failed'));
    },
  };
}
