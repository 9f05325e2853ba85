import { fitHeadline } from './fitHeadline';

const ROOM = { width: 316, largest: 62, largestOnTwoLines: 40 };

test.each([
  [['Inca Trail']],
  [['Golden Gate', 'Bridge']],
  [['Tour du', 'Mont Blanc']],
  [['1 234 567 890']],
])('a headline breaks as %j', lines => {
  expect(fitHeadline({ headline: lines.join(' ') }, ROOM).lines).toEqual(lines);
});
