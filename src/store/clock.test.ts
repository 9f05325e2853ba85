import { END_OF_DAY, openApp, PAD, QUICK, timeIn, TODAY } from '../../test/standIns/testApp';

async function tenMinutesIn(options = {}) {
  const app = await openApp(options);
  await app.do('start', PAD);
  await app.pass(10);
  return app;
}

describe('the timer has no error', () => {
  test('closed 10 minutes into 25 and opened 5 minutes later', async () => {
    const app = await tenMinutesIn();
    await app.restart(5);
    expect(app.live.clockSec).toBe(600);
  });

  test('opened 3 hours later, it finished at its true end and is awarded once', async () => {
    const app = await tenMinutesIn();
    await app.restart(180);
    expect(app.sessions()).toMatchObject([{ activeSec: 1500, endedAt: timeIn('10:25') }]);
    expect(app.data.timer.summary).toMatchObject({
      sessions: [{ id: app.sessions()[0].id }],
      litStreak: true,
    });
    await app.restart(1);
    expect(app.xp).toBe(94);
  });

  test('opened two months later, it is filed in the months that it touched', async () => {
    const app = await openApp({ at: '2026-12-31T23:50' });
    await app.do('start', PAD);
    await app.restart(60 * 24 * 60);
    expect([app.day('2026-12-31').steps, app.day('2027-01-01').steps, app.xp]).toEqual([
      960, 1440, 94,
    ]);
  });

  test('paused for 7 minutes, with a restart in the pause', async () => {
    const app = await tenMinutesIn();
    await app.do('pause');
    await app.restart(7);
    await app.do('resume');
    expect(app.live.clockSec).toBe(900);
    await app.pass(15);
    expect(app.sessions()).toMatchObject([{ pausedSec: 420, endedAt: timeIn('10:32') }]);
  });

  test('after many pauses that each last a fraction of a second', async () => {
    const app = await openApp();
    await app.do('start', PAD);
    for (let round = 0; round < 50; round++) {
      await app.pass(0, 0.6);
      await app.do('pause');
      await app.pass(0, 0.333);
      await app.do('resume');
    }
    expect(app.live.clockSec).toBe(1500 - 30);
  });

  test('the clock is set back an hour with the app open', async () => {
    const app = await tenMinutesIn();
    jest.setSystemTime(timeIn('09:10'));
    await app.pass(0, 1);
    expect(app.live.clockSec).toBe(899);
    expect(app.state.timerStatus.endsAt).toBe(timeIn('09:25'));
    await app.restart(1);
    expect(app.live.clockSec).toBe(839);
  });

  test('a session begun while the clock was a day fast counts for the true day', async () => {
    const app = await openApp({ at: '2027-01-06T10:00' });
    await app.walk();
    await app.sleepUntil('2027-01-08T10:00');
    await app.do('start', PAD);
    await app.pass(10);
    jest.setSystemTime(timeIn('10:10'));
    await app.pass(15);
    expect(app.sessions(TODAY)).toMatchObject([{ endedAt: timeIn('10:25'), activeSec: 1500 }]);
    expect(app.streak).toMatchObject({ days: 2, todayCounts: true });
  });

  test('the clock is set back while the app is killed', async () => {
    const app = await tenMinutesIn();
    await app.do('leaveForeground');
    await app.restart(-60);
    await app.pass(1);
    expect(app.live.clockSec).toBe(840);
  });

  test.each(['2027-03-14T01:50', '2027-11-07T01:50-04:00'])(
    'daylight saving changes after %s',
    async at => {
      const app = await tenMinutesIn({ at, zone: 'America/New_York' });
      await app.pass(5);
      expect(app.live.clockSec).toBe(600);
      await app.pass(10);
      expect(app.day()).toMatchObject({ steps: 2400, xp: 94 });
    },
  );

  test('the zone changes', async () => {
    const app = await tenMinutesIn();
    app.region.zone = 'Pacific/Honolulu';
    await app.pass(1);
    expect(app.live.clockSec).toBe(840);
  });
});

describe('a long pause', () => {
  test.each([
    ['ends overnight, as of the pause', '17:00', 16 * 60, true],
    ['stays open all through its own day', '08:00', 12 * 60, false],
    ['stays open past midnight for under 4 hours', '22:00', 239, false],
    ['ends past midnight at 4 hours', '22:00', 240, true],
  ])('%s', async (_, at, minutes, ends) => {
    const app = await tenMinutesIn({ at });
    await app.do('pause');
    await app.restart(minutes);
    const ended = { state: 'ended', endedAt: timeIn(at) + 600_000, pausedSec: 0, xpAwarded: 29 };
    expect(app.sessions(TODAY)).toMatchObject(ends ? [ended] : []);
    expect(app.data.timer.open === null).toBe(ends);
  });
});

test('a session that is over takes no pause while its month cannot be read', async () => {
  const app = await openApp({ at: '2027-01-31T23:50' });
  await app.do('start', PAD);
  app.storage.failsReads = true;
  await app.sleep(120);
  expect(await app.actions.pause()).toBe(false);
  app.storage.failsReads = false;
  await app.pass(0, 1);
  expect(app.sessions('2027-01')).toMatchObject([{ state: 'completed', steps: 2400 }]);
});

test('the 4-hour cap is on active time', async () => {
  const app = await openApp();
  await app.do('start', END_OF_DAY);
  await app.do('pause');
  await app.sleep(60);
  await app.do('resume');
  await app.sleep(300);
  expect(app.sessions()).toMatchObject([{ activeSec: 14_400, endedAt: timeIn('15:00') }]);
});

test('double taps on Start and End make one session and one award', async () => {
  const app = await openApp();
  await Promise.all([app.do('start', PAD), app.do('start', QUICK)]);
  await app.sleep(10);
  await Promise.all([app.do('end'), app.do('end')]);
  expect([app.sessions().length, app.xp]).toEqual([1, 29]);
});

test.each(['end', 'pause', 'discard'])(
  '%s at the instant of zero leaves one completed session',
  async action => {
    const app = await openApp();
    await app.do('start', PAD);
    jest.setSystemTime(timeIn('10:25'));
    await Promise.all([app.do(action), app.do('check')]);
    expect(app.sessions()).toMatchObject([{ state: 'completed' }]);
    expect(app.xp).toBe(94);
  },
);

test('a tick reads and writes nothing, and a finish is one write', async () => {
  const app = await openApp();
  await app.do('start', PAD);
  const counts = () => [app.storage.reads.length, app.storage.writes.length];
  const [reads, writes] = counts();
  await app.pass(24, 59);
  expect(counts()).toEqual([reads, writes]);
  await app.pass(0, 1);
  expect(counts()).toEqual([reads, writes + 1]);
});
