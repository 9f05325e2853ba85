import { END_OF_DAY, openApp, PAD, QUICK, STREET } from '../../test/standIns/testApp';
import { goalXpOf, xpGainedBy } from '../rules/experience/sessionXp';

test.each([
  ['5 min, run out', QUICK, [5, 0], 'completed', 480, 336, 34],
  ['25 min, run out', PAD, [25, 0], 'completed', 2400, 1680, 94],
  ['45 min, run out', STREET, [45, 0], 'completed', 4320, 3024, 153],
  ['25 min, End at 10:00', PAD, [10, 0], 'ended', 960, 672, 29],
  ['25 min, End at 19:59', PAD, [19, 59], 'ended', 1918, 1343, 57],
  ['25 min, End at 20:00', PAD, [20, 0], 'ended', 1920, 1344, 79],
  ['End of day, End at 4:59', END_OF_DAY, [4, 59], 'ended', 478, 335, 12],
  ['End of day, End at 5:00', END_OF_DAY, [5, 0], 'ended', 480, 336, 34],
])('%s', async (_, plan, time, state, steps, distanceM, xpAwarded) => {
  const app = await openApp();
  await app.walk(plan, ...time);
  expect(app.sessions()).toMatchObject([
    { state, steps, distanceM, xpAwarded, stepsOrigin: 'estimate' },
  ]);
  expect(app.xp).toBe(xpAwarded);
});

test('End of day, left for 9 hours, stops at 4 and crosses the goal', async () => {
  const app = await openApp();
  await app.walk(END_OF_DAY, 9 * 60);
  const [session] = app.sessions();
  expect(session).toMatchObject({
    activeSec: 14_400,
    steps: 23_040,
    distanceM: 16_128,
    xpAwarded: 730,
  });
  expect(goalXpOf(app.data, session)).toBe(50);
  expect(app.xp).toBe(780);
});

test.each([
  [1, 5],
  [46, 45],
])('a length of %i minutes is clamped to %i', async (asked, planned) => {
  const app = await openApp();
  await app.do('start', { type: 'pad', plannedMin: asked });
  expect(app.data.timer.open.plannedMin).toBe(planned);
});

describe('the daily goal', () => {
  const goalLines = app => app.sessions().map(session => goalXpOf(app.data, session));

  test('pays once, on the session that crossed it', async () => {
    const app = await openApp({ settings: { dailyStepGoal: 4000 } });
    for (const plan of [PAD, PAD, PAD]) await app.walk(plan);
    expect(goalLines(app)).toEqual([0, 50, 0]);
    expect(app.xp).toBe(3 * 94 + 50);
  });

  test('moves to the session that crosses it as history now stands', async () => {
    const app = await openApp({ settings: { dailyStepGoal: 4000 } });
    for (const plan of [PAD, PAD, PAD]) await app.walk(plan);
    await app.do('deleteSession', app.sessions()[2]);
    expect(goalLines(app)).toEqual([50, 0]);
  });

  test('once met by walking, takes a new goal from tomorrow', async () => {
    const app = await openApp({ settings: { dailyStepGoal: 2000 } });
    await app.walk(PAD);
    expect(xpGainedBy(app.data, app.sessions()[0])).toBe(144);
    await app.do('updateSettings', { dailyStepGoal: 9000 });
    expect(app.day()).toMatchObject({ goal: 2000, goalMet: true, xp: 144 });
    await app.sleepUntil('2027-01-08T10:00');
    expect(app.day().goal).toBe(9000);
  });

  test('met only by lowering it, can be raised again with its XP', async () => {
    const app = await openApp();
    await app.walk(PAD);
    await app.do('updateSettings', { dailyStepGoal: 1200 });
    expect(app.xp).toBe(144);
    await app.restart();
    await app.do('updateSettings', { dailyStepGoal: 12_000 });
    expect(app.day()).toMatchObject({ goal: 12_000, goalMet: false, xp: 94 });
  });

  test('is worked out again after a correction', async () => {
    const app = await openApp({ settings: { dailyStepGoal: 3000 } });
    await app.walk(PAD);
    await app.do('editSession', app.sessions()[0], { steps: 3000 });
    expect([app.xp, ...goalLines(app)]).toEqual([150, 50]);
    await app.do('editSession', app.sessions()[0], { steps: 2999 });
    expect([app.xp, ...goalLines(app)]).toEqual([99, 0]);
  });

  test('stays with a past day, as does the stride', async () => {
    const app = await openApp();
    await app.walk(PAD);
    await app.sleepUntil('2027-01-08T10:00');
    await app.do('updateSettings', { dailyStepGoal: 1000, strideCm: 50 });
    await app.do('editSession', app.sessions('2027-01-07')[0], { steps: 3000 });
    expect(app.day('2027-01-07')).toMatchObject({ goal: 10_000, goalMet: false, distanceM: 2100 });
  });
});

test('a walking break earns like any session, but is neither focus time nor remembered', async () => {
  const app = await openApp();
  await app.walk({ type: 'street', plannedMin: 30 });
  await app.do('startBreak');
  await app.sleep(5);
  expect(app.sessions()[0]).toMatchObject({ type: 'quick', isBreak: true, xpAwarded: 34 });
  expect(app.data.timer.lastPlan).toEqual({ type: 'street', plannedMin: 30 });
  expect(app.data.progress.totals.focusSec).toBe(1800);
});
