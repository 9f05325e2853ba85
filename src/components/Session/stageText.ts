import type { Formats } from '../../format/formats';
import { sessionName } from '../../format/labels';
import { i18n } from '../../locales/i18n';
import type { TimerStatus } from '../../rules/session/stages';
import { isBetweenRounds } from './status';

const { t } = i18n;

/** "Round 2 of 4", "Rest", or a single session's own name. */
export function stageName({ type, stage, rounds, state }: TimerStatus): string {
  if (state === 'waiting') return t('session.breakOver');
  if (stage.kind === 'rest') return t('session.rest');
  const isBreak = stage.kind === 'walkingBreak';
  if (isBreak || rounds === 1) return sessionName({ type, isBreak });
  return t('session.roundOf', { round: stage.round, rounds });
}

/** "Pad · 25 min", "Round 2 of 4 · 25 min" or "Rest · Round 2 of 4 done". */
export function stageTitle(status: TimerStatus): string {
  const [name, { round, minutes }] = [stageName(status), status.stage];
  if (minutes === null) return name;
  const detail = isBetweenRounds(status)
    ? t('session.roundDone', { round, rounds: status.rounds })
    : t('common.minutes', { minutes });
  return `${name} · ${detail}`;
}

/** "Ends at 10:25", "Round 3 at 11:00", or why the clock stands still. */
export function whatComesNext(status: TimerStatus, formats: Formats): string {
  const { stage, state, endsAt } = status;
  const round = stage.round + 1;
  if (state === 'waiting') return t('session.readyFor', { round });
  if (endsAt === null) return t('session.paused');
  const time = formats.time(endsAt);
  if (isBetweenRounds(status)) return t('session.roundAt', { round, time });
  return t(stage.minutes === null ? 'session.stopsAt' : 'session.endsAt', { time });
}
