import { flattenObject } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import * as en from './en';

const source = ['src', 'adapters', 'web']
  .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`))
  .filter(file => /(?<!\.test)\.tsx?$/.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

const keys = Object.keys(flattenObject({ ...en })).map(key =>
  key.replace(/(_one|_other|\.\d+)$/, ''),
);

/** Each key that the source names. A part that is filled in at run time matches any name. */
const named = source
  .match(
    new RegExp(
      `(?<=['\`])(${Object.keys(en).join('|')})\\.(\\w|\\.|\\$\\{[^}]+\\})+(?=['\`])`,
      'g',
    ),
  )
  .map(key => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}$`));

test('every text that the source asks for exists', () => {
  expect(named.filter(pattern => !keys.some(key => pattern.test(key)))).toEqual([]);
});

test('every text is used', () => {
  expect(keys.filter(key => !named.some(pattern => pattern.test(key)))).toEqual([]);
});
