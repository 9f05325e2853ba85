import { journeyPlace } from '../rules/journey/journey';
import { createFormats } from './formats';
import { routeProgress } from './journeyText';

const region = { zone: 'UTC', locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 };

test.each([
  [0, 'km', '0 of 2.7 km'],
  [2699, 'km', '2.6 of 2.7 km'],
  [3360, 'km', '0.6 of 9.8 km'],
  [56_600, 'km', '24.1 of 43 km'],
  [10_125_499, 'km', '4,269.9 of 4,270 km'],
  [1680, 'mi', '1.0 of 1.7 mi'],
  [75_499, 'mi', '26.6 of 26.7 mi'],
])('a lifetime of %i m, in %s, is %s', (distanceM, units, text) => {
  const progress = routeProgress(journeyPlace(distanceM), createFormats(region, units));
  expect(progress.replace('\u00a0', ' ')).toBe(text);
});
