import {
  fakeAppState,
  fakeNotifee,
  fakeStepCounter,
  passMinutes,
  soundedTitles,
} from '../../../test/phone/notifyingPhone';
import { instantOf } from '../../../test/standIns/reminderSettings';
import { paused, runningEndOfDay, runningPad } from '../../../test/standIns/sessionAlerts';
import { alerts, listenForCommands } from '.';
import { AlarmType } from './notifee';

const reactions = {
  pause: () => alerts.show(paused(runningPad(10))),
  resume: () => alerts.show(runningPad(10)),
  end: alerts.clear,
  check: alerts.ring,
};
listenForCommands(command => reactions[command]());

const countdown = () => fakeNotifee.shown.get('session-countdown');

beforeEach(() => {
  fakeStepCounter.isGranted = true;
});
afterEach(() => alerts.clear());

describe('the countdown', () => {
  test('ticks down to the end in silence, and lapses there', async () => {
    await alerts.show(runningPad(10));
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
    await alerts.show(runningEndOfDay(10));
    expect(countdown().android).toMatchObject({
      chronometerDirection: 'up',
      timestamp: instantOf('08:50'),
    });
  });

  test('pauses, resumes and ends with no screen mounted', async () => {
    await alerts.show(runningPad());
    fakeAppState.set('background');

    await fakeNotifee.pressButton('Pause');
    expect(countdown()).toMatchObject({
      body: 'Paused at 15:00',
      android: { showChronometer: false },
    });
    await fakeNotifee.pressButton('Resume');
    expect(fakeNotifee.pending.get('session-end').firesAt).toBe(instantOf('09:15'));
    await fakeNotifee.pressButton('End');
    expect(countdown()).toBeUndefined();
    expect(fakeNotifee.pending.size).toBe(0);
  });
});

describe('the foreground service', () => {
  test('holds the step counter until the end alert fires', async () => {
    await alerts.show(runningPad());
    fakeAppState.set('background');
    await passMinutes(24);
    expect([fakeNotifee.isServiceRunning, fakeStepCounter.isListening]).toEqual([true, true]);
    expect(await Promise.race([fakeNotifee.serviceTask, 'running'])).toBe('running');

    await passMinutes(1);
    expect([fakeNotifee.isServiceRunning, fakeStepCounter.isListening]).toEqual([false, false]);
    await expect(fakeNotifee.serviceTask).resolves.toBeUndefined();
  });

  test('waits for the activity permission, while the countdown does not', async () => {
    fakeStepCounter.isGranted = false;
    await alerts.show(runningPad());
    expect(countdown().title).toBe('Pad session');
    expect(fakeNotifee.isServiceRunning).toBe(false);

    fakeStepCounter.isGranted = true;
    await alerts.show(runningPad());
    expect(fakeNotifee).toMatchObject({ isServiceRunning: true, hasCrashed: false });
  });

  test('refused in the background, leaves a countdown whose buttons can start it', async () => {
    fakeAppState.set('background');
    await reactions.pause();
    expect(fakeNotifee.isServiceRunning).toBe(false);
    await fakeNotifee.pressButton('Resume');
    expect(fakeNotifee.isServiceRunning).toBe(true);
  });
});

test('the end alert is an alarm clock that vibrates', async () => {
  await alerts.show(runningPad());
  const { trigger, notification } = fakeNotifee.pending.get('session-end');
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_ALARM_CLOCK });
  expect(fakeNotifee.channels.get(notification.android.channelId).vibration).toBe(true);
});

describe('where exact alarms are not allowed', () => {
  beforeEach(async () => {
    fakeNotifee.allowsExactAlarms = false;
    await alerts.show(runningPad());
    fakeAppState.set('background');
  });

  test('an inexact one brings the alert', async () => {
    await passMinutes(25);
    expect(soundedTitles()).toHaveLength(1);
  });

  test('an app that is awake at zero does not wait for it', async () => {
    jest.setSystemTime(instantOf('09:25'));
    await alerts.ring();
    expect(soundedTitles()).toHaveLength(1);
    expect(fakeNotifee.pending.size).toBe(0);
  });
});
