import { asyncNoop } from 'es-toolkit';
import { oneAtATime } from '../../../src/async/oneAtATime';

export const alertQueue = oneAtATime();

/** A queue of their own, so that an alert never waits for hundreds of reminders. */
export const reminderQueue = oneAtATime();

export const untilQueuesAreEmpty = (): Promise<unknown> =>
  Promise.all([alertQueue(asyncNoop), reminderQueue(asyncNoop)]);
