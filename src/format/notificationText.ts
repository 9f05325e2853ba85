import { i18n } from '../locales/i18n';
import type { Reminder } from '../rules/reminders/upcomingReminders';
import { type Ending, type Stage, stageClock, type TimerStatus } from '../rules/session/stages';
import { clockText } from './clockText';

export interface NotificationText {
  title: string;
  body: string;
}

type Block = Pick<TimerStatus, 'type' | 'rounds'>;
type Values = Record<'type' | 'round' | 'rounds' | 'minutes', string>;

const { t } = i18n;

const valuesOf = ({ round, minutes }: Stage, { type, rounds }: Block): Values => ({
  type: t(`common.types.${type}`),
  round: String(round),
  rounds: String(rounds),
  minutes: String(minutes),
});

const clockOf = (status: TimerStatus, now: number): string =>
  clockText(stageClock(status, now).clockSec);

function finishOf({ stage, rounds }: Ending): 'block' | 'break' | 'capped' | 'session' {
  if (rounds > 1) return 'block';
  if (stage.kind !== 'round') return 'break';
  return stage.minutes === null ? 'capped' : 'session';
}

/** Says what has ended, and what comes next. */
export function endAlertText(ending: Ending): NotificationText {
  const { stage, next, nextStartsByItself } = ending;
  const values = valuesOf(stage, ending);
  if (!next) {
    const finish = finishOf(ending);
    return {
      title: t(`notifications.ended.${finish}`, values),
      body: t(`notifications.earned.${finish}`, values),
    };
  }
  const coming = nextStartsByItself ? next.kind : 'waiting';
  return {
    title: t(`notifications.ended.${stage.kind === 'round' ? 'round' : 'break'}`, values),
    body: t(`notifications.next.${coming}`, valuesOf(next, ending)),
  };
}

/** Null for a single session, which goes by its type. */
function stageName(status: TimerStatus): string | null {
  const { stage, rounds } = status;
  if (stage.kind === 'walkingBreak') return t('common.walkingBreak');
  return rounds > 1 ? t(`notifications.stages.${stage.kind}`, valuesOf(stage, status)) : null;
}

function countdownBody(status: TimerStatus, now: number): string {
  const { stage, stages, index, state } = status;
  const next = stages[index + 1];
  const values = valuesOf(next ?? stage, status);
  if (state === 'paused')
    return t('notifications.countdown.paused', { clock: clockOf(status, now) });
  if (state === 'waiting') return t('notifications.next.waiting', values);
  if (stage.minutes === null) return t('notifications.countdown.openEnded');
  if (!next) return t('notifications.countdown.planned', values);
  return t(`notifications.countdown.${next.kind === 'round' ? 'roundNext' : 'breakNext'}`, values);
}

export const countdownText = (status: TimerStatus, now: number): NotificationText => ({
  title:
    status.state === 'waiting'
      ? t('notifications.ended.break')
      : (stageName(status) ?? t('notifications.stages.session', valuesOf(status.stage, status))),
  body: countdownBody(status, now),
});

export function tabTitleText(status: TimerStatus, now: number): string {
  const { state, stage, type } = status;
  const isPausedBreak = state === 'paused' && stage.kind !== 'round';
  return t(`notifications.tabTitle.${isPausedBreak ? 'breakPaused' : state}`, {
    clock: clockOf(status, now),
    stage: stageName(status) ?? t(`common.types.${type}`),
    round: String(stage.round + 1),
  });
}

export function reminderText({ streakDays }: Reminder, isLast = false): NotificationText {
  const kind = streakDays === null ? 'reminder' : 'streakAtRisk';
  return {
    title: t(`notifications.${kind}.title`, { days: String(streakDays) }),
    body: isLast ? t('notifications.lastReminder') : t(`notifications.${kind}.body`),
  };
}
