import { openApp, PAD, STREET, TODAY, walkOf } from '../../test/standIns/testApp';
import { stepBars } from '../rules/history/periods';

async function started(walks, options = {}) {
  const sensor = { access: 'ready', walks };
  const app = await openApp({ sensor, ...options });
  await app.do('start', options.plan ?? PAD);
  return { app, sensor };
}

const STEADY = [walkOf('09:00', '13:00', 24_000)];

describe('the built-in tracker', () => {
  test('shows live steps and the pace of the last 30 seconds', async () => {
    const { app } = await started([walkOf('10:00', '10:05', 300), walkOf('10:05', '10:06', 120)]);
    await app.pass(6);
    expect(app.live).toMatchObject({
      steps: 420,
      stepsOrigin: 'sensor',
      stepsPerMin: 120,
      metresPerHour: 5040,
    });
  });

  test('leaves out steps taken in a pause or after the end', async () => {
    const { app } = await started(STEADY);
    await app.sleep(10);
    await app.do('pause');
    await app.sleep(7);
    await app.do('resume');
    await app.restart(120);
    expect(app.sessions()).toMatchObject([{ steps: 2500, stepsOrigin: 'sensor', xpAwarded: 95 }]);
    expect(app.data.timer.closing).toEqual([]);
  });

  test('saves its count once a minute', async () => {
    const { app } = await started(STEADY);
    const before = app.storage.writes.length;
    await app.pass(10);
    expect(app.storage.writes.slice(before).map(Object.keys)).toEqual(Array(10).fill(['timer']));
  });

  test('puts steps in the hours in which they were walked', async () => {
    const { app } = await started([walkOf('10:50', '11:00', 1000), walkOf('11:00', '11:35', 350)], {
      at: '10:50',
      plan: STREET,
    });
    await app.pass(45);
    expect(stepBars(app.data, { unit: 'day', date: TODAY }).slice(9, 13)).toEqual([
      0, 1000, 350, 0,
    ]);
  });

  test.each([
    ['never answers', { neverAnswers: true }],
    ['fails', { access: 'failed' }],
  ])('that %s does not hold up the Summary, and is read at the next look', async (_, fault) => {
    const { app, sensor } = await started(STEADY);
    await app.pass(20);
    Object.assign(sensor, fault);
    await app.pass(5);
    expect(app.data.timer.summary).not.toBeNull();
    expect(app.sessions()[0].steps).toBe(2000);
    Object.assign(sensor, { neverAnswers: false, access: 'ready' });
    await app.restart(30);
    expect([app.sessions()[0].steps, app.xp]).toEqual([2500, 95]);
  });

  test('that is refused counts as no sensor', async () => {
    const app = await openApp({ sensor: { access: 'denied', walks: STEADY } });
    await app.walk(PAD);
    expect(app.state.sensorAccess).toBe('denied');
    expect(app.sessions()).toMatchObject([{ steps: 2400, stepsOrigin: 'estimate' }]);
  });
});

test('a steady session from 23:50 gives 960 steps to its day and 1,440 to the next', async () => {
  const app = await openApp({ at: '23:50' });
  await app.walk(PAD);
  expect(app.day(TODAY)).toMatchObject({ steps: 960, xp: 94, sessionsCompleted: 1 });
  expect(app.day()).toMatchObject({ steps: 1440, xp: 0, sessionsCompleted: 0 });
});

describe('phone on desk', () => {
  test('3 km/h for 25 minutes with a 50 cm stride is 2,500 steps, though turned on late', async () => {
    const { app } = await started([], { settings: { strideCm: 50 } });
    await app.pass(0, 57);
    expect(app.live.sensorIsStill).toBe(false);
    await app.pass(0, 3);
    expect(app.live.sensorIsStill).toBe(true);
    await app.do('updateSettings', { phoneOnDesk: true });
    await app.sleep(24);
    expect(app.sessions()).toMatchObject([{ steps: 2500, distanceM: 1250, stepsOrigin: 'desk' }]);
  });

  test('a change of speed applies from that moment', async () => {
    const { app } = await started([], { settings: { strideCm: 50, phoneOnDesk: true } });
    await app.sleep(10);
    await app.do('updateSettings', { beltKmh: 6 });
    await app.sleep(1);
    expect(app.live).toMatchObject({ steps: 1200, stepsPerMin: 200, metresPerHour: 6000 });
    for (const phoneOnDesk of [false, true]) await app.do('updateSettings', { phoneOnDesk });
    expect(app.live.steps).toBe(1200);
  });

  test.each([
    [499, 'desk', 1785],
    [500, 'sensor', 500],
  ])('with %i steps felt in 25 minutes, the %s count stands', async (felt, stepsOrigin, steps) => {
    const { app } = await started([walkOf('10:00', '10:25', felt)], {
      settings: { phoneOnDesk: true },
    });
    await app.sleep(25);
    expect(app.sessions()).toMatchObject([{ steps, stepsOrigin }]);
  });

  test('does nothing outside pad mode', async () => {
    const { app } = await started([], { settings: { phoneOnDesk: true, walkingPadMode: false } });
    await app.sleep(25);
    expect(app.sessions()).toMatchObject([{ steps: 0, stepsOrigin: 'sensor' }]);
  });
});

test.each([
  [6250, 6250],
  [6251, 2400],
])('a correction of 25 minutes to %i steps leaves %i', async (typed, steps) => {
  const app = await openApp();
  await app.walk(PAD);
  await app.do('editSession', app.sessions()[0], { steps: typed });
  expect(app.day().steps).toBe(steps);
});
