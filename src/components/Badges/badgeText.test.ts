import { END_OF_DAY, openApp, PAD } from '../../../test/standIns/testApp';
import { createFormats } from '../../format/formats';
import { BADGES } from '../../rules/badges/catalog';
import { badgeStandings, byKind, nearestFirst } from '../../rules/badges/standing';
import { badgeProgressText } from './badgeText';

const standingsOf = app => badgeStandings(app.data, app.state.today, app.region.zone);
const standingOf = (app, id) => standingsOf(app).find(({ badge }) => badge.id === id);
const idsOf = standings => standings.map(({ badge }) => badge.id);
const textOf = (standing, units = 'km') =>
  badgeProgressText(standing, createFormats({ locale: 'en-GB' }, units)).replace('\u00a0', ' ');

test.each([
  ['parkLoop', 0, 'km', '0.0 / 5.0 km'],
  ['parkLoop', 4970, 'km', '4.9 / 5.0 km'],
  ['parkLoop', 4999, 'mi', '3.0 / 3.1 mi'],
  ['halfMarathon', 21_097, 'km', '21.0 / 21.1 km'],
  ['halfMarathon', 21_097, 'mi', '13.0 / 13.1 mi'],
  ['deskMarathon', 1680, 'km', '1.6 / 42.2 km'],
])('%s at %i m, in %s, reads %s', (id, current, units, text) => {
  const badge = BADGES.find(each => each.id === id);
  expect(textOf({ badge, current, target: badge.target }, units)).toBe(text);
});

test('a goal met only by lowering it says what its badge waits for', async () => {
  const app = await openApp();
  await app.walk(PAD);
  await app.do('updateSettings', { dailyStepGoal: 1200 });
  expect(textOf(standingOf(app, 'goalReached'))).toBe('Unlocks with your next session');
  await app.do('updateSettings', { dailyStepGoal: 12_000 });
  expect(textOf(standingOf(app, 'goalReached'))).toBe('2,400 / 12,000');
  expect(standingOf(app, 'goalReached').wonOn).toBeNull();
});

test('a badge won on Friday stays Friday’s, when filed on Monday and seen from Sydney', async () => {
  const app = await openApp({ at: '2027-01-08T19:00', zone: 'America/Los_Angeles' });
  await app.do('start', PAD);
  app.region.zone = 'Australia/Sydney';
  await app.restart(2 * 24 * 60);
  expect(app.state.today).toBe('2027-01-11');
  expect(standingOf(app, 'firstTomato').wonOn).toBe('2027-01-08');
});

test('the nearest are the locked ones furthest along, and a level counts by its XP', async () => {
  const app = await openApp();
  expect(idsOf(nearestFirst(standingsOf(app)))[0]).toBe('firstTomato');
  await app.walk(END_OF_DAY, 55);
  expect(idsOf(nearestFirst(standingsOf(app))).slice(0, 3)).toEqual([
    'powerHour',
    'parkLoop',
    'warmedUp',
  ]);
  expect(textOf(standingOf(app, 'ripening'))).toBe('182 / 1,350 XP');
});

test('each kind runs from bronze to gold', async () => {
  const kinds = byKind(standingsOf(await openApp()));
  expect(kinds.flatMap(([, group]) => group)).toHaveLength(52);
  for (const [, group] of kinds) {
    expect(group.map(({ badge }) => badge.metal).join('')).toMatch(/^(bronze)+(silver)+(gold)*$/);
  }
});
