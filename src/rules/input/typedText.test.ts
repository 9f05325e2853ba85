import { nameLength } from './displayName';
import {
  parseDecimal,
  parseDistance,
  parseMinutes,
  parseSteps,
  parseTimeOfDay,
  parseWholeNumber,
} from './typedText';

test.each([
  '8000',
  '8,000',
  '8 000',
  '8\u202f000',
  '8.000',
  '8’000',
  ' 8000 ',
  '8, 000',
  '08000',
  '８０００',
  '٨٠٠٠',
  '٨٬٠٠٠',
])('%j is 8000', text => expect(parseWholeNumber(text)).toBe(8000));

test.each(['en-IN', 'de-CH', 'fr-FR', 'ar-EG', 'fa-IR', 'bn-BD', 'mr-IN', 'my-MM'])(
  'a number in the digits and groups of %s is understood',
  locale => expect(parseWholeNumber((49_876).toLocaleString(locale))).toBe(49_876),
);

test.each(['', '8.5', '8,00', '80,00', '8k', '-8000', '1e4', '1,000.000', 'eight'])(
  '%j is no whole number',
  text => expect(parseWholeNumber(text)).toBeNull(),
);

test.each([
  [
    '09:00',
    [
      '9',
      '9:00',
      '09:00',
      ' 9 : 00 ',
      '9.00',
      '900',
      '0900',
      '9h',
      '9h00',
      '9am',
      '9 A.M.',
      '9:00\u202fAM',
    ],
  ],
  ['17:30', ['17:30', '1730', '5:30pm', '5.30 p.m.', '530pm', '17:30 pm', '17:30:00']],
  ['01:30', ['130', '1:30']],
  ['00:00', ['0:00', '12 am']],
  ['12:00', ['12', '12pm']],
  [null, ['', '25:00', '9:60', '9:5', 'noonish', '17am', '9:00 xm']],
])('times typed as people do are %s', (time, texts) => {
  expect(texts.map(parseTimeOfDay)).toEqual(texts.map(() => time));
});

test('a name is as long as a person would say', () => {
  expect(['👨‍👩‍👧‍👦', 'e\u0301', '🇳🇴', ' a  b ', '\u200b ', '\u200d\u2060'].map(nameLength)).toEqual([
    1, 1, 1, 3, 0, 0,
  ]);
});

test.each([
  [2.5, ['2.5', '2,5', ' 2 , 5 ', '2.500', '٢٫٥']],
  [0.5, ['.5', '0,50']],
  [null, ['', '.', '2.5.1', '1,000.5', '-2', '2e1']],
])('decimals typed as people do are %s', (value, texts) => {
  expect(texts.map(parseDecimal)).toEqual(texts.map(() => value));
});

test.each([
  [2500, ['2,5', '2.5 km', '2.5KM', '2,500 m']],
  [1609, ['1 mi', '1 mile', '1.0 miles']],
  [0, ['0']],
  [null, ['', 'km', '2 laps', '2les', '2.5 m']],
])('distances typed beside "km" are %s metres', (metres, texts) => {
  expect(texts.map(text => parseDistance(text, 'km'))).toEqual(texts.map(() => metres));
});

test.each([
  [90, ['90', ' 90 min', '90m', '90 minutes', '1h30', '1 h 30 min', '1,5 h', '1.5 hours']],
  [null, ['', 'min', '1:30', '1.5', '-5']],
])('lengths typed as people do are %s minutes', (minutes, texts) => {
  expect(texts.map(parseMinutes)).toEqual(texts.map(() => minutes));
});

test('steps may be typed with their word', () => {
  expect(['3,000 steps', '3000', 'steps'].map(parseSteps)).toEqual([3000, 3000, null]);
});
