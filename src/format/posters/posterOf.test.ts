import { sumBy } from 'es-toolkit';
import { demoData } from '../../../dev/demoHistory';
import { openApp, PAD, STREET, timeIn, TODAY, walkOf } from '../../../test/standIns/testApp';
import { PERIOD_UNITS, periodAround } from '../../rules/history/periods';
import { cardFacts, historyForCard } from '../../rules/sharing/cardFacts';
import { createFormats } from '../formats';
import { posterSentences } from './poster';
import { posterOf } from './posterOf';

const REGION = { zone: 'UTC', locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 };
const NOW = { today: TODAY, zone: 'UTC' };
const STREAK = { card: 'streak' };
const PROGRESS = { card: 'progress' };

const recap = (unit, date = TODAY) => ({ card: 'recap', period: periodAround(unit, date, 1) });
const milestone = (kind, value) => ({ card: 'milestone', achievement: { kind, value } });
const sessionsOf = app => ({ card: 'session', sessions: app.sessions(TODAY) });

/** From no more of the history than the card asks for. */
function factsOf(data, request, now = NOW) {
  const { months, years } = historyForCard(data, request, now);
  const only = (records, keys) =>
    Object.fromEntries(keys.map(key => [key, records[key]]).filter(([, record]) => record));
  const read = {
    months: only(data.months, months),
    years: only(data.years, [...years, ...months.map(month => month.slice(0, 4))]),
  };
  return cardFacts({ ...data, ...read }, request, now);
}

function poster({ data, state }, request, units = 'km') {
  const facts = factsOf(data, request, { ...NOW, today: state.today });
  return facts && posterOf(facts, createFormats(REGION, units));
}

const words = (...card) => posterSentences(poster(...card)).map(text => text.replace(/\s/g, ' '));

test('one session reads the same on every card', async () => {
  const app = await openApp();
  await app.walk(PAD);
  const ending = ['Estimated', 'Golden Gate Bridge · 1.6 of 2.7 km'];

  expect([sessionsOf(app), recap('year'), STREAK, PROGRESS].map(card => words(app, card))).toEqual(
    [
      ['7 Jan 2027', 'I walked 1.68 km while I worked', '2,400 steps, 25 min focus, +94 XP'],
      ['2027', 'This year I walked 1.68 km while I worked', '2,400 steps, 25 min focus, 1 day'],
      [
        '7 Jan 2027',
        'I have kept my streak for 1 day',
        '2,400 steps, 1.68 km walked, 25 min focus',
      ],
      [
        '7 Jan 2027',
        'I am setting out as a Rookie Desk Walker',
        '94 XP, 2,400 steps, 1.68 km walked',
      ],
    ].map(start => [...start, ...ending]),
  );
  expect(words(app, sessionsOf(app), 'mi')).toContain('I walked 1.04 mi while I worked');
});

test('a session that crosses the goal shows its 144 XP, and never its label', async () => {
  const app = await openApp({ settings: { dailyStepGoal: 2000 } });
  await app.do('chooseLabel', 'Secret merger');
  await app.walk(PAD);

  expect(words(app, sessionsOf(app))).toContain('2,400 steps, 25 min focus, +144 XP');
  expect(app.sessions()[0].label).toBe('Secret merger');
  expect(JSON.stringify(poster(app, sessionsOf(app)))).not.toContain('Secret');
});

describe('a block that is walked in its breaks', () => {
  let app;
  beforeEach(async () => {
    app = await openApp({ settings: { rounds: 4, walksIn: 'breaks', autoStartsRounds: true } });
    await app.do('start', PAD);
    await app.sleep(120);
  });

  test('has one card for all of it', () => {
    expect(words(app, sessionsOf(app)).slice(1, 3)).toEqual([
      'In 4 rounds I walked 1.01 km while I worked',
      '1,440 steps, 1 h 40 min focus, +382 XP',
    ]);
  });

  test.each([
    ['a seated round', 0, ['I focused for 25 min', '+70 XP']],
    ['a break', 1, ['I walked 0.34 km on my break', '480 steps, 5 min active, +34 XP']],
  ])('shows no zero for %s', (_case, index, expected) => {
    const card = { card: 'session', sessions: [app.sessions()[index]] };
    expect(words(app, card).slice(1, 3)).toEqual(expected);
  });
});

test('steps outside sessions drop "while I worked"', async () => {
  const walks = [walkOf('10:00', '11:00', 6000)];
  const app = await openApp({ health: { access: 'ready', walks } });
  await app.walk(PAD);
  await app.sleepUntil('11:00');

  expect(words(app, recap('day'))[1]).toBe('Today I walked 4.20 km');
  expect(poster(app, sessionsOf(app))).toMatchObject({ tail: 'while I worked', note: '' });
});

test('with nothing walked, only the Progress card exists, and it has no figures', async () => {
  const app = await openApp();
  await app.walk(PAD, 0, 3);
  const badge = { card: 'milestone', achievement: { kind: 'badge', badgeId: 'punnet' } };

  for (const card of [sessionsOf(app), recap('week'), STREAK, badge, milestone('route', 1)]) {
    expect(poster(app, card)).toBeNull();
  }
  expect(poster(await openApp(), PROGRESS).figures).toEqual([]);
});

test('a level that is taken back leaves every card', async () => {
  const app = await openApp();
  await app.walk(STREET);
  expect(words(app, milestone('level', 2))[1]).toBe('I walked my way to Slipper Shuffler');
  expect(words(app, milestone('route', 1))).toEqual([
    '7 Jan 2027',
    'I walked the length of the Golden Gate Bridge',
    '2.7 km route 1 of 12',
  ]);

  await app.do('editSession', app.sessions()[0], { steps: 3000 });
  expect(poster(app, milestone('level', 2))).toBeNull();
  expect(poster(app, milestone('route', 1))).toBeNull();
  for (const card of [sessionsOf(app), recap('day'), STREAK, PROGRESS]) {
    expect(poster(app, card).scene.level).toBe(1);
  }
});

test('a session over midnight counts whole for its streak, and for no later one', async () => {
  const app = await openApp({ at: '2026-12-31T23:50' });
  await app.walk(PAD);
  expect(words(app, STREAK)).toContain('2,400 steps, 1.68 km walked, 25 min focus');
  const session = { card: 'session', sessions: app.sessions('2026-12-31') };
  expect(words(app, session)).toContain('Golden Gate Bridge · 1.6 of 2.7 km');

  await app.sleepUntil('2027-01-03T23:55');
  await app.walk(PAD, 10);
  await app.walk(PAD);
  expect(words(app, STREAK)).toContain('2,400 steps, 1.68 km walked, 25 min focus');
});

test("a card's week is seven days", async () => {
  const app = await openApp({ at: '2027-01-05T09:00' });
  await app.walkOn('2027-01-05', '2027-01-06', TODAY);

  const band = poster(app, STREAK).chart;
  expect(band.labels.join('')).toBe('FSSMTWT');
  expect(band.days.map(day => Number(day.mark === 'counted'))).toEqual([0, 0, 0, 0, 1, 1, 1]);
  expect(poster(app, recap('week')).chart).toMatchObject({
    labels: [...'MTWTFSS'],
    steps: [0, 480, 480, 480, 0, 0, 0],
  });
});

describe('with ten years of history', () => {
  const now = { at: timeIn('10:00'), zone: 'UTC' };
  const data = demoData({ now, days: 3650, sessionsPerDay: 2 });
  const sessions = Object.values(data.months).flatMap(month => month.sessions);
  const sums = some => ({
    steps: sumBy(some, session => session.steps),
    distanceM: sumBy(some, session => session.distanceM),
    focusSec: sumBy(some, session => session.activeSec),
  });

  test.each([0, 1, 700, 3600, 3700, 7298, 7299])('session %d stands where it ended', index => {
    const { standing } = factsOf(data, { card: 'session', sessions: [sessions[index]] });
    expect(standing.distanceM).toBe(sums(sessions.slice(0, index + 1)).distanceM);
  });

  test.each(PERIOD_UNITS)("a %s adds up across a month's and a year's end", unit => {
    for (const date of ['2018-12-31', '2024-02-29', '2026-12-31', '2027-01-01']) {
      const card = recap(unit, date);
      const upToItsEnd = sessions.filter(session => session.date <= card.period.last);
      const within = sums(upToItsEnd.filter(session => session.date >= card.period.first));
      const { totals, rows, standing } = factsOf(data, card);

      expect(totals).toMatchObject(within);
      expect(sumBy(rows.flat(), Number)).toBe(within.steps);
      expect(standing.distanceM).toBe(sums(upToItsEnd).distanceM);
    }
  });

  test('a ten-year streak is added up from one month and one year', () => {
    expect(historyForCard(data, STREAK, NOW)).toEqual({ months: ['2027-01'], years: ['2027'] });
    expect(factsOf(data, STREAK)).toMatchObject({ days: 3650, totals: sums(sessions) });
  });

  test.each([
    [999_999, '999,999'],
    [1_000_000, '1.00 M'],
    [2_729_999, '2.72 M'],
  ])('%d steps read "%s"', (steps, text) => {
    const facts = factsOf(data, recap('year'));
    const year = { ...facts, totals: { ...facts.totals, steps } };
    expect(posterOf(year, createFormats(REGION, 'km')).figures[0].value).toBe(text);
  });
});
