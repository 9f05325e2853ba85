import { delay, omit, sumBy } from 'es-toolkit';
import { backupOf, demoData } from '../../dev/demoHistory';
import { openApp, PAD, timeIn } from '../../test/standIns/testApp';
import { CORE_KEYS } from '../model/records';
import { unannouncedRewards } from '../rules/awards/rewards';

/** Four counted days across a new year: 136 XP, a streak of 2, and one share. */
async function usedApp() {
  const app = await openApp({ at: '2026-12-30T09:00', settings: { dailyStepGoal: 8000 } });
  await app.walkOn('2026-12-30', '2027-01-02', '2027-01-06', '2027-01-07');
  await app.do('closeSummary');
  await app.do('countShare');
  await app.do('saveProfile', { displayName: 'Pad Walker' });
  return app;
}

const reopen = records => openApp({ at: '12:00', records });
const setAside = app =>
  Object.entries(app.storage.records).filter(([key]) => key.startsWith('damaged:'));

describe('a failed write', () => {
  test.each([['retrySave'], ['countShare'], ['leaveForeground']])(
    'is told, kept, and saved by %s',
    async action => {
      const app = await openApp();
      app.storage.failsWrites = true;
      await app.walk(PAD);
      expect([app.state.isUnsaved, app.xp]).toEqual([true, 94]);
      app.storage.failsWrites = false;
      await app.do(action);
      expect(app.state.isUnsaved).toBe(false);
      await app.restart();
      expect([app.sessions().length, app.xp]).toEqual([1, 94]);
    },
  );

  test('is tried again by itself, ever less often, and no more once it succeeds', async () => {
    const app = await openApp();
    app.storage.failsWrites = true;
    await app.walk(PAD);
    const attempts = jest.spyOn(app.storage, 'setMany').mock.calls;
    await app.pass(1);
    expect([attempts.length, app.state.isUnsaved]).toEqual([7, true]);
    app.storage.failsWrites = false;
    await app.pass(10);
    expect([attempts.length, app.state.isUnsaved]).toEqual([8, false]);
    await app.restart();
    expect(app.xp).toBe(94);
  });

  test('is not tried again over a restore that is being written', async () => {
    const backup = await (await usedApp()).exportBackup();
    const app = await openApp();
    app.storage.failsWrites = true;
    await app.walk(PAD);
    app.storage.failsWrites = false;
    const { setMany } = app.storage;
    app.storage.setMany = entries => delay(5000).then(() => setMany(entries));
    await Promise.all([app.restore(backup), app.pass(1)]);
    await app.restart();
    expect(app.xp).toBe(136);
  });

  test('to a store that was erased is followed by one of all that is in memory', async () => {
    const app = await usedApp();
    await app.storage.removeMany(await app.storage.getAllKeys());
    app.storage.failsWrites = true;
    await app.do('countShare');
    app.storage.failsWrites = false;
    await app.pass(0, 1);
    await app.restart();
    expect([app.xp, app.data.profile.displayName]).toEqual([136, 'Pad Walker']);
  });

  test('of a reset changes nothing', async () => {
    const app = await usedApp();
    app.storage.failsWrites = true;
    await expect(app.actions.resetAllData()).rejects.toThrow('full');
    expect([app.state.phase, app.xp]).toEqual(['ready', 136]);
  });
});

describe('a failed read', () => {
  test('at launch is never taken for a new user', async () => {
    const app = await usedApp();
    app.storage.failsReads = true;
    await app.restart();
    expect(app.state.phase).toBe('unreadable');
    app.storage.failsReads = false;
    await app.do('open');
    expect([app.state.phase, app.xp]).toEqual(['ready', 136]);
  });

  test('of a month leaves that month alone', async () => {
    const app = await usedApp();
    const [session] = app.sessions('2026-12-30');
    await app.restart();
    const before = { ...app.storage.records };
    app.storage.failsReads = true;
    await app.do('deleteSession', session);
    expect([app.state.notice, app.storage.records]).toEqual([{ kind: 'readFailed' }, before]);
  });
});

describe('a kill before or after any write leaves the old state or the new', () => {
  const CHANGES = {
    finish: app => app.sleep(25),
    delete: app => app.do('deleteSession', app.sessions('2027-01-06')[0]),
    restore: (app, backup) => app.restore(backup),
    reset: app => app.do('resetAllData'),
  };

  test.each(Object.keys(CHANGES))('%s', async change => {
    const now = { at: timeIn('10:00'), zone: 'UTC' };
    const backup = await backupOf(demoData({ now, days: 3 }), now.at);
    const app = await usedApp();
    if (change === 'finish') await app.do('start', PAD);
    const snapshots = [{ ...app.storage.records }];
    app.storage.onChange = () => snapshots.push({ ...app.storage.records });
    await CHANGES[change](app, backup);

    const states = [];
    for (const records of snapshots) {
      const reopened = await openApp({ at: '10:05', records });
      const { phase, notice } = reopened.state;
      const held =
        phase === 'ready' && omit(JSON.parse(await reopened.exportBackup()), ['exportedAt']);
      states.push({ phase, notice, held, isRunning: reopened.data.timer.open !== null });
    }
    expect(states[0]).not.toEqual(states.at(-1));
    for (const state of states) expect([states[0], states.at(-1)]).toContainEqual(state);
  });
});

describe('a damaged record', () => {
  const KEYS = ['format', ...CORE_KEYS, 'year:2027', 'month:2027-01'];
  const cases = KEYS.flatMap(key => ['{"cut":', '{"wrong":"shape"}'].map(text => [key, text]));

  test.each(cases)('%s as %s is set aside, and the rest opens', async (key, text) => {
    const used = await usedApp();
    await used.sleepUntil('2027-01-08T08:00');
    const { records } = used.storage;
    const app = await openApp({ at: '2027-01-08T09:00', records: { ...records, [key]: text } });
    expect([app.state.phase, app.state.notice]).toEqual(['ready', { kind: 'damaged' }]);
    expect(setAside(app)).toEqual([[expect.stringContaining(key), text]]);
    expect(app.data.progress).toEqual(JSON.parse(records.progress));
    expect(app.data.years[2027]).toEqual(JSON.parse(records['year:2027']));
    expect(app.storage.records).toMatchObject(omit(records, [key]));

    await app.restart();
    expect([app.state.notice, app.xp]).toEqual([null, 136]);
  });

  test('of a month lowers no total, even once that month is written again', async () => {
    const app = await reopen({ ...(await usedApp()).storage.records, 'month:2027-01': '' });
    await app.walk(PAD, 10);
    expect(app.data.progress).toMatchObject({ totalXp: 136 + 29, streakDays: 2 });
    expect(setAside(app)).toHaveLength(1);
  });

  test('of the totals leaves those of a month that was set aside before', async () => {
    const { records } = (await usedApp()).storage;
    const app = await reopen({ ...records, 'month:2026-12': '', progress: '' });
    expect(app.xp).toBe(136);
  });

  test('of the settings loses only its bad field', async () => {
    const { records } = (await usedApp()).storage;
    const settings = records.settings.replace('"strideCm":70', '"strideCm":"long"');
    const app = await reopen({ ...records, settings });
    expect(app.data.settings).toMatchObject({ strideCm: 70, dailyStepGoal: 8000 });
    expect(app.storage.records.settings).toBe(records.settings);
  });

  test('of the awards wins its badges back without celebrating them again', async () => {
    const app = await reopen({ ...(await usedApp()).storage.records, awards: '[' });
    const { badges } = app.data.awards;
    expect(badges.filter(badge => badge.unlockedAt).map(badge => badge.badgeId)).toEqual([
      'firstTomato',
      'showOff',
    ]);
    expect(unannouncedRewards(app.data)).toEqual([]);
  });
});

test('data from a newer version is left untouched', async () => {
  const app = await reopen({ format: '{"version":99}', timer: '{"new":"shape"}' });
  await app.walk();
  await app.do('resetAllData');
  expect([app.state.phase, app.state.notice, app.storage.writes]).toEqual(['newer', null, []]);
});

describe('handing over to another tab', () => {
  async function unsavedApp() {
    const app = await openApp();
    app.storage.failsWrites = true;
    await app.walk(PAD);
    return app;
  }

  test('saves first', async () => {
    const app = await unsavedApp();
    app.storage.failsWrites = false;
    expect([await app.actions.handOver(), app.state.phase]).toEqual([true, 'closed']);
    expect((await reopen(app.storage.records)).xp).toBe(94);
  });

  test('with changes that cannot be saved stops the retries, and can still export them', async () => {
    const app = await unsavedApp();
    expect(await app.actions.handOver()).toBe(false);
    app.storage.failsWrites = false;
    const before = { ...app.storage.records };
    await app.pass(5);
    expect(JSON.parse(await app.exportBackup()).records.progress.totalXp).toBe(94);
    expect([app.state.isUnsaved, app.storage.records]).toEqual([true, before]);
  });
});

test('a closed store writes nothing more', async () => {
  const app = await openApp();
  await app.do('start', PAD);
  const before = app.storage.writes.length;
  await app.do('close');
  await app.pass(30);
  await app.do('countShare');
  expect([app.storage.writes.length, app.reminders.scheduled]).toEqual([before, []]);
});

test('after ten years, launch and finish touch the same records as after one, and write as little', async () => {
  async function footprint(days) {
    jest.useRealTimers();
    const now = { at: timeIn('10:00'), zone: 'UTC' };
    const data = demoData({ now, days, sessionsPerDay: 1, restsOn: daysAgo => daysAgo % 7 === 4 });
    const { format, records } = JSON.parse(await backupOf(data, now.at));
    const texts = Object.entries({ format, ...records }).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const app = await reopen(Object.fromEntries(texts));
    await app.walk(PAD);
    const written = app.storage.writes.at(-1);
    return {
      reads: app.storage.reads,
      keys: Object.keys(written),
      bytes: sumBy(Object.values(written), text => text.length),
    };
  }
  const [year, decade] = [await footprint(365), await footprint(3652)];
  expect(omit(decade, ['bytes'])).toEqual({ reads: year.reads, keys: year.keys });
  expect(decade.keys).toEqual(['timer', 'progress', 'awards', 'month:2027-01', 'year:2027']);
  expect(decade.bytes / year.bytes).toBeLessThan(1.2);
});
