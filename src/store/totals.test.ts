import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { END_OF_DAY, openApp, PAD, QUICK, walkOf } from '../../test/standIns/testApp';
import { rebuildDigests, rebuildRuns } from '../rules/history/rebuild';
import { sumTotals } from '../rules/history/totals';
import { addDays } from '../rules/time/calendar';
import { countedRuns } from '../rules/streak/runs';
import { monthSchema } from '../model/history';
import { readBackup } from '../storage/backup';
import { monthKey, monthsAmong } from '../storage/records';

const ALWAYS_WALKING = [walkOf('2026-12-20T00:00', '2027-02-20T00:00', 62 * 1440 * 21)];

function someSession(app, pick) {
  const sessions = Object.values(app.data.months).flatMap(month => month.sessions);
  return sessions[pick % sessions.length];
}

function edit(app, pick, editOf) {
  const session = someSession(app, pick);
  return session && app.do('editSession', session, editOf(session));
}

const MOVES = {
  start: (app, n) => app.do('start', [QUICK, PAD, END_OF_DAY][n % 3]),
  walk: (app, n) => app.walk(PAD, 0, n * 1.7),
  pause: app => app.do('pause'),
  resume: app => app.do('resume'),
  end: app => app.do('end'),
  discard: app => app.do('discard'),
  tick: (app, n) => app.pass(0, n / 125),
  sleep: (app, n) => app.sleep(n),
  kill: (app, n) => app.restart(n - 100),
  setClockBack: (app, n) => app.sleep(-n / 4),
  fly: (app, n) => (app.region.zone = ['UTC', 'Asia/Kolkata', 'America/Adak'][n % 3]),
  breakOrMendStorage: (app, n) => (app.storage.failsWrites = n % 2 === 0),
  changeSettings: (app, n) =>
    app.do('updateSettings', {
      dailyStepGoal: 1000 + n * 9,
      strideCm: 50 + (n % 40),
      phoneOnDesk: n % 2 === 0,
      rounds: 1 + (n % 4),
      walksIn: ['focus', 'breaks', 'always'][n % 3],
      autoStartsRounds: n % 5 > 0,
    }),
  switchSource: (app, n) => app.do('chooseStepSource', n % 2 ? 'health' : 'builtin'),
  delete: (app, n) => someSession(app, n) && app.do('deleteSession', someSession(app, n)),
  correct: (app, n) =>
    edit(app, n, ({ activeSec }) => ({ steps: Math.floor((activeSec * n) / 250) })),
  typeDistance: (app, n) => edit(app, n, () => ({ distanceM: n, label: `Task ${n % 3}` })),
  cut: (app, n) =>
    edit(app, n, ({ activeSec }) => ({ minutes: Math.ceil((activeSec * n) / 120_000) || 1 })),
  putBack: (app, n) => edit(app, n, () => ({ putsBack: true })),
  addWalk: (app, n) =>
    app.do('addWalk', {
      date: addDays(app.state.today, -(n % 4)),
      startTime: ['23:40', '22:15', '06:00'][n % 3],
      minutes: 5 + (n % 236),
    }),
};

test('a session cut back across midnight leaves the next day and month', async () => {
  const app = await openApp({ at: '2026-12-31T23:50' });
  await app.walk(PAD);
  await app.do('editSession', app.sessions('2026-12-31')[0], { minutes: 5 });
  expect(app.data.months['2027-01']).toMatchObject({ sessions: [], days: [{ steps: 0 }] });
  expect(app.data.progress.totals).toMatchObject({ steps: 480, xp: 14 });
});

test('whatever happens, the kept totals equal those rebuilt from history', async () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.nat(1000)), {
    minLength: 40,
    maxLength: 60,
  });
  const access = fc.constantFrom('ready', 'unavailable');

  const holds = async (played, sensor, health) => {
    const app = await openApp({
      at: '2026-12-30T22:00',
      sensor: { access: sensor, walks: ALWAYS_WALKING },
      health: { access: health, walks: ALWAYS_WALKING },
    });
    for (const [move, amount] of played) await MOVES[move](app, amount);
    app.storage.failsWrites = false;
    expect(await app.actions.retrySave()).toBe(true);

    const { records } = app.storage;
    const months = Object.fromEntries(
      monthsAmong(Object.keys(records)).map(name => [
        name,
        monthSchema.parse(JSON.parse(records[monthKey(name)])),
      ]),
    );
    const byMonth = rebuildDigests(months);
    expect(JSON.parse(records.progress)).toEqual(app.data.progress);
    expect(app.data.progress.totals).toEqual(
      sumTotals(Object.values(byMonth).map(digest => digest.totals)),
    );
    expect({
      ...JSON.parse(records['year:2026'] ?? '{}'),
      ...JSON.parse(records['year:2027'] ?? '{}'),
    }).toEqual(byMonth);
    expect(countedRuns(app.data)).toEqual(rebuildRuns(months));

    // And once more from first principles, trusting none of the days' own sums.
    const sessions = uniqBy(
      Object.values(months).flatMap(month => month.sessions),
      ({ id }) => id,
    );
    for (const month of Object.values(months)) {
      expect(month.sessions).toEqual(sortBy(month.sessions, ['startedAt']));
      expect(sessions).toEqual(expect.arrayContaining(month.sessions));
    }
    const days = Object.values(months).flatMap(month => month.days);
    const outside = day => sumBy(day.outside, bucket => bucket.steps);
    const walked = ({ state, steps, slices }) =>
      state === 'discarded' ? sumBy(slices, slice => slice.counts.health ?? 0) : steps;
    const dayXp = day =>
      Math.min(100, Math.floor(outside(day) / 200)) + (day.steps >= day.goal ? 50 : 0);
    expect(app.data.progress.totals.steps).toBe(sumBy(sessions, walked) + sumBy(days, outside));
    expect(app.xp).toBe(sumBy(sessions, session => session.xpAwarded) + sumBy(days, dayXp));
    expect(Object.keys(records).filter(key => key.startsWith('damaged'))).toEqual([]);

    // A restore must never refuse, or differ from, what the app itself has made.
    const { totals } = app.data.progress;
    const text = await app.exportBackup();
    const backup = await readBackup({ bytes: text.length, readText: async () => text }, jest.fn());
    expect([backup.core.progress.totals, backup.differsFromFile]).toEqual([totals, false]);
  };
  await fc.assert(fc.asyncProperty(moves, access, access, holds), { seed: 2, numRuns: 40 });
});
