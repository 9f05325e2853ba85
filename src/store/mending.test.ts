import { END_OF_DAY, openApp, PAD, timeIn, TODAY, walkOf } from '../../test/standIns/testApp';
import { bannerRewards } from '../rules/awards/rewards';
import { addedWalk } from '../rules/mending/addedWalk';
import { edited } from '../rules/mending/edit';
import { foresee } from '../rules/mending/foresee';
import { likelyStart } from '../rules/mending/likelyStart';
import { problemWith } from '../rules/mending/problems';

const WALK = { date: TODAY, startTime: '08:00', minutes: 30 };

const nowIn = app => ({ at: Date.now(), zone: app.region.zone });
const problemIn = (app, draft) =>
  problemWith(draft, { months: app.data.months, open: app.data.timer.open, now: nowIn(app) });
const draftOf = (app, entry) => addedWalk('draft', { ...WALK, ...entry }, app.data.settings, 'UTC');

async function walked(plan, minutes, options = {}) {
  const app = await openApp(options);
  await app.walk(plan, minutes);
  const [measured] = app.sessions();
  const edit = async change => (await app.do('editSession', measured, change), app.sessions()[0]);
  return { app, measured, edit };
}

describe('Edit', () => {
  test.each([
    [{ steps: 3000 }, { steps: 3000, distanceM: 2100, xpAwarded: 100 }],
    [{ distanceM: 2000 }, { steps: 2857, distanceM: 2000, xpAwarded: 98 }],
    [
      { steps: 3000, distanceM: 1500 },
      { steps: 3000, distanceM: 1500, xpAwarded: 100 },
    ],
    [{ minutes: 20 }, { steps: 1920, xpAwarded: 79, endedAt: timeIn('10:20') }],
    [{ minutes: 10 }, { steps: 960, xpAwarded: 29, stepsOrigin: 'estimate' }],
    [{ label: ' Invoices ' }, { label: 'Invoices', xpAwarded: 94, stepsOrigin: 'estimate' }],
  ])('%j on 25 minutes gives %j', async (change, expected) => {
    const { app, edit } = await walked(PAD, 25);
    expect(await edit(change)).toMatchObject(expected);
    await app.restart();
    expect(app.sessions()[0]).toMatchObject(expected);
    expect(app.xp).toBe(expected.xpAwarded);
  });

  test.each([{}, { minutes: 25, label: null }, { minutes: 30 }, { putsBack: true }])(
    '%j changes nothing',
    async change => {
      const { app, edit } = await walked(PAD, 25);
      const before = app.data;
      await edit(change);
      expect(app.data).toBe(before);
    },
  );

  test.each([
    [{ steps: 6250 }, null],
    [{ steps: 6251 }, { kind: 'tooManySteps', most: 6250 }],
    [{ distanceM: 5000 }, { kind: 'tooManySteps', most: 6250 }],
    [
      { steps: 3000, minutes: 10 },
      { kind: 'tooManySteps', most: 2500 },
    ],
    [{ steps: 1000, distanceM: 299 }, { kind: 'stride' }],
    [{ steps: 1000, distanceM: 300 }, null],
    [{ steps: 1000, distanceM: 1500 }, null],
    [{ steps: 1000, distanceM: 1501 }, { kind: 'stride' }],
    [{ steps: 0, distanceM: 1000 }, { kind: 'stride' }],
    [{ steps: 0, distanceM: 0 }, null],
  ])('%j has the problem %j, and is saved only with none', async (change, problem) => {
    const { app, measured, edit } = await walked(PAD, 25);
    expect(problemIn(app, edited(measured, change))).toEqual(problem);
    expect((await edit(change)).stepsOrigin).toBe(problem ? 'estimate' : 'edited');
  });

  test.each([{ steps: 1 }, { distanceM: 416 }])(
    'no time at all has no room for %j',
    async change => {
      const { measured, edit } = await walked(PAD, 0);
      expect(await edit(change)).toEqual(measured);
    },
  );

  test('completion and the streak follow the minutes', async () => {
    const { app, edit } = await walked(PAD, 25);
    await edit({ minutes: 19 });
    expect([app.day().sessionsCompleted, app.streak.days]).toEqual([0, 0]);
  });

  test('four hours cut to 40 minutes are 3,840 steps and 138 XP, and can be put back', async () => {
    const { app, measured, edit } = await walked(END_OF_DAY, 540);
    await edit({ minutes: 90 });
    expect(await edit({ minutes: 40 })).toMatchObject({ steps: 3840, endedAt: timeIn('10:40') });
    expect([app.xp, app.day().steps]).toEqual([138, 3840]);
    await edit({ steps: 3000, distanceM: 2000 });
    expect(await edit({ putsBack: true })).toEqual(measured);
    expect(app.xp).toBe(780);
  });

  test.each(['pass', 'sleep'])('4,000 steps measured in those 40 minutes stay (%s)', async wait => {
    const sensor = { access: 'ready', walks: [walkOf('10:00', '10:40', 4000)] };
    const app = await openApp({ sensor });
    await app.do('start', END_OF_DAY);
    await app[wait](41);
    await app.sleep(300);
    await app.do('editSession', app.sessions()[0], { minutes: 40 });
    expect(app.sessions()[0]).toMatchObject({ steps: 4000, stepsOrigin: 'sensor' });
  });

  test('typed steps stay through a cut, until they are taken back', async () => {
    const { edit } = await walked(PAD, 25);
    await edit({ steps: 3000 });
    expect((await edit({ minutes: 20 })).steps).toBe(3000);
    expect((await edit({ steps: null })).steps).toBe(1920);
  });

  test('a cut counts active minutes, so a pause before the new end stays', async () => {
    const app = await openApp();
    await app.do('start', PAD);
    await app.sleep(10);
    await app.do('pause');
    await app.sleep(7);
    await app.do('resume');
    await app.sleep(15);
    const cutTo = minutes => edited(app.sessions()[0], { minutes });
    expect(cutTo(12)).toMatchObject({ endedAt: timeIn('10:19'), pausedSec: 420 });
    expect(cutTo(10)).toMatchObject({ endedAt: timeIn('10:10'), pausedSec: 0 });
  });

  test('minutes cannot be put back over a walk that was added in their place', async () => {
    const { app, measured, edit } = await walked(END_OF_DAY, 540);
    const cut = await edit({ minutes: 40 });
    await app.do('addWalk', { ...WALK, startTime: '12:00' });
    const problem = problemIn(app, edited(cut, { putsBack: true }));
    expect(problem).toMatchObject({ kind: 'overlap', other: { isAdded: true } });
    await app.do('editSession', measured, { putsBack: true });
    expect(app.sessions()[1]).toEqual(cut);
  });

  test.each([{ distanceM: 1609.34 }, { steps: NaN }, { steps: -4 }, { minutes: -1 }])(
    '%p could not be stored, and changes nothing',
    async change => {
      const { app, measured, edit } = await walked(PAD, 25);
      expect([await edit(change), app.state.isUnsaved]).toEqual([measured, false]);
    },
  );

  test('a break takes no label', async () => {
    const app = await openApp();
    await app.do('startBreak');
    await app.sleep(5);
    await app.do('editSession', app.sessions()[0], { label: 'Invoices' });
    expect(app.sessions()[0].label).toBeNull();
  });
});

describe('Add a walk', () => {
  test.each([
    [{ steps: 3000 }, { steps: 3000, distanceM: 2100, xpAwarded: 110 }],
    [{ distanceM: 2000 }, { steps: 2857, distanceM: 2000, xpAwarded: 108 }],
    [{}, { steps: 2880, xpAwarded: 108, stepsOrigin: 'estimate' }],
  ])('30 minutes with %j are %j', async (figures, expected) => {
    const app = await openApp();
    await app.do('addWalk', { ...WALK, ...figures, label: 'Calls' });
    await app.restart();
    expect(app.sessions()).toMatchObject([{ ...expected, isAdded: true, label: 'Calls' }]);
    expect([app.xp, app.streak.days]).toEqual([expected.xpAwarded, 1]);
  });

  test('it moves no badge for a type or a time of day, and its rewards go to the banner', async () => {
    const app = await openApp();
    await app.do('addWalk', WALK);
    expect(app.data.progress.totals).toMatchObject({ endOfDay: 0, early: 0, sessionsCompleted: 1 });
    expect(bannerRewards(app.data).map(reward => reward.key)).toEqual(['badge:firstTomato']);
  });

  test.each([
    [{ date: '2026-12-24' }, undefined],
    [{ date: '2026-12-23' }, 'tooOld'],
    [{ startTime: '11:30' }, undefined],
    [{ startTime: '11:31' }, 'endsInFuture'],
    [{ date: '2027-01-08' }, 'endsInFuture'],
    [{ startTime: '09:30' }, undefined],
    [{ startTime: '09:31' }, 'overlap'],
    [{ startTime: '10:24' }, 'overlap'],
    [{ startTime: '10:25' }, undefined],
    [{ startTime: '09:00', minutes: 120 }, 'overlap'],
  ])('at noon, after a session from 10:00 to 10:25, %j has the problem %s', async (entry, kind) => {
    const { app } = await walked(PAD, 25);
    await app.sleepUntil('12:00');
    expect(problemIn(app, draftOf(app, entry))?.kind).toBe(kind);
    await app.do('addWalk', { ...WALK, ...entry });
    expect(app.data.progress.totals.sessionsKept).toBe(kind ? 1 : 2);
  });

  test.each([
    [4, 0],
    [5, 34],
    [240, 780],
    [241, 0],
  ])('%i minutes earn %i XP', async (minutes, xp) => {
    const app = await openApp({ at: '18:00' });
    await app.do('addWalk', { ...WALK, minutes });
    expect(app.xp).toBe(xp);
  });

  test('an open session is in the way, and so is one from the year before', async () => {
    const app = await openApp({ at: '2026-12-31T23:50' });
    await app.walk(PAD);
    await app.sleepUntil('2027-01-01T09:00');
    await app.do('start', END_OF_DAY);
    await app.sleep(60);
    const inTheWay = startTime =>
      problemIn(app, draftOf(app, { date: '2027-01-01', startTime })).other;
    expect(inTheWay('00:10').date).toBe('2026-12-31');
    expect(inTheWay('08:45')).toBe(app.data.timer.open);
  });

  test('the XP that is foreseen has the goal in it only for the session that crosses it', async () => {
    const { app } = await walked(PAD, 25, { settings: { dailyStepGoal: 2000 } });
    await app.sleepUntil('12:00');
    const xpFrom = startTime => foresee(app.data, draftOf(app, { startTime }), null, nowIn(app)).xp;
    expect([xpFrom('08:00'), xpFrom('11:00')]).toEqual([158, 108]);
  });

  test('the start on offer is free, and over by now or by the end of work', async () => {
    const { app } = await walked(PAD, 25);
    const offered = date => likelyStart(app.data, date, 30, nowIn(app));
    expect([offered(TODAY), offered('2027-01-06')]).toEqual(['09:30', '16:30']);
    await app.sleepUntil('12:03');
    expect(offered(TODAY)).toBe('11:30');
  });
});
