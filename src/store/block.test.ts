import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { END_OF_DAY, openApp, PAD, STREET, timeIn, walkOf } from '../../test/standIns/testApp';
import { doneAt, plannedStages } from '../rules/session/stages';

async function inBlock(settings = {}, options = {}) {
  const app = await openApp({ settings: { rounds: 4, ...settings }, ...options });
  await app.do('start', PAD);
  return app;
}

const selfStarting = (settings = {}, options = {}) =>
  inBlock({ autoStartsRounds: true, ...settings }, options);

function place(app) {
  const { stage, state } = app.state.timerStatus;
  return `${stage.kind} ${stage.round}, ${state} at ${app.live.clockSec}`;
}

const inOrder = app => app.sessions().reverse();

test.each([
  ['focus', 9600, 376, 4],
  ['breaks', 1440, 382, 7],
  ['always', 11_040, 528, 7],
])('walking in %s, 4 × 25 minutes are %i steps and %i XP', async (walksIn, steps, xp, rows) => {
  const app = await selfStarting({ walksIn });
  await app.sleep(114, 59);
  expect(app.data.timer.summary).toBeNull();
  await app.pass(0, 1);
  expect(app.data.progress.totals).toMatchObject({ steps, xp, focusSec: 6000 });
  expect(app.data.timer.summary.sessions).toHaveLength(rows);
  expect(app.sessions()[0].endedAt).toBe(timeIn('11:55'));
});

test('six rounds have the long break after the fourth, and are done at 13:05', async () => {
  const app = await selfStarting({ rounds: 6 });
  expect(doneAt(plannedStages(PAD, app.data.settings), timeIn('10:00'))).toBe(timeIn('13:05'));
  await app.sleepUntil('11:56');
  expect(place(app)).toBe('rest 4, running at 840');
  await app.sleepUntil('18:00');
  expect(app.sessions()[0].endedAt).toBe(timeIn('13:05'));
});

test('a seated round estimates nothing, even from the belt, but counts measured steps', async () => {
  const seated = { rounds: 1, walksIn: 'breaks', phoneOnDesk: true };
  const still = await inBlock(seated);
  await still.sleep(25);
  expect(still.sessions()).toMatchObject([{ steps: 0, xpAwarded: 70 }]);
  const sensor = { access: 'ready', walks: [walkOf('10:10', '10:12', 200)] };
  const fetchingTea = await inBlock(seated, { sensor });
  await fetchingTea.sleep(25);
  expect(fetchingTea.sessions()).toMatchObject([{ steps: 200, stepsOrigin: 'sensor' }]);
});

test('killed at 10:01 and opened at 11:10, it is in round 3 with two rounds filed once', async () => {
  const app = await selfStarting();
  await app.pass(1);
  await app.restart(69);
  await app.restart();
  expect(place(app)).toBe('round 3, running at 900');
  expect(inOrder(app).map(each => each.endedAt)).toEqual([timeIn('10:25'), timeIn('10:55')]);
  expect(app.xp).toBe(188);
});

describe('a round that waits for a tap', () => {
  test('starts at the tap, and earns nothing meanwhile', async () => {
    const app = await inBlock();
    await app.sleepUntil('10:27');
    expect(place(app)).toBe('rest 1, running at 180');
    await app.sleepUntil('11:29:59');
    expect([place(app), app.xp]).toEqual(['rest 1, waiting at 0', 94]);
    await Promise.all([app.do('nextRound'), app.do('nextRound')]);
    expect(place(app)).toBe('round 2, running at 1500');
  });

  test.each(['focus', 'always'])('is given up after an hour, walking in %s', async walksIn => {
    const app = await inBlock({ walksIn });
    await app.sleepUntil('11:30');
    expect(app.state.timerStatus).toBeNull();
    expect(app.data.timer.summary.sessions).toHaveLength(app.sessions().length);
  });
});

test('a pause and +5 min move all that follows', async () => {
  const app = await selfStarting({ rounds: 2 });
  const ends = () => app.state.timerStatus.endings.map(({ at }) => at);
  await app.do('pause');
  expect(ends()).toEqual([]);
  await app.sleep(2);
  await app.do('resume');
  await app.do('addFive');
  expect(ends()).toEqual(['10:32', '10:37', '11:02'].map(time => timeIn(time)));
  await app.sleepUntil('10:33');
  await app.do('addFive');
  expect(ends()).toEqual(['10:42', '11:07'].map(time => timeIn(time)));
});

test('eight self-starting rounds have 15 ends, and one that waits has two', async () => {
  expect((await selfStarting({ rounds: 8 })).state.timerStatus.endings).toHaveLength(15);
  expect((await inBlock({ rounds: 8 })).state.timerStatus.endings).toMatchObject([
    { next: { kind: 'rest' }, nextStartsByItself: true },
    { next: { kind: 'round', round: 2 }, nextStartsByItself: false },
  ]);
});

test('a skipped walking break keeps what it earned', async () => {
  const app = await inBlock({ walksIn: 'always' });
  await app.sleep(27);
  await app.do('nextRound');
  expect(app.sessions()[0]).toMatchObject({ isBreak: true, steps: 192, xpAwarded: 5 });
  expect(place(app)).toBe('round 2, running at 1500');
});

test.each([
  ['end', 40, [94, 29]],
  ['discard', 40, [94]],
  ['end', 27, [94]],
  ['discard', 10, []],
])('%s after %i minutes finishes the block with %j XP', async (action, minutes, xp) => {
  const app = await selfStarting();
  await app.sleep(minutes);
  await app.do(action);
  expect(inOrder(app).map(session => session.xpAwarded)).toEqual(xp);
  expect(app.state.timerStatus).toBeNull();
  expect(app.data.timer.summary?.sessions ?? []).toHaveLength(xp.length);
});

test.each([['start', END_OF_DAY], ['startShortSession'], ['startBreak']])(
  '%s is single, whatever the rounds',
  async (...[action, plan]) => {
    const app = await openApp({ settings: { rounds: 4, autoStartsRounds: true } });
    await app.do(action, plan);
    await app.sleep(600);
    expect([app.sessions().length, app.data.settings.rounds]).toEqual([1, 4]);
  },
);

describe('+5 min', () => {
  test.each([
    [30, 108],
    [22, 85],
  ])('on 25 minutes, ended at %i, is %i XP', async (minutes, xp) => {
    const app = await inBlock({ rounds: 1 });
    await app.do('addFive');
    await app.sleep(minutes);
    await app.do('end');
    expect([app.xp, app.data.timer.lastPlan]).toEqual([xp, PAD]);
  });

  test.each([
    [{ ...STREET, plannedMin: 43 }, 45 * 60],
    [END_OF_DAY, 240 * 60],
  ])('takes %j no further than its limit', async (plan, activeSec) => {
    const app = await openApp();
    await app.do('start', plan);
    await app.do('addFive');
    await app.do('addFive');
    await app.sleep(300);
    expect(app.sessions()).toMatchObject([{ activeSec }]);
  });
});

test('a label stays until it is changed, skips breaks, and is one in any letter case', async () => {
  const app = await selfStarting({ rounds: 2, walksIn: 'always' });
  for (const label of ['invoices', 'Email', ' Invoices ']) await app.do('chooseLabel', label);
  await app.sleep(60);
  expect(inOrder(app).map(session => session.label)).toEqual(['Invoices', null, 'Invoices']);
  expect(app.data.timer.recentLabels).toEqual(['Invoices', 'Email']);
  await app.do('editSession', app.sessions()[0], { label: 'INVOICES' });
  expect(app.data.years[2027]['2027-01'].labels).toEqual([{ label: 'INVOICES', focusSec: 3000 }]);
});

describe('each round gets its own steps, with the app killed throughout', () => {
  const stepsOfRounds = async sensor => {
    const app = await selfStarting({ rounds: 3 }, { sensor: { access: 'ready', ...sensor } });
    await app.restart(85);
    return inOrder(app).map(session => session.steps);
  };

  test('from a sensor with a memory', async () => {
    const walks = [walkOf('10:00', '10:30', 3000), walkOf('11:00', '11:25', 2000)];
    expect(await stepsOfRounds({ walks })).toEqual([2500, 0, 2000]);
  });

  test('from a hardware counter, spread over the time since its last reading', async () => {
    const walks = [walkOf('10:00', '11:25', 8500)];
    expect(await stepsOfRounds({ walks, counter: 50_000 })).toEqual([2500, 2500, 2500]);
  });
});

test('a round takes no share of what a hardware counter gave the one before', async () => {
  const sensor = { access: 'ready', counter: 0, walks: [walkOf('10:00', '10:25', 2500)] };
  const app = await selfStarting({ rounds: 2 }, { sensor });
  await app.sleep(25);
  await app.sleep(30);
  expect(inOrder(app).map(session => session.steps)).toEqual([2500, 0]);
});

test('however it is killed, a block leaves the history of a run with no kill', async () => {
  const MOVES = {
    pause: app => app.do('pause'),
    resume: app => app.do('resume'),
    skip: app => app.do('nextRound'),
    addFive: app => app.do('addFive'),
    look: app => app.do('check'),
    async setClockBack(app, seconds) {
      await app.do('check');
      jest.setSystemTime(Date.now() - seconds * 3000);
      await app.do('check');
    },
  };
  const step = fc.record({
    seconds: fc.integer({ min: 1, max: 1500 }),
    move: fc.constantFrom(...Object.keys(MOVES), 'resume', 'look'),
    killedAfter: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
  });
  const settings = fc.record({
    rounds: fc.integer({ min: 2, max: 8 }),
    walksIn: fc.constantFrom('focus', 'breaks', 'always'),
    autoStartsRounds: fc.boolean(),
    phoneOnDesk: fc.boolean(),
  });

  async function historyOf(steps, chosen, isKilled) {
    const app = await inBlock(chosen, { at: '2026-12-31T23:10' });
    for (const { seconds, move, killedAfter } of steps) {
      const aliveSec = Math.round(seconds * (killedAfter ?? 1));
      await app.pass(0, Math.min(aliveSec, 2));
      await app.sleep(0, aliveSec - Math.min(aliveSec, 2));
      if (isKilled && killedAfter !== null) await app.restart((seconds - aliveSec) / 60);
      else
        for (let left = seconds - aliveSec; left > 0; left -= 240)
          await app.sleep(0, Math.min(left, 240));
      await MOVES[move](app, seconds);
    }
    await app.do('end');
    await app.do('loadHistory', { months: ['2026-12', '2027-01'] });
    const sessions = [...app.sessions('2027-01'), ...app.sessions('2026-12')];
    return {
      sessions: sessions.map(session => omit(session, ['id'])),
      progress: app.data.progress,
      badges: app.data.awards.badges.map(badge => badge.unlockedAt),
    };
  }

  const holds = async (steps, chosen) =>
    expect(await historyOf(steps, chosen, true)).toEqual(await historyOf(steps, chosen, false));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), settings, holds),
    {
      seed: 11,
      numRuns: 40,
    },
  );
});
