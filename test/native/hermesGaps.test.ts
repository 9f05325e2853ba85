import { hermesGaps } from './support/hermes';

const gapsIn = (code: string): string[] => hermesGaps({ path: 'sample.ts', code });

test.each([
  'days?.toSorted()',
  'crypto.randomUUID()',
  'new Intl.Segmenter()',
  "new Intl.NumberFormat('en', { notation: 'compact' })",
  'DateTime.fromISO(date).toRelative()',
  'DateTime.fromISO(date).monthLong',
  "const text = 'Won {{badges, list}}'",
])('Hermes cannot run %s', code => {
  expect(gapsIn(code)).toHaveLength(1);
});

test.each([
  '[...days].sort() // not toSorted',
  "new Intl.NumberFormat('en', { maximumFractionDigits: 1 })",
  'const document = pick(); document.size',
  "const text = '{{steps, number}} steps'",
])('Hermes can run %s', code => {
  expect(gapsIn(code)).toEqual([]);
});
