import { clockText } from './clockText';

test.each([
  [0, '00:00'],
  [522, '08:42'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [4122, '1:08:42'],
  [27 * 3600 + 5, '27:00:05'],
])('%d seconds read as %s', (seconds, text) => {
  expect(clockText(seconds)).toBe(text);
});
