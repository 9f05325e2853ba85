import { readdirSync, readFileSync } from 'node:fs';

const READS_A_TEST_ID =
  /\[data-testid|dataset\.testid|['"]data-testid|testID\s*([!=]==|\?\?|\??\.\w|\? )|([!=]==|if \()\s*[\w.!]*testID/;

test('no style or behaviour depends on a test id', () => {
  const readers = ['src', 'adapters', 'web']
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`))
    .filter(file => /(?<!\.test)\.(tsx?|js|css|html)$/.test(file))
    .filter(file => READS_A_TEST_ID.test(readFileSync(file, 'utf8')));
  expect(readers).toEqual([]);
});
