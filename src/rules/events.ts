import type { AppData } from '../model/records';
import type { Session } from '../model/session';
import type { Ending } from './session/stages';
import type { Moment } from './time/calendar';

/** What a rule says has happened. Rewards, alerts, breadcrumbs and step reads follow these. */
export type AppEvent =
  | { kind: 'sessionStarted' | 'sessionPaused' | 'sessionResumed' | 'sessionDiscarded' }
  /** A countdown reached zero, perhaps long ago. */
  | { kind: 'timeUp'; ending: Ending }
  /** "Mended" is added or edited by the user, and "recounted" is given late steps. */
  | {
      kind: 'sessionEnded' | 'sessionRecounted' | 'sessionMended' | 'sessionJudged';
      session: Session;
    }
  | { kind: 'stepsSynced' | 'shared' | 'timeOffChanged' | 'stepSourceChanged' | 'dayOpened' };

export interface Outcome {
  data: AppData;
  events: AppEvent[];
}

/** A rule with nothing to tell returns just the data, and the same object if it changed nothing. */
export type Rule = (data: AppData, now: Moment) => AppData | Outcome;

export const outcome = (data: AppData, ...events: AppEvent[]): Outcome => ({ data, events });

export const tellOf = (events: AppEvent[], ...kinds: AppEvent['kind'][]): boolean =>
  events.some(event => kinds.includes(event.kind));

export function andThen(first: Outcome, next: (data: AppData) => Outcome): Outcome {
  const { data, events } = next(first.data);
  return outcome(data, ...first.events, ...events);
}
