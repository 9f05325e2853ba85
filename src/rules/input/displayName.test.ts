import { nameLength, tidyName } from './displayName';

test.each(['\u3164', '\u2800\u2800', ' \u115f\u1160\uffa0 ', '\u200d\ufe0f', '\u034f', '\u0301'])(
  '%j draws nothing, so it is no name',
  name => expect(nameLength(name)).toBe(0),
);

test.each(['علی‌رضا محمدی', 'שָׂרָה', 'श्रीमती कृष्णा', 'น้ำผึ้ง', 'Nguyễn', '👨‍👩‍👧 ❤️', '1️⃣', '⠁⠝⠝'])(
  '%s is kept as it is',
  name => expect(tidyName(name)).toBe(name.normalize('NFC')),
);

test('a pile of accents is cut down to five', () => {
  expect(tidyName(`X${'\u0301'.repeat(60)}ena`)).toBe(`X${'\u0301'.repeat(5)}ena`);
});
