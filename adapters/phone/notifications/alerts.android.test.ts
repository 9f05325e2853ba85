import {
  fakeAppState,
  fakeNotifee,
  fakeStepCounter,
  passMinutes,
  soundedTitles,
} from '../../../test/phone/notifyingPhone';
import { instantOf } from '../../../test/standIns/reminderSettings';
import { OPEN_ENDED, timerNow } from '../../../test/standIns/sessionAlerts';
import { alerts, listenForCommands } from '.';
import { AlarmType } from './notifee';

const countdown = () => fakeNotifee.shown.get('session-countdown');

beforeEach(() => {
  fakeStepCounter.isGranted = true;
  listenForCommands(() => alerts.show(timerNow()));
});
afterEach(() => Promise.all([alerts.show(null), alerts.schedule([])]));

describe('the countdown', () => {
  test('ticks down to the end in silence, and lapses there', async () => {
    await alerts.show(timerNow({ minutesIn: 10 }));
    expect(countdown().android).toMatchObject({
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: instantOf('09:15'),
      timeoutAfter: 15 * 60_000,
      smallIcon: 'ic_notification',
    });
    expect(soundedTitles()).toEqual([]);
  });

  test('ticks up from the active time for End of day', async () => {
    await alerts.show(timerNow({ ...OPEN_ENDED, minutesIn: 10 }));
    expect(countdown().android).toMatchObject({
      chronometerDirection: 'up',
      timestamp: instantOf('08:50'),
    });
  });

  test.each([
    [{}, 'Pad session | 25 minutes, one step at a time. | Pause, +5 min, End'],
    [{ plannedMin: 45 }, 'Pad session | 45 minutes, one step at a time. | Pause, End'],
    [OPEN_ENDED, 'End of day session | Walk for as long as you like. | Pause, End'],
    [{ minutesIn: 10, isPaused: true }, 'Pad session | Paused at 15:00 | Resume, End'],
    [
      { kind: 'walkingBreak' },
      'Walking break | 5 minutes, one step at a time. | Pause, +5 min, End',
    ],
    [{ rounds: 4, round: 2 }, 'Round 2 of 4 | Then a break of 5 minutes. | Pause, +5 min, End'],
    [{ rounds: 4, kind: 'rest' }, 'Break | Round 2 of 4 is next. | Next round, +5 min, End'],
    [
      { rounds: 4, kind: 'walkingBreak' },
      'Walking break | Round 2 of 4 is next. | Pause, Next round, End',
    ],
    [
      { rounds: 4, kind: 'rest', minutesIn: 5 },
      'Break’s over | Round 2 of 4 is ready when you are. | Next round, End',
    ],
  ])('of %j reads "%s"', async (timer, expected) => {
    await alerts.show(timerNow(timer));
    const { title, body, android } = countdown();
    const buttons = android.actions.map(action => action.title).join(', ');
    expect(`${title} | ${body} | ${buttons}`).toBe(expected);
  });
});

describe('the foreground service', () => {
  test('holds the step counter until the countdown goes', async () => {
    await alerts.show(timerNow());
    await passMinutes(24);
    expect([fakeNotifee.isServiceRunning, fakeStepCounter.isListening]).toEqual([true, true]);
    expect(await Promise.race([fakeNotifee.serviceTask, 'running'])).toBe('running');

    await alerts.show(null);
    expect([fakeNotifee.isServiceRunning, fakeStepCounter.isListening]).toEqual([false, false]);
    expect(countdown()).toBeUndefined();
    await expect(fakeNotifee.serviceTask).resolves.toBeUndefined();
  });

  test('waits for the activity permission, while the countdown does not', async () => {
    fakeStepCounter.isGranted = false;
    await alerts.show(timerNow());
    expect(countdown().title).toBe('Pad session');
    expect(fakeNotifee.isServiceRunning).toBe(false);

    fakeStepCounter.isGranted = true;
    await alerts.show(timerNow());
    expect(fakeNotifee).toMatchObject({ isServiceRunning: true, hasCrashed: false });
  });

  test('refused in the background, leaves a countdown whose buttons can start it', async () => {
    fakeAppState.set('background');
    await alerts.show(timerNow({ isPaused: true }));
    expect(fakeNotifee.isServiceRunning).toBe(false);
    await fakeNotifee.pressButton('Resume');
    expect(fakeNotifee.isServiceRunning).toBe(true);
  });
});

test('each end alert is an alarm clock that vibrates', async () => {
  await alerts.schedule(timerNow({ rounds: 2 }).endings);
  const alarms = [...fakeNotifee.pending.values()].map(({ trigger, notification }) => [
    trigger.alarmManager.type,
    fakeNotifee.channels.get(notification.android.channelId).vibration,
  ]);
  expect(alarms).toEqual(Array(2).fill([AlarmType.SET_ALARM_CLOCK, true]));
});

test("version 1.0.0's channel is removed at launch", () => {
  fakeNotifee.channels.set('sessionEnd', {});
  listenForCommands(async () => {});
  expect(fakeNotifee.channels.size).toBe(0);
});

test('only the alert after which a round waits offers Next round', async () => {
  await alerts.schedule(timerNow({ rounds: 2 }).endings);
  const buttons = [...fakeNotifee.pending.values()].map(each => each.notification.android.actions);
  expect(buttons).toMatchObject([undefined, [{ title: 'Next round' }]]);
});

test('where exact alarms are not allowed, an inexact one brings the alert', async () => {
  fakeNotifee.allowsExactAlarms = false;
  await alerts.schedule(timerNow().endings);
  fakeAppState.set('background');
  await passMinutes(25);
  expect(soundedTitles()).toHaveLength(1);
});
