import { readFileSync } from 'node:fs';
import { openApp, PAD, walkOf } from '../../test/standIns/testApp';
import { readBackup } from '../storage/backup';

const PHOTO = Buffer.from('a photo').toString('base64');

async function usedApp() {
  const health = {
    access: 'ready',
    walks: [walkOf('2026-12-31T20:00', '2027-01-01T02:00', 20_000)],
  };
  const app = await openApp({ at: '2026-12-31T23:50', health, settings: { daysOff: true } });
  await app.walk(PAD);
  await app.do('saveProfile', { displayName: '"Ünï" 🍅 <b>', photo: PHOTO });
  await app.do('countShare');
  await app.sleepUntil('2027-02-10T10:00');
  await app.restart();
  return app;
}

/** The photo's file gets a new name on each restore. */
const comparable = text => JSON.parse(text.replace(/photo-\d+/, 'photo'));

test.each([
  ['as it was exported', text => text],
  [
    'with the name spaced and accented another way',
    text => text.replace(' <b>', '\u00a0<b>\\n').normalize('NFD'),
  ],
  ['with a byte-order mark', text => `\ufeff${text}`],
  [
    'indented, with Windows line ends',
    text => JSON.stringify(JSON.parse(text), null, '\t').replace(/\n/g, '\r\n'),
  ],
])('export, reset and restore gives the same data, from a file %s', async (_, resave) => {
  const app = await usedApp();
  const exported = await app.exportBackup();
  expect(Object.keys(JSON.parse(exported).records)).toEqual(
    expect.arrayContaining(['month:2026-12', 'month:2027-01']),
  );

  await app.do('resetAllData');
  expect([
    app.state.phase,
    app.storage.records,
    app.photoFiles.files.size,
    app.reminders.scheduled,
  ]).toEqual(['onboarding', {}, 0, []]);

  await app.do('finishOnboarding');
  await app.restore(resave(exported));
  await app.restart();
  expect(comparable(await app.exportBackup())).toEqual(comparable(exported));
  expect([...app.photoFiles.files]).toEqual([[app.data.profile.avatarUri, PHOTO]]);
  expect(app.data.progress.shareCount).toBe(1);
});

test('a restore drops what the backup does not hold, and a backup holds no open session', async () => {
  const app = await openApp();
  await app.do('start', PAD);
  const exported = await app.exportBackup();
  await app.walkOn('2027-03-01');
  await app.restore(exported);
  expect([app.xp, app.sessions(), app.data.timer.open]).toEqual([0, [], null]);
});

test('an export holds what could not be saved', async () => {
  const app = await openApp();
  app.storage.failsWrites = true;
  await app.walk(PAD);
  expect(JSON.parse(await app.exportBackup()).records.progress.totalXp).toBe(94);
});

test.each([
  ['an empty file', () => ' \n', 'empty', []],
  ['a spreadsheet', () => 'date,steps\n2027-01-07,4000', 'notBackup', []],
  ['other JSON', () => '{"app":"other"}', 'notBackup', []],
  ['a bare null', () => 'null', 'notBackup', []],
  ['half a file', text => text.slice(0, text.length / 2), 'cutOff', []],
  ['UTF-16', text => Buffer.from(text, 'utf16le').toString(), 'notUtf8', []],
  [
    'a newer format',
    text => text.replace(/"version":\d+/, '"version":99').replace('"records"', '"other"'),
    'newer',
    [],
  ],
  [
    'a name too long',
    text => text.replace('<b>', 'W'.repeat(30)),
    'damaged',
    ['profile', 'displayName'],
  ],
  ['a missing record', text => text.replace(/"settings":.*\n/, ''), 'damaged', ['settings']],
  [
    'a misnamed month',
    text => text.replace('month:2026-12', 'month:2026-13'),
    'damaged',
    ['month:2026-13'],
  ],
  [
    'a wrong figure',
    text => text.replace('"activeSec":1500', '"activeSec":-1'),
    'damaged',
    ['month:2026-12', 'sessions', 0, 'activeSec'],
  ],
])('%s is refused with its cause, and changes nothing', async (_, spoil, reason, place) => {
  const app = await usedApp();
  const text = spoil(await app.exportBackup());
  const before = { ...app.storage.records };
  await expect(app.restore(text)).rejects.toMatchObject({ reason, place });
  expect(app.storage.records).toEqual(before);
});

test('a file over 100 MB is refused unread', async () => {
  const file = { bytes: 100_000_001, readText: jest.fn() };
  await expect(readBackup(file, jest.fn())).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('a replaced photo is deleted, but not before the new one is stored', async () => {
  const app = await usedApp();
  app.storage.failsWrites = true;
  await app.do('saveProfile', { displayName: 'A', photo: 'c2Vjb25k' });
  expect([...app.photoFiles.files.values()]).toEqual([PHOTO, 'c2Vjb25k']);
  app.storage.failsWrites = false;
  await app.do('retrySave');
  expect([...app.photoFiles.files.values()]).toEqual(['c2Vjb25k']);
});

const FORMAT_1 = readFileSync('test/fixtures/format-1/backup.json', 'utf8');

const read = text => readBackup({ bytes: text.length, readText: async () => text }, jest.fn());

function withRecords(text, change) {
  const file = JSON.parse(text);
  change(file.records, file.records['month:2027-01']);
  return JSON.stringify(file);
}

/** 1,133 XP and 15 counted days, of which December holds 434 and 11. */
async function restoredApp() {
  const app = await openApp({ health: { access: 'failed' } });
  await app.restore(FORMAT_1);
  return app;
}

describe.each([
  ['format 1', async () => FORMAT_1],
  ['today’s format', app => app.exportBackup()],
])('a backup in %s', (_, fileOf) => {
  const typedIn = ({ sessions }) => sessions.find(session => session.stepsOrigin === 'edited');

  test.each([
    ['as exported', () => {}, [1133, 15, false]],
    [
      'whose last run never ends',
      ({ progress }) => (progress.recentRuns.at(-1)[1] = 208_240_000),
      [1133, 15, true],
    ],
    [
      'that claims 9,000 XP',
      ({ progress }) => (progress.totalXp = progress.totals.xp = 9000),
      [1133, 15, true],
    ],
    ['with a day that claims 9,000 XP', (_, { days }) => (days[0].xp = 9000), [1133, 15, false]],
    ['with a year cut out', records => delete records['year:2026'], [1133, 15, false]],
    ['with a month cut out', records => delete records['month:2026-12'], [699, 4, true]],
  ])('%s is rebuilt from its months', async (_, change, [xp, daysCounted, differs]) => {
    const app = await restoredApp();
    const text = withRecords(await fileOf(app), change);
    const { core, differsFromFile } = await read(text);
    expect([core.progress.totalXp, differsFromFile]).toEqual([xp, differs]);
    await app.restore(text);
    await app.do('loadHistory', { months: [], years: ['2026'] });
    expect([app.xp, app.streak.daysCounted]).toEqual([xp, daysCounted]);
    expect(app.data.years[2026]['2026-12']?.totals.xp ?? 0).toBe(xp - 699);
  });

  test.each([
    ['30 active hours', { activeSec: 108_000 }, 'activeSec'],
    ['an end 30 hours after its start', { endedAt: '2027-01-07T16:00:00.000Z' }, 'endedAt'],
    ['a billion typed steps', { steps: 1e9, typed: { steps: 1e9 } }, 'steps'],
    ['a stride of 10 metres', { distanceM: 30_000 }, 'distanceM'],
    ['XP that it did not earn', { xpAwarded: 9000 }, 'xpAwarded'],
    ['no plan for its countdown', { plannedMin: null }, 'plannedMin'],
    ['the id of another', { id: 'M8KwHoUxco' }, 'id'],
  ])('is refused for a session with %s', async (_, values, field) => {
    const app = await restoredApp();
    const text = withRecords(await fileOf(app), (_, month) =>
      Object.assign(typedIn(month), values),
    );
    const before = { ...app.storage.records };
    await expect(app.restore(text)).rejects.toMatchObject({
      reason: 'impossible',
      place: ['month:2027-01', 'sessions', 6, field],
    });
    expect(app.storage.records).toEqual(before);
  });

  test('is refused for a day in the wrong month', async () => {
    const file = await fileOf(await restoredApp());
    const text = withRecords(file, (_, { days }) => (days[1].date = '2027-02-02'));
    await expect(read(text)).rejects.toMatchObject({ place: ['month:2027-01', 'days', 1, 'date'] });
  });
});

test('a wild sensor count, which 1.0.0 believed, still restores', async () => {
  const text = withRecords(FORMAT_1, (_, { sessions: [, session] }) => {
    Object.assign(session, { steps: 2e9, distanceM: 1.4e9, xpAwarded: 110 + 2e7 });
    session.slices[0].sensor = 2e9;
  });
  const app = await restoredApp();
  await app.restore(text);
  await app.restore(await app.exportBackup());
  expect(app.day('2027-01-02').steps).toBe(2_000_000_500);
});

describe('with a damaged month', () => {
  const TEXT = '{"sessions":[{"id":"p3jj';
  const setAside = app =>
    Object.entries(app.storage.records).flatMap(([key, text]) =>
      /^damaged/.test(key) ? text : [],
    );

  async function damagedApp() {
    const app = await restoredApp();
    app.storage.records['month:2026-12'] = TEXT;
    await app.restart();
    return app;
  }

  test('an export names it each time, and restores with its text, totals and days', async () => {
    const app = await damagedApp();
    const exported = await app.exportBackup();
    await app.restart();
    expect(await app.actions.exportBackup(jest.fn())).toEqual({ damagedMonths: ['2026-12'] });
    expect((await read(exported)).differsFromFile).toBe(false);

    const other = await openApp({ health: { access: 'failed' } });
    await other.restore(exported);
    expect([other.data.progress, setAside(other)]).toEqual([app.data.progress, [TEXT]]);
    expect([other.xp, other.streak.daysCounted]).toEqual([1133, 15]);
  });

  test.each([
    ['was set aside', false],
    ['could not yet be set aside', true],
  ])('its text survives a restore that mends it, if it %s', async (_, failsWrites) => {
    const app = await damagedApp();
    app.storage.failsWrites = failsWrites;
    await app.do('loadHistory', { months: ['2026-12'] });
    app.storage.failsWrites = false;
    await app.restore(FORMAT_1);
    expect(setAside(app)).toEqual([TEXT]);
    expect(await app.actions.exportBackup(jest.fn())).toEqual({ damagedMonths: [] });
    await app.do('resetAllData');
    expect(setAside(app)).toEqual([]);
  });
});

test('only an export that was saved counts as the last backup', async () => {
  const app = await openApp();
  app.backupFiles.save.mockResolvedValueOnce('cancelled');
  await app.exportBackup();
  expect(app.data.settings.lastBackupOn).toBeNull();
  await app.exportBackup();
  await app.restart();
  expect(app.data.settings.lastBackupOn).toBe('2027-01-07');
});

test('a pad stays with its device', async () => {
  const pad = { id: 'C4:2B:19', name: 'Walkway' };
  const app = await openApp({ settings: { pad } });
  const exported = await app.exportBackup();
  await app.restore(exported);
  expect([exported.includes(pad.id), app.data.settings.pad]).toEqual([false, pad]);
});

test('a restore can take the place of onboarding', async () => {
  const app = await openApp({ records: {}, health: { access: 'failed' } });
  await app.restore(FORMAT_1);
  expect([app.state.phase, app.xp]).toEqual(['ready', 1133]);
});
