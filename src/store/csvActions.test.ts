import { backupOf, demoData } from '../../dev/demoHistory';
import { exportedCsv } from '../../test/standIns/exportedCsv';
import { openApp, PAD } from '../../test/standIns/testApp';

const HEADER =
  '\ufeffDate,Start,End,Type,Label,Active minutes,Completed,Steps,Step source,Metres,XP,Focus minutes,Time zone';

test('each kept session is one row, on the clock of the place where it was walked', async () => {
  const app = await openApp({
    at: '2026-12-31T23:50',
    zone: 'Europe/Paris',
    settings: { dailyStepGoal: 3000, units: 'mi' },
  });
  app.region.locale = 'de-DE';
  await app.do('chooseLabel', 'Résumé, "v2"');
  await app.walk(PAD);
  await app.do('startBreak');
  await app.sleep(5);
  await app.do('chooseLabel', null);
  await app.walk(PAD, 19, 59);
  await app.do('start', PAD);
  await app.sleep(10);
  await app.do('discard');
  app.region.zone = 'Asia/Tokyo';
  await app.sleep(600);
  await app.do('addWalk', { date: '2027-01-01', startTime: '12:00', minutes: 30, steps: 3000 });

  const { name, type, text, report } = await exportedCsv(app);
  expect([name, type]).toEqual(['ambledoro-sessions-2027-01-01.csv', 'text/csv']);
  expect(report).toEqual({ sessionCount: 4, damagedMonths: [] });
  expect(text.split('\r\n')).toEqual([
    HEADER,
    '2026-12-31,2026-12-31 23:50:00,2027-01-01 00:15:00,Pad,"Résumé, ""v2""",25,yes,2400,estimated,1680,94,25,Europe/Paris',
    '2027-01-01,2027-01-01 00:15:00,2027-01-01 00:20:00,Walking break,,5,yes,480,estimated,336,34,0,Europe/Paris',
    '2027-01-01,2027-01-01 00:20:00,2027-01-01 00:39:59,Pad,,19.983334,no,1918,estimated,1343,107,19.983334,Europe/Paris',
    '2027-01-01,2027-01-01 12:00:00,2027-01-01 12:30:00,Walk,,30,yes,3000,edited,2100,110,30,Asia/Tokyo',
  ]);
});

test('a label stays text', async () => {
  const marked = [
    '=1+2',
    '@home',
    '+44 call',
    '-x',
    '＝1+2',
    '=1\u2028+2',
    '007',
    '3/4',
    '1e5',
    'True',
  ];
  const plain = ['Q3 plan', '1:1 with Sam', 'a=b', '日本語 🍅'];
  const app = await openApp();
  for (const label of [...marked, ...plain]) {
    await app.do('chooseLabel', label);
    await app.walk();
  }
  const { rows } = await exportedCsv(app);
  expect(rows.map(row => row.Label)).toEqual([...marked.map(label => `'${label}`), ...plain]);
});

test('a long history reports its progress, and is not kept in memory', async () => {
  const app = await openApp();
  const now = { at: Date.now(), zone: 'UTC' };
  const data = demoData({ now, days: 1200, sessionsPerDay: 1, restsOn: ago => ago % 20 > 0 });
  const restoring = backupOf(data, now.at).then(app.restore);
  await app.pass(0, 1);
  await restoring;
  const [{ months }, onProgress] = [app.data, jest.fn()];

  const { rows } = await exportedCsv(app, onProgress);
  const dates = rows.map(row => row.Date);
  expect(dates).toHaveLength(60);
  expect(dates).toEqual([...dates].sort());
  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(app.data.months).toBe(months);
});

test('a session that could not be saved is in the file, and a damaged month is named', async () => {
  const app = await openApp({ at: '2026-10-05T10:00' });
  await app.walkOn('2026-10-06', '2027-01-07');
  app.storage.records['month:2026-10'] = '{"sessions":[';
  await app.restart();
  app.storage.failsWrites = true;
  await app.walk();
  const { report } = await exportedCsv(app);
  expect(report).toEqual({ sessionCount: 2, damagedMonths: ['2026-10'] });
});

test('with no session there is only the header, and a cancelled save reports nothing', async () => {
  const app = await openApp();
  app.backupFiles.save.mockResolvedValue('cancelled');
  expect(await exportedCsv(app)).toMatchObject({ text: HEADER, report: null });
});
