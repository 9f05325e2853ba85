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
    text => text.replace('"version":1', '"version":2').replace('"records"', '"other"'),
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
