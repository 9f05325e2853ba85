import { END_OF_DAY, openApp, PAD, STREET, timeIn } from '../../test/standIns/testApp';

const alertTime = app => app.alerts.show.mock.lastCall[0].endsAt;

describe('the end alert', () => {
  test('is set at Start, cancelled by Pause and moved by Resume', async () => {
    const app = await openApp();
    await app.do('start', PAD);
    expect(alertTime(app)).toBe(timeIn('10:25'));
    await app.do('pause');
    expect(alertTime(app)).toBeNull();
    await app.pass(3);
    await app.do('resume');
    expect(alertTime(app)).toBe(timeIn('10:28'));
  });

  test('is set for the 4-hour cap', async () => {
    const app = await openApp();
    await app.do('start', END_OF_DAY);
    expect(alertTime(app)).toBe(timeIn('14:00'));
  });

  test.each(['end', 'discard', 'resetAllData'])('is cleared by %s, with no chime', async action => {
    const app = await openApp();
    await app.do('start', PAD);
    app.alerts.clear.mockClear();
    await app.do(action);
    expect(app.alerts.clear).toHaveBeenCalled();
    expect(app.alerts.ring).not.toHaveBeenCalled();
  });

  test('rings at zero, but not for a session that ran out long ago', async () => {
    const app = await openApp();
    await app.walk(PAD, 60);
    expect(app.alerts.ring).not.toHaveBeenCalled();
    await app.do('start', PAD);
    await app.pass(26);
    expect(app.alerts.ring).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [true, [true, false]],
  [false, []],
])('with pad mode %s, the screen is kept awake: %j', async (walkingPadMode, calls) => {
  const app = await openApp({ settings: { walkingPadMode } });
  await app.do('start', PAD);
  await app.pass(25);
  expect(app.device.keepScreenAwake.mock.calls.flat()).toEqual(calls);
});

describe('reminders', () => {
  const firedBy = (app, time) =>
    app.reminders.fireDue(timeIn(time)).map(({ at }) => new Date(at).getUTCHours());

  test('come twice from 09:00 to 11:00, and never after work', async () => {
    const app = await openApp({ at: '09:00' });
    expect(firedBy(app, '11:00')).toEqual([10, 11]);
    expect(firedBy(app, '23:59')).toEqual([12, 13, 14, 15, 16]);
  });

  test('skip a running session, and come back on pause', async () => {
    const app = await openApp({ at: '09:30' });
    await app.do('start', STREET);
    expect(app.reminders.scheduled[0].at).toBe(timeIn('11:00'));
    await app.do('pause');
    expect(app.reminders.scheduled[0].at).toBe(timeIn('10:00'));
  });

  test('follow the settings at once', async () => {
    const app = await openApp({ at: '09:00' });
    await app.do('updateSettings', { reminderIntervalMin: 180 });
    expect(firedBy(app, '23:59')).toEqual([12, 15]);
    await app.do('updateSettings', { remindersOn: false });
    expect(app.reminders.scheduled).toEqual([]);
  });

  test('end the day with a streak warning until the day counts', async () => {
    const app = await openApp({ at: '2027-01-06T10:00' });
    const warnings = () => app.reminders.scheduled.filter(reminder => reminder.streakDays);
    await app.walk();
    await app.sleepUntil('09:00');
    expect(warnings()).toMatchObject([{ at: timeIn('16:00'), streakDays: 1 }]);
    await app.walk();
    expect(warnings()).toEqual([]);
  });
});

test('the crash reporter hears of each session event and change of source', async () => {
  const app = await openApp();
  await app.walk(PAD, 1);
  await app.do('start', PAD);
  await app.do('pause');
  await app.do('discard');
  await app.do('chooseStepSource', 'health');
  expect(app.crashReporter.leaveBreadcrumb.mock.calls.flat()).toEqual([
    'session started',
    'session ended',
    'session started',
    'session paused',
    'session discarded',
    'step source changed',
    'step source changed',
  ]);
});
