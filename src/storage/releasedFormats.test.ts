/** Data that a release has stored must open in every later one. Add fixtures; never change one. */
import { readFileSync } from 'node:fs';
import { openApp } from '../../test/standIns/testApp';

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
