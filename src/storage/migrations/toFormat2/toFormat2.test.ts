import { mapValues, noop, omit } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { openApp, walkOf } from '../../../../test/standIns/testApp';
import { monthSchema } from '../../../model/history';
import { unannouncedRewards } from '../../../rules/awards/rewards';
import { edited } from '../../../rules/mending/edit';
import { recount } from '../../../rules/session/finished';
import { migrate } from '..';

const STORE = JSON.parse(readFileSync('test/fixtures/format-1/store.json', 'utf8'));

/** Opens the format 1 store, after a change to its records. */
function upgrade(change = noop, options = {}) {
  const records = mapValues(STORE, text => JSON.parse(text));
  change(records);
  return openApp({
    at: '10:30',
    health: { access: 'failed' },
    records: mapValues(records, each => (typeof each === 'string' ? each : JSON.stringify(each))),
    ...options,
  });
}

const waiting = app =>
  unannouncedRewards(app.data).map(reward => reward.badge?.id ?? `${reward.kind} ${reward.value}`);

describe('a finished session', () => {
  /** 25 minutes from 23:50, with each counter's steps before and after midnight. */
  function migrated(stepsOrigin, steps, counts) {
    const [walked] = JSON.parse(STORE['month:2027-01']).sessions;
    const slices = walked.slices.map((slice, index) => ({
      ...omit(slice, ['health']),
      ...mapValues(counts, pair => pair[index]),
    }));
    const figures = { steps, distanceM: steps * 0.7, xpAwarded: 70 + Math.floor(steps / 100) };
    const session = { ...walked, ...figures, stepSource: 'health', stepsOrigin, slices };
    const records = migrate(1, 'month:2027-01', { sessions: [session], days: [] });
    return monthSchema.parse(JSON.parse(JSON.stringify(records['month:2027-01']))).sessions[0];
  }

  const desk = [800, 1200];
  const CASES = [
    ['sensor', 'carried with the desk switch on', { sensor: [600, 0], desk }, [600, 0]],
    ['health', 'far under the belt’s count', { health: [100, 500], desk }, [100, 500]],
    ['sensor', 'with the health store behind', { sensor: [400, 600], health: [9, 0] }, [400, 600]],
    ['desk', 'with a still phone', { sensor: [3, 0], health: [0, 0], desk }, desk],
    ['desk', 'slower than a watch’s count', { health: [150, 250], desk: [120, 180] }, [120, 180]],
    ['estimate', 'half read', { sensor: [50], health: [50] }, [960, 1440]],
  ];

  test.each(CASES)('by %s, %s, survives a recount', (origin, _, counts, bySlice) => {
    const session = migrated(origin, bySlice[0] + bySlice[1], counts);
    expect(session.slices.map(slice => slice.steps)).toEqual(bySlice);
    expect(recount(session)).toEqual(session);
  });

  test.each(CASES)('typed over %s, %s, can be put back', (origin, _, counts, bySlice) => {
    const session = migrated('edited', 3000, counts);
    expect(session.slices.map(slice => slice.steps)).toEqual([1200, 1800]);
    expect(recount(session)).toEqual(session);
    expect(edited(session, { putsBack: true })).toMatchObject({
      stepsOrigin: origin,
      steps: bySlice[0] + bySlice[1],
    });
  });

  test('that awaits its last read is still judged as a whole', async () => {
    const sensor = {
      access: 'ready',
      walks: [walkOf('2027-01-02T10:00', '2027-01-02T10:20', 4500)],
    };
    const app = await upgrade(
      ({ timer, 'month:2027-01': { sessions } }) => {
        const { id, date, type, plannedMin, startedAt, endedAt } = sessions[1];
        timer.awaitingSensor.push({
          ...{ ...timer.open, id, date, type, plannedMin, startedAt, pausedAt: endedAt },
          spans: [{ from: startedAt, to: endedAt, sensorSteps: 4400, settled: false }],
          trail: [{ sec: 1180, steps: 4400 }],
        });
      },
      { sensor },
    );
    expect(app.data.timer.closing).toEqual([]);
    expect(app.sessions('2027-01-02').at(-1)).toMatchObject({ stepsOrigin: 'sensor', steps: 4500 });
  });
});

describe('the timer', () => {
  test('carries a paused session on to its Summary', async () => {
    const app = await upgrade();
    await app.do('resume');
    await app.sleep(15);
    expect(app.sessions()).toMatchObject([{ state: 'completed', activeSec: 1500 }]);
    expect(app.data.timer).toMatchObject({ block: null, summary: { litStreak: true } });
  });

  test('carries a running one on from its counter’s last reading, with the belt off', async () => {
    const tally = { count: 51_000, boot: 1, at: '2027-01-07T10:10:00.000Z', steps: 1000 };
    const sensor = { access: 'ready', counter: 50_000, walks: [walkOf('10:00', '10:15', 1500)] };
    const app = await upgrade(
      ({ timer: { open } }) => {
        Object.assign(open, { state: 'running', pausedAt: null, isOnDesk: false });
        Object.assign(open.spans[0], { to: null, settled: false, tally });
      },
      { at: '10:15', sensor },
    );
    expect(app.live).toMatchObject({ clockSec: 600, steps: 1500 });
    await app.sleep(10);
    expect(app.sessions()).toMatchObject([{ stepsOrigin: 'sensor', steps: 1500 }]);
  });

  test('keeps a Summary that was not closed', async () => {
    const shown = { id: 'hy9xKv1QhO', date: '2027-01-03' };
    const summary = { ...shown, litStreak: true, offersDaysOff: false };
    const app = await upgrade(({ timer }) => Object.assign(timer, { open: null, summary }));
    expect(app.data.timer.summary).toMatchObject({ sessions: [shown], litStreak: true });
  });
});

describe('rewards', () => {
  test('that were celebrated are not celebrated again', async () => {
    const app = await upgrade(({ awards }) => (awards.celebrations = []));
    await app.do('discard');
    await app.do('countShare');
    expect(waiting(app)).toEqual([]);
  });

  test('that were waiting still are, but for a level since lost', async () => {
    const app = await upgrade(({ awards }) => {
      awards.levelUps.push({ level: 4, sessionId: null });
      awards.celebrations = [
        { kind: 'level', level: 3 },
        { kind: 'level', level: 4 },
        { kind: 'streak', days: 4, isMilestone: true, isNewBest: true },
        { kind: 'badges', badgeIds: ['punnet'] },
      ];
    });
    expect(waiting(app)).toEqual(['level 3', 'streak 3', 'bestStreak 4', 'punnet']);
  });
});

test('totals are rebuilt, with the break taken out of the focus time', async () => {
  const { progress, years } = (await upgrade()).data;
  const before = JSON.parse(STORE.progress);
  expect(progress).toEqual({
    ...before,
    firstDate: '2026-12-01',
    totals: { ...before.totals, focusSec: 14_700 - 300, outsideSteps: 10_750, daysCounted: 15 },
  });
  expect(years[2027]['2027-01'].stepsByDay.slice(0, 7)).toEqual([
    1440, 5000, 0, 6666, 12_000, 3000, 0,
  ]);
});

test.each([
  ['only offered', [], false],
  ['used and turned off again', [{ from: '2026-12-31', weekdays: [] }], true],
])('days off that were %s are answered or not, by their log', async (_, daysOffLog, isAnswered) => {
  const app = await upgrade(({ settings }) =>
    Object.assign(settings, { daysOff: false, daysOffLog }),
  );
  expect([app.data.settings.daysOffAnswered, app.data.daysOff.log]).toEqual([
    isAnswered,
    daysOffLog,
  ]);
});

describe('damage', () => {
  const DAMAGE = {
    'a month': records => (records['month:2026-12'] = '{"cut":'),
    'a field of a month': records => (records['month:2026-12'].days[0].goal = 'many'),
    'a month set aside earlier': records =>
      Object.assign(records, { 'month:2026-12': 'null', 'damaged:month:2026-12:abc123': '{' }),
    'a month and its year': records =>
      Object.assign(records, { 'month:2026-12': '{', 'year:2026': '{' }),
    'the totals': records => (records.progress = '{'),
    'the format record': records => (records.format = '{'),
    'a run of days': records => (records.progress.recentRuns.at(-1)[1] = 208_240_000),
  };

  test.each(Object.keys(DAMAGE))('to %s lowers no total and no streak', async name => {
    const app = await upgrade(DAMAGE[name]);
    await app.restart();
    expect(app.state.notice).toBeNull();
    expect([app.xp, app.streak.days, app.streak.daysCounted]).toEqual([1133, 4, 15]);
    await app.restore(await app.exportBackup());
    expect([app.xp, app.streak.days, app.streak.daysCounted]).toEqual([1133, 4, 15]);
  });

  test('to one setting leaves the others, and the log of days off', async () => {
    const app = await upgrade(({ settings }) => (settings.dailyStepGoal = -1));
    expect(app.data.settings).toMatchObject({ dailyStepGoal: 10_000, units: 'mi', beltKmh: 4 });
    expect(app.data.daysOff.log).toEqual([{ from: '2026-12-31', weekdays: [0, 6] }]);
  });
});
