import { createFormats } from '../../format/formats';
import { periodTitle } from '../../format/periodText';
import { historyOfPeriod, periodAround } from './periods';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

test.each([
  ['week', '2027-01-07', MONDAY, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-03', MONDAY, '2026-12-28', '2027-01-03'],
  ['week', '2027-01-03', SUNDAY, '2027-01-03', '2027-01-09'],
  ['week', '2028-03-01', SATURDAY, '2028-02-26', '2028-03-03'],
  ['month', '2028-02-10', MONDAY, '2028-02-01', '2028-02-29'],
  ['month', '2026-12-31', MONDAY, '2026-12-01', '2026-12-31'],
  ['year', '2027-06-15', MONDAY, '2027-01-01', '2027-12-31'],
])('the %s of %s, with weeks from day %i, is %s to %s', (unit, date, firstWeekday, first, last) => {
  expect(periodAround(unit, date, firstWeekday)).toEqual({ unit, first, last });
});

test.each([
  ['en-GB', '2027-01-07', '4 Jan – 10 Jan 2027'],
  ['en-GB', '2027-01-01', '28 Dec 2026 – 3 Jan 2027'],
  ['en-US', '2027-03-31', 'Mar 29 – Apr 4, 2027'],
])('in %s, the week of %s is "%s"', (locale, date, title) => {
  const formats = createFormats({ locale, firstWeekday: MONDAY }, 'km');
  expect(periodTitle(periodAround('week', date, MONDAY), formats)).toBe(title);
});

test.each(['month', 'year'])('a %s’s overview waits for no month’s record', unit => {
  expect(historyOfPeriod(periodAround(unit, '2026-05-05', MONDAY))).toEqual({
    months: [],
    years: ['2026'],
  });
});
