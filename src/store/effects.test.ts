import { END_OF_DAY, openApp, PAD, STREET, timeIn, TODAY } from '../../test/standIns/testApp';

const SELF_STARTING = { rounds: 3, autoStartsRounds: true };

const clockTime = ({ at }) => new Date(at).toISOString().slice(11, 16);

async function started(settings = {}, plan = PAD) {
  const app = await openApp({ settings });
  await app.do('start', plan);
  return app;
}

describe('alerts', () => {
  const alertTimes = app => app.alerts.schedule.mock.lastCall[0].map(clockTime).join(' ');
  const rung = app => app.alerts.ring.mock.calls.flat().map(clockTime).join(' ');

  test.each([
    ['one session', {}, PAD, '10:25'],
    ['the 4-hour cap', {}, END_OF_DAY, '14:00'],
    ['a block, up to its first wait', { rounds: 3 }, PAD, '10:25 10:30'],
    ['a self-starting block', SELF_STARTING, PAD, '10:25 10:30 10:55 11:00 11:25'],
  ])('are set at Start for %s', async (_, settings, plan, times) => {
    expect(alertTimes(await started(settings, plan))).toBe(times);
  });

  test('move with a pause, +5 min and a skipped break', async () => {
    const app = await started(SELF_STARTING);
    await app.do('pause');
    expect(alertTimes(app)).toBe('');
    await app.sleep(3);
    await app.do('resume');
    expect(alertTimes(app)).toBe('10:28 10:33 10:58 11:03 11:28');
    await app.do('addFive');
    expect(alertTimes(app)).toBe('10:33 10:38 11:03 11:08 11:33');
    await app.sleepUntil('10:34');
    await app.do('nextRound');
    expect(alertTimes(app)).toBe('10:59 11:04 11:29');
  });

  test.each(['end', 'discard', 'resetAllData'])('go at %s, with no chime', async action => {
    const app = await started(SELF_STARTING);
    await app.do(action);
    expect([alertTimes(app), rung(app)]).toEqual(['', '']);
    expect(app.alerts.show).toHaveBeenLastCalledWith(null);
    expect(app.alerts.showClock).toHaveBeenLastCalledWith(null, expect.anything());
  });

  test('are never cancelled by a launch in the middle of a block', async () => {
    const app = await started(SELF_STARTING);
    jest.clearAllMocks();
    await app.restart(31);
    expect(app.alerts.schedule).not.toHaveBeenCalledWith([]);
    expect(app.alerts.show).not.toHaveBeenCalledWith(null);
    expect(alertTimes(app)).toBe('10:55 11:00 11:25');
  });

  test.each(['enterForeground', 'leaveForeground'])(
    'ring once at each end after %s',
    async move => {
      const app = await started(SELF_STARTING, { ...PAD, plannedMin: 5 });
      await app.do(move);
      await app.pass(26);
      expect(rung(app)).toBe('10:05 10:10 10:15 10:20 10:25');
    },
  );

  test('do not ring for a user who comes back long after the end', async () => {
    const app = await started();
    await app.sleep(60);
    expect(rung(app)).toBe('');
  });

  test('ring only for the latest end, when a hidden app wakes after several', async () => {
    const app = await started(SELF_STARTING);
    await app.do('leaveForeground');
    jest.setSystemTime(timeIn('10:56'));
    await app.do('check');
    expect(rung(app)).toBe('10:55');
  });

  test.each(['nextRound', 'end'])(
    'stay delivered until a tap such as %s answers them',
    async action => {
      const app = await started({ rounds: 2 });
      app.alerts.dismiss.mockClear();
      await app.sleep(31);
      expect(app.alerts.dismiss).not.toHaveBeenCalled();
      await app.do(action);
      expect(app.alerts.dismiss).toHaveBeenCalled();
    },
  );

  test('are not scheduled again by a tick, which only moves the clock', async () => {
    const app = await started();
    jest.clearAllMocks();
    const scheduleWindow = jest.spyOn(app.reminders, 'scheduleWindow');
    await app.pass(0, 10);
    const { schedule, show, showClock } = app.alerts;
    const calls = [schedule, show, scheduleWindow, showClock].map(each => each.mock.calls.length);
    expect(calls).toEqual([0, 0, 0, 10]);
  });
});

describe('the screen', () => {
  const requests = app => app.device.keepScreenAwake.mock.calls.flat();

  test('stays awake from Start, through pauses, breaks and waits, to the end of the block', async () => {
    const app = await openApp({ settings: { rounds: 2 } });
    expect(requests(app)).toEqual([]);
    await app.do('start', { ...PAD, plannedMin: 5 });
    await app.do('pause');
    await app.do('resume');
    await app.pass(11);
    await app.do('nextRound');
    expect(requests(app)).toEqual([true]);
    await app.pass(5);
    expect(requests(app)).toEqual([true, false]);
  });

  test('is kept awake only in pad mode', async () => {
    const app = await started({ walkingPadMode: false });
    expect(requests(app)).toEqual([]);
    await app.do('updateSettings', { walkingPadMode: true });
    expect(requests(app)).toEqual([true]);
  });

  test('is kept awake only while the app is in view', async () => {
    const app = await started();
    await app.sleep(1);
    expect(requests(app)).toEqual([true, false, true]);
  });

  test('may sleep once another tab has taken over', async () => {
    const app = await started();
    await app.do('close');
    expect(requests(app)).toEqual([true, false]);
  });
});

describe('reminders', () => {
  const firedBy = (app, time) =>
    app.reminders.fireDue(timeIn(time)).map(({ at }) => new Date(at).getUTCHours());
  const next = app => clockTime(app.reminders.scheduled[0]);

  test('come twice from 09:00 to 11:00, and never after work', async () => {
    const app = await openApp({ at: '09:00' });
    expect(firedBy(app, '11:00')).toEqual([10, 11]);
    expect(firedBy(app, '23:59')).toEqual([12, 13, 14, 15, 16]);
  });

  test('skip a running session, and come back on pause', async () => {
    const app = await openApp({ at: '09:30' });
    await app.do('start', STREET);
    expect(next(app)).toBe('11:00');
    await app.do('pause');
    expect(next(app)).toBe('10:00');
  });

  test("skip a block's break, and come back while its next round waits", async () => {
    const app = await openApp({ at: '09:33', settings: { rounds: 4, reminderIntervalMin: 30 } });
    await app.do('start', PAD);
    expect(next(app)).toBe('10:30');
  });

  test('skip the whole of a self-starting block', async () => {
    expect(next(await started(SELF_STARTING))).toBe('12:00');
  });

  test('leave a day as soon as it is marked as time off', async () => {
    const app = await openApp();
    await app.do('setTimeOff', { first: TODAY, last: TODAY }, true);
    expect(app.reminders.scheduled[0].at).toBe(timeIn('2027-01-08T10:00'));
  });

  test('follow the settings at once', async () => {
    const app = await openApp({ at: '09:00' });
    await app.do('updateSettings', { reminderIntervalMin: 180 });
    expect(firedBy(app, '23:59')).toEqual([12, 15]);
    await app.do('updateSettings', { remindersOn: false });
    expect(app.reminders.scheduled).toEqual([]);
  });
});

describe('the streak warning', () => {
  const warnings = app =>
    app.reminders.scheduled.flatMap(({ at, streakDays }) =>
      streakDays ? `${streakDays} at ${new Date(at).toISOString().slice(0, 16)}` : [],
    );

  test('is set for tomorrow as soon as today counts, or is sure to', async () => {
    const app = await openApp({ at: '2027-01-06T10:00' });
    expect(warnings(app)).toEqual([]);
    await app.walk();
    expect(warnings(app)).toEqual(['1 at 2027-01-07T16:00']);
    await app.sleepUntil('09:00');
    await app.do('start', PAD);
    expect(warnings(app)).toEqual(['2 at 2027-01-08T16:00']);
    await app.do('pause');
    expect(warnings(app)).toEqual(['1 at 2027-01-07T16:00']);
  });

  test('passes over days off and time off', async () => {
    const app = await openApp({ at: '2027-01-08T10:00', settings: { daysOff: true } });
    await app.walk();
    expect(warnings(app)).toEqual(['1 at 2027-01-11T16:00']);
    await app.do('setTimeOff', { first: '2027-01-11', last: '2027-01-12' }, true);
    expect(warnings(app)).toEqual(['1 at 2027-01-13T16:00']);
  });

  test('is not given for a streak that a weekend will have ended', async () => {
    const app = await openApp({ at: '2027-01-08T10:00' });
    await app.walk();
    expect(warnings(app)).toEqual([]);
  });

  test('passes over a day that a self-starting block will reach', async () => {
    const app = await openApp({ at: '2027-01-06T23:40', settings: SELF_STARTING });
    await app.do('start', PAD);
    expect(warnings(app)).toEqual(['2 at 2027-01-08T16:00']);
  });

  test('is not given where every day is off', async () => {
    const app = await openApp({ settings: { daysOff: true, workDays: [] } });
    await app.walk();
    expect(warnings(app)).toEqual([]);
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
