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

test.each([
  [375, { level: 2, goldenTomatoes: 0, fraction: 0.5, xpToNext: 225 }],
  [18_150, { level: 12, goldenTomatoes: 1, fraction: 0, xpToNext: 5000 }],
  [23_149, { level: 12, goldenTomatoes: 1, fraction: 0.9998, xpToNext: 1 }],
  [23_150, { level: 12, goldenTomatoes: 2, fraction: 0, xpToNext: 5000 }],
])('at %i XP the bar fills toward the next level or Golden Tomato', (xp, standing) =>
  expect(levelStanding(xp)).toEqual(standing),
);
