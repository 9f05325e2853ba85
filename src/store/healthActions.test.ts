import { openApp, PAD, TODAY, walkOf } from '../../test/standIns/testApp';
import { goalXpOf } from '../rules/experience/sessionXp';

const COMMUTE = walkOf('08:00', '09:00', 3600);
const IN_SESSION = walkOf('10:00', '10:25', 2400);

async function withHealth(walks, { felt = [IN_SESSION], ...options } = {}) {
  const health = { access: 'ready', walks };
  return {
    health,
    app: await openApp({ health, sensor: { access: 'ready', walks: felt }, ...options }),
  };
}

test('onboarding ends with the day so far, and nothing from earlier days', async () => {
  const { app } = await withHealth([walkOf('2027-01-06T08:00', '2027-01-06T09:00', 5000), COMMUTE]);
  expect(app.data.progress.totals).toMatchObject({ steps: 3600, xp: 18 });
});

test('6,000 in the store with 2,400 in a session is 6,000 steps and 18 outside XP', async () => {
  const { app } = await withHealth([COMMUTE, IN_SESSION]);
  await app.walk(PAD);
  expect(app.sessions()).toMatchObject([{ steps: 2400, stepsOrigin: 'health' }]);
  expect(app.day()).toMatchObject({ steps: 6000, xp: 94 + 18 });
});

test('correcting that session to 3,000 makes 6,600, and no later sync overwrites it', async () => {
  const { app, health } = await withHealth([COMMUTE, IN_SESSION]);
  await app.walk(PAD);
  await app.do('editSession', app.sessions()[0], { steps: 3000 });
  health.walks.push(walkOf('10:00', '10:25', 100));
  await app.do('syncHealth');
  expect(app.sessions()).toMatchObject([{ steps: 3000, stepsOrigin: 'edited' }]);
  expect(app.day()).toMatchObject({ steps: 6600, xp: 100 + 18 });
});

test('a sync in the middle of a session counts none of its steps twice', async () => {
  const { app, health } = await withHealth([COMMUTE, IN_SESSION]);
  await app.do('start', PAD);
  await app.sleep(20);
  health.access = 'failed';
  await app.sleep(5);
  expect(app.day()).toMatchObject({ steps: 6000, xp: 112 });
});

test('steps in a pause are outside steps', async () => {
  const { app } = await withHealth([walkOf('10:00', '10:35', 3500)], { felt: [] });
  await app.do('start', PAD);
  await app.do('pause');
  await app.sleep(10);
  await app.do('resume');
  await app.sleep(25);
  expect([app.sessions()[0].steps, app.day().steps, app.xp]).toEqual([2500, 3500, 95 + 5]);
});

test.each([
  [1919, 2400, 'sensor'],
  [1920, 1920, 'health'],
])(
  'with %i in the store and 2,400 felt, the session has %i',
  async (stored, steps, stepsOrigin) => {
    const { app } = await withHealth([{ ...IN_SESSION, steps: stored }]);
    await app.walk(PAD);
    expect(app.sessions()).toMatchObject([{ steps, stepsOrigin }]);
    expect(app.day().steps).toBe(steps);
  },
);

test('a watch that syncs the next morning replaces the belt estimate', async () => {
  const { app, health } = await withHealth([], { felt: [], settings: { phoneOnDesk: true } });
  await app.walk(PAD);
  await app.sleepUntil('2027-01-08T07:00');
  expect(app.sessions(TODAY)).toMatchObject([{ stepsOrigin: 'desk' }]);
  health.walks.push({ ...IN_SESSION, steps: 2600 });
  await app.do('syncHealth');
  expect(app.sessions(TODAY)).toMatchObject([{ steps: 2600, stepsOrigin: 'health' }]);
  expect(app.xp).toBe(96);
});

test.each([
  [1427, 1785, 'desk'],
  [1428, 1428, 'health'],
])(
  'with %i in the store and 1,785 from the belt, it has %i',
  async (stored, steps, stepsOrigin) => {
    const options = { felt: [], settings: { phoneOnDesk: true } };
    const { app } = await withHealth([{ ...IN_SESSION, steps: stored }], options);
    await app.walk(PAD);
    expect(app.sessions()).toMatchObject([{ steps, stepsOrigin }]);
  },
);

test('after onboarding with the clock a year fast, everything goes on from today', async () => {
  const settings = { daysOff: true };
  const { app } = await withHealth([COMMUTE], { at: '2028-01-07T10:00', settings });
  await app.sleepUntil('10:00');
  expect(app.day().steps).toBe(3600);
  expect(app.data.profile.createdAt).toBe(app.state.now);
  await app.walkOn('2027-01-08', '2027-01-11');
  expect(app.streak.days).toBe(2);
});

test('a read that answers after a restore files nothing in the restored data', async () => {
  // Its morning was synced in another zone, so it is final and no new read would change it.
  const backup = await (await withHealth([], { zone: 'Europe/London' })).app.exportBackup();
  const { app, health } = await withHealth([]);
  Object.assign(health, { walks: [COMMUTE], answersAfterMs: 2000 });
  await app.do('syncHealth');
  await app.pass(0, 3);
  await app.restore(backup);
  await app.pass(0, 10);
  expect(app.data.progress.totals.steps).toBe(0);
});

test('outside XP stops at 100 a day, and the goal adds 50', async () => {
  const { app } = await withHealth([{ ...COMMUTE, steps: 30_000 }]);
  expect(app.xp).toBe(150);
});

test.each([
  ['10:00', '10:10', 50],
  ['10:45', '10:55', 0],
  ['12:00', '12:10', 0],
])('with a walk from %s to %s, a session at 10:15 gets %i XP of the goal', async (from, to, xp) => {
  const felt = [walkOf('10:15', '10:40', 2400)];
  const options = { at: '10:15', felt, settings: { dailyStepGoal: 3000 } };
  const { app } = await withHealth([...felt, walkOf(from, to, 1000)], options);
  await app.walk(PAD, 300);
  expect([app.day().goalMet, goalXpOf(app.data, app.sessions()[0])]).toEqual([true, xp]);
});

test('sessions that overlap after the clock was set back share the store’s steps', async () => {
  const { app } = await withHealth([walkOf('10:45', '11:15', 3000)], { at: '10:45', felt: [] });
  await app.walk(PAD);
  await app.sleep(-20);
  await app.walk(PAD);
  expect(app.sessions()).toMatchObject([{ steps: 1500 }, { steps: 1500 }]);
  expect(app.day().steps).toBe(3000);
});

describe('steps in a session that is not kept stay in the day, and earn nothing', () => {
  test('discarded', async () => {
    const { app } = await withHealth([COMMUTE, walkOf('10:00', '10:20', 2400)]);
    await app.do('start', PAD);
    await app.sleep(20);
    await app.do('discard');
    expect(app.day()).toMatchObject({ steps: 6000, xp: 18 });
  });

  test('deleted', async () => {
    const { app } = await withHealth([COMMUTE, IN_SESSION]);
    await app.walk(PAD);
    await app.do('deleteSession', app.sessions()[0]);
    await app.restart(5);
    expect(app.day()).toMatchObject({ steps: 6000, xp: 18 });
  });
});

test('missed days are filled in, up to 30', async () => {
  const { app } = await withHealth([walkOf('2027-01-08T00:00', '2027-03-09T00:00', 60 * 2400)]);
  await app.sleepUntil('2027-03-08T23:59:59.999');
  expect(app.data.progress.totals).toMatchObject({ steps: 30 * 2400, xp: 30 * 12 });
});

test.each(['Pacific/Honolulu', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'flying to %s counts each step once',
  async zone => {
    const { app } = await withHealth([walkOf('00:00', '2027-01-11T00:00', 96 * 600)]);
    await app.sleep(24 * 60 + 7);
    app.region.zone = zone;
    for (let look = 0; look < 12; look++) await app.sleep(7 * 60);
    expect(app.data.progress.totals.steps).toBe(96 * 600);
  },
);

test('switching to health counts the day’s earlier sessions once', async () => {
  const health = { access: 'denied', accessOnceAsked: 'ready', walks: [COMMUTE, IN_SESSION] };
  const app = await openApp({ health });
  await app.walk(PAD);
  await app.do('chooseStepSource', 'health');
  expect(app.day()).toMatchObject({ steps: 6000, xp: 112 });
});

test.each([
  ['denied', 'healthDenied'],
  ['unavailable', 'healthUnavailable'],
])('a store that becomes %s switches the source, and keeps its steps', async (access, kind) => {
  const { app, health } = await withHealth([COMMUTE]);
  health.access = access;
  await app.sleep(5);
  expect([app.data.settings.stepSource, app.state.notice, app.xp]).toEqual([
    'builtin',
    { kind },
    18,
  ]);
});

test.each([{ access: 'failed' }, { neverAnswers: true }])(
  'a passing failure (%o) changes nothing, and is tried again',
  async fault => {
    const { app, health } = await withHealth([COMMUTE, { ...IN_SESSION, steps: 2500 }]);
    Object.assign(health, fault);
    await app.walk(PAD);
    expect(app.data.timer.summary).not.toBeNull();
    await app.pass(1);
    expect([app.data.settings.stepSource, app.state.notice, app.xp]).toEqual(['health', null, 112]);
    Object.assign(health, { access: 'ready', neverAnswers: false });
    await app.sleep(1);
    expect(app.xp).toBe(113);
  },
);
