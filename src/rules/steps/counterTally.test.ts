import { advanceTally } from './counterTally';

const reading = (count, at, boot = 1) => ({ count, at, boot });
const stepsAfter = (readings, windowEnd = Infinity) =>
  readings.reduce((tally, next) => advanceTally(tally, next, windowEnd), undefined).steps;

test('the first reading is the baseline', () => {
  expect(stepsAfter([reading(50_000, 0)])).toBe(0);
});

test('readings of 50,000, 50,900 and 200 are 1,100 steps', () => {
  expect(stepsAfter([reading(50_000, 0), reading(50_900, 1), reading(200, 2)])).toBe(1100);
});

test('a reboot is seen by its boot number even when the count has passed the old one', () => {
  expect(stepsAfter([reading(100, 0), reading(150, 1), reading(400, 2, 2)])).toBe(450);
});

test('a late reading gives the window only its share of the steps since the last one', () => {
  expect(stepsAfter([reading(0, 0), reading(900, 10), reading(4900, 50)], 20)).toBe(1900);
});

test('readings after the late one add nothing', () => {
  const readings = [reading(0, 0), reading(100, 40), reading(500, 40), reading(900, 90)];
  expect(stepsAfter(readings, 20)).toBe(50);
});

test('a clock that was set back loses no steps', () => {
  expect(stepsAfter([reading(0, 100), reading(60, 30)], 30)).toBe(60);
});
