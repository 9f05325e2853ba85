import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { exportedCsv } from '../../test/standIns/exportedCsv';
import { END_OF_DAY, openApp, PAD, QUICK, walkOf } from '../../test/standIns/testApp';
import {
  dayPeriod,
  holdsDate,
  periodAround,
  stepBars,
  totalsOfPeriod,
} from '../rules/history/periods';
import { sumTotals } from '../rules/history/totals';
import { barsOf } from '../rules/stats/bars';
import { listing } from '../rules/stats/entries';
import { focusShares } from '../rules/stats/focusShares';
import { reachOf } from '../rules/stats/reach';
import { xpGainedBy } from '../rules/experience/sessionXp';
import { addDays, datesBetween } from '../rules/time/calendar';

const around = (app, unit) => periodAround(unit, app.state.today, 1);

const rowsOf = ({ data }, date) =>
  listing(data, dayPeriod(date), 1).entries.map(
    ({ kind, session, xp = xpGainedBy(data, session) }) => ({ kind, xp }),
  );

async function walkAs(app, label, ...walk) {
  await app.do('chooseLabel', label);
  await app.walk(...walk);
}

test('a week across the year’s end shares its focus out by label, whatever the letter case', async () => {
  const app = await openApp({ at: '2026-12-27T10:00' });
  await walkAs(app, 'Last week', QUICK);
  await app.sleepUntil('2026-12-31T23:50');
  await walkAs(app, 'invoices', PAD);
  await walkAs(app, 'Email', QUICK);
  await walkAs(app, null, PAD);
  await walkAs(app, 'Invoices', PAD, 10);
  await app.do('startBreak');
  await app.sleep(5);
  expect(app.sessions()[0].isBreak).toBe(true);
  expect(focusShares(app.data, around(app, 'week'))).toEqual([
    { label: 'Invoices', focusSec: 35 * 60 },
    { label: 'Email', focusSec: 5 * 60 },
    { label: null, focusSec: 25 * 60 },
  ]);
  expect(focusShares(app.data, around(app, 'year'))[0].focusSec).toBe(10 * 60);
});

test('with no label there is nothing to share out', async () => {
  const app = await openApp();
  await app.walk();
  expect(focusShares(app.data, around(app, 'week'))).toEqual([]);
});

test('each day of a chart has the goal that it had, or will have', async () => {
  const app = await openApp({ at: '2027-01-05T10:00' });
  await app.walk();
  await app.sleepUntil('2027-01-07T10:00');
  await app.do('updateSettings', { dailyStepGoal: 2000 });
  await app.walk(PAD);
  await app.do('updateSettings', { dailyStepGoal: 8000 });
  const goals = barsOf(app.data, around(app, 'week'), app.state.today).map(bar => bar.goal);
  expect(goals).toEqual([10_000, 10_000, 10_000, 2000, 8000, 8000, 8000]);
});

test('steps outside sessions, and a goal that they met, are rows of their own', async () => {
  const walks = [walkOf('10:00', '10:25', 2400), walkOf('11:00', '13:00', 9000)];
  const app = await openApp({ health: { access: 'ready', walks } });
  await app.walk(PAD);
  await app.sleepUntil('14:00');
  expect(rowsOf(app, app.state.today)).toEqual([
    { kind: 'session', xp: 94 },
    { kind: 'outsideSteps', xp: 45 },
    { kind: 'goalMet', xp: 50 },
  ]);
});

test('Stats reaches from the first record to today, or to a session that a flight left ahead', async () => {
  const app = await openApp({ zone: 'Asia/Tokyo' });
  expect(reachOf(app.data, '2027-01-07')).toEqual({ first: '2027-01-07', last: '2027-01-07' });
  await app.walkOn('2027-01-08', '2027-01-10');
  expect(reachOf(app.data, '2027-01-12')).toEqual({ first: '2027-01-08', last: '2027-01-12' });
  expect(reachOf(app.data, '2027-01-09').last).toBe('2027-01-10');
});

const LABELS = ['Écrire', 'ÉCRIRE', 'Mail, "urgent"', null];

const MOVES = {
  walk: (app, n) => walkAs(app, LABELS[n % 4], [QUICK, PAD, END_OF_DAY][n % 3], 0, n * 7),
  wait: (app, n) => app.sleep(n * 3),
  plan: (app, n) =>
    app.do('updateSettings', {
      dailyStepGoal: 1000 + n * 30,
      rounds: 1 + (n % 3),
      walksIn: 'always',
    }),
  fly: (app, n) => (app.region.zone = ['UTC', 'Asia/Kolkata', 'America/Adak'][n % 3]),
  add: (app, n) =>
    app.do('addWalk', {
      date: addDays(app.state.today, -1 - (n % 3)),
      startTime: '23:40',
      minutes: 5 + (n % 90),
      label: LABELS[n % 4],
    }),
  edit: (app, n) =>
    app.sessions()[0] &&
    app.do('editSession', app.sessions()[0], { minutes: 1 + (n % 4), label: LABELS[n % 4] }),
  delete: app => app.sessions()[1] && app.do('deleteSession', app.sessions()[1]),
};

test('a week, month or year equals the sum of its days, of its rows and of the CSV', async () => {
  const move = fc.constantFrom('walk', 'walk', ...Object.keys(MOVES));
  const moves = fc.array(fc.tuple(move, fc.nat(1000)), { minLength: 30, maxLength: 40 });
  const walks = [walkOf('2026-12-20T00:00', '2027-02-20T00:00', 62 * 1440 * 21)];

  const holds = async (played, access, firstWeekday) => {
    const app = await openApp({ at: '2026-12-29T22:00', health: { access, walks } });
    for (const [name, amount] of played) await MOVES[name](app, amount);
    await app.restart();
    const csv = await exportedCsv(app);
    await app.do('loadHistory', { months: ['2026-12', '2027-01', '2027-02'] });
    const { data } = app;

    const periods = ['week', 'month', 'year'].flatMap(unit =>
      ['2026-12-31', '2027-01-01'].map(date => periodAround(unit, date, firstWeekday)),
    );
    for (const period of periods) {
      const dates = datesBetween(period.first, period.last);
      const days = dates.map(date => totalsOfPeriod(data, dayPeriod(date)));
      const totals = totalsOfPeriod(data, period);
      expect(totals).toEqual(sumTotals(days));
      expect(sum(stepBars(data, period))).toBe(totals.steps);
      expect(dates.map(date => sumBy(rowsOf(app, date), row => row.xp))).toEqual(
        days.map(day => day.xp),
      );

      const rows = csv.rows.filter(row => holdsDate(period, row.Date));
      const focused = rows.filter(row => row.Type !== 'Walking break');
      const minutesIn = some => Math.floor(sumBy(some, row => row['Active minutes']));
      expect(minutesIn(focused)).toBe(Math.floor(totals.focusSec / 60));
      expect(sumBy(rows, row => row['Focus minutes']) * 60).toBeCloseTo(totals.focusSec);
      expect(rows.filter(row => row.Completed === 'yes')).toHaveLength(totals.sessionsCompleted);
      for (const { label, focusSec } of focusShares(data, period)) {
        const own = focused.filter(row => row.Label.toUpperCase() === (label ?? '').toUpperCase());
        expect(minutesIn(own)).toBe(Math.floor(focusSec / 60));
      }
    }
  };
  const access = fc.constantFrom('ready', 'unavailable');
  await fc.assert(fc.asyncProperty(moves, access, fc.nat(6), holds), { seed: 15, numRuns: 15 });
});
