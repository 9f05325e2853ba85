import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const tooling = {
  regex: '^\\.{1,2}/(.*/)?(test|dev|bench)/',
  message: 'Release code imports nothing from test/, dev/ or bench/.',
};
const adapters = {
  regex: '/adapters/',
  message: 'src/ reaches a platform only through the interfaces in src/services.',
};
const impure = {
  regex:
    '^(react|expo|@react|zustand|i18next)|/(store|storage|hooks|contexts|components|screens|locales)/',
  message: 'Rules are pure functions.',
};
const typesOnly = {
  regex: '/services/',
  allowTypeImports: true,
  message: 'Rules may name a service’s types, but never call it.',
};
const outsideModel = { regex: '^\\.\\./', message: 'The model imports nothing else of ours.' };
const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  { ignores: ['dist', 'build', 'android', 'ios', '.expo'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['adapters/**', 'index.js'], ignores: tests, rules: forbid(tooling) },
  { files: ['src/**'], ignores: tests, rules: forbid(tooling, adapters) },
  {
    files: ['src/**'],
    ignores: [...tests, 'src/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in theme.ts.',
        },
      ],
    },
  },
  { files: ['src/model/**'], ignores: tests, rules: forbid(outsideModel) },
  {
    files: ['src/rules/**'],
    ignores: tests,
    rules: {
      ...forbid(tooling, adapters, impure, typesOnly),
      'no-restricted-syntax': [
        'error',
        ...[
          'CallExpression[callee.property.name=/^(now|local)$/]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
        ].map(selector => ({ selector, message: 'The time and the zone are arguments.' })),
      ],
    },
  },
  { files: ['**/*.js', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
