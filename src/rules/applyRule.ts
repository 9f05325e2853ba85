import type { AppData } from '../model/records';
import { grantRewards } from './awards/grantRewards';
import { andThen, type Outcome, outcome, type Rule } from './events';
import { withTimer } from './session/withTimer';
import type { Moment } from './time/calendar';

/** Runs a rule, and then what follows from any change: the level, the streak and the rewards. */
export function applyRule(rule: Rule, before: AppData, now: Moment): Outcome {
  const result = rule(before, now);
  const { data, events } = 'events' in result ? result : outcome(result);
  const seen = data.timer === before.timer ? data : withTimer(data, { seenAt: now.at });
  return { data: grantRewards(before, { data: seen, events }, now), events };
}

/** Repeats a rule until it changes nothing, so that each of its steps gets its own rewards. */
export function applyUntilDone(rule: Rule, before: AppData, now: Moment): Outcome {
  const step = applyRule(rule, before, now);
  return step.data === before ? step : andThen(step, data => applyUntilDone(rule, data, now));
}
