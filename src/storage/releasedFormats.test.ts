/** Data that a release has stored must open in every later one. Add fixtures; never change one. */
import { readFileSync } from 'node:fs';
import { SimulatedPad } from '../../dev/SimulatedPad';
import { openApp } from '../../test/standIns/testApp';
import { FORMAT } from './records';

const fixture = name => readFileSync(`test/fixtures/${name}.json`, 'utf8');

async function expectFormatOneData(app) {
  await app.do('loadHistory', { months: ['2026-12'] });
  expect(app.state.notice).toBeNull();
  expect(app.data).toMatchObject({
    profile: { displayName: 'Pad Walker 🍅' },
    settings: { dailyStepGoal: 8000, units: 'mi', stepSource: 'health', daysOff: true, beltKmh: 4 },
    progress: { totalXp: 1133, level: 3, streakDays: 4, shareCount: 1 },
  });
  expect(app.streak.daysCounted).toBe(15);
  expect(app.sessions('2026-12')).toHaveLength(11);
  expect(app.sessions('2027-01').map(session => [session.stepsOrigin, session.steps])).toEqual([
    ['edited', 3000],
    ['health', 1250],
    ['desk', 6666],
    ['sensor', 500],
    ['sensor', 4500],
  ]);
  expect([app.day('2027-01-01').steps, app.day('2027-01-05').steps]).toEqual([1440, 12_000]);
  expect(app.data.awards.badges).toContainEqual(
    expect.objectContaining({
      badgeId: 'firstTomato',
      unlockedAt: Date.parse('2026-12-01T10:05Z'),
    }),
  );
}

const health = { access: 'failed' };

test('a format 1 store opens whole, with its paused session', async () => {
  const app = await openApp({
    at: '10:30',
    health,
    records: JSON.parse(fixture('format-1/store')),
  });
  await expectFormatOneData(app);
  expect(app.live).toMatchObject({ clockSec: 900, steps: 1000 });
});

test('a format 1 backup restores whole, with its photo', async () => {
  const app = await openApp({ at: '10:30', health });
  await app.restore(fixture('format-1/backup'));
  await expectFormatOneData(app);
  expect(await app.photoFiles.read(app.data.profile.avatarUri)).toMatch(/^\/9j\//);
});

describe('a format 1 store that is cut off', () => {
  /** An app that is about to launch on it. */
  async function beforeUpgrade() {
    const app = await openApp({ at: '10:30', health, records: {} });
    Object.assign(app.storage.records, JSON.parse(fixture('format-1/store')));
    return app;
  }

  test('by a kill after any write of its upgrade opens whole', async () => {
    const app = await beforeUpgrade();
    const snapshots = [];
    app.storage.onChange = () => snapshots.push({ ...app.storage.records });
    await app.restart();
    expect(snapshots[0].format).toBe(JSON.stringify(FORMAT));
    for (const records of snapshots) {
      const reopened = await openApp({ at: '10:30', health, records });
      await expectFormatOneData(reopened);
      expect(reopened.live).toMatchObject({ clockSec: 900, steps: 1000 });
    }
  });

  test('by a full disk opens whole, and is stored with what came since once there is room', async () => {
    const app = await beforeUpgrade();
    app.storage.failsWrites = true;
    await app.restart();
    await expectFormatOneData(app);
    expect(app.state.isUnsaved).toBe(true);
    expect(app.storage.records).toEqual(JSON.parse(fixture('format-1/store')));

    await app.do('updateSettings', { rounds: 4 });
    app.storage.failsWrites = false;
    await app.pass(1);
    await app.restart();
    await expectFormatOneData(app);
    expect(app.data.settings.rounds).toBe(4);
  });
});

async function expectFormatTwoData(app) {
  await app.do('loadHistory', { months: ['2026-12'] });
  expect(app.state.notice).toBeNull();
  expect(app.data).toMatchObject({
    profile: { displayName: 'Pad Walker 🍅' },
    settings: { dailyStepGoal: 8000, units: 'mi', rounds: 4, autoStartsRounds: true },
    progress: { totalXp: 969, level: 3, streakDays: 7, shareCount: 1, firstDate: '2026-12-30' },
    daysOff: { timeOff: ['2027-01-01'] },
    timer: { label: 'Mail' },
  });
  const sessions = [...app.sessions('2027-01'), ...app.sessions('2026-12')];
  expect(sessions.map(each => [each.label, each.stepsOrigin, each.steps, each.xpAwarded])).toEqual([
    ['Mail', 'pad', 2750, 97],
    ['Mail', 'pad', 2750, 97],
    ['Mail', 'desk', 478, 34],
    ['Mail', 'edited', 600, 36],
    ['Mail', 'health', 2500, 95],
    ['Mail', 'estimate', 3840, 138],
    ['Park', 'edited', 3000, 110],
    ['Report', 'estimate', 2880, 108],
    ['Report', 'seated', 0, 70],
    [null, 'estimate', 480, 34],
    ['Report', 'seated', 0, 70],
  ]);
  expect(sessions.slice(5, 8)).toMatchObject([
    { activeSec: 2400, uncut: { activeSec: 14_400 } },
    { isAdded: true, distanceM: 2000 },
    { overtimeMin: 5 },
  ]);
}

test('a format 2 store opens whole, in round 2 of its block', async () => {
  const app = await openApp({
    at: '11:00',
    records: JSON.parse(fixture('format-2/store')),
    padRadio: new SimulatedPad('kingsmith'),
  });
  await expectFormatTwoData(app);
  expect(app.data.timer.block).toMatchObject({ round: 2, rounds: 4 });
  expect(app.live).toMatchObject({ clockSec: 900, steps: 1100 });
});

test('a format 2 backup restores whole, with its photo', async () => {
  const app = await openApp({ at: '11:00' });
  await app.restore(fixture('format-2/backup'));
  await expectFormatTwoData(app);
  expect(await app.photoFiles.read(app.data.profile.avatarUri)).toMatch(/^\/9j\//);
});
