import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { END_OF_DAY, openApp, PAD, TODAY, walkOf } from '../../test/standIns/testApp';
import { allRewards, unannouncedRewards } from '../rules/awards/rewards';
import { xpGainedBy } from '../rules/experience/sessionXp';
import { findSession } from '../rules/history/lookup';
import { dayPeriod, stepBars } from '../rules/history/periods';
import { addedWalk } from '../rules/mending/addedWalk';
import { edited } from '../rules/mending/edit';
import { foresee } from '../rules/mending/foresee';

const YESTERDAY = '2027-01-06';
const WALK = { date: TODAY, startTime: '10:15', minutes: 30 };

/** The app from `since`, with a store that holds these walks. */
async function withStore(walks, since = '08:00') {
  const health = { access: 'ready', walks };
  return { health, app: await openApp({ at: since, health }) };
}

describe.each(['ready', 'failed'])('while the store is %s, no step counts twice', access => {
  test.each([
    ['today', TODAY, '10:15', `${TODAY}T10:45`, [TODAY]],
    ['across midnight', YESTERDAY, '23:45', `${TODAY}T00:15`, [YESTERDAY, TODAY]],
    ['10 days back', '2026-12-28', '10:15', '2026-12-28T10:45', ['2026-12-28']],
  ])('in a walk added over synced hours %s', async (_, date, startTime, end, dates) => {
    const walks = [walkOf(`${date}T${startTime}`, end, 2600)];
    const { app, health } = await withStore(walks, '2026-12-27T08:00');
    await app.sleepUntil('18:00');
    await app.restart();
    health.access = access;
    await app.do('addWalk', { date, startTime, minutes: 30 });
    expect(app.sessions(date)).toMatchObject([{ steps: 2600, stepsOrigin: 'health' }]);
    expect(sumBy(dates, each => app.day(each).steps)).toBe(2600);
    expect(app.xp).toBe(106);
  });

  test('in a walk with typed steps', async () => {
    const { app, health } = await withStore([
      walkOf('10:15', '10:45', 2400),
      walkOf('12:00', '13:00', 3600),
    ]);
    await app.sleepUntil('18:00');
    health.access = access;
    await app.do('addWalk', { ...WALK, steps: 3000 });
    expect(app.day()).toMatchObject({ steps: 6600, xp: 110 + 18 });
  });

  test('in a session that is cut short, and put back', async () => {
    const walks = [walkOf('10:00', '10:40', 4000), walkOf('12:00', '12:20', 2000)];
    const { app, health } = await withStore(walks, '10:00');
    await app.walk(END_OF_DAY, 300);
    const [measured] = app.sessions();
    health.access = access;
    await app.do('editSession', measured, { minutes: 40 });
    expect(app.day().steps).toBe(6000);

    health.access = 'ready';
    await app.sleep(1);
    expect(app.sessions()[0].steps).toBe(4000);
    expect(app.day()).toMatchObject({ steps: 6000, xp: 140 + 10 });

    health.access = access;
    await app.do('editSession', measured, { putsBack: true });
    expect(app.sessions()).toEqual([measured]);
    expect(app.day()).toMatchObject({ steps: 6000, outside: [] });
  });

  test('in a session that is put back and cut to the same length in one edit', async () => {
    const { app, health } = await withStore([walkOf('10:15', '10:25', 1000)], '10:00');
    await app.walk(PAD, 3 * 24 * 60);
    await app.do('editSession', app.sessions(TODAY)[0], { minutes: 10 });
    health.access = access;
    await app.do('editSession', app.sessions(TODAY)[0], { putsBack: true, minutes: 10 });
    expect(app.day(TODAY).steps).toBe(1000);
  });

  test.each(['Europe/Paris', 'Pacific/Kiritimati'])(
    'in a session that is cut short after the zone changed to %s while it ran',
    async zone => {
      const { app, health } = await withStore([walkOf('10:00', '10:45', 4500)], '10:20');
      await app.do('start', PAD);
      app.region.zone = zone;
      await app.sleep(25);
      health.access = access;
      await app.do('editSession', app.sessions(TODAY)[0], { minutes: 10 });
      expect(app.data.progress.totals).toMatchObject({ steps: 4500, outsideSteps: 3500 });
    },
  );

  test.each(['05:00', '05:45'])(
    'in a walk from %s added after a flight, over hours that were synced before it',
    async startTime => {
      const { app, health } = await withStore([walkOf('20:00', '22:00', 11_520)], '20:55');
      app.region.zone = 'Asia/Tokyo';
      await app.sleep(600);
      health.access = access;
      await app.do('addWalk', { date: '2027-01-08', startTime, minutes: 30 });
      expect(app.data.progress.totals).toMatchObject({ steps: 11_520, outsideSteps: 8640 });
    },
  );

  test('in a walk added over part of a deleted session', async () => {
    const { app, health } = await withStore([walkOf('10:00', '10:45', 4500)], '10:00');
    await app.walk(PAD);
    await app.sleepUntil('18:00');
    await app.do('deleteSession', app.sessions()[0]);
    health.access = access;
    await app.do('addWalk', WALK);
    expect(app.day().steps).toBe(4500);

    health.access = 'ready';
    await app.sleep(1);
    expect(app.sessions()[0].steps).toBe(3000);
    expect(app.day()).toMatchObject({ steps: 4500, xp: 110 });
  });
});

test('a walk finds the steps that an earlier one in its hour was wrongly guessed to hold', async () => {
  const { app } = await withStore([walkOf('10:30', '11:00', 2400)]);
  await app.sleepUntil('2027-01-12T09:00');
  await app.do('addWalk', { ...WALK, startTime: '10:00', minutes: 5 });
  await app.do('addWalk', { ...WALK, startTime: '10:30' });
  expect(app.day(TODAY).steps).toBe(480 + 2400);
});

test('a walk finds the steps that a deleted session around it was guessed to hold', async () => {
  const { app } = await withStore([walkOf('10:10', '10:15', 600)], '10:00');
  await app.walk(PAD, 5 * 24 * 60);
  await app.do('deleteSession', app.sessions(TODAY)[0]);
  await app.do('addWalk', { ...WALK, startTime: '10:10', minutes: 5 });
  expect(app.day(TODAY).steps).toBe(600);
});

test('the steps that a cut gives back stay in the hours in which they were walked', async () => {
  const { app } = await withStore([walkOf('10:30', '12:00', 9000)], '10:30');
  await app.walk(END_OF_DAY, 90);
  await app.do('editSession', app.sessions()[0], { minutes: 10 });
  expect(stepBars(app.data, dayPeriod(TODAY)).slice(10, 12)).toEqual([3000, 6000]);
});

test.each([
  [599, { steps: 2880, stepsOrigin: 'estimate' }],
  [600, { steps: 600, stepsOrigin: 'health' }],
])('30 added minutes in which the store holds %i steps are %j', async (held, expected) => {
  const { app } = await withStore([walkOf('10:15', '10:45', held)]);
  await app.sleepUntil('18:00');
  await app.do('addWalk', WALK);
  expect(app.sessions()).toMatchObject([expected]);
  expect(app.day().steps).toBe(expected.steps);
});

describe('after a switch to the built-in tracker', () => {
  test('a walk added over synced hours takes their steps’ place', async () => {
    const { app } = await withStore([walkOf('10:15', '10:45', 2600)]);
    await app.sleepUntil('18:00');
    await app.do('chooseStepSource', 'builtin');
    await app.do('addWalk', WALK);
    expect(app.day().steps).toBe(2880);
  });

  test('a cut leaves alone the steps that were synced earlier in that hour', async () => {
    const { app } = await withStore([walkOf('10:00', '10:10', 1000)]);
    await app.sleepUntil('10:15');
    await app.do('chooseStepSource', 'builtin');
    await app.walk(PAD);
    await app.do('editSession', app.sessions()[0], { minutes: 10 });
    expect(app.day().steps).toBe(1000 + 960);
  });
});

test('a mended day and the one before are read again whole, so that no guess outlives a sync', async () => {
  const { app, health } = await withStore([walkOf('10:15', '10:45', 2400)], `${YESTERDAY}T08:00`);
  await app.sleepUntil('2027-01-12T09:00');
  health.walks.push(walkOf(`${YESTERDAY}T23:30`, '00:30', 1000));
  await app.do('addWalk', WALK);
  expect([app.day(YESTERDAY).steps, app.day(TODAY).steps]).toEqual([500, 2900]);
  expect(app.data.healthSync.rereads).toEqual([]);
});

test.each([
  ['before', walkOf('10:00', '10:10', 2000), 108 + 50],
  ['after', walkOf('10:50', '11:00', 2000), 108],
])('with the hour’s other steps %s a walk, its goal XP is foreseen', async (_, other, xp) => {
  const { app } = await withStore([walkOf('08:00', '09:00', 6000), other]);
  await app.sleepUntil('18:00');
  const draft = addedWalk('draft', WALK, app.data.settings, 'UTC');
  const read = await app.actions.previewWithHealth(draft);
  const foreseen = foresee(app.data, draft, read, { at: Date.now(), zone: 'UTC' });
  await app.do('addWalk', WALK);
  expect(app.day()).toMatchObject({ steps: 10_880, goalMet: true });
  expect([foreseen.xp, xpGainedBy(app.data, app.sessions()[0])]).toEqual([xp, xp]);
});

test.each([
  [4000, [2]],
  [2000, []],
])('a cut that holds %i steps keeps the levels %j, uncelebrated', async (steps, kept) => {
  const { app, health } = await withStore([walkOf('10:00', '10:45', steps)], '10:00');
  const levelsAmong = all => all.filter(({ kind }) => kind === 'level').map(({ value }) => value);
  await app.do('start', END_OF_DAY);
  await app.sleep(60);
  await app.do('end');
  await app.do('markAnnounced', unannouncedRewards(app.data));

  // The guess, three quarters of the steps, comes to less than level 2's 150 XP.
  health.access = 'failed';
  await app.do('editSession', app.sessions()[0], { minutes: 45 });
  expect(levelsAmong(allRewards(app.data))).toEqual([]);

  health.access = 'ready';
  await app.sleep(1);
  expect(levelsAmong(app.data.awards.milestones)).toEqual(kept);
  expect(unannouncedRewards(app.data)).toEqual([]);
});

test('any run of mends keeps each of the store’s steps once, and earns what was foreseen', async () => {
  const walks = [
    walkOf(`${YESTERDAY}T21:10`, `${YESTERDAY}T22:20`, 7000),
    walkOf(`${YESTERDAY}T23:30`, '00:30', 4800),
    walkOf('01:05', '01:15', 900),
  ];
  const mend = fc.record({
    kind: fc.constantFrom('add', 'add', 'cut', 'putBack', 'delete'),
    start: fc.integer({ min: 0, max: 56 }),
    minutes: fc.integer({ min: 5, max: 100 }),
    answers: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(mend, { minLength: 4, maxLength: 10 }),
    // Days that are older than yesterday are read again only because they were mended.
    fc.constantFrom('09:00', '2027-01-12T09:00'),
    async (mends, now) => {
      const { app, health } = await withStore(walks, `${YESTERDAY}T20:00`);
      await app.sleepUntil(now);
      const month = () => app.data.months['2027-01'];

      for (const { kind, start, minutes, answers } of mends) {
        health.access = answers ? 'ready' : 'failed';
        await app.sleep(1);
        const kept = app.sessions('2027-01');
        const target = kept[start % kept.length];
        const at = new Date(Date.parse(`${YESTERDAY}T21:00Z`) + start * 300_000).toISOString();
        const entry = { date: at.slice(0, 10), startTime: at.slice(11, 16), minutes };
        const edit = kind === 'cut' ? { minutes } : { putsBack: true };
        const adds = kind === 'add' || !target;
        const draft = adds
          ? addedWalk('draft', entry, app.data.settings, 'UTC')
          : edited(target, edit);
        const read = answers ? await app.actions.previewWithHealth(draft) : null;
        const foreseen = foresee(app.data, draft, read, { at: Date.now(), zone: 'UTC' });

        if (adds) await app.do('addWalk', entry);
        else await app.do(kind === 'delete' ? 'deleteSession' : 'editSession', target, edit);

        const saved = adds
          ? app.sessions('2027-01').find(each => !kept.some(({ id }) => id === each.id))
          : kind !== 'delete' && findSession(app.data, target);
        if (saved) expect(xpGainedBy(app.data, saved)).toBe(foreseen.xp);
        const inSessions = month().sessions.flatMap(session => session.slices);
        const outside = month().days.flatMap(day => day.outside);
        expect(
          sumBy(inSessions, slice => slice.counts.health ?? 0) + sumBy(outside, hour => hour.steps),
        ).toBe(12_700);
      }
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 60 });
});
