import {
  END_OF_DAY,
  openApp,
  PAD,
  STREET,
  timeIn,
  TODAY,
  walkOf,
} from '../../test/standIns/testApp';
import { rewardsOf, unannouncedRewards } from '../rules/awards/rewards';
import { unlockedBadges } from '../rules/badges/evaluate';

const nameOf = reward => reward.badge?.id ?? `${reward.kind} ${reward.value}`;
const waiting = app => unannouncedRewards(app.data).map(nameOf);
const wonBy = (app, session) => rewardsOf(app.data, [session]).map(nameOf);
const unlocked = app => unlockedBadges(app.data.awards).map(badge => badge.badgeId);
const announce = app => app.do('markAnnounced', unannouncedRewards(app.data));

test('rewards wait across a restart, and are announced once', async () => {
  const app = await openApp();
  await app.walk(STREET);
  await app.restart();
  expect(waiting(app)).toEqual(['level 2', 'route 1', 'firstTomato']);
  await announce(app);
  await app.restart();
  expect(waiting(app)).toEqual([]);
  expect(wonBy(app, app.sessions()[0])).toHaveLength(3);
});

test('a level and a route that a correction takes back are celebrated at the real crossing', async () => {
  const app = await openApp();
  await app.walk(STREET);
  await announce(app);
  await app.do('editSession', app.sessions()[0], { steps: 3000 });
  expect(app.data.progress).toMatchObject({ totalXp: 140, level: 1 });
  expect(wonBy(app, app.sessions()[0])).toEqual(['firstTomato']);
  await app.walk(PAD, 10);
  expect(waiting(app)).toEqual(['level 2', 'route 1']);
  expect(wonBy(app, app.sessions()[0])).toEqual(['level 2', 'route 1']);
});

describe('with health, a mend that takes nothing back repeats no milestone', () => {
  const health = { access: 'ready', walks: [walkOf('10:00', '10:45', 5400)] };

  test('a cut', async () => {
    const app = await openApp({ health });
    await app.walk(STREET);
    await app.walkOn('2027-01-08', '2027-01-09');
    expect(waiting(app)).toEqual(expect.arrayContaining(['level 2', 'route 1', 'streak 3']));
    await announce(app);
    await app.do('editSession', app.sessions(TODAY)[0], { minutes: 44 });
    expect([app.sessions(TODAY)[0].steps, waiting(app)]).toEqual([5280, []]);
  });

  test('a walk added over the steps that finished a route', async () => {
    const app = await openApp({ at: '12:00', health });
    expect(waiting(app)).toContain('route 1');
    await announce(app);
    await app.do('addWalk', { date: TODAY, startTime: '10:00', minutes: 30 });
    expect(waiting(app)).toEqual(['firstTomato']);
  });
});

test('a deletion takes its milestones out of what is waiting, and leaves the badges', async () => {
  const app = await openApp();
  await app.walk(STREET);
  await app.do('deleteSession', app.sessions()[0]);
  expect(app.data.progress).toMatchObject({ totalXp: 0, level: 1, streakDays: 0, bestStreak: 0 });
  expect(waiting(app)).toEqual(['firstTomato']);
});

test('each 5,000 XP past the top level is announced as one more Golden Tomato', async () => {
  const app = await openApp();
  const golden = () => waiting(app).filter(name => name.startsWith('golden'));
  while (app.xp < 23_150) {
    expect(golden()).toEqual([]);
    await app.walk(END_OF_DAY, 239);
  }
  expect([app.data.progress.level, golden()]).toEqual([12, ['goldenTomato 2']]);
});

describe('with health and no sensor', () => {
  const fewSteps = () => ({ access: 'ready', walks: [walkOf('10:00', '10:45', 300)] });
  const settings = { dailyStepGoal: 4000 };

  test('a session is judged on the store’s count, and never on the estimate before it', async () => {
    const health = fewSteps();
    const app = await openApp({ health, settings });
    await app.do('start', STREET);
    health.answersAfterMs = 1000;
    await app.pass(45, 1);
    expect([app.sessions()[0].steps, waiting(app), unlocked(app)]).toEqual([4320, [], []]);
    await app.pass(0, 3);
    expect([app.sessions()[0].steps, waiting(app)]).toEqual([300, ['firstTomato']]);
  });

  test('a store that never answers holds the rewards for 5 seconds', async () => {
    const health = fewSteps();
    const app = await openApp({ health });
    await app.do('start', PAD);
    health.neverAnswers = true;
    await app.pass(25, 4.9);
    expect(waiting(app)).toEqual([]);
    await app.pass(0, 0.1);
    expect(waiting(app)).toEqual(['firstTomato']);
  });

  test('a kill before the store answers leaves the judging to the next launch', async () => {
    const health = fewSteps();
    const app = await openApp({ health, settings });
    await app.do('start', STREET);
    health.neverAnswers = true;
    await app.pass(45, 1);
    health.neverAnswers = false;
    await app.restart(10);
    expect(waiting(app)).toEqual(['firstTomato']);
  });
});

test.each(['unavailable', 'ready'])(
  'rounds filed days late each get their own rewards and date (sensor %s)',
  async access => {
    const sensor = { access, walks: [walkOf('10:00', '12:00', 11_520)] };
    const app = await openApp({ sensor, settings: { rounds: 4, autoStartsRounds: true } });
    await app.do('start', PAD);
    await app.restart(4 * 24 * 60);
    const rounds = app.sessions('2027-01-07').reverse();
    expect(rounds.map(round => wonBy(app, round))).toEqual([
      ['firstTomato'],
      ['level 2', 'route 1'],
      ['powerHour', 'parkLoop'],
      ['fullSet'],
    ]);
    expect(unlockedBadges(app.data.awards).map(badge => badge.unlockedAt)).toEqual(
      ['10:25', '11:55', '11:25', '11:25'].map(time => timeIn(time)),
    );
  },
);

describe('a session that stopped at the 4-hour cap', () => {
  async function forgotten() {
    const app = await openApp();
    await app.do('start', END_OF_DAY);
    await app.restart(9 * 60);
    await app.pass(1);
    expect([app.data.timer.summary.asksIfForgotten, waiting(app)]).toEqual([true, []]);
    return app;
  }

  test('wins only what is left of it after an edit', async () => {
    const app = await forgotten();
    await app.do('editSession', app.sessions()[0], { minutes: 40 });
    expect([app.xp, waiting(app)]).toEqual([138, ['firstTomato']]);
  });

  test.each(['keepWholeSession', 'closeSummary'])('wins it all after %s', async action => {
    const app = await forgotten();
    await app.do(action);
    expect(waiting(app)).toEqual(expect.arrayContaining(['level 3', 'bigDay', 'tunnelVision']));
  });

  test('repeats no streak milestone that it kept standing meanwhile', async () => {
    const app = await openApp();
    await app.walkOn(TODAY, '2027-01-08', '2027-01-09');
    await announce(app);
    await app.walk(END_OF_DAY, 300);
    await app.do('deleteSession', app.sessions()[1]);
    await app.do('keepWholeSession');
    expect(waiting(app)).toContain('level 3');
    expect(waiting(app)).not.toContain('streak 3');
  });

  test('holds back only its own badges meanwhile', async () => {
    const app = await forgotten();
    await app.do('countShare');
    expect(unannouncedRewards(app.data)).toMatchObject([
      { badge: { id: 'showOff' }, sessionId: null },
    ]);
  });
});

describe('reads that answer after the data was replaced', () => {
  async function closingWithSlowReads() {
    const slow = { access: 'ready', walks: [walkOf('10:00', '10:45', 5400)], answersAfterMs: 0 };
    const app = await openApp({ sensor: slow, health: slow });
    await app.do('start', STREET);
    slow.answersAfterMs = 1000;
    await app.sleep(45);
    expect(app.data.awards.unjudged).toHaveLength(1);
    return app;
  }

  test('leave nothing in a reset app', async () => {
    const app = await closingWithSlowReads();
    await app.do('resetAllData');
    await app.pass(0, 30);
    expect([app.xp, waiting(app), app.storage.records]).toEqual([0, [], {}]);
  });

  test('leave no restored session waiting to be judged', async () => {
    const app = await closingWithSlowReads();
    await app.restore(await app.exportBackup());
    await app.pass(0, 30);
    expect([app.data.awards.unjudged, app.data.timer.closing]).toEqual([[], []]);
    expect(app.day().steps).toBe(5400);
  });
});
