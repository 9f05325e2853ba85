import { pick } from 'es-toolkit';
import type { HealthStore, StepAccess } from '../../src/services/StepSource';
import { hoursWithin, wholeStepsWithin, type Walk } from './walks';

/** Plain data that is read afresh on each call, so a test may change it at any time. */
export interface StepScript {
  access: StepAccess;
  /** What `access` becomes when the app asks: the user's answer to the prompt. */
  accessOnceAsked?: StepAccess;
  walks?: Walk[];
  /** Makes it a hardware counter, which shows this plus all that has been walked until now. */
  counter?: number;
  neverAnswers?: boolean;
  answersAfterMs?: number;
}

/** Serves as the sensor or as the health store. */
export function createScriptedSteps(script: StepScript): HealthStore {
  const answer = <Reply>(reply: Reply) =>
    new Promise<Reply>(resolve => {
      if (script.answersAfterMs) setTimeout(() => resolve(reply), script.answersAfterMs);
      else if (!script.neverAnswers) resolve(reply);
    });

  const read = <Figures>(measure: (walks: Walk[]) => Figures) =>
    answer(
      script.access === 'ready'
        ? { status: script.access, ...measure(script.walks ?? []) }
        : { status: script.access },
    );

  const tallyOf = (walks: Walk[], at = Date.now()) => ({
    tally: { count: script.counter + wholeStepsWithin(walks, 0, at), boot: 1, at },
  });

  return {
    available: () => answer(script.access),
    requestAccess() {
      script.access = script.accessOnceAsked ?? script.access;
      return answer(script.access);
    },
    readSteps: (from, to) =>
      read(walks =>
        script.counter === undefined
          ? { steps: wholeStepsWithin(walks, from, to) }
          : tallyOf(walks),
      ),
    readHours: (from, to) =>
      read(walks => ({
        hours: hoursWithin(walks, from, to).map(hour => pick(hour, ['from', 'steps'])),
      })),
  };
}
