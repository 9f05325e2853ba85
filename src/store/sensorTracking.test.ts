import { openApp, PAD, STREET, TODAY, walkOf } from '../../test/standIns/testApp';
import { dayPeriod, stepBars } from '../rules/history/periods';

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
    expect(stepBars(app.data, dayPeriod(TODAY)).slice(9, 13)).toEqual([0, 1000, 350, 0]);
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

  test('that answers only after a cut counts the part that was cut off too', async () => {
    const { app, sensor } = await started(STEADY);
    sensor.access = 'failed';
    await app.sleep(25);
    await app.do('editSession', app.sessions()[0], { minutes: 10 });
    sensor.access = 'ready';
    await app.sleep(1);
    expect(app.day().steps).toBe(1000);
    await app.do('editSession', app.sessions()[0], { putsBack: true });
    expect(app.day().steps).toBe(2500);
  });

  test('that is missing is known from the launch, so that Start draws its screen once', async () => {
    const sensor = { access: 'unavailable' };
    const app = await openApp({ sensor });
    expect(app.state.sensorAccess).toBe('unavailable');
    sensor.neverAnswers = true;
    await app.do('start', PAD);
    expect(app.state.sensorAccess).toBe('unavailable');
  });

  test('that is refused counts as no sensor', async () => {
    const app = await openApp({ sensor: { access: 'denied', walks: STEADY } });
    await app.walk(PAD);
    expect(app.state.sensorAccess).toBe('denied');
    expect(app.sessions()).toMatchObject([{ steps: 2400, stepsOrigin: 'estimate' }]);
  });
});

describe('a hardware counter', () => {
  async function stepsAfter([first, ...later], secondsApart) {
    const sensor = { access: 'ready', counter: first };
    const app = await openApp({ sensor });
    await app.do('start', PAD);
    for (const counter of later) {
      sensor.counter = counter;
      await app.sleep(0, secondsApart);
    }
    return app.live.steps;
  }

  test.each([
    ['restarts at a reboot', [50_000, 50_900, 200], 300, 1100],
    ['wavers', [81_400, 81_398, 81_400], 1, 2],
    ['leaps, and goes on from there', [81_400, 2_000_000_000, 2_000_000_003], 1, 3],
    ['reports late and in a batch', [0, 0, 0, 0, 900], 60, 900],
    ['takes the session just to its limit', [0, 520], 120, 520],
    ['takes the session past its limit', [0, 521], 120, 0],
    ['falls to what could just have been walked', [9000, 270], 60, 270],
    ['falls to more than that', [9000, 9000, 271], 60, 0],
  ])('that %s', async (_, readings, secondsApart, steps) => {
    expect(await stepsAfter(readings, secondsApart)).toBe(steps);
  });

  test('first read when the session is over, leaves it its estimate', async () => {
    const sensor = { access: 'failed', counter: 0, walks: STEADY };
    const app = await openApp({ sensor });
    await app.do('start', PAD);
    sensor.access = 'ready';
    await app.sleep(25);
    expect(app.sessions()).toMatchObject([{ steps: 2400, stepsOrigin: 'estimate' }]);
    expect(app.data.timer.closing).toEqual([]);
  });

  test('that cannot be read at a resume counts on from the pause', async () => {
    const sensor = { access: 'ready', counter: 0, walks: STEADY };
    const app = await openApp({ sensor });
    await app.do('start', PAD);
    await app.sleep(10);
    await app.do('pause');
    sensor.access = 'failed';
    await app.sleep(5);
    await app.do('resume');
    sensor.access = 'ready';
    await app.restart(15);
    expect(app.sessions()[0].steps).toBe(2500);
  });

  test('read long after the end, gives the session only its share', async () => {
    const sensor = { access: 'ready', counter: 0, walks: STEADY };
    const app = await openApp({ sensor });
    await app.walk(PAD, 100);
    expect(app.sessions()[0].steps).toBe(2500);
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
    ['10:19', '10:25', 'pass'],
    ['10:00', '10:06', 'pass'],
    ['10:19', '10:25', 'sleep'],
  ])(
    '19 minutes on the desk and 600 steps from %s to %s are 1,957 (%s)',
    async (from, to, wait) => {
      const { app } = await started([walkOf(from, to, 600)], { settings: { phoneOnDesk: true } });
      await app[wait](25);
      expect(app.sessions()).toMatchObject([{ steps: 1957, stepsOrigin: 'desk' }]);
    },
  );

  test.each([
    [19, 'desk', 1785],
    [20, 'sensor', 500],
  ])('with %i steps felt each minute, the %s count stands', async (felt, stepsOrigin, steps) => {
    const { app } = await started([walkOf('10:00', '10:25', felt * 25)], {
      settings: { phoneOnDesk: true },
    });
    await app.sleep(25);
    expect(app.sessions()).toMatchObject([{ steps, stepsOrigin }]);
  });

  test.each([
    [30, 5000],
    [31, 2948],
  ])('6 km/h set %i seconds after turning it on gives %i steps', async (seconds, steps) => {
    const app = await openApp({ settings: { strideCm: 50 } });
    await app.do('start', PAD);
    await app.sleep(20);
    await app.do('updateSettings', { phoneOnDesk: true });
    await app.pass(0, seconds);
    await app.do('updateSettings', { beltKmh: 6 });
    await app.sleep(5);
    expect(app.sessions()[0].steps).toBe(steps);
  });

  test('turning it off applies from that moment', async () => {
    const { app } = await started([], { settings: { strideCm: 50, phoneOnDesk: true } });
    await app.sleep(10);
    await app.do('updateSettings', { phoneOnDesk: false });
    await app.sleep(15);
    expect(app.sessions()[0].steps).toBe(1000);
  });

  test('in miles, the 1.9 mph that is shown is the speed used', async () => {
    const { app } = await started([], { settings: { units: 'mi', phoneOnDesk: true } });
    await app.sleep(1);
    expect(app.live.metresPerHour).toBeCloseTo(1.9 * 1609.34);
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
