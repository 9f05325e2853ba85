import { nameLength } from './displayName';
import { parseTimeOfDay, parseWholeNumber } from './typedText';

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
