import { pick } from 'es-toolkit';
import type { HealthStore, StepAccess } from '../../src/services/StepSource';
import { hoursWithin, wholeStepsWithin, type Walk } from './walks';

/** Plain data that is read afresh on each call, so a test may change it at any time. */
export interface StepScript {
  access: StepAccess;
  /** What `access` becomes when the app asks: the user's answer to the prompt. */
  accessOnceAsked?: StepAccess;
  walks?: Walk[];
  neverAnswers?: boolean;
}

/** Serves as the sensor or as the health store. */
export function createScriptedSteps(script: StepScript): HealthStore {
  const answer = <Reply>(reply: Reply) =>
    script.neverAnswers ? new Promise<Reply>(() => {}) : Promise.resolve(reply);

  const read = <Figures>(measure: (walks: Walk[]) => Figures) =>
    answer(
      script.access === 'ready'
        ? { status: script.access, ...measure(script.walks ?? []) }
        : { status: script.access },
    );

  return {
    available: () => answer(script.access),
    requestAccess() {
      script.access = script.accessOnceAsked ?? script.access;
      return answer(script.access);
    },
    readSteps: (from, to) => read(walks => ({ steps: wholeStepsWithin(walks, from, to) })),
    readHours: (from, to) =>
      read(walks => ({
        hours: hoursWithin(walks, from, to).map(hour => pick(hour, ['from', 'steps'])),
      })),
  };
}
