/** Data that a release has stored must open in every later one. Add fixtures; never change one. */
import { readFileSync } from 'node:fs';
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
