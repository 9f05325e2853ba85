import { levelOf, levelStanding } from './levels';

test.each([
  [0, 1],
  [149, 1],
  [150, 2],
  [599, 2],
  [600, 3],
  [18_149, 11],
  [18_150, 12],
  [1e9, 12],
])('%i XP is level %i', (xp, level) => expect(levelOf(xp)).toBe(level));

test('the bar fills between two levels, and stays full at the top', () => {
  expect(levelStanding(375)).toEqual({ level: 2, fraction: 0.5, xpToNext: 225 });
  expect(levelStanding(20_000)).toEqual({ level: 12, fraction: 1, xpToNext: null });
});
